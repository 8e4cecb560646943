import type { SqlDatabase } from '@chalkpack/core/ports';
import { manifest } from '@chalkpack/schemas/manifest';
import { createHash } from 'node:crypto';
import {
  createReadStream,
  createWriteStream,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { asDatabase, openBuilder } from './sqlite';

const ROOT = join(import.meta.dirname, '..');
const CACHE = process.env.CHALKPACK_PACK_CACHE ?? join(ROOT, '.cache/packs');

/** Every folder whose files can change what the starter pack holds. */
const INPUTS = ['pack', 'core/library', 'core/text', 'core/words'];

function inputsHash(): string {
  const hash = createHash('sha256');
  const paths = INPUTS.filter((folder) => existsSync(join(ROOT, folder)))
    .flatMap((folder) => readdirSync(join(ROOT, folder), { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => relative(ROOT, join(entry.parentPath, entry.name)))
    .filter((path) => !/__tests__|node_modules/.test(path));
  for (const path of paths.sort()) hash.update(path).update(readFileSync(join(ROOT, path)));
  return hash.digest('hex').slice(0, 16);
}

/** The starter pack's folder. It is built only when its inputs have changed. */
export async function starterPack(): Promise<string> {
  const folder = join(CACHE, inputsHash());
  if (!existsSync(join(folder, 'manifest.json'))) {
    console.error('Building the starter pack');
    const { buildPack } = await import('./build');
    await buildPack(folder, {}, console.error);
  }
  return folder;
}

/** Opens a private copy of a built pack's database, since this SQLite build locks a file even to read it. */
export async function openBuiltPack(folder: string): Promise<SqlDatabase> {
  const { files } = manifest.parse(JSON.parse(readFileSync(join(folder, 'manifest.json'), 'utf8')));
  const scratch = mkdtempSync(join(tmpdir(), 'chalkpack-'));
  const path = join(scratch, 'library.db');
  process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));
  await pipeline(
    createReadStream(join(folder, files[0]!.url)),
    createGunzip({ chunkSize: 1 << 20 }),
    createWriteStream(path),
  );
  const db = openBuilder(path);
  db.exec('PRAGMA locking_mode = EXCLUSIVE');
  return asDatabase(db);
}
