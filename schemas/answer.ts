import { z } from 'zod';
import { gradeBand } from './school';

/** In UTF-16 units, but for `passages`. */
const ANSWER_LIMITS = { question: 2000, passages: 5, title: 300, body: 8000, answer: 2000 };

const passageId = z.string().min(1).max(300);

const sourcePassage = z.object({
  id: passageId,
  title: z.string().max(ANSWER_LIMITS.title),
  body: z.string().max(ANSWER_LIMITS.body),
});
export type SourcePassage = z.infer<typeof sourcePassage>;

/** The body of `POST /answer`. */
export const answerRequest = z.object({
  question: z.string().trim().min(1).max(ANSWER_LIMITS.question),
  gradeBand,
  passages: z.array(sourcePassage).max(ANSWER_LIMITS.passages),
  installId: z.uuid(),
});
export type AnswerRequest = z.infer<typeof answerRequest>;

export const answerReply = z.object({
  answer: z.string().trim().min(1).max(ANSWER_LIMITS.answer),
  citations: z.array(passageId),
});
export type AnswerReply = z.infer<typeof answerReply>;
