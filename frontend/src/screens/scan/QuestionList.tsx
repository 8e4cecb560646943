import type { FoundQuestion } from '@chalkpack/core/scan/questions';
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

interface Actions {
  destinations: readonly Destination[];
  onSend: Send;
  onCorrect: (question: FoundQuestion, corrected: string) => void;
}

const BATCH = 50;

export function QuestionList({
  questions,
  ...actions
}: Actions & { questions: readonly FoundQuestion[] }): ReactNode {
  const [shown, setShown] = useState(BATCH);
  const [picked, setPicked] = useState<FoundQuestion | null>(null);
  return (
    <>
      <Group>
        {questions.slice(0, shown).map((question, index) => (
          <Row
            key={index}
            title={question.text}
            aria-label={`Question ${question.number}: ${question.text}`}
            leading={<NumberDot value={question.number} />}
            onPress={() => setPicked(question)}
          />
        ))}
      </Group>
      {shown < questions.length && (
        <Button kind="plain" label="Show more" onPress={() => setShown(shown + BATCH)} />
      )}
      {picked && <QuestionDialog {...actions} question={picked} onClose={() => setPicked(null)} />}
    </>
  );
}

function QuestionDialog(
  props: Actions & { question: FoundQuestion; onClose: () => void },
): ReactNode {
  const { question, destinations, onSend, onCorrect, onClose } = props;
  const [text, setText] = useState(question.text);
  const isEmpty = text.trim() === '';

  function close(): void {
    if (!isEmpty && text !== question.text) onCorrect(question, text);
    onClose();
  }

  return (
    <Dialog title={`Question ${question.number}`} closeLabel="Close" onClose={close}>
      <Text tone="soft">Check each number and sign against the page.</Text>
      <TextField
        multiline
        hideLabel
        label="Question text"
        value={text}
        onChangeText={setText}
        style={styles.text}
      />
      <Wrap>
        {destinations.map((to) => (
          <Button
            key={to}
            grow
            label={DESTINATIONS[to].label}
            disabled={isEmpty}
            onPress={() => {
              close();
              onSend(to, text);
            }}
          />
        ))}
      </Wrap>
    </Dialog>
  );
}

const styles = StyleSheet.create({ text: { height: 112 } });
