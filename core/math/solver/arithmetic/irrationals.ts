import { ANGLE_UNITS, type AngleMode } from '../../angle';
import { evaluateExactly, evaluateSign } from '../../evaluate/evaluate';
import { fractionExpr, wholeOf } from '../../literal';
import { binary, isBinary, isUnary, number, TRIG_FUNCTIONS, unary, type Expr } from '../../tree';
import { somePart } from '../../walk';
import { show, type Rewrite } from './rewrite';
import { splitSquare, surdExpr, surdOf } from './surds';

function hasRoot(expr: Expr): boolean {
  return somePart(expr, (part) => isUnary(part, 'sqrt'));
}

function actionFor(expr: Expr): string {
  if (isBinary(expr, '+', '-')) return 'Combine the like terms';
  if (isBinary(expr, '/', '÷'))
    return hasRoot(expr.right) ? 'Clear the root from the denominator' : 'Simplify the fraction';
  if (isBinary(expr, '^')) return 'Work out the power';
  return isUnary(expr, 'sqrt') ? 'Simplify the root' : 'Multiply';
}

/** sin 60° is √3/2: a ratio whose square is rational can be written with a root. */
function specialAngle(expr: Expr, mode: AngleMode): Rewrite[] {
  const square = evaluateExactly(binary('^', expr, number(2)), mode);
  if (!square) return [];
  const root = unary('sqrt', fractionExpr(square));
  const surd = surdOf(evaluateSign(expr, mode) < 0 ? unary('negate', root) : root);
  return surd
    ? [
        {
          action: `Use the exact value of ${show(expr)}, in ${ANGLE_UNITS[mode]}`,
          expr: surdExpr(surd),
        },
      ]
    : [];
}

/** Simplifies square roots and multiples of π, and keeps them exact. */
export function irrationalRewrites(expr: Expr, mode: AngleMode): Rewrite[] {
  if (isUnary(expr, ...TRIG_FUNCTIONS)) return specialAngle(expr, mode);
  if (isBinary(expr, '*', '/', '÷') && isUnary(expr.left, 'sqrt') && isUnary(expr.right, 'sqrt')) {
    const joined = unary(
      'sqrt',
      binary(expr.op === '*' ? '*' : '/', expr.left.operand, expr.right.operand),
    );
    return [{ action: 'Put both numbers under one root', expr: joined }];
  }
  const surd = surdOf(expr);
  const simplest = surd && surdExpr(surd);
  if (!simplest || show(simplest) === show(expr)) return [];

  const under = isUnary(expr, 'sqrt') ? wholeOf(expr.operand) : null;
  if (!under) return [{ action: actionFor(expr), expr: simplest }];
  const { outside, inside } = splitSquare(under);
  if (outside === 1n) return [];
  const square = outside * outside;
  return [
    {
      action: `Find a square number that divides ${under}`,
      expr: unary('sqrt', binary('*', number(square), number(inside))),
    },
    { action: `Bring √${square}, which is ${outside}, out of the root`, expr: simplest },
  ];
}
