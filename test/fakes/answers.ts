import type { AnswerServices } from '@chalkpack/frontend/src/services/answers';

export function fakeAnswerServices(): AnswerServices {
  return {};
}
