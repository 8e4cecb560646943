import type { z } from 'zod';
import { askEntry } from './ask';
import { crashCollections } from './crashes';
import { mathCollections } from './math';
import { modelCollections } from './model';
import { attachment, note, subject } from './notes';
import { packFile, packRequest } from './pack';
import { practiceCollections } from './practice';
import { scanCollections } from './scan';
import { settings } from './settings';
import { sharingCollections } from './sharing';
import { studyCollections } from './study';
import { teacherCollections } from './teacher';
import { wordCollections } from './words';

/** The user's own work. A backup holds all of it. */
export const userCollections = {
  settings,
  subjects: subject,
  notes: note,
  attachments: attachment,
  askEntries: askEntry,
  ...studyCollections,
  ...mathCollections,
  ...wordCollections,
  ...practiceCollections,
  ...sharingCollections,
  ...teacherCollections,
};

/** Facts about this one phone, which a backup neither holds nor replaces. */
const deviceCollections = {
  packFiles: packFile,
  packRequests: packRequest,
  ...modelCollections,
  ...scanCollections,
  ...crashCollections,
};

/** Every kind of stored record. Each record has an `id` that is unique in its collection. */
export const collections = { ...userCollections, ...deviceCollections };

export type CollectionName = keyof typeof collections;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof collections)[Name]>;
export type Records = { readonly [Name in CollectionName]: readonly RecordOf<Name>[] };

export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];
