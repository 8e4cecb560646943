import {
  PACK_FORMAT,
  type Manifest,
  type ManifestFile,
  type PackFileName,
} from '@chalkpack/schemas/manifest';
import { createHash, hash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { copyFile, mkdir, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

const PART_SIZE = 4 * 1024 * 1024;

export interface SourceFile extends Pick<ManifestFile, 'minMemory' | 'credit'> {
  name: PackFileName;
  path: string;
  gzip?: boolean;
}

/** Writes the files and then, in one step, the manifest, so a folder can be served while it changes. */
export async function publish(
  out: string,
  sources: SourceFile[],
  partSize = PART_SIZE,
): Promise<Manifest> {
  await mkdir(join(out, 'files'), { recursive: true });
  const files: ManifestFile[] = [];
  for (const source of sources) files.push(await publishFile(out, source, partSize));

  const day = new Date().toISOString().slice(0, 10).replaceAll('-', '.');
  const manifest: Manifest = {
    format: PACK_FORMAT,
    version: `${day}-${hash('sha256', files.map(({ sha256 }) => sha256).join()).slice(0, 6)}`,
    size: files.reduce((sum, { size = 0 }) => sum + size, 0),
    files,
  };
  await writeFile(join(out, 'manifest.new'), JSON.stringify(manifest));
  await rename(join(out, 'manifest.new'), join(out, 'manifest.json'));
  return manifest;
}

async function publishFile(
  out: string,
  { path, gzip, ...facts }: SourceFile,
  partSize: number,
): Promise<ManifestFile> {
  const staged = join(out, `${facts.name}.new`);
  if (gzip) await pipeline(createReadStream(path), createGzip(), createWriteStream(staged));
  else await copyFile(path, staged);

  const whole = createHash('sha256');
  const parts: ManifestFile['parts'] = [];
  for await (const part of createReadStream(staged, {
    highWaterMark: partSize,
  }) as AsyncIterable<Buffer>) {
    whole.update(part);
    parts.push({ size: part.length, sha256: hash('sha256', part) });
  }
  const sha256 = whole.digest('hex');
  // With a ".gz" ending, some hosts would have the phone unpack the file on the way.
  const url = `files/${facts.name}-${sha256.slice(0, 16)}.bin`;
  const { size } = await stat(staged);
  await rename(staged, join(out, url));
  return {
    ...facts,
    url,
    sha256,
    size,
    parts,
    unpackedSize: gzip ? (await stat(path)).size : undefined,
  };
}
