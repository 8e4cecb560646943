import { fold } from '../text/fold';
import { wordsOf } from './terms';

const ARTICLE = {
  english: /^(?:an?|the|to) (?=\S)/,
  foreign: /^(?:(?:el|la|los|las|le|les|der|die|das) (?=\S+$)|l')/,
};

export type GlossSide = keyof typeof ARTICLE;

/** What one side of a word pair is filed under: "the dog" as "dog", "el perro" as "perro". */
export function glossKey(side: GlossSide, phrase: string): string {
  const plain = fold(phrase).replace(ARTICLE[side], '');
  const written = plain
    .replace(/^i'?m\b/, 'i am')
    .replace(/^you'?re\b/, 'you are')
    .replace(/^(it|what|that)'?s (?=\w)/, '$1 is ');
  return wordsOf(side === 'english' ? written : plain).join('');
}
