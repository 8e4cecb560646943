/** The one tree that the calculator, solver, formulas, graph and programs all work on. */
export type Expr = NumberExpr | MixedExpr | ConstantExpr | VariableExpr | UnaryExpr | BinaryExpr;

/** Kept as text, and never negative, so that no digit is lost before it is evaluated. */
export interface NumberExpr {
  readonly type: 'number';
  readonly text: string;
}

export interface MixedExpr {
  readonly type: 'mixed';
  readonly whole: string;
  readonly top: string;
  readonly bottom: string;
}

export interface ConstantExpr {
  readonly type: 'constant';
  readonly name: 'π' | 'e';
}

export interface VariableExpr {
  readonly type: 'variable';
  readonly name: string;
}

export interface UnaryExpr {
  readonly type: 'unary';
  readonly op: UnaryOp;
  readonly operand: Expr;
}

export interface BinaryExpr {
  readonly type: 'binary';
  readonly op: BinaryOp;
  readonly left: Expr;
  readonly right: Expr;
  /** A product written side by side, as in 2x. */
  readonly implied?: boolean;
  /** The student put brackets round it, so the steps keep them and work inside them first. */
  readonly bracketed?: boolean;
}

export interface Equation {
  readonly left: Expr;
  readonly right: Expr;
}

export const TRIG_FUNCTIONS = ['sin', 'cos', 'tan', 'sec', 'csc', 'cot'] as const;
export const INVERSE_TRIG_FUNCTIONS = ['asin', 'acos', 'atan'] as const;
export const UNARY_FUNCTIONS = [
  ...TRIG_FUNCTIONS,
  ...INVERSE_TRIG_FUNCTIONS,
  ...(['sinh', 'cosh', 'tanh', 'asinh', 'acosh', 'atanh'] as const),
  ...(['sqrt', 'cbrt', 'ln', 'log', 'exp', 'abs', 'floor', 'ceil', 'round'] as const),
] as const;
export const BINARY_FUNCTIONS = ['nCr', 'nPr', 'mod', 'gcd', 'lcm', 'min', 'max', 'root'] as const;

export type UnaryOp = (typeof UNARY_FUNCTIONS)[number] | 'negate' | '%' | '°' | '!';

/** `/` is drawn as a fraction and `÷` in line. `root` and `logBase` take the index or base second. */
export type BinaryOp =
  (typeof BINARY_FUNCTIONS)[number] | '+' | '-' | '*' | '/' | '÷' | '^' | 'logBase';

export function isOneOf<T extends string>(names: readonly T[], text: string): text is T {
  return (names as readonly string[]).includes(text);
}

export function number(text: string | number | bigint): NumberExpr {
  return { type: 'number', text: String(text) };
}

export function variable(name: string): VariableExpr {
  return { type: 'variable', name };
}

export function unary(op: UnaryOp, operand: Expr): UnaryExpr {
  return { type: 'unary', op, operand };
}

export function binary(op: BinaryOp, left: Expr, right: Expr): BinaryExpr {
  return { type: 'binary', op, left, right };
}

export function sideBySide(left: Expr, right: Expr): BinaryExpr {
  return { type: 'binary', op: '*', left, right, implied: true };
}

export function inBrackets({ op, left, right, implied }: BinaryExpr): BinaryExpr {
  return { type: 'binary', op, left, right, implied, bracketed: true };
}

export function isUnary<Op extends UnaryOp>(
  expr: Expr,
  ...ops: Op[]
): expr is UnaryExpr & { op: Op } {
  return expr.type === 'unary' && isOneOf(ops, expr.op);
}

export function isBinary<Op extends BinaryOp>(
  expr: Expr,
  ...ops: Op[]
): expr is BinaryExpr & { op: Op } {
  return expr.type === 'binary' && isOneOf(ops, expr.op);
}
