import { expect, test } from '../app';
import { fixture, sharedFile } from '../steps/files';
import { chooseRoster, startWithClass, switchTeacherRole } from '../steps/teacher';

test('teacher: a workbook and typed names fill a class, whose export stays text', async ({
  app,
  page,
}) => {
  await startWithClass(app);
  await chooseRoster(app, fixture('rosters/22-openpyxl-shared-strings.xlsx'), 'class.xlsx');
  await app.tap('Add 27 students', 'Done', 'Add a student');
  for (const name of ['Ben', 'Bea']) {
    await expect(app.field('First name')).toBeFocused();
    await page.keyboard.type(name);
    await app.field('Last name').fill('Okafor');
    await app.field(/^Student number/).press('Enter');
    await expect(app.text(`Added ${name} Okafor.`)).toBeVisible();
  }
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.tap('Done');
  await expect(app.text('29 students')).toBeVisible();

  await app.tap('Take attendance', 'Save attendance', 'Back', 'Attendance history');
  const lines = String(await sharedFile(app, 'Export CSV')).split('\r\n');
  expect(lines).toContain('Abernell,Victor,"=""00123""",1,0,0,0,100,present');
  expect(lines).toContainEqual(expect.stringContaining("Kestrell,'=Maya,"));
});

test('teacher: a lesson plan survives a relaunch and the role being off', async ({ app }) => {
  await startWithClass(app);
  await app.tap('Lesson plans');
  await app.tap('Add a lesson plan');
  await app.field('Title').fill('Leaves');
  await app.field('Activities').fill('Collect leaves\nLabel one');

  await app.relaunch();
  await switchTeacherRole(app);
  await expect(app.button('Teacher Tools')).toBeHidden();
  await switchTeacherRole(app);
  await app.tap('Teacher Tools');
  await app.tap('Lesson plans');
  await app.tap(/^Leaves/);
  await expect(app.field('Activities')).toHaveValue('Collect leaves\nLabel one');
});
