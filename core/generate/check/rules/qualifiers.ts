import type { Comparison } from '../comparison';
import { beyond, isBreak, reach } from '../gaps';
import { lexicon } from '../lexicon';
import { isNegation } from '../token';

/** "Rosa Parks gave up her seat", where she "refused to", or "soil is red", where "most" is. */
export function dropsQualifier({
  claim,
  source,
  places,
  uses,
  keys,
  dropped,
}: Comparison): boolean {
  return dropped.some((place) => {
    const { key, tag } = source[place]!;
    const gap = reach(source, place, 1);
    if (!lexicon().qualifiers.has(key) || keys.includes(key) || isBreak(gap) || !uses.has(gap.end))
      return false;
    const isStrayWord =
      !uses.has(reach(source, gap.end, 1).end) && !uses.has(reach(source, place, -1).end);
    if (isStrayWord || source[gap.end]!.tag === tag) return false;
    // "At least 18" may become "18 or older".
    if (key === 'least' && claim[uses.get(gap.end)! + 1]!.tag === 'or') return false;
    const { sentence } = claim[uses.get(gap.end)!]!;
    return !claim.some(
      (token, at) =>
        token.sentence === sentence &&
        places[at] === undefined &&
        (token.tag === tag ||
          (tag === 'hedge' ? token.tag === 'can' : isNegation(token) || token.tag === 'way')),
    );
  });
}

/** "24 centimeters", where the source has "24 cubic centimeters". */
export function cutsUnit({ source, uses, dropped }: Comparison): boolean {
  return dropped.some((place) => {
    const [number, unit] = [uses.get(place - 1), uses.get(place + 1)];
    return /^\d/.test(source[place - 1]!.word) && number !== undefined && unit === number + 1;
  });
}

/** "Ice melts", where the source has "ice melts when it is heated". */
export function dropsCondition({ claim, source, uses, drawnOn }: Comparison): boolean {
  const isUsed = (clause: number): boolean =>
    [...uses.keys()].some((place) => source[place]!.clause === clause);
  return (
    !claim.some(({ tag }) => tag === 'if') &&
    drawnOn.some((place) => {
      if (source[place]!.tag !== 'if' || isUsed(source[place]!.clause)) return false;
      const at = uses.get(beyond(reach(source, place, -1)));
      return at !== undefined && claim[at + 1]!.tag === '.';
    })
  );
}
