import type { Question } from '@chalkpack/core/scan/questions';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { NumberDot } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { Group, Wrap } from '../../components/layout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { DESTINATIONS, type Destination, type Send } from './destinations';

interface Props {
  questions: readonly Question[];
  destinations: readonly Destination[];
  onSend: Send;
}

const BATCH = 50;

export function QuestionList({ questions, destinations, onSend }: Props): ReactNode {
  const [shown, setShown] = useState(BATCH);
  const [picked, setPicked] = useState<number | null>(null);
  const [fixes, setFixes] = useState<Record<number, string>>({});
  const textAt = (index: number): string => fixes[index] ?? questions[index]?.text ?? '';
  return (
    <>
      <Group>
        {questions.slice(0, shown).map(({ number }, index) => (
          <Row
            key={index}
            title={textAt(index)}
            aria-label={`Question ${number}: ${textAt(index)}`}
            leading={<NumberDot value={number} />}
            onPress={() => setPicked(index)}
          />
        ))}
      </Group>
      {shown < questions.length && (
        <Button kind="plain" label="Show more" onPress={() => setShown(shown + BATCH)} />
      )}
      {picked !== null && (
        <Dialog title={`Question ${questions[picked]?.number}`} onClose={() => setPicked(null)}>
          <Text tone="soft">Check each number and sign against the page.</Text>
          <TextField
            multiline
            hideLabel
            label="Question text"
            value={textAt(picked)}
            onChangeText={(text) => setFixes({ ...fixes, [picked]: text })}
            style={styles.text}
          />
          <Wrap>
            {destinations.map((to) => (
              <Button
                key={to}
                grow
                label={DESTINATIONS[to].label}
                disabled={textAt(picked).trim() === ''}
                onPress={() => {
                  setPicked(null);
                  onSend(to, textAt(picked));
                }}
              />
            ))}
          </Wrap>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { height: 112 } });
