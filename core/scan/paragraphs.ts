import { joined, letterWidth, middleOf, rightOf, runsOf, type TextBox } from './boxes';
import { readingBlocks, type Row } from './columns';
import { asQuestion, startsListItem } from './questions';

/** A page's text in reading order, with a line for each paragraph and not for each printed line. */
export function pageText(boxes: readonly TextBox[]): string {
  return readingBlocks(boxes).flatMap(paragraphsOf).join('\n');
}

function paragraphsOf(rows: readonly Row[]): string[] {
  const lines = rows.flatMap((row) => runsOf(row, (_, box) => !asQuestion(box.text)).map(joined));
  const margin = lines.reduce((widest, line) => Math.max(widest, rightOf(line)), -Infinity);
  const drops = rows.slice(1).map((row, index) => middleOf(row[0]!) - middleOf(rows[index]![0]!));
  const spacing = drops.sort((a, b) => a - b)[Math.floor(drops.length / 4)] ?? 0;

  function wraps(line: TextBox, next: TextBox): boolean {
    const drop = middleOf(next) - middleOf(line);
    const nextWord = (next.text.split(' ')[0]!.length + 3) * letterWidth([next]);
    return (
      drop < Math.min(1.25 * spacing, 3 * line.height) &&
      rightOf(line) + nextWord > margin &&
      readsAsProse(line.text) &&
      !startsListItem(next.text)
    );
  }

  return runsOf(lines, wraps).map((paragraph) =>
    paragraph
      .map(({ text }) => text)
      .join('\n')
      // The hyphen stays: nothing on the page tells "well-known" from a word cut in two.
      .replace(/(\p{L}-)\n/gu, '$1')
      .replace(/\s+/g, ' ')
      .trim(),
  );
}

/** Sums and word lists reach their margin too, and each of their lines stands alone. */
function readsAsProse(line: string): boolean {
  return (line.match(/\p{L}{2,}/gu) ?? []).length >= 3 && !/[=_]$/.test(line);
}
