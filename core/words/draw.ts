import { GRADE_BANDS, type GradeBand } from '@chalkpack/schemas/school';
import type { Random, SqlReader } from '../ports';
import { shuffled } from '../random';
import { asSentence, splitList } from './entry';
import { readIdioms, type Idiom } from './idioms';

export interface DrawnWord {
  word: string;
  partOfSpeech: string;
  /** Never holds the word itself, so it can be a clue. */
  meaning: string;
  example: string;
}

interface WordDraw {
  band: GradeBand;
  count: number;
  minLength?: number;
  maxLength?: number;
}

/** Different words from our own entries for a band and the one below, then from the nearest bands. */
export async function drawWords(
  db: SqlReader,
  random: Random,
  { band, count, minLength = 3, maxLength = 30 }: WordDraw,
): Promise<DrawnWord[]> {
  const pool = await db.all<{ sense: number; distance: number }>(
    `SELECT sense, max(band - ?1, ?1 - 1 - band, 0) AS distance FROM word_games
     WHERE length(word) BETWEEN ?2 AND ?3`,
    [GRADE_BANDS.indexOf(band), minLength, maxLength],
  );
  const senses = shuffled(random, pool)
    .sort((a, b) => a.distance - b.distance)
    .slice(0, count)
    .map(({ sense }) => sense);
  const rows = await db.all<DrawnWord>(
    `SELECT g.word, s.part AS partOfSpeech, s.definition AS meaning, s.examples AS example
     FROM json_each(?) place JOIN word_games g ON g.sense = place.value
     JOIN word_senses s ON s.id = g.sense ORDER BY place.key`,
    [JSON.stringify(senses)],
  );
  return rows.map((row) => ({ ...row, meaning: asSentence(row.meaning) }));
}

/** Idioms of which no two mean nearly the same, so each is a safe wrong choice for any other. */
export async function drawIdioms(db: SqlReader, random: Random, count: number): Promise<Idiom[]> {
  const pool = await db.all<{ id: number; topics: string }>('SELECT id, topics FROM idioms');
  const used = new Set<string>();
  const ids: number[] = [];
  for (const { id, topics } of shuffled(random, pool)) {
    if (ids.length === count) break;
    const groups = splitList(topics);
    if (groups.some((group) => used.has(group))) continue;
    for (const group of groups) used.add(group);
    ids.push(id);
  }
  return readIdioms(db, ids);
}
