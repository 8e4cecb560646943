import { bottomOf, centreOf, extended, middleOf, rightOf, runsOf, type TextBox } from './boxes';
import { pageText } from './paragraphs';

const PLAIN = '0123456789+-−';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻';
const LOWERED = '₀₁₂₃₄₅₆₇₈₉₊₋₋';

/** Word writes its bullets in a symbol font, as characters that no phone can draw. */
const SYMBOL_BULLET = /[\uF0A7\uF0B7]/g;

/**
 * The text of a PDF page. `pieces` come in the order that they were drawn; each is as tall as its
 * font and stands on its baseline.
 */
export function layerText(pieces: readonly TextBox[]): string {
  const lines: TextBox[] = [];
  for (const piece of withFractions(levelRuns(pieces.filter(({ text }) => text.trim() !== '')))) {
    const line = lines.at(-1);
    if (line && follows(line, piece)) lines[lines.length - 1] = continued(line, piece);
    else lines.push({ ...piece, text: piece.text.replace(SYMBOL_BULLET, '•').trimStart() });
  }
  return pageText(lines);
}

/** A change of font starts a new piece, even inside a power or a numerator. */
function levelRuns(pieces: readonly TextBox[]): TextBox[] {
  const isLevel = (before: TextBox, piece: TextBox): boolean =>
    follows(before, piece) && Math.abs(bottomOf(piece) - bottomOf(before)) < 0.05 * before.height;
  return runsOf(pieces, isLevel).map((run) => run.reduce(continued));
}

function continued(line: TextBox, piece: TextBox): TextBox {
  return extended(line, piece, textAfter(line, piece));
}

function follows(line: TextBox, piece: TextBox): boolean {
  const gap = (piece.x - rightOf(line)) / line.height;
  return gap > -0.6 && gap < 0.9 && Math.abs(bottomOf(piece) - bottomOf(line)) < 0.6 * line.height;
}

/** A PDF has no powers, only small digits set high. Run together, 6² would be 62. */
function textAfter(line: TextBox, piece: TextBox): string {
  const rise = (bottomOf(line) - bottomOf(piece)) / line.height;
  const text = piece.text.trim();
  if (piece.height < 0.85 * line.height && Math.abs(rise) > 0.05) {
    const marks = [...text].map((sign) => (rise > 0 ? RAISED : LOWERED)[PLAIN.indexOf(sign)]);
    if (marks.every(Boolean)) return marks.join('');
    const isPower = rise > 0 && /[\p{L}\p{N}]/u.test(text) && !/\p{L}{2}/u.test(text);
    if (isPower) return text.length > 1 ? `^(${text})` : `^${text}`;
  }
  return piece.x - rightOf(line) > 0.15 * line.height ? ` ${piece.text}` : piece.text;
}

/** Writes a stacked fraction on one line, level with the text beside it. */
function withFractions(pieces: readonly TextBox[]): TextBox[] {
  const result: TextBox[] = [];
  for (let index = 0; index < pieces.length; index++) {
    const [top, bottom] = [pieces[index]!, pieces[index + 1]];
    const beside =
      bottom &&
      isStacked(top, bottom) &&
      [result.at(-1), pieces[index + 2]].find((other) => other && isBeside(other, top, bottom));
    if (beside) {
      const wider = top.width > bottom.width ? top : bottom;
      const text = ` ${bracketed(top.text)}/${bracketed(bottom.text)} `;
      result.push({ ...wider, text, y: beside.y, height: beside.height });
      index++;
    } else {
      result.push(top);
    }
  }
  return result;
}

function isStacked(top: TextBox, bottom: TextBox): boolean {
  return (
    !/\p{L}{3}/u.test(`${top.text} ${bottom.text}`) &&
    Math.abs(centreOf(top) - centreOf(bottom)) < 0.2 * top.height &&
    bottom.y - top.y < 2 * top.height
  );
}

function isBeside(other: TextBox, top: TextBox, bottom: TextBox): boolean {
  const gap = Math.min(
    ...[top, bottom].map((part) => Math.max(part.x - rightOf(other), other.x - rightOf(part))),
  );
  const clearance = Math.min(middleOf(other) - middleOf(top), middleOf(bottom) - middleOf(other));
  return gap < 2 * other.height && clearance > 0.2 * other.height;
}

function bracketed(part: string): string {
  const text = part.trim();
  return /^(?:[\d.]+|\p{L})$/u.test(text) ? text : `(${text})`;
}
