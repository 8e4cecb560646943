import { MODEL_SETTINGS, type ChatMessage, type Complete } from '@chalkpack/core/generate/model';
import { z } from 'zod';
import type { Config } from './config';

const choice = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completion = z.object({ choices: z.tuple([choice], choice) });

/** Its message holds nothing that the server sent, since a server's error can quote the question. */
export class ModelServerFault extends Error {}

export function chatRequest(messages: ChatMessage[], model?: string): object {
  return {
    model,
    messages,
    max_tokens: MODEL_SETTINGS.answerTokens,
    temperature: MODEL_SETTINGS.temperature,
    chat_template_kwargs: { enable_thinking: false },
  };
}

/** `url` is the base of an OpenAI-compatible API, such as `http://localhost:8000/v1`. */
export function modelServer(
  url: string,
  { MODEL_NAME, MODEL_API_KEY }: Pick<Config, 'MODEL_NAME' | 'MODEL_API_KEY'> = {},
): Complete {
  return async (messages, signal) => {
    const reply = await fetch(`${url.replace(/\/+$/, '')}/chat/completions`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(MODEL_API_KEY && { authorization: `Bearer ${MODEL_API_KEY}` }),
      },
      body: JSON.stringify(chatRequest(messages, MODEL_NAME)),
      redirect: 'error',
      signal,
    }).catch(() => {
      throw new ModelServerFault('The model server cannot be reached. Check MODEL_URL.');
    });
    const { data } = completion.safeParse(await reply.json().catch(() => null));
    if (!reply.ok || !data) {
      throw new ModelServerFault(`The model server sent status ${reply.status} and no answer.`);
    }
    const [{ message, finish_reason: ending }] = data.choices;
    return ending === 'stop' ? (message.content ?? null) : null;
  };
}
