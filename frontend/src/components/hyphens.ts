/** iOS turns a second typed hyphen into one long dash, which would make 5--3 into 5 − 3. */
export function keepHyphens(before: string, after: string): string {
  if (after.length > before.length) return after;
  for (const { index } of after.matchAll(/—/g)) {
    const withHyphens = (hyphens: string): string =>
      after.slice(0, index) + hyphens + after.slice(index + 1);
    if (before === withHyphens('-') || before === withHyphens('--')) return withHyphens('--');
  }
  return after;
}
