import { expect, test } from '../app';
import { answerOf, ask, turnOnlineAnswersOn } from '../steps/ask';
import { chooseService } from '../steps/controls';

test('online: with no pack, a refusal offers Retry, Stop ends a wait, and an answer is marked', async ({
  app,
  page,
}) => {
  await app.start();
  await turnOnlineAnswersOn(app);

  const [reply] = await Promise.all([page.waitForResponse('**/answer'), ask(app)]);
  expect(reply.status()).toBe(503);
  await expect(app.button('Install the pack')).toBeVisible();
  await chooseService(app, 'hangs');
  await app.tap('Retry', 'Stop');
  await chooseService(app, 'answers');
  await app.tap('Retry');
  await expect(answerOf(app)).toContainText(/Online.*Not from library\..*fake answer service/);
});
