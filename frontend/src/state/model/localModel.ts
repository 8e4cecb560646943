import type { ChatMessage } from '@chalkpack/core/generate/model';
import { ModelQueue, type StartWatcher } from '@chalkpack/core/generate/queue';
import type { ModelStart } from '@chalkpack/schemas/records/model';
import type { Services } from '../../services/services';
import { commit, put, remove } from '../records';
import type { Thunk } from '../store';
import { selectModelFile, selectModelStatus } from './status';

const queues = new WeakMap<Services, ModelQueue>();

function queueOf(services: Services): ModelQueue {
  if (!queues.has(services)) queues.set(services, new ModelQueue(services.localModel));
  return queues.get(services)!;
}

/** Null when there is no usable model, or it was stopped. */
export function runModel(
  messages: ChatMessage[],
  signal: AbortSignal,
): Thunk<Promise<string | null>> {
  return async (dispatch, getState, { services, saved }) => {
    const file = selectModelFile(getState());
    const isReady = (): boolean =>
      selectModelStatus(getState(), services.device.totalMemory) === 'ready';
    if (!file || !isReady()) return null;

    const note = (state: ModelStart['state']): void =>
      void dispatch(commit(put('modelStarts', { id: 'model', sha256: file.sha256, state })));
    const watcher: StartWatcher = {
      // The note must be on disk first: if the model kills the app, it is all that is left.
      async starting() {
        if (!isReady()) throw new Error('The model failed while this question waited.');
        note('starting');
        await saved().catch((error: unknown) => {
          dispatch(forgetModelStart());
          throw error;
        });
      },
      ended: (outcome) => (outcome === 'failed' ? note('failed') : dispatch(forgetModelStart())),
    };
    return queueOf(services).complete({ path: file.path, messages, watcher }, signal);
  };
}

/** Also gives a model that went wrong another try. */
export function forgetModelStart(): Thunk {
  return (dispatch) => void dispatch(commit(remove('modelStarts', 'model')));
}

/** For launch: a start that never ended took the app down with it. */
export function noticeModelCrash(): Thunk {
  return (dispatch, getState) => {
    const [start] = getState().records.modelStarts;
    if (start?.state !== 'starting') return;
    dispatch(commit(put('modelStarts', { ...start, state: 'crashed' })));
  };
}

export function releaseModel(): Thunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // If the app is closed from here on, the model is not to blame.
    if (getState().records.modelStarts[0]?.state === 'starting') dispatch(forgetModelStart());
    await queues.get(services)?.release();
  };
}
