export class Tally extends Map<string, number> {
  add(keys: Iterable<string>): void {
    for (const key of keys) this.set(key, this.of(key) + 1);
  }

  of(key: string): number {
    return this.get(key) ?? 0;
  }
}
