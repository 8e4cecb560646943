import { byteSize } from '@chalkpack/core/text/amounts';
import type { Manifest } from '@chalkpack/schemas/manifest';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addLibrary } from './library/build';
import { modelFiles } from './models/build';
import type { PackOptions, Report } from './options';
import { publish } from './publish';
import { openBuilder } from './sqlite';
import { addWords } from './words/build';

/** Builds a pack into the folder `out`. With no options it is the starter pack. */
export async function buildPack(
  out: string,
  options: PackOptions,
  report: Report,
): Promise<Manifest> {
  const models = await modelFiles(options, report);
  const scratch = await mkdtemp(join(tmpdir(), 'chalkpack-'));
  const path = join(scratch, 'library.db');
  const db = openBuilder();
  try {
    db.exec('BEGIN');
    await addWords(db, report);
    await addLibrary(db, options, report);
    db.exec('COMMIT');
    db.run('VACUUM INTO ?', path);
    const manifest = await publish(out, [{ name: 'library.db', path, gzip: true }, ...models]);
    report(`Pack ${manifest.version} is ${byteSize(manifest.size)} to download`);
    return manifest;
  } finally {
    db.close();
    await rm(scratch, { recursive: true });
  }
}
