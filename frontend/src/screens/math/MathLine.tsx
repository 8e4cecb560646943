import {
  toText,
  typeset,
  type Line,
  type Marks,
  type Piece,
} from '@chalkpack/core/math/print/typeset';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { corner, space } from '../../theme/measures';
import { useLook, useTextZoom } from '../../theme/theme';
import { RULE, TallSign } from './TallSign';

interface Ink {
  size: number;
  bold?: boolean;
}

interface Props extends Partial<Ink> {
  line: Line;
  marks?: Marks;
}

const SMALLEST = 13;

/** Math as it is written by hand, with stacked fractions. A screen reader gets it as plain text. */
export function MathLine({ line, marks, size = 20, bold }: Props): ReactNode {
  return (
    <View accessible role="math" aria-label={toText(line, marks)} style={styles.line}>
      <Pieces pieces={typeset(line, marks)} size={size} bold={bold} />
    </View>
  );
}

/** Joins the text between fractions, then cuts it before each sign, which is where a line may wrap. */
function inChunks(pieces: readonly Piece[]): Piece[] {
  const chunks: Piece[] = [];
  for (const piece of pieces) {
    const last = chunks.at(-1);
    const joins = typeof piece === 'string' && typeof last === 'string' && !piece.startsWith(' ');
    if (joins) chunks[chunks.length - 1] = last + piece;
    else if (piece !== '') chunks.push(piece);
  }
  return chunks;
}

function Pieces({ pieces, ...ink }: Ink & { pieces: readonly Piece[] }): ReactNode {
  return inChunks(pieces).map((piece, index) => <Part key={index} piece={piece} {...ink} />);
}

function Part({ piece, size, bold }: Ink & { piece: Piece }): ReactNode {
  const { colors } = useLook();
  const zoom = useTextZoom();
  const smaller = (factor: number): Ink => ({ size: Math.max(SMALLEST, size * factor), bold });

  if (typeof piece === 'string') {
    return (
      <Text size={size} style={[styles.text, bold && styles.bold]}>
        {/* Phones leave an ordinary space at either end of a text out of its width. */}
        {piece.replace(/^ | $/g, '\u00a0')}
      </Text>
    );
  }
  switch (piece.type) {
    case 'fraction':
      return (
        <View style={styles.fraction}>
          <View style={[styles.line, styles.half]}>
            <Pieces pieces={piece.top} {...smaller(0.85)} />
          </View>
          <View style={[styles.bar, { backgroundColor: colors.text }]} />
          <View style={[styles.line, styles.half]}>
            <Pieces pieces={piece.bottom} {...smaller(0.85)} />
          </View>
        </View>
      );
    case 'root':
      return (
        <View style={styles.tall}>
          {!!piece.index && (
            <Text size={size * 0.55} style={styles.index}>
              {piece.index}
            </Text>
          )}
          <TallSign sign="√" size={size} />
          <View style={[styles.line, styles.inside, styles.under, { borderColor: colors.text }]}>
            <Pieces pieces={piece.pieces} size={size} bold={bold} />
          </View>
        </View>
      );
    case 'tallBrackets':
      return (
        <View style={styles.tall}>
          <TallSign sign="(" size={size} />
          <View style={[styles.line, styles.inside]}>
            <Pieces pieces={piece.pieces} size={size} bold={bold} />
          </View>
          <TallSign sign=")" size={size} />
        </View>
      );
    case 'raised':
      return (
        <View style={[styles.line, styles.raised, { marginBottom: size * zoom * 0.8 }]}>
          <Pieces pieces={piece.pieces} {...smaller(0.65)} />
        </View>
      );
    case 'changed':
      return (
        <View style={[styles.line, styles.changed, { backgroundColor: colors.peach }]}>
          <Pieces pieces={piece.pieces} size={size} bold />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    rowGap: 2,
  },
  text: { fontWeight: '400', letterSpacing: 0, maxWidth: '100%' },
  bold: { fontWeight: '700' },
  fraction: { marginHorizontal: 2, maxWidth: '100%' },
  half: { justifyContent: 'center', paddingHorizontal: 2 },
  tall: { flexDirection: 'row', maxWidth: '100%', marginVertical: 2 },
  raised: { alignSelf: 'flex-start' },
  inside: { flexShrink: 1 },
  under: { borderTopWidth: RULE, paddingHorizontal: 2 },
  index: { marginRight: -6 },
  bar: { height: RULE, borderRadius: 1 },
  changed: { borderRadius: corner.sm, paddingHorizontal: space.xs, paddingVertical: 1 },
});
