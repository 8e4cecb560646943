import { readTextFile } from '@chalkpack/core/scan/intake';
import { readPdf, type PageProgress } from '@chalkpack/core/scan/pdf';
import { readPicture } from '@chalkpack/core/scan/picture';
import { splitText } from '@chalkpack/core/text/cut';
import { NOTE_BODY_LIMIT } from '@chalkpack/schemas/records/notes';
import type { ScanDraft } from '@chalkpack/schemas/records/scan';
import type { Services } from '../services/services';
import { changeDraft, draftPath, DRAFTS_FOLDER } from './scanDrafts';
import type { Thunk } from './store';

interface Watcher {
  cancel: AbortSignal;
  onPage: (progress: PageProgress) => void;
}

/** Fills a draft with the text of its file. */
export function readDraft(draft: ScanDraft, watcher: Watcher): Thunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const extractedText = await textOf(draft, services, watcher).finally(services.keepAwake());
    if (watcher.cancel.aborted) return;
    const parts = splitText(extractedText, NOTE_BODY_LIMIT);
    dispatch(changeDraft(draft.id, () => ({ extractedText, parts })));
  };
}

async function textOf(draft: ScanDraft, services: Services, watcher: Watcher): Promise<string> {
  const { files, textRecognizer, openPdf } = services;
  const path = draftPath(draft);
  if (draft.kind === 'text') return readTextFile(await files.read(path));
  if (draft.kind === 'image') return readPicture(textRecognizer, await files.uri(path));

  // The recognizers take only files.
  const pagePath = `${DRAFTS_FOLDER}/${draft.id}-page.jpg`;
  async function recognize(jpeg: Uint8Array): Promise<string> {
    await files.write(pagePath, jpeg);
    return readPicture(textRecognizer, await files.uri(pagePath));
  }
  return readPdf(path, { openPdf, recognize, ...watcher }).finally(() => files.remove(pagePath));
}
