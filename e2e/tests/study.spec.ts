import { expect, test, type AppPage } from '../app';
import { pickFile, sharedFile } from '../steps/files';
import { drag, writeNote } from '../steps/subjects';

/** The page's clock runs on from `time`, as a phone's does. */
const setClock = (app: AppPage, time: string) => app.page.clock.setSystemTime(time);

test('notes: one left open survives a relaunch, is found, and comes back with Undo', async ({
  app,
}) => {
  await app.start();
  await app.go('Subjects', 'Science');
  await writeNote(app, 'Cells', 'A cell has a nucleus.');
  await app.tap('Back');
  await writeNote(app, 'Atoms', 'So has an atom: a nucleus.');
  await app.relaunch();
  await app.field('Search your notes').fill('nucleus');
  await expect(app.text('2 notes found')).toBeVisible();

  await drag(app.button(/^Cells/), { x: -150 });
  await app.tap('Delete');
  await expect(app.text('1 note found')).toBeVisible();
  await app.tap('Undo');
  await expect(app.text('2 notes found')).toBeVisible();
});

test('planner: days stay right across midnight, a clock change and a flight', async ({
  app,
  page,
}) => {
  const browser = await page.context().newCDPSession(page);
  const flyTo = (timezoneId: string) =>
    browser.send('Emulation.setTimezoneOverride', { timezoneId });
  const headings = page.getByRole('heading', { level: 2 });
  await flyTo('America/New_York');
  await setClock(app, '2027-03-13T23:00-05:00');
  await app.start();
  await app.go('More', 'Planner', 'Add to planner');
  await app.field('Title').fill('Map worksheet');
  await app.button('Save').dblclick();
  await app.tap('Add to planner');
  await app.field('Title').fill('Tidy folder');
  await app.choose('No date');
  await app.tap('Save');

  await app.tap('Add to planner');
  await app.choose('Study block');
  await app.field('Title').fill('Fractions');
  await page.getByLabel('Start date').fill('2027-03-14');
  await page.getByLabel('Start time').fill('16:00');
  await page.getByLabel('End time').fill('15:00');
  await app.tap('Save');
  await expect(app.text('The end must come after the start.')).toBeVisible();
  await page.getByLabel('End time').fill('16:45');
  await app.tap('Save');
  await expect(headings).toHaveText(['Today', 'Tomorrow', 'No date']);

  await page.clock.fastForward('04:00:00');
  await expect(headings).toHaveText(['Overdue', 'Today', 'No date']);
  await expect(app.button('Fractions, 4:00–4:45 pm')).toBeVisible();

  await flyTo('Asia/Tokyo');
  await app.relaunch();
  await app.tap(/^Planner.*1 overdue/);
  await expect(headings).toHaveText(['Overdue', 'Tomorrow', 'No date']);
  await expect(app.button('Fractions, 5:00–5:45 am')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Map worksheet' }).click();
  await app.choose('Done 1');
  await expect(headings).toHaveText(['Yesterday']);
});

test('timer: killed at minute 2 of 5 with notifications off, it logs one period', async ({
  app,
  page,
}) => {
  async function reopenAt(time: string) {
    await app.letSave();
    await page.goto('about:blank');
    await setClock(app, `2027-01-08T${time}`);
    await page.goto('/');
    await app.tap('Timer');
  }
  await setClock(app, '2027-01-08T15:00');
  await app.start();
  await app.go('More', 'Timer', 'Subject:', 'Science');
  for (let minutes = 25; minutes > 5; minutes -= 5) await app.tap('Decrease focus');
  await expect(app.button('Decrease focus')).toBeDisabled();
  await setClock(app, '2027-01-08T16:00');
  await app.tap('Start');
  await expect(app.text('Notifications are off.')).toBeVisible();
  await page.clock.fastForward('02:00');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Focus, 2:/);

  await reopenAt('16:06');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Break/);
  await expect(app.text(/^Science1 focus period · 5 min$/)).toBeVisible();

  await reopenAt('16:30');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Done/);
  await expect(page.getByRole('img', { name: 'Friday: 5 min' })).toBeVisible();
});

test('backup: a damaged file changes nothing, and a whole one brings the work back', async ({
  app,
  page,
}) => {
  const restoreFrom = (zip: Buffer) => pickFile(app, 'Restore a backup', 'backup.zip', zip);
  await app.start();
  await app.go('Subjects', 'Math');
  await writeNote(app, 'Primes', '2, 3, 5, 7');
  await app.tap('Back');
  await app.go('More', 'Settings');
  const zip = await sharedFile(app, 'Back up my work');
  await app.go('Subjects', 'Options for Math', 'Delete', 'Delete');
  await expect(app.text('5 subjects · 0 notes')).toBeVisible();

  await app.go('More');
  await restoreFrom(zip.subarray(0, -40));
  await expect(app.text('This backup is damaged.')).toBeVisible();
  await app.tap('OK');
  await restoreFrom(zip);
  await expect(app.text('6 subjects, 1 note')).toBeVisible();
  await expect(app.text('5 subjects, 0 notes')).toBeVisible();
  await app.expectAccessible('the restore dialog');
  await app.tap('Restore');
  await expect(app.text('Your backup is restored')).toBeVisible();

  await page.reload();
  await app.go('Subjects', 'Math', 'Primes');
  await expect(app.field('Note')).toHaveValue('2, 3, 5, 7');
});
