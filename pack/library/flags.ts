export const LIBRARY_FLAGS = {
  wikipedia: { type: 'string' },
  factbook: { type: 'string' },
  lessons: { type: 'string' },
} as const;
