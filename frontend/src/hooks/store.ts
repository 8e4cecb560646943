import type { CollectionName, RecordOf, Records } from '@chalkpack/schemas/records/collections';
import type { Settings } from '@chalkpack/schemas/records/settings';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings } from '../state/settings';
import type { AppDispatch, AppState } from '../state/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

/** A whole collection, oldest first. */
export function useRecords<Name extends CollectionName>(collection: Name): Records[Name] {
  return useAppSelector((state) => state.records[collection]);
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useAppSelector((state) => state.records[collection].find((record) => record.id === id));
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppSelector((state) => selectSettings(state)[key]);
}
