import { doubleMetaphone } from 'double-metaphone';
import type { SqlReader } from '../ports';
import { wordKey } from './key';
import { oneSlipAway, slipCost } from './slips';

const LETTERS = "abcdefghijklmnopqrstuvwxyz' ";
const SOUNDS = 'AFHJKLMNPRSTX0';
const SPELLABLE = /^[a-z' ]{2,40}$/;

/** How many of the words that only nearly sound the same are weighed. */
const NEAR_SOUNDS = 60;

/** Added to the cost of the slips, so that the lowest total is the likeliest word. */
const PENALTY = { rarity: 0.02, otherSound: 0.45, otherStart: 0.3 };

interface Candidate {
  key: string;
  word: string;
  rarity: number;
}

/** The keys under which words that sound like this one are filed. */
export function soundKeys(key: string): string[] {
  return [...new Set(doubleMetaphone(key.replace(/[^a-z]/g, '')))];
}

/** Those of `words` that are not real words. Names and inflected forms are real. */
export async function unknownWords(db: SqlReader, words: readonly string[]): Promise<string[]> {
  const rows = await db.all<{ place: number }>(
    `SELECT typed.key AS place FROM json_each(?) typed
     WHERE NOT EXISTS (SELECT 1 FROM words WHERE key = typed.value)
       AND NOT EXISTS (SELECT 1 FROM word_forms WHERE form = typed.value)
       AND NOT EXISTS (SELECT 1 FROM words_undefined WHERE key = typed.value)`,
    [JSON.stringify(words.map((word) => wordKey(word).replace(/'s$/, '')))],
  );
  return rows.map(({ place }) => words[place]!);
}

/** What a misspelt word was meant to be, likeliest first: by its letters, its sound and commonness. */
export async function suggestSpellings(db: SqlReader, word: string, limit = 5): Promise<string[]> {
  const typed = wordKey(word);
  if (!SPELLABLE.test(typed) || (await isWithheld(db, typed))) return [];

  const sounds = soundKeys(typed);
  const scored = new Map<string, number>();
  for (const candidate of await findCandidates(db, typed, sounds)) {
    if (candidate.key === typed || scored.has(candidate.word)) continue;
    const slips = slipCost(typed, candidate.key);
    const allowed = 1 + typed.length / 7;
    if (slips > 2 * allowed) continue;
    const alike = soundKeys(candidate.key).some((sound) => sounds.includes(sound));
    if (!alike && slips > allowed) continue;
    scored.set(
      candidate.word,
      slips +
        candidate.rarity * PENALTY.rarity +
        (alike ? 0 : PENALTY.otherSound) +
        (alike || candidate.key[0] === typed[0] ? 0 : PENALTY.otherStart),
    );
  }
  return [...scored]
    .sort(([, a], [, b]) => a - b)
    .slice(0, limit)
    .map(([spelling]) => spelling);
}

/** A slur or an obscenity is not "corrected" to whichever innocent word looks like it. */
async function isWithheld(db: SqlReader, key: string): Promise<boolean> {
  const rows = await db.all('SELECT 1 FROM words_undefined WHERE key = ? AND withheld', [key]);
  return rows.length > 0;
}

function findCandidates(db: SqlReader, typed: string, sounds: string[]): Promise<Candidate[]> {
  return db.all<Candidate>(
    `WITH slips AS MATERIALIZED (SELECT value FROM json_each(?1))
     SELECT found.key, coalesce(w.spelling, found.key) AS word, found.rarity FROM (
       SELECT w.key, w.rarity FROM slips CROSS JOIN words w ON w.key = value
       UNION ALL SELECT form, rarity FROM slips CROSS JOIN word_forms ON form = value
       UNION ALL SELECT s.key, rarity FROM json_each(?2) CROSS JOIN word_sounds s ON sound = value
       UNION ALL SELECT * FROM (
         SELECT s.key, rarity FROM json_each(?3) CROSS JOIN word_sounds s ON sound = value
         WHERE s.key >= ?4 AND s.key < ?4 || '~' AND length(s.key) - ?5 BETWEEN -2 AND 3
         ORDER BY rarity LIMIT ${NEAR_SOUNDS})
     ) found LEFT JOIN words w ON w.key = found.key WHERE found.rarity IS NOT NULL`,
    [
      JSON.stringify(oneSlipAway(typed, LETTERS)),
      JSON.stringify(sounds),
      JSON.stringify([...new Set(sounds.flatMap((sound) => oneSlipAway(sound, SOUNDS)))]),
      typed.charAt(0),
      typed.length,
    ],
  );
}
