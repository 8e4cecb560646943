import { wordSearch, wordsAsText } from '@chalkpack/core/words/text';
import { answerLines, type Command } from './command';

export const run: Command = async ({ openPack }) => {
  const db = await openPack();
  await answerLines(wordSearch, (search) => wordsAsText(db, search));
};
