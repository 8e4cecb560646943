import type { AppState, Thunk } from './store';

function unused(state: AppState, paths: readonly string[]): string[] {
  const used = new Set(state.records.attachments.map(({ localPath }) => localPath));
  return paths.filter((path) => !used.has(path));
}

/** Removes those of `paths` that no record refers to, either in memory or on disk. */
export function removeUnusedFiles(paths: readonly string[]): Thunk<Promise<void>> {
  return async (_dispatch, getState, { services, saved }) => {
    const candidates = unused(getState(), paths);
    if (candidates.length === 0) return;
    await saved();
    for (const path of unused(getState(), candidates)) await services.files.remove(path);
  };
}

/** Clears what an earlier launch left behind. Only at launch can no file be awaiting its record. */
export function sweepAttachments(): Thunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // A record that could not be read may be the one that refers to a file.
    if (getState().saving.setAside > 0) return;
    await dispatch(removeUnusedFiles(await services.files.list('attachments')));
  };
}
