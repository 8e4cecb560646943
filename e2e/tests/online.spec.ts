import type { Route } from '@playwright/test';
import { expect, test, type AppPage } from '../app';

const QUESTION = 'What is photosynthesis?';
const FELL_BACK = 'No online answer could be used';

const answerOf = ({ page }: AppPage) => page.getByRole('region', { name: 'Answer' });
const chooseService = ({ page }: AppPage, choice: string) =>
  page.getByLabel('Answer service').selectOption(choice);

async function turnOn(app: AppPage) {
  await app.go('More', 'Settings');
  await app.page.getByRole('switch', { name: /^Online answers/, checked: false }).click();
  await app.go('Ask');
}

async function ask(app: AppPage) {
  await app.field('Your question').fill(QUESTION);
  await app.field('Your question').press('Enter');
}

test('check 11: a request that hangs for 15 seconds, or is cut, ends in an offline answer', async ({
  app,
  page,
}) => {
  await app.start({ pack: true });
  await turnOn(app);
  const nextRequest = () =>
    new Promise<Route>((resolve) => void page.route('**/answer', resolve, { times: 1 }));

  await test.step('it hangs', async () => {
    const held = nextRequest();
    const asked = Date.now();
    await ask(app);
    const sent = (await held).request().postDataJSON();
    expect(Object.keys(sent)).toEqual(['question', 'gradeBand', 'passages', 'installId']);
    await expect(answerOf(app)).toContainText('sunlight');
    await expect(app.button('Stop')).toBeVisible();

    await expect(app.text(FELL_BACK)).toBeVisible();
    expect(Date.now() - asked).toBeGreaterThanOrEqual(15_000);
    await expect(answerOf(app)).toContainText(/Offline.*sunlight/);
    await expect(app.button('Stop')).toBeHidden();
  });

  await test.step('it is cut', async () => {
    const held = nextRequest();
    await ask(app);
    await expect(app.button('Stop')).toBeVisible();
    await (await held).abort('internetdisconnected');
    await expect(app.text(FELL_BACK)).toBeVisible({ timeout: 10_000 });
    await expect(answerOf(app)).toContainText(/Offline.*sunlight/);
  });

  await test.step('it is answered', async () => {
    await chooseService(app, 'answers');
    await ask(app);
    await expect(answerOf(app)).toContainText(/Online.*sunlight/);
    await expect(app.button(/^Source 1: Photosynthesis/)).toBeVisible();
    await expect(app.button('Report this answer')).toBeVisible();
    await app.expectAccessible();
  });
});

test('online: with no pack, a refusal offers Retry, Stop ends a wait, and an answer is marked', async ({
  app,
  page,
}) => {
  await app.start();
  await turnOn(app);

  const reply = page.waitForResponse('**/answer');
  await ask(app);
  expect((await reply).status()).toBe(503);
  await expect(app.button('Install the pack')).toBeVisible();

  await chooseService(app, 'hangs');
  await app.tap('Retry');
  await app.tap('Stop');

  await chooseService(app, 'answers');
  await app.tap('Retry');
  await expect(answerOf(app)).toContainText(/Online.*Not from library\..*fake answer service/);
});
