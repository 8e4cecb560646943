import type { RecognizedLine, TextRecognizer } from '@chalkpack/core/scan/picture';
import { createWorker, OEM, PSM, type Line, type Worker } from 'tesseract.js';
import { evenlyLit } from './evenLight';

/** Out of 100. Below it, a line is a table's edge or a tree. */
const LEAST_CONFIDENCE = 55;

let starting: Promise<Worker> | undefined;

async function startWorker(): Promise<Worker> {
  const folder = `${location.origin}/vendor/tesseract`;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${folder}/worker.min.js`,
    corePath: folder,
    langPath: folder,
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' });
  return worker;
}

export const textRecognizer: TextRecognizer = {
  async recognize(uri) {
    const [worker, sheet] = await Promise.all([(starting ??= startWorker()), evenlyLit(uri)]);
    const { data } = await worker.recognize(
      await sheet.canvas.convertToBlob(),
      {},
      { blocks: true },
    );
    return (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap(({ lines }) => lines)
      .filter(({ confidence }) => confidence >= LEAST_CONFIDENCE)
      .map(wordsOf);
  },
};

function wordsOf({ words }: Line): RecognizedLine {
  return words.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
    text,
    x: x0,
    y: y0,
    width: x1 - x0,
    height: y1 - y0,
  }));
}
