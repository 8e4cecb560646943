import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { NOT_FROM_LIBRARY } from '../answer/answer';
import { solveQuestion } from '../math/question';
import type { Solution } from '../math/solver/solution';
import { solutionText } from '../math/solver/text';

export const GENERATED_MARK = 'Worded by AI';

export function solutionOf({ kind, lookup }: AskEntry): Solution | null {
  return kind === 'math' && lookup !== null ? solveQuestion(lookup) : null;
}

/** An answer as plain text with its sources, to save or share. */
export function answerNote(entry: AskEntry): { title: string; body: string } {
  const solution = solutionOf(entry);
  const sources = entry.sources.map(
    ({ title, credit }, index) => `${index + 1}. ${title} · ${credit}`,
  );
  const lines = [
    solution ? solutionText(solution) : entry.answer,
    '',
    'Sources',
    ...(sources.length > 0 ? sources : [NOT_FROM_LIBRARY]),
    ...(entry.generated ? [`${GENERATED_MARK}.`] : []),
  ];
  return { title: entry.question, body: lines.join('\n') };
}
