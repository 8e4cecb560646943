import { refused } from '../errors';
import { binary, number, unary, type Expr } from '../tree';
import type { Cursor } from './cursor';
import { isSymbol, isWholeNumber, touches, type Token } from './tokens';

function fractionParts({ text }: Token): { top: string; bottom: string } {
  const slash = text.indexOf('/');
  return { top: text.slice(0, slash), bottom: text.slice(slash + 1) };
}

/** Reads `3`, `½`, `3½` or `3 1/2`. */
export function readNumber(cursor: Cursor, first: Token): Expr {
  cursor.skip();
  if (first.kind === 'fraction') {
    const { top, bottom } = fractionParts(first);
    return binary('/', number(top), number(bottom));
  }
  const next = cursor.peek();
  if (next?.kind === 'fraction' && isWholeNumber(first)) {
    cursor.skip();
    return { type: 'mixed', whole: first.text, ...fractionParts(next) };
  }
  if (!next || !isWholeNumber(next) || !isWholeNumber(first)) return number(first.text);

  const [before, bottom] = [cursor.peek(-2), cursor.peek(2)];
  // In `1/2 3/4` a sign is missing. The 2 does not start a mixed number.
  const isDenominator = isSymbol(before, '/') && touches(before, first);
  if (isDenominator || !isSymbol(cursor.peek(1), '/') || !bottom || !isWholeNumber(bottom))
    return number(first.text);
  cursor.skip(3);
  return { type: 'mixed', whole: first.text, top: next.text, bottom: bottom.text };
}

export function readSuperscript(cursor: Cursor): Expr | null {
  const next = cursor.peek();
  if (next?.kind !== 'superscript') return null;
  if (!/^-?\d+$/.test(next.text)) throw refused('This power needs to be one whole number.', next);
  cursor.skip();
  return next.text.startsWith('-')
    ? unary('negate', number(next.text.slice(1)))
    : number(next.text);
}
