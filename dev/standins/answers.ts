import type { AnswerServices } from '@chalkpack/frontend/src/services/answers';

export function answerServices(backendUrl: string): AnswerServices {
  return { backendUrl };
}
