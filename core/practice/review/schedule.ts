import type { Memory } from '@chalkpack/schemas/records/practice';
import { min } from 'date-fns/min';
import { createEmptyCard, fsrs, Rating, State } from 'ts-fsrs';

/** When an item is next due, given how this review went. `memory` is null for a new item. */
export function reschedule(memory: Memory | null, right: boolean, now: Date): Memory {
  const before = {
    ...createEmptyCard(now),
    // FSRS refuses a last review in the future, which a clock that was set back would give it.
    ...(memory && { ...memory, state: State.Review, last_review: min([memory.reviewedAt, now]) }),
  };
  // The queue is daily, so there are no steps of minutes.
  const scheduler = fsrs({ enable_short_term: false });
  const { card } = scheduler.next(before, now, right ? Rating.Good : Rating.Again);
  const { due, stability, difficulty, reps, lapses } = card;
  const times = { due: due.toISOString(), reviewedAt: now.toISOString() };
  return { ...times, stability, difficulty, reps, lapses };
}
