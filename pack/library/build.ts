import type { PackOptions, Report } from '../options';
import type { Builder } from '../sqlite';

export async function addLibrary(
  db: Builder,
  _options: PackOptions,
  report: Report,
): Promise<void> {
  db.exec('CREATE TABLE passages (id TEXT)');
  report('No passages');
}
