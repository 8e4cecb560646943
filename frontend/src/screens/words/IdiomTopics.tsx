import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Glyph } from '../../components/Icon';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { Tile, Tiles } from '../../components/Tile';
import { pastelAt } from '../../theme/palettes';

const TOPICS = [
  ['😄', 'Happiness'],
  ['😤', 'Anger'],
  ['🤫', 'Secrets'],
  ['🎓', 'Learning'],
  ['🤝', 'Friendship'],
  ['💪', 'Hard work'],
  ['😨', 'Fear'],
  ['💰', 'Money'],
  ['🏆', 'Success'],
  ['🙈', 'Mistakes'],
] as const;

export function IdiomTopics(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Group>
        <Row
          title="All idioms"
          detail="From A to Z"
          leading={<Glyph ground="lilac" emoji="💬" />}
          onPress={() => navigation.navigate('Idioms', {})}
        />
      </Group>
      <Section title="By topic">
        <Tiles>
          {TOPICS.map(([emoji, topic], at) => (
            <Tile
              key={topic}
              emoji={emoji}
              title={topic}
              ground={pastelAt(at)}
              onPress={() => navigation.navigate('Idioms', { topic })}
            />
          ))}
        </Tiles>
      </Section>
    </>
  );
}
