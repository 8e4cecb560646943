import type { SqlReader } from '../ports';
import { onShelf, type Page, type Shelf } from './browse';
import { excerptOf, highlight, type Highlighted } from './highlight';
import { getPassages, type Passage } from './passage';
import { compoundAt, isSmall, keyOf, stemOf, wordsOf } from './terms';
import { matchAny } from './vocabulary';

export type { Highlighted };

const MOST_WORDS = 12;
const COMPLETIONS = 12;

export interface SearchHit {
  passage: Passage;
  title: Highlighted;
  /** The part of the body around its first match. */
  excerpt: Highlighted;
}

interface Form {
  stem: string;
  term: string;
}

/** Every stem that shares a term with one of these. */
function formsOf(db: SqlReader, stems: string[]): Promise<Form[]> {
  return db.all(
    `SELECT stem, term FROM vocabulary WHERE lessons + articles > 0 AND term IN
       (SELECT term FROM vocabulary WHERE stem IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(stems)],
  );
}

function completionsOf(db: SqlReader, start: string): Promise<Form[]> {
  return db.all(
    `SELECT stem, term FROM vocabulary WHERE word >= ?1 AND word < ?1 || '~' AND lessons + articles > 0
     ORDER BY lessons DESC, articles DESC LIMIT ${COMPLETIONS}`,
    [start],
  );
}

/**
 * Passages that hold every word of `query`, whose last word may be unfinished. An exact title comes
 * first, then whole words before completed ones, and lessons before outside text.
 */
export async function searchLibrary(
  db: SqlReader,
  query: string,
  shelf: Shelf,
  page: Page,
): Promise<SearchHit[]> {
  const typed = wordsOf(query.slice(0, 300)).slice(0, MOST_WORDS);
  const words = typed.every(isSmall) ? typed : typed.filter((word) => !isSmall(word));
  if (words.length === 0) return [];

  const stems = words.map(stemOf);
  const compound = typed.length === 2 && compoundAt(typed, 0);
  const joined = compound ? [stemOf(compound)] : [];
  const [forms, completions] = await Promise.all([
    formsOf(db, stems),
    isSmall(typed.at(-1)!) || !/\p{L}{2}$/u.test(query) ? [] : completionsOf(db, words.at(-1)!),
  ]);
  const terms = stems.map((stem) => forms.find((form) => form.stem === stem)?.term ?? stem);
  const whole = terms.map((term) => matchAny([term]));
  const completed = [
    ...whole.slice(0, -1),
    matchAny([terms.at(-1)!, ...completions.map(({ term }) => term)]),
  ];

  // Nearly every passage holds "the", so small words alone are looked for in titles.
  const expression = (needed: string[]): string =>
    [
      `${words.every(isSmall) ? 'names: ' : ''}(${needed.join(' AND ')})`,
      ...joined.map((term) => matchAny([term])),
    ].join(' OR ');
  const inIndex = (index: string, tier: number): string =>
    `SELECT rowid AS number, ${tier} AS tier, bm25(${index}, 12, 3, 1) AS score,
       rowid IN (SELECT rowid FROM ${index}(?2)) AS isWhole,
       rowid IN (SELECT rowid FROM ${index}(?3)) AS isNamed
     FROM ${index}(?1)`;
  const { where, params } = onShelf(shelf);
  const rows = await db.all<{ id: string }>(
    `SELECT id, title = ?4 COLLATE NOCASE AS isTitle
     FROM (${inIndex('lesson_index', 1)} UNION ALL ${inIndex('article_index', 2)})
     CROSS JOIN passages USING (number) WHERE ${where}
     ORDER BY isTitle DESC, isNamed DESC, isWhole DESC, tier, isNamed AND grade = ? DESC, score, number
     LIMIT ? OFFSET ?`,
    [
      expression(completed),
      expression(whole),
      `names: ${matchAny([keyOf(terms), ...joined.map((term) => keyOf([term]))])}`,
      query.trim().slice(0, 300),
      ...params,
      shelf.reader,
      page.limit,
      page.offset,
    ],
  );

  const marked = new Set([
    ...stems,
    ...joined,
    ...[...forms, ...completions].map(({ stem }) => stem),
  ]);
  const passages = await getPassages(
    db,
    rows.map(({ id }) => id),
    shelf.reader,
  );
  return passages.map((passage) => ({
    passage,
    title: highlight(passage.title, marked),
    excerpt: excerptOf(passage.text, marked),
  }));
}
