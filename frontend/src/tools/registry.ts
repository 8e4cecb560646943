import { flashcards } from './flashcards';
import { idiomMatch } from './idiomMatch';
import { libraryQuiz } from './libraryQuiz';
import { make24 } from './make24';
import { review } from './review';
import { tricks } from './tricks';
import { wordGuess } from './wordGuess';

/** Every activity, in the order shown. Progress is saved under these names. */
export const ACTIVITIES = {
  make24,
  wordGuess,
  idiomMatch,
  libraryQuiz,
  flashcards,
  tricks,
  review,
};

export type ActivityId = keyof typeof ACTIVITIES;

export const ACTIVITY_IDS = Object.keys(ACTIVITIES) as ActivityId[];
