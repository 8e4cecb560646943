import type { Round } from '@chalkpack/core/practice/round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DoubleTapShield } from '../../components/DoubleTapShield';
import { Emoji } from '../../components/Icon';
import { Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/measures';
import type { Recap } from '../../tools/activity';
import { Announced } from '../../tools/parts/Announced';
import { Pop } from '../../tools/parts/Pop';
import { useReadMore } from './useReadMore';

const CHEERS = ['That’s right!', 'Yes!', 'Nice one!', 'You got it!', 'Exactly!', 'Well done!'];

interface Props {
  round: Round<unknown>;
  recap: Recap;
  onNext: () => void;
}

/** Stands under an answered card, which itself shows the right answer. */
export function Verdict({ round: { turns, at }, recap, onNext }: Props): ReactNode {
  const more = useReadMore(recap);
  const { right } = turns[at]!;
  return (
    <>
      <Announced
        words={`${right ? 'Right' : 'Not this time'}. The answer is ${recap.answer}`}
        style={styles.line}
      >
        <Pop>
          <Emoji size={26}>{right ? '🎉' : '💡'}</Emoji>
        </Pop>
        <Text size="heading" tone={right ? 'good' : 'caution'} style={styles.words}>
          {right ? CHEERS[at % CHEERS.length] : 'Not this time'}
        </Text>
      </Announced>
      <Wrap>
        {more && <Button grow kind="tonal" icon="book-outline" {...more} />}
        <Button grow label={at + 1 < turns.length ? 'Next' : 'Finish'} onPress={onNext} />
      </Wrap>
      <DoubleTapShield />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
