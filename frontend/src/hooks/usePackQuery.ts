import type { SqlReader } from '@chalkpack/core/ports';
import { explain, Refusal } from '@chalkpack/core/refusal';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { usePack } from './usePack';

export interface PackQuery<Data> {
  /** The last result, which stays while a newer one loads. */
  data: Data | undefined;
  loading: boolean;
  /** In the user's words, for a `Notice`. */
  error: { message: string; actions: { label: string; onPress: () => void }[] } | null;
}

/** Reads from the pack, and again whenever `key` changes. A late, older result is dropped. */
export function usePackQuery<Data>(
  key: readonly unknown[],
  read: (db: SqlReader) => Promise<Data>,
): PackQuery<Data> {
  const { db } = usePack();
  const wanted = JSON.stringify(key);
  const [result, setResult] = useState<{ key: string; data?: Data; error?: unknown }>();
  const [attempt, setAttempt] = useState(0);
  const run = useLatestCallback(read);

  useEffect(() => {
    if (!db) return;
    let current = true;
    run(db).then(
      (data) => current && setResult({ key: wanted, data }),
      (error: unknown) => current && setResult({ key: wanted, error }),
    );
    return () => {
      current = false;
    };
  }, [db, wanted, attempt, run]);

  function retry(): void {
    setResult(undefined);
    setAttempt(attempt + 1);
  }

  // A refusal would only come again.
  const actions = result?.error instanceof Refusal ? [] : [{ label: 'Try again', onPress: retry }];
  return {
    data: result?.data,
    loading: result?.key !== wanted,
    error: result?.error ? { message: explain(result.error), actions } : null,
  };
}
