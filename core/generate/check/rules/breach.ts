import type { Comparison } from '../comparison';
import { lexicon } from '../lexicon';
import { isExact, isTerm } from '../token';
import { changesNegation } from './negation';
import { cutsUnit, dropsCondition, dropsQualifier } from './qualifiers';
import { putsRival, tradesPlaces } from './reversals';

export type Breach = 'number' | 'name' | 'strays' | 'negation' | 'overstated' | 'reversed';

/** What stops a claim however harmless the rest of it looks. */
export function breach(comparison: Comparison): Breach | null {
  const { claim, places, matched } = comparison;
  const added = claim.filter((token, at) => isTerm(token) && places[at] === undefined);
  const exact = added.filter(isExact);
  if (exact.some(({ kind }) => kind === 'number' || kind === 'formula') || recounts(comparison))
    return 'number';
  if (exact.length > 0) return 'name';
  const isUnlisted = added.some(({ kind, key }) => kind === 'word' && !lexicon().known.has(key));
  if (isUnlisted || matched.length < Math.max(1, added.length)) return 'strays';
  if (changesNegation(comparison)) return 'negation';
  if ([dropsQualifier, dropsCondition, cutsUnit].some((rule) => rule(comparison)))
    return 'overstated';
  return tradesPlaces(comparison) || putsRival(comparison) ? 'reversed' : null;
}

/** "One moon", where the source has "two moons". */
function recounts({ claim, source, uses, dropped }: Comparison): boolean {
  return dropped.some((place) => {
    const count = claim[(uses.get(place + 1) ?? 0) - 1];
    return (
      source[place]!.kind === 'number' &&
      count?.kind === 'number' &&
      count.key !== source[place]!.key
    );
  });
}
