import { headline, splitText } from '@chalkpack/core/text/cut';
import { NOTE_BODY_LIMIT, NOTE_TITLE_LIMIT, type Note } from '@chalkpack/schemas/records/notes';
import { commit, put } from './records';
import type { Thunk } from './store';

export type NoteDraft = Pick<Note, 'title' | 'body' | 'source'>;

/** Saves a text of any length: as one note, or as several numbered ones. */
export function saveAsNotes(subjectId: string, draft: NoteDraft): Thunk<Note[]> {
  return (dispatch, _getState, { services }) => {
    const now = services.now().toISOString();
    const notes = splitText(draft.body, NOTE_BODY_LIMIT).map((body, index, { length }): Note => {
      const part = length > 1 ? ` (${index + 1} of ${length})` : '';
      const title = (headline(draft.title, NOTE_TITLE_LIMIT - part.length) + part).trim();
      const id = services.newId();
      return { id, subjectId, title, body, source: draft.source, createdAt: now, updatedAt: now };
    });
    dispatch(commit(put('notes', notes)));
    return notes;
  };
}
