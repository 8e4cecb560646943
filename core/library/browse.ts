import type { GradeBand, LibrarySubject } from '@chalkpack/schemas/school';
import type { SqlReader, SqlValue } from '../ports';
import { fitFor, selectPassages, type Passage } from './passage';

/** A part of the library. `reader` is the student's own band, which decides what is kept back. */
export interface Shelf {
  reader: GradeBand;
  subject?: LibrarySubject;
  grade?: GradeBand;
  unit?: string;
  kind?: Passage['kind'];
}

export interface Page {
  offset: number;
  limit: number;
}

export interface ShelfCount {
  subject: LibrarySubject;
  grade: GradeBand;
  count: number;
}

export interface Unit extends ShelfCount {
  unit: string;
}

const FILTERS = ['subject', 'grade', 'unit', 'kind'] as const;

export function onShelf(shelf: Shelf): { where: string; params: SqlValue[] } {
  const used = FILTERS.filter((column) => shelf[column] !== undefined);
  return {
    where: [fitFor(shelf.reader), ...used.map((column) => `${column} = ?`)].join(' AND '),
    params: used.map((column) => shelf[column]!),
  };
}

/** How many passages there are for each subject and grade that has any. */
export function countPassages(db: SqlReader, shelf: Shelf): Promise<ShelfCount[]> {
  const { where, params } = onShelf(shelf);
  return db.all(
    `SELECT subject, grade, count(*) AS count FROM passages WHERE ${where} GROUP BY subject, grade`,
    params,
  );
}

/** Units in the order of the pack: lessons, then short entries, then outside text. */
export function listUnits(db: SqlReader, shelf: Shelf): Promise<Unit[]> {
  const { where, params } = onShelf(shelf);
  return db.all(
    `SELECT subject, grade, unit, count(*) AS count FROM passages WHERE ${where}
     GROUP BY subject, grade, unit ORDER BY min(number)`,
    params,
  );
}

export function listPassages(db: SqlReader, shelf: Shelf, page: Page): Promise<Passage[]> {
  const { where, params } = onShelf(shelf);
  return selectPassages(
    db,
    `WHERE number IN (SELECT number FROM passages WHERE ${where} ORDER BY number LIMIT ? OFFSET ?)
     ORDER BY number`,
    [...params, page.limit, page.offset],
  );
}

/** The next passage of the same unit, if there is one. */
export async function passageAfter(
  db: SqlReader,
  { id, subject, grade, unit }: Passage,
  reader: GradeBand,
): Promise<Passage | undefined> {
  const { where, params } = onShelf({ reader, subject, grade, unit });
  const [next] = await selectPassages(
    db,
    `WHERE number = (SELECT min(number) FROM passages
       WHERE ${where} AND number > (SELECT number FROM passages WHERE id = ?))`,
    [...params, id],
  );
  return next;
}
