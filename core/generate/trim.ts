import type { SourcePassage } from '@chalkpack/schemas/answer';
import { countWords, splitSentences } from '../text/sentences';
import { factKeys } from './tokens';

/** A cheap phone reads about 18 words of a prompt a second. */
const WORD_BUDGET = 130;

/**
 * The sentences that matter, in their own order: those of the library answer, or else the best
 * passage's opening, and then any that speak to a part of the question that those leave out.
 */
export function trimPassages(
  question: string,
  passages: readonly SourcePassage[],
  libraryAnswer: string = passages[0]?.body ?? '',
): SourcePassage[] {
  const answered = factKeys(libraryAnswer);
  const open = [...factKeys(question)].filter((key) => !answered.has(key));
  const sentences = passages.flatMap((passage) =>
    splitSentences(passage.body).map((text) => {
      if (libraryAnswer.includes(text)) return { passage, text, score: Number.MAX_VALUE };
      const keys = factKeys(`${passage.title}\n${text}`);
      return { passage, text, score: open.filter((key) => keys.has(key)).length };
    }),
  );

  const kept = new Map<string, SourcePassage>();
  let room = WORD_BUDGET;
  for (const { passage, text, score } of [...sentences].sort((a, b) => b.score - a.score)) {
    if (score === 0 || kept.has(text) || countWords(text) > room) continue;
    kept.set(text, passage);
    room -= countWords(text);
  }
  return passages.flatMap((passage) => {
    const own = sentences.filter(
      (one) => one.passage === passage && kept.get(one.text) === passage,
    );
    const body = [...new Set(own.map(({ text }) => text))].join(' ');
    return body ? { ...passage, body } : [];
  });
}
