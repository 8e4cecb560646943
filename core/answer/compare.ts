import type { SqlReader } from '../ports';
import type { Finding } from './cite';
import { ANSWER_WORDS, extract, leadingSentence } from './extract';
import { understand, type Query } from './query';
import { rank, type Asker } from './ranking/rank';

const SIDES = [
  /\bdifferences? between (.+?) (?:and|vs|or) (.+)$/,
  /^how (?:is|are|do|does) (.+?) differ(?:ent)? (?:from|than|to) (.+)$/,
  /^how (?:are|do) (.+?) and (.+?) (?:(?:alike|the same|similar) and )?differ(?:ent)?$/,
  /^compare (?:and contrast )?(.+?) (?:and|with|to|vs) (.+)$/,
  /^(?:what (?:is|are) )?(.+?) (?:vs|versus) (.+?)(?: (?:what is the )?differences?)?$/,
  /^(.+?) (?:and|or) (.+?) (?:what is the )?differences?$/,
];

async function define(db: SqlReader, names: string[], asker: Asker): Promise<Finding | null> {
  for (const name of names) {
    const query = await understand(db, `what is ${name}`);
    const [best] = await rank(db, query, asker);
    if (!best?.answers || !best.isComplete) continue;
    const lead = leadingSentence(query, best.match);
    return { id: best.id, quote: ({ text }) => extract(text, lead, ANSWER_WORDS / 2) };
  }
  return null;
}

/** A passage for each side of a comparison, or none unless both are found. */
export async function findSides(db: SqlReader, { text }: Query, asker: Asker): Promise<Finding[] | null> {
  const [, left, right] = SIDES.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  if (!left || !right) return null;
  // In "plant vs animal cells" the last word belongs to both.
  const shared = left.includes(' ') ? undefined : /^(?!an? |the )\S+( .+)$/.exec(right)?.[1];
  const first = await define(db, shared ? [left + shared, left] : [left], asker);
  const second = first && (await define(db, [right], asker));
  if (!first || !second) return [];
  return first.id === second.id ? [{ id: first.id, quote: (passage) => extract(passage.text) }] : [first, second];
}
