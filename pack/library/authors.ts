import type { Author } from './lessonFile';

export const CHALKPACK: Author = {
  prefix: 'chalkpack',
  source: {
    name: 'Chalkpack lessons (model-written)',
    licence: 'Part of Chalkpack',
    licenceUrl: null,
    url: null,
  },
};
