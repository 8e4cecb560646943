import type { SqlReader } from '../ports';
import { readEntry, type Entry } from './entry';
import { findBases } from './forms';
import { searchKey, wordKey } from './key';
import { likelierWords, suggestSpellings } from './speller';

const COMPLETIONS = 6;

export interface LookUp {
  entry: Entry | null;
  how: 'exact' | 'form' | 'spelling' | 'none';
  /** Other words that may have been meant. */
  others: string[];
  /** The entry of a form that is a word in its own right too, as "saw" is. */
  also?: Entry;
}

/** Finds a word as typed, as a form of another word, or else by correcting its spelling. */
export async function lookUp(db: SqlReader, text: string): Promise<LookUp> {
  const key = searchKey(text);
  const found = await findWord(db, key);
  if (found?.how === 'exact' && found.others.length === 0) {
    return { ...found, others: await likelierWords(db, key) };
  }
  if (found) return found;

  const others = await suggestSpellings(db, key);
  const best = (await withoutEnding(db, key)) ?? others[0];
  const meant = best === undefined ? null : await findWord(db, wordKey(best));
  if (!meant) return { entry: null, how: 'none', others: [] };
  return {
    ...meant,
    how: 'spelling',
    others: others.filter((word) => word !== best && word !== meant.entry?.word),
  };
}

/** The entry for a word or a form of it. It never guesses at a spelling. */
export async function findEntry(db: SqlReader, text: string): Promise<Entry | null> {
  return (await findWord(db, wordKey(text)))?.entry ?? null;
}

/** Words that start with what has been typed so far, commonest first. */
export async function completeWord(db: SqlReader, text: string): Promise<string[]> {
  const key = searchKey(text);
  if (key === '') return [];
  const rows = await db.all<{ word: string }>(
    `SELECT coalesce(spelling, key) AS word FROM words
     WHERE key > ?1 AND key < ?1 || '~' AND rarity IS NOT NULL
     ORDER BY rarity, length(key) LIMIT ${COMPLETIONS}`,
    [key],
  );
  return rows.map(({ word }) => word);
}

async function findWord(db: SqlReader, key: string): Promise<LookUp | null> {
  const words = key.split(' ');
  const [exact, forms] = await Promise.all([readEntry(db, key), findBases(db, [key, ...words])]);
  const bases = forms.filter(({ form }) => form === key);
  if (exact && !bases[0]?.leads) {
    return { entry: exact, how: 'exact', others: bases.map(({ base }) => base) };
  }

  // A phrase changes in one word ("gave up", "prime numbers"), and an owner adds 's.
  const candidates = new Set([
    ...bases.map(({ base }) => base),
    ...forms.map(({ form, base }) => words.map((word) => (word === form ? base : word)).join(' ')),
    key.replace(/'s$/, ''),
  ]);
  candidates.delete(key);
  for (const candidate of candidates) {
    const entry = await readEntry(db, candidate);
    if (!entry) continue;
    const others = bases.map(({ base }) => base).filter((base) => base !== candidate);
    return { entry, how: 'form', others, also: exact ?? undefined };
  }
  return null;
}

/** Young children give regular endings to everyday words that take none: "sheeps", "runned". */
async function withoutEnding(db: SqlReader, key: string): Promise<string | undefined> {
  const stem = key.replace(/([^ls])\1ed$|ed$|s$/, '$1');
  const part = key.endsWith('s') ? 'noun' : 'verb';
  const first = stem === key ? undefined : (await readEntry(db, stem))?.senses[0];
  return first?.modelWritten && first.partOfSpeech === part ? stem : undefined;
}
