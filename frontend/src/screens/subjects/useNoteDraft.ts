import type { NoteText } from '@chalkpack/core/notes/parts';
import type { Note } from '@chalkpack/schemas/records/notes';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { useAppDispatch, useRecord } from '../../hooks/store';
import { dropIfBlank, writeNote } from '../../state/notes';

/** With the write itself, this keeps what a kill can lose under a second. */
const SAVE_EVERY_MS = 400;
const BLANK: NoteText = { title: '', body: '' };

interface NoteDraft {
  /** Missing until something is typed in a new note. */
  note?: Note;
  text: NoteText;
  /** How many notes the text takes up. */
  parts: number;
  edit: (change: Partial<NoteText>) => void;
  /** Saves at once, and gives the ids of those notes. */
  saveNow: () => readonly string[];
}

/** The text in the editor, saved as it is typed. */
export function useNoteDraft(id: string, subjectId: string): NoteDraft {
  const dispatch = useAppDispatch();
  const note = useRecord('notes', id);
  const [typed, setTyped] = useState<NoteText | null>(null);
  const [parts, setParts] = useState(1);
  const ids = useRef([id]);
  const { title, body } = typed ?? note ?? BLANK;

  const save = useThrottledCallback((text: NoteText) => {
    ids.current = dispatch(writeNote(ids.current, subjectId, text));
    setParts(ids.current.length);
  }, SAVE_EVERY_MS);

  useFocusEffect(
    useCallback(() => {
      const watch = AppState.addEventListener('change', () => save.flush());
      return () => {
        watch.remove();
        save.flush();
        dispatch(dropIfBlank(id));
        // The note can change while another screen is in front, so the record takes over.
        ids.current = [id];
        setTyped(null);
        setParts(1);
      };
    }, [dispatch, id, save]),
  );

  return {
    note,
    text: { title, body },
    parts,
    edit(change) {
      const text = { title, body, ...change };
      setTyped(text);
      save(text);
    },
    saveNow() {
      if (!note) save({ title, body });
      save.flush();
      return ids.current;
    },
  };
}
