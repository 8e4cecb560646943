import { asDatabase, openBuilder } from '@chalkpack/pack/sqlite';
import { addSampleWords } from '@chalkpack/test/fakes/words';
import { press, renderApp, stored, type } from '@chalkpack/test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { commit, put } from '../../../state/records';

const builder = openBuilder();
addSampleWords(builder);
const pack = { ...asDatabase(builder), close: async () => {} };
const settings = { lastTab: 'WordsTab' };

async function search(text) {
  await type('Look up a word', text);
  await act(async () => fireEvent(screen.getByLabelText('Look up a word'), 'submitEditing'));
}

const expectStored = (services, collection, words) =>
  waitFor(async () =>
    expect((await stored(services))[collection].map(({ word }) => word)).toEqual(words),
  );

test('a word is found, heard, starred, remembered and followed', async () => {
  const services = await renderApp({ pack, settings });
  await type('Look up a word', 'curi');
  await press('curious');
  await screen.findByText('Wanting to learn or know about something.');
  expect(screen.getByText('Model-written')).toBeTruthy();

  await press('Listen to curious');
  expect(services.outbox.spoken).toEqual(['curious. Wanting to learn or know about something.']);
  await press('Star curious');
  await press('Remove the star from curious');
  await expectStored(services, 'starredWords', []);
  await press('Undo');
  await expectStored(services, 'starredWords', ['curious']);

  await search('butter');
  await search('butterflie');
  await screen.findByText('Showing butterfly.');
  await search('xqzzvwk');
  await screen.findByText('Not in this dictionary');
  await expectStored(services, 'recentWords', ['curious', 'butterfly']);
  await press('Clear search');
  await press('Clear recent words');
  await expectStored(services, 'recentWords', []);

  await press('Thesaurus', 'radio');
  await press('happy');
  await press('sad');
  await screen.findByText('Feeling like you might cry.');
});

test('idioms and puzzles', async () => {
  const all = jest.fn(pack.all);
  await renderApp({ pack: { ...pack, all }, settings });
  await type('Look up a word', 'b??k');
  await press('Open the puzzle helper');
  await screen.findByText('2 words');
  await type(/^Letters you have/, 'o');
  await screen.findByText(/you have only 1 letter/);
  await type(/^Letters you have/, '');
  await press('Clear search');
  await press(/^listen/);
  await screen.findByText('2 anagrams');

  await press('Idioms', 'radio');
  all.mockRejectedValueOnce(new Error('database is locked'));
  await type('Find an idiom', 'spilled the beans');
  await press('Try again');
  await screen.findByText('To tell a secret.');
  await type('Find an idiom', 'xqzzvwk');
  await press('Browse all idioms');
  expect(await screen.findByText('actions speak louder than words')).toBeTruthy();
});

test('every star and every licence can be reached', async () => {
  await renderApp({
    pack,
    settings,
    prepare(store, { newId, now }) {
      const star = (word) => ({
        id: newId(),
        word,
        meaning: `About ${word}.`,
        starredAt: now().toISOString(),
      });
      store.dispatch(commit(put('starredWords', ['ant', 'bee', 'cat', 'dog'].map(star))));
    },
  });
  await press(/^All starred words/);
  await screen.findByText('About ant.');
  await press('Back');
  await press('Word credits');
  await press('MIT License');
  expect(await screen.findByText('Free to use.')).toBeTruthy();
});

test('without the pack, the tab offers to install it', async () => {
  await renderApp({ settings });
  await screen.findByText('Install the knowledge pack to look up words.');
  expect(screen.getByRole('radio', { name: 'Puzzle' })).toBeDisabled();
});
