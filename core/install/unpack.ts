import { Gunzip } from 'fflate';
import type { Files } from '../ports';

/** Small enough that the screen stays lively between chunks. */
const CHUNK = 256 * 1024;

/** Unpacks a gzip file as a stream, so memory does not grow with it. */
export async function gunzipFile(
  files: Files,
  from: string,
  to: string,
  onFraction: (fraction: number) => void,
): Promise<void> {
  const size = (await files.size(from)) ?? 0;
  const ready: Uint8Array[] = [];
  const gunzip = new Gunzip((bytes) => ready.push(bytes));
  let written = 0;
  await files.remove(to);
  for (let start = 0; start < size; start += CHUNK) {
    const end = Math.min(size, start + CHUNK);
    gunzip.push(await files.read(from, { start, end }), end === size);
    for (const bytes of ready.splice(0)) {
      await files.write(to, bytes, written);
      written += bytes.length;
    }
    onFraction(end / size);
    // A phone's file calls are synchronous, so nothing else would let it draw.
    await new Promise((resolve) => setTimeout(resolve));
  }
}
