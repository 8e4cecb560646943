const WINDOW_MS = 20_000;
const SETTLE_MS = 1500;

/** Estimates the seconds left from the recent speed; null until there is enough to go on. */
export function createEstimator(): (ms: number, done: number, total: number) => number | null {
  const samples: { ms: number; done: number }[] = [];
  return (ms, done, total) => {
    samples.push({ ms, done });
    while (samples.length > 2 && ms - samples[0]!.ms > WINDOW_MS) samples.shift();
    const first = samples[0]!;
    if (ms - first.ms < SETTLE_MS || done <= first.done) return null;
    return ((total - done) * (ms - first.ms)) / (done - first.done) / 1000;
  };
}

export function describeTimeLeft(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  if (seconds < 60) return 'Under a minute left';
  return minutes < 90
    ? `About ${minutes} min left`
    : `About ${Math.round(minutes / 60)} hours left`;
}
