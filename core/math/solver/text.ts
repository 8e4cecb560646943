import { NO_REAL_SOLUTION, UNDEFINED } from '../errors';
import { toText, type Line } from '../print/typeset';
import { unary } from '../tree';
import type { Outcome, Solution, Value } from './solution';
import { decimalForm, valueForms } from './value';

function percentForms(value: Value): Line {
  const decimal = decimalForm(value);
  return decimal.startsWith('=')
    ? [`${decimal.slice(2)}%`]
    : [unary('%', value.expr), ` ${decimal}%`];
}

/** The answer, with one line for each solution. */
export function answerLines(outcome: Outcome): Line[] {
  switch (outcome.kind) {
    case 'value':
      return [outcome.inPercent ? percentForms(outcome.value) : valueForms(outcome.value)];
    case 'roots':
      if (outcome.roots.length === 0) return [[NO_REAL_SOLUTION]];
      return outcome.roots.map((root) => [`${outcome.unknown} = `, ...valueForms(root)]);
    case 'identity': {
      const except = outcome.except.map(({ expr }) => toText([expr])).join(' and ');
      return [[`${outcome.unknown} can be any number${except && ` except ${except}`}.`]];
    }
    case 'check':
      return [[outcome.holds ? 'True' : 'False']];
    case 'simplified':
      return [[outcome.expr]];
    case 'measure':
      return [outcome.line];
    case 'undefined':
      return [[UNDEFINED]];
  }
}

/** The problem as it was understood: `12 × 3`. */
export function problemText({ problem }: Solution): string {
  return toText(problem);
}

/** `11/6 = 1 5/6 ≈ 1.8333`, or `x = 2 or x = 3`. */
export function answerText({ outcome }: Solution): string {
  return answerLines(outcome)
    .map((line) => toText(line))
    .join(' or ');
}

/** One string for each step: its reason, then its line. */
export function stepTexts({ steps }: Solution): string[] {
  return steps.map((step) => `${step.reason} → ${toText(step.line, step)}`);
}

/** The problem, the numbered steps and the answer, for a note. */
export function solutionText(solution: Solution): string {
  const steps = solution.steps.map(
    (step, index) => `${index + 1}. ${step.reason}\n    ${toText(step.line, step)}`,
  );
  return [problemText(solution), steps.join('\n'), `Answer: ${answerText(solution)}`]
    .filter(Boolean)
    .join('\n\n');
}
