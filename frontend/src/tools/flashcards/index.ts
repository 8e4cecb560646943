import { dealFacts, statOf, sumQuestion, type Drill } from '@chalkpack/core/practice/facts';
import type { Operands, SumQuestion } from '@chalkpack/schemas/records/practice';
import { answerFact } from '../../state/practice/scores';
import { defineActivity } from '../activity';
import { SumCard } from '../parts/SumCard';
import { DrillSetup } from './DrillSetup';

export const flashcards = defineActivity<Drill, SumQuestion & { pair: Operands }>({
  title: 'Flashcards',
  emoji: '⚡',
  ground: 'peach',
  detail({ records }) {
    const best = Math.max(0, ...records.flashcardStats.map(({ bestStreak }) => bestStreak));
    return best > 0 ? `Best streak ${best}` : 'Quick number facts';
  },
  repeatsMisses: true,
  drill: true,
  options: { op: '+', top: 12 },
  Setup: DrillSetup,
  Card: SumCard,
  deal: ({ state, random }, drill) =>
    dealFacts(drill, statOf(state.records.flashcardStats, drill.op), random).map((pair) => ({
      ...sumQuestion(pair[0], drill.op, pair[1]),
      pair,
    })),
  recap: (question) => question,
  openingStreak: ({ records }, { op }) => statOf(records.flashcardStats, op).streak,
  keep: (answer, { op }) => answerFact(op, answer.item.pair, answer),
});
