import { z } from 'zod';

/** Youngest first. */
export const GRADE_BANDS = ['K-2', '3-5', '6-8', '9-12', 'college'] as const;
export const gradeBand = z.enum(GRADE_BANDS);
export type GradeBand = z.infer<typeof gradeBand>;

export const BAND_NAMES: Record<GradeBand, { short: string; long: string }> = {
  'K-2': { short: 'K–2', long: 'Grades K–2' },
  '3-5': { short: '3–5', long: 'Grades 3–5' },
  '6-8': { short: '6–8', long: 'Grades 6–8' },
  '9-12': { short: '9–12', long: 'Grades 9–12' },
  college: { short: 'College', long: 'College intro' },
};

export const LIBRARY_SUBJECTS = [
  'math',
  'english',
  'science',
  'social-studies',
  'languages',
  'arts',
] as const;
export const librarySubject = z.enum(LIBRARY_SUBJECTS);
export type LibrarySubject = z.infer<typeof librarySubject>;

export const SUBJECT_NAMES: Record<LibrarySubject, string> = {
  math: 'Math',
  english: 'English',
  science: 'Science',
  'social-studies': 'Social Studies',
  languages: 'Languages',
  arts: 'Arts',
};
