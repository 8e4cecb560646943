import type { LookUp } from '@chalkpack/core/words/dictionary';
import { useEffect, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Section, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../hooks/store';
import { rememberLookUp } from '../../state/words';
import { DictionaryEntry } from './DictionaryEntry';
import { ThesaurusEntry } from './ThesaurusEntry';

export const BOOKS = [
  { value: 'dictionary', label: 'Dictionary' },
  { value: 'thesaurus', label: 'Thesaurus' },
] as const;
export type Book = (typeof BOOKS)[number]['value'];

/** An entry that stays this long while someone types counts as looked up. */
const READING_MS = 2000;
const MOST_OTHERS = 3;

interface Props {
  book: Book;
  found: LookUp;
  finished: boolean;
  onChoose: (word: string) => void;
}

export function LookUpResult({ book, found, finished, onChoose }: Props): ReactNode {
  const { entry, how, others, also } = found;
  const dispatch = useAppDispatch();
  const word = entry?.word;

  useEffect(() => {
    if (word === undefined) return;
    if (finished) return dispatch(rememberLookUp(word));
    const timer = setTimeout(() => dispatch(rememberLookUp(word)), READING_MS);
    return () => clearTimeout(timer);
  }, [dispatch, word, finished]);

  if (!entry) {
    return (
      <EmptyState
        emoji="🔎"
        title="Not in this dictionary"
        detail="Check the spelling, or try another word."
      />
    );
  }
  const Shown = book === 'dictionary' ? DictionaryEntry : ThesaurusEntry;
  return (
    <>
      {how !== 'exact' && (
        <Text role="status" size="small" tone="soft">
          {how === 'form' ? 'That is a form of ' : 'Showing '}
          <Text bold tone="accent">
            {entry.word}
          </Text>
          .
        </Text>
      )}
      {others.length > 0 && (
        <Wrap>
          <Text size="small" tone="soft">
            {how === 'spelling' ? 'Or did you mean' : 'Also a form of'}
          </Text>
          {others.slice(0, MOST_OTHERS).map((other) => (
            <Chip key={other} label={other} onPress={() => onChoose(other)} />
          ))}
        </Wrap>
      )}
      <Shown key={entry.word} entry={entry} />
      {also && (
        <>
          <Section title="Also a word of its own" />
          <Shown key={also.word} entry={also} />
        </>
      )}
    </>
  );
}
