import { z } from 'zod';
import { id, instant } from './fields';
import { attachment, note } from './notes';

/** A scan or an import that is not a note yet. */
const scanDraft = z.object({
  id,
  kind: attachment.shape.kind,
  source: note.shape.source.extract(['scan', 'import']),
  /** The name of our own copy, which it keeps as an attachment. */
  fileName: z.string().regex(/^\w[\w.-]*$/),
  /** Null until the file has been read. */
  extractedText: z.string().nullable(),
  /** The text with the user's corrections, in pieces that a text field can hold. */
  parts: z.array(z.string()),
  createdAt: instant,
});
export type ScanDraft = z.infer<typeof scanDraft>;

export const scanCollections = { scanDrafts: scanDraft };
