import { splitSentences } from '../text/sentences';
import { compare, readSource } from './check/comparison';
import { isExact, isFact, type Token } from './check/token';

export type Shortfall = 'drops a fact' | 'harder';

const KEPT_SHARE = 0.8;

/** How faithful wording would still serve the student worse than the library answer. */
export function shortfall(wording: string, libraryAnswer: string): Shortfall | null {
  const { source, keys } = compare(
    splitSentences(wording),
    readSource({ title: '', body: libraryAnswer }),
  );
  const isSaid = ({ key }: Token): boolean => keys.includes(key);
  const isKept = (sentence: number): boolean => {
    const facts = source.filter((token) => token.sentence === sentence && isFact(token));
    return (
      facts.filter((token) => isExact(token) || token.tag === 'hedge').every(isSaid) &&
      facts.filter(isSaid).length >= KEPT_SHARE * facts.length
    );
  };
  if (![...new Set(source.map(({ sentence }) => sentence))].every(isKept)) return 'drops a fact';
  return difficulty(wording) > difficulty(libraryAnswer) ? 'harder' : null;
}

/** Whether the words are the library answer's own, whatever their case, spacing or punctuation. */
export function isCopy(wording: string, libraryAnswer: string): boolean {
  const line = (text: string): string => wordsOf(text).join(' ').toLowerCase();
  return line(wording) === line(libraryAnswer);
}

function wordsOf(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The Automated Readability Index, which needs no list of syllables. */
function difficulty(text: string): number {
  const words = wordsOf(text);
  const letters = words.join('').length;
  return (4.71 * letters) / words.length + (0.5 * words.length) / splitSentences(text).length;
}
