import { admit, type IncomingFile } from '@chalkpack/core/scan/intake';
import type { ScanDraft } from '@chalkpack/schemas/records/scan';
import type { NoteDraft } from './notes';
import { commit, put, remove } from './records';
import type { Thunk } from './store';

export const DRAFTS_FOLDER = 'drafts';

const UNTITLED = { image: 'Picture', pdf: 'PDF', text: 'Text file' };

export function draftPath({ fileName }: ScanDraft): string {
  return `${DRAFTS_FOLDER}/${fileName}`;
}

function attachmentPath({ fileName }: ScanDraft): string {
  return `attachments/${fileName}`;
}

export function draftTitle({ parts, kind }: ScanDraft): string {
  return /\S.*/.exec(parts[0] ?? '')?.[0] ?? UNTITLED[kind];
}

export function asNoteDraft(draft: ScanDraft): NoteDraft {
  return { title: draftTitle(draft), body: draft.parts.join(''), source: draft.source };
}

/** Keeps our own copy of the file, so that it outlasts the picker's cache and a kill. Gives the id. */
export function startDraft(
  file: IncomingFile,
  source: ScanDraft['source'],
): Thunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const { kind, extension, bytes } = await admit(file);
    const id = services.newId();
    const draft: ScanDraft = {
      id,
      kind,
      source,
      fileName: `${id}.${extension}`,
      extractedText: null,
      parts: [],
      createdAt: services.now().toISOString(),
    };
    // The record comes first, or a sweep could take the file for a stray.
    dispatch(commit(put('scanDrafts', draft)));
    try {
      await services.files.write(draftPath(draft), bytes);
    } catch (error) {
      await dispatch(discardDraft(id));
      throw error;
    }
    return id;
  };
}

/** Does nothing once the draft is gone. */
export function changeDraft(id: string, change: (draft: ScanDraft) => Partial<ScanDraft>): Thunk {
  return (dispatch, getState) => {
    const draft = getState().records.scanDrafts.find((other) => other.id === id);
    if (draft) dispatch(commit(put('scanDrafts', { ...draft, ...change(draft) })));
  };
}

export function editPart(id: string, index: number, text: string): Thunk {
  return changeDraft(id, ({ parts }) => ({
    parts: parts.map((part, at) => (at === index ? text : part)),
  }));
}

export function discardDraft(id: string): Thunk<Promise<void>> {
  return (dispatch) => {
    dispatch(commit(remove('scanDrafts', id)));
    return dispatch(sweepDraftFiles());
  };
}

/** Runs before a note is made, so that a full disk leaves no note without its file. */
export function copyToAttachments(draft: ScanDraft): Thunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { files } }) => {
    await files.write(attachmentPath(draft), await files.read(draftPath(draft)));
  };
}

/** Gives that copy to the note that was just made from the draft, and ends the draft. */
export function attachDraft(draft: ScanDraft, noteId: string): Thunk<Promise<void>> {
  return async (dispatch) => {
    const { id, kind, extractedText } = draft;
    const attachment = {
      id,
      noteId,
      kind,
      localPath: attachmentPath(draft),
      extractedText: extractedText ?? '',
    };
    dispatch(commit(put('attachments', attachment)));
    await dispatch(discardDraft(id));
  };
}

function sweepDraftFiles(): Thunk<Promise<void>> {
  return async (_dispatch, getState, { services: { files }, saved }) => {
    try {
      const paths = await files.list(DRAFTS_FOLDER);
      const { scanDrafts } = getState().records;
      await saved();
      const strays = paths.filter((path) => !scanDrafts.some(({ id }) => path.includes(id)));
      await Promise.all(strays.map((path) => files.remove(path)));
    } catch {
      // A file stays for as long as the disk may still hold its record. The next sweep takes it.
    }
  };
}
