import type { Builder } from '../sqlite';
import { gatherForms } from './forms';
import { gatherHeadwords } from './headwords';
import { writeIdioms } from './idiomTable';
import { writeGameWords, writeSenses } from './senseTables';
import type { Sources } from './sources';
import { writeSpellings } from './spellingTables';
import { writeTable } from './table';

/** Writes every table that `core/words` reads, and gives the number of headwords. */
export function writeWordTables(db: Builder, sources: Sources): number {
  const headwords = gatherHeadwords(sources);
  const forms = gatherForms(headwords, sources);
  writeSenses(db, headwords, sources);
  writeSpellings(db, headwords, forms, sources);
  writeGameWords(db, headwords, sources);
  writeIdioms(db, sources.idioms, forms);
  writeTable(
    db,
    'word_credits',
    '(name, use, licence, text)',
    sources.credits.map(({ name, use, licence, text }) => [name, use, licence, text]),
  );
  return headwords.size;
}
