import { isStorageFull } from '@chalkpack/core/refusal';
import type { Records } from '@chalkpack/schemas/records/collections';
import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';
import type { Services } from '../services/services';
import { defaultSettings, defaultSubjects } from './firstRun';
import { downloadSlice, type DownloadStatus } from './pack/download';
import { commit, recordsReducer } from './records';
import { loadRecords } from './saving/load';
import { savingChanged, savingSlice, type SavingStatus } from './saving/status';
import { createWriter } from './saving/writer';

export interface AppState {
  records: Records;
  saving: SavingStatus;
  download: DownloadStatus;
}

export interface ThunkTools {
  services: Services;
  /** Resolves once every change so far is on disk; rejects if that write fails. */
  saved: () => Promise<void>;
}

export type Thunk<Result = void> = ThunkAction<Result, AppState, ThunkTools, UnknownAction>;
export type AppDispatch = ThunkDispatch<AppState, ThunkTools, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<AppState> & Pick<ThunkTools, 'saved'>;

/**
 * Rejects, having written nothing, when the records cannot be read. Once `abandoned` fires the
 * store writes no more, so another can take its place.
 */
export async function openStore(services: Services, abandoned?: AbortSignal): Promise<AppStore> {
  const db = await services.databases.openRecords();
  const loaded = await loadRecords(db).catch(async (error: unknown) => {
    await db.close();
    throw error;
  });
  const save = createWriter(db, loaded, abandoned, (error) => {
    const problem = error === null ? null : isStorageFull(error) ? 'full' : 'failed';
    if (problem !== store.getState().saving.problem) store.dispatch(savingChanged({ problem }));
  });

  // With its own timeout, parsing or migration, redux-persist answers a failure by saving over
  // the user's records. `deserialize` is missing from its typings.
  const persistence: PersistConfig<Records> & { deserialize: false } = {
    key: 'records',
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => loaded.records,
      // What redux-persist hands over can lag behind the store, so the store's own state is saved.
      // The writer reports and retries its own failures.
      setItem: () => saved().catch(() => {}),
      removeItem: async () => {},
    },
  };
  const saved = (): Promise<void> => save(store.getState().records);
  const store: Store<AppState> = configureStore({
    reducer: combineReducers({
      records: persistReducer(persistence, recordsReducer),
      saving: savingSlice.reducer,
      download: downloadSlice.reducer,
    }),
    // Both checks walk every record on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { services, saved } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  await new Promise<void>((resolve) => persistStore(store, null, resolve));

  store.dispatch(savingChanged({ setAside: loaded.setAside }));
  if (loaded.records.settings.length === 0) store.dispatch(commit(defaultSettings(services)));
  if (loaded.isNew) store.dispatch(commit(defaultSubjects(services)));
  return { ...store, saved } as AppStore;
}
