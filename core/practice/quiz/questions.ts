import type { ChoiceQuestion } from '@chalkpack/schemas/records/practice';
import { GRADE_BANDS, type GradeBand, type LibrarySubject } from '@chalkpack/schemas/school';
import { listPassages } from '../../library/browse';
import type { Random, SqlReader } from '../../ports';
import { shuffled } from '../../random';
import { echoes } from './clue';
import { decoysFrom } from './decoys';
import { definitionClues } from './definitions';
import { translationClues } from './translations';

const QUESTIONS_PER_QUIZ = 10;
const WHOLE_SHELF = { offset: 0, limit: 2000 };

export function choiceCount(band: GradeBand): number {
  return band === 'K-2' ? 3 : 4;
}

/** Questions from the band's own lessons, then from younger bands' if those are too few. */
export async function dealQuiz(
  db: SqlReader,
  random: Random,
  { subject, band }: { subject: LibrarySubject; band: GradeBand },
): Promise<ChoiceQuestion[]> {
  const questions = new Map<string, ChoiceQuestion>();
  for (const grade of GRADE_BANDS.slice(0, GRADE_BANDS.indexOf(band) + 1).reverse()) {
    // Reading as the youngest keeps mature topics out of a game, at any age.
    const shelf = { reader: 'K-2', subject, grade, kind: 'lesson' } as const;
    const lessons = await listPassages(db, shelf, WHOLE_SHELF);
    const clues = [...lessons.flatMap(definitionClues), ...lessons.flatMap(translationClues)];
    const decoysFor = decoysFrom(clues, lessons, random);
    for (const clue of shuffled(random, clues)) {
      const { lesson, task, prompt, answer, meaning } = clue;
      if (echoes(answer, meaning)) continue;
      const offered = [answer, ...decoysFor(clue, choiceCount(band) - 1)];
      if (offered.length < choiceCount(band)) continue;
      const choices = shuffled(random, offered);
      questions.set(answer, {
        kind: 'choice',
        task,
        prompt,
        example: null,
        choices,
        answer,
        passageId: lesson.id,
      });
      if (questions.size === QUESTIONS_PER_QUIZ) return [...questions.values()];
    }
  }
  return [...questions.values()];
}
