import { plural } from '@chalkpack/core/text/amounts';
import { join } from 'node:path';
import { readTextFiles } from '../importers/files';
import type { PackOptions, Report } from '../options';
import type { Builder } from '../sqlite';
import { CHALKPACK } from './authors';
import { parseLessonFile } from './lessonFile';
import { writeLibrary } from './tables';

export async function addLibrary(
  db: Builder,
  _options: PackOptions,
  report: Report,
): Promise<void> {
  const drafts = ['lessons', 'entries']
    .flatMap((folder) => [
      ...readTextFiles(join(import.meta.dirname, '../content', folder), /\.md$/i),
    ])
    .flatMap((file) => parseLessonFile(file, CHALKPACK));
  writeLibrary(db, [...new Map(drafts.map((draft) => [draft.id, draft])).values()]);
  report(`Library: ${plural(drafts.length, 'passage')}`);
}
