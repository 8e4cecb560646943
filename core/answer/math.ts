import type { GradeBand } from '@chalkpack/schemas/school';
import { solveQuestion } from '../math/question';
import { solutionText } from '../math/solver/text';
import type { SqlReader } from '../ports';
import { plainAnswer, type Answer } from './answer';
import { cite } from './cite';
import { findInLibrary } from './find';

/** The solver's steps, with a lesson on that kind of problem if there is one. Null unless it is math. */
export async function answerFromSolver(
  db: SqlReader | null,
  question: string,
  band: GradeBand,
): Promise<Answer | null> {
  const solution = solveQuestion(question);
  if (!solution) return null;
  const text = solutionText(solution);
  const search =
    db && (await findInLibrary(db, { question: solution.topic, band, subject: 'math' }));
  const lesson = search?.ranked.find(({ answers, subject }) => answers && subject === 'math');
  const answer =
    db && lesson
      ? await cite(db, [{ id: lesson.id, quote: () => text }], [], band)
      : plainAnswer('math', text);
  return { ...answer, kind: 'math', simpler: null, deeper: null, lookup: question.trim() };
}
