import { z } from 'zod';
import { gradeBand } from '../school';
import { id } from './fields';

export const TEXT_SCALE = { min: 0.85, max: 1.5 };

export const settings = z.object({
  id: z.literal('settings'),
  theme: z.enum(['light', 'dark', 'system']),
  textScale: z.number().min(TEXT_SCALE.min).max(TEXT_SCALE.max),
  lastTab: z.string(),
  teacherMode: z.boolean(),
  onlineAnswers: z.boolean(),
  crashReports: z.boolean(),
  packVersion: z.string().nullable(),
  installId: id,
  gradeBand,
  /** Setup was finished or skipped. */
  setupSeen: z.boolean(),
});
export type Settings = z.infer<typeof settings>;
