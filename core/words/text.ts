import { z } from 'zod';
import type { SqlReader } from '../ports';
import { lookUp } from './dictionary';
import type { Entry } from './entry';
import { searchSayings } from './sayings';
import { similarWords, thesaurusSenses } from './thesaurus';

export const wordSearch = z.object({
  mode: z.enum(['dictionary', 'thesaurus', 'idiom']),
  query: z.string(),
});

/** All that the Words tab shows for a search, with every list opened, as plain text. */
export async function wordsAsText(
  db: SqlReader,
  { mode, query }: z.infer<typeof wordSearch>,
): Promise<{ headword: string | null; text: string }> {
  if (mode === 'idiom') {
    const { idioms, entry } = await searchSayings(db, query);
    const lines = entry
      ? dictionaryLines(entry)
      : idioms.flatMap(({ phrase, meaning, example, sameAs }) => [
          phrase,
          meaning,
          ...labelled('Same as', sameAs ? [sameAs] : []),
          example,
        ]);
    return { headword: idioms[0]?.phrase ?? entry?.word ?? null, text: lines.join('\n') };
  }
  const { entry, also, others } = await lookUp(db, query);
  const lines = [entry, also].flatMap((shown) =>
    !shown ? [] : mode === 'dictionary' ? dictionaryLines(shown) : thesaurusLines(shown),
  );
  return {
    headword: entry?.word ?? null,
    text: [...lines, ...labelled('Or did you mean', others)].join('\n'),
  };
}

function dictionaryLines(entry: Entry): string[] {
  return [
    entry.word,
    ...entry.senses.flatMap((one) => [`${one.partOfSpeech}: ${one.definition}`, ...one.examples]),
    ...labelled('Similar words', similarWords(entry)),
  ];
}

function thesaurusLines(entry: Entry): string[] {
  return [
    entry.word,
    ...thesaurusSenses(entry).flatMap((sense) => [
      `${sense.partOfSpeech}: ${sense.definition}`,
      ...labelled('Synonyms', sense.synonyms),
      ...labelled('Opposites', sense.opposites),
      ...labelled('Related', sense.related),
    ]),
  ];
}

function labelled(label: string, words: string[]): string[] {
  return words.length > 0 ? [`${label}: ${words.join(', ')}`] : [];
}
