import type { Step } from '@chalkpack/core/practice/tricks/trick';
import type { SumQuestion } from '@chalkpack/schemas/records/practice';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Key, KeyRow } from '../../components/Key';
import { Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { corner, space } from '../../theme/measures';
import { useLook, useTextZoom } from '../../theme/theme';
import type { CardProps } from '../activity';
import { Pop } from './Pop';
import { Prompt } from './Prompt';
import { Stage } from './Stage';
import { Steps } from './Steps';
import { useReveal } from './useReveal';

const MAX_DIGITS = 6;

/**
 * A sum, answered on a keypad. After a miss, any `steps` take the keypad's place. In a drill,
 * a right answer is cheered under the next sum.
 */
export function SumCard({
  item,
  right,
  onAnswer,
}: CardProps<SumQuestion & { steps?: Step[] }>): ReactNode {
  const { colors } = useLook();
  const zoom = useTextZoom();
  const [typed, setTyped] = useState('');
  const [last, setLast] = useState<SumQuestion & { given: number }>();
  const open = right === null;
  const box = useReveal(!open);

  function check(): void {
    setLast({ ...item, given: Number(typed) });
    setTyped('');
    onAnswer(Number(typed) === item.answer);
  }
  const digitKey = (digit: string): ReactNode => (
    <Key
      key={digit}
      face={digit}
      repeats
      onPress={() => setTyped((before) => String(Number(before + digit)).slice(0, MAX_DIGITS))}
    />
  );

  return (
    <>
      <Stage ground="sky">
        <Prompt text={item.prompt} size={(item.prompt.length > 9 ? 30 : 48) / zoom} />
        <View
          ref={box}
          accessible
          role="status"
          aria-live="polite"
          aria-label={open ? `Your answer: ${typed || 'empty'}` : `Answer: ${item.answer}`}
          style={[
            styles.box,
            { backgroundColor: colors.raised, borderColor: open ? colors.accent : colors.good },
          ]}
        >
          <Text size={36 / zoom} bold center tone={!open ? 'good' : typed ? 'text' : 'soft'}>
            {open ? typed || '?' : item.answer}
          </Text>
        </View>
        <View style={{ minHeight: space.xl * zoom }}>
          {right === false && <Text tone="soft">You said {last?.given}</Text>}
          {open && last && last.given === last.answer && (
            <Pop key={last.prompt}>
              <Text bold center tone="good">
                🎉 Yes! {last.prompt} = {last.answer}
              </Text>
            </Pop>
          )}
        </View>
      </Stage>
      {open && (
        <View style={styles.keypad}>
          {['123', '456', '789'].map((row) => (
            <KeyRow key={row}>{[...row].map(digitKey)}</KeyRow>
          ))}
          <KeyRow>
            <Key
              icon="backspace-outline"
              aria-label="Delete"
              onPress={() => setTyped(typed.slice(0, -1))}
            />
            {digitKey('0')}
            <Key lit icon="checkmark" aria-label="Check" disabled={!typed} onPress={check} />
          </KeyRow>
        </View>
      )}
      {right === false && item.steps && (
        <Section title="With the trick">
          <Steps steps={item.steps} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 132,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: corner.lg,
  },
  keypad: { flexGrow: 1, maxHeight: 288 },
});
