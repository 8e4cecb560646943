import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Glyph } from '../../components/Icon';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../hooks/store';
import { ACTIVITIES, type ActivityId } from '../../tools/registry';

export function MathPractice(): ReactNode {
  return (
    <Section title="Practice">
      <Group>
        <ActivityRow id="flashcards" />
        <ActivityRow id="tricks" />
        <ActivityRow id="make24" />
      </Group>
    </Section>
  );
}

function ActivityRow({ id }: { id: ActivityId }): ReactNode {
  const { navigate } = useNavigation();
  const { title, emoji, ground, detail } = ACTIVITIES[id];
  return (
    <Row
      title={title}
      detail={useAppSelector(detail)}
      leading={<Glyph emoji={emoji} ground={ground} />}
      onPress={() => navigate('Activity', { id })}
    />
  );
}
