import { answerText, type Answer, type Lead } from '@chalkpack/core/answer/answer';
import { answerFrom, ask } from '@chalkpack/core/answer/ask';
import type { SqlReader } from '@chalkpack/core/ports';
import { explain } from '@chalkpack/core/refusal';
import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { generateAnswer } from '../model/generateAnswer';
import { selectWouldGenerate } from '../model/status';
import { selectSettings } from '../settings';
import type { Thunk } from '../store';
import { entryFor, keepAnswer } from './history';

export interface AskRequest {
  question: string;
  subjectId: string | null;
  /** Answer from this passage, as it is written, instead of searching. */
  lead?: Lead;
}

export type Onward = Pick<Answer, 'leads' | 'simpler' | 'deeper'>;

/** What Ask has to show for a question. */
export type Reply = { working?: boolean } & (
  | { kind: 'answer'; entry: AskEntry; onward?: Onward; fellBack?: boolean }
  | { kind: 'safety' | 'failed'; text: string }
  | { kind: 'no-pack' }
);

/** Shows the library's answer at once and then, unless `stop` fires, any generated wording. */
export function askQuestion(
  db: SqlReader | null,
  request: AskRequest,
  stop: AbortSignal,
  show: (reply: Reply) => void,
): Thunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { gradeBand: band, onlineAnswers } = selectSettings(getState());
    const subject = getState().records.subjects.find(({ id }) => id === request.subjectId);
    const question = {
      question: request.question.trim(),
      band,
      subject: subject?.libraryKey ?? undefined,
    };
    const asked = { question: question.question, gradeBand: band, subjectId: subject?.id ?? null };

    let found: Answer;
    try {
      found = await (db && request.lead
        ? answerFrom(db, request.lead.id, question)
        : ask(db, question));
    } catch (error) {
      return show({ kind: 'failed', text: explain(error) });
    }
    if (found.kind === 'safety') return show({ kind: 'safety', text: answerText(found) });

    const first = found.kind === 'no-pack' ? null : dispatch(entryFor(asked, found));
    if (first) dispatch(keepAnswer(first));
    const standing: Reply = first
      ? { kind: 'answer', entry: first, onward: found }
      : { kind: 'no-pack' };
    const libraryAnswer = found.kind === 'library' ? answerText(found) : null;
    const isFinal = request.lead !== undefined || found.kind === 'math' || found.kind === 'word';
    const { totalMemory } = services.device;
    if (isFinal || !selectWouldGenerate(getState(), { libraryAnswer, totalMemory }))
      return show(standing);

    show({ ...standing, working: true });
    const generated = await dispatch(
      generateAnswer({ ...question, passages: found.passages, libraryAnswer }, stop),
    );
    const fellBack = onlineAnswers && !stop.aborted && generated?.mode !== 'online';
    if (!generated) return show(standing.kind === 'answer' ? { ...standing, fellBack } : standing);

    const entry = dispatch(entryFor(asked, found, generated));
    const wasDeleted = first && !getState().records.askEntries.some(({ id }) => id === first.id);
    if (!wasDeleted) dispatch(keepAnswer(entry));
    show({ kind: 'answer', entry, onward: found, fellBack });
  };
}
