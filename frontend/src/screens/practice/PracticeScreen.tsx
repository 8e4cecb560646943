import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Tile, Tiles } from '../../components/Tile';
import { useAppSelector } from '../../hooks/store';
import { usePack } from '../../hooks/usePack';
import { ACTIVITIES, ACTIVITY_IDS, type ActivityId } from '../../tools/registry';
import { NeedsPack } from '../shared/NeedsPack';
import { ReviewPanel } from './ReviewPanel';

export function PracticeScreen(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Screen
      title="Practice"
      actions={
        <Button
          kind="plain"
          icon="stats-chart"
          label="Progress"
          onPress={() => navigate('Progress')}
        />
      }
    >
      <ReviewPanel />
      <Section title="Play">
        <NeedsPack message="Install the knowledge pack to play the word and library games." />
        <Tiles>
          {ACTIVITY_IDS.map((id) => id !== 'review' && <ActivityTile key={id} id={id} />)}
        </Tiles>
      </Section>
    </Screen>
  );
}

function ActivityTile({ id }: { id: ActivityId }): ReactNode {
  const { navigate } = useNavigation();
  const { db } = usePack();
  const { title, emoji, ground, detail, needsPack } = ACTIVITIES[id];
  return (
    <Tile
      title={title}
      emoji={emoji}
      ground={ground}
      detail={useAppSelector(detail)}
      disabled={needsPack && !db}
      onPress={() => navigate('Activity', { id })}
    />
  );
}
