import { LIBRARY_SUBJECTS, SUBJECT_NAMES } from '@chalkpack/schemas/school';
import type { Services } from '../services/services';
import { put, type Change } from './records';

export function defaultSettings({ newId }: Services): Change {
  return put('settings', {
    id: 'settings',
    theme: 'system',
    textScale: 1,
    lastTab: 'AskTab',
    teacherMode: false,
    onlineAnswers: false,
    crashReports: false,
    packVersion: null,
    installId: newId(),
    gradeBand: '6-8',
    setupSeen: false,
  });
}

export function defaultSubjects({ newId, now }: Services): Change {
  return put(
    'subjects',
    LIBRARY_SUBJECTS.map((libraryKey, position) => ({
      id: newId(),
      name: SUBJECT_NAMES[libraryKey],
      position,
      createdAt: now().toISOString(),
      libraryKey,
    })),
  );
}
