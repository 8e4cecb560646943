import type { Expr } from './tree';

export function childrenOf(expr: Expr): Expr[] {
  if (expr.type === 'unary') return [expr.operand];
  return expr.type === 'binary' ? [expr.left, expr.right] : [];
}

/** Untouched parts keep their identity, which is how a step points at the part that changed. */
export function mapChildren(expr: Expr, change: (child: Expr) => Expr): Expr {
  if (expr.type === 'unary') {
    const operand = change(expr.operand);
    return operand === expr.operand ? expr : { ...expr, operand };
  }
  if (expr.type !== 'binary') return expr;
  const left = change(expr.left);
  const right = change(expr.right);
  return left === expr.left && right === expr.right ? expr : { ...expr, left, right };
}

export function replacePart(expr: Expr, part: Expr, replacement: Expr): Expr {
  if (expr === part) return replacement;
  return mapChildren(expr, (child) => replacePart(child, part, replacement));
}

export function substitute(expr: Expr, values: ReadonlyMap<string, Expr>): Expr {
  if (expr.type === 'variable') return values.get(expr.name) ?? expr;
  return mapChildren(expr, (child) => substitute(child, values));
}

export function somePart(expr: Expr, test: (part: Expr) => boolean): boolean {
  if (test(expr)) return true;
  if (expr.type === 'unary') return somePart(expr.operand, test);
  return expr.type === 'binary' && (somePart(expr.left, test) || somePart(expr.right, test));
}

export function partsOf(expr: Expr): Expr[] {
  const parts: Expr[] = [];
  const visit = (part: Expr): void => {
    parts.push(part);
    childrenOf(part).forEach(visit);
  };
  visit(expr);
  return parts;
}

export function hasVariable(expr: Expr): boolean {
  return somePart(expr, (part) => part.type === 'variable');
}

export function countVariable(expr: Expr, name: string): number {
  return partsOf(expr).filter((part) => part.type === 'variable' && part.name === name).length;
}
