import type { AlertServices } from '@chalkpack/frontend/src/services/alerts';

const waiting = new Map<string, ReturnType<typeof setInterval>>();

function forget(key: string): void {
  clearInterval(waiting.get(key));
  waiting.delete(key);
}

/** The browser's own notifications. Unlike a phone's, they come only while the page is open. */
export const alertServices: AlertServices = {
  alerts: {
    isAllowed: async () => Notification.permission === 'granted',
    ask: async () => void (await Notification.requestPermission()),
    pending: async () => [...waiting.keys()],
    async schedule(key, { at, title, body }) {
      // A timeout cannot be longer than 25 days.
      const check = setInterval(() => {
        if (new Date() < at) return;
        forget(key);
        new Notification(title, { body });
      }, 1000);
      waiting.set(key, check);
    },
    cancel: async (key) => forget(key),
  },
  watchErrors(listener) {
    const report = ({ error }: ErrorEvent): void => void listener(error);
    addEventListener('error', report);
    return () => removeEventListener('error', report);
  },
};
