import { ask } from '@chalkpack/core/answer/ask';
import { useEffect } from 'react';
import { usePack } from '../../hooks/usePack';

const REHEARSAL = { question: 'Why is the sky blue?', band: '6-8' } as const;

let isRehearsed = false;

/**
 * The first answer after a launch also compiles patterns and reads the index from storage. One
 * that is thrown away gets this done while the real question is being typed.
 */
export function useRehearsal(): void {
  const { db } = usePack();
  useEffect(() => {
    if (!db || isRehearsed) return;
    isRehearsed = true;
    // A real question would meet the same failure, and reports it.
    ask(db, REHEARSAL).catch(() => {});
  }, [db]);
}
