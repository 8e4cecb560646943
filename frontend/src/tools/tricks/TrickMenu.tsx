import { TRICK_GROUPS } from '@chalkpack/core/practice/tricks/catalog';
import {
  exerciseOf,
  EXERCISES_PER_TRICK,
  LEARNED_AT,
  type Trick,
} from '@chalkpack/core/practice/tricks/trick';
import type { ReactNode } from 'react';
import { Glyph, Icon } from '../../components/Icon';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../hooks/store';
import { selectTrickBest } from '../../state/practice/scores';
import { pastelAt, type Pastel } from '../../theme/palettes';

export function TrickMenu({ onChange }: { onChange: (id: string) => void }): ReactNode {
  return TRICK_GROUPS.map(({ title, tricks }, group) => (
    <Section key={title} title={title}>
      <Group>
        {tricks.map((trick) => (
          <TrickRow
            key={trick.id}
            trick={trick}
            ground={pastelAt(group)}
            onPress={() => onChange(trick.id)}
          />
        ))}
      </Group>
    </Section>
  ));
}

interface RowProps {
  trick: Trick;
  ground: Pastel;
  onPress: () => void;
}

function TrickRow({ trick, ground, onPress }: RowProps): ReactNode {
  const best = useAppSelector((state) => selectTrickBest(state, trick.id));
  const { prompt } = exerciseOf(trick, trick.example);
  const learned = best >= LEARNED_AT;
  const standing = learned ? 'Learned' : `Best ${best} of ${EXERCISES_PER_TRICK}`;
  return (
    <Row
      title={trick.title}
      detail={best > 0 ? `${prompt} · ${standing}` : prompt}
      leading={<Glyph emoji={trick.emoji} ground={ground} />}
      mark={learned ? <Icon name="checkmark-circle" tone="good" /> : undefined}
      onPress={onPress}
    />
  );
}
