import { stemmer } from 'stemmer';
import type { Passage } from '../../library/passage';
import { isSmall, wordsOf } from '../../library/terms';

/** One fact of a lesson, as a question that has no choices yet. */
export interface Clue {
  lesson: Passage;
  task: string;
  prompt: string;
  answer: string;
  /** What the prompt says about the answer. */
  meaning: string;
  /** Answers of one form read equally well in each other's place. */
  form: string;
}

export const ARTICLE = /^(An?|The) /;

/** The stems of the words that carry a text's meaning. */
export function keyTerms(text: string): string[] {
  return wordsOf(text).flatMap((word) => (isSmall(word) ? [] : stemmer(word)));
}

function holds(word: string, part: string): boolean {
  if (part.length < 3) return word === part;
  return word.startsWith(part.slice(0, 3)) || word.includes(part.slice(0, 4));
}

function consonants(word: string): string {
  return word.length < 4 ? word : word.replace(/[aeiou]/g, '');
}

/** Whether a word of `answer` shows in `text`: "erosion" in "erodes", "hallo" in "hello". */
export function echoes(answer: string, text: string): boolean {
  const terms = keyTerms(text);
  return keyTerms(answer).some((own) =>
    terms.some(
      (term) => holds(own, term) || holds(term, own) || consonants(own) === consonants(term),
    ),
  );
}
