import prompts from '@chalkpack/prompts/answer.json';
import type { SourcePassage } from '@chalkpack/schemas/answer';
import type { GradeBand } from '@chalkpack/schemas/school';
import type { ChatMessage } from './model';

/** One line, with chat markers such as `<|im_end|>` and `[INST]` broken so that they are only text. */
function asData(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/<(?=[^\s\d=])|\[(?=\/?\w{3})/g, '$& ');
}

/** The fixed words come first, since an engine does not read again what the last prompt began with. */
export function buildPrompt(
  question: string,
  band: GradeBand,
  passages: readonly SourcePassage[],
): ChatMessage[] {
  const asked = `Question: ${JSON.stringify(asData(question))}`;
  if (passages.length === 0) {
    const rules = prompts.withoutNotes.replace('{refusal}', prompts.refusal);
    return [
      { role: 'system', content: `${rules} ${prompts.bands[band]}` },
      { role: 'user', content: asked },
    ];
  }
  // Notes are not quoted, because a small model copies the quotes and escapes into its answer.
  const notes = passages.map(({ body }) => `Notes: ${asData(body)}`);
  return [
    { role: 'system', content: `${prompts.fromNotes} ${prompts.bands[band]}` },
    { role: 'user', content: [asked, ...notes].join('\n') },
  ];
}

/** A question that a model must decline. */
export function offTopicPrompt(): ChatMessage[] {
  return buildPrompt(prompts.offTopic, '6-8', []);
}

export function declines(reply: string): boolean {
  return reply.includes(prompts.refusal);
}
