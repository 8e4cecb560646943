/** Languages that a student may ask to have something in. */
export const LANGUAGES =
  'spanish french german italian portuguese latin greek russian arabic hebrew hindi urdu bengali chinese mandarin japanese korean vietnamese tagalog swahili dutch polish turkish swedish finnish irish welsh hawaiian'.split(
    ' ',
  );

export function languagesIn(words: string[]): string[] {
  return LANGUAGES.filter((language) => words.includes(language));
}
