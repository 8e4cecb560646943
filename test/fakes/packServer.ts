import type { DownloadRequest, PackSource } from '@chalkpack/core/install/source';
import type { Files } from '@chalkpack/core/ports';
import { publish, type SourceFile } from '@chalkpack/pack/publish';
import type { Manifest, PackFileName } from '@chalkpack/schemas/manifest';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const BACKEND_URL = 'https://school.example';
export const PART_SIZE = 1000;

export type Fault = 'stall' | 'error 500' | 'changed byte' | 'ignores range';

/** Serves a tiny pack, published by the real builder, and misbehaves on demand. */
export class FakePackServer implements PackSource {
  /** What is sent as the manifest; null when the server cannot be reached. */
  manifestText: string | null = null;
  /** The first byte of each file request, in order. */
  readonly requests: { url: string; start: number }[] = [];
  manifestRequests = 0;
  /** Chooses what goes wrong with a request for the given part, counted from 1. */
  fault: (part: number) => Fault | undefined | Promise<Fault | undefined> = () => undefined;
  private bodies = new Map<string, Uint8Array>();

  constructor(private readonly files: Files) {}

  async publish(
    contents: Partial<Record<PackFileName, Uint8Array>>,
    minMemory?: number,
  ): Promise<Manifest> {
    const folder = mkdtempSync(join(tmpdir(), 'chalkpack-'));
    const sources = Object.entries(contents).map(([name, bytes]): SourceFile => {
      writeFileSync(join(folder, name), bytes);
      return {
        name: name as PackFileName,
        path: join(folder, name),
        gzip: name === 'library.db',
        minMemory: name === 'model.gguf' ? minMemory : undefined,
      };
    });
    const manifest = await publish(folder, sources, PART_SIZE);
    this.manifestText = JSON.stringify(manifest);
    this.bodies = new Map(
      manifest.files.map(({ url }) => [
        `${BACKEND_URL}/pack/${url}`,
        readFileSync(join(folder, url)),
      ]),
    );
    rmSync(folder, { recursive: true });
    return manifest;
  }

  async text(): Promise<string> {
    this.manifestRequests++;
    if (this.manifestText === null) throw new Error('Network request failed');
    return this.manifestText;
  }

  async download({ url, path, headers, onProgress }: DownloadRequest): Promise<void> {
    const [start = 0, last = Infinity] = headers.Range?.match(/\d+/g)?.map(Number) ?? [];
    this.requests.push({ url, start });
    const fault = await this.fault(start / PART_SIZE + 1);
    const whole = this.bodies.get(url);
    if (fault === 'stall') return new Promise(() => {});
    if (fault === 'error 500' || !whole) throw new Error(`HTTP ${whole ? 500 : 404}`);
    const body = Uint8Array.from(
      fault === 'ignores range' ? whole : whole.subarray(start, last + 1),
    );
    if (fault === 'changed byte') body[7]! ^= 1;
    await this.files.write(path, body);
    onProgress(body.length);
  }
}
