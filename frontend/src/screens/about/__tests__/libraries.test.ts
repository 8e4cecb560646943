import { readFileSync } from 'node:fs';
import libraries from '../libraries.json';

const json = (path) => JSON.parse(readFileSync(path, 'utf8'));

test('About names every library that the app depends on, with its licence', () => {
  const { packages } = json('package-lock.json');
  const used = ['frontend', 'core', 'schemas'].flatMap((workspace) =>
    Object.keys(packages[workspace].dependencies)
      .filter((name) => !name.startsWith('@chalkpack/'))
      .map((name) => [
        name,
        (packages[`${workspace}/node_modules/${name}`] ?? packages[`node_modules/${name}`]).license,
      ]),
  );
  expect(libraries).toEqual(Object.fromEntries(used));
});
