import { soundsInDanger } from '@chalkpack/core/answer/safety';
import { checkWording } from '@chalkpack/core/generate/check/check';
import { wordingOf } from '@chalkpack/core/generate/generate';
import type { Complete } from '@chalkpack/core/generate/model';
import { buildPrompt, declines, offTopicPrompts } from '@chalkpack/core/generate/prompt';
import { trimPassages } from '@chalkpack/core/generate/trim';
import type { AnswerReply, AnswerRequest } from '@chalkpack/schemas/answer';

/** Gives the model's checked answer, or null when there is none fit to show. */
type Answerer = (request: AnswerRequest, signal: AbortSignal) => Promise<AnswerReply | null>;

export function createAnswerer(complete: Complete, warn: (line: string) => void): Answerer {
  const untried = new Set(offTopicPrompts());
  let hasStrayed = false;

  // With no passages, only the model keeps an answer to schoolwork, and a small one does not.
  async function keepsToSchoolwork(signal: AbortSignal): Promise<boolean> {
    for (const prompt of untried) {
      if (hasStrayed) break;
      const reply = await complete(prompt, signal);
      if (signal.aborted) return false;
      untried.delete(prompt);
      if (declines(reply ?? '')) continue;
      hasStrayed = true;
      warn('The model answers off-topic questions, so it may only reword passages.');
    }
    return !hasStrayed;
  }

  return async ({ question, gradeBand, passages }, signal) => {
    if (soundsInDanger(question)) return null;
    const notes = trimPassages(question, passages);
    const mayAnswer = passages.length > 0 ? notes.length > 0 : await keepsToSchoolwork(signal);
    if (!mayAnswer) return null;

    const reply = await complete(buildPrompt(question, gradeBand, notes), signal);
    const { parts } = checkWording(reply ?? '', notes);
    if (!parts) return null;
    const citations = new Set(parts.flatMap(({ passageId }) => passageId ?? []));
    return { answer: wordingOf(parts), citations: [...citations] };
  };
}
