import { expect, test } from '../app';
import { answerOf, ask } from '../steps/ask';

test('ask: spelling, math, words, odd input, history and the library, all offline', async ({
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
});
