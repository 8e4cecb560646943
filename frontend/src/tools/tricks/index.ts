import { trickById, TRICKS } from '@chalkpack/core/practice/tricks/catalog';
import { dealExercises, LEARNED_AT, type Exercise } from '@chalkpack/core/practice/tricks/trick';
import { raiseTrickBest, selectTrickBest } from '../../state/practice/scores';
import { defineActivity } from '../activity';
import { SumCard } from '../parts/SumCard';
import { TipCard } from './TipCard';
import { TrickMenu } from './TrickMenu';

/** Its options are the id of a trick. */
export const tricks = defineActivity<string, Exercise>({
  title: 'Tricks',
  emoji: '🎩',
  ground: 'lilac',
  detail(state) {
    const learned = TRICKS.filter(({ id }) => selectTrickBest(state, id) >= LEARNED_AT).length;
    return learned > 0
      ? `${learned} of ${TRICKS.length} learned`
      : `${TRICKS.length} math shortcuts`;
  },
  drill: true,
  options: TRICKS[0]!.id,
  Menu: TrickMenu,
  Setup: TipCard,
  Card: SumCard,
  deal: ({ random }, id) => dealExercises(trickById(id), random),
  recap: (exercise) => exercise,
  keep: ({ score }, id) => raiseTrickBest(id, score),
});
