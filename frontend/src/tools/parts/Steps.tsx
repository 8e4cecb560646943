import { spoken } from '@chalkpack/core/practice/spoken';
import type { Step } from '@chalkpack/core/practice/tricks/trick';
import type { ReactNode } from 'react';
import { Group } from '../../components/layout';
import { StepRow } from '../../components/StepRow';
import { Text } from '../../components/Text';

export function Steps({ steps }: { steps: readonly Step[] }): ReactNode {
  return (
    <Group>
      {steps.map(({ say, sum }, index) => (
        <StepRow
          key={index}
          accessible
          role="group"
          aria-label={`Step ${index + 1}. ${say}: ${spoken(sum)}`}
          number={index + 1}
          reason={say}
        >
          <Text size="large" bold>
            {sum}
          </Text>
        </StepRow>
      ))}
    </Group>
  );
}
