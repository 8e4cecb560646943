import { expect, type AppPage } from '../app';
import { answerOf, ask } from '../steps/ask';
import { setSpokenWords } from '../steps/controls';
import type { Walk } from './walk';

export async function walkAsk(app: AppPage, walk: Walk) {
  await expect(app.button('What is photosynthesis?')).toBeEnabled();
  await walk.see('Ask');
  await setSpokenWords(app, '');
  await app.tap('Ask by voice');
  await app.button('Cancel').waitFor();
  await app.expectAccessible('the voice dialog');
  await app.tap('Cancel');
  await ask(app);
  await answerOf(app).waitFor();
  await app.expectAccessible('an answer');
  await app.tap('New question', 'All history');
  await walk.see('AskHistory', 'History');
}

export async function walkLibrary(app: AppPage, walk: Walk) {
  await app.go('More', 'Library');
  await app.field('Search the library').fill('gravity');
  await app
    .button(/^Gravity/)
    .first()
    .waitFor();
  await walk.see('Library');
  await app.tap('Clear search', /^Science.*topics$/);
  await walk.see('LibraryShelf', 'Science');
  await app
    .button(/topics$/)
    .first()
    .click();
  await walk.see('LibraryUnit', /\w/);
  await app.button(/\?$/).first().click();
  await walk.see('Passage', 'Library');
}

export async function walkWords(app: AppPage, walk: Walk) {
  await app.go('Words');
  for (const word of ['book', 'grass', 'mouse', 'necessary']) {
    await app.field('Look up a word').fill(word);
    await app.tap(`Star ${word}`);
  }
  await walk.see('Words');
  await app.tap('Clear search', /^All starred words/);
  await walk.see('StarredWords', 'Starred words');
  await app.tap(/^necessary/);
  await app.choose('Thesaurus');
  await walk.see('Word');
  await app.tap('Back', 'Back', 'Word credits', 'WordNet License');
  await walk.see('WordCredits', 'Word credits');

  await app.tap('Back');
  await app.choose('Idioms');
  await app.tap('Happiness');
  await walk.see('Idioms', 'Happiness');
  await app.tap('Back');
  await app.choose('Puzzle');
  await app.field(/^Pattern/).fill('b?ok');
  await app.button('book').waitFor();
  await app.expectAccessible('the puzzle helper');
}
