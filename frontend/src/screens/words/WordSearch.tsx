import { completeWord, lookUp } from '@chalkpack/core/words/dictionary';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Group } from '../../components/layout';
import { Row } from '../../components/Row';
import { usePackQuery } from '../../hooks/usePackQuery';
import { space } from '../../theme/measures';
import { LookUpResult, type Book } from './LookUpResult';
import { Pending } from './NeedsWords';

interface Props {
  book: Book;
  text: string;
  /** False while the user may still be typing. */
  finished: boolean;
  onChoose: (word: string) => void;
}

export function WordSearch({ book, text, finished, onChoose }: Props): ReactNode {
  const { data, error } = usePackQuery([text, finished], async (db) => ({
    found: await lookUp(db, text),
    completions: finished ? [] : await completeWord(db, text),
    finished,
  }));
  if (!data) return <Pending error={error} />;
  const { found, completions } = data;

  // The start of a longer word is not yet a misspelling.
  if (completions.length > 0 && (found.how === 'spelling' || found.how === 'none')) {
    const words = new Set([...completions, ...(found.entry ? [found.entry.word] : [])]);
    return (
      <Group>
        {[...words].map((word) => (
          <Row
            key={word}
            title={word}
            leading={<Icon name="search-outline" size={18} tone="soft" />}
            onPress={() => onChoose(word)}
          />
        ))}
      </Group>
    );
  }
  return (
    <>
      {completions.length > 0 && (
        <ScrollView
          horizontal
          role="group"
          aria-label="Suggestions"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          {completions.map((word) => (
            <Chip key={word} label={word} onPress={() => onChoose(word)} />
          ))}
        </ScrollView>
      )}
      <LookUpResult book={book} found={found} finished={data.finished} onChoose={onChoose} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
