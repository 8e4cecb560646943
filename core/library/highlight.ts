import { headline } from '../text/cut';
import { stemOf, wordsOf } from './terms';

const EXCERPT_LENGTH = 160;
const LEAD_IN = 40;

/** A text with the parts that matched. `end` is the first character left out. */
export interface Highlighted {
  text: string;
  ranges: { start: number; end: number }[];
}

export function highlight(text: string, stems: Set<string>): Highlighted {
  const initials = new Set([...stems].map((stem) => stem.charAt(0)));
  // Stemming is slow, and most words can be ruled out by their first letter.
  const couldMatch = (word: string): boolean =>
    initials.has(word.normalize('NFKD').charAt(0).toLowerCase());
  const ranges = [...text.matchAll(/[\p{L}\p{M}\p{N}]+(?:['’]\p{L}+|(?:,\d{3})+)?/gu)]
    .filter(([word]) => couldMatch(word) && wordsOf(word).some((part) => stems.has(stemOf(part))))
    .map(({ 0: word, index }) => ({ start: index, end: index + word.length }));
  return { text, ranges };
}

/** One line that starts a little before the first match. */
export function excerptOf(text: string, stems: Set<string>): Highlighted {
  const first = highlight(text, stems).ranges[0]?.start ?? 0;
  const start = first < 2 * LEAD_IN ? 0 : text.lastIndexOf(' ', first - LEAD_IN) + 1;
  return highlight(headline(`${start > 0 ? '…' : ''}${text.slice(start)}`, EXCERPT_LENGTH), stems);
}
