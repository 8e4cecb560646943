import type { Builder } from '@chalkpack/pack/sqlite';
import { readContent } from '@chalkpack/pack/words/content';
import { regularForms } from '@chalkpack/pack/words/inflect';
import { writeWordTables } from '@chalkpack/pack/words/tables';

const IRREGULARS = [
  { form: 'mice', base: 'mouse', part: 'noun' },
  { form: 'ate', base: 'eat', part: 'verb' },
  { form: 'broke', base: 'break', part: 'verb' },
];

/** Adds the word tables with our own entries and idioms but no WordNet, which is quick. */
export function addSampleWords(db: Builder): void {
  const content = readContent('pack/content/words');
  const spellings = content.plain.flatMap(({ word, part }) => [word, ...regularForms(word, part)]);
  writeWordTables(db, {
    ...content,
    synsets: [],
    usages: new Map(),
    irregulars: IRREGULARS,
    levels: new Map(spellings.map((word) => [word, 10])),
    easy: new Set(),
    schoolCounts: new Map(),
    credits: [
      { name: 'Sample words', use: 'Meanings', licence: 'MIT License', text: 'Free to use.' },
    ],
  });
}
