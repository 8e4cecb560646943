import type { GradeBand } from '@chalkpack/schemas/school';
import type { Card } from '../library/card';
import { fitFor, type Passage } from '../library/passage';
import { isSmall } from '../library/terms';
import { matchAny } from '../library/vocabulary';
import type { SqlReader } from '../ports';
import type { Query, QueryTerm } from './query';

/** `scored` bounds how many passages one search may score, and so its time, in a library of any size. */
const COLLECTIONS = {
  lessons: { index: 'lesson_index', scored: 700, kept: 24 },
  articles: { index: 'article_index', scored: 1200, kept: 20 },
};

const FEW_TERMS = 4;

export type Collection = keyof typeof COLLECTIONS;

export interface Candidate extends Pick<Passage, 'id' | 'kind' | 'subject' | 'grade'> {
  card: Card;
}

/** A word that the collection lacks is searched for by its relatives. */
function searchTerms(term: QueryTerm, collection: Collection): string[] {
  return term[collection] > 0 ? term.spellings : [...term.credits.keys()].slice(-3);
}

/** A passage must hold one of the rarer terms, or two of the others. Then all count in its score. */
function expression(query: Query, collection: Collection): string {
  const { terms } = query;
  const any = (some: QueryTerm[]): string =>
    matchAny(some.flatMap((term) => searchTerms(term, collection)));
  const key = matchAny([query.key]);
  const small = terms.filter(({ term }) => isSmall(term));
  if (small.length > 0)
    return `${key} OR names: (${small.map((term) => any([term])).join(' AND ')})`;

  const byRarity = [...terms].sort((a, b) => a[collection] - b[collection]);
  let room = COLLECTIONS[collection].scored;
  const rare = byRarity.filter((term) => (room -= term[collection]) >= 0);
  const [next, ...others] = byRarity.slice(rare.length, rare.length + 6);
  if (!next) return `${key} OR ${any(rare)}`;
  if (rare.length === 0) {
    return others.length > 0
      ? `${key} OR ${any([next])} AND ${any(others)}`
      : `${key} OR names: ${any([next])}`;
  }
  return `${key} OR ${any(rare)} OR ${any([...rare, next])} AND ${any(others.length > 0 ? others : rare)}`;
}

/** "Which gas do leaves take in" has too few words to find "carbon dioxide" without the gases. */
function orMembers({ terms }: Query, collection: Collection): string {
  const members = terms.flatMap((term) => term.members);
  const others = terms.filter((term) => term.members.length === 0);
  if (collection !== 'lessons' || terms.length > FEW_TERMS || members.length === 0) return '';
  return ` OR ${[members, ...others.map(({ spellings }) => spellings)].map(matchAny).join(' AND ')}`;
}

export async function findCandidates(
  db: SqlReader,
  query: Query,
  collection: Collection,
  band: GradeBand,
): Promise<Candidate[]> {
  if (query.terms.length === 0) return [];
  const { index, kept } = COLLECTIONS[collection];
  const rows = await db.all<Omit<Candidate, 'card'> & { card: string }>(
    `SELECT id, kind, subject, grade, card FROM (
       SELECT rowid AS number, bm25(${index}, 3, 1.5, 1) AS score FROM ${index}(?) ORDER BY score LIMIT ${kept}
     ) CROSS JOIN passages USING (number) WHERE ${fitFor(band)}`,
    [expression(query, collection) + orMembers(query, collection)],
  );
  return rows.map((row) => ({ ...row, card: JSON.parse(row.card) as Card }));
}
