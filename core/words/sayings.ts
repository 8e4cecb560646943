import type { SqlReader } from '../ports';
import { findEntry } from './dictionary';
import type { Entry } from './entry';
import { searchIdioms, type Idiom } from './idioms';
import { wordKey } from './key';

const MOST_IDIOMS = 30;

export interface Sayings {
  idioms: Idiom[];
  /** The dictionary's entry for a phrase that the idiom bank lacks. */
  entry: Entry | null;
}

export async function searchSayings(db: SqlReader, text: string): Promise<Sayings> {
  const idioms = (await searchIdioms(db, text)).slice(0, MOST_IDIOMS);
  const isMissingPhrase = idioms.length === 0 && wordKey(text).includes(' ');
  return { idioms, entry: isMissingPhrase ? await findEntry(db, text) : null };
}
