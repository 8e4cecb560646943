import type { AnswerServices } from '../answers';

export function answerServices(backendUrl: string): AnswerServices {
  return { backendUrl };
}
