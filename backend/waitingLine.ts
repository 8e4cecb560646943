import { onAbort } from '@chalkpack/core/generate/abort';
import type { Complete } from '@chalkpack/core/generate/model';
import pLimit from 'p-limit';
import { HttpRefusal } from './refusals';

/** Runs `slots` calls at once, lets `length` more wait, and refuses the rest. */
export function withWaitingLine(complete: Complete, slots: number, length: number): Complete {
  const inTurn = pLimit(slots);
  const callers = new Set<AbortSignal>();
  return async (messages, signal) => {
    if (callers.size >= slots + length) throw new HttpRefusal('busy');
    const leave = (): void => void callers.delete(signal);
    callers.add(signal);
    onAbort(signal, leave);
    return inTurn(() => (signal.aborted ? null : complete(messages, signal))).finally(leave);
  };
}
