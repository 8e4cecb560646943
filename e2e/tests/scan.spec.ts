import { expect, type AppPage } from '../app';
import { test } from '../camera';
import { answerOf } from '../steps/ask';
import { setSpokenWords } from '../steps/controls';
import { fixture, pickFile } from '../steps/files';

const sample = (name: string) => fixture(`scans/${name}`);
const expected = JSON.parse(sample('expected.json').toString());

function choose(app: AppPage, name: string, buffer = sample(name)) {
  return pickFile(app, /^Choose a file/, name, buffer);
}

test('scan: the camera comes back when allowed, and a blank page keeps its picture', async ({
  phoneFacing,
}) => {
  const app = await phoneFacing(sample('blank-page.jpg'));
  await app.page.context().clearPermissions();
  await app.start();
  await app.go('More', 'Scan and import');
  await expect(app.text('The camera is turned off.')).toBeVisible();
  await app.go('Ask');
  await expect(app.field('Your question')).toBeVisible();
  await expect(app.button('Scan a question')).toBeHidden();

  await app.page.context().grantPermissions(['camera']);
  await app.tap('Scan a question');
  await expect(app.button('Take photo')).toBeEnabled();
  await app.tap('Take photo');
  await expect(app.text('No text found — try better light')).toBeVisible();
  await expect(app.page.getByAltText('Your picture')).toBeVisible();
});

test('scan: offline, a shadowed photo is read and answered, and a voice is heard', async ({
  phoneFacing,
}) => {
  const app = await phoneFacing(sample('phone-perspective-shadow.jpg'));
  await app.start({ pack: true });
  await app.goOffline();
  await app.choose('3–5');
  await app.tap('Scan a question');
  await app.tap('Take photo');
  await expect(app.field('Text')).toHaveValue(/^The Water Cycle\n.*tiny drops that form clouds/);
  await app.choose('1 question');
  await app.tap(/^Question 1/);
  await app.tap('Send to Ask');
  await expect(app.field('Your question')).toHaveValue(
    'Why do drops appear on the outside of a cold glass?',
  );
  await app.tap('Send question');
  await expect(answerOf(app)).toContainText(/water vapor/);
  await expect(app.button(/^Source 1:/)).toBeVisible();

  await test.step('listening stops by itself and leaves the words to edit; silence leaves nothing', async () => {
    await app.tap('New question');
    await setSpokenWords(app, '');
    await app.tap('Ask by voice');
    await expect(app.page.getByRole('progressbar', { name: 'Microphone level' })).toBeVisible();
    await expect(app.text('No words heard')).toBeVisible();

    await app.tap('Cancel');
    await expect(app.field('Your question')).toHaveValue('');
    await setSpokenWords(app, 'Why is the sky blue?');
    await app.tap('Ask by voice');
    await expect(app.field('Your question')).toHaveValue('Why is the sky blue?');
    await expect(app.button('Send question')).toBeEnabled();
  });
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
