import { questionId, reviewItems } from '@chalkpack/core/practice/review/queue';
import { reschedule } from '@chalkpack/core/practice/review/schedule';
import type { Question } from '@chalkpack/schemas/records/practice';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { commit, put, remove } from '../records';
import type { AppState, Thunk } from '../store';

/** Stays the same list while any other note is being typed, so the queue is not rebuilt. */
const selectSavedAnswers = createSelector(
  (state: AppState) => state.records.notes,
  (notes) => notes.filter(({ source }) => source === 'answer'),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectReviewItems = createSelector(
  (state: AppState) => state.records.starredWords,
  selectSavedAnswers,
  (state: AppState) => state.records.missedQuestions,
  (state: AppState) => state.records.reviewStates,
  (starredWords, savedAnswers, missedQuestions, reviewStates) =>
    reviewItems({ starredWords, savedAnswers, missedQuestions, reviewStates }),
);

export function gradeReview(id: string, right: boolean): Thunk {
  return (dispatch, getState, { services }) => {
    const before = getState().records.reviewStates.find((state) => state.id === id);
    const memory = reschedule(before?.memory ?? null, right, services.now());
    dispatch(commit(put('reviewStates', { id, memory })));
  };
}

/** A missed question joins the queue. One that is there already is brought forward. */
export function queueMiss(question: Question): Thunk {
  return (dispatch, getState, { services }) => {
    const id = questionId(question);
    const createdAt = services.now().toISOString();
    dispatch(commit(put('missedQuestions', { id, question, createdAt })));
    if (getState().records.reviewStates.some((state) => state.id === id)) {
      dispatch(gradeReview(id, false));
    }
  };
}

/** Takes an item out of review; a star or a note itself stays. Gives the way to undo it. */
export function removeFromReview(id: string): Thunk<() => void> {
  return (dispatch, getState) => {
    const { missedQuestions, reviewStates } = getState().records;
    const missed = missedQuestions.filter((record) => record.id === id);
    const states = reviewStates.filter((record) => record.id === id);
    const forget = remove('reviewStates', id);
    dispatch(
      missed.length > 0
        ? commit(forget, remove('missedQuestions', id))
        : commit(put('reviewStates', { id, memory: null })),
    );
    return () =>
      dispatch(commit(forget, put('reviewStates', states), put('missedQuestions', missed)));
  };
}
