import { binary, inBrackets, number, sideBySide, unary, variable, type Expr } from '../tree';
import { readCall, type Levels } from './calls';
import type { Cursor } from './cursor';
import { readNumber, readSuperscript } from './numbers';
import { CLOSING_BRACKET, isNumeric, isSymbol, touches, type Token } from './tokens';

// One function per level of precedence, loosest first.

const LEVELS: Levels = { sum: readSum, signed: readSigned, signedAtom: readSignedAtom };

export function readSum(cursor: Cursor): Expr {
  let left = readProduct(cursor);
  for (;;) {
    if (cursor.accept('+')) left = binary('+', left, readProduct(cursor));
    else if (cursor.accept('-')) left = binary('-', left, readProduct(cursor));
    else return left;
  }
}

function readProduct(cursor: Cursor): Expr {
  let left = readSigned(cursor);
  for (;;) {
    if (cursor.accept('*')) left = binary('*', left, readFraction(cursor));
    else if (cursor.accept('÷')) left = binary('÷', left, readFraction(cursor));
    else if (cursor.accept('/')) left = binary('/', left, readSigned(cursor));
    else if (cursor.accept(':')) left = binary('/', left, readRatioTerm(cursor));
    else if (acceptName(cursor, 'mod')) left = binary('mod', left, readSigned(cursor));
    else if (startsFactor(cursor)) left = sideBySide(left, readCounting(cursor));
    else return left;
  }
}

/** After × or ÷ a fraction is one number, so `3/4 ÷ 2/5` divides by two fifths. */
function readFraction(cursor: Cursor): Expr {
  const top = readSigned(cursor);
  return cursor.accept('/') ? binary('/', top, readSigned(cursor)) : top;
}

function readRatioTerm(cursor: Cursor): Expr {
  let term = readFraction(cursor);
  while (startsFactor(cursor)) term = sideBySide(term, readCounting(cursor));
  return term;
}

function acceptName(cursor: Cursor, name: string): boolean {
  const next = cursor.peek();
  const found = next?.kind === 'function' && next.text === name;
  if (found) cursor.skip();
  return found;
}

function startsFactor(cursor: Cursor): boolean {
  const next = cursor.peek();
  if (!next) return false;
  // `2 3` and `x2` are more likely slips than products.
  if (isNumeric(next)) return isSymbol(cursor.peek(-1), ')]}|!');
  if (next.kind === 'symbol') return isSymbol(next, cursor.insideBars ? '([{⟨√∛∜' : '([{⟨√∛∜|');
  return next.kind === 'function' || next.kind === 'constant' || next.kind === 'variable';
}

function readSigned(cursor: Cursor): Expr {
  if (cursor.accept('-')) return unary('negate', cursor.nested(readSigned));
  return cursor.accept('+') ? cursor.nested(readSigned) : readCounting(cursor);
}

function readCounting(cursor: Cursor): Expr {
  const left = readPower(cursor);
  if (cursor.peek()?.kind !== 'function') return left;
  // With a bracket right after it, the name starts a call: `2 nCr(5, 2)`.
  if (isSymbol(cursor.peek(1), '(') && touches(cursor.peek(), cursor.peek(1))) return left;
  if (acceptName(cursor, 'nCr')) return binary('nCr', left, readPower(cursor));
  return acceptName(cursor, 'nPr') ? binary('nPr', left, readPower(cursor)) : left;
}

function readPower(cursor: Cursor): Expr {
  const base = readSuffixed(cursor);
  return cursor.accept('^') ? binary('^', base, cursor.nested(readSigned)) : base;
}

function readSuffixed(cursor: Cursor): Expr {
  let value = readAtom(cursor);
  for (;;) {
    const power = readSuperscript(cursor);
    if (power) value = binary('^', value, power);
    const op = cursor.peek()?.text;
    if (op !== '!' && op !== '%' && op !== '°') return value;
    // `5!!` is a double factorial to some and (5!)! to others.
    if (isSymbol(cursor.peek(-1), op)) throw cursor.missingValue();
    cursor.skip();
    value = unary(op, value);
  }
}

function readSignedAtom(cursor: Cursor): Expr {
  return cursor.accept('-') ? unary('negate', cursor.nested(readAtom)) : cursor.nested(readAtom);
}

function readAtom(cursor: Cursor): Expr {
  const next = cursor.peek();
  switch (next?.kind) {
    case 'number':
    case 'fraction':
      return readNumber(cursor, next);
    case 'constant':
      cursor.skip();
      return { type: 'constant', name: next.text === 'e' ? 'e' : 'π' };
    case 'variable':
      cursor.skip();
      return variable(next.text);
    case 'function':
      return cursor.nested(() => readCall(cursor, next, LEVELS));
    case 'superscript':
      return readIndexedRoot(cursor);
    case 'symbol':
      return readEnclosed(cursor, next);
    default:
      throw cursor.missingValue();
  }
}

function readIndexedRoot(cursor: Cursor): Expr {
  const index = isSymbol(cursor.peek(1), '√') ? readSuperscript(cursor) : null;
  if (!index) throw cursor.missingValue();
  cursor.skip();
  return binary('root', readSignedAtom(cursor), index);
}

function readEnclosed(cursor: Cursor, opener: Token): Expr {
  if (cursor.accept('√')) return unary('sqrt', readSignedAtom(cursor));
  if (cursor.accept('∛')) return unary('cbrt', readSignedAtom(cursor));
  if (cursor.accept('∜')) return binary('root', readSignedAtom(cursor), number(4));

  const isBar = opener.text === '|';
  const closer = isBar ? '|' : CLOSING_BRACKET.get(opener.text);
  if (!closer) throw cursor.missingValue();
  cursor.skip();
  const inner = cursor.nested(readSum, isBar);
  cursor.close(closer);
  if (isBar) return unary('abs', inner);
  return inner.type === 'binary' && closer !== '⟩' ? inBrackets(inner) : inner;
}
