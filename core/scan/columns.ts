import { letterWidth, median, middleOf, rightOf, runsOf, type TextBox } from './boxes';
import { asQuestion } from './questions';

/** The boxes that stand side by side, from left to right. */
export type Row = TextBox[];

/** Shorter lines side by side are a table or a word list, which is read across. */
const SHORTEST_COLUMN_LINE = 18;

/** Sorts a page into blocks, in reading order: what lies above columns, each column, then the rest. */
export function readingBlocks(boxes: readonly TextBox[]): Row[][] {
  if (boxes.length === 0) return [];
  const rows = rowsOf(boxes);
  const split = tallestSplit(rows);
  if (!split) return [rows];
  const first = rows.indexOf(split.rows[0]!);
  return [
    rows.slice(0, first).flat(),
    split.left,
    split.right,
    rows.slice(first + split.rows.length).flat(),
  ].flatMap(readingBlocks);
}

function rowsOf(boxes: readonly TextBox[]): Row[] {
  const downward = [...boxes].sort((a, b) => middleOf(a) - middleOf(b));
  return runsOf(
    downward,
    (_, box, [top]) => middleOf(box) - middleOf(top!) < (box.height + top!.height) / 4,
  ).map((row) => row.sort((a, b) => a.x - b.x));
}

interface Split {
  rows: Row[];
  left: TextBox[];
  right: TextBox[];
}

/** A gutter can only lie just left of where some line starts. */
function tallestSplit(rows: readonly Row[]): Split | undefined {
  const step = letterWidth(rows.flat());
  const gutters = new Set(rows.flat().map(({ x }) => (Math.round(x / step) - 1) * step));
  let tallest: Split | undefined;
  for (const gutter of [...gutters].sort((a, b) => a - b)) {
    const isClear = (row: Row): boolean =>
      row.every((box) => box.x > gutter || rightOf(box) < gutter);
    for (const run of runsOf(rows, (above, row) => isClear(above) && isClear(row))) {
      const split = run.length > (tallest?.rows.length ?? 1) && asColumns(run, gutter);
      if (split && split.rows.length > (tallest?.rows.length ?? 1)) tallest = split;
    }
  }
  return tallest;
}

function asColumns(rows: Row[], gutter: number): Split | null {
  const whole = splitAt(rows, gutter);
  const [leftNumbers, rightNumbers] = [numbersIn(whole.left), numbersIn(whole.right)];
  const numberedDown = leftNumbers.length > 1 && leftNumbers.at(-1)! < (rightNumbers[0] ?? 0);
  if (numberedDown) return whole;
  const numberedAcross = rightNumbers.length === whole.right.length;
  if (numberedAcross) return null;
  const split = splitAt(rows.slice(0, nextSectionIn(whole)), gutter);
  return isProse(split.left) && isProse(split.right) ? split : null;
}

function splitAt(rows: Row[], gutter: number): Split {
  const boxes = rows.flat();
  return {
    rows,
    left: boxes.filter(({ x }) => x <= gutter),
    right: boxes.filter(({ x }) => x > gutter),
  };
}

/** Below the right column's end, a short line after a gap is a heading, and no more of the left. */
function nextSectionIn({ rows, left, right }: Split): number {
  const end = rows.findIndex((row) => row.includes(right.at(-1)!));
  const fullWidth = median(left.map(({ width }) => width));
  const spacing = median(
    left
      .slice(1)
      .map((box, index) => middleOf(box) - middleOf(left[index]!))
      .filter((drop) => drop > left[0]!.height / 2),
  );
  const heading = rows.findIndex(
    ([box], index) =>
      index > end &&
      box!.width < 0.7 * fullWidth &&
      middleOf(box!) - middleOf(rows[index - 1]![0]!) > 1.25 * spacing,
  );
  return heading < 0 ? rows.length : heading;
}

function numbersIn(boxes: readonly TextBox[]): number[] {
  return boxes.flatMap(({ text }) => asQuestion(text)?.number ?? []);
}

function isProse(boxes: readonly TextBox[]): boolean {
  const lengths = boxes.map(({ text }) => (asQuestion(text)?.text ?? text).length).filter(Boolean);
  return lengths.length > 1 && median(lengths) >= SHORTEST_COLUMN_LINE;
}
