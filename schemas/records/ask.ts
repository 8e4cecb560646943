import { z } from 'zod';
import { gradeBand, librarySubject } from '../school';
import { id, instant } from './fields';

/** Enough of a cited passage to outlast a pack update that changes or drops it. */
const citedSource = z.object({
  id: z.string(),
  title: z.string(),
  subject: librarySubject,
  grade: gradeBand,
  excerpt: z.string(),
  credit: z.string(),
});
export type CitedSource = z.infer<typeof citedSource>;

export const askEntry = z.object({
  id,
  question: z.string(),
  gradeBand,
  subjectId: id.nullable(),
  answer: z.string(),
  citations: z.array(z.string()),
  mode: z.enum(['offline', 'online']),
  createdAt: instant,
  /** What answered: a passage, the solver, the dictionary, or none of them. */
  kind: z.enum(['library', 'math', 'word', 'none']),
  /** `answer` in pieces, each with the passage that it rests on. */
  parts: z.array(z.object({ text: z.string(), citation: z.string().nullable() })),
  sources: z.array(citedSource),
  /** A language model chose the words. */
  generated: z.boolean(),
  /** The solver's input, or the dictionary's headword. */
  lookup: z.string().nullable(),
});
export type AskEntry = z.infer<typeof askEntry>;
