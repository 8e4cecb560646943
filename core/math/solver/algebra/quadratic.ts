import Fraction from 'fraction.js';

import { NO_REAL_SOLUTION } from '../../errors';
import { exactRoot, isWhole, ONE, topOf } from '../../evaluate/rational';
import { wholeExpr } from '../../literal';
import { binary, number, sideBySide, unary, variable, type Expr } from '../../tree';
import { simplified } from '../arithmetic/order';
import { show } from '../arithmetic/rewrite';
import { equationsLine } from '../working';
import { solveByFactors } from './factors';
import { numberExpr, polynomialExpr, type Algebra } from './monomials';
import { coefficientOf, contentOf, scaled, type Polynomial } from './polynomial';
import { solveByUndoing } from './undo';

/** ax² + bx + c, in whole numbers with no common factor and a positive a. */
interface Quadratic {
  readonly a: bigint;
  readonly b: bigint;
  readonly c: bigint;
}

function showWhole(value: bigint): string {
  return show(wholeExpr(value));
}

function inWholeNumbers(algebra: Algebra, p: Polynomial): Quadratic {
  const content = contentOf(p);
  const whole = scaled(p, content.inverse());
  if (!content.equals(ONE)) {
    const reason = isWhole(content.inverse())
      ? `Multiply both sides by ${show(numberExpr(algebra, content.inverse()))}`
      : `Divide both sides by ${show(numberExpr(algebra, content))}`;
    algebra.work.writeEquation(reason, { left: polynomialExpr(algebra, whole), right: number(0) });
  }
  const at = (degree: number): bigint => topOf(coefficientOf(whole, degree));
  return { a: at(2), b: at(1), c: at(0) };
}

function solveByFactoring(algebra: Algebra, { a, b, c }: Quadratic, root: bigint): Expr[] {
  const { work, unknown } = algebra;
  const factorFor = (half: bigint): Expr => {
    const offset = new Fraction(half, a);
    return polynomialExpr(algebra, [new Fraction(topOf(offset)), new Fraction(offset.d)]);
  };
  // These two multiply to ac and add up to b.
  const [m, n] = c === 0n ? [0n, b] : [(b + root) / 2n, (b - root) / 2n];
  const right = number(0);
  if (m === n) {
    work.writeEquation('Factor: this is a perfect square', {
      left: binary('^', factorFor(m), number(2)),
      right,
    });
    return solveByUndoing(
      algebra,
      work.writeEquation('Only zero squared is zero', { left: factorFor(m), right }),
    );
  }
  const product = a === 1n ? showWhole(c) : `${showWhole(a * c)} (${a} × ${showWhole(c)})`;
  const reason =
    c === 0n
      ? `Factor out ${unknown}`
      : `Factor: ${showWhole(m)} and ${showWhole(n)} multiply to ${product} and add up to ${showWhole(b)}`;
  const factored = work.writeEquation(reason, {
    left: sideBySide(factorFor(m), factorFor(n)),
    right,
  });
  return solveByFactors(algebra, factored) ?? [];
}

function solveByFormula({ work, unknown }: Algebra, { a, b, c }: Quadratic): Expr[] {
  const discriminant = b * b - 4n * a * c;
  const x = variable(unknown);
  const writeFormula = (reason: string, root: Expr, bottom: Expr, isNew = false): void => {
    const plusMinus = binary('+', wholeExpr(-b), root);
    const formula = binary('/', plusMinus, bottom);
    work.steps.push({
      reason,
      line: [x, ' = ', formula],
      plusMinus,
      changed: [isNew ? formula : root],
    });
  };

  const fourAC = binary('*', binary('*', number(4), number(a)), wholeExpr(c));
  writeFormula(
    `Use the quadratic formula, (−b ± √(b² − 4ac)) ÷ (2a), with a = ${a}, b = ${showWhole(b)} and c = ${showWhole(c)}`,
    unary('sqrt', binary('-', binary('^', wholeExpr(b), number(2)), fourAC)),
    binary('*', number(2), number(a)),
    true,
  );
  const [root, bottom] = [unary('sqrt', wholeExpr(discriminant)), number(2n * a)];
  writeFormula('Work out the discriminant, the number under the root', root, bottom);
  if (discriminant < 0n) {
    work.write('A negative number has no real square root', [NO_REAL_SOLUTION]);
    return [];
  }
  const simplest = simplified(root, work.mode);
  if (simplest !== root) writeFormula('Simplify the root', simplest, bottom);
  const roots = (['-', '+'] as const).map((sign) =>
    simplified(binary('/', binary(sign, wholeExpr(-b), simplest), bottom), work.mode),
  );
  work.write(
    'Take the minus for one solution and the plus for the other',
    equationsLine(roots.map((right) => ({ left: x, right }))),
  );
  return roots;
}

/** Solves p = 0, which is already written down, for a quadratic with a term in x. */
export function solveQuadratic(algebra: Algebra, p: Polynomial): Expr[] {
  const quadratic = inWholeNumbers(algebra, p);
  const discriminant = quadratic.b ** 2n - 4n * quadratic.a * quadratic.c;
  const root = discriminant < 0n ? null : exactRoot(new Fraction(discriminant), 2n);
  return root ? solveByFactoring(algebra, quadratic, root.n) : solveByFormula(algebra, quadratic);
}
