import { byteSize } from '@chalkpack/core/text/amounts';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { text } from 'node:stream/consumers';
import type { PackOptions, Report } from '../options';
import type { SourceFile } from '../publish';
import { MODEL_KINDS } from './kinds';
import { locate } from './locate';

export async function modelFiles(options: PackOptions, report: Report): Promise<SourceFile[]> {
  const files: SourceFile[] = [];
  for (const kind of MODEL_KINDS) {
    const { flag, name, standard } = kind;
    const source = options[flag] ?? (options.models ? standard.source : undefined);
    if (source === undefined) continue;

    const path = await locate(source, kind, report);
    if ((await text(createReadStream(path, { end: 3 }))) !== kind.magic) {
      throw new Error(`${source} is not a ${kind.format} file, so no phone could load it.`);
    }
    const { size } = await stat(path);
    const credit =
      options[`${flag}-credit`] ?? (source === standard.source ? standard.credit : basename(path));
    report(`${name}: ${credit} (${byteSize(size)})`);
    files.push({ name, path, credit, minMemory: kind.minMemory?.(size) });
  }
  return files;
}
