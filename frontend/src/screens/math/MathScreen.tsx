import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Glyph } from '../../components/Icon';
import { Group } from '../../components/layout';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Tile, Tiles } from '../../components/Tile';
import { useAppSelector } from '../../hooks/store';
import { MathPractice } from '../practice/MathPractice';

const TOOLS = [
  { title: 'Solver', emoji: '🪜', detail: 'See every step', ground: 'sky' },
  { title: 'Formulas', emoji: '📐', detail: 'Find the missing value', ground: 'peach' },
  { title: 'Calculator', emoji: '🧮', detail: 'Standard or scientific', ground: 'lilac' },
  { title: 'Graph', emoji: '📈', detail: 'Plot up to four', ground: 'mint' },
] as const;

export function MathScreen(): ReactNode {
  const navigation = useNavigation();
  const saved = useAppSelector((state) => state.records.calcPrograms.length);
  return (
    <Screen kind="tab" title="Math" subtitle="Work it out, one step at a time">
      <Tiles>
        {TOOLS.map((tool) => (
          <Tile key={tool.title} {...tool} onPress={() => navigation.navigate(tool.title)} />
        ))}
      </Tiles>
      <Group>
        <Row
          title="Programs"
          detail={saved > 0 ? `${saved} saved` : 'Teach the calculator your steps'}
          leading={<Glyph emoji="⌨️" ground="sky" />}
          onPress={() => navigation.navigate('Programs')}
        />
      </Group>
      <MathPractice />
    </Screen>
  );
}
