import prompts from '@chalkpack/prompts/answer.json';
import type { SourcePassage } from '@chalkpack/schemas/answer';
import { gradeBand, type GradeBand } from '@chalkpack/schemas/school';
import type { ChatMessage } from './model';

/** One line, with chat markers such as `<|im_end|>` and `[INST]` broken so that they are only text. */
function asData(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/<(?=[^\s\d=])|\[(?=\/?\w{3})/g, '$& ');
}

/** Notes are not quoted, because a small model copies the quotes and escapes into its answer. */
function asking(question: string, notes: string[]): ChatMessage {
  const lines = notes.map((note) => `\nNotes: ${asData(note)}`);
  return {
    role: 'user',
    content: `Question: ${JSON.stringify(asData(question))}${lines.join('')}`,
  };
}

/** The fixed words come first, since an engine does not read again what the last prompt began with. */
export function buildPrompt(
  question: string,
  band: GradeBand,
  passages: readonly SourcePassage[],
): ChatMessage[] {
  if (passages.length === 0) {
    const rules = prompts.withoutNotes.replace('{refusal}', prompts.refusal);
    return [{ role: 'system', content: `${rules} ${prompts.bands[band]}` }, asking(question, [])];
  }
  const { example } = prompts;
  return [
    { role: 'system', content: `${prompts.fromNotes} ${prompts.bands[band]}` },
    asking(example.question, [example.notes]),
    { role: 'assistant', content: example.answer },
    asking(
      question,
      passages.map(({ body }) => body),
    ),
  ];
}

/** Questions that a model must decline. It may decline one in one band and answer it in another. */
export function offTopicPrompts(): ChatMessage[][] {
  return gradeBand.options.flatMap((band) =>
    prompts.offTopic[band].map((question) => buildPrompt(question, band, [])),
  );
}

export function declines(reply: string): boolean {
  return reply.includes(prompts.refusal);
}
