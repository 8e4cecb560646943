import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Services } from '../services/services';
import { openStore, type AppStore } from '../state/store';

const SLOW_MS = 5000;

export interface StoreOpening {
  store?: AppStore;
  /** Set once reading has failed. */
  error?: unknown;
  /** Reading is taking long, and goes on. */
  slow?: boolean;
  retry: () => void;
}

export function useStoreOpening(services: Services): StoreOpening {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Omit<StoreOpening, 'retry'>>({});

  useEffect(() => {
    const abandoned = new AbortController();
    const timer = setTimeout(() => setOutcome({ slow: true }), SLOW_MS);
    const settle = (result: typeof outcome): void => {
      clearTimeout(timer);
      if (!abandoned.signal.aborted) setOutcome(result);
    };
    openStore(services, abandoned.signal).then(
      (store) => settle({ store }),
      (error: unknown) => settle({ error }),
    );
    return () => {
      clearTimeout(timer);
      abandoned.abort();
    };
  }, [services, attempt]);

  // Android stops timers in the background, and redux-persist saves on one.
  const { store } = outcome;
  useEffect(() => {
    const watch = AppState.addEventListener('change', () => store?.saved().catch(() => {}));
    return () => watch.remove();
  }, [store]);

  return {
    ...outcome,
    retry() {
      setOutcome({});
      setAttempt(attempt + 1);
    },
  };
}
