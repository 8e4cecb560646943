import { answerText, citationsOf, type Answer } from '@chalkpack/core/answer/answer';
import { creditOf } from '@chalkpack/core/cite/credit';
import type { GeneratedAnswer } from '@chalkpack/core/generate/generate';
import { headline } from '@chalkpack/core/text/cut';
import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { createSelector } from '@reduxjs/toolkit';
import { commit, put, remove } from '../records';
import type { AppState, Thunk } from '../store';

const EXCERPT_LENGTH = 400;

export type Asked = Pick<AskEntry, 'question' | 'gradeBand' | 'subjectId'>;

/** Newest first. */
export const selectHistory = createSelector(
  (state: AppState) => state.records.askEntries,
  (entries) =>
    [...entries].reverse().sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);

/** Puts an answer in the history, in place of any earlier one to the same question and band. */
export function keepAnswer(
  asked: Asked,
  found: Answer,
  generated?: GeneratedAnswer,
): Thunk<AskEntry> {
  return (dispatch, getState, { services }) => {
    const parts =
      generated?.parts.map(({ text, passageId }) => ({ text, citation: passageId })) ?? found.parts;
    const answer = { ...found, parts };
    const citations = citationsOf(answer);
    const earlier = getState().records.askEntries.find(
      ({ question, gradeBand }) => question === asked.question && gradeBand === asked.gradeBand,
    );
    const entry: AskEntry = {
      ...asked,
      id: earlier?.id ?? services.newId(),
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
    dispatch(commit(put('askEntries', entry)));
    return entry;
  };
}

/** Gives a function that brings them back. */
export function forgetAnswers(entries: readonly AskEntry[]): Thunk<() => void> {
  return (dispatch) => {
    dispatch(
      commit(
        remove(
          'askEntries',
          entries.map(({ id }) => id),
        ),
      ),
    );
    return () => void dispatch(commit(put('askEntries', entries)));
  };
}
