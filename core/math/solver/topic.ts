import { isDecimalNumber, literalOf } from '../literal';
import type { Problem } from '../parse/parse';
import { INVERSE_TRIG_FUNCTIONS, isBinary, isUnary, TRIG_FUNCTIONS, type Expr } from '../tree';
import { hasVariable, partsOf } from '../walk';

type Test = (part: Expr) => boolean;

/** The first that any part of the problem fits. */
const BY_FEATURE: readonly (readonly [string, Test])[] = [
  ['Trigonometry', (part) => isUnary(part, ...TRIG_FUNCTIONS, ...INVERSE_TRIG_FUNCTIONS)],
  [
    'Logarithms',
    (part) =>
      isUnary(part, 'ln', 'log') ||
      isBinary(part, 'logBase') ||
      (isBinary(part, '^') && hasVariable(part.right)),
  ],
  ['Permutations and combinations', (part) => isUnary(part, '!') || isBinary(part, 'nCr', 'nPr')],
  ['Factors and multiples', (part) => isBinary(part, 'gcd', 'lcm')],
  ['Square roots', (part) => isUnary(part, 'sqrt', 'cbrt') || isBinary(part, 'root')],
  ['Absolute value', (part) => isUnary(part, 'abs')],
  ['Percent', (part) => isUnary(part, '%')],
];

const BY_OPERATION: Partial<Record<string, readonly [verb: string, noun: string]>> = {
  '+': ['Adding', 'Addition'],
  '-': ['Subtracting', 'Subtraction'],
  '*': ['Multiplying', 'Multiplication'],
  '/': ['Dividing', 'Division'],
  '÷': ['Dividing', 'Division'],
};

function isFraction(part: Expr): boolean {
  return part.type === 'mixed' || (isBinary(part, '/') && (literalOf(part)?.value.d ?? 1n) > 1n);
}

function algebraTopic({ left, right }: Problem, parts: readonly Expr[]): string {
  if (!right) return 'Combining like terms';
  const isSquared: Test = (part) =>
    isBinary(part, '^', '*') &&
    hasVariable(part.left) &&
    (part.op === '^' || hasVariable(part.right));
  if (parts.some(isSquared)) return 'Quadratic equations';
  return isBinary(left, '/') && isBinary(right, '/') ? 'Proportions' : 'Linear equations';
}

function arithmeticTopic(parts: readonly Expr[]): string {
  const operations = new Set(
    parts.flatMap((part) => (part.type === 'binary' && !isFraction(part) ? [part.op] : [])),
  );
  const [outermost = ''] = operations;
  const [verb, noun] = BY_OPERATION[outermost] ?? [];
  if (outermost === '^') return 'Exponents';
  if (parts.some(isFraction)) return `${verb ?? 'Simplifying'} fractions`;
  if (parts.some((part) => isUnary(part, 'negate'))) return 'Negative numbers';
  if (operations.size > 1) return 'Order of operations';
  if (parts.some(isDecimalNumber)) return verb ? `${verb} decimals` : 'Decimals';
  return noun ?? 'Numbers';
}

/** Names the skill that a problem practises, to look for a lesson on it. */
export function topicOf(problem: Problem): string {
  if (problem.inPercent) return 'Percent';
  const parts = [...partsOf(problem.left), ...(problem.right ? partsOf(problem.right) : [])];
  const [featured] = BY_FEATURE.find(([, test]) => parts.some(test)) ?? [];
  return featured ?? (problem.unknown ? algebraTopic(problem, parts) : arithmeticTopic(parts));
}
