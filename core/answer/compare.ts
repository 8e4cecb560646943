import type { SqlReader } from '../ports';
import type { Finding } from './cite';
import { ANSWER_WORDS, extract, findingIn } from './extract';
import { understand, type Query } from './query';
import type { Credits } from './ranking/match';
import { rank, type Asker, type Ranked } from './ranking/rank';

const SIDES = [
  /\bdifferences? between (.+?) (?:and|vs|or) (.+)$/,
  /^how (?:is|are|do|does) (.+?) differ(?:ent)? (?:from|than|to) (.+)$/,
  /^how (?:are|do) (.+?) and (.+?) (?:(?:alike|the same|similar) and )?differ(?:ent)?$/,
  /^compare (?:and contrast )?(.+?) (?:and|with|to|vs) (.+)$/,
  /^(?:what (?:is|are) )?(.+?) (?:vs|versus) (.+?)(?: (?:what is the )?differences?)?$/,
  /^(.+?) (?:and|or) (.+?) (?:what is the )?differences?$/,
];

/** The two things that a question compares, or none. */
export function sidesOf({ kind, text }: Query): string[] {
  return (
    (kind === 'compare' && SIDES.map((pattern) => pattern.exec(text)?.slice(1)).find(Boolean)) || []
  );
}

/** For how many sides the most telling word is in one of these lines. */
function sidesIn({ terms }: Query, sides: string[], lines: Credits[]): number {
  return sides.filter((side) => {
    const [telling] = terms
      .filter(({ word }) => side.split(' ').includes(word))
      .sort((a, b) => b.weight - a.weight);
    return !telling || lines.some((credits) => credits[terms.indexOf(telling)]! > 0);
  }).length;
}

async function define(db: SqlReader, names: string[], asker: Asker): Promise<Finding | null> {
  for (const name of names) {
    const query = await understand(db, `what is ${name}`);
    const [best] = await rank(db, query, asker);
    if (!best?.answers || !best.teaches) continue;
    return findingIn(best, query, ANSWER_WORDS / 2);
  }
  return null;
}

/** A passage for each side, or none unless both are found. */
async function findSides(
  db: SqlReader,
  [left = '', right = '']: string[],
  asker: Asker,
): Promise<Finding[]> {
  // In "plant vs animal cells" the last word belongs to both.
  const shared = left.includes(' ') ? undefined : /^(?!an? |the )\S+( .+)$/.exec(right)?.[1];
  const first = await define(db, shared ? [left + shared, left] : [left], asker);
  const second = first && (await define(db, [right], asker));
  if (!first || !second) return [];
  return first.id === second.id
    ? [{ id: first.id, quote: ({ text }) => extract(text) }]
    : [first, second];
}

/** One passage that is about both sides, or else one for each, or else one on a side that mentions the other. */
export async function compare(
  db: SqlReader,
  query: Query,
  answering: Ranked[],
  asker: Asker,
): Promise<Finding[]> {
  const sides = sidesOf(query);
  const taught = ({ card, match }: Ranked): number =>
    sidesIn(query, sides, [
      match.topic,
      match.explains,
      ...match.asked
        .filter((_, at) => card.asked[at]!.kind === 'compare')
        .map(({ credits }) => credits),
    ]);
  const both = answering.find(
    (passage) => taught(passage) === 2 || (passage.isTopic && passage.teaches),
  );
  if (both) return [findingIn(both, query)];
  const each = await findSides(db, sides, asker);
  const one = answering.find(
    (passage) => taught(passage) > 0 && sidesIn(query, sides, [passage.match.found]) === 2,
  );
  return each.length === 0 && one ? [findingIn(one, query)] : each;
}
