import { isSmall } from '../../library/terms';
import type { Query } from '../query';
import type { Match } from './match';

const CONTENDERS = 6;

/** How much of another passage's odds count for one that mentions its name, or else against it. */
const SAY = 0.5;

/** In log odds. Further behind the best, a passage mentions the answer only in passing. */
const FAR_BEHIND = 2;

interface Contender {
  match: Match;
  odds: number;
  forAnyone: number;
}

/** The names that a passage would give as its answer: those that the question does not hold. */
function proposals({ given }: Query, { names }: Match): string[][] {
  return names
    .map(({ terms }) => terms.filter((term) => !isSmall(term) && !given.has(term)))
    .filter((terms) => terms.length > 0);
}

/**
 * A description fits neighbouring topics almost as well as its own, so a passage is only as sure
 * as its lead over those that would answer otherwise. Gives the contenders' log odds.
 */
export function weighTogether<T extends Contender>(query: Query, passages: T[]): Map<T, number> {
  const top = [...passages].sort((a, b) => b.odds - a.odds).slice(0, CONTENDERS);
  const [best] = top;
  if (!best) return new Map();
  const proposed = top.map(({ match }) => proposals(query, match));
  // The asker's band tells rivals apart, but makes it no likelier that the library has no answer.
  const noAnswer = Math.exp(best.odds - best.forAnyone);
  const weigh = (passage: T): number => {
    const said = new Set(passage.match.sentences.flatMap(({ terms }) => terms));
    const odds = { for: Math.exp(passage.odds), against: noAnswer };
    top.forEach((other, at) => {
      const agrees = proposed[at]!.some((name) => name.every((term) => said.has(term)));
      if (other !== passage) odds[agrees ? 'for' : 'against'] += SAY * Math.exp(other.odds);
    });
    return Math.log(odds.for / odds.against);
  };
  const close = top.filter(({ odds }) => odds > best.odds - FAR_BEHIND);
  return new Map(close.map((passage) => [passage, weigh(passage)]));
}
