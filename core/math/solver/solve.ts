import type { AngleMode } from '../angle';
import { asMathError, refused, toRefused, UNDEFINED, type Refused } from '../errors';
import { compareValues } from '../evaluate/evaluate';
import { isDecimalNumber, literalOf } from '../literal';
import { parseProblem, type Problem } from '../parse/parse';
import { INVERSE_TRIG_FUNCTIONS, isUnary, TRIG_FUNCTIONS, type Expr } from '../tree';
import { convert } from '../units/convert';
import { somePart } from '../walk';
import { expandAndCombine } from './algebra/expand';
import type { Algebra } from './algebra/monomials';
import { ratioOf, unknownDivisors } from './algebra/ratio';
import { findRoots } from './algebra/roots';
import { decimalAsFraction, splitByPlaceValue } from './arithmetic/placeValue';
import type { Outcome, Solution, Step } from './solution';
import { topicOf } from './topic';
import { decimalForm, valueOf } from './value';
import { Working } from './working';

const MOST_STEPS = 40;

function anywhere({ left, right }: Problem, test: (part: Expr) => boolean): boolean {
  return somePart(left, test) || (right !== null && somePart(right, test));
}

/** Where no mode is chosen, as in Ask, an angle written with π is in radians. */
function likelyMode(problem: Problem): AngleMode {
  const isPi = (part: Expr): boolean => part.type === 'constant' && part.name === 'π';
  return anywhere(problem, (part) => isUnary(part, ...TRIG_FUNCTIONS) && somePart(part, isPi))
    ? 'RAD'
    : 'DEG';
}

function workOutValue(work: Working, { left, inPercent }: Problem): Outcome {
  const opening = splitByPlaceValue(left) ?? decimalAsFraction(left);
  if (opening) work.write(opening.action, [opening.expr]);
  const expr = work.simplify(opening?.expr ?? left);
  // The number comes from the problem as it was set. The steps only supply the way it is written.
  const value = { ...valueOf(left, work.mode), expr };
  const literal = literalOf(expr);
  if (!literal) work.write('Work out the decimal', [expr, ` ${decimalForm(value)}`]);
  else if (literal.isFraction && work.steps.length === 0) {
    work.write(
      'It is already in lowest terms. For the decimal, divide the numerator by the denominator',
      [expr, ` ${decimalForm(value)}`],
    );
  }
  return { kind: 'value', value, inPercent };
}

function checkEquation(work: Working, left: Expr, right: Expr): Outcome {
  const sides = work.simplifySides({ left, right });
  const holds = compareValues(left, right, work.mode) === 0;
  work.write(holds ? 'The two sides are equal' : 'The two sides are not equal', [
    sides.left,
    holds ? ' = ' : ' ≠ ',
    sides.right,
  ]);
  return { kind: 'check', holds };
}

function simplifyExpression(algebra: Algebra, start: Expr): Outcome {
  const { work, unknown } = algebra;
  const isPolynomial = unknownDivisors(start).length === 0 && ratioOf(start, work.mode) !== null;
  const [expr] = isPolynomial ? expandAndCombine(algebra, [work.simplify(start)]) : [];
  if (expr && work.steps.length > 0) return { kind: 'simplified', expr };
  throw refused(`To find ${unknown}, add = and what it all equals.`);
}

function findOutcome(work: Working, problem: Problem): Outcome {
  const { left, right, unknown } = problem;
  try {
    if (!unknown) return right ? checkEquation(work, left, right) : workOutValue(work, problem);
    const inDecimals = anywhere(problem, (part) => isDecimalNumber(part) || isUnary(part, '%'));
    const algebra = { work, unknown, inDecimals };
    return right ? findRoots(algebra, { left, right }) : simplifyExpression(algebra, left);
  } catch (error) {
    const { kind, message } = asMathError(error);
    if (kind !== 'undefined') throw error;
    work.write(message.replace(/\.$/, ''), [UNDEFINED]);
    return { kind, reason: message };
  }
}

function shortened(steps: readonly Step[]): readonly Step[] {
  const last = steps.at(-1);
  if (!last || steps.length <= MOST_STEPS) return steps;
  return [
    ...steps.slice(0, MOST_STEPS - 1),
    { ...last, reason: 'Carry on in the same way to the end' },
  ];
}

/** Works out an expression, solves an equation or converts a measure, step by step. */
export function solve(text: string, mode?: AngleMode): Solution | Refused {
  try {
    const converted = convert(text);
    if (converted) return converted;
    const parsed = parseProblem(text);
    const problem = parsed.right ? [parsed.left, ' = ', parsed.right] : [parsed.left];
    const work = new Working(problem, mode ?? likelyMode(parsed));
    const outcome = findOutcome(work, parsed);
    const usesAngles = anywhere(parsed, (part) =>
      isUnary(part, '°', ...TRIG_FUNCTIONS, ...INVERSE_TRIG_FUNCTIONS),
    );
    return {
      kind: 'solved',
      problem,
      steps: shortened(work.steps),
      outcome,
      angle: usesAngles ? work.mode : null,
      topic: topicOf(parsed),
    };
  } catch (error) {
    return toRefused(error);
  }
}
