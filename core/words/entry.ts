import type { SqlReader } from '../ports';
import { headline } from '../text/cut';
import { wordKey } from './key';

const SHORT_MEANING_LIMIT = 160;

/** Separates the items of a list within one column. */
export const LIST_MARK = '|';

export interface Sense {
  partOfSpeech: string;
  /** A sentence, with its capital and its period. */
  definition: string;
  examples: string[];
  synonyms: string[];
  opposites: string[];
  related: string[];
  /** True for our own plain entries, false for WordNet's. */
  modelWritten: boolean;
  /** How the word is written in this sense: "Turkey" is not "turkey". */
  spelling: string;
}

export interface Entry {
  word: string;
  /** Our own first, then WordNet's from the commonest. Never empty. */
  senses: Sense[];
}

type SenseRow = Record<
  'part' | 'definition' | 'examples' | 'words' | 'unoffered' | 'opposites' | 'related',
  string
> & { own: number };

export function splitList(text: string): string[] {
  return text === '' ? [] : text.split(LIST_MARK);
}

export function asSentence(text: string): string {
  return `${text.charAt(0).toUpperCase()}${text.slice(1)}${/[.!?]”?$/.test(text) ? '' : '.'}`;
}

export async function readEntry(db: SqlReader, key: string): Promise<Entry | null> {
  const rows = await db.all<SenseRow>(
    `SELECT s.* FROM words w, json_each(w.senses) place
     JOIN word_senses s ON s.id = place.value WHERE w.key = ? ORDER BY place.key`,
    [key],
  );
  const isOther = (word: string): boolean => wordKey(word) !== key;
  const senses = rows.map((row): Sense => {
    const words = splitList(row.words);
    return {
      partOfSpeech: row.part,
      definition: asSentence(row.definition),
      examples: splitList(row.examples),
      synonyms: words.filter(isOther),
      opposites: splitList(row.opposites).filter(isOther),
      related: splitList(row.related).filter(isOther),
      modelWritten: row.own === 1,
      spelling: [...words, ...splitList(row.unoffered)].find((word) => !isOther(word)) ?? key,
    };
  });
  return senses[0] ? { word: senses[0].spelling, senses } : null;
}

/** The first meaning, short enough for a row or a review card. */
export function shortMeaning({ senses }: Entry): string {
  return headline(senses[0]!.definition, SHORT_MEANING_LIMIT);
}
