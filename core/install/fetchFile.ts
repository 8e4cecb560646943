import { toHex } from '@exodus/bytes/hex.js';
import type { ByteRange, Files } from '../ports';
import type { OfferedFile } from './manifest';
import { INCOMING, partialPath } from './paths';
import { rangeHeader, type PackSource } from './source';
import { NetworkProblem, unlessStalled } from './stall';

export interface FetchTools {
  files: Files;
  packSource: PackSource;
  sha256: (bytes: Uint8Array) => Promise<ArrayBuffer>;
}

export interface Watcher {
  /** Hears how many of the file's bytes have arrived. */
  onBytes: (bytes: number) => void;
  stop: AbortSignal;
}

type Part = ByteRange & { sha256: string };

const DAMAGED = 'Part of the pack arrived damaged, so we did not use it.';
const TRIES_PER_PART = 3;

function partsOf(file: OfferedFile): Part[] {
  let end = 0;
  return (file.parts ?? []).map(({ size, sha256 }) => ({ start: end, end: (end += size), sha256 }));
}

async function checked(
  { sha256 }: FetchTools,
  bytes: Uint8Array,
  hash: string,
): Promise<Uint8Array> {
  if (toHex(new Uint8Array(await sha256(bytes))) !== hash) throw new NetworkProblem(DAMAGED);
  return bytes;
}

/** How much of what an earlier run left is sound. Anything after it gets written over. */
export async function soundLength(tools: FetchTools, file: OfferedFile): Promise<number> {
  const path = partialPath(file);
  const size = (await tools.files.size(path)) ?? 0;
  let good = 0;
  for (const part of partsOf(file).filter(({ end }) => end <= size)) {
    const bytes = await tools.files.read(path, part);
    if (!(await checked(tools, bytes, part.sha256).catch(() => null))) break;
    good = part.end;
  }
  return good;
}

/** Downloads the rest of a file into its partial path, from the part that starts at `have`. */
export async function fetchFile(
  tools: FetchTools,
  file: OfferedFile,
  have: number,
  { onBytes, stop }: Watcher,
): Promise<void> {
  const { files, packSource } = tools;
  const parts = partsOf(file);
  const download = (headers: Record<string, string>): Promise<void> =>
    unlessStalled(
      (signal, alive) =>
        packSource.download({
          url: file.url,
          path: INCOMING,
          headers,
          signal,
          onProgress(bytes) {
            alive();
            onBytes(Math.min(file.size, have + bytes));
          },
        }),
      stop,
    );

  async function fetchPart(part: Part): Promise<number> {
    await download(rangeHeader(part));
    const length = parts.at(-1)!.end;
    if ((await files.size(INCOMING)) !== length) {
      const reply = await files.read(INCOMING, { start: 0, end: part.end - part.start });
      await files.write(partialPath(file), await checked(tools, reply, part.sha256), part.start);
      return part.end;
    }
    // The server ignored Range and sent everything.
    for (const each of parts) await checked(tools, await files.read(INCOMING, each), each.sha256);
    await files.rename(INCOMING, partialPath(file));
    return length;
  }

  if (parts.length === 0) {
    await download({});
    await checked(tools, await files.read(INCOMING), file.sha256);
    await files.rename(INCOMING, partialPath(file));
  }
  for (const part of parts) {
    for (let tries = 1; have < part.end; tries++) {
      try {
        have = await fetchPart(part);
      } catch (error) {
        if (!(error instanceof NetworkProblem) || tries === TRIES_PER_PART) throw error;
      }
    }
  }
}
