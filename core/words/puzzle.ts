import type { SqlReader } from '../ports';
import { Refusal } from '../refusal';
import { plural } from '../text/amounts';
import { fold } from '../text/fold';

const LETTER_LIMIT = 30;
const SHORTEST_EXTRA = 3;

export interface Matches {
  /** The first of them, commonest first. */
  words: string[];
  count: number;
}

export interface PuzzleAnswer extends Matches {
  kind: 'pattern' | 'anagram';
  /** With anagrams, the words that use only some of the letters, longest first. */
  shorter: Matches;
}

const NO_MATCHES: Matches = { words: [], count: 0 };

/**
 * Words that fit a pattern with `?` for each blank. Each available letter fills at most one blank.
 * Letters with no blanks to fill give their anagrams.
 */
export async function solvePuzzle(
  db: SqlReader,
  typed: { pattern: string; letters: string },
  limit: number,
): Promise<PuzzleAnswer> {
  const pattern = readLetters(typed.pattern.trim().replace(/[_*.]/g, '?').replace(/…/g, '???'));
  const letters = readLetters(typed.letters.replace(/\./g, ''));
  const blanks = countOf('?', pattern);

  if (blanks === 0) {
    if (pattern && letters) {
      throw new Refusal('Put a ? in the pattern for each blank that your letters should fill.');
    }
    return findAnagrams(db, pattern || letters, limit);
  }
  if (letters && letters.length < blanks) {
    throw new Refusal(
      `The pattern has ${blanks} blanks, but you have only ${plural(letters.length, 'letter')}. Add more letters, or clear them to allow any.`,
    );
  }
  const conditions = [`size = ${pattern.length}`, `word GLOB '${pattern}'`];
  if (letters) conditions.push(madeFrom(pattern.replaceAll('?', '') + letters));
  return { kind: 'pattern', ...(await findMatches(db, conditions, limit)), shorter: NO_MATCHES };
}

/** Whether a game may accept this as a word. */
export async function isPlayable(db: SqlReader, word: string): Promise<boolean> {
  const rows = await db.all('SELECT 1 FROM word_puzzles WHERE size = length(?1) AND word = ?1', [
    fold(word),
  ]);
  return rows.length > 0;
}

/** Only a to z and `?` come out, which is what lets them be written into a query. */
function readLetters(text: string): string {
  const letters = fold(text).replace(/[\s,;'-]/g, '');
  if (/[^a-z?]/.test(letters)) throw new Refusal('Use only letters, and ? for a blank.');
  if (letters.length > LETTER_LIMIT) throw new Refusal(`Use at most ${LETTER_LIMIT} letters.`);
  return letters;
}

async function findAnagrams(db: SqlReader, letters: string, limit: number): Promise<PuzzleAnswer> {
  if (letters === '') return { kind: 'anagram', ...NO_MATCHES, shorter: NO_MATCHES };
  const fromLetters = madeFrom(letters);
  const size = letters.length;
  const [whole, shorter] = await Promise.all([
    findMatches(db, [`size = ${size}`, fromLetters], limit),
    findMatches(db, [`size >= ${SHORTEST_EXTRA}`, `size < ${size}`, fromLetters], limit),
  ]);
  return { kind: 'anagram', ...whole, shorter };
}

/** The condition that a word uses no letter more often than `pool` has it. A `?` is any letter. */
function madeFrom(pool: string): string {
  const wild = countOf('?', pool);
  const distinct = [...new Set(pool.replaceAll('?', ''))];
  const atMost = (count: number, letter: string): string =>
    `word NOT GLOB '${`*${letter}`.repeat(count + 1)}*'`;
  const fewOthers = atMost(wild, `[^?${distinct.join('')}]`);
  if (wild === 0) {
    return [fewOthers, ...distinct.map((one) => atMost(countOf(one, pool), one))].join(' AND ');
  }
  const supplied = distinct.map(
    (letter) => `min(${countOf(letter, pool)}, size - length(replace(word, '${letter}', '')))`,
  );
  return `${fewOthers} AND ${[wild, ...supplied].join(' + ')} >= size`;
}

async function findMatches(db: SqlReader, conditions: string[], limit: number): Promise<Matches> {
  const source = `FROM word_puzzles WHERE ${conditions.join(' AND ')}`;
  const rows = await db.all<{ word: string; count: number }>(
    `SELECT word, (SELECT count(*) ${source}) AS count ${source}
     ORDER BY size DESC, rarity, word LIMIT ?`,
    [limit],
  );
  return { words: rows.map(({ word }) => word), count: rows[0]?.count ?? 0 };
}

function countOf(letter: string, text: string): number {
  return text.split(letter).length - 1;
}
