import type { ByteRange } from '../ports';

export interface DownloadRequest {
  url: string;
  /** Where the reply's body goes, replacing what was there. */
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

/** Where the pack comes from. Both calls reject on any status outside 200–299. */
export interface PackSource {
  text(url: string, signal: AbortSignal): Promise<string>;
  download(request: DownloadRequest): Promise<void>;
}

export async function fetchText(url: string, signal: AbortSignal): Promise<string> {
  const reply = await fetch(url, { signal, headers: { 'Cache-Control': 'no-cache' } });
  if (!reply.ok) throw new Error(`The server answered ${reply.status}.`);
  return reply.text();
}

export function rangeHeader({ start, end }: ByteRange): Record<string, string> {
  return { Range: `bytes=${start}-${end - 1}` };
}
