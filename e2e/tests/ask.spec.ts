import { expect, test } from '../app';

test('check 1: with the network cut, a question gets a cited offline answer', async ({
  app,
  page,
  context,
}) => {
  await app.start({ pack: true });
  await expect(app.button('What is photosynthesis?')).toBeEnabled();
  await app.expectAccessible();
  await context.setOffline(true);

  await app.choose('6–8');
  await app.field('Your question').fill('What is photosynthesis?');
  await app.tap('Send question');

  const answer = page.getByRole('region', { name: 'Answer' });
  await expect(answer).toContainText(/plants use sunlight/);
  await expect(answer).toContainText('Offline');
  await app.expectAccessible();
  await app.tap(/^Source 1: Photosynthesis/);
  await expect(app.text('Chalkpack lessons (model-written)')).toBeVisible();
  await app.expectAccessible();
});

test('ask: spelling, math, words, odd input, history and the library, all offline', async ({
  app,
  page,
}) => {
  await app.start({ pack: true });
  await app.goOffline();
  const answer = page.getByRole('region', { name: 'Answer' });
  for (const [question, expected] of [
    ['why dose it rain', /cloud/i],
    ['what is 1/2 + 2/3', /Solver.*1\.1667/],
    ['what does reluctant mean', /Dictionary.*willing/i],
    ['"what did NEAR(my teacher) say* OR 🍕', /Not from library\./],
    ['blah '.repeat(4000), /Not from library\./],
  ] as const) {
    await app.field('Your question').fill(question);
    await app.field('Your question').press('Enter');
    await expect(answer).toContainText(expected);
  }

  await app.relaunch();
  await app.tap('Delete why dose it rain');
  await app.tap('Undo');
  await app.tap(/^what is 1\/2/);
  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();

  await app.go('More', 'Library', 'Science');
  await expect(app.button(/topics$/).first()).toBeVisible();
  await app.expectAccessible();
  await app.tap('Back');
  await app.field('Search the library').fill('cafe');
  await expect(app.text(/^café$/i).first()).toBeVisible();
  await app.field('Search the library').fill('gravity');
  await expect(app.button(/Grades|College/).first()).toHaveAccessibleName(/^Gravity Science/);
  await app.expectAccessible();
});
