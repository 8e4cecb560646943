import type { SqlDatabase } from '@chalkpack/core/ports';
import { readTextFiles } from '@chalkpack/pack/importers/files';
import { CHALKPACK } from '@chalkpack/pack/library/authors';
import { parseLessonFile } from '@chalkpack/pack/library/lessonFile';
import { writeLibrary } from '@chalkpack/pack/library/tables';
import { asDatabase, openBuilder, type Builder } from '@chalkpack/pack/sqlite';
import { join } from 'node:path';
import { addSampleWords } from './words';

function withSampleWords(): Builder {
  const db = openBuilder();
  addSampleWords(db);
  return db;
}

/**
 * A small real library, made by the real builder from test/fixtures/library/lessons and any
 * `moreFiles` (the text of lesson files). Pass `db` to use one that has its own word tables.
 */
export function fakeLibrary(
  moreFiles: string[] = [],
  db: Builder = withSampleWords(),
): SqlDatabase {
  const files = [
    ...readTextFiles(join(__dirname, '../fixtures/library/lessons'), /\.md$/),
    ...moreFiles.map((text) => ({ path: 'more.md', text })),
  ];
  writeLibrary(
    db,
    files.flatMap((file) => parseLessonFile(file, CHALKPACK)),
  );
  return asDatabase(db);
}
