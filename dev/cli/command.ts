import type { SqlReader } from '@chalkpack/core/ports';
import { explain, Refusal } from '@chalkpack/core/refusal';
import { createInterface } from 'node:readline';
import { z } from 'zod';

export type Command = (context: {
  args: string[];
  openPack: () => Promise<SqlReader>;
}) => Promise<void>;

/** Answers each JSON line of standard input with one line that has the same `id`. */
export async function answerLines<Input>(
  schema: z.ZodType<Input>,
  answer: (input: Input) => object | Promise<object>,
): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    let id: unknown = null;
    try {
      const input = z.looseObject({}).parse(JSON.parse(line.trim()));
      id = input.id ?? null;
      console.log(JSON.stringify({ id, ...(await answer(schema.parse(input))) }));
    } catch (error) {
      console.log(JSON.stringify({ id, error: describe(error) }));
    }
  }
}

function describe(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  if (error instanceof SyntaxError) return error.message;
  if (!(error instanceof Refusal)) console.error(error);
  return explain(error);
}
