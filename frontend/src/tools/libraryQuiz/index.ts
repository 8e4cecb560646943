import { dealQuiz } from '@chalkpack/core/practice/quiz/questions';
import type { ChoiceQuestion } from '@chalkpack/schemas/records/practice';
import type { LibrarySubject } from '@chalkpack/schemas/school';
import { defineActivity } from '../activity';
import { CHOICE_GAME } from '../parts/choiceGame';
import { QuizSetup } from './QuizSetup';

export const libraryQuiz = defineActivity<LibrarySubject, ChoiceQuestion>({
  ...CHOICE_GAME,
  title: 'Library Quiz',
  emoji: '🦉',
  ground: 'mint',
  detail: () => 'Pick a subject',
  rules: 'Questions from your library. Each has one right answer, and a lesson behind it.',
  options: 'science',
  Setup: QuizSetup,
  deal: ({ pack, random, band }, subject) => dealQuiz(pack(), random, { subject, band }),
});
