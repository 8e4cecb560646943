import { resultOf } from '@chalkpack/core/math/solver/result';
import { solve } from '@chalkpack/core/math/solver/solve';
import { stepTexts } from '@chalkpack/core/math/solver/text';
import { Refusal } from '@chalkpack/core/refusal';
import { z } from 'zod';
import { answerLines, type Command } from './command';

export const run: Command = () =>
  answerLines(z.object({ input: z.string() }), ({ input }) => {
    const solution = solve(input);
    if (solution.kind === 'refused') throw new Refusal(solution.message);
    return { result: resultOf(solution.outcome), steps: stepTexts(solution) };
  });
