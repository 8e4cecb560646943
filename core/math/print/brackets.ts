import { isBinary, isUnary, type BinaryExpr, type Expr } from '../tree';

// Where brackets are needed so that what is printed reads back as the same value.
// `stacked` says that fractions are drawn one above the other, which groups them by itself.

function isScientific(expr: Expr): boolean {
  return expr.type === 'number' && expr.text.includes('e');
}

function isLoose(expr: Expr): boolean {
  return isBinary(expr, '+', '-', 'mod');
}

function isProduct(expr: Expr, stacked: boolean): boolean {
  return (
    isBinary(expr, '*', '÷') ||
    isScientific(expr) ||
    (!stacked && (isBinary(expr, '/') || expr.type === 'mixed'))
  );
}

function firstPart(expr: Expr): Expr {
  if (isUnary(expr, '%', '°', '!')) return isSingle(expr.operand) ? expr.operand : expr;
  if (isBinary(expr, '^')) return isSingle(expr.left) ? expr.left : expr;
  return isBinary(expr, '*', '/', '÷') && !isLoose(expr.left) ? firstPart(expr.left) : expr;
}

/** One number, letter or `| |`, which a power or a root sign covers without brackets. */
export function isSingle(expr: Expr): boolean {
  if (expr.type === 'number') return !isScientific(expr);
  return expr.type === 'variable' || expr.type === 'constant' || isUnary(expr, 'abs');
}

export function needsBracketsAfterSign(expr: Expr): boolean {
  return isLoose(expr) || isUnary(firstPart(expr), 'negate');
}

export function leftNeedsBrackets({ op, left, implied }: BinaryExpr, stacked: boolean): boolean {
  if (op === '+' || op === '-') return isBinary(left, 'mod');
  if (op === '/' || implied)
    return isLoose(left) || (isProduct(left, stacked) && !(isBinary(left, '*') && left.implied));
  return isLoose(left);
}

export function rightNeedsBrackets({ op, right, implied }: BinaryExpr, stacked: boolean): boolean {
  if (needsBracketsAfterSign(right)) return true;
  if (op === '+' || op === '-') return false;
  if (op !== '*') return isProduct(right, stacked) && !(op === '÷' && right.type === 'mixed');
  if (!implied) return isBinary(right, '÷');
  const first = firstPart(right);
  return isProduct(right, false) || first.type === 'number' || isBinary(first, 'root');
}

/** `√2x` would leave it unclear how far the root reaches. */
export function endsInRoot(expr: Expr): boolean {
  return (
    isUnary(expr, 'sqrt', 'cbrt') ||
    isBinary(expr, 'root') ||
    (isBinary(expr, '*') && endsInRoot(expr.right))
  );
}
