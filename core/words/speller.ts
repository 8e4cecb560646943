import { doubleMetaphone } from 'double-metaphone';
import type { SqlReader } from '../ports';
import { wordKey } from './key';
import { respell } from './respell';
import { oneSlipAway, slipCost } from './slips';

const LETTERS = "abcdefghijklmnopqrstuvwxyz' ";
const SOUNDS = 'AFHJKLMNPRSTX0';
const SPELLABLE = /^[a-z' ]{2,40}$/;

/** How many of the words that only nearly sound the same are weighed. */
const NEAR_SOUNDS = 30;

/** Added to the cost of the slips, so that the lowest total is the likeliest word. */
const PENALTY = { rarity: 0.02, otherSound: 0.3, otherStart: 0.3, byEar: 0.05 };

/** How much the letters still count between words that sound the same. */
const WRITTEN_SHARE = 0.25;

/** Rarities. Among everyday words, being commoner is no sign of being the one meant. */
const EVERYDAY = 28;
const RARE = 80;

/** The most that a word may cost and still be offered beside a real, rare one. */
const LIKELY_COST = 1.7;

interface Candidate {
  key: string;
  word: string;
  rarity: number;
  /** 1 when it has the same sound key as what was typed. */
  alike: number;
}

/** The keys under which words that sound like this one are filed. */
export function soundKeys(key: string): string[] {
  const letters = key.replace(/[^a-z]/g, '');
  return [...new Set([...doubleMetaphone(letters), doubleMetaphone(respell(letters))[0]])];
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
  const ranked = await rankSpellings(db, wordKey(word));
  return ranked.slice(0, limit).map((candidate) => candidate.word);
}

/** The everyday word that a rare one may be a slip for: "calendar" for "calender". */
export async function likelierWords(db: SqlReader, key: string): Promise<string[]> {
  const rare = await db.all('SELECT 1 FROM words WHERE key = ? AND rarity >= ?', [key, RARE]);
  const ranked = rare.length > 0 && !key.includes(' ') ? await rankSpellings(db, key) : [];
  return ranked
    .filter(({ cost }) => cost <= LIKELY_COST)
    .slice(0, 2)
    .map(({ word }) => word);
}

async function rankSpellings(
  db: SqlReader,
  typed: string,
): Promise<{ word: string; cost: number }[]> {
  if (!SPELLABLE.test(typed) || (await isWithheld(db, typed))) return [];
  const sounds = soundKeys(typed);
  const heard = respell(typed);
  const allowed = 1 + typed.length / 7;

  return (await findCandidates(db, typed, sounds))
    .flatMap(({ key, word, rarity, alike }) => {
      const written = slipCost(typed, key);
      const slips =
        alike || written <= allowed + 1
          ? Math.min(
              written,
              slipCost(heard, respell(key)) + PENALTY.byEar + written * WRITTEN_SHARE,
            )
          : written;
      if (slips > (alike ? 2 : 1) * allowed) return [];
      const unlike = PENALTY.otherSound + (key[0] === typed[0] ? 0 : PENALTY.otherStart);
      const cost = slips + Math.max(rarity, EVERYDAY) * PENALTY.rarity + (alike ? 0 : unlike);
      return { word, cost };
    })
    .sort((a, b) => a.cost - b.cost);
}

/** A slur or an obscenity is not "corrected" to whichever innocent word looks like it. */
async function isWithheld(db: SqlReader, key: string): Promise<boolean> {
  const rows = await db.all('SELECT 1 FROM words_undefined WHERE key = ? AND withheld', [key]);
  return rows.length > 0;
}

function findCandidates(db: SqlReader, typed: string, sounds: string[]): Promise<Candidate[]> {
  return db.all<Candidate>(
    `WITH slips AS MATERIALIZED (SELECT value FROM json_each(?1))
     SELECT found.key, coalesce(w.spelling, found.key) AS word, found.rarity, alike FROM (
       SELECT key, min(rarity) AS rarity, max(alike) AS alike FROM (
         SELECT w.key, rarity, 0 AS alike FROM slips CROSS JOIN words w ON w.key = value
         UNION ALL SELECT form, rarity, 0 FROM slips CROSS JOIN word_forms ON form = value
         UNION ALL SELECT s.key, rarity, 1 FROM json_each(?2) CROSS JOIN word_sounds s ON sound = value
         UNION ALL SELECT * FROM (
           SELECT s.key, rarity, 0 FROM json_each(?3) CROSS JOIN word_sounds s ON sound = value
           WHERE s.key >= ?4 AND s.key < ?4 || '~' AND length(s.key) - length(?5) BETWEEN -2 AND 3
           ORDER BY rarity LIMIT ${NEAR_SOUNDS})
       ) WHERE rarity IS NOT NULL AND key <> ?5 GROUP BY key
     ) found LEFT JOIN words w ON w.key = found.key`,
    [
      JSON.stringify(oneSlipAway(typed, LETTERS)),
      JSON.stringify(sounds),
      JSON.stringify([...new Set(sounds.flatMap((sound) => oneSlipAway(sound, SOUNDS)))]),
      typed.charAt(0),
      typed,
    ],
  );
}
