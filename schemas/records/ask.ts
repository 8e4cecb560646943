import { z } from 'zod';
import { gradeBand } from '../school';
import { id, instant } from './fields';

export const askEntry = z.object({
  id,
  question: z.string(),
  gradeBand,
  subjectId: id.nullable(),
  answer: z.string(),
  citations: z.array(z.string()),
  mode: z.enum(['offline', 'online']),
  createdAt: instant,
});
export type AskEntry = z.infer<typeof askEntry>;
