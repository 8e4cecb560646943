import { installFiles, sweepPack } from '@chalkpack/core/install/install';
import { fetchManifest, offeredFiles } from '@chalkpack/core/install/manifest';
import { NetworkProblem } from '@chalkpack/core/install/stall';
import { createEstimator } from '@chalkpack/core/install/timeLeft';
import { explain } from '@chalkpack/core/refusal';
import type { Manifest, PackFileName } from '@chalkpack/schemas/manifest';
import type { Services } from '../../services/services';
import { commit, put, remove } from '../records';
import { changeSettings } from '../settings';
import type { AppState, Thunk } from '../store';
import { downloadChanged } from './download';

const running = new WeakMap<Services, AbortController>();

function requested(state: AppState): PackFileName[] {
  return state.records.packRequests.map(({ id }) => id);
}

/** Asks the server what it offers, unless a download is already doing so. */
export function checkPack(): Thunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (getState().download.phase !== 'idle') return;
    dispatch(downloadChanged({ phase: 'checking', problem: null }));
    await dispatch(forgetLostExtras());
    const outcome = await fetchManifest(services.packSource, services.backendUrl).then(
      (manifest) => ({ manifest }),
      (error: unknown) => ({ problem: explain(error) }),
    );
    if (!running.has(services)) dispatch(downloadChanged({ phase: 'idle', ...outcome }));
  };
}

/** An extra that is no longer whole is then offered again. The library has its own repair. */
function forgetLostExtras(): Thunk<Promise<void>> {
  return async (dispatch, getState, { services: { files } }) => {
    for (const { id, path, size } of getState().records.packFiles) {
      if (id !== 'library.db' && (await files.size(path).catch(() => size)) !== size)
        dispatch(commit(remove('packFiles', id)));
    }
  };
}

/** Downloads these files, installed or not. What is installed keeps working until they are whole. */
export function downloadPack(names: readonly PackFileName[]): Thunk<Promise<void>> {
  return (dispatch) => {
    dispatch(
      commit(
        put(
          'packRequests',
          names.map((id) => ({ id })),
        ),
      ),
    );
    return dispatch(resumeDownloads());
  };
}

/** Goes on with whatever was asked for. With nothing waiting, it makes no request. */
export function resumeDownloads(): Thunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (running.has(services) || requested(getState()).length === 0) return;
    const controller = new AbortController();
    const stop = controller.signal;
    const latestManifest = (): Promise<Manifest> =>
      fetchManifest(services.packSource, services.backendUrl);
    running.set(services, controller);
    const letSleep = services.keepAwake();
    dispatch(downloadChanged({ phase: 'checking', problem: null }));
    let problem: string | null = null;
    try {
      let manifest = await latestManifest();
      while (requested(getState()).length > 0) {
        try {
          await dispatch(installRequested(manifest, stop));
        } catch (error) {
          // The failure may only mean that a new pack was published meanwhile.
          if (!(error instanceof NetworkProblem) || stop.aborted) throw error;
          const newer = await latestManifest().catch(() => manifest);
          if (newer.version === manifest.version) throw error;
          manifest = newer;
        }
      }
    } catch (error) {
      if (!stop.aborted) problem = explain(error);
    }
    letSleep();
    running.delete(services);
    dispatch(downloadChanged({ phase: 'idle', file: null, problem }));
  };
}

function installRequested(manifest: Manifest, stop: AbortSignal): Thunk<Promise<void>> {
  return async (dispatch, getState, { services, saved }) => {
    const names = requested(getState());
    const offered = offeredFiles(manifest, services.device.totalMemory);
    const estimate = createEstimator();
    // An old file goes only once the switch away from it is on disk.
    const sweep = (): Promise<void> =>
      saved().then(() => sweepPack(services.files, getState().records.packFiles, offered));

    dispatch(downloadChanged({ manifest }));
    await sweep();
    await installFiles(
      services,
      offered.filter(({ name }) => names.includes(name)),
      {
        stop,
        onProgress(progress) {
          const { phase, doneBytes, totalBytes } = progress;
          const secondsLeft =
            phase === 'downloading'
              ? estimate(services.now().getTime(), doneBytes, totalBytes)
              : null;
          dispatch(downloadChanged({ ...progress, secondsLeft }));
        },
        onInstalled(file) {
          dispatch(commit(put('packFiles', file), remove('packRequests', file.id)));
          if (file.id === 'library.db') dispatch(changeSettings({ packVersion: manifest.version }));
          return sweep();
        },
      },
    );
    dispatch(commit(remove('packRequests', names)));
  };
}

/** Stops downloading. The parts so far are kept for next time. */
export function pauseDownloads(): Thunk {
  return (dispatch, getState, { services }) => {
    dispatch(commit(remove('packRequests', requested(getState()))));
    running.get(services)?.abort();
  };
}

/** Frees the room that an optional file takes. */
export function removePackFile(name: PackFileName): Thunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const file = getState().records.packFiles.find(({ id }) => id === name);
    dispatch(commit(remove('packFiles', name)));
    if (file) await services.files.remove(file.path);
  };
}
