import type { GradeBand } from '@chalkpack/schemas/school';
import { bandsAbove } from '../library/bands';
import { glossKey, type GlossSide } from '../library/glosses';
import { LANGUAGES } from '../library/languages';
import { fitFor } from '../library/passage';
import type { SqlReader } from '../ports';
import { unknownWords } from '../words/speller';
import type { Finding } from './cite';
import { extract } from './extract';
import type { Query } from './query';
import type { Ranked } from './ranking/rank';

const GLOSS_WORDS = 40;

const LANGUAGE = `(?:${LANGUAGES.join('|')})`;
const HOW_TO_SAY =
  '(?:how (?:(?:do|would|can) (?:you|i|we|they)|to) )?(?:say|spell|write)(?: the word)?';

/** Wordings that can only be asking for a translation. Each captures the English. */
const TO_FOREIGN = [
  `^${HOW_TO_SAY} (.+) in ${LANGUAGE}$`,
  `^in ${LANGUAGE} ${HOW_TO_SAY} (.+)$`,
  `^(?:what is )?(?:the )?${LANGUAGE} (?:word |phrase )?for (.+)$`,
  `^(?:what is )?the word for (.+) in ${LANGUAGE}$`,
  `^translate (.+) (?:in|to|into) ${LANGUAGE}$`,
].map((pattern) => new RegExp(pattern));

/** This also fits "what is the subjunctive in Spanish". */
const MAYBE_TO_FOREIGN = new RegExp(
  `^(?:what (?:is|are|do you call) )?(.+?)(?: called)? in ${LANGUAGE}$`,
);

const WHICH_WORD = new RegExp(`\\b${LANGUAGE}\\b.*? (?:means|to mean) (.+)$`);

const TO_ENGLISH = [
  `^what do(?:es)? (?:the )?(?:${LANGUAGE} )?(?:word |phrase |verb )?(.+) mean(?: in \\w+)?$`,
  `^(?:what is |translate )?(.+) (?:in|to|into) english$`,
  `^(?:(?:what is )?(?:the )?meaning of|translate) (.+?)(?: (?:in|from) ${LANGUAGE})?$`,
  `^(.+) meaning$`,
].map((pattern) => new RegExp(pattern));

function captured(patterns: RegExp[], text: string): string | undefined {
  return patterns.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
}

export function asksForTranslation({ text }: Query): boolean {
  return captured(TO_FOREIGN, text) !== undefined;
}

interface Gloss {
  id: string;
  grade: GradeBand;
  sentence: number;
}

async function findGloss(
  db: SqlReader,
  side: GlossSide,
  phrase: string,
  language: string | null,
  band: GradeBand,
): Promise<Gloss[]> {
  const key = glossKey(side, phrase);
  // Failing the very word, its singular or plural will do.
  const rows = await db.all<Gloss & { word: string; isExact: number }>(
    `SELECT id, grade, sentence, foreign_key AS word, ${side}_key = ?1 AS isExact FROM glosses JOIN passages USING (number)
     WHERE ${side}_key IN (?1, ?1 || 's', rtrim(?1, 's')) AND (${side}_key = ?1 OR ?3)
       AND language = coalesce(?2, language) AND ${fitFor(band)}
     ORDER BY kind DESC, sentence`,
    [key, language, Number(side === 'english' && key.length > 3)],
  );
  const distance = ({ grade }: Gloss): number => Math.abs(bandsAbove(band, grade));
  const [best, ...others] = rows.sort((a, b) => b.isExact - a.isExact || distance(a) - distance(b));
  if (!best) return [];
  // "Orange" is one word as a fruit and another as a color.
  const second = others.find(
    ({ word, isExact, grade }) =>
      isExact &&
      !word.includes(best.word) &&
      !best.word.includes(word) &&
      bandsAbove('6-8', grade) <= 0,
  );
  return second ? [best, second] : [best];
}

function toFindings(glosses: Gloss[]): Finding[] {
  const mostWords = glosses.length > 1 ? 0 : GLOSS_WORDS;
  return glosses
    .filter(
      (gloss, at) =>
        glosses.findIndex(({ id, sentence }) => id === gloss.id && sentence === gloss.sentence) ===
        at,
    )
    .map(({ id, sentence }) => ({
      id,
      quote: ({ text }) => extract(text, { start: sentence, detail: sentence }, mostWords),
    }));
}

/** The sentences that translate what was asked for. `typed` is the wording before any respelling. */
export async function translate(
  db: SqlReader,
  { query, typed, ranked }: { query: Query; typed: string; ranked: Ranked[] },
  band: GradeBand,
): Promise<Finding[]> {
  const { text, languages } = query;
  // In "French fries in Spanish", the last one named is the one wanted.
  const language = text.split(' ').findLast((word) => languages.includes(word)) ?? null;
  const english = captured([...TO_FOREIGN, WHICH_WORD, MAYBE_TO_FOREIGN], text);
  for (const phrases of english ? [[english], english.split(' and ').slice(0, 2)] : []) {
    const glosses = await Promise.all(
      phrases.map((phrase) => findGloss(db, 'english', phrase, language, band)),
    );
    if (glosses.every(([gloss]) => gloss)) return toFindings(glosses.flat());
  }

  const foreign = captured(TO_ENGLISH, typed);
  const glosses = foreign ? await findGloss(db, 'foreign', foreign, language, band) : [];
  if (!foreign || glosses.length === 0) return [];
  // "Pain" and "gift" are English unless the question says otherwise. "Adios" is met only in language lessons.
  const isForeign =
    language ||
    /english$|^translate/.test(text) ||
    ranked.every(
      ({ subject, match }) =>
        subject === 'languages' || !match.found.every((credit) => credit === 1),
    );
  return isForeign || (await unknownWords(db, [foreign])).length > 0 ? toFindings(glosses) : [];
}
