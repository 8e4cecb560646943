import { among, GRID_TOP, gridFacts } from '@chalkpack/core/practice/facts';
import { spoken } from '@chalkpack/core/practice/spoken';
import type { FlashcardStat, Operands } from '@chalkpack/schemas/records/practice';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { Badge } from '../../components/Chip';
import { Section, Wrap } from '../../components/layout';
import { useLook } from '../../theme/theme';

/** Shapes are drawn from the top left corner of a cell this wide. */
const CELL = 24;
const SIDE = (GRID_TOP + 2) * CELL;
const SQUARE = 'm6 1h12q5 0 5 5v12q0 5-5 5h-12q-5 0-5-5v-12q0-5 5-5z';
const TICK = 'm7 12.5l3.5 3.5l6.5-7.5';
const CROSS = 'm8.5 8.5l7 7m0-7l-7 7';

function drawn(shape: string, pairs: readonly Operands[]): string {
  return pairs.map(([a, b]) => `M${(b + 1) * CELL} ${(a + 1) * CELL}${shape}`).join('');
}

/** One cell for each fact: its first number down the side, its second along the top. */
export function FactGrid({ stat }: { stat: FlashcardStat }): ReactNode {
  const { colors } = useLook();
  const facts = gridFacts(stat.op);
  const [known, missed] = [facts.filter(among(stat.known)), facts.filter(among(stat.missed))];
  const title = `${known.length} of ${facts.length} facts known`;
  const toLearn = missed.map(([a, b]) => spoken(`${a} ${stat.op} ${b}`)).join(', ');
  const pen = {
    fill: 'none',
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const type = {
    fill: colors.soft,
    fontSize: 13,
    fontFamily: 'sans-serif',
    textAnchor: 'middle',
  } as const;
  return (
    <Section title={title}>
      <View
        accessible
        role="img"
        aria-label={`Grid: ${title}.${toLearn && ` Still to learn: ${toLearn}.`}`}
        style={styles.grid}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${SIDE} ${SIDE}`}>
          {Array.from({ length: GRID_TOP + 1 }, (_, number) => (
            <Fragment key={number}>
              <SvgText {...type} x={(number + 1.5) * CELL} y={0.7 * CELL}>
                {String(number)}
              </SvgText>
              <SvgText {...type} x={0.4 * CELL} y={(number + 1.7) * CELL}>
                {String(number)}
              </SvgText>
            </Fragment>
          ))}
          <Path d={drawn(SQUARE, facts)} fill={colors.line} />
          <Path d={drawn(SQUARE, known)} fill={colors.goodFill} />
          <Path d={drawn(TICK, known)} {...pen} stroke={colors.onFill} />
          <Path d={drawn(SQUARE, missed)} fill={colors.peach} />
          <Path d={drawn(CROSS, missed)} {...pen} stroke={colors.caution} />
        </Svg>
      </View>
      <Wrap aria-hidden style={styles.legend}>
        <Badge icon="checkmark" label="Known" tone="good" ground="mint" />
        <Badge icon="close" label="Still to learn" tone="caution" ground="peach" />
        <Badge label="Not tried" tone="soft" ground="card" />
      </Wrap>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { width: '100%', maxWidth: 340, aspectRatio: 1, alignSelf: 'center' },
  legend: { justifyContent: 'center' },
});
