import { readFileSync } from 'node:fs';
import { expect, type AppPage } from '../app';
import { test } from '../camera';

const sample = (name: string) =>
  readFileSync(new URL(`../../test/fixtures/scans/${name}`, import.meta.url));
const expected = JSON.parse(sample('expected.json').toString());

async function choose(app: AppPage, name: string, buffer = sample(name)) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap(/^Choose a file/);
  await (await choosing).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('check 10: a denied camera shows the way to settings, and comes back when allowed', async ({
  phoneFacing,
}) => {
  const app = await phoneFacing(sample('blank-page.jpg'));
  await app.page.context().clearPermissions();
  await app.start();
  await app.go('More', 'Scan and import');
  await expect(app.text('The camera is turned off.')).toBeVisible();
  await expect(app.button('Open settings')).toBeVisible();
  await expect(app.button('Take photo')).toBeHidden();
  await app.go('Ask');
  await expect(app.field('Your question')).toBeVisible();
  await expect(app.button('Scan a question')).toBeHidden();

  await app.page.context().grantPermissions(['camera']);
  await app.tap('Scan a question');
  await expect(app.button('Take photo')).toBeEnabled();
  await app.expectAccessible();
  await app.tap('Take photo');
  await expect(app.text('No text found — try better light')).toBeVisible();
  await expect(app.page.getByAltText('Your picture')).toBeVisible();
});

test('scan: offline, a shadowed photo goes through real recognition to a cited answer', async ({
  phoneFacing,
}) => {
  const app = await phoneFacing(sample('phone-perspective-shadow.jpg'));
  await app.start({ pack: true });
  await app.goOffline();
  await app.tap('Scan a question');
  await app.tap('Take photo');
  await expect(app.field('Text')).toHaveValue(/^The Water Cycle\n.*tiny drops that form clouds/);
  await app.expectAccessible();
  await app.choose('1 question');
  await app.tap(/^Question 1/);
  await app.tap('Send to Ask');
  await expect(app.field('Your question')).toHaveValue(
    'Why do drops appear on the outside of a cold glass?',
  );
  await app.tap('Send question');
  await expect(app.page.getByRole('region', { name: 'Answer' })).toContainText(/water vapor/);
  await expect(app.button(/^Source 1:/)).toBeVisible();
});

test('scan: PDFs are read or refused, and a worksheet’s sum reaches the Solver', async ({
  app,
}) => {
  await app.start();
  await app.go('More', 'Scan and import');
  for (const [name, message, buffer] of [
    ['51-pages.pdf', '50 pages or fewer'],
    ['password-protected.pdf', 'locked with a password'],
    ['cut-short.pdf', 'damaged', sample('text-layer.pdf').subarray(0, 300)],
  ] as const) {
    await choose(app, name, buffer);
    await expect(app.text(message)).toBeVisible();
    await app.tap('Try another');
  }

  await choose(app, 'mixed.pdf');
  await expect(app.field('Text')).toHaveValue(expected['mixed.pdf'].text);
  await app.tap('Save as a note');
  await app.tap('Science');

  await choose(app, 'math-worksheet.png');
  await app.choose('9 questions');
  await expect(app.button('Question 9: 6² − 10 =')).toBeVisible();
  await app.tap('Question 4: 144 ÷ 12 =');
  await app.tap('Send to Solver');
  await expect(app.field('Problem')).toHaveValue('144 ÷ 12 =');
});

test('voice: listening stops by itself and leaves the words to edit; silence leaves nothing', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  await app.start({ pack: true });
  await app.field('The microphone hears').fill('');
  await app.tap('Ask by voice');
  await expect(page.getByRole('progressbar', { name: 'Microphone level' })).toBeVisible();
  await app.expectAccessible();
  await expect(app.text('No words heard')).toBeVisible();

  await app.tap('Cancel');
  await expect(app.field('Your question')).toHaveValue('');
  await app.field('The microphone hears').fill('Why is the sky blue?');
  await app.tap('Ask by voice');
  await expect(app.field('Your question')).toHaveValue('Why is the sky blue?');
  await expect(app.button('Send question')).toBeEnabled();
});
