import { splitSentences } from '../text/sentences';
import { compare, readSource } from './check/comparison';
import { isFact, type Token } from './check/token';
import { keyLine } from './check/tokenize';

export type Shortfall = 'drops a fact' | 'harder';

/** How faithful wording would still serve the student worse than the library answer. */
export function shortfall(wording: string, libraryAnswer: string): Shortfall | null {
  const source = readSource({ title: '', body: libraryAnswer });
  const { keys } = compare(splitSentences(wording), source);
  // One "about" cannot stand for two.
  const isKept = ({ key, tag }: Token): boolean =>
    keys.filter((said) => said === key).length >=
    (tag === 'hedge' ? source.filter((token) => token.key === key).length : 1);
  if (!source.filter(isFact).every(isKept)) return 'drops a fact';
  return difficulty(wording) > difficulty(libraryAnswer) ? 'harder' : null;
}

/** Whether the words are the library answer's own, whatever their form, spacing or punctuation. */
export function isCopy(wording: string, libraryAnswer: string): boolean {
  const line = (text: string): string => splitSentences(text).map(keyLine).join(' ');
  return line(wording) === line(libraryAnswer);
}

/** The Automated Readability Index, which needs no list of syllables. */
function difficulty(text: string): number {
  const words = text.match(/[\p{L}\p{N}]+/gu) ?? [];
  const letters = words.join('').length;
  return (4.71 * letters) / words.length + (0.5 * words.length) / splitSentences(text).length;
}
