import { createAnswerClient, type AnswerService } from '@chalkpack/core/generate/client';
import { trimPassages } from '@chalkpack/core/generate/trim';
import type { AnswerServices } from '@chalkpack/frontend/src/services/answers';
import type { AnswerReply, AnswerRequest } from '@chalkpack/schemas/answer';
import { needNetwork } from '../controls/airplane';
import { chosenAnswerService, type AnswerServiceChoice } from '../controls/answerService';
import { localModel } from './localModel';

const THINKING_MS = 800;

/** Repeats what a model would be given, which passes the app's check as a faithful reply does. */
async function cannedAnswer({ question, passages }: AnswerRequest): Promise<AnswerReply> {
  await new Promise((resolve) => setTimeout(resolve, THINKING_MS));
  needNetwork();
  const notes = trimPassages(question, passages);
  return {
    answer:
      notes.map(({ body }) => body).join('\n') ||
      'This is the fake answer service. A real one would answer your question here.',
    citations: notes.map(({ id }) => id),
  };
}

export function answerServices(backendUrl: string): AnswerServices {
  const services: Record<AnswerServiceChoice, AnswerService> = {
    answers: cannedAnswer,
    hangs: () => new Promise(() => {}),
    refuses: () => Promise.reject(new Error('The fake answer service refused.')),
    backend: createAnswerClient(backendUrl),
  };
  return {
    localModel,
    async answerService(request, signal) {
      needNetwork();
      return services[chosenAnswerService()](request, signal);
    },
  };
}
