import { expect } from '../app';
import { test } from '../camera';
import { answerOf, askAndHold, FELL_BACK, turnOnlineAnswersOn } from '../steps/ask';
import { fillMyCard, photoOfCode } from '../steps/cards';
import { fixture, sharedFile } from '../steps/files';
import { drag, writeNote } from '../steps/subjects';
import { chooseRoster, SEVEN, SEVEN_ROWS, startWithClass } from '../steps/teacher';

test('check 1: in airplane mode, a question gets a cited offline answer', async ({
  app,
  context,
}) => {
  await app.start({ pack: true });
  await context.setOffline(true);
  await app.choose('6–8');
  await app.field('Your question').fill('What is photosynthesis?');
  await app.tap('Send question');

  await expect(answerOf(app)).toContainText(/Offline.*plants use sunlight/);
  await app.tap(/^Source 1: Photosynthesis/);
  await expect(app.text('Chalkpack lessons (model-written)')).toBeVisible();
});

test('check 2: a renamed and dragged subject keeps its name and place', async ({ app, page }) => {
  const others = [/Math/, /English/, /Science/, /Social Studies/, /Languages/];
  const subjects = app.button(/No notes yet$/);
  await app.start();
  await app.go('Subjects');
  await expect(subjects).toHaveText([...others, /Arts/]);

  await drag(page.getByTestId('Drag Arts'), { x: -150 });
  await app.tap('Rename');
  await app.field('Subject name').fill('Music');
  await app.tap('Save');
  await drag(page.getByTestId('Drag Music'), { y: -390 });
  await expect(subjects).toHaveText([/Music/, ...others]);

  await app.relaunch();
  await expect(subjects).toHaveText([/Music/, ...others]);
});

