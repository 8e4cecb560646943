/** Some text and where it lies on a page. `y` grows downward. */
export interface TextBox {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export const rightOf = (box: TextBox): number => box.x + box.width;
export const centreOf = (box: TextBox): number => box.x + box.width / 2;
export const middleOf = (box: TextBox): number => box.y + box.height / 2;
export const bottomOf = (box: TextBox): number => box.y + box.height;

/** 0 for no values. */
export function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

export function letterWidth(boxes: readonly TextBox[]): number {
  return median(boxes.map(({ width, text }) => width / text.length));
}

/** `box`, stretched over the one that follows it on its line. */
export function extended(box: TextBox, next: TextBox, added: string = ` ${next.text}`): TextBox {
  return { ...box, text: box.text + added, width: Math.max(box.width, rightOf(next) - box.x) };
}

/** Cuts a list into runs, between each pair of neighbours that do not belong `together`. */
export function runsOf<Item>(
  items: readonly Item[],
  together: (before: Item, item: Item, run: readonly Item[]) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && together(run.at(-1)!, item, run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

export function joined(boxes: readonly TextBox[]): TextBox {
  return boxes.reduce((line, box) => extended(line, box));
}
