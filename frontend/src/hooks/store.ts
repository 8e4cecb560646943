import type { CollectionName, RecordOf, Records } from '@chalkpack/schemas/records/collections';
import type { Settings } from '@chalkpack/schemas/records/settings';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectSettings } from '../state/settings';
import type { AppDispatch, AppState } from '../state/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

/**
 * Holds still while the screen is covered, so that work on another screen neither runs `select` nor
 * redraws this one. `select` must give the same value for the same state.
 */
export function useSelectorInView<Value>(select: (state: AppState) => Value): Value {
  const store = useStore<AppState>();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (look: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && look()),
        navigation.addListener('focus', look),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/** A whole collection, oldest first. */
export function useRecords<Name extends CollectionName>(collection: Name): Records[Name] {
  return useAppSelector((state) => state.records[collection]);
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  // The newest are the likeliest to be open.
  return useAppSelector((state) =>
    state.records[collection].findLast((record) => record.id === id),
  );
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppSelector((state) => selectSettings(state)[key]);
}
