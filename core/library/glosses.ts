import { fold } from '../text/fold';
import { termsOf } from './terms';

const ARTICLE = {
  english: /^(?:an?|the|to) (?=\S)/,
  foreign: /^(?:(?:el|la|los|las|le|les|der|die|das) (?=\S+$)|l')/,
};

export type GlossSide = keyof typeof ARTICLE;

/** What one side of a word pair is filed under: "the dogs" as "dog", "el perro" as "perro". */
export function glossKey(side: GlossSide, phrase: string): string {
  return termsOf(fold(phrase).replace(ARTICLE[side], '')).join('');
}
