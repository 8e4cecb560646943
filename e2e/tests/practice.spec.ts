import { expect, test, type AppPage } from '../app';
import { answerSum, card, group, pickFirstChoice, status } from '../steps/practice';

async function startOffline(app: AppPage) {
  await app.cutNetwork();
  await app.start();
}

async function pickFirstChoices(app: AppPage, count: number) {
  for (let left = count; left > 0; left--) {
    await pickFirstChoice(app);
    await expect(group(app, /^Right answer/)).toBeInViewport({ ratio: 0.99 });
    await app.tap(left > 1 ? 'Next' : 'Finish');
  }
}

test('flashcards: a miss shows its answer and comes back, and the best streak is kept', async ({
  app,
  page,
}) => {
  await startOffline(app);
  await app.go('Math', 'Flashcards');
  await app.choose('Multiply');
  await app.tap('Start');

  const missed = await answerSum(app, 1);
  await expect(status(app, /^Not this time. The answer is \d+$/)).toBeVisible();
  await app.tap('Next');
  const later = [];
  for (let count = 0; count < 9; count++) later.push(await answerSum(app));
  expect(later[2]).toBe(missed);
  await expect(group(app, 'Score 9, streak 9')).toBeVisible();
  await answerSum(app);
  await expect(status(app, 'Round over: 10 of 11 right')).toBeVisible();
  await app.expectAccessible('a round’s summary');

  await app.tap('Done');
  await expect(
    page.getByRole('img', { name: `9 of 169 facts known. Still to learn: ${missed}.` }),
  ).toBeVisible();
  await app.relaunch();
  await expect(app.button('Flashcards Best streak 10')).toBeVisible();
});

test('tricks: a tip, ten exercises, and the trick worked on a miss', async ({ app }) => {
  await startOffline(app);
  await app.go('Math', 'Tricks', 'Times 9');
  await expect(group(app, 'Step 2. Take away one 14: 140 minus 14 equals 126')).toBeVisible();
  await app.expectAccessible('a trick’s tip');
  await app.tap('Start');

  const number = parseInt(await answerSum(app, 1));
  await expect(
    group(app, `Step 1. Multiply by 10: ${number} times 10 equals ${number}0`),
  ).toBeVisible();
  await app.tap('Next');
  for (let count = 0; count < 9; count++) await answerSum(app);
  await expect(status(app, 'Round over: 9 of 10 right')).toBeVisible();

  await app.relaunch();
  await app.tap('Tricks 1 of 24 learned');
  await expect(app.button(/^Times 9.*Learned/)).toBeVisible();
});

test('games: a whole round of each', async ({ app, page }) => {
  await app.start({ pack: true });
  await app.goOffline();
  await app.go('More', 'Practice');
  async function play(game: RegExp, round: () => Promise<void>, result: RegExp) {
    await app.tap(game);
    await app.tap('Start');
    await round();
    await expect(status(app, result)).toBeVisible();
    await app.tap('Done');
    await app.tap('Back');
  }

  async function make24() {
    const signs = { plus: 'Add', minus: 'Subtract', times: 'Multiply', 'divided by': 'Divide' };
    for (let move = 0; move < 3; move++) {
      await app.tap('Hint');
      const hint = await status(app, /^Try/).getAttribute('aria-label');
      const [, a, sign, b] = /(\d+) (\D+) (\d+) equals/.exec(hint!)!;
      await app
        .button(new RegExp(`^${a}(, selected)?$`))
        .first()
        .click();
      await app.choose(signs[sign]);
      await app.button(b).first().click();
    }
    for (let puzzle = 1; puzzle < 5; puzzle++) {
      await app.tap('Next');
      await app.tap('Show me');
    }
    await app.tap('Finish');
  }
  await play(/^Make 24/, make24, /1 of 5 right/);

  async function wordGuess() {
    await app.tap('Hint');
    await group(app, 'Letters').getByRole('button', { disabled: false }).first().click();
    await expect(status(app, /^Your word: \w \w$/)).toBeVisible();
    for (let left = 6; left > 0; left--) {
      await app.tap('Show me');
      await app.tap(left > 1 ? 'Next' : 'Finish');
    }
  }
  await play(/^Word Guess/, wordGuess, /0 of 6 right/);

  await play(/^Idiom Match/, () => pickFirstChoices(app, 8), /of 8 right/);

  async function libraryQuiz() {
    // As short of room as a small phone with large text.
    await page.setViewportSize({ width: 320, height: 420 });
    await pickFirstChoice(app);
    const clue = (await card(app).innerText()).replace(/^_+/, '');
    await app.tap('Lesson');
    await expect(page.getByRole('heading', { name: 'Library Quiz' })).toBeHidden();
    await expect(app.text(clue)).toBeVisible();
    await app.tap('Back');
    await app.tap('Next');
    await pickFirstChoices(app, 9);
  }
  await play(/^Library Quiz/, libraryQuiz, /of 10 right/);
});

test('review: missed facts come back as the days pass, until they are removed', async ({
  app,
  page,
}) => {
  await startOffline(app);
  await app.go('More', 'Practice');
  await expect(app.button(/^Word Guess/)).toBeDisabled();
  await app.tap(/^Flashcards/);
  await app.tap('Start');
  const forgotten = await answerSum(app, 1);
  await app.tap('Next');
  await answerSum(app, 1);
  async function comeBackIn(days: number) {
    await page.clock.setSystemTime(Date.now() + days * 86_400_000);
    await app.relaunch();
  }

  await comeBackIn(1);
  await app.tap('Practice 2 to review');
  await app.tap('Start review');
  expect(await answerSum(app, 1)).toBe(forgotten);
  for (let count = 0; count < 2; count++) {
    await app.tap('Next');
    await answerSum(app);
  }
  await app.tap('Finish');
  await app.tap('Done');
  await expect(app.text('Your next review is tomorrow.')).toBeVisible();

  await comeBackIn(2);
  await app.tap('Practice 1 to review');
  await app.tap('See all cards');
  await app.tap(`Remove ${forgotten}`);

  await comeBackIn(5);
  await app.tap('Practice 1 to review');
  await app.tap('Progress');
  await expect(group(app, 'Days practiced: 2')).toBeVisible();
  await expect(group(app, 'Accuracy: 40%')).toBeVisible();
});
