import { fold } from '../text/fold';
import { wordsOf } from './terms';

const ARTICLE = {
  english: /^(?:an?|the|to) (?=\S)/,
  foreign: /^(?:(?:el|la|los|las|le|les|der|die|das) (?=\S+$)|l')/,
};

export type GlossSide = keyof typeof ARTICLE;

/** What one side of a word pair is filed under: "the dog" as "dog", "el perro" as "perro". */
export function glossKey(side: GlossSide, phrase: string): string {
  return wordsOf(fold(phrase).replace(ARTICLE[side], '')).join('');
}
