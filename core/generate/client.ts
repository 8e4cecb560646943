import type { AnswerRequest } from '@chalkpack/schemas/answer';
import axios from 'axios';

export const ONLINE_CEILING_MS = 15_000;

/** Gives the reply's body, unchecked. Rejects on a refusal or a network error. */
export type AnswerService = (request: AnswerRequest, signal: AbortSignal) => Promise<unknown>;

export function createAnswerClient(backendUrl: string): AnswerService {
  return async (request, signal) => {
    const options = { baseURL: backendUrl, timeout: ONLINE_CEILING_MS, signal };
    return (await axios.post<unknown>('/answer', request, options)).data;
  };
}
