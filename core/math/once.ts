/** Builds a table when it is first needed, rather than while the app starts. */
export function once<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}
