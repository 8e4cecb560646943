import { expect, test } from '../app';
import { answerOf, ask, askAndHold, FELL_BACK, turnOnlineAnswersOn } from '../steps/ask';
import { chooseService } from '../steps/controls';

test('ask: spelling, math, words, odd input, history and the library offline, then online answers', async ({
  app,
  page,
}) => {
  await app.start({ pack: true });
  await app.goOffline();
  for (const [question, expected] of [
    ['why dose it rain', /cloud/i],
    ['what is 1/2 + 2/3', /Solver.*1\.1667/],
    ['what does reluctant mean', /Dictionary.*willing/i],
    ['"what did NEAR(my teacher) say* OR 🍕', /Not from library\./],
    ['blah '.repeat(4000), /Not from library\./],
  ] as const) {
    await ask(app, question);
    await expect(answerOf(app)).toContainText(expected);
  }

  await app.relaunch();
  await app.tap('Delete why dose it rain');
  await app.tap('Undo');
  await app.tap(/^what is 1\/2/);
  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();

  await app.go('More', 'Library', 'Science');
  await expect(app.button(/topics$/).first()).toBeVisible();
  await app.tap('Back');
  await app.field('Search the library').fill('cafe');
  await expect(app.text(/^café$/i).first()).toBeVisible();
  await app.field('Search the library').fill('gravity');
  await expect(app.button(/Grades|College/).first()).toHaveAccessibleName(/^Gravity Science/);

  await test.step('an online answer is cited', async () => {
    await app.tap('Back');
    await turnOnlineAnswersOn(app);
    await chooseService(app, 'answers');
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
