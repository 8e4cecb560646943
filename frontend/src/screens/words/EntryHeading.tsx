import type { Entry } from '@chalkpack/core/words/entry';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Wrap } from '../../components/layout';
import { ListenButton } from '../shared/ListenButton';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectStar, starWord } from '../../state/words';
import { useRemoveStar } from './useRemoveStar';

/** Longer words are set smaller, so that they stay on one line of a small phone. */
const LONG_WORD = 10;

export function EntryHeading({ entry }: { entry: Entry }): ReactNode {
  const { word, senses } = entry;
  const dispatch = useAppDispatch();
  const star = useAppSelector((state) => selectStar(state, word));
  const removeStar = useRemoveStar();
  return (
    <Wrap>
      <Text
        role="heading"
        aria-level={2}
        size={word.length > LONG_WORD ? 'heading' : 'display'}
        style={styles.word}
      >
        {word}
      </Text>
      <Wrap>
        <ListenButton name={word} text={`${word}. ${senses[0]!.definition}`} />
        <IconButton
          kind={star ? 'primary' : 'raised'}
          icon={star ? 'star' : 'star-outline'}
          label={star ? `Remove the star from ${word}` : `Star ${word}`}
          onPress={() => (star ? removeStar(star) : dispatch(starWord(entry)))}
        />
      </Wrap>
    </Wrap>
  );
}

const styles = StyleSheet.create({ word: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' } });
