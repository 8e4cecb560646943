import { noteParts, typedParts, type NoteText } from '@chalkpack/core/notes/parts';
import type { Records } from '@chalkpack/schemas/records/collections';
import type { Attachment, Note } from '@chalkpack/schemas/records/notes';
import { commit, put, remove, type Change } from './records';
import type { Thunk } from './store';

export type NoteDraft = Pick<Note, 'title' | 'body' | 'source'>;

/** Saves a text of any length: as one note, or as several numbered ones. */
export function saveAsNotes(subjectId: string, draft: NoteDraft): Thunk<Note[]> {
  return (dispatch, _getState, { services }) => {
    const now = services.now().toISOString();
    const shared = { subjectId, source: draft.source, createdAt: now, updatedAt: now };
    const notes = noteParts(draft).map((part) => ({ id: services.newId(), ...shared, ...part }));
    dispatch(commit(put('notes', notes)));
    return notes;
  };
}

/**
 * Saves what the editor holds. `ids` is the note, then any that its text ran on into at the last
 * save; the result is that list for the next save.
 */
export function writeNote(
  ids: readonly string[],
  subjectId: string,
  text: NoteText,
): Thunk<string[]> {
  return (dispatch, getState, { services, saved }) => {
    const updatedAt = services.now().toISOString();
    const fresh = { subjectId, source: 'typed' as const, createdAt: updatedAt };
    const origin = getState().records.notes.findLast(({ id }) => id === ids[0]) ?? fresh;
    const notes = typedParts(text).map((part, index): Note => ({
      ...origin,
      ...part,
      id: ids[index] ?? services.newId(),
      updatedAt,
    }));
    dispatch(commit(put('notes', notes), remove('notes', ids.slice(notes.length))));
    // The app may be leaving the foreground, where Android stops the timer that would save this.
    saved().catch(() => {});
    return notes.map(({ id }) => id);
  };
}

export function moveNotes(ids: readonly string[], subjectId: string): Thunk {
  return (dispatch, getState) => {
    const notes = getState().records.notes.filter(({ id }) => ids.includes(id));
    const moved = notes.map((note) => ({ ...note, subjectId }));
    dispatch(commit(put('notes', moved)));
  };
}

interface NotesWithFiles {
  notes: Note[];
  attachments: Attachment[];
}

export function notesWhere(records: Records, test: (note: Note) => boolean): NotesWithFiles {
  const notes = records.notes.filter(test);
  const ids = new Set(notes.map(({ id }) => id));
  return { notes, attachments: records.attachments.filter(({ noteId }) => ids.has(noteId)) };
}

export function removalOf(found: NotesWithFiles): Change[] {
  return (['notes', 'attachments'] as const).map((name) => {
    const ids = found[name].map(({ id }) => id);
    return remove(name, ids);
  });
}

/** Returns the way to undo it. */
export function deleteNotes(ids: readonly string[]): Thunk<() => void> {
  return (dispatch, getState) => {
    const found = notesWhere(getState().records, ({ id }) => ids.includes(id));
    dispatch(commit(...removalOf(found)));
    return () => dispatch(commit(put('notes', found.notes), put('attachments', found.attachments)));
  };
}

/** A note with no words and no file is not worth a row in the list. */
export function dropIfBlank(noteId: string): Thunk {
  return (dispatch, getState) => {
    const { notes, attachments } = notesWhere(
      getState().records,
      ({ id, title, body }) => id === noteId && (title + body).trim() === '',
    );
    if (notes.length > 0 && attachments.length === 0) dispatch(commit(remove('notes', noteId)));
  };
}
