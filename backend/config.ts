import { resolve } from 'node:path';
import { z } from 'zod';

const count = z.coerce.number().int().positive();

const environment = z.object({
  PACK_DIR: z
    .string('Set PACK_DIR to the folder that `npm run pack` wrote.')
    .transform((path) => resolve(path)),
  HOST: z.string().default('localhost'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  /** Addresses or ranges of the proxies in front, whose word on a caller's address is taken. */
  TRUST_PROXY: z.string().optional(),
  MODEL_URL: z
    .url({ protocol: /^https?$/, error: 'Give an address such as http://localhost:8000/v1.' })
    .optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  /** How many answers the model server works on at once. */
  MODEL_SLOTS: count.default(4),
  /** How many more questions may wait for a slot. */
  QUEUE_LENGTH: z.coerce.number().int().nonnegative().default(8),
  ANSWERS_PER_MINUTE_PER_INSTALL: count.default(12),
  ANSWERS_PER_MINUTE_PER_ADDRESS: count.default(1200),
});

export type Config = z.infer<typeof environment>;

/** A variable that is set to nothing counts as not set. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = environment.safeParse(given);
  if (error) throw new Error(z.prettifyError(error));
  return data;
}
