import { parseExpression } from '../parse/parse';
import type { Line } from '../print/typeset';
import type { Equation } from '../tree';
import type { DomainName } from './domains';

export const FORMULA_TOPICS = ['Geometry', 'Algebra', 'Physics', 'Chemistry', 'Money'] as const;
export type FormulaTopic = (typeof FORMULA_TOPICS)[number];

export interface FormulaVariable {
  readonly symbol: string;
  readonly label: string;
  /** Empty where any unit will do, or there is none. */
  readonly unit: string;
  readonly domain: DomainName;
}

export interface Formula {
  readonly id: string;
  readonly name: string;
  readonly topic: FormulaTopic;
  /** Both sides, as in `A = π r²`. Angles are in degrees. */
  readonly expression: string;
  readonly variables: readonly FormulaVariable[];
}

/** A formula as the catalog writes it: each symbol gives its label, unit and domain. */
export interface FormulaEntry {
  readonly name: string;
  readonly expression: string;
  readonly variables: Readonly<Record<string, VariableEntry>>;
}
export type VariableEntry = readonly [label: string, unit: string, domain: DomainName];

export function equationOf({ expression, variables }: Formula): Equation {
  const symbols = variables.map(({ symbol }) => symbol);
  const [left = '', right = ''] = expression.split('=');
  return { left: parseExpression(left, symbols), right: parseExpression(right, symbols) };
}

export function formulaLine(formula: Formula): Line {
  const { left, right } = equationOf(formula);
  return [left, ' = ', right];
}
