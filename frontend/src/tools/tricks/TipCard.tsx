import { trickById } from '@chalkpack/core/practice/tricks/catalog';
import { exerciseOf } from '@chalkpack/core/practice/tricks/trick';
import type { ReactNode } from 'react';
import { Panel, Section } from '../../components/layout';
import { Text } from '../../components/Text';
import type { SetupProps } from '../activity';
import { Steps } from '../parts/Steps';

export function TipCard({ options: id }: SetupProps<string>): ReactNode {
  const trick = trickById(id);
  const { prompt, answer, steps } = exerciseOf(trick, trick.example);
  return (
    <>
      <Panel ground="lilac">
        <Text role="heading" aria-level={2} size="title">
          {trick.title}
        </Text>
        <Text size="large">{trick.tip}</Text>
      </Panel>
      <Section title="Example">
        <Text size="title" center>
          {prompt} = <Text tone="good">{answer}</Text>
        </Text>
        <Steps steps={steps} />
      </Section>
      <Section title="Why it works">
        <Panel ground="mint">
          <Text>{trick.why}</Text>
        </Panel>
      </Section>
    </>
  );
}
