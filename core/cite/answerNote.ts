import type { AskEntry } from '@chalkpack/schemas/records/ask';
import { NOT_FROM_LIBRARY } from '../answer/answer';

export const GENERATED_MARK = 'Worded by AI';

/** An answer as plain text with its sources, to save or share. */
export function answerNote(entry: AskEntry): { title: string; body: string } {
  const sources = entry.sources.map(
    ({ title, credit }, index) => `${index + 1}. ${title} · ${credit}`,
  );
  const lines = [
    entry.answer,
    '',
    'Sources',
    ...(sources.length > 0 ? sources : [NOT_FROM_LIBRARY]),
    ...(entry.generated ? [`${GENERATED_MARK}.`] : []),
  ];
  return { title: entry.question, body: lines.join('\n') };
}
