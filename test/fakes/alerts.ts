import type { Alert, AlertCenter } from '@chalkpack/core/planner/alerts';
import type { AlertServices } from '@chalkpack/frontend/src/services/alerts';

class FakeAlertCenter implements AlertCenter {
  readonly waiting = new Map<string, Alert>();
  allowed = false;
  /** What the user answers when asked. */
  willAllow = true;

  isAllowed = async () => this.allowed;
  ask = async () => void (this.allowed ||= this.willAllow);
  pending = async () => [...this.waiting.keys()];
  cancel = async (key: string) => void this.waiting.delete(key);
  schedule = async (key: string, alert: Alert) => {
    if (!this.allowed) throw new Error('Notifications are not allowed.');
    this.waiting.set(key, alert);
  };
}

interface FakeAlertServices extends AlertServices {
  alerts: FakeAlertCenter;
  /** Acts as if nothing had caught this error. */
  throwUncaught(error: unknown): Promise<void>;
}

export function fakeAlertServices(): FakeAlertServices {
  const listeners = new Set<(error: unknown) => Promise<void>>();
  return {
    alerts: new FakeAlertCenter(),
    watchErrors(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async throwUncaught(error) {
      for (const listener of listeners) await listener(error);
    },
  };
}
