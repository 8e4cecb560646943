import type { Comparison } from '../comparison';
import { areRivals } from '../lexicon';
import { isFact, isPointer, isTerm, type Token } from '../token';
import { edit, fateOf, lookOf, mix, upTo, type Edit } from './edit';
import { isBreak, moveOf, reach } from '../gaps';

/**
 * Each term whose companions in the claim stand nearer, in the source, to another term like it:
 * "veins carry blood away from the heart", where the source says that of arteries.
 */
export function rivalEdits(comparison: Comparison): Edit[] {
  const { claim, source, places, matched, keys, titleKeys } = comparison;
  const facts = [...source.keys()].filter(
    (place) => isFact(source[place]!) && source[place]!.sentence > 0,
  );
  const placesOf = (key: string): number[] => facts.filter((place) => source[place]!.key === key);
  const opensClause = (place: number): boolean => isBreak(reach(source, place, -1));

  return matched.flatMap((at) => {
    const mates = companions(comparison, at).map((other) => places[other]!);
    if (mates.length === 0) return [];
    const own = source[places[at]!]!;
    const homes = placesOf(own.key);
    const remoteness = (from: number[]): number =>
      mates.reduce(
        (sum, mate) =>
          sum + Math.log(Math.min(99, ...from.map((place) => distance(source, place, mate)))),
        0,
      ) / mates.length;
    const parallels = (place: number): number =>
      Math.max(0, ...homes.map((home) => sharedNeighbours(source, home, place)));
    const taken = matched
      .filter(
        (other) => claim[other]!.clause === claim[at]!.clause || mates.includes(places[other]!),
      )
      .map((other) => keys[other]);

    const [best] = facts
      .flatMap((place) => {
        const { key, kind } = source[place]!;
        if (taken.includes(key)) return [];
        const kinship =
          2 * Number(kind !== 'word' && kind === own.kind) +
          2 * Number(areRivals(key, own.key)) +
          upTo(2, parallels(place)) +
          Number(opensClause(place) && homes.some(opensClause)) +
          Number(titleKeys.has(key) && titleKeys.has(own.key));
        const lead = kinship && remoteness(homes) - remoteness(placesOf(key));
        return lead > 0 ? { place, kinship, lead, score: lead + 0.3 * kinship } : [];
      })
      .sort((a, b) => b.score - a.score);
    if (!best) return [];

    const [rival, mate] = [source[best.place]!, source[mates[0]!]!];
    const sentencesAway = ({ sentence }: Token): number =>
      Math.max(-2, upTo(1, sentence - mate.sentence));
    const traits = {
      lead: upTo(6, 3 * best.lead),
      kinship: upTo(4, best.kinship),
      both: mix(upTo(3, 1.5 * best.lead), upTo(4, best.kinship)),
      parallels: upTo(3, parallels(best.place)),
      opens: mix(opensClause(best.place), homes.some(opensClause), isBreak(reach(claim, at, -1))),
      looks: mix(lookOf(rival), lookOf(own)),
      title: mix(titleKeys.has(rival.key), titleKeys.has(own.key)),
      fate: fateOf(comparison, best.place, at),
      listed: areRivals(rival.key, own.key),
      remoteness: upTo(6, 1.5 * remoteness(homes)),
      mates: upTo(4, mates.length),
      pronoun: source.some(
        (token) =>
          isPointer(token) && mates.some((place) => source[place]!.clause === token.clause),
      ),
      ownSentence: sentencesAway(own),
      itsSentence: rival.clause === mate.clause ? 'clause' : sentencesAway(rival),
      article: rival.followsArticle,
    };
    return [edit('rival', traits)];
  });
}

/** The facts that a claim ties to a term, but for those that came from the source in one piece with it. */
function companions({ claim, source, places, matched, keys }: Comparison, at: number): number[] {
  const token = claim[at]!;
  if (!isFact(token) || token.part === 'preposition') return [];
  const follows = (left: number = -1, right: number = -1): boolean =>
    moveOf(source, places[left], places[right]) === 'next' &&
    claim[left]!.sentence === claim[right]!.sentence &&
    (claim[left]!.clause === claim[right]!.clause) ===
      (source[places[left]!]!.clause === source[places[right]!]!.clause);
  let [first, last] = [matched.indexOf(at), matched.indexOf(at)];
  while (follows(matched[first - 1], matched[first])) first--;
  while (follows(matched[last], matched[last + 1])) last++;
  if (last - first > 2) return [];

  // A short clause such as "In 1492," belongs to the next.
  const isShort =
    claim.filter((other) => other.clause === token.clause && isTerm(other)).length <= 2;
  return matched.filter((other, n) => {
    const { clause, sentence } = claim[other]!;
    const isTied = clause === token.clause || (isShort && clause === token.clause + 1);
    return (
      (n < first || n > last) &&
      isTied &&
      sentence === token.sentence &&
      isFact(claim[other]!) &&
      keys[other] !== keys[at]
    );
  });
}

/** A later sentence is far, since a pronoun never points to one. */
function distance(source: Token[], from: number, to: number): number {
  const [one, other] = [source[from]!, source[to]!];
  return (
    Math.abs(from - to) +
    3 * Math.abs(one.clause - other.clause) +
    2 * Math.abs(one.sentence - other.sentence) +
    12 * Number(one.sentence > other.sentence)
  );
}

function sharedNeighbours(source: Token[], one: number, other: number): number {
  return [-2, -1, 1, 2].filter((by) => {
    const neighbour = source[one + by];
    return neighbour && neighbour.kind !== 'pause' && neighbour.key === source[other + by]?.key;
  }).length;
}
