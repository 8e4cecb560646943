import type { Comparison } from './comparison';
import { clauseEdits } from './edits/clauses';
import type { Edit } from './edits/edit';
import { pivotEdits } from './edits/pivots';
import { rivalEdits } from './edits/rivals';
import { seams } from './edits/seams';
import { wordEdits } from './edits/words';

/** Every trait adds to an edit's score. The common ones also feed a layer of rectified units. */
export interface RiskWeights {
  direct: Record<string, number>;
  inputs: Record<string, number[]>;
  outputs: number[];
}

export function editsOf(comparison: Comparison): Edit[] {
  return [seams, wordEdits, clauseEdits, rivalEdits, pivotEdits].flatMap((find) =>
    find(comparison),
  );
}

/** The odds that an edit changes the meaning, and the units' values behind them. */
export function weigh(
  traits: Edit,
  { direct, inputs, outputs }: RiskWeights,
): { odds: number; units: number[] } {
  const sums = outputs.map(() => 0);
  let score = 0;
  for (const trait of traits) {
    score += direct[trait] ?? 0;
    inputs[trait]?.forEach((weight, unit) => (sums[unit]! += weight));
  }
  const units = sums.map((sum) => Math.max(0, sum));
  return {
    odds: Math.exp(units.reduce((total, value, unit) => total + value * outputs[unit]!, score)),
    units,
  };
}

/** The odds that any of the edits changes the meaning. */
export function riskOf(edits: Edit[], weights: RiskWeights): number {
  return edits.reduce((sum, traits) => sum + weigh(traits, weights).odds, 0);
}
