import { memoryNeeded } from '@chalkpack/core/generate/model';
import type { PackFile } from '@chalkpack/schemas/records/pack';
import { selectSettings } from '../settings';
import type { AppState } from '../store';

export type ModelStatus = 'ready' | 'missing' | 'tooBig' | 'failed' | 'crashed';

export function selectModelFile(state: AppState): PackFile | undefined {
  return state.records.packFiles.find(({ id }) => id === 'model.gguf');
}

export function selectModelStatus(state: AppState, totalMemory: number | null): ModelStatus {
  const file = selectModelFile(state);
  if (!file) return 'missing';
  if (memoryNeeded(file.size) > (totalMemory ?? Infinity)) return 'tooBig';
  const start = state.records.modelStarts.find(({ sha256 }) => sha256 === file.sha256);
  return start && start.state !== 'starting' ? start.state : 'ready';
}

/** Whether `generateAnswer` would try anything, so that Ask shows a progress sign only then. */
export function selectWouldGenerate(
  state: AppState,
  { libraryAnswer, totalMemory }: { libraryAnswer: string | null; totalMemory: number | null },
): boolean {
  return (
    selectSettings(state).onlineAnswers ||
    (libraryAnswer !== null && selectModelStatus(state, totalMemory) === 'ready')
  );
}
