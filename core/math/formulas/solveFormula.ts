import { calculate } from '../calculator/calculate';
import { asMathError, NO_REAL_SOLUTION } from '../errors';
import type { Expr } from '../tree';
import { domainRule, isInDomain } from './domains';
import { equationOf, type Formula, type FormulaVariable } from './formula';
import type { Known } from './isolate';
import { rootsOf, type FormulaRoot } from './roots';

const LEAVE_ONE_BLANK = 'Leave one value blank.';

export type FormulaResult =
  | {
      readonly kind: 'solved';
      readonly variable: FormulaVariable;
      readonly roots: readonly FormulaRoot[];
    }
  | { readonly kind: 'unsolved'; readonly message: string; readonly detail: string }
  /** What is wrong with each value that can't be used, by its symbol. */
  | { readonly kind: 'badValues'; readonly errors: Readonly<Record<string, string>> };

function unsolved(message: string, detail: string): FormulaResult {
  return { kind: 'unsolved', message, detail };
}

/** The value, or what is wrong with it. A value may be a calculation, such as 3/4 or 2π. */
function readValue({ label, unit, domain }: FormulaVariable, text: string): Expr | string {
  // In a field that counts in percent, 5% means 5.
  const result = calculate(unit.startsWith('%') ? text.replace(/%$/, '') : text, 'DEG');
  if (result.kind !== 'value') return result.kind === 'refused' ? result.message : result.reason;
  return isInDomain(domain, result.digits) ? result.expr : domainRule(label, domain);
}

function solveFor(formula: Formula, variable: FormulaVariable, known: Known): FormulaResult {
  const { symbol, label, domain } = variable;
  const all = rootsOf(equationOf(formula), symbol, known);
  if (all === 'many')
    return unsolved(
      'Many values work.',
      `These numbers don’t narrow ${symbol} down to one answer.`,
    );
  const roots = all.filter(({ digits }) => isInDomain(domain, digits));
  if (roots.length > 0) return { kind: 'solved', variable, roots };
  if (all.length === 0)
    return unsolved(
      NO_REAL_SOLUTION,
      `No value of ${symbol} fits these numbers. Check them and try again.`,
    );
  const outside = all.map(({ rounded }) => rounded.text).join(' or ');
  return unsolved(NO_REAL_SOLUTION, `The formula gives ${outside}. ${domainRule(label, domain)}`);
}

/** Solves for the one variable whose text is blank. `texts` is keyed by symbol. */
export function solveFormula(
  formula: Formula,
  texts: Readonly<Record<string, string>>,
): FormulaResult {
  const textOf = ({ symbol }: FormulaVariable): string => texts[symbol]?.trim() ?? '';
  const [blank, ...otherBlanks] = formula.variables.filter((variable) => textOf(variable) === '');
  if (!blank) return unsolved(LEAVE_ONE_BLANK, 'Clear the one that you want to find.');
  if (otherBlanks.length > 0) return unsolved(LEAVE_ONE_BLANK, 'Fill in all the others.');

  const known = new Map<string, Expr>();
  const errors: Record<string, string> = {};
  for (const variable of formula.variables.filter((other) => other !== blank)) {
    const value = readValue(variable, textOf(variable));
    if (typeof value === 'string') errors[variable.symbol] = value;
    else known.set(variable.symbol, value);
  }
  if (Object.keys(errors).length > 0) return { kind: 'badValues', errors };
  try {
    return solveFor(formula, blank, known);
  } catch (error) {
    return unsolved(asMathError(error).message, 'Check the numbers and try again.');
  }
}
