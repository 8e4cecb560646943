import { z } from 'zod';
import { id, instant } from './fields';

/** It has no error message, because a message can quote what the user wrote. */
const crashReport = z.object({
  id,
  createdAt: instant,
  errorName: z.string(),
  /** Null when the error was not in drawing a screen. */
  screen: z.string().nullable(),
  frames: z.array(z.string()),
  model: z.string(),
  system: z.string(),
  appVersion: z.string(),
});
export type CrashReport = z.infer<typeof crashReport>;

export const crashCollections = { crashReports: crashReport };
