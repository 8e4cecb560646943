import type { Random } from '../ports';
import { shuffled } from '../random';
import { plural } from '../text/amounts';

export const SMALLEST_GROUP = 2;

export interface Split {
  by: 'size' | 'number';
  value: number;
}

/** Largest first, and differing by at most one. Null when someone would be left alone. */
export function groupSizes(students: number, { by, value }: Split): number[] | null {
  const groups = by === 'number' ? value : groupsOfSize(students, value);
  const size = Math.floor(students / groups);
  if (groups < 1 || size < SMALLEST_GROUP) return null;
  return Array.from({ length: groups }, (_, index) => size + (index < students % groups ? 1 : 0));
}

/** Leftovers join a group each, unless they outnumber the groups. */
function groupsOfSize(students: number, size: number): number {
  const full = Math.floor(students / size);
  return students % size > full ? full + 1 : full;
}

export function dealGroups<Member>(
  random: Random,
  members: readonly Member[],
  sizes: readonly number[],
): Member[][] {
  const deck = shuffled(random, members);
  return sizes.map((size) => deck.splice(0, size));
}

/** "1 group of 3 and 2 groups of 2". */
export function describeSizes(sizes: readonly number[]): string {
  return [...new Set(sizes)]
    .map((size) => `${plural(sizes.filter((other) => other === size).length, 'group')} of ${size}`)
    .join(' and ');
}
