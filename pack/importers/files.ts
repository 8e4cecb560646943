import { unzipSync } from 'fflate';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { TextFile } from '../library/draft';

/** What operating systems and editors leave beside people's files. */
const HIDDEN = /(^|[\\/])(\.|~\$|__MACOSX)/;

function unzip(path: string, isWanted: (name: string) => boolean): Record<string, Uint8Array> {
  try {
    return unzipSync(readFileSync(path), { filter: ({ name }) => isWanted(name) });
  } catch (cause) {
    throw new Error(`${path} is neither a folder nor a zip file that can be read.`, { cause });
  }
}

/** The files of a folder or zip whose names match `wanted`, at any depth, in order of name. */
export function* readTextFiles(zipOrFolder: string, wanted: RegExp): Generator<TextFile> {
  if (!existsSync(zipOrFolder)) throw new Error(`There is no file or folder at ${zipOrFolder}.`);
  const isWanted = (name: string): boolean => wanted.test(name) && !HIDDEN.test(name);
  const zip = statSync(zipOrFolder).isDirectory() ? null : unzip(zipOrFolder, isWanted);
  const names = zip
    ? Object.keys(zip).filter((name) => !name.endsWith('/'))
    : readdirSync(zipOrFolder, { recursive: true, encoding: 'utf8' }).filter(
        (name) => isWanted(name) && statSync(join(zipOrFolder, name)).isFile(),
      );
  for (const name of names.sort()) {
    const path = join(zipOrFolder, name);
    yield { path, text: new TextDecoder().decode(zip ? zip[name] : readFileSync(path)) };
  }
}
