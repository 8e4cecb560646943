import { soundsInDanger } from '@chalkpack/core/answer/safety';
import { checkWording } from '@chalkpack/core/generate/check';
import { wordingOf } from '@chalkpack/core/generate/generate';
import type { Complete } from '@chalkpack/core/generate/model';
import { buildPrompt } from '@chalkpack/core/generate/prompt';
import { trimPassages } from '@chalkpack/core/generate/trim';
import type { AnswerReply, AnswerRequest } from '@chalkpack/schemas/answer';

/** The model's checked answer, or null when there is none fit to show. */
export async function answer(
  complete: Complete,
  { question, gradeBand, passages }: AnswerRequest,
  signal: AbortSignal,
): Promise<AnswerReply | null> {
  if (soundsInDanger(question)) return null;
  const notes = trimPassages(question, passages);
  if (notes.length === 0 && passages.length > 0) return null;

  const reply = await complete(buildPrompt(question, gradeBand, notes), signal);
  const { parts } = checkWording(reply ?? '', notes);
  if (!parts) return null;
  const citations = new Set(parts.flatMap(({ passageId }) => passageId ?? []));
  return { answer: wordingOf(parts), citations: [...citations] };
}
