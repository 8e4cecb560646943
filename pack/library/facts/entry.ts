import { passageId, type Draft } from '../draft';
import type { Author } from '../lessonFile';

type Entry = Pick<Draft, 'subject' | 'grade' | 'unit' | 'title' | 'otherNames' | 'questions'>;

/** A short entry made from a table of facts. Sentences that have nothing to say are left out. */
export function factEntry(author: Author, entry: Entry, sentences: (string | false)[]): Draft {
  return {
    ...entry,
    id: passageId(author.prefix, entry.title),
    kind: 'entry',
    body: sentences.filter(Boolean).join(' '),
    mature: false,
    source: author.source,
    place: author.prefix,
  };
}

/** "a, b and c". */
export function listOf(
  items: string[],
  type: 'conjunction' | 'disjunction' = 'conjunction',
): string {
  return new Intl.ListFormat('en-GB', { type }).format(new Set(items));
}
