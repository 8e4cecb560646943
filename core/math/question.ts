import { literalOf } from './literal';
import { asksToWorkOut, stripFrame } from './parse/frame';
import type { Solution } from './solver/solution';
import { solve } from './solver/solve';
import { isUnary, type Expr } from './tree';

/** What reads as math but names something: an event, a date, a phone number, a time, a coin. */
const NAMES = [
  /^(?:9[/-]11|9-1-1|7[/-]11|26\/11|24[/-]7(?:[/-]365)?|20\/20|50[/-]50)$/,
  /^\d{1,2}([/-])\d{1,2}\1\d{4}$|^\d{1,2}\/\d{1,2}\/\d\d$|^\d{4}-\d\d-\d\d$/,
  /^(?:\d-)?(?:\d{3}-\d{3}-\d{4}|[2-9]\d\d-\d{4})$/,
  /^\d{1,3}:\d\d$/,
  /^\d+%$/,
  /^(?:(?:an?|one)[\s-])?(?:half|quarter|third|[a-z]+th)$/i,
  /^e\s*[-–]\s*\d+$/i,
];

function isYearSpan(text: string): boolean {
  const [, from, dash, to] = /^(1\d{3}|20\d\d)(\s*[-–—]\s*)(1\d{3}|20\d\d|\d\d)$/.exec(text) ?? [];
  if (!from || !to) return false;
  // In 1939-45 the century is left out. With spaces it is more likely a subtraction.
  if (to.length === 2)
    return dash?.length === 1 && !from.endsWith('00') && Number(to) > Number(from.slice(2));
  return Number(to) > Number(from);
}

/** A lone number, letter or angle: nothing to work out. */
function isBare(expr: Expr | string): boolean {
  if (typeof expr === 'string') return true;
  return isUnary(expr, 'negate', '°')
    ? isBare(expr.operand)
    : expr.type !== 'unary' && expr.type !== 'binary' && expr.type !== 'mixed';
}

/** "1984!" is a title and some excitement, where "5!" is homework. */
function isExclamation([first]: Solution['problem']): boolean {
  return (
    typeof first === 'object' &&
    isUnary(first, '!') &&
    (literalOf(first.operand)?.value.gt(200n) ?? false)
  );
}

/**
 * The solver's solution when a question really is math to work out ("what is 12 times 3",
 * "can u solve 2x+3=7"), and null when it only has numbers in it ("what is 9/11", "1984").
 * For plain text, see `solver/text.ts`.
 */
export function solveQuestion(question: string): Solution | null {
  const solution = solve(question);
  if (solution.kind === 'refused') return null;
  if (solution.outcome.kind === 'measure') return solution;
  if (solution.problem.every(isBare)) return /\d.*\bfraction\b/i.test(question) ? solution : null;
  if (asksToWorkOut(question)) return solution;
  const body = stripFrame(question).trim();
  const isName =
    NAMES.some((name) => name.test(body)) || isYearSpan(body) || isExclamation(solution.problem);
  // "401(k)" has a letter and brackets, but no sign.
  const isLabel = solution.outcome.kind === 'simplified' && !/[-+−*×]/.test(body);
  return isName || isLabel ? null : solution;
}
