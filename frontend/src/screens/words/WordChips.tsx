import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { Wrap } from '../../components/layout';
import { useOpenWord } from './useOpenWord';

interface Props {
  words: readonly string[];
  /** Takes the place of opening the word's entry. */
  onChoose?: (word: string) => void;
}

export function WordChips({ words, onChoose }: Props): ReactNode {
  const openWord = useOpenWord();
  return (
    <Wrap>
      {words.map((word) => (
        <Chip key={word} label={word} onPress={() => (onChoose ?? openWord)(word)} />
      ))}
    </Wrap>
  );
}
