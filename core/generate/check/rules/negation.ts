import type { Comparison } from '../comparison';
import { reach } from '../gaps';
import { isDenial, isNegation, isTerm } from '../token';

/** Words for which "not" and their opposite will do. */
const TURNABLE = [
  'few',
  'little',
  'different',
  'same',
  'out',
  'free',
  'fake',
  'failure',
  'otherwise',
];

export function changesNegation(comparison: Comparison): boolean {
  const { claim, source, places, matched, drawnOn, dropped } = comparison;
  if (!claim.some(isNegation)) {
    const addsDenial = claim.some(
      (token, at) => isTerm(token) && places[at] === undefined && isDenial(token),
    );
    return !addsDenial && repeatsWhatIsDenied(comparison);
  }
  return !(
    drawnOn.some((place) => isNegation(source[place]!)) ||
    dropped.some((place) => isDenial(source[place]!) || TURNABLE.includes(source[place]!.word)) ||
    matched.some((at) => isDenial(source[places[at]!]!) && !isDenial(claim[at]!))
  );
}

function repeatsWhatIsDenied({ source, uses, drawnOn }: Comparison): boolean {
  return drawnOn.some((place) => {
    if (!isNegation(source[place]!)) return false;
    const { end } = reach(source, place, 1);
    const denied = source[end];
    const { clause } = source[source[place + 1]!.tag === 'because' ? place + 1 : place]!;
    if (!uses.has(end) || denied?.clause !== clause) return false;
    // The same word may be affirmed elsewhere in the sentence.
    return !source.some(
      (other) => other !== denied && other.key === denied.key && other.sentence === denied.sentence,
    );
  });
}
