import type { Passage } from '@chalkpack/core/library/passage';
import { BAND_NAMES, SUBJECT_NAMES } from '@chalkpack/schemas/school';

/** "Science · Grades 6–8". */
export function shelfName({ subject, grade }: Pick<Passage, 'subject' | 'grade'>): string {
  return `${SUBJECT_NAMES[subject]} · ${BAND_NAMES[grade].long}`;
}
