import type { Solution } from '@chalkpack/core/math/solver/solution';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../components/layout';
import { StepRow } from '../../components/StepRow';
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
        <StepRow key={index} number={index + 1} reason={step.reason}>
          <MathLine line={step.line} marks={step} />
        </StepRow>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  start: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
});
