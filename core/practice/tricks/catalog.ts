import { ADDING } from './adding';
import { DIVIDING } from './dividing';
import { MULTIPLYING } from './multiplying';
import { SQUARES } from './squares';
import { SUBTRACTING } from './subtracting';
import type { Trick } from './trick';

/** Easiest first. */
export const TRICK_GROUPS = [
  { title: 'Adding', tricks: ADDING },
  { title: 'Subtracting', tricks: SUBTRACTING },
  { title: 'Multiplying', tricks: MULTIPLYING },
  { title: 'Dividing and percents', tricks: DIVIDING },
  { title: 'Big numbers and squares', tricks: SQUARES },
];

export const TRICKS = TRICK_GROUPS.flatMap(({ tricks }) => tricks);

export function trickById(id: string): Trick {
  return TRICKS.find((trick) => trick.id === id)!;
}
