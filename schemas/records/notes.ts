import { z } from 'zod';
import { librarySubject } from '../school';
import { requiredText, textUpTo } from '../text';
import { id, instant } from './fields';

export const SUBJECT_NAME_LIMIT = 40;
export const NOTE_TITLE_LIMIT = 80;
export const NOTE_BODY_LIMIT = 20_000;

export const subject = z.object({
  id,
  name: requiredText(SUBJECT_NAME_LIMIT, 'Give the subject a name.'),
  position: z.int(),
  createdAt: instant,
  /** Ties a default subject to its part of the library, whatever it is renamed to. */
  libraryKey: librarySubject.nullable(),
});
export type Subject = z.infer<typeof subject>;

export const note = z.object({
  id,
  subjectId: id,
  title: textUpTo(NOTE_TITLE_LIMIT),
  body: textUpTo(NOTE_BODY_LIMIT),
  source: z.enum(['typed', 'scan', 'import', 'qr', 'answer']),
  createdAt: instant,
  updatedAt: instant,
});
export type Note = z.infer<typeof note>;

export const attachment = z.object({
  id,
  noteId: id,
  kind: z.enum(['image', 'pdf', 'text']),
  /** Relative to the app's folder, which iOS moves at each update. */
  localPath: z.string().regex(/^attachments\/\w[\w.-]*$/),
  extractedText: z.string(),
});
export type Attachment = z.infer<typeof attachment>;
