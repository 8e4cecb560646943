import { wholeOf } from '../literal';
import { isBinary, isUnary, type BinaryExpr, type Expr, type UnaryExpr } from '../tree';
import { somePart } from '../walk';
import {
  endsInRoot,
  isSingle,
  leftNeedsBrackets,
  needsBracketsAfterSign,
  rightNeedsBrackets,
} from './brackets';
import { toSubscript, toSuperscript } from './scripts';

/** Expressions, and the signs or words between them. */
export type Line = readonly (Expr | string)[];

/** What a screen draws, left to right. */
export type Piece =
  | string
  | { readonly type: 'fraction'; readonly top: readonly Piece[]; readonly bottom: readonly Piece[] }
  | { readonly type: 'root'; readonly index: string; readonly pieces: readonly Piece[] }
  | { readonly type: 'raised' | 'changed' | 'tallBrackets'; readonly pieces: readonly Piece[] };

export interface Marks {
  readonly changed?: readonly Expr[];
  /** A sum to draw with ±, as in the quadratic formula. */
  readonly plusMinus?: Expr;
}

interface Style extends Marks {
  readonly stacked: boolean;
}

const SIGNS: Partial<Record<BinaryExpr['op'], string>> = {
  '+': ' + ',
  '-': ' − ',
  '*': ' × ',
  '÷': ' ÷ ',
  '/': '/',
  mod: ' mod ',
};
const NAMES: Partial<Record<UnaryExpr['op'], string>> = {
  asin: 'sin⁻¹',
  acos: 'cos⁻¹',
  atan: 'tan⁻¹',
};

function isTall(expr: Expr, { stacked }: Style): boolean {
  return stacked && somePart(expr, (part) => isBinary(part, '/'));
}

function within(expr: Expr, style: Style, brackets: boolean): Piece[] {
  const pieces = set(expr, style);
  if (!brackets) return pieces;
  return isTall(expr, style) ? [{ type: 'tallBrackets', pieces }] : ['(', ...pieces, ')'];
}

function operand(expr: Expr, style: Style, needed: boolean): Piece[] {
  const asTyped =
    expr.type === 'binary' && expr.bracketed === true && !(style.stacked && expr.op === '/');
  return within(expr, style, needed || asTyped);
}

function single(expr: Expr, style: Style): Piece[] {
  return within(expr, style, !isSingle(expr));
}

function setUnary({ op, operand: inner }: UnaryExpr, style: Style): Piece[] {
  switch (op) {
    case 'negate':
      return ['−', ...operand(inner, style, needsBracketsAfterSign(inner))];
    case '%':
    case '°':
    case '!':
      return [...single(inner, style), op];
    case 'abs':
      return ['|', ...within(inner, style, toText([inner]).includes('|')), '|'];
    case 'sqrt':
    case 'cbrt':
      if (style.stacked)
        return [{ type: 'root', index: op === 'sqrt' ? '' : '3', pieces: set(inner, style) }];
      return [op === 'sqrt' ? '√' : '∛', ...single(inner, style)];
    default:
      return [NAMES[op] ?? op, ...within(inner, style, true)];
  }
}

function setExponent(exponent: Expr, style: Style, onTallBase: boolean): Piece[] {
  const whole = wholeOf(exponent);
  const isMarked = style.stacked && style.changed?.includes(exponent);
  if (whole !== null && !isMarked && !onTallBase) return [toSuperscript(String(whole))];
  if (!style.stacked) return ['^', ...single(exponent, style)];
  return [{ type: 'raised', pieces: set(exponent, style) }];
}

function signBetween(expr: BinaryExpr, right: readonly Piece[], style: Style): string {
  if (expr === style.plusMinus) return ' ± ';
  if (!expr.implied || (endsInRoot(expr.left) && right[0] !== '(')) return SIGNS[expr.op] ?? '';
  const isName = typeof right[0] === 'string' && /^[a-z]{2}/i.test(right[0]);
  return isName || (!style.stacked && toText([expr.left]).includes('^')) ? ' ' : '';
}

function setBinary(expr: BinaryExpr, style: Style): Piece[] {
  const { op, left, right } = expr;
  if (op === '^')
    return [...single(left, style), ...setExponent(right, style, isTall(left, style))];
  if (op === '/' && style.stacked)
    return [{ type: 'fraction', top: set(left, style), bottom: set(right, style) }];
  if (op === 'root' && style.stacked)
    return [{ type: 'root', index: toText([right]), pieces: set(left, style) }];
  if (op === 'logBase') return [`log${toSubscript(toText([right]))}`, ...within(left, style, true)];
  if (!SIGNS[op]) return [op, '(', ...set(left, style), ', ', ...set(right, style), ')'];

  const after = operand(right, style, rightNeedsBrackets(expr, style.stacked));
  // (−9)(4) keeps both pairs of brackets, as it does in a textbook.
  const isPair =
    expr.implied === true &&
    isUnary(left, 'negate') &&
    after[0] === '(' &&
    !isBinary(right, '+', '-', '^');
  return [
    ...operand(left, style, isPair || leftNeedsBrackets(expr, style.stacked)),
    signBetween(expr, after, style),
    ...after,
  ];
}

function setPlain(expr: Expr, style: Style): Piece[] {
  switch (expr.type) {
    case 'number':
      return [
        expr.text.replace(/e\+?(.*)/, (_, exponent: string) => ` × 10${toSuperscript(exponent)}`),
      ];
    case 'mixed':
      return [
        expr.whole,
        style.stacked
          ? { type: 'fraction', top: [expr.top], bottom: [expr.bottom] }
          : ` ${expr.top}/${expr.bottom}`,
      ];
    case 'constant':
    case 'variable':
      return [expr.name];
    case 'unary':
      return setUnary(expr, style);
    case 'binary':
      return setBinary(expr, style);
  }
}

function set(expr: Expr, style: Style): Piece[] {
  const pieces = setPlain(expr, style);
  return style.stacked && style.changed?.includes(expr) ? [{ type: 'changed', pieces }] : pieces;
}

function setLine(line: Line, style: Style): Piece[] {
  return line.flatMap((part) => (typeof part === 'string' ? part : set(part, style)));
}

/** Lays a line out for a screen, with fractions stacked and the changed parts marked. */
export function typeset(line: Line, { changed, plusMinus }: Marks = {}): Piece[] {
  return setLine(line, { stacked: true, changed, plusMinus });
}

/** One line of plain text, which the parser reads back as the same value. */
export function toText(line: Line, { plusMinus }: Marks = {}): string {
  return setLine(line, { stacked: false, plusMinus })
    .filter((piece) => typeof piece === 'string')
    .join('');
}
