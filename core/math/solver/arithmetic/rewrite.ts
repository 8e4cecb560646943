import { isWhole } from '../../evaluate/rational';
import { fractionExpr, literalOf, overExpr, type Literal } from '../../literal';
import { toText } from '../../print/typeset';
import type { BinaryExpr, Expr } from '../../tree';

/** One part of an expression, written another way with the same value. */
export interface Rewrite {
  /** What is done, as an order: "Multiply 7 by 6". */
  readonly action: string;
  /** The method or rule, where one helps. */
  readonly how?: string;
  readonly expr: Expr;
}

/** An operation on two plain numbers. */
export interface Operation {
  readonly expr: BinaryExpr;
  readonly a: Literal;
  readonly b: Literal;
}

export function show(expr: Expr): string {
  return toText([expr]);
}

export function isDecimal(literal: Literal): boolean {
  return !literal.isFraction && !isWhole(literal.value);
}

export function lowestTerms(expr: Expr): Rewrite[] {
  const literal = literalOf(expr);
  if (!literal?.isFraction || literal.bottom === literal.value.d) return [];
  const how = `divide the numerator and denominator by ${literal.bottom / literal.value.d}`;
  return [{ action: 'Simplify', how, expr: fractionExpr(literal.value) }];
}

/** A decimal that meets a fraction becomes one first. */
export function decimalsToFractions({ expr, a, b }: Operation): Rewrite[] {
  if (!isDecimal(a) && !isDecimal(b)) return [];
  const action = `Write ${show(isDecimal(a) ? expr.left : expr.right)} as a fraction`;
  return [
    {
      action,
      expr: { ...expr, left: overExpr(a.top, a.bottom), right: overExpr(b.top, b.bottom) },
    },
  ];
}
