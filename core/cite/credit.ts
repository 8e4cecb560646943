import type { Source } from '../library/passage';
import type { SqlReader } from '../ports';

/** The line that travels with a passage wherever its text is copied. */
export function creditOf({ name, licence, url }: Source): string {
  return [name, licence, url].filter(Boolean).join(' · ');
}

export function librarySources(db: SqlReader): Promise<Pick<Source, 'name' | 'licence'>[]> {
  return db.all('SELECT name, licence FROM sources');
}
