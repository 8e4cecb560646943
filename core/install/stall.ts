import { isStorageFull, Refusal } from '../refusal';

export const STALL_MS = 30_000;

/** The network let us down, so trying again may help. */
export class NetworkProblem extends Refusal {}

/**
 * Runs a request, giving up when `alive` has not been called for a while. It never waits for an
 * aborted request, since Android can leave one pending for ever.
 */
export function unlessStalled<Result>(
  request: (signal: AbortSignal, alive: () => void) => Promise<Result>,
  stop?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let giveUp = (): void => {};
  return new Promise<Result>((resolve, reject) => {
    giveUp = () => {
      reject(new NetworkProblem('The download stopped moving. Check your connection.'));
      controller.abort();
    };
    const alive = (): void => {
      clearTimeout(timer);
      if (!controller.signal.aborted) timer = setTimeout(giveUp, STALL_MS);
    };
    if (stop?.aborted) return giveUp();
    stop?.addEventListener('abort', giveUp);
    alive();
    request(controller.signal, alive).then(resolve, (error: unknown) =>
      reject(
        isStorageFull(error)
          ? error
          : new NetworkProblem('We could not get the pack from the server. Check your connection.'),
      ),
    );
  }).finally(() => {
    clearTimeout(timer);
    stop?.removeEventListener('abort', giveUp);
  });
}
