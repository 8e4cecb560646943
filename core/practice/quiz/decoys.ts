import type { Passage } from '../../library/passage';
import type { Random } from '../../ports';
import { shuffled } from '../../random';
import { ARTICLE, keyTerms, type Clue } from './clue';

/** A term in more lessons than this is a broad one: "a living thing" would fit any animal's clue. */
const MOST_LESSONS = 3;

/** A lesson with this share of a clue's key words describes much the same thing. */
const SAME_THING = 1 / 3;

function speaksOf({ lesson }: Clue, { answer, meaning }: Clue): boolean {
  const said = new Set(keyTerms(lesson.text));
  function share(text: string): number {
    const terms = keyTerms(text);
    return terms.filter((term) => said.has(term)).length / terms.length;
  }
  return share(answer) === 1 || share(meaning) >= SAME_THING;
}

/**
 * A square is a rectangle too, and "chao" is also goodbye. So two clues may have the same answer
 * if they share a key word, or if either one's lesson names or describes the other's answer.
 */
function mayOverlap(clue: Clue, other: Clue): boolean {
  const own = keyTerms(`${clue.answer} ${clue.meaning}`);
  return (
    other.lesson === clue.lesson ||
    other.answer === clue.answer ||
    keyTerms(`${other.answer} ${other.meaning}`).some((term) => own.includes(term)) ||
    speaksOf(clue, other) ||
    speaksOf(other, clue)
  );
}

/**
 * A choice from another unit is safer, since a term's own kinds are taught beside it (an instinct
 * is an inherited trait). One with the same article is harder to spot.
 */
function merit(clue: Clue, other: Clue): number {
  const article = ({ answer }: Clue): string | undefined => ARTICLE.exec(answer)?.[0][0];
  return (
    2 * Number(other.lesson.unit !== clue.lesson.unit) + Number(article(other) === article(clue))
  );
}

/** Gives a way to pick up to `count` wrong choices for one of `clues`, from the others' answers. */
export function decoysFrom(
  clues: readonly Clue[],
  lessons: readonly Passage[],
  random: Random,
): (clue: Clue, count: number) => string[] {
  const texts = lessons.map(({ text }) => ` ${text.toLowerCase()}`);
  function isBroad({ answer }: Clue): boolean {
    const term = ` ${answer.replace(ARTICLE, '').toLowerCase()}`;
    return texts.filter((text) => text.includes(term)).length > MOST_LESSONS;
  }
  return (clue, count) => {
    const alike = shuffled(
      random,
      clues.filter(({ form }) => form === clue.form),
    );
    const decoys = new Set<string>();
    for (const other of alike.sort((a, b) => merit(clue, b) - merit(clue, a))) {
      if (decoys.size === count) break;
      if (!isBroad(other) && !mayOverlap(clue, other)) decoys.add(other.answer);
    }
    return [...decoys];
  };
}
