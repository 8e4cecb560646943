import type { Entry } from '@chalkpack/core/words/entry';
import { thesaurusSenses } from '@chalkpack/core/words/thesaurus';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Panel, Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/measures';
import { EntryHeading } from './EntryHeading';
import { SenseLabel } from './SenseLabel';
import { WordChips } from './WordChips';

const SENSES_AT_A_TIME = 4;
const SENSES_IN_VIEW = 2;

const LISTS = [
  ['Synonyms', 'synonyms'],
  ['Opposites', 'opposites'],
  ['Related', 'related'],
] as const;

export function ThesaurusEntry({ entry }: { entry: Entry }): ReactNode {
  const [count, setCount] = useState(SENSES_AT_A_TIME);
  const drawn = useDeferredValue(count, SENSES_IN_VIEW);
  const senses = thesaurusSenses(entry);
  if (senses.length === 0) {
    return (
      <Panel>
        <EntryHeading entry={entry} />
        <Text>{entry.senses[0]!.definition}</Text>
        <Text size="small" tone="soft">
          The thesaurus has no other words for this one.
        </Text>
      </Panel>
    );
  }
  return (
    <>
      {senses.slice(0, drawn).map((sense, at) => (
        <View key={at} style={styles.sense}>
          <Panel style={at > 0 && styles.later}>
            {at === 0 && <EntryHeading entry={entry} />}
            <SenseLabel sense={sense} />
            <Text>{sense.definition}</Text>
          </Panel>
          {LISTS.filter(([, list]) => sense[list].length > 0).map(([title, list]) => (
            <Section key={list} title={title}>
              <WordChips words={sense[list]} />
            </Section>
          ))}
        </View>
      ))}
      {senses.length > count && (
        <Button
          kind="grey"
          icon="chevron-down"
          label="More meanings"
          onPress={() => setCount(count + SENSES_AT_A_TIME)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sense: { gap: space.xs, marginBottom: space.md },
  later: { gap: space.xs },
});
