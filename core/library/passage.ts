import type { GradeBand, LibrarySubject } from '@chalkpack/schemas/school';
import type { SqlReader, SqlValue } from '../ports';
import { isYoung } from './mature';

export interface Source {
  /** Who wrote it, such as "Chalkpack lessons (model-written)". */
  name: string;
  licence: string;
  licenceUrl: string | null;
  /** The original's address, for outside text. */
  url: string | null;
}

export interface Passage {
  /** Stays the same from one pack to the next. */
  id: string;
  /** A lesson answers questions, an entry says what a thing is, an article is outside text. */
  kind: 'lesson' | 'entry' | 'article';
  subject: LibrarySubject;
  grade: GradeBand;
  unit: string;
  title: string;
  /** Markdown. A term that the passage defines is in bold. */
  body: string;
  /** The body as plain text. */
  text: string;
  /** Ways that a student would ask for it. */
  questions: string[];
  source: Source;
}

type PassageRow = Omit<Passage, 'text' | 'questions' | 'source'> & Source & { questions: string };

/** Drops the bold marks and the backslashes that keep other signs from being read as Markdown. */
export function plainText(markdown: string): string {
  return markdown.replace(/\\([^\w\s]|_)|\*\*/g, '$1');
}

export function lines(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

/** A SQL condition on `passages` that keeps mature topics from readers in grades K to 5. */
export function fitFor(reader: GradeBand): string {
  return isYoung(reader) ? 'mature = 0' : '1';
}

/** `rest` is the SQL that follows `FROM passages`. */
export async function selectPassages(
  db: SqlReader,
  rest: string,
  params: SqlValue[] = [],
): Promise<Passage[]> {
  const rows = await db.all<PassageRow>(
    `SELECT id, kind, subject, grade, unit, title, body, questions, url, name, licence, licenceUrl
     FROM passages JOIN sources USING (source) ${rest}`,
    params,
  );
  return rows.map(({ name, licence, licenceUrl, url, questions, ...row }) => ({
    ...row,
    text: plainText(row.body),
    questions: lines(questions),
    source: { name, licence, licenceUrl, url },
  }));
}

/** The passages with these ids, in the same order, without any that are gone or unfit for `reader`. */
export async function getPassages(
  db: SqlReader,
  ids: string[],
  reader: GradeBand,
): Promise<Passage[]> {
  const marks = ids.map(() => '?').join();
  const found = await selectPassages(db, `WHERE id IN (${marks}) AND ${fitFor(reader)}`, ids);
  return found.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function getPassage(
  db: SqlReader,
  id: string,
  reader: GradeBand,
): Promise<Passage | null> {
  return (await getPassages(db, [id], reader))[0] ?? null;
}
