import type { AngleMode } from '@chalkpack/core/math/angle';
import { Session, type SessionState } from '@chalkpack/core/math/programs/session';
import { useEffect, useState } from 'react';

/** Between slices the screen draws and hears Stop, so no program can freeze the app. */
const SLICE_MS = 25;

interface RunControls extends SessionState {
  /** Gives what is wrong with the answer, or null once it is taken. */
  answer: (text: string) => string | null;
  stop: () => void;
}

/** Runs a program once, from when it is mounted until it ends or is unmounted. */
export function useRun(body: string, angle: AngleMode): RunControls {
  const [session] = useState(() => new Session(body, angle));
  const [state, setState] = useState(session.state);

  useEffect(() => {
    if (state.status.kind !== 'running') return;
    const timer = setTimeout(() => {
      const until = performance.now() + SLICE_MS;
      session.runWhile(() => performance.now() < until);
      setState(session.state);
    });
    return () => clearTimeout(timer);
  }, [session, state]);

  return {
    ...state,
    answer: (text) => {
      const problem = session.answer(text);
      setState(session.state);
      return problem;
    },
    stop: () => {
      session.stop();
      setState(session.state);
    },
  };
}
