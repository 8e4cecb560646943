import type { Random } from '@chalkpack/core/ports';
import { hash } from 'node:crypto';

/** The same numbers for the same seed. */
export function seededRandom(seed: number): Random {
  let draws = 0;
  return () => hash('md5', `${seed}:${draws++}`, 'buffer').readUInt32LE() / 2 ** 32;
}
