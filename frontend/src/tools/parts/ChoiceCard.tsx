import { BLANK, spoken } from '@chalkpack/core/practice/spoken';
import type { ChoiceQuestion } from '@chalkpack/schemas/records/practice';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListenButton } from '../../screens/shared/ListenButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { corner, space, touch } from '../../theme/measures';
import { useLook } from '../../theme/theme';
import type { CardProps } from '../activity';
import { Prompt } from './Prompt';
import { Stage } from './Stage';
import { useReveal } from './useReveal';

const MARKS = {
  right: { ground: 'mint', tone: 'good', icon: 'checkmark-circle', words: 'Right answer' },
  wrong: { ground: 'rose', tone: 'bad', icon: 'close-circle', words: 'Your answer' },
} as const;

/** A question with one right choice. Once it is answered, only the choices that matter stay. */
export function ChoiceCard({ item, onAnswer }: CardProps<ChoiceQuestion>): ReactNode {
  const { task, prompt, example, choices, answer } = item;
  const { colors } = useLook();
  const [chosen, setChosen] = useState<string | null>(null);
  const rightChoice = useReveal(chosen !== null);

  function offer(choice: string): ReactNode {
    const choose = (): void => {
      setChosen(choice);
      onAnswer(choice === answer);
    };
    return (
      <Touchable
        key={choice}
        onPress={choose}
        style={[styles.choice, { backgroundColor: colors.card, borderColor: colors.card }]}
      >
        <Text style={styles.words}>{choice}</Text>
      </Touchable>
    );
  }

  function mark(choice: string): ReactNode {
    if (choice !== answer && choice !== chosen) return null;
    const { ground, tone, icon, words } = MARKS[choice === answer ? 'right' : 'wrong'];
    return (
      <View
        key={choice}
        ref={choice === answer ? rightChoice : undefined}
        accessible
        role="group"
        aria-label={`${words}: ${choice}`}
        style={[styles.choice, { backgroundColor: colors[ground], borderColor: colors[tone] }]}
      >
        <Text bold style={styles.words}>
          {choice}
        </Text>
        <Icon name={icon} size={24} tone={tone} />
      </View>
    );
  }

  return (
    <>
      <Stage ground="lilac">
        <Text size="small" tone="soft" center>
          {task}
        </Text>
        <Prompt text={chosen === null ? prompt : prompt.replace(BLANK, answer)} />
        {!!example && (
          <Text tone="soft" center>
            “{example}”
          </Text>
        )}
        <ListenButton
          text={spoken([task, prompt, example, choices.join(', or, ')].filter(Boolean).join('. '))}
        />
      </Stage>
      <View role="group" aria-label="Choices" style={styles.choices}>
        {choices.map(chosen === null ? offer : mark)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  choice: {
    minHeight: touch.add,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderRadius: corner.lg,
  },
  words: { flex: 1 },
});
