import { statOf, sumQuestion, withAnswer } from '@chalkpack/core/practice/facts';
import { totalOf } from '@chalkpack/core/practice/progress';
import type { Mark } from '@chalkpack/core/practice/round';
import { dayOf } from '@chalkpack/core/text/days';
import type { Operands, Operation } from '@chalkpack/schemas/records/practice';
import { commit, put } from '../records';
import type { AppState, Thunk } from '../store';
import { queueMiss } from './review';

/** Counts one answer towards today's progress. */
export function logAnswer(activity: string, right: boolean): Thunk {
  return (dispatch, getState, { services }) => {
    const date = dayOf(services.now());
    const id = `${date} ${activity}`;
    const earlier = getState().records.practiceDays.filter((day) => day.id === id);
    const tally = totalOf([...earlier, { attempts: 1, correct: Number(right) }]);
    dispatch(commit(put('practiceDays', { id, date, activity, ...tally })));
  };
}

export function answerFact(op: Operation, [a, b]: Operands, mark: Mark): Thunk {
  return (dispatch, getState) => {
    const stat = statOf(getState().records.flashcardStats, op);
    dispatch(commit(put('flashcardStats', withAnswer(stat, [a, b], mark))));
    if (!mark.right && !mark.secondTry) dispatch(queueMiss(sumQuestion(a, op, b)));
  };
}

export function selectTrickBest(state: AppState, id: string): number {
  return state.records.trickScores.find((score) => score.id === id)?.best ?? 0;
}

export function raiseTrickBest(id: string, score: number): Thunk {
  return (dispatch, getState) => {
    if (score > selectTrickBest(getState(), id)) {
      dispatch(commit(put('trickScores', { id, best: score })));
    }
  };
}
