import { isStorageFull, Refusal } from '../refusal';
import { plural } from '../text/amounts';
import type { TextBox } from './boxes';
import { layerText } from './textLayer';

export const PAGE_LIMIT = 50;

/** The message of the error with which a locked PDF fails to open. */
export const NEEDS_PASSWORD = 'The PDF needs a password.';

/** Pages count from 1. */
export interface PdfPages {
  count: number;
  textOf(page: number): Promise<TextBox[]>;
  /** The page as a JPEG, large enough to recognize. */
  pictureOf(page: number): Promise<Uint8Array>;
}

/** The PDF stays open until `closed` fires. */
export type OpenPdf = (path: string, closed: AbortSignal) => Promise<PdfPages>;

export interface PageProgress {
  page: number;
  count: number;
}

interface Reading {
  openPdf: OpenPdf;
  recognize: (jpeg: Uint8Array) => Promise<string>;
  cancel: AbortSignal;
  onPage: (progress: PageProgress) => void;
}

/** A scanned page often has a little real text on it: its number, or the scanner's name. */
const LONGEST_STAMP = 60;

/** Takes each page's text layer, or recognizes the page where it has none. */
export async function readPdf(path: string, reading: Reading): Promise<string> {
  const open = new AbortController();
  reading.cancel.addEventListener('abort', () => open.abort());
  try {
    const pdf = await reading.openPdf(path, open.signal).catch(refuse);
    if (pdf.count > PAGE_LIMIT) {
      throw new Refusal(
        `This PDF has ${plural(pdf.count, 'page')}. Choose one with ${PAGE_LIMIT} pages or fewer.`,
      );
    }
    const texts: string[] = [];
    for (let page = 1; page <= pdf.count && !reading.cancel.aborted; page++) {
      reading.onPage({ page, count: pdf.count });
      texts.push(await readPage(pdf, page, reading));
    }
    return texts.filter(Boolean).join('\n\n');
  } finally {
    open.abort();
  }
}

async function readPage(pdf: PdfPages, page: number, { recognize }: Reading): Promise<string> {
  const layer = layerText(await pdf.textOf(page).catch(refuse));
  if (letters(layer) > LONGEST_STAMP) return layer;
  const picture = await pdf.pictureOf(page).catch(refuse);
  const recognized = await recognize(picture).catch((error: unknown) => {
    if (isStorageFull(error)) throw error;
    throw new Refusal(`Page ${page} of this PDF could not be read. Try getting a new copy.`);
  });
  // The layer is exact, so it gives way only to clearly more text.
  return letters(layer) === 0 || letters(recognized) > letters(layer) + 10 ? recognized : layer;
}

function letters(text: string): number {
  return text.replace(/[^\p{L}\p{N}]/gu, '').length;
}

function refuse(error: Error): never {
  if (error instanceof Refusal) throw error;
  throw new Refusal(
    error.message === NEEDS_PASSWORD
      ? 'This PDF is locked with a password. Ask for a copy without one.'
      : 'This PDF is damaged and cannot be read. Try getting a new copy.',
  );
}
