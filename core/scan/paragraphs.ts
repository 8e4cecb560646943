import { joined, letterWidth, middleOf, rightOf, runsOf, type TextBox } from './boxes';
import { readingBlocks, type Row } from './columns';
import { asQuestion, startsListItem } from './questions';

type Line = TextBox & { inTable: boolean };

/** A page's text in reading order, with a line for each paragraph and not for each printed line. */
export function pageText(boxes: readonly TextBox[]): string {
  const blocks = readingBlocks(boxes).map((rows) => paragraphsOf(rows).join('\n'));
  const runsOn = (block: string, next: string): boolean =>
    /[a-z,-]$/.test(block) && /^[a-z]{2}/.test(next);
  return runsOf(blocks, runsOn).map(flowed).join('\n');
}

function paragraphsOf(rows: readonly Row[]): string[] {
  const lines = rows
    .flatMap((row) => runsOf(row, (_, box) => !asQuestion(box.text)))
    .map((cells): Line => ({ ...joined(cells), inTable: cells.length > 1 }));
  const margin = lines.reduce((widest, line) => Math.max(widest, rightOf(line)), -Infinity);
  const drops = rows.slice(1).map((row, index) => middleOf(row[0]!) - middleOf(rows[index]![0]!));
  const spacing = drops.sort((a, b) => a - b)[Math.floor(drops.length / 4)] ?? 0;

  function wraps(line: Line, next: Line): boolean {
    const drop = middleOf(next) - middleOf(line);
    const nextWord = (next.text.split(' ')[0]!.length + 3) * letterWidth([next]);
    return (
      drop < Math.min(1.25 * spacing, 3 * line.height) &&
      rightOf(line) + nextWord > margin &&
      readsAsProse(line.text) &&
      !(line.inTable && next.inTable) &&
      !startsListItem(next.text)
    );
  }

  return runsOf(lines, wraps).map((paragraph) =>
    flowed(paragraph.map(({ text }) => text.replace(/\s+/g, ' ').trim())),
  );
}

/** A hyphen at a line's end stays: nothing on the page tells "well-known" from a word cut in two. */
function flowed(lines: readonly string[]): string {
  return lines
    .map((line) => (/\p{L}-$/u.test(line) ? line : `${line} `))
    .join('')
    .trimEnd();
}

/** Sums and word lists reach their margin too, and each of their lines stands alone. */
function readsAsProse(line: string): boolean {
  return (line.match(/\p{L}{2,}/gu) ?? []).length >= 3 && !/[=_]$/.test(line);
}
