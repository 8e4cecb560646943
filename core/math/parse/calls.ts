import { refused } from '../errors';
import {
  BINARY_FUNCTIONS,
  binary,
  isOneOf,
  isUnary,
  number,
  sideBySide,
  unary,
  UNARY_FUNCTIONS,
  type Expr,
  type UnaryOp,
} from '../tree';
import { somePart } from '../walk';
import type { Cursor } from './cursor';
import { readSuperscript } from './numbers';
import { isSymbol, isWholeNumber, touches, type Token } from './tokens';

type Reader = (cursor: Cursor) => Expr;

/** The levels of the grammar that a call reads its values with. */
export interface Levels {
  readonly sum: Reader;
  readonly signed: Reader;
  readonly signedAtom: Reader;
}

function readPair(cursor: Cursor, name: (typeof BINARY_FUNCTIONS)[number], levels: Levels): Expr {
  const advice = `${name} needs two numbers, as in ${name}(8, 3).`;
  if (!cursor.accept('(')) throw refused(advice, cursor.here());
  const left = cursor.nested(levels.sum, false);
  if (!cursor.accept(',')) throw refused(advice, cursor.here());
  const right = cursor.nested(levels.sum, false);
  cursor.close(')');
  return binary(name, left, right);
}

/** The base of `log₂ 8`, `log_2(8)` or `log2(8)`. A bare `log2` is the log of 2. */
function readLogBase(cursor: Cursor, log: Token): Expr | null {
  const next = cursor.peek();
  const isJoined = isWholeNumber(next) && touches(log, next) && isSymbol(cursor.peek(1), '(');
  if (!next || (next.kind !== 'subscript' && !isJoined)) return null;
  cursor.skip();
  return number(next.text);
}

/** Without brackets a function takes what a textbook would give it: `sin 2x`, `cos 2π/3`. */
function readBareValue(cursor: Cursor, levels: Levels): Expr {
  let value = levels.signed(cursor);
  while (cursor.peek()?.kind === 'constant' || cursor.peek()?.kind === 'variable') {
    value = sideBySide(value, levels.signed(cursor));
  }
  const hasPi = somePart(value, (part) => part.type === 'constant' && part.name === 'π');
  if (hasPi && isWholeNumber(cursor.peek(1)) && cursor.accept('/')) {
    return binary('/', value, levels.signed(cursor));
  }
  return value;
}

function isMinusOne(expr: Expr): boolean {
  return isUnary(expr, 'negate') && expr.operand.type === 'number' && expr.operand.text === '1';
}

function inverseOf(call: Token): UnaryOp {
  const inverse = `a${call.text}`;
  if (isOneOf(UNARY_FUNCTIONS, inverse)) return inverse;
  throw refused(`I don’t know the inverse of ${call.text}.`, call);
}

export function readCall(cursor: Cursor, call: Token, levels: Levels): Expr {
  const name = call.text;
  cursor.skip();
  if (name === 'root' && !isSymbol(cursor.peek(), '('))
    return unary('sqrt', levels.signedAtom(cursor));
  if (isOneOf(BINARY_FUNCTIONS, name)) return readPair(cursor, name, levels);
  if (!isOneOf(UNARY_FUNCTIONS, name)) throw cursor.unexpected();

  const base = name === 'log' ? readLogBase(cursor, call) : null;
  const power = cursor.accept('^') ? levels.signedAtom(cursor) : readSuperscript(cursor);
  const isTight = isSymbol(cursor.peek(), '([{⟨') || name === 'sqrt' || name === 'cbrt';
  const value = isTight ? levels.signedAtom(cursor) : readBareValue(cursor, levels);
  if (power && isMinusOne(power)) return unary(inverseOf(call), value);
  const result = base ? binary('logBase', value, base) : unary(name, value);
  return power ? binary('^', result, power) : result;
}
