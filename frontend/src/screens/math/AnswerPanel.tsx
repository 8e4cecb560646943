import type { Line } from '@chalkpack/core/math/print/typeset';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/measures';
import { MathLine } from './MathLine';

export function AnswerPanel({
  label = 'Answer',
  lines,
}: {
  label?: string;
  lines: readonly Line[];
}): ReactNode {
  return (
    <Panel ground="mint" role="status" aria-live="polite" style={styles.panel}>
      <Text tone="soft">{label}</Text>
      <View style={styles.lines}>
        {lines.map((line, index) => (
          <MathLine key={index} line={line} size={24} bold />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: space.xs,
  },
  lines: { maxWidth: '100%', gap: space.sm },
});
