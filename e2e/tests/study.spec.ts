import type { Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expect, test, type AppPage } from '../app';

/** Presses the middle of `target`, and moves by `x` and `y` at a finger's pace. */
async function drag(target: Locator, { x = 0, y = 0 }) {
  const page = target.page();
  await target.hover();
  const box = (await target.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(100);
  for (let step = 1; step <= 20; step++) {
    await page.mouse.move(
      box.x + box.width / 2 + (x * step) / 20,
      box.y + box.height / 2 + (y * step) / 20,
    );
    await page.waitForTimeout(20);
  }
  await page.waitForTimeout(200);
  await page.mouse.up();
}

async function writeNote(app: AppPage, title: string, body: string) {
  await app.tap('New note');
  await app.field('Title').fill(title);
  await app.field('Note').fill(body);
}

/** The page's clock runs on from `time`, as a phone's does. */
const setClock = (app: AppPage, time: string) => app.page.clock.setSystemTime(time);

test('check 2: a renamed and dragged subject keeps its name and place', async ({ app, page }) => {
  const defaults = [/Math/, /English/, /Science/, /Social Studies/, /Languages/];
  const subjects = app.button(/No notes yet$/);
  await app.start();
  await app.go('Subjects');
  await expect(subjects).toHaveText([...defaults, /Arts/]);
  await app.expectAccessible();

  await drag(page.getByTestId('Drag Arts'), { x: -150 });
  await app.tap('Rename');
  await app.field('Subject name').fill('Music');
  await app.tap('Save');
  await drag(page.getByTestId('Drag Music'), { y: -390 });
  await expect(subjects).toHaveText([/Music/, ...defaults]);

  await app.relaunch();
  await expect(subjects).toHaveText([/Music/, ...defaults]);
});

test('check 3: deleting a subject takes both of its notes', async ({ app, page }) => {
  const search = page.getByLabel('Search your notes');
  await app.start();
  await app.go('Subjects', 'Science');
  await writeNote(app, 'Cells', 'A cell has a nucleus.');
  await app.expectAccessible();
  await app.tap('Back');
  await app.expectAccessible();
  await writeNote(app, 'Atoms', 'So has an atom: a nucleus.');
  await app.relaunch();
  await search.fill('nucleus');
  await expect(app.text('2 notes found')).toBeVisible();

  await drag(app.button(/^Cells/), { x: -150 });
  await app.tap('Delete');
  await expect(app.text('1 note found')).toBeVisible();
  await app.tap('Undo');
  await app.tap('Clear search');

  await drag(app.button(/^Science/), { x: -120 });
  await app.tap('Delete');
  await expect(app.text('Its 2 notes will be deleted too.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await app.relaunch();
  await expect(app.text('5 subjects · 0 notes')).toBeVisible();
  await expect(app.button(/^Science/)).toHaveCount(0);
  await search.fill('nucleus');
  await expect(app.text('No notes found')).toBeVisible();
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
  await app.expectAccessible();
  await page.getByLabel('End time').fill('16:45');
  await app.tap('Save');
  await expect(headings).toHaveText(['Today', 'Tomorrow', 'No date']);

  await page.clock.fastForward('04:00:00');
  await expect(headings).toHaveText(['Overdue', 'Today', 'No date']);
  await expect(app.button('Fractions, 4:00–4:45 pm')).toBeVisible();
  await app.expectAccessible();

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
    await page.waitForTimeout(1000);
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
  await app.expectAccessible();

  await reopenAt('16:30');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Done/);
  await expect(page.getByRole('img', { name: 'Friday: 5 min' })).toBeVisible();
});

test('backup: a damaged file changes nothing, and a whole one brings the work back', async ({
  app,
  page,
}) => {
  async function restoreFrom(buffer: Buffer) {
    const choosing = page.waitForEvent('filechooser');
    await app.tap('Restore a backup');
    await (await choosing).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
  }
  await app.start();
  await app.go('Subjects', 'Math');
  await writeNote(app, 'Primes', '2, 3, 5, 7');
  await app.tap('Back');
  const sharing = page.waitForEvent('download');
  await app.go('More', 'Settings', 'Back up my work');
  const zip = await readFile(await (await sharing).path());
  await app.go('Subjects', 'Options for Math', 'Delete', 'Delete');
  await expect(app.text('5 subjects · 0 notes')).toBeVisible();

  await app.go('More');
  await restoreFrom(zip.subarray(0, -40));
  await expect(app.text('This backup is damaged.')).toBeVisible();
  await restoreFrom(zip);
  await expect(app.text('6 subjects, 1 note')).toBeVisible();
  await expect(app.text('5 subjects, 0 notes')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Restore');
  await expect(app.text('Your backup is restored')).toBeVisible();

  await page.reload();
  await app.go('Subjects', 'Math', 'Primes');
  await expect(app.field('Note')).toHaveValue('2, 3, 5, 7');
});
