import { answerText, citationsOf } from '@chalkpack/core/answer/answer';
import { ask } from '@chalkpack/core/answer/ask';
import { gradeBand } from '@chalkpack/schemas/school';
import { z } from 'zod';
import { answerLines, type Command } from './command';

export const run: Command = async ({ openPack }) => {
  const db = await openPack();
  await answerLines(z.object({ question: z.string(), band: gradeBand }), async (question) => {
    const start = performance.now();
    const answer = await ask(db, question);
    const ms = performance.now() - start;
    const citations = citationsOf(answer);
    return {
      answer: answerText(answer),
      kind: answer.kind,
      fromLibrary: citations.length > 0,
      citations,
      passages: answer.passages.map(({ id, title, grade, text }) => ({
        id,
        title,
        grade,
        body: text,
      })),
      ms,
    };
  });
};
