import { dealRiddles, type Riddle } from '@chalkpack/core/practice/wordGuess';
import { defineActivity } from '../activity';
import { RiddleCard } from './RiddleCard';

export const wordGuess = defineActivity<null, Riddle>({
  title: 'Word Guess',
  emoji: '🧩',
  ground: 'sky',
  detail: () => 'Spell it from a clue',
  rules:
    'Read the meaning, then tap the letters to spell the word. Watch out for spare letters! You can try as often as you like.',
  needsPack: true,
  byBand: true,
  options: null,
  Card: RiddleCard,
  deal: ({ pack, random, band }) => dealRiddles(pack(), random, band),
  recap: ({ meaning, word }) => ({ prompt: meaning, answer: word, word }),
});
