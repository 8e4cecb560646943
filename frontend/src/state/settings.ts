import type { Settings } from '@chalkpack/schemas/records/settings';
import { commit, put } from './records';
import type { AppState, Thunk } from './store';

/** `openStore` makes sure that there is one. */
export function selectSettings(state: AppState): Settings {
  return state.records.settings[0]!;
}

export function changeSettings(changes: Partial<Settings>): Thunk {
  return (dispatch, getState) => {
    dispatch(commit(put('settings', { ...selectSettings(getState()), ...changes })));
  };
}
