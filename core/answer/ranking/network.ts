/** One hidden layer. `inputs` holds each feature's weight in each unit. */
export interface Network {
  inputs: Record<string, number[]>;
  biases: number[];
  outputs: number[];
  bias: number;
}

export type Features = Record<string, number>;

/** Adds features to the units' sums, so that those of a question are weighed once for all passages. */
export function feed({ inputs }: Network, start: number[], features: Features): number[] {
  const sums = [...start];
  for (const name in features) {
    const value = features[name]!;
    if (value === 0) continue;
    const weights = inputs[name]!;
    for (let unit = 0; unit < sums.length; unit++) sums[unit]! += value * weights[unit]!;
  }
  return sums;
}

/** The log of the odds that the passage answers the question. */
export function logOdds({ outputs, bias }: Network, sums: number[]): number {
  return sums.reduce((total, sum, unit) => total + outputs[unit]! * Math.tanh(sum), bias);
}
