import type { Note } from '@chalkpack/schemas/records/notes';
import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/store';

/** Every note, held still while the screen is covered, so typing never redraws the lists beneath. */
export function useNotesInView(): readonly Note[] {
  const inFront = useIsFocused();
  return useAppSelector(
    (state) => state.records.notes,
    (shown, latest) => !inFront || shown === latest,
  );
}
