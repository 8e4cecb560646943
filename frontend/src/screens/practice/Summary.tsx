import { accuracyOf, starsFor } from '@chalkpack/core/practice/progress';
import { scoreOf, type Round } from '@chalkpack/core/practice/round';
import { BLANK } from '@chalkpack/core/practice/spoken';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DoubleTapShield } from '../../components/DoubleTapShield';
import { Emoji, Icon } from '../../components/Icon';
import { Group, Section, Wrap } from '../../components/layout';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { FigureTile, Tiles } from '../../components/Tile';
import { space } from '../../theme/measures';
import type { Recap } from '../../tools/activity';
import { Announced } from '../../tools/parts/Announced';
import { Pop } from '../../tools/parts/Pop';
import { ACTIVITIES, type ActivityId } from '../../tools/registry';
import { useReadMore } from './useReadMore';
import { useReviewBadge } from './useReviewBadge';

const PRAISE = { 1: 'Good practice!', 2: 'Nice work!', 3: 'Amazing!' };
const LISTS = [
  { title: 'Worth another look', right: false },
  { title: 'You got these', right: true },
];

interface Props {
  id: ActivityId;
  round: Round<unknown>;
  onAgain: () => void;
}

export function Summary({ id, round, onAgain }: Props): ReactNode {
  const navigation = useNavigation();
  const activity = ACTIVITIES[id];
  const score = scoreOf(round);
  const stars = starsFor(score);
  const result = `${score.correct} of ${score.attempts} right`;
  const stillDue = useReviewBadge();
  const again = id === 'review' ? stillDue && 'Keep going' : 'Play again';
  return (
    <Screen
      title={activity.title}
      footer={
        <Wrap>
          <Button
            grow
            kind={again ? 'tonal' : 'primary'}
            label="Done"
            onPress={() => navigation.goBack()}
          />
          {!!again && <Button grow label={again} onPress={onAgain} />}
          <DoubleTapShield />
        </Wrap>
      }
    >
      <Announced words={`Round over: ${result}. ${PRAISE[stars]}`} style={styles.result}>
        <Wrap>
          {Array.from({ length: stars }, (_, star) => (
            <Pop key={star} order={star}>
              <Emoji size={52}>⭐</Emoji>
            </Pop>
          ))}
        </Wrap>
        <Text size="display" center>
          {PRAISE[stars]}
        </Text>
        <Text size="large" tone="soft" center>
          {result}
        </Text>
      </Announced>
      <Tiles>
        <FigureTile ground="mint" label="Accuracy" figure={accuracyOf(score)} />
        <FigureTile ground="peach" label="In a row" figure={round.bestStreak} />
      </Tiles>
      {LISTS.map(({ title, right }) => {
        const turns = round.turns.filter((turn) => turn.right === right && !turn.secondTry);
        return (
          turns.length > 0 && (
            <Section key={title} title={title}>
              <Group>
                {turns.map(({ item }, index) => (
                  <RecapRow key={index} recap={activity.recap(item)} right={right} />
                ))}
              </Group>
            </Section>
          )
        );
      })}
    </Screen>
  );
}

function RecapRow({ recap, right }: { recap: Recap; right: boolean }): ReactNode {
  const { prompt, answer } = recap;
  const [shorter, longer] = [prompt.replace(`${BLANK} `, ''), String(answer)].sort(
    (a, b) => a.length - b.length,
  );
  return (
    <Row
      {...(typeof answer === 'number'
        ? { title: `${prompt} = ${answer}` }
        : { title: shorter, detail: longer })}
      leading={
        <Icon
          name={right ? 'checkmark-circle' : 'bulb-outline'}
          tone={right ? 'good' : 'caution'}
        />
      }
      onPress={useReadMore(recap)?.onPress}
    />
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', gap: space.xs, paddingVertical: space.lg },
});
