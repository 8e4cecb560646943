import { dealIdioms } from '@chalkpack/core/practice/idiomQuestions';
import type { ChoiceQuestion } from '@chalkpack/schemas/records/practice';
import { defineActivity } from '../activity';
import { CHOICE_GAME } from '../parts/choiceGame';

export const idiomMatch = defineActivity<null, ChoiceQuestion>({
  ...CHOICE_GAME,
  title: 'Idiom Match',
  emoji: '🍰',
  ground: 'lilac',
  detail: () => 'A piece of cake?',
  rules: 'An idiom does not mean what its words say. Match each one to what it really means.',
  options: null,
  deal: ({ pack, random, band }) => dealIdioms(pack(), random, band),
});
