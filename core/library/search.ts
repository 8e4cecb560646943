import type { SqlReader } from '../ports';
import { onShelf, type Page, type Shelf } from './browse';
import { getPassages, type Passage } from './passage';
import { termsOf } from './terms';

/** A text with the parts that matched. `end` is the first character left out. */
export interface Highlighted {
  text: string;
  ranges: { start: number; end: number }[];
}

export interface SearchHit {
  passage: Passage;
  title: Highlighted;
  /** The part of the body around its first match. */
  excerpt: Highlighted;
}

function highlight(text: string, terms: string[]): Highlighted {
  const ranges = [...text.matchAll(/[\p{L}\p{M}\p{N}]+/gu)]
    .filter(([word]) => termsOf(word).some((term) => terms.includes(term)))
    .map(({ 0: word, index }) => ({ start: index, end: index + word.length }));
  return { text, ranges };
}

/** Passages that hold every word of `query`. An exact title comes first. */
export async function searchLibrary(
  db: SqlReader,
  query: string,
  shelf: Shelf,
  page: Page,
): Promise<SearchHit[]> {
  const terms = termsOf(query.slice(0, 200));
  if (terms.length === 0) return [];
  const { where, params } = onShelf(shelf);
  const rows = await db.all<{ id: string }>(
    `SELECT id FROM passage_index JOIN passages ON number = passage_index.rowid
     WHERE passage_index MATCH ? AND ${where}
     ORDER BY topic = ? DESC, bm25(passage_index, 8, 3, 1) LIMIT ? OFFSET ?`,
    [
      `${terms.map((term) => `"${term}"`).join(' ')}*`,
      ...params,
      terms.join(' '),
      page.limit,
      page.offset,
    ],
  );
  const passages = await getPassages(
    db,
    rows.map(({ id }) => id),
    shelf.reader,
  );
  return passages.map((passage) => ({
    passage,
    title: highlight(passage.title, terms),
    excerpt: highlight(passage.text.slice(0, 160), terms),
  }));
}
