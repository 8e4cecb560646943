export interface Alert {
  /** The record that it is about. */
  id: string;
  at: Date;
  title: string;
  body: string;
}

/** The system's local notifications. */
export interface AlertCenter {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, if it still may. */
  ask(): Promise<void>;
  /** The keys of the alerts that have not been shown yet. */
  pending(): Promise<string[]>;
  schedule(key: string, alert: Alert): Promise<void>;
  cancel(key: string): Promise<void>;
}

/** iOS keeps 64. The later ones get their turn at another launch. */
const MOST_PENDING = 60;

/** Makes the system's pending alerts match `wanted`, touching only those that differ. */
export async function matchAlerts(
  center: AlertCenter,
  wanted: readonly Alert[],
  now: Date,
): Promise<void> {
  const coming = wanted
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MOST_PENDING);
  // Android may deliver late, so an alert is not cancelled just because its time has come.
  const keep = new Set([...coming, ...wanted.filter(({ at }) => at <= now)].map(keyOf));
  const pending = await center.pending();
  for (const key of pending) if (!keep.has(key)) await center.cancel(key);

  const missing = coming.filter((alert) => !pending.includes(keyOf(alert)));
  if (missing.length === 0 || !(await center.isAllowed())) return;
  await Promise.all(missing.map((alert) => center.schedule(keyOf(alert), alert)));
}

/** Any change to an alert changes its key. */
function keyOf({ id, at, title, body }: Alert): string {
  return JSON.stringify([id, at, title, body]);
}
