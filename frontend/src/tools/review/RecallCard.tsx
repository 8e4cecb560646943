import type { Recall } from '@chalkpack/core/practice/review/queue';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DoubleTapShield } from '../../components/DoubleTapShield';
import { Panel, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import type { CardProps } from '../activity';
import { Announced } from '../parts/Announced';
import { Prompt } from '../parts/Prompt';
import { Stage } from '../parts/Stage';
import { useReveal } from '../parts/useReveal';

const TASKS = { word: 'What does this word mean?', answer: 'Can you remember the answer?' };

export function RecallCard({ item, onAnswer, onNext }: CardProps<Recall>): ReactNode {
  const [turned, setTurned] = useState(false);
  const back = useReveal(turned);
  function mark(knewIt: boolean): void {
    onAnswer(knewIt);
    onNext();
  }
  return (
    <>
      <Stage ground="peach">
        <Text size="small" tone="soft" center>
          {TASKS[item.kind]}
        </Text>
        <Prompt text={item.prompt} />
      </Stage>
      {turned ? (
        <>
          <View ref={back}>
            <Announced words={item.answer}>
              <Panel>
                <Text size="large">{item.answer}</Text>
              </Panel>
            </Announced>
          </View>
          <Wrap>
            <Button grow kind="tonal" icon="refresh" label="Not yet" onPress={() => mark(false)} />
            <Button grow icon="checkmark" label="I knew it" onPress={() => mark(true)} />
            <DoubleTapShield />
          </Wrap>
        </>
      ) : (
        <Button label="Show the answer" onPress={() => setTurned(true)} />
      )}
    </>
  );
}
