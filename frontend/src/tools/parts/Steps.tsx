import { spoken } from '@chalkpack/core/practice/spoken';
import type { Step } from '@chalkpack/core/practice/tricks/trick';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberDot } from '../../components/Chip';
import { Group } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/measures';

export function Steps({ steps }: { steps: readonly Step[] }): ReactNode {
  return (
    <Group>
      {steps.map(({ say, sum }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`Step ${index + 1}. ${say}: ${spoken(sum)}`}
          style={styles.step}
        >
          <NumberDot value={index + 1} />
          <View style={styles.words}>
            <Text size="small" tone="soft">
              {say}
            </Text>
            <Text size="large" bold>
              {sum}
            </Text>
          </View>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
