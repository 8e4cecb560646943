import { answerText, citationsOf, type Answer } from '@chalkpack/core/answer/answer';
import { creditOf } from '@chalkpack/core/cite/credit';
import type { GeneratedAnswer } from '@chalkpack/core/generate/generate';
import { headline } from '@chalkpack/core/text/cut';
import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { createSelector } from '@reduxjs/toolkit';
import { commit, put, remove, replaceCollections } from '../records';
import type { AppState, Thunk } from '../store';

const EXCERPT_LENGTH = 400;

export type Asked = Pick<AskEntry, 'question' | 'gradeBand' | 'subjectId'>;

/** Newest first. */
export const selectHistory = createSelector(
  (state: AppState) => state.records.askEntries,
  (entries) => [...entries].reverse(),
);

function selectAnswerTo(state: AppState, asked: Asked): AskEntry | undefined {
  return state.records.askEntries.find(
    ({ question, gradeBand }) => question === asked.question && gradeBand === asked.gradeBand,
  );
}

/** A subject can be deleted while an answer is on its way, or is waiting for Undo. */
function withLivingSubject(state: AppState, entry: AskEntry): AskEntry {
  const isThere = state.records.subjects.some(({ id }) => id === entry.subjectId);
  return isThere ? entry : { ...entry, subjectId: null };
}

/** An answer as the history holds it, under the id of any earlier one to the same question and band. */
export function entryFor(
  asked: Asked,
  found: Answer,
  generated?: GeneratedAnswer,
): Thunk<AskEntry> {
  return (dispatch, getState, { services }) => {
    const parts =
      generated?.parts.map(({ text, passageId }) => ({ text, citation: passageId })) ?? found.parts;
    const answer = { ...found, parts };
    const citations = citationsOf(answer);
    return {
      ...asked,
      id: selectAnswerTo(getState(), asked)?.id ?? services.newId(),
      createdAt: services.now().toISOString(),
      kind: found.kind === 'no-pack' || found.kind === 'safety' ? 'none' : found.kind,
      mode: generated?.mode ?? 'offline',
      generated: generated !== undefined,
      answer: answerText(answer),
      lookup: found.lookup,
      parts,
      citations,
      sources: citations
        .flatMap((cited) => found.passages.filter(({ id }) => id === cited))
        .map(({ id, title, subject, grade, text, source }) => ({
          id,
          title,
          subject,
          grade,
          excerpt: headline(text, EXCERPT_LENGTH),
          credit: creditOf(source),
        })),
    };
  };
}

/** Puts an answer first in the history. The order does not rest on the clock, which can be set back. */
export function keepAnswer(entry: AskEntry): Thunk {
  return (dispatch, getState) => {
    const kept = withLivingSubject(getState(), entry);
    dispatch(commit(remove('askEntries', entry.id), put('askEntries', kept)));
  };
}

/** Gives a function that puts them back in their places, but for any that were asked again. */
export function forgetAnswers(entries: readonly AskEntry[]): Thunk<() => void> {
  return (dispatch, getState) => {
    const before = getState().records.askEntries;
    const ids = new Set(entries.map(({ id }) => id));
    dispatch(commit(remove('askEntries', [...ids])));
    return () => {
      const state = getState();
      const askEntries = [...state.records.askEntries];
      for (const [place, entry] of before.entries()) {
        if (ids.has(entry.id) && !selectAnswerTo(state, entry))
          askEntries.splice(place, 0, withLivingSubject(state, entry));
      }
      dispatch(replaceCollections({ askEntries }));
    };
  };
}
