import { ANGLE_MODES } from '@chalkpack/core/math/angle';
import { calculate } from '@chalkpack/core/math/calculator/calculate';
import { UNDEFINED } from '@chalkpack/core/math/errors';
import { Refusal } from '@chalkpack/core/refusal';
import { z } from 'zod';
import { answerLines, type Command } from './command';

const request = z.object({ expression: z.string(), angle: z.enum(ANGLE_MODES).default('DEG') });

export const run: Command = () =>
  answerLines(request, ({ expression, angle }) => {
    const result = calculate(expression, angle);
    if (result.kind === 'refused') throw new Refusal(result.message);
    return { result: result.kind === 'value' ? result.digits : UNDEFINED };
  });
