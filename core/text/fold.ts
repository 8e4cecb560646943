/** The form in which texts are compared: no case, accents, curly apostrophes or stray spaces. */
export function fold(text: string): string {
  return (
    text
      // On Android each `normalize` is a call into Java, so plain letters are spared it.
      .replace(/[^\0-\x7f]+/g, (run) => run.normalize('NFKD'))
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[‘’ʼ]/g, "'")
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
  );
}
