import { plural } from '@chalkpack/core/text/amounts';
import type { Entry, Sense } from '@chalkpack/core/words/entry';
import { similarWords } from '@chalkpack/core/words/thesaurus';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { NumberDot } from '../../components/Chip';
import { Panel, Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/measures';
import { EntryHeading } from './EntryHeading';
import { SenseLabel } from './SenseLabel';
import { WordChips } from './WordChips';

const FIRST_OF_EACH_PART = 3;

export function DictionaryEntry({ entry }: { entry: Entry }): ReactNode {
  const [open, setOpen] = useState(false);
  const first = firstSenses(entry.senses);
  const shown = open ? entry.senses : first;
  const more = entry.senses.length - first.length;
  const similar = similarWords(entry);
  return (
    <>
      <Panel>
        <EntryHeading entry={entry} />
        {shown.map((sense, at) => (
          <Fragment key={at}>
            {!isSameKind(sense, shown[at - 1]) && <SenseLabel sense={sense} />}
            <Meaning number={at + 1} sense={sense} word={entry.word} />
          </Fragment>
        ))}
        {more > 0 && (
          <Button
            kind="raised"
            label={open ? 'Fewer meanings' : plural(more, 'more meaning')}
            icon={open ? 'chevron-up' : 'chevron-down'}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
          />
        )}
      </Panel>
      {similar.length > 0 && (
        <Section title="Similar words">
          <WordChips words={similar} />
        </Section>
      )}
    </>
  );
}

function Meaning(props: { number: number; sense: Sense; word: string }): ReactNode {
  const { spelling, definition, examples } = props.sense;
  return (
    <View style={styles.sense}>
      <NumberDot value={props.number} />
      <View style={styles.words}>
        <Text selectable>
          {spelling !== props.word && <Text bold>{spelling}: </Text>}
          {definition}
        </Text>
        {examples.map((example) => (
          <Text key={example} size="small" tone="soft">
            “{example}”
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Our plain meanings where there are any, or else the commonest few of each part of speech. */
function firstSenses(senses: Sense[]): Sense[] {
  if (senses[0]!.modelWritten) return senses.filter(({ modelWritten }) => modelWritten);
  return senses.filter((sense, at) => !isSameKind(sense, senses[at - FIRST_OF_EACH_PART]));
}

function isSameKind(sense: Sense, other: Sense | undefined): boolean {
  return sense.partOfSpeech === other?.partOfSpeech && sense.modelWritten === other.modelWritten;
}

const styles = StyleSheet.create({
  sense: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});
