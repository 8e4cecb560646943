import type { AppPage } from '../app';
import { pickFile } from './files';

export const SEVEN = [
  'Ada Eze',
  'Bo Chen',
  'Cy Díaz',
  'Di Ito',
  'Ed Fraser',
  'Fay Gupta',
  'Gus Haddad',
];
export const SEVEN_ROWS = SEVEN.join('\n').replaceAll(' ', ',');

export function switchTeacherRole({ page }: AppPage) {
  return page.getByRole('switch', { name: 'I’m a teacher' }).click();
}

export async function fillNewClass(app: AppPage) {
  await app.go('More');
  await switchTeacherRole(app);
  await app.tap('Teacher Tools', 'Add a class');
  await app.field('Class name').fill('Science 7');
  await app.field(/^Section/).fill('B');
}

export async function startWithClass(app: AppPage) {
  await app.start();
  await fillNewClass(app);
  await app.tap('Save class');
}

export async function chooseRoster(app: AppPage, contents: string | Buffer, name = 'class.csv') {
  await app.tap('Import a roster');
  await pickFile(app, 'Choose a file', name, Buffer.from(contents));
}
