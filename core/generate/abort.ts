/** Calls `listener` when the signal fires, or at once if it has. Gives a way to stop listening. */
export function onAbort(signal: AbortSignal, listener: () => void): () => void {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

export class Stopped extends Error {}

/** Rejects with `Stopped` once `stop` fires or the time is up, without waiting for the work to notice. */
export async function withDeadline<Result>(
  ms: number,
  stop: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), ms);
  const stopListening = onAbort(stop, () => controller.abort());
  try {
    return await new Promise((resolve, reject) => {
      onAbort(controller.signal, () => reject(new Stopped()));
      if (!controller.signal.aborted) work(controller.signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    stopListening();
  }
}
