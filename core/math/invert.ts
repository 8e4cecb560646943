import { isWhole } from './evaluate/rational';
import { fractionExpr, literalOf, wholeOf } from './literal';
import { toText } from './print/typeset';
import {
  binary,
  isBinary,
  isUnary,
  number,
  unary,
  type BinaryExpr,
  type Expr,
  type UnaryExpr,
} from './tree';
import { countVariable } from './walk';

/** One operation undone: `left = right` becomes `inner =` one of `values`. */
export interface Inverse {
  readonly inner: Expr;
  readonly values: readonly Expr[];
  readonly reason: string;
  /** Set where a value may be false, as after squaring. It says why, if none of them holds. */
  readonly whyNone?: string;
}

/** The same size with the other sign, without piling up minus signs. */
export function opposite(expr: Expr): Expr {
  if (isUnary(expr, 'negate')) return expr.operand;
  if (wholeOf(expr) === 0n) return expr;
  const signLeads = isBinary(expr, '*') || (isBinary(expr, '/') && isUnary(expr.left, 'negate'));
  return signLeads
    ? { ...expr, left: opposite(expr.left), bracketed: false }
    : unary('negate', expr);
}

function undone(inner: Expr, reason: string, ...values: Expr[]): Inverse {
  return { inner, reason, values };
}

function takeAway(inner: Expr, term: Expr, right: Expr): Inverse {
  if (isUnary(term, 'negate'))
    return undone(
      inner,
      `Add ${toText([term.operand])} to both sides`,
      binary('+', right, term.operand),
    );
  return undone(inner, `Subtract ${toText([term])} from both sides`, binary('-', right, term));
}

function divideOut(inner: Expr, factor: Expr, right: Expr): Inverse {
  const literal = literalOf(factor);
  if (!literal?.isFraction || literal.top === 0n) {
    return undone(inner, `Divide both sides by ${toText([factor])}`, binary('/', right, factor));
  }
  const flipped = fractionExpr(literal.value.inverse());
  return undone(inner, `Multiply both sides by ${toText([flipped])}`, binary('*', right, flipped));
}

function takeRoot(inner: Expr, exponent: Expr, right: Expr): Inverse {
  const power = literalOf(exponent)?.value;
  if (power?.equals(3n))
    return undone(inner, 'Take the cube root of both sides', unary('cbrt', right));
  if (power?.equals(2n)) {
    const root = unary('sqrt', right);
    const reason = 'Take the square root of both sides. It can be negative or positive';
    return {
      ...undone(inner, reason, opposite(root), root),
      whyNone: 'No real number squared is negative',
    };
  }
  const isRoot = power && isWhole(power) && power.gt(1n);
  const root = isRoot
    ? binary('root', right, exponent)
    : binary('^', right, binary('/', number(1), exponent));
  const reason = `Undo the power of ${toText([exponent])} on both sides`;
  return {
    ...undone(inner, reason, opposite(root), root),
    whyNone: 'No real number to that power gives this value',
  };
}

function takeLog(
  inner: Expr,
  base: Expr,
  right: Expr,
  isNegativeValue: (expr: Expr) => boolean,
): Inverse {
  // (−2)ˣ = −8 has a solution, though neither number has a logarithm.
  const size = (expr: Expr): Expr => (isNegativeValue(base) ? unary('abs', expr) : expr);
  const isNatural = base.type === 'constant' && base.name === 'e';
  const value = isNatural
    ? unary('ln', right)
    : binary('/', unary('log', size(right)), unary('log', size(base)));
  return {
    ...undone(inner, 'Take the logarithm of both sides', value),
    whyNone: `No power of ${toText([base])} gives this value`,
  };
}

function invertBinary(
  expr: BinaryExpr,
  onLeft: boolean,
  right: Expr,
  isNegativeValue: (expr: Expr) => boolean,
): Inverse | null {
  const [inner, other] = onLeft ? [expr.left, expr.right] : [expr.right, expr.left];
  switch (expr.op) {
    case '+':
      return takeAway(inner, other, right);
    case '-':
      return onLeft
        ? takeAway(inner, unary('negate', other), right)
        : takeAway(opposite(inner), other, right);
    case '*':
      return divideOut(inner, other, right);
    case '/':
    case '÷':
      if (onLeft)
        return undone(
          inner,
          `Multiply both sides by ${toText([other])}`,
          binary('*', right, other),
        );
      return {
        ...undone(
          inner,
          `Multiply both sides by ${toText([inner])}, then divide to leave it alone`,
          binary('/', other, right),
        ),
        whyNone: 'A fraction is zero only when its numerator is',
      };
    case '^':
      return onLeft ? takeRoot(inner, other, right) : takeLog(inner, other, right, isNegativeValue);
    case 'root':
      if (!onLeft) return null;
      return {
        ...undone(
          inner,
          `Raise both sides to the power of ${toText([other])}`,
          binary('^', right, other),
        ),
        whyNone: 'That root is never negative',
      };
    case 'logBase':
      return onLeft
        ? undone(
            inner,
            `Raise ${toText([other])} to the power of each side`,
            binary('^', other, right),
          )
        : null;
    default:
      return null;
  }
}

function invertUnary({ op, operand: inner }: UnaryExpr, right: Expr): Inverse | null {
  switch (op) {
    case 'negate':
      return undone(inner, 'Multiply both sides by −1', opposite(right));
    case '%':
      return undone(inner, 'Multiply both sides by 100', binary('*', right, number(100)));
    case 'sqrt':
      return {
        ...undone(inner, 'Square both sides', binary('^', right, number(2))),
        whyNone: 'A square root is never negative',
      };
    case 'cbrt':
      return undone(inner, 'Cube both sides', binary('^', right, number(3)));
    case 'abs':
      return {
        ...undone(
          inner,
          'What is inside the bars can be negative or positive',
          opposite(right),
          right,
        ),
        whyNone: 'An absolute value is never negative',
      };
    case 'ln':
      return undone(
        inner,
        'Raise e to the power of each side',
        binary('^', { type: 'constant', name: 'e' }, right),
      );
    case 'log':
      return undone(inner, 'Raise 10 to the power of each side', binary('^', number(10), right));
    case 'exp':
      return {
        ...undone(inner, 'Take the logarithm of both sides', unary('ln', right)),
        whyNone: 'A power of e is always positive',
      };
    default:
      return null;
  }
}

/**
 * Undoes the outermost operation of `left`, on the way to leaving `name` alone. Null when `name`
 * is on both sides of that operation, or it has no inverse.
 */
export function invert(
  left: Expr,
  right: Expr,
  name: string,
  isNegativeValue: (expr: Expr) => boolean,
): Inverse | null {
  if (left.type === 'unary') return invertUnary(left, right);
  if (left.type !== 'binary') return null;
  const onLeft = countVariable(left.left, name) > 0;
  const onRight = countVariable(left.right, name) > 0;
  return onLeft === onRight ? null : invertBinary(left, onLeft, right, isNegativeValue);
}
