import { GRADE_BANDS, type GradeBand } from '@chalkpack/schemas/school';
import { glossKey, type GlossSide } from '../library/glosses';
import { LANGUAGES } from '../library/languages';
import { fitFor } from '../library/passage';
import type { SqlReader } from '../ports';
import { unknownWords } from '../words/speller';
import type { Finding } from './cite';
import { extract } from './extract';
import type { Query } from './query';

const GLOSS_WORDS = 40;

const LANGUAGE = `(?:${LANGUAGES.join('|')})`;
const NAMES_LANGUAGE = new RegExp(`\\b(?:in|to|into|from) (${LANGUAGE})$|\\b(${LANGUAGE})\\b`);
const HOW_TO_SAY = '(?:how (?:(?:do|would|can) (?:you|i|we|they)|to) )?(?:say|spell|write)(?: the word)?';

/** Wordings that can only be asking for a translation. Each captures the English. */
const TO_FOREIGN = [
  `^${HOW_TO_SAY} (.+) in ${LANGUAGE}$`,
  `^in ${LANGUAGE} ${HOW_TO_SAY} (.+)$`,
  `^(?:what is )?(?:the )?${LANGUAGE} (?:word |phrase )?for (.+)$`,
  `^(?:what is )?the word for (.+) in ${LANGUAGE}$`,
  `^translate (.+) (?:in|to|into) ${LANGUAGE}$`,
].map((pattern) => new RegExp(pattern));

/** This also fits "what is the subjunctive in Spanish". */
const MAYBE_TO_FOREIGN = new RegExp(`^(?:what (?:is|are|do you call) )?(.+?)(?: called)? in ${LANGUAGE}$`);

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

async function findGloss(db: SqlReader, side: GlossSide, phrase: string, language: string | null, band: GradeBand): Promise<Finding | null> {
  const rows = await db.all<{ id: string; grade: GradeBand; sentence: number }>(
    `SELECT id, grade, sentence FROM glosses JOIN passages USING (number)
     WHERE ${side}_key = ? AND language = coalesce(?, language) AND ${fitFor(band)}
     ORDER BY kind DESC, sentence`,
    [glossKey(side, phrase), language],
  );
  const distance = ({ grade }: { grade: GradeBand }): number => Math.abs(GRADE_BANDS.indexOf(grade) - GRADE_BANDS.indexOf(band));
  const [best] = rows.sort((a, b) => distance(a) - distance(b));
  return best ? { id: best.id, quote: ({ text }) => extract(text, best.sentence, GLOSS_WORDS) } : null;
}

/** The sentence that translates what was asked for. `typed` is the wording before any respelling. */
export async function translate(db: SqlReader, { text }: Query, typed: string, band: GradeBand): Promise<Finding | null> {
  const named = [...text.matchAll(new RegExp(NAMES_LANGUAGE, 'g'))].at(-1);
  const language = named?.[1] ?? named?.[2] ?? null;
  const english = captured([...TO_FOREIGN, MAYBE_TO_FOREIGN], text);
  const found = english && (await findGloss(db, 'english', english, language, band));
  if (found) return found;

  const foreign = captured(TO_ENGLISH, typed);
  if (!foreign) return null;
  // Unless the question says otherwise, "pain" and "gift" are English.
  const isForeign = language || /english$|^translate/.test(text) || (await unknownWords(db, foreign.split(' '))).length > 0;
  return isForeign ? findGloss(db, 'foreign', foreign, language, band) : null;
}
