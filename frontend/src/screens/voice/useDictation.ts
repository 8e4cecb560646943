import { explain } from '@chalkpack/core/refusal';
import { dictate } from '@chalkpack/core/voice/dictate';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../hooks/useServices';

type Stage =
  { name: 'listening' | 'transcribing' | 'unheard' } | { name: 'failed'; message: string };

interface Dictation {
  stage: Stage;
  /** The latest loudnesses, oldest first. */
  levels: readonly number[];
  finish: () => void;
  retry: () => void;
}

const QUIET: readonly number[] = Array(21).fill(0);

/** Listens from the moment that it is mounted. Unmounting turns the microphone off. */
export function useDictation(modelPath: string, onText: (text: string) => void): Dictation {
  const services = useServices();
  const [attempt, setAttempt] = useState(() => new AbortController());
  const [stage, setStage] = useState<Stage>({ name: 'listening' });
  const [levels, setLevels] = useState(QUIET);
  const deliver = useLatestCallback(onText);

  useEffect(() => {
    const cancel = new AbortController();
    services.speaker.stop();
    dictate(services.speechInput, {
      modelPath,
      finish: attempt.signal,
      cancel: cancel.signal,
      onLevel: (level) => setLevels((earlier) => [...earlier.slice(1), level]),
      onTranscribing: () => setStage({ name: 'transcribing' }),
    })
      .finally(services.keepAwake())
      .then(
        (text) => {
          if (cancel.signal.aborted) return;
          if (text) deliver(text);
          else setStage({ name: 'unheard' });
        },
        (error: unknown) => setStage({ name: 'failed', message: explain(error) }),
      );
    return () => cancel.abort();
  }, [services, modelPath, attempt, deliver]);

  return {
    stage,
    levels,
    finish: () => attempt.abort(),
    retry() {
      setStage({ name: 'listening' });
      setLevels(QUIET);
      setAttempt(new AbortController());
    },
  };
}
