import { z } from 'zod';
import { packFileName } from '../manifest';

/** A pack file that is whole on this phone. */
export const packFile = z.object({
  id: packFileName,
  sha256: z.string(),
  /** Relative to the app's folder. */
  path: z.string(),
  size: z.int(),
  credit: z.string().optional(),
});
export type PackFile = z.infer<typeof packFile>;

/** A file that was asked for and has not arrived, so the next launch goes on with it. */
export const packRequest = z.object({ id: packFileName });
