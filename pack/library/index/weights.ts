import { isSmall } from '@chalkpack/core/library/terms';
import type { Lexicon } from './lexicon';
import type { Reading } from './reading';

/** A smaller library is weighed as if it had this many passages, so that ranking sees one scale. */
const USUAL_SIZE = 7000;

/** What is assumed of a term until the questions show otherwise: answers repeat it 2.7 times in 3. */
const PRIOR = { repeated: 2.7, asked: 3 };

export const SMALL_WEIGHT = 3;

export class Tally extends Map<string, number> {
  add(keys: Iterable<string>): void {
    for (const key of keys) this.set(key, this.of(key) + 1);
  }

  of(key: string): number {
    return this.get(key) ?? 0;
  }
}

/**
 * How much a term says of a question's topic. Rarity alone would overrate words such as "happen",
 * which questions use and answers don't, so the lessons' own questions show which those are.
 */
export function termWeights(lessons: Reading[], lexicon: Lexicon): (term: string) => number {
  const [holding, asked, repeated] = [new Tally(), new Tally(), new Tally()];
  for (const lesson of lessons) {
    const answer = new Set([
      ...lesson.names.flatMap(lexicon.phraseTerms),
      ...lesson.sentences.flatMap(({ words }) => lexicon.sentenceTerms(words)),
    ]);
    const questions = [...new Set(lesson.asked.flatMap(lexicon.phraseTerms))];
    holding.add(new Set([...answer, ...questions]));
    asked.add(questions);
    repeated.add(questions.filter((term) => answer.has(term)));
  }
  const size = Math.max(lessons.length, USUAL_SIZE);
  return (term) => {
    if (isSmall(term)) return SMALL_WEIGHT;
    const need = (repeated.of(term) + PRIOR.repeated) / (asked.of(term) + PRIOR.asked);
    return Number((Math.log(size / (holding.of(term) + 1)) * need).toFixed(2));
  };
}
