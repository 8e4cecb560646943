import type { AngleMode } from '../angle';
import { literalOf } from '../literal';
import {
  INVERSE_TRIG_FUNCTIONS,
  isOneOf,
  TRIG_FUNCTIONS,
  type BinaryExpr,
  type BinaryOp,
  type Expr,
  type UnaryExpr,
  type UnaryOp,
} from '../tree';
import { hasVariable } from '../walk';

/** A function of the one variable, in doubles. Where it has no value it is not finite. */
export type Curve = (x: number) => number;

export const RADIANS: Record<AngleMode, number> = {
  DEG: Math.PI / 180,
  RAD: 1,
  GRAD: Math.PI / 200,
};

function isCount(n: number): boolean {
  return Number.isInteger(n) && n >= 0;
}

function permutations(n: number, r: number): number {
  if (!isCount(n) || !isCount(r)) return NaN;
  if (r > n) return 0;
  let product = 1;
  for (let taken = 0; taken < r && product < Infinity; taken++) product *= n - taken;
  return product;
}

function gcd(a: number, b: number): number {
  if (!Number.isInteger(a) || !Number.isInteger(b)) return NaN;
  return b === 0 ? Math.abs(a) : gcd(b, a % b);
}

const UNARY: Record<UnaryOp, Curve> = {
  negate: (x) => -x,
  '%': (x) => x / 100,
  '°': (x) => x * RADIANS.DEG,
  '!': (x) => permutations(x, x),
  abs: Math.abs,
  floor: Math.floor,
  ceil: Math.ceil,
  round: (x) => Math.sign(x) * Math.round(Math.abs(x)),
  sqrt: Math.sqrt,
  cbrt: Math.cbrt,
  exp: Math.exp,
  ln: Math.log,
  log: Math.log10,
  sin: Math.sin,
  cos: Math.cos,
  tan: Math.tan,
  sec: (x) => 1 / Math.cos(x),
  csc: (x) => 1 / Math.sin(x),
  cot: (x) => 1 / Math.tan(x),
  asin: Math.asin,
  acos: Math.acos,
  atan: Math.atan,
  sinh: Math.sinh,
  cosh: Math.cosh,
  tanh: Math.tanh,
  asinh: Math.asinh,
  acosh: Math.acosh,
  atanh: Math.atanh,
};

const BINARY: Record<BinaryOp, (a: number, b: number) => number> = {
  '+': (a, b) => a + b,
  '-': (a, b) => a - b,
  '*': (a, b) => a * b,
  '/': (a, b) => a / b,
  '÷': (a, b) => a / b,
  '^': Math.pow,
  root: (a, b) => (a < 0 && Math.abs(b % 2) === 1 ? -((-a) ** (1 / b)) : a ** (1 / b)),
  logBase: (a, b) => Math.log(a) / Math.log(b),
  mod: (a, b) => a - b * Math.floor(a / b),
  nCr: (n, r) => permutations(n, r) / permutations(r, r),
  nPr: permutations,
  gcd,
  lcm: (a, b) => Math.abs(a * b) / gcd(a, b),
  min: Math.min,
  max: Math.max,
};

function compileUnary({ op, operand }: UnaryExpr, mode: AngleMode): Curve {
  const [apply, inner, unit] = [UNARY[op], compile(operand, mode), RADIANS[mode]];
  if (isOneOf(TRIG_FUNCTIONS, op)) return (x) => apply(inner(x) * unit);
  if (op === '°' || isOneOf(INVERSE_TRIG_FUNCTIONS, op)) return (x) => apply(inner(x)) / unit;
  return (x) => apply(inner(x));
}

function compileBinary(expr: BinaryExpr, mode: AngleMode): Curve {
  const [apply, left, right] = [
    BINARY[expr.op],
    compile(expr.left, mode),
    compile(expr.right, mode),
  ];
  const exponent = expr.op === '^' ? literalOf(expr.right)?.value : null;
  if (!exponent || exponent.d === 1n || exponent.d % 2n === 0n)
    return (x) => apply(left(x), right(x));
  // As in the calculator, x^(1/3) is real for a negative x.
  const sign = exponent.n % 2n === 0n ? 1 : -1;
  return (x) => {
    const base = left(x);
    return (base < 0 ? sign : 1) * Math.abs(base) ** right(x);
  };
}

/** A frame of a graph takes seconds in 30-digit decimals, so curves are plotted in doubles. */
export function compile(expr: Expr, mode: AngleMode): Curve {
  const always =
    (value: number): Curve =>
    () =>
      value;
  switch (expr.type) {
    case 'number':
      return always(Number(expr.text));
    case 'mixed':
      return always(Number(expr.whole) + Number(expr.top) / Number(expr.bottom));
    case 'constant':
      return always(expr.name === 'π' ? Math.PI : Math.E);
    case 'variable':
      return (x) => x;
    default: {
      const curve = expr.type === 'unary' ? compileUnary(expr, mode) : compileBinary(expr, mode);
      return hasVariable(expr) ? curve : always(curve(0));
    }
  }
}
