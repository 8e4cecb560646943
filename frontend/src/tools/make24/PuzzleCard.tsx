import { numberText } from '@chalkpack/core/practice/make24/moves';
import type { Puzzle } from '@chalkpack/core/practice/make24/puzzles';
import { spoken } from '@chalkpack/core/practice/spoken';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Key, KeyRow } from '../../components/Key';
import { Section, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { touch } from '../../theme/measures';
import { pastelAt } from '../../theme/palettes';
import type { CardProps } from '../activity';
import { Announced } from '../parts/Announced';
import { OperationKeys } from '../parts/OperationKeys';
import { Pop } from '../parts/Pop';
import { Prompt } from '../parts/Prompt';
import { Stage } from '../parts/Stage';
import { Steps } from '../parts/Steps';
import { useReveal } from '../parts/useReveal';
import { usePuzzle } from './usePuzzle';

const ORDER = ['First', 'Then', 'Last'];

export function PuzzleCard({ item, right, onAnswer }: CardProps<Puzzle>): ReactNode {
  const game = usePuzzle(item, () => onAnswer(true));
  const way = useReveal(right !== null);

  if (right !== null) {
    const steps = (right ? game.sums : item.solution).map((sum, at) => ({ say: ORDER[at]!, sum }));
    return (
      <>
        <Stage ground="sky">
          <Text size="small" tone="soft">
            Make 24 from
          </Text>
          <Prompt text={item.numbers.join(', ')} />
        </Stage>
        <View ref={way}>
          <Section title={right ? 'Your way' : 'One way'}>
            <Steps steps={steps} />
          </Section>
        </View>
      </>
    );
  }

  function tile(place: number): ReactNode {
    const number = game.table[place];
    if (!number) return <View key={place} style={styles.place} />;
    const [face, held] = [numberText(number), place === game.from];
    return (
      <Pop key={`${place} ${face}`} style={styles.place}>
        <Key
          face={face}
          aria-label={`${spoken(face)}${held ? ', selected' : ''}`}
          points={face.length > 4 ? 28 : 48}
          ground={pastelAt(place)}
          lit={held}
          onPress={() => game.tapNumber(place)}
        />
      </Pop>
    );
  }

  return (
    <>
      <Announced words={game.message} style={styles.message}>
        <Text bold center>
          {game.message}
        </Text>
      </Announced>
      <View role="group" aria-label="Numbers" style={styles.table}>
        <KeyRow>{[0, 1].map(tile)}</KeyRow>
        <KeyRow>{[2, 3].map(tile)}</KeyRow>
      </View>
      <OperationKeys operations={item.operations} value={game.op} onChange={game.tapOperation} />
      <Wrap>
        <Button
          grow
          kind="grey"
          label="Undo"
          disabled={game.sums.length === 0}
          onPress={game.undo}
        />
        <Button grow kind="grey" label="Hint" onPress={game.hint} />
        <Button grow kind="grey" label="Show me" onPress={() => onAnswer(false)} />
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: touch.roomy, justifyContent: 'center' },
  table: { flexGrow: 1 },
  place: { flex: 1, minHeight: 78 },
});
