import { z } from 'zod';

/** Present while a model is starting, and after a start that went wrong. */
const modelStart = z.object({
  id: z.literal('model'),
  /** Of the model's file, so that a new model gets a fresh try. */
  sha256: z.string(),
  state: z.enum(['starting', 'failed', 'crashed']),
});
export type ModelStart = z.infer<typeof modelStart>;

export const modelCollections = { modelStarts: modelStart };
