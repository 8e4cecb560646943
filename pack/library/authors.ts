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

export const SCHOOL: Author = {
  prefix: 'school',
  source: {
    name: 'Your school’s lessons',
    licence: 'Belongs to your school',
    licenceUrl: null,
    url: null,
  },
};

export function npmPackage(name: string, licence: string): Author {
  return {
    prefix: name,
    source: {
      name: `Data from the ${name} package`,
      licence,
      licenceUrl: `https://spdx.org/licenses/${licence}.html`,
      url: `https://www.npmjs.com/package/${name}`,
    },
  };
}