test('check 3: deleting a subject takes both of its notes', async ({ app, page }) => {
  await app.start();
  await app.go('Subjects', 'Science');
  for (const title of ['Cells', 'Atoms']) {
    await writeNote(app, title, 'Each has a nucleus.');
    await app.tap('Back');
  }
  await app.tap('Back');
  await drag(app.button(/^Science/), { x: -120 });
  await app.tap('Delete');
  await expect(app.text('Its 2 notes will be deleted too.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await app.relaunch();
  await expect(app.text('5 subjects · 0 notes')).toBeVisible();
  await expect(app.button(/^Science/)).toHaveCount(0);
  await app.field('Search your notes').fill('nucleus');
  await expect(app.text('No notes found')).toBeVisible();
});

test('check 4: a circle of area 50 has a radius of about 3.9894', async ({ app, page }) => {
  await app.start();
  await app.go('Math', 'Formulas');
  await app.field('Search formulas').fill('circle');
  await app.tap(/^Area of a circle/, 'Solve');
  await expect(app.text('Leave one value blank.')).toBeVisible();

  await app.field(/^Area/).fill('50');
  await app.tap('Solve');
  await expect(app.text('r ≈ 3.9894')).toBeVisible();
  await expect(page.getByRole('math', { name: 'r = √(A/π)', exact: true })).toBeVisible();
});

test('check 5: sin(30) is 0.5 in DEG and about −0.988 in RAD', async ({ app, page }) => {
  await app.start();
  await app.go('Math', 'Calculator');
  await app.choose('Scientific');
  await app.choose('DEG');
  await app.tap('sin', '3', '0', 'close bracket', 'equals');
  await expect(page.getByRole('status')).toHaveText('0.5');

  await app.choose('RAD');
  await app.tap('Clear', 'sin', '3', '0', 'equals');
  await expect(app.field('Calculation')).toHaveValue('sin(30)');
  await expect(page.getByRole('status')).toHaveText('−0.988031624093');
  await app.tap('Show all digits');
  await expect(app.text('−0.988031624092861789987748907294')).toBeVisible();
});

test('check 6: a row with no last name is skipped and counted', async ({ app }) => {
  await startWithClass(app);
  await chooseRoster(app, fixture('rosters/01-spec-check-6.csv'));
  await app.tap('Add 2 students');
  await expect(app.text('2 added, 1 skipped.')).toBeVisible();
  await expect(app.text('Row 3: Ben')).toBeVisible();
  await expect(app.text('No last name')).toBeVisible();
});

test('check 7: seven students make groups of 3, 2 and 2', async ({ app, page }) => {
  await startWithClass(app);
  await chooseRoster(app, `first_name,last_name\n${SEVEN_ROWS}`);
  await app.tap('Add 7 students', 'Make groups');
  await app.choose('By number');
  await expect(app.text('7 students make 1 group of 3 and 2 groups of 2.')).toBeVisible();
  await app.tap('Shuffle', 'Save', /1 group of 3 and 2 groups of 2/);

  const cards = page.getByRole('group', { name: /^Group \d/ });
  await expect(cards).toHaveCount(3);
  const groups = (await cards.allInnerTexts()).map((card) => card.split('\n').slice(1));
  expect(groups.map(({ length }) => length)).toEqual([3, 2, 2]);
  expect(groups.flat().sort()).toEqual(SEVEN);
});

test('check 8: saving a day again leaves one record, marked present', async ({ app, page }) => {
  await startWithClass(app);
  await chooseRoster(app, `first_name,last_name\n${SEVEN_ROWS}`);
  await app.tap('Add 7 students', 'Take attendance');
  await app.choose('Bo Chen: absent');
  await app.tap('Save attendance');
  await expect(app.text('Attendance saved for today.')).toBeVisible();

  await page.reload();
  await app.tap('Teacher Tools', /^Science 7 · B/, 'Take attendance');
  await expect(page.getByRole('radio', { name: 'Bo Chen: absent' })).toBeChecked();
  await app.choose('Bo Chen: present');
  await app.tap('Save attendance', 'Back', 'Attendance history');
  await expect(app.button(/present/)).toHaveText([/7 present/]);
  const csv = String(await sharedFile(app, 'Export CSV'));
  expect(csv.match(/^Chen.*/gm)).toEqual(['Chen,Bo,,1,0,0,0,100,present']);
});

test('check 9: a card scanned by another phone is filed once, under its grade', async ({
  app,
  phoneFacing,
}) => {
  await app.start();
  await fillMyCard(app);
  await app.tap('Save', 'Show QR');

  const friend = await phoneFacing(await photoOfCode(app));
  await friend.start();
  await friend.go('More', 'Cards', 'Scan a friend', 'Add to friends');
  await friend.tap('Scan a friend', 'Update card', 'Grade: All grades', 'Grade 7');
  await expect(friend.button('Grade: Grade 7')).toBeVisible();
  await expect(friend.button(/^Zoë 🦊.*Grade 7 · Science/)).toHaveCount(1);
});

test('check 10: a denied camera shows the way to settings', async ({ app }) => {
  await app.start();
  await app.go('More', 'Scan and import');
  await expect(app.text('The camera is turned off.')).toBeVisible();
  await expect(app.button('Open settings')).toBeVisible();
  await expect(app.button('Take photo')).toBeHidden();
});

test('check 11: a request cut off midway gives an offline answer after 15 seconds', async ({
  app,
}) => {
  await app.start({ pack: true });
  await turnOnlineAnswersOn(app);
  const asked = Date.now();
  const sent = (await askAndHold(app)).request().postDataJSON();
  expect(Object.keys(sent)).toEqual(['question', 'gradeBand', 'passages', 'installId']);
  await expect(answerOf(app)).toContainText('sunlight');
  await expect(app.button('Stop')).toBeVisible();

  await expect(app.text(FELL_BACK)).toBeVisible();
  expect(Date.now() - asked).toBeGreaterThanOrEqual(15_000);
  await expect(answerOf(app)).toContainText(/Offline.*sunlight/);
  await expect(app.button('Stop')).toBeHidden();
});

test('check 12: text size, theme and the last tab survive a relaunch', async ({ app, page }) => {
  await app.start();
  await app.go('More', 'Settings');
  await app.choose('Dark');
  for (let percent = 100; percent < 150; percent += 5) await app.tap('Increase text size');
  await expect(app.text('150%')).toBeVisible();
  await app.go('Subjects');

  await app.relaunch();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Subjects');
  const title = page.getByRole('heading', { name: 'Subjects' });
  await expect(title).toHaveCSS('font-size', '48px');
  await expect(title).toHaveCSS('color', 'rgb(244, 244, 245)');
});
