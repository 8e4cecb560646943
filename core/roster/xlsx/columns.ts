const A = 65;
const LETTERS = 26;

/** The column of a reference such as "C7", from 0. */
export function columnIndex(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= A; at++) {
    column = column * LETTERS + (reference.charCodeAt(at) % 32);
  }
  return column - 1;
}

/** "A" for 0, "AA" for 26. */
export function columnLetters(column: number): string {
  if (column < 0) return '';
  return (
    columnLetters(Math.floor(column / LETTERS) - 1) + String.fromCharCode(A + (column % LETTERS))
  );
}
