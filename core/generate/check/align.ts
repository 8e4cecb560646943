import { stemmer } from 'stemmer';
import { lexicon } from './lexicon';
import { isExact, isTerm, type Token } from './token';

export type Likeness = 'same' | 'derived' | 'substitute' | 'reverse' | 'akin';

/** For each token of a claim, the source's term that it repeats or replaces. */
export type Places = (number | undefined)[];

/** The claim's term at `at` rests on the source's at `place`. */
interface Step {
  at: number;
  place: number;
  cost: number;
  previous?: Step;
}

const PATHS_KEPT = 12;

const MATCH_COSTS: Record<Likeness, number> = {
  same: 0,
  derived: 0.3,
  substitute: 0.7,
  reverse: 0.9,
  akin: 1.3,
};

/** How a word of the claim could stand for one of the source. */
export function likeness(ours: Token, theirs: Token): Likeness | null {
  if (ours.kind === 'quote' || theirs.kind === 'quote')
    return ours.word === theirs.word ? 'same' : null;
  if (ours.key === theirs.key) return 'same';
  if (![ours, theirs].every(({ kind }) => kind === 'word' || kind === 'name')) return null;
  const { substitutes } = lexicon();
  if (ours.kind === 'name' && theirs.kind === 'name' && ours.key[0] !== theirs.key[0]) return null;
  if (substitutes.get(theirs.key)?.has(ours.key)) return 'substitute';
  if (substitutes.get(ours.key)?.has(theirs.key)) return 'reverse';
  if (ours.key.slice(0, 3) !== theirs.key.slice(0, 3)) return null;
  if (stemmer(ours.word) === stemmer(theirs.word)) return 'derived';
  const [short, long] = [ours.key, theirs.key].sort((a, b) => a.length - b.length);
  return short!.length > 3 && long!.startsWith(short!) && !long!.endsWith('less') ? 'akin' : null;
}

/** Reads a claim as a walk through its source, by the way that has the fewest jumps and new words. */
export function align(claim: Token[], source: Token[]): Places {
  let count = 0;
  const ranks = source.map((token) => (isTerm(token) ? ++count : count));

  const jumpCost = (from: Step, at: number, place: number): number => {
    const [left, landed] = [source[from.place], source[place]!];
    if (!left) return landed.sentence === 0 ? 0.3 : 0;
    const step = ranks[place]! - ranks[from.place]!;
    const sentences = Math.abs(landed.sentence - left.sentence);
    const isNewClause = claim[at]!.clause !== claim[from.at]!.clause;
    const isNext = step === 1 && left.sentence > 0;
    if (isNewClause)
      return isNext ? 0 : sentences > 0 ? 1.4 + 0.1 * sentences : step > 0 ? 0.3 : 0.6;
    if (sentences > 0) return 2 + 0.1 * sentences;
    const crossing = landed.clause === left.clause ? 0 : 0.3;
    return crossing + (isNext ? 0 : step > 0 ? Math.min(1.1, 0.4 + 0.1 * step) : 1.1 - 0.02 * step);
  };

  let paths: Step[] = [{ at: -1, place: -1, cost: 0 }];
  claim.forEach((token, at) => {
    if (!isTerm(token)) return;
    const skipping = paths.map((path) => ({ ...path, cost: path.cost + newWordCost(token) }));
    const matching = matches(claim, at, source).map(({ place, cost }) =>
      paths
        .map((previous) => ({
          at,
          place,
          previous,
          cost: previous.cost + cost + jumpCost(previous, at, place),
        }))
        .reduce((best, step) => (step.cost < best.cost ? step : best)),
    );
    paths = [...matching, ...skipping].sort((a, b) => a.cost - b.cost).slice(0, PATHS_KEPT);
  });

  const places: Places = claim.map(() => undefined);
  for (let step = paths[0]; step?.previous; step = step.previous) places[step.at] = step.place;
  return places;
}

function newWordCost(token: Token): number {
  if (isExact(token)) return 9;
  return token.tag === 'word' ? 5 : 2;
}

function matches(claim: Token[], at: number, source: Token[]): Pick<Step, 'place' | 'cost'>[] {
  const token = claim[at]!;
  const keysBeside = (unit: 'sentence' | 'clause'): Set<string> =>
    new Set(
      claim.filter((other) => other[unit] === token[unit] && isTerm(other)).map(({ key }) => key),
    );
  const beside = { sentence: keysBeside('sentence'), clause: keysBeside('clause') };
  return source.flatMap((other, place) => {
    const match = isTerm(other) && likeness(token, other);
    if (!match) return [];
    const company = (unit: 'sentence' | 'clause'): number =>
      source.filter(
        (near) =>
          near[unit] === other[unit] && near.key !== other.key && beside[unit].has(near.key),
      ).length;
    if (match !== 'same' && (beside.clause.has(other.key) || company('sentence') === 0)) return [];
    const neighbours = [-1, 1].filter(
      (by) => (claim[at + by]?.key ?? '.') === (source[place + by]?.key ?? '.'),
    );
    return {
      place,
      cost: MATCH_COSTS[match] - 0.2 * neighbours.length - 0.1 * Math.min(4, company('clause')),
    };
  });
}
