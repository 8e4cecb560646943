import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, test, type AppPage } from '../app';

const CHECK_6_FILE = fileURLToPath(
  new URL('../../test/fixtures/rosters/01-spec-check-6.csv', import.meta.url),
);
const WORKBOOK = fileURLToPath(
  new URL('../../test/fixtures/rosters/22-openpyxl-shared-strings.xlsx', import.meta.url),
);

const role = (app: AppPage) => app.page.getByRole('switch', { name: 'I’m a teacher' });

async function startWithClass(app: AppPage) {
  await app.start();
  await app.go('More');
  await role(app).click();
  await app.tap('Teacher Tools');
  await app.tap('Add a class');
  await app.field('Class name').fill('Science 7');
  await app.field(/^Section/).fill('B');
  await app.tap('Save class');
}

async function chooseRoster(app: AppPage, file: string | Buffer) {
  await app.tap('Import a roster');
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose a file');
  await (
    await chooser
  ).setFiles(
    typeof file === 'string' ? file : { name: 'class.csv', mimeType: 'text/csv', buffer: file },
  );
}

test('check 6: a row with no last name is skipped and counted', async ({ app, page }) => {
  await startWithClass(app);
  await chooseRoster(app, CHECK_6_FILE);
  await app.tap('Add 2 students');
  await expect(app.text('2 added, 1 skipped.')).toBeVisible();
  await expect(app.text('Row 3: Ben')).toBeVisible();
  await expect(app.text('No last name')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Done');

  await app.tap('Add a student');
  for (const name of ['Ben', 'Bea']) {
    await expect(app.field('First name')).toBeFocused();
    await page.keyboard.type(name);
    await app.field('Last name').fill('Okafor');
    await app.field(/^Student number/).press('Enter');
    await expect(app.text(`Added ${name} Okafor.`)).toBeVisible();
  }
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.expectAccessible();
  await app.tap('Done');
  await expect(app.text('4 students')).toBeVisible();
  await app.expectAccessible();
});

test('check 7: seven students make groups of 3, 2 and 2', async ({ app, page }) => {
  const names = ['Ada Eze', 'Bo Chen', 'Cy Díaz', 'Di Ito', 'Ed Fraser', 'Fay Gupta', 'Gus Haddad'];
  await startWithClass(app);
  await chooseRoster(app, Buffer.from(names.join('\n').replaceAll(' ', ',')));
  await app.tap('Pick the columns');
  await app.expectAccessible();
  await app.tap('Preview');
  await app.tap('Add 7 students');
  await expect(app.text('7 added, 0 skipped.')).toBeVisible();

  await app.tap('Make groups');
  await app.choose('By number');
  await expect(app.text('7 students make 1 group of 3 and 2 groups of 2.')).toBeVisible();
  await app.tap('Shuffle');
  await app.expectAccessible();
  await app.tap('Save');
  await app.tap(/1 group of 3 and 2 groups of 2/);

  const cards = page.getByRole('group', { name: /^Group \d/ });
  await expect(cards).toHaveCount(3);
  const groups = (await cards.allInnerTexts()).map((card) => card.split('\n').slice(1));
  expect(groups.map(({ length }) => length)).toEqual([3, 2, 2]);
  expect(groups.flat().sort()).toEqual(names);
});

test('check 8: saving a day again leaves one record, marked present', async ({ app, page }) => {
  await startWithClass(app);
  await chooseRoster(app, WORKBOOK);
  await app.tap('Add 27 students');
  await app.tap('Done');
  await app.tap('Take attendance');
  await app.choose('Victor Abernell: absent');
  await app.tap('Save attendance');
  await expect(app.text('Attendance saved for today.')).toBeVisible();

  await page.reload();
  await app.tap('Teacher Tools');
  await app.tap(/^Science 7 · B/);
  await app.tap('Take attendance');
  await expect(page.getByRole('radio', { name: 'Victor Abernell: absent' })).toBeChecked();
  await app.expectAccessible();
  await app.choose('Victor Abernell: present');
  await app.tap('Save attendance');
  await app.tap('Back');

  await app.tap('Attendance history');
  await expect(app.button(/present/)).toHaveText([/27 present/]);
  await app.expectAccessible();
  const download = page.waitForEvent('download');
  await app.tap('Export CSV');
  const lines = readFileSync(await (await download).path(), 'utf8').split('\r\n');
  expect(lines.filter((line) => line.startsWith('Abernell'))).toEqual([
    'Abernell,Victor,"=""00123""",1,0,0,0,100,present',
  ]);
  expect(lines).toContainEqual(expect.stringContaining("Kestrell,'=Maya,"));
});

test('teacher: a lesson plan survives a relaunch and the role being off', async ({ app }) => {
  await startWithClass(app);
  await app.tap('Lesson plans');
  await app.tap('Add a lesson plan');
  await app.field('Title').fill('Leaves');
  await app.field('Activities').fill('Collect leaves\nLabel one');
  await app.expectAccessible();

  await app.relaunch();
  await role(app).click();
  await expect(app.button('Teacher Tools')).toBeHidden();
  await role(app).click();
  await app.tap('Teacher Tools');
  await app.expectAccessible();
  await app.tap('Lesson plans');
  await app.tap(/^Leaves/);
  await expect(app.field('Activities')).toHaveValue('Collect leaves\nLabel one');
});
