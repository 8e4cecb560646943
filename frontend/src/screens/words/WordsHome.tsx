import { drawWords } from '@chalkpack/core/words/draw';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { useAppDispatch, useRecords, useSetting } from '../../hooks/store';
import { usePackQuery } from '../../hooks/usePackQuery';
import { useServices } from '../../hooks/useServices';
import { clearLookUps } from '../../state/words';
import type { Book } from './LookUpResult';
import { StarredRow } from './StarredRow';
import { WordChips } from './WordChips';

const STARS_SHOWN = 3;
const OVERUSED = ['good', 'bad', 'big', 'nice', 'say', 'happy', 'walk', 'look'];

const WELCOMES = {
  dictionary: {
    emoji: '📖',
    title: 'What does it mean?',
    detail: 'Type a word, even if you can’t spell it. Tap its star to keep it.',
  },
  thesaurus: {
    emoji: '🎨',
    title: 'Find a better word',
    detail: 'Type a word to see others that mean the same, or the opposite.',
  },
};

/** What the dictionary and the thesaurus show before anything is typed. */
export function WordsHome(props: { book: Book; onChoose: (word: string) => void }): ReactNode {
  const { book, onChoose } = props;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { random } = useServices();
  const band = useSetting('gradeBand');
  const recent = useRecords('recentWords').map(({ word }) => word);
  const stars = useRecords('starredWords');
  const drawn = usePackQuery([band], (db) => drawWords(db, random, { band, count: 6 })).data ?? [];
  const ideas = book === 'thesaurus' ? OVERUSED : drawn.map(({ word }) => word);

  return (
    <>
      {recent.length + stars.length === 0 && <EmptyState {...WELCOMES[book]} />}
      {recent.length > 0 && (
        <Section
          title="Recent"
          action={
            <Button
              kind="plain"
              label="Clear"
              aria-label="Clear recent words"
              onPress={() => dispatch(clearLookUps())}
            />
          }
        >
          <WordChips words={recent.toReversed()} onChoose={onChoose} />
        </Section>
      )}
      {stars.length > 0 && (
        <Section title="Starred">
          <Group>
            {stars
              .slice(-STARS_SHOWN)
              .reverse()
              .map((star) => (
                <StarredRow key={star.id} star={star} />
              ))}
            {stars.length > STARS_SHOWN && (
              <Row
                title="All starred words"
                badge={stars.length.toLocaleString('en-US')}
                onPress={() => navigation.navigate('StarredWords')}
              />
            )}
          </Group>
        </Section>
      )}
      {ideas.length > 0 && (
        <Section title="Try a word">
          <WordChips words={ideas} onChoose={onChoose} />
        </Section>
      )}
      <Button
        kind="plain"
        label="Word credits"
        onPress={() => navigation.navigate('WordCredits')}
      />
    </>
  );
}
