/** "1 note", "2,000 notes". */
export function plural(count: number, one: string, many: string = `${one}s`): string {
  // Intl is slow to start, and on Android each use is a call into Java.
  const figure = count < 1000 ? count : count.toLocaleString('en-US');
  return `${figure} ${count === 1 ? one : many}`;
}

/** "18 MB", "1.2 GB": in thousands, as phones show storage. */
export function byteSize(bytes: number): string {
  if (bytes >= 999.5e6) return `${(bytes / 1e9).toFixed(1)} GB`;
  return bytes >= 999e3 ? `${Math.round(bytes / 1e6)} MB` : `${Math.ceil(bytes / 1e3)} KB`;
}
