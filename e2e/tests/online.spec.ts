import { expect, test, type AppPage } from '../app';
import { answerOf, ask, askAndHold, FELL_BACK, turnOnlineAnswersOn } from '../steps/ask';
import { chooseService } from '../steps/controls';
import { downloadPack } from '../steps/pack';

test('online: refusals, Stop, a cut request and answers, without the pack and then with it', async ({
  app,
  page,
}) => {
  await app.start();
  await turnOnlineAnswersOn(app);

  await test.step('a refusal offers Retry, Stop ends a wait, and an answer is marked', async () => {
    const [reply] = await Promise.all([page.waitForResponse('**/answer'), ask(app)]);
    expect(reply.status()).toBe(503);
    await expect(app.button('Install the pack')).toBeVisible();
    await chooseService(app, 'hangs');
    await app.tap('Retry', 'Stop');
    await chooseService(app, 'answers');
    await app.tap('Retry');
    await expect(answerOf(app)).toContainText(/Online.*Not from library\..*fake answer service/);
  });

  await test.step('with the pack, an answer is cited', async () => {
    await app.tap('New question');
    await app.go('More', 'Knowledge pack');
    await downloadPack(app);
    await app.go('Ask');
    await ask(app);
    await expect(answerOf(app)).toContainText(/Online.*sunlight/);
    await expect(app.button(/^Source 1: Photosynthesis/)).toBeVisible();
    await expect(app.button('Report this answer')).toBeVisible();
    await app.expectAccessible('an online answer');
  });

  await test.step('a request that is cut falls back at once', async () => {
    await chooseService(app, 'backend');
    // With the clock stopped, the 15 seconds cannot be what ends the wait.
    await app.stopClock();
    const held = await askAndHold(app);
    await expect(app.button('Stop')).toBeVisible();
    await held.abort('internetdisconnected');
    await expect(app.text(FELL_BACK)).toBeVisible();
    await expect(answerOf(app)).toContainText(/Offline.*sunlight/);
  });
});
