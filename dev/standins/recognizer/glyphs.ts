import type { Bbox } from 'tesseract.js';

export interface Glyph extends Bbox {
  /** The widths of its separate parts, from top to bottom: ÷ has three. */
  parts: number[];
}

/** The stretches of 0 to `length` in which `hasInk` holds. */
function spans(length: number, hasInk: (at: number) => boolean): [number, number][] {
  const marks = Array.from({ length }, (_, at) => (hasInk(at) ? '#' : ' ')).join('');
  return [...marks.matchAll(/#+/g)].map(({ 0: run, index }) => [index, index + run.length]);
}

/** The marks in a word's box that have clear paper between them, from left to right. */
export function glyphsIn(sheet: OffscreenCanvasRenderingContext2D, box: Bbox): Glyph[] {
  const { data, width, height } = sheet.getImageData(
    box.x0,
    box.y0,
    box.x1 - box.x0 || 1,
    box.y1 - box.y0 || 1,
  );
  function inked(left: number, right: number, top: number, bottom: number): boolean {
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) if (data[4 * (y * width + x)]! < 128) return true;
    }
    return false;
  }
  return spans(width, (x) => inked(x, x + 1, 0, height)).map(([left, right]) => {
    const rows = spans(height, (y) => inked(left, right, y, y + 1));
    const parts = rows.map(([top, bottom]) =>
      spans(right - left, (x) => inked(left + x, left + x + 1, top, bottom)).reduce(
        (sum, [from, to]) => sum + to - from,
        0,
      ),
    );
    return {
      x0: box.x0 + left,
      x1: box.x0 + right,
      y0: box.y0 + rows[0]![0],
      y1: box.y0 + rows.at(-1)![1],
      parts,
    };
  });
}
