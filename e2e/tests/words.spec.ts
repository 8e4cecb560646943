import { expect, test } from '../app';

test('words: all four tools work offline, and a star is kept', async ({ app }) => {
  await app.start({ pack: true });
  await app.go('Words');
  await app.goOffline();

  await test.step('dictionary', async () => {
    await app.field('Look up a word').fill('photosyn');
    await app.tap('photosynthesis');
    await expect(app.text(/^The way plants use sunlight/)).toBeVisible();
    await app.field('Look up a word').fill('mice');
    await expect(app.text('That is a form of mouse.')).toBeVisible();
    await app.field('Look up a word').fill('grass');
    await expect(app.button('Star grass')).toBeVisible();
    await app.tap(/more meanings$/);
    await expect(app.text(/^Narrow-leaved green herbage/)).toBeVisible();
    await expect(app.text(/marijuana/)).toHaveCount(0);
    await app.field('Look up a word').fill('nessesary');
    await app.tap('Star necessary');
  });

  await test.step('thesaurus', async () => {
    await app.choose('Thesaurus');
    await app.button('essential').first().click();
    await expect(app.text('Absolutely needed.')).toBeVisible();
    await app.tap('Back');
    await expect(app.text('Opposites').first()).toBeVisible();
  });

  await test.step('idioms', async () => {
    await app.choose('Idioms');
    await app.field('Find an idiom').fill('spilled the beans');
    await expect(app.text('To tell a secret.')).toBeVisible();
    await app.tap('Clear search');
    await app.tap('Happiness');
    await expect(app.text('Very content.')).toBeVisible();
    await app.tap('Back');
  });

  await test.step('puzzle', async () => {
    await app.choose('Puzzle');
    await app.field(/^Pattern/).fill('b??k');
    await app.field(/^Letters you have/).fill('oo');
    await expect(app.text(/^1 word$/)).toBeVisible();
    await app.tap('book');
    await expect(app.text('Pages joined inside a cover, for reading.')).toBeVisible();
  });

  await app.relaunch();
  await expect(app.button('Remove the star from necessary')).toBeVisible();
  await app.tap('Word credits');
  await app.tap('WordNet License');
  await expect(app.text(/Princeton University/)).toBeVisible();
});
