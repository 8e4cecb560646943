import type { TextBox } from '@chalkpack/core/scan/boxes';
import { NEEDS_PASSWORD, type PdfPages } from '@chalkpack/core/scan/pdf';
import type { PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** About 200 dots an inch on a school page, and a bounded canvas on a poster. */
const PICTURE_SIDE = 2200;

/** Reads a PDF through pdf.js. It needs a web page around it: a browser's, or a DOM component's. */
export async function pagesOf(loading: PDFDocumentLoadingTask): Promise<PdfPages> {
  const pdf = await loading.promise.catch((error: Error) => {
    throw error.name === 'PasswordException' ? new Error(NEEDS_PASSWORD) : error;
  });
  async function from<Result>(
    number: number,
    read: (page: PDFPageProxy) => Promise<Result>,
  ): Promise<Result> {
    const page = await pdf.getPage(number);
    return read(page).finally(() => page.cleanup());
  }
  return {
    count: pdf.numPages,
    textOf: (number) => from(number, piecesOf),
    pictureOf: (number) => from(number, pictureOf),
  };
}

async function piecesOf(page: PDFPageProxy): Promise<TextBox[]> {
  // `getTextContent` loops over a stream, which WebKit cannot do.
  const reader: ReadableStreamDefaultReader<TextContent> = page.streamTextContent().getReader();
  const pieces: TextBox[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    for (const item of chunk.value.items) {
      if ('str' in item) pieces.push(placed(item.str, item.transform, item.width));
    }
  }
  return pieces;
}

/** Measures along the text's own direction, so that a turned page reads like an upright one. */
function placed(
  text: string,
  [a = 1, b = 0, c = 0, d = 1, left = 0, up = 0]: number[],
  width: number,
): TextBox {
  const angle = Math.atan2(b, a);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const height = Math.hypot(c, d);
  return { text, x: left * cos + up * sin, y: left * sin - up * cos - height, width, height };
}

async function pictureOf(page: PDFPageProxy): Promise<Uint8Array> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: PICTURE_SIDE / Math.max(width, height) });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  // Drawing for the screen waits for animation frames, which a hidden page never gets.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  const jpeg = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', 0.9),
  );
  // WebKit frees a canvas only when it is emptied.
  canvas.width = 0;
  if (!jpeg) throw new Error('The page has no area.');
  return new Uint8Array(await jpeg.arrayBuffer());
}
