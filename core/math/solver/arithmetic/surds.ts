import Fraction from 'fraction.js';

import { isNegative, isZero, ONE } from '../../evaluate/rational';
import { literalOf, wholeOf } from '../../literal';
import { binary, number, sideBySide, unary, type BinaryExpr, type Expr } from '../../tree';
import { joinTerms } from '../terms';

/** coefficient × π^pi × √radicand */
interface SurdTerm {
  readonly coefficient: Fraction;
  readonly pi: number;
  readonly radicand: bigint;
}

/** A sum of unlike terms, such as 2 + 3√5: the exact form of most irrational answers in school. */
export type Surd = readonly SurdTerm[];

const LARGEST_TRIED_FACTOR = 1000;
const MOST_TERMS = 6;
const HIGHEST_POWER = 12n;
const LARGEST_PART = 10n ** 30n;
const PI: Expr = { type: 'constant', name: 'π' };

/** Splits n into outside² × inside. */
export function splitSquare(n: bigint): { outside: bigint; inside: bigint } {
  let [outside, inside] = [1, Number(n)];
  if (!Number.isSafeInteger(inside)) return { outside: 1n, inside: n };
  for (let factor = 2; factor <= LARGEST_TRIED_FACTOR && factor * factor <= inside; factor++) {
    while (inside % (factor * factor) === 0) {
      inside /= factor * factor;
      outside *= factor;
    }
  }
  return { outside: BigInt(outside), inside: BigInt(inside) };
}

function term(coefficient: Fraction, radicand = 1n, pi = 0): SurdTerm {
  const { outside, inside } = splitSquare(radicand);
  return { coefficient: coefficient.mul(outside), radicand: inside, pi };
}

function isReadable({ coefficient, radicand }: SurdTerm): boolean {
  return [coefficient.n, coefficient.d, radicand].every((part) => part < LARGEST_PART);
}

function collect(terms: Surd): Surd | null {
  const alike = new Map<string, SurdTerm>();
  for (const next of terms) {
    const key = `${next.pi} ${next.radicand}`;
    alike.set(key, {
      ...next,
      coefficient: next.coefficient.add(alike.get(key)?.coefficient ?? 0n),
    });
  }
  const kept = [...alike.values()].filter(({ coefficient }) => !isZero(coefficient));
  return kept.length <= MOST_TERMS && kept.every(isReadable) ? kept : null;
}

function negated(surd: Surd): Surd {
  return surd.map((next) => ({ ...next, coefficient: next.coefficient.neg() }));
}

function times(a: Surd | null, b: Surd | null): Surd | null {
  if (!a || !b) return null;
  return collect(
    a.flatMap((x) =>
      b.map((y) => term(x.coefficient.mul(y.coefficient), x.radicand * y.radicand, x.pi + y.pi)),
    ),
  );
}

function reciprocal(surd: Surd | null): Surd | null {
  const [first, ...rest] = surd ?? [];
  if (!first) return null;
  if (rest.length === 0)
    return [term(first.coefficient.mul(first.radicand).inverse(), first.radicand, -first.pi)];
  const conjugate = [first, ...negated(rest)];
  const product = times(surd, conjugate);
  return product?.length === 1 ? times(conjugate, reciprocal(product)) : null;
}

function surdOfBinary({ op, left, right }: BinaryExpr): Surd | null {
  const [a, b] = [surdOf(left), surdOf(right)];
  if (!a || !b) return null;
  if (op === '+' || op === '-') return collect([...a, ...(op === '+' ? b : negated(b))]);
  if (op === '*') return times(a, b);
  if (op === '/' || op === '÷') return times(a, reciprocal(b));
  const count = op === '^' ? wholeOf(right) : null;
  if (count === null || count < 1n || count > HIGHEST_POWER) return null;
  return Array.from({ length: Number(count) }, (): Surd | null => a).reduce(times);
}

export function surdOf(expr: Expr): Surd | null {
  const literal = literalOf(expr);
  if (literal) return collect([term(literal.value)]);
  if (expr.type === 'constant') return expr.name === 'π' ? [term(ONE, 1n, 1)] : null;
  if (expr.type === 'binary') return surdOfBinary(expr);
  if (expr.type !== 'unary') return null;
  if (expr.op === 'negate') return times([term(ONE.neg())], surdOf(expr.operand));
  const under = expr.op === 'sqrt' ? literalOf(expr.operand)?.value : null;
  return under?.gt(0n) ? collect([term(new Fraction(1n, under.d), under.n * under.d)]) : null;
}

function productExpr(whole: bigint, pi: number, radicand: bigint): Expr {
  const factors: Expr[] = [];
  if (pi > 0) factors.push(pi === 1 ? PI : binary('^', PI, number(pi)));
  if (radicand > 1n) factors.push(unary('sqrt', number(radicand)));
  if (whole !== 1n || factors.length === 0) factors.unshift(number(whole));
  return factors.reduce(sideBySide);
}

/** Writes the terms over one denominator, as in (−5 + √37)/6. */
export function surdExpr(surd: Surd): Expr {
  const bottom = surd.reduce((common, { coefficient }) => common.lcm(coefficient.d), ONE).n;
  const piBelow = Math.max(0, ...surd.map(({ pi }) => -pi));
  const terms = surd.map(({ coefficient, pi, radicand }) => ({
    negative: isNegative(coefficient),
    expr: productExpr(coefficient.mul(bottom).n, pi + piBelow, radicand),
  }));
  if (bottom === 1n && piBelow === 0) return joinTerms(terms);
  const over = (top: Expr): Expr => binary('/', top, productExpr(bottom, piBelow, 1n));
  return terms.length === 1
    ? joinTerms(terms.map((only) => ({ ...only, expr: over(only.expr) })))
    : over(joinTerms(terms));
}
