import { plainText } from '@chalkpack/core/library/passage';
import { plural } from '@chalkpack/core/text/amounts';
import { fold } from '@chalkpack/core/text/fold';
import { countWords, splitSentences } from '@chalkpack/core/text/sentences';
import type { GradeBand } from '@chalkpack/schemas/school';
import { fleschKincaid } from 'flesch-kincaid';
import { syllable } from 'syllable';
import type { Draft } from './draft';
import { remembering } from './remembering';

const WORDS = { lesson: [40, 130], entry: [20, 50] } as const;
const HIGHEST_LEVEL: Partial<Record<GradeBand, number>> = { 'K-2': 3, '3-5': 6, '6-8': 9 };

const syllablesIn = remembering(syllable);

/** The Flesch–Kincaid grade. */
export function readingLevel(text: string): number {
  return fleschKincaid({
    sentence: splitSentences(text).length,
    word: countWords(text),
    syllable: (text.toLowerCase().match(/[\p{L}\d']+/gu) ?? []).reduce(
      (sum, word) => sum + Math.max(1, syllablesIn(word)),
      0,
    ),
  });
}

function* shapeProblems({ kind, body, questions, mature, grade }: Draft): Generator<string> {
  const [fewest, most] = WORDS[kind === 'entry' ? 'entry' : 'lesson'];
  const words = countWords(body);
  if (words < fewest || words > most) {
    yield `has ${plural(words, 'word')}. It needs ${fewest} to ${most}.`;
  }
  if (kind === 'lesson' && (questions.length < 2 || questions.length > 3)) {
    yield 'needs two or three lines that start with "Q:", each a way to ask for it.';
  }
  if (mature && (grade === 'K-2' || grade === '3-5')) {
    yield `is marked mature, so grade ${grade} would never see it. Move it to 6-8 or above.`;
  }
}

function* duplicates(drafts: Draft[]): Generator<string> {
  const firstPlace = new Map<string, string>();
  for (const { id, body, title, place } of drafts) {
    for (const [what, key] of Object.entries({ title: id, text: fold(body) })) {
      const earlier = firstPlace.get(key);
      if (earlier) yield `${place}: "${title}" has the same ${what} as ${earlier}.`;
      else firstPlace.set(key, place);
    }
  }
}

function* levelProblems(drafts: Draft[]): Generator<string> {
  for (const [grade, highest] of Object.entries(HIGHEST_LEVEL)) {
    const lessons = drafts
      .filter((draft) => draft.kind === 'lesson' && draft.grade === grade)
      .map(({ body, place }) => ({ place, level: readingLevel(plainText(body)) }))
      .sort((a, b) => a.level - b.level);
    const median = lessons[(lessons.length - 1) >> 1]?.level ?? 0;
    if (median > highest) {
      yield `${lessons.at(-1)!.place}: The ${grade} lessons read at grade ${median.toFixed(1)}, and may reach ${highest}. Use shorter words and sentences, starting with this one.`;
    }
  }
}

/** Throws every problem of length, repetition and reading level at once, each with its place. */
export function checkLessons(drafts: Draft[]): void {
  const problems = [
    ...drafts.flatMap((draft) =>
      [...shapeProblems(draft)].map((problem) => `${draft.place}: "${draft.title}" ${problem}`),
    ),
    ...duplicates(drafts),
    ...levelProblems(drafts),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
