import type { SourcePassage } from '@chalkpack/schemas/answer';
import { isSmall, termsOf } from '../library/terms';
import { countWords, splitSentences } from '../text/sentences';

/** A cheap phone reads about 18 words of a prompt a second. */
const WORD_BUDGET = 130;

/**
 * The sentences that matter, in their own order: those of the library answer, or else the best
 * passage's opening, and then one for each part of the question that those leave out.
 */
export function trimPassages(
  question: string,
  passages: readonly SourcePassage[],
  libraryAnswer: string = passages[0]?.body ?? '',
): SourcePassage[] {
  const asked = [...new Set(termsOf(question))].filter((term) => !isSmall(term));
  const sentences = passages.flatMap((passage) =>
    splitSentences(passage.body).map((text) => {
      const terms = new Set(termsOf(`${passage.title}\n${text}`));
      const covers = asked.filter((term) => terms.has(term));
      return { passage, text, covers, isAnswer: libraryAnswer.includes(text) };
    }),
  );
  const others = sentences
    .filter(({ isAnswer, covers }) => !isAnswer && covers.length > asked.length / 2)
    .sort((a, b) => b.covers.length - a.covers.length);

  const kept = new Map<string, SourcePassage>();
  const open = new Set(asked);
  let room = WORD_BUDGET;
  for (const { passage, text, covers, isAnswer } of [
    ...sentences.filter((one) => one.isAnswer),
    ...others,
  ]) {
    const isWanted = isAnswer || covers.some((term) => open.has(term));
    if (!isWanted || kept.has(text) || countWords(text) > room) continue;
    kept.set(text, passage);
    room -= countWords(text);
    for (const term of covers) open.delete(term);
  }
  return passages.flatMap((passage) => {
    const own = sentences.filter(
      (one) => one.passage === passage && kept.get(one.text) === passage,
    );
    const body = [...new Set(own.map(({ text }) => text))].join(' ');
    return body ? { ...passage, body } : [];
  });
}
