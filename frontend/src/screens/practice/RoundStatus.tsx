import { scoreOf, type Round } from '@chalkpack/core/practice/round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Chip';
import { Wrap } from '../../components/layout';
import { ProgressPill } from '../../components/Progress';
import { Text } from '../../components/Text';
import { Announced } from '../../tools/parts/Announced';
import { Pop } from '../../tools/parts/Pop';

interface Props {
  round: Round<unknown>;
  prompt: string;
  /** A drill does not stop for a right answer, so that is announced with the next card. */
  drill?: boolean;
}

export function RoundStatus({ round, prompt, drill }: Props): ReactNode {
  const { turns, at, streak } = round;
  const { correct } = scoreOf(round);
  const { right, secondTry } = turns[at]!;
  const place = secondTry ? 'Second try' : `${at + 1} of ${turns.length}`;
  const praised = drill && right === null && turns[at - 1]?.right;
  return (
    <>
      <ProgressPill label="Round" fraction={(at + Number(right !== null)) / turns.length} />
      <Wrap>
        <Announced words={`${praised ? 'Right. ' : ''}${place}: ${prompt}`} style={styles.place}>
          <Text size="small" bold tone="soft">
            {place}
          </Text>
        </Announced>
        <Wrap accessible role="group" aria-label={`Score ${correct}, streak ${streak}`}>
          <Pop key={`score ${correct}`}>
            <Badge icon="checkmark-circle" label={`Score ${correct}`} tone="good" ground="mint" />
          </Pop>
          <Pop key={`streak ${streak}`}>
            <Badge icon="flame" label={`Streak ${streak}`} tone="caution" ground="peach" />
          </Pop>
        </Wrap>
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({ place: { flexGrow: 1 } });
