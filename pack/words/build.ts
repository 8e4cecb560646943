import { plural } from '@chalkpack/core/text/amounts';
import { join } from 'node:path';
import type { Report } from '../options';
import type { Builder } from '../sqlite';
import { readSources } from './packages';
import { writeWordTables } from './tables';

export async function addWords(db: Builder, report: Report): Promise<void> {
  const sources = readSources(join(import.meta.dirname, '..'));
  const headwords = writeWordTables(db, sources);
  report(`${plural(headwords, 'headword')} and ${plural(sources.idioms.length, 'idiom')}`);
}
