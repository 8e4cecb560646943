import type { Random } from './ports';

/** A whole number from `min` to `max`, both included. */
export function randomInt(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

/** A Fisher–Yates shuffle of a copy. */
export function shuffled<Item>(random: Random, items: readonly Item[]): Item[] {
  const order = [...items];
  for (let last = order.length - 1; last > 0; last--) {
    const pick = randomInt(random, 0, last);
    [order[last], order[pick]] = [order[pick]!, order[last]!];
  }
  return order;
}
