import { z } from 'zod';
import { calendarDate, instant } from './fields';

export const OPERATIONS = ['+', '−', '×', '÷'] as const;
const operation = z.enum(OPERATIONS);
export type Operation = z.infer<typeof operation>;

const count = z.int().nonnegative();
const operands = z.tuple([count, count]);
export type Operands = z.infer<typeof operands>;

const flashcardStat = z.object({
  id: operation,
  op: operation,
  attempts: count,
  correct: count,
  bestStreak: count,
  /** Runs on from one round to the next. */
  streak: count,
  /** The facts up to 12 whose last first try was right. */
  known: z.array(operands),
  /** The facts whose last first try was wrong. */
  missed: z.array(operands),
});
export type FlashcardStat = z.infer<typeof flashcardStat>;

/** The most exercises of one trick that were right in a round. */
const trickScore = z.object({ id: z.string(), best: count });

/** The answers given in one activity on one day. */
const practiceDay = z.object({
  id: z.string(),
  date: calendarDate,
  activity: z.string(),
  attempts: count,
  correct: count,
});
export type PracticeDay = z.infer<typeof practiceDay>;

const sumQuestion = z.object({ kind: z.literal('sum'), prompt: z.string(), answer: count });
export type SumQuestion = z.infer<typeof sumQuestion>;

const choiceQuestion = z.object({
  kind: z.literal('choice'),
  /** What to do, such as "Fill in the blank". */
  task: z.string(),
  prompt: z.string(),
  /** A sentence that shows the prompt in use. */
  example: z.string().nullable(),
  choices: z.array(z.string()),
  answer: z.string(),
  passageId: z.string().nullable(),
});
export type ChoiceQuestion = z.infer<typeof choiceQuestion>;

/** Holds the whole question, so that review needs no pack and outlives a pack update. */
const missedQuestion = z.object({
  id: z.string(),
  question: z.discriminatedUnion('kind', [sumQuestion, choiceQuestion]),
  createdAt: instant,
});
export type Question = z.infer<typeof missedQuestion>['question'];

/** What FSRS knows about one review item. */
const memory = z.object({
  due: instant,
  reviewedAt: instant,
  stability: z.number().positive(),
  difficulty: z.number().min(1),
  reps: count,
  lapses: count,
});
export type Memory = z.infer<typeof memory>;

/** An item has one of these once it was reviewed, or, with no memory, once it was removed. */
const reviewState = z.object({ id: z.string(), memory: memory.nullable() });

export const practiceCollections = {
  flashcardStats: flashcardStat,
  trickScores: trickScore,
  practiceDays: practiceDay,
  missedQuestions: missedQuestion,
  reviewStates: reviewState,
};
