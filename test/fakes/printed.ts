import type { TextBox } from '@chalkpack/core/scan/boxes';

/** Lays text out as a typewriter would, and gives each line's words with their places. */
export function printed(page: string): TextBox[][] {
  return page.split('\n').map((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      x: 10 * index,
      y: 24 * row,
      width: 10 * text.length,
      height: 16,
    })),
  );
}
