import {
  manifest as manifestSchema,
  PACK_FILE_NAMES,
  PACK_FORMAT,
  type Manifest,
  type ManifestFile,
  type PackFileName,
} from '@chalkpack/schemas/manifest';
import { Refusal } from '../refusal';
import type { PackSource } from './source';
import { unlessStalled } from './stall';

export type OfferedFile = ManifestFile & { name: PackFileName; size: number };

const NOT_A_PACK =
  'The network sent a web page instead of the pack. If this Wi-Fi asks you to sign in, do that first.';
const FAULTY_LIST = 'The server’s list of pack files is faulty. Tell whoever runs the server.';

/** Fetches and checks the manifest. Its files come back with absolute addresses. */
export async function fetchManifest(source: PackSource, backendUrl: string): Promise<Manifest> {
  const address = `${backendUrl.replace(/\/+$/, '')}/pack/manifest.json`;
  const json = parseJson(await unlessStalled((signal) => source.text(address, signal)));

  const { format = PACK_FORMAT } = manifestSchema.pick({ format: true }).safeParse(json).data ?? {};
  if (format > PACK_FORMAT) throw new Refusal('This pack needs a newer Chalkpack. Update the app.');
  if (format < PACK_FORMAT) {
    throw new Refusal('The server’s pack is too old for this app. Ask for it to be updated.');
  }

  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest?.files.some((file) => file.name === 'library.db')) throw new Refusal(FAULTY_LIST);
  const files = manifest.files.map((file) => ({ ...file, url: new URL(file.url, address).href }));
  if (!files.every((file) => /^https?:/.test(file.url))) throw new Refusal(FAULTY_LIST);
  return { ...manifest, files };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(NOT_A_PACK);
  }
}

/** The files that this phone can use, library first. Those of unstated size share what is left over. */
export function offeredFiles(manifest: Manifest, totalMemory: number | null): OfferedFile[] {
  const unsized = manifest.files.filter((file) => file.size === undefined).length;
  const leftOver = manifest.files.reduce((rest, file) => rest - (file.size ?? 0), manifest.size);
  return PACK_FILE_NAMES.flatMap((name) => {
    const file = manifest.files.find((candidate) => candidate.name === name);
    if (!file || (file.minMemory ?? 0) > (totalMemory ?? Infinity)) return [];
    return [{ ...file, name, size: file.size ?? Math.round(leftOver / unsized) }];
  });
}
