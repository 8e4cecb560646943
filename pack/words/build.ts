import type { Report } from '../options';
import type { Builder } from '../sqlite';

export async function addWords(db: Builder, report: Report): Promise<void> {
  db.exec('CREATE TABLE words (id TEXT)');
  report('No words');
}
