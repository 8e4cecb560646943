import type { Files } from '@chalkpack/core/ports';
import type { TextBox } from '@chalkpack/core/scan/boxes';
import type { PdfPages } from '@chalkpack/core/scan/pdf';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

type Job = { kind: 'text' | 'picture'; page: number };
type Reply = { result: number | TextBox[] | string } | { error: string };

/**
 * A DOM component can call the app and await it, but not the reverse, and only JSON crosses. So
 * the web page asks for its next job as it hands in the last.
 */
export interface PdfBridge {
  /** The file from `start`, a piece at a time, in base64. */
  readPiece: (start: number) => Promise<{ size: number; piece: string }>;
  exchange: (reply: Reply) => Promise<Job>;
}

const PIECE_BYTES = 2 ** 19;

interface AppEnd {
  bridge: PdfBridge;
  /** Settles once a web page has taken `bridge` and tried the file. */
  pages: Promise<PdfPages>;
  /** Ends the job in hand, and every later one. */
  fail: (error: Error) => void;
}

export function askOverBridge(files: Files, path: string): AppEnd {
  let waiting: { resolve: (result: never) => void; reject: (error: Error) => void };
  let giveJob: (job: Job) => void;
  let failure: Error | undefined;

  function ask<Result>(job?: Job): Promise<Result> {
    return new Promise((resolve, reject) => {
      waiting = { resolve, reject };
      if (failure) reject(failure);
      else if (job) giveJob(job);
    });
  }
  function fail(error: Error): void {
    waiting.reject((failure ??= error));
  }

  return {
    fail,
    bridge: {
      async readPiece(start) {
        const size = (await files.size(path)) ?? 0;
        const end = Math.min(size, start + PIECE_BYTES);
        return { size, piece: toBase64(await files.read(path, { start, end })) };
      },
      exchange: (reply) =>
        new Promise((resolve) => {
          giveJob = resolve;
          if ('error' in reply) fail(new Error(reply.error));
          else waiting.resolve(reply.result as never);
        }),
    },
    pages: ask<number>().then((count) => ({
      count,
      textOf: (page) => ask({ kind: 'text', page }),
      pictureOf: async (page) => fromBase64(await ask<string>({ kind: 'picture', page })),
    })),
  };
}

/** The web page's end. It works until its first failure, or until the page is taken down. */
export async function serveOverBridge(
  { readPiece, exchange }: PdfBridge,
  open: (bytes: Uint8Array) => Promise<PdfPages>,
): Promise<void> {
  try {
    const pdf = await open(await wholeFile(readPiece));
    for (let job = await exchange({ result: pdf.count }); ;) {
      const { kind, page } = job;
      const result = kind === 'text' ? await pdf.textOf(page) : toBase64(await pdf.pictureOf(page));
      job = await exchange({ result });
    }
  } catch (error) {
    await exchange({ error: String((error as Error).message) });
  }
}

async function wholeFile(readPiece: PdfBridge['readPiece']): Promise<Uint8Array> {
  let bytes: Uint8Array | undefined;
  for (let start = 0; !bytes || start < bytes.length; start += PIECE_BYTES) {
    const { size, piece } = await readPiece(start);
    bytes ??= new Uint8Array(size);
    bytes.set(fromBase64(piece), start);
  }
  return bytes;
}
