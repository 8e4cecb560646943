import { spoken } from '@chalkpack/core/practice/spoken';
import {
  hasHint,
  spelled,
  withHint,
  type Riddle,
  type Spelling,
} from '@chalkpack/core/practice/wordGuess';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Key } from '../../components/Key';
import { Wrap } from '../../components/layout';
import { ListenButton } from '../../screens/shared/ListenButton';
import { Text } from '../../components/Text';
import type { CardProps } from '../activity';
import { Prompt } from '../parts/Prompt';
import { Stage } from '../parts/Stage';
import { useReveal } from '../parts/useReveal';
import { Slots } from './Slots';

export function RiddleCard({ item, right, onAnswer }: CardProps<Riddle>): ReactNode {
  const { word, partOfSpeech, meaning, example, tiles } = item;
  const [spelling, setSpelling] = useState<Spelling>({ laid: [], given: 0 });
  const { laid, given } = spelling;
  const open = right === null;
  const slots = useReveal(!open);

  function lay(next: Spelling): void {
    if (next.laid.length > word.length) return;
    setSpelling(next);
    if (spelled(item, next) === word) onAnswer(true);
  }

  return (
    <>
      <Stage ground="sky">
        <Text size="small" tone="soft" center>
          {partOfSpeech} · {word.length} letters
        </Text>
        <Prompt text={meaning} />
        {!open && !!example && (
          <Text tone="soft" center>
            “{example}”
          </Text>
        )}
        <ListenButton text={spoken(open ? meaning : `${word}. ${meaning}`)} />
      </Stage>
      <View ref={slots}>
        <Slots word={word} letters={open ? spelled(item, spelling) : word} />
      </View>
      {open && (
        <>
          <Wrap role="group" aria-label="Letters" style={styles.tiles}>
            {tiles.map((letter, place) => (
              <Key
                key={place}
                face={letter}
                ground={laid.includes(place) ? 'card' : 'peach'}
                disabled={laid.includes(place)}
                onPress={() => lay({ given, laid: [...laid, place] })}
                style={styles.tile}
              />
            ))}
          </Wrap>
          <Wrap>
            <Button
              grow
              kind="grey"
              label="Undo"
              disabled={laid.length === given}
              onPress={() => lay({ given, laid: laid.slice(0, -1) })}
            />
            <Button
              grow
              kind="grey"
              label="Hint"
              disabled={!hasHint(item, spelling)}
              onPress={() => lay(withHint(item, spelling))}
            />
            <Button grow kind="grey" label="Show me" onPress={() => onAnswer(false)} />
          </Wrap>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { justifyContent: 'center', alignSelf: 'center', maxWidth: 320, gap: 0 },
  tile: { flexGrow: 0, minWidth: 57, height: 62 },
});
