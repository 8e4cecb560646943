import type { Solution } from '@chalkpack/core/math/solver/solution';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberDot } from '../../components/Chip';
import { Group } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/measures';
import { MathLine } from './MathLine';

/** The problem as it was understood, then each step with its reason and its changed part marked. */
export function SolutionSteps({ solution }: { solution: Solution }): ReactNode {
  return (
    <Group>
      <View style={styles.start}>
        <Text size="small" tone="soft">
          Start with
        </Text>
        <MathLine line={solution.problem} />
      </View>
      {solution.steps.map((step, index) => (
        <View key={index} style={styles.step}>
          <NumberDot value={index + 1} />
          <View style={styles.body}>
            <Text size="small" tone="soft">
              {step.reason}
            </Text>
            <MathLine line={step.line} marks={step} />
          </View>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  start: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  body: { flex: 1, gap: space.xs, paddingTop: 2 },
});
