import type { TextBox } from '@chalkpack/core/scan/boxes';
import type { RecognizedLine, TextRecognizer } from '@chalkpack/core/scan/picture';
import { createWorker, OEM, PSM, type Line, type Page, type Word, type Worker } from 'tesseract.js';
import { evenlyLit } from './evenLight';
import { glyphsIn } from './glyphs';
import { mendSum, type ReadGlyph } from './signs';

/** Out of 100. Below it, the text is a table's edge or a tree. */
const LEAST_CONFIDENCE = 55;

let starting: Promise<Worker> | undefined;

async function read(canvas: OffscreenCanvas, mode: PSM, allowed = ''): Promise<Page> {
  const folder = `${location.origin}/vendor/tesseract`;
  const worker = await (starting ??= createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${folder}/worker.min.js`,
    corePath: folder,
    langPath: folder,
    cacheMethod: 'none',
  }));
  const picture = await canvas.convertToBlob();
  await worker.setParameters({
    tessedit_pageseg_mode: mode,
    tessedit_char_whitelist: allowed,
    debug_file: '/dev/null',
  });
  return (await worker.recognize(picture, { rotateAuto: mode === PSM.AUTO }, { blocks: true }))
    .data;
}

export const textRecognizer: TextRecognizer = {
  async recognize(uri) {
    const sheet = await evenlyLit(uri);
    const prose = linesOn(await read(sheet.canvas, PSM.AUTO));
    if (!prose.some(isSum)) return prose.map(({ words }) => words.map(boxOf));

    // In looking for a page's layout, Tesseract drops short sums and question numbers.
    const lines: RecognizedLine[] = [];
    for (const line of linesOn(await read(sheet.canvas, PSM.SINGLE_BLOCK))) {
      const words = line.words.filter(
        ({ text, confidence }) => confidence >= LEAST_CONFIDENCE || /[\d=+x—-]/.test(text),
      );
      lines.push((isSum(line) ? await mended(words, sheet) : words).map(boxOf));
    }
    return lines;
  },
};

function isSum({ text }: Line): boolean {
  return /\d.*=|\d ?[+x%]/.test(text);
}

/** A sum is never in the dictionary, so it always scores low. */
function linesOn({ blocks }: Page): Line[] {
  return (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .filter((line) => line.confidence >= LEAST_CONFIDENCE || isSum(line));
}

function boxOf({ text, bbox: { x0, y0, x1, y1 } }: Word): TextBox {
  return { text, x: x0, y: y0, width: x1 - x0, height: y1 - y0 };
}

async function mended(
  words: readonly Word[],
  sheet: OffscreenCanvasRenderingContext2D,
): Promise<Word[]> {
  const result: Word[] = [];
  for (const [index, word] of words.entries()) {
    // A word's box can run on over the words after it.
    const box = { ...word.bbox, x1: Math.min(word.bbox.x1, words[index + 1]?.bbox.x0 ?? Infinity) };
    const isPlain = /[a-z]{2}|,/i.test(word.text) || box.x1 <= box.x0;
    result.push(
      isPlain
        ? word
        : {
            ...word,
            text: await mendSum(word.text, glyphsIn(sheet, box), glyphReader(sheet.canvas)),
          },
    );
  }
  return result;
}

function glyphReader(page: OffscreenCanvas): ReadGlyph {
  return async ({ x0, y0, x1, y1 }, allowed) => {
    const [width, height, margin] = [x1 - x0, y1 - y0, 12];
    const card = new OffscreenCanvas(width + 2 * margin, height + 2 * margin);
    const pen = Object.assign(card.getContext('2d')!, { fillStyle: 'white' });
    pen.fillRect(0, 0, card.width, card.height);
    pen.drawImage(page, x0, y0, width, height, margin, margin, width, height);
    return (await read(card, PSM.SINGLE_CHAR, allowed)).text.trim();
  };
}
