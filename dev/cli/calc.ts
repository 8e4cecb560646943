import { calculate } from '@chalkpack/core/math/calculator/calculate';
import { UNDEFINED } from '@chalkpack/core/math/errors';
import { Refusal } from '@chalkpack/core/refusal';
import { angleMode } from '@chalkpack/schemas/records/math';
import { z } from 'zod';
import { answerLines, type Command } from './command';

const request = z.object({ expression: z.string(), angle: angleMode.default('DEG') });

export const run: Command = () =>
  answerLines(request, ({ expression, angle }) => {
    const result = calculate(expression, angle);
    if (result.kind === 'refused') throw new Refusal(result.message);
    return { result: result.kind === 'value' ? result.digits : UNDEFINED };
  });
