import { GRADE_BANDS } from '@chalkpack/schemas/school';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const text = z.string().min(1);
const listOf = (mark: string): z.ZodType<string[], string | undefined> =>
  z
    .string()
    .default('')
    .transform((items) => items.split(mark).flatMap((item) => item.trim() || []));
const list = listOf(',');
const id = z.string().regex(/^[nvar]\d{8}$/);

// A line's columns come in the order of these fields.
const plainSense = z.object({
  word: text,
  part: z.enum([
    'noun',
    'verb',
    'adjective',
    'adverb',
    'pronoun',
    'preposition',
    'conjunction',
    'determiner',
    'definite article',
    'indefinite article',
    'modal verb',
    'contraction',
    'interjection',
    'number',
  ]),
  definition: text,
  example: text,
  synonyms: list,
  opposites: list,
});
const idiom = z.object({ wordings: listOf('/'), meaning: text, example: text, groups: list });
const senseWords = z.object({ id, words: list });
const senseText = z.object({ id, text });
const wordForms = z.object({ base: text, forms: list });
const word = z.object({ word: text });

/** `band` counts from 0 for the youngest, and is null for words that no game uses. */
export type PlainSense = z.infer<typeof plainSense> & { band: number | null };
export type WrittenIdiom = z.infer<typeof idiom>;

export interface Screening {
  /** Senses that are left out. */
  removed: Set<string>;
  /** Factual senses on adult topics, each with the only words that may show it. */
  sensitive: Map<string, string[]>;
  /** Words left out of senses that stay. */
  removedWords: Map<string, string[]>;
  /** Examples left out of senses that stay. */
  removedExamples: z.infer<typeof senseText>[];
  /** Definitions that replace WordNet's. */
  reworded: Map<string, string>;
  /** Words that can be looked up but are never offered. */
  unoffered: Set<string>;
}

export interface Content {
  plain: PlainSense[];
  idioms: WrittenIdiom[];
  forms: z.infer<typeof wordForms>[];
  screening: Screening;
}

/** Reads our own word files. A faulty line stops the build and is named. */
export function readContent(folder: string): Content {
  const read = <Line extends z.ZodObject>(name: string, line: Line): z.infer<Line>[] =>
    parseLines(`${name}.txt`, readFileSync(join(folder, `${name}.txt`), 'utf8'), line);
  const entries = (name: string, band: number | null): PlainSense[] =>
    read(`entries/${name}`, plainSense).map((sense) => ({ ...sense, band }));
  const wordsById = (name: string): Map<string, string[]> =>
    new Map(read(`screening/${name}`, senseWords).map((line) => [line.id, line.words]));

  return {
    plain: [
      ...entries('function-words', null),
      ...GRADE_BANDS.flatMap((band, place) => entries(band.toLowerCase(), place)),
      ...entries('not-for-games', null),
    ],
    idioms: read('idioms', idiom),
    forms: read('forms', wordForms),
    screening: {
      removed: new Set(wordsById('removed-senses').keys()),
      sensitive: wordsById('sensitive-senses'),
      removedWords: wordsById('removed-words'),
      removedExamples: read('screening/removed-examples', senseText),
      reworded: new Map(read('screening/reworded', senseText).map((line) => [line.id, line.text])),
      unoffered: new Set(read('screening/unoffered-words', word).map((line) => line.word)),
    },
  };
}

function parseLines<Line extends z.ZodObject>(
  name: string,
  file: string,
  schema: Line,
): z.infer<Line>[] {
  const columns = Object.keys(schema.shape);
  const strict = schema.strict();
  return file.split('\n').flatMap((line, at) => {
    if (/^(#|$)/.test(line.trim())) return [];
    const cells = line.split('|').map((cell, column) => [columns[column] ?? cell, cell.trim()]);
    const result = strict.safeParse(Object.fromEntries(cells));
    if (result.success) return [result.data as z.infer<Line>];
    throw new Error(
      `${name}, line ${at + 1} should be: ${columns.join(' | ')}\n${z.prettifyError(result.error)}`,
    );
  });
}
