import { resolve } from 'node:path';
import { z } from 'zod';

const environment = z.object({
  PACK_DIR: z
    .string('Set PACK_DIR to the folder that `npm run pack` wrote.')
    .transform((path) => resolve(path)),
  HOST: z.string().default('localhost'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
});

export type Config = z.infer<typeof environment>;

export function readConfig(env: Record<string, string | undefined>): Config {
  const { data, error } = environment.safeParse(env);
  if (error) throw new Error(z.prettifyError(error));
  return data;
}
