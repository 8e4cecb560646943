import { dealPuzzles, type Puzzle } from '@chalkpack/core/practice/make24/puzzles';
import { defineActivity } from '../activity';
import { PuzzleCard } from './PuzzleCard';

export const make24 = defineActivity<null, Puzzle>({
  title: 'Make 24',
  emoji: '🎯',
  ground: 'mint',
  detail: () => 'A number puzzle',
  rules:
    'Tap a number, a sign and another number to join them. Use all four numbers and land on 24. There is always a way!',
  byBand: true,
  options: null,
  Card: PuzzleCard,
  deal: ({ band, random }) => dealPuzzles(band, random),
  recap: ({ numbers, solution }) => ({
    prompt: `Make 24 from ${numbers.join(', ')}`,
    answer: solution.join(', then '),
  }),
});
