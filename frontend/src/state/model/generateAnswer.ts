import type * as generate from '@chalkpack/core/generate/generate';
import { selectSettings } from '../settings';
import type { Thunk } from '../store';
import { runModel } from './localModel';

/**
 * Checked wording from the answer service, or else from the model on this phone. Never rejects.
 * Null, which comes at once when `signal` fires, means that the library answer stands.
 */
export function generateAnswer(
  question: generate.Question,
  signal: AbortSignal,
): Thunk<Promise<generate.GeneratedAnswer | null>> {
  return async (dispatch, getState, { services }) => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the check's tables are large, and most phones never need them
    const { askModel, askService }: typeof generate = require('@chalkpack/core/generate/generate');
    const { onlineAnswers, installId } = selectSettings(getState());
    if (onlineAnswers) {
      const parts = await askService(services.answerService, question, installId, signal).catch(
        () => null,
      );
      if (parts) return { mode: 'online', parts };
    }
    const parts = await askModel(
      (messages, stop) => dispatch(runModel(messages, stop)),
      question,
      signal,
    ).catch(() => null);
    return parts && { mode: 'offline', parts };
  };
}
