import type { PracticeDay } from '@chalkpack/schemas/records/practice';

export type Tally = Pick<PracticeDay, 'attempts' | 'correct'>;

export function totalOf(tallies: readonly Tally[]): Tally {
  return {
    attempts: tallies.reduce((sum, { attempts }) => sum + attempts, 0),
    correct: tallies.reduce((sum, { correct }) => sum + correct, 0),
  };
}

/** "83%", or a dash before any answer. Only a clean sheet is 100%. */
export function accuracyOf({ attempts, correct }: Tally): string {
  if (attempts === 0) return '–';
  return `${correct === attempts ? 100 : Math.min(99, Math.round((100 * correct) / attempts))}%`;
}

export function countDays(days: readonly PracticeDay[]): number {
  return new Set(days.map(({ date }) => date)).size;
}

/** Finishing a round always earns one. */
export function starsFor({ attempts, correct }: Tally): 1 | 2 | 3 {
  return correct >= 0.9 * attempts ? 3 : correct >= 0.6 * attempts ? 2 : 1;
}
