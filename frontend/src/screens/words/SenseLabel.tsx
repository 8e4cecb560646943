import type { Sense } from '@chalkpack/core/words/entry';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Wrap } from '../../components/layout';
import { Text } from '../../components/Text';

/** A sense's part of speech, and who wrote it. */
export function SenseLabel({ sense }: { sense: Sense }): ReactNode {
  return (
    <Wrap style={styles.line}>
      <Text bold tone="soft">
        {sense.partOfSpeech}
      </Text>
      <Text size="label" tone="soft">
        {sense.modelWritten ? 'Model-written' : 'WordNet'}
      </Text>
    </Wrap>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'space-between', rowGap: 0 } });
