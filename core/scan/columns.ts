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
      if (run.length <= (tallest?.rows.length ?? 1)) continue;
      const left = run.flat().filter(({ x }) => x <= gutter);
      const right = run.flat().filter(({ x }) => x > gutter);
      if (areColumns(left, right)) tallest = { rows: run, left, right };
    }
  }
  return tallest;
}

function areColumns(left: TextBox[], right: TextBox[]): boolean {
  const [leftNumbers, rightNumbers] = [numbersIn(left), numbersIn(right)];
  const numberedDown = leftNumbers.length > 1 && leftNumbers.at(-1)! < (rightNumbers[0] ?? 0);
  const oneLineItems = rightNumbers.length === right.length;
  return numberedDown || (!oneLineItems && isProse(left) && isProse(right));
}

function numbersIn(boxes: readonly TextBox[]): number[] {
  return boxes.flatMap(({ text }) => asQuestion(text)?.number ?? []);
}

function isProse(boxes: readonly TextBox[]): boolean {
  const lengths = boxes.map(({ text }) => (asQuestion(text)?.text ?? text).length).filter(Boolean);
  return lengths.length > 1 && median(lengths) >= SHORTEST_COLUMN_LINE;
}
