import { cardCode, noteCode } from '@chalkpack/core/share/code';
import { press, renderApp, stored, type } from '@chalkpack/test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { importCard } from '../../../state/cards';

const settings = { lastTab: 'MoreTab' };

function card(nickname, grade, subjects) {
  return {
    id: randomUUID(),
    nickname,
    grade,
    subjects,
    favourite: '',
    about: '',
    colour: '#ffff00',
  };
}

async function show(...codes) {
  const camera = await screen.findByTestId('camera');
  await act(async () => codes.forEach((code) => fireEvent(camera, 'code', code)));
}

test('My Card is checked, guarded, saved, and never replaced by a scan', async () => {
  const services = await renderApp({ settings });
  await press('Cards');
  await press(/^Make My Card/);
  await press('Save');
  await screen.findByText('Choose a nickname.');
  await type('Nickname', ' Stargazer ');
  await press('Back');
  await press('Keep editing');
  await press('Grade 7', 'radio');
  await press('Teal', 'radio');
  await press('Science', 'checkbox');
  await press(/^Favorite subject/);
  await press('Science');
  await press('Save');
  await waitFor(async () => expect((await stored(services)).shareCards).toHaveLength(1));
  const [mine] = (await stored(services)).shareCards;
  expect(mine).toMatchObject({
    isMine: true,
    nickname: 'Stargazer',
    grade: '7',
    favourite: 'Science',
    colour: '#0F766E',
  });

  await press('Show QR');
  await press('Scan a friend');
  await show(cardCode({ ...mine, nickname: 'Someone else' }));
  await screen.findByText('This is your own card.');
  expect(screen.queryByText(/Update card|Add to friends/)).toBeNull();
});

test('friends are replaced by a rescan, filtered and deleted', async () => {
  const [ada, bo] = [card('Ada', '3', ['Math']), card('Bo', '4', ['Arts'])];
  const services = await renderApp({
    settings,
    prepare: (store) => [ada, bo].forEach((friend) => store.dispatch(importCard(friend))),
  });
  await press('Cards');
  await press('Scan a friend');
  await show(cardCode({ ...ada, grade: '4' }));
  await press('Update card');

  await press(/^Subject: All/);
  await press('Arts');
  expect(screen.queryByText('Ada')).toBeNull();
  await press('Delete Bo');
  await press('Delete');
  await press('Show everyone');
  await screen.findByText('Grade 4 · Math');
  await waitFor(async () =>
    expect((await stored(services)).shareCards).toMatchObject([{ id: ada.id }]),
  );
});

test('the scanner refuses other codes, takes the first note once, and keeps its text as text', async () => {
  const services = await renderApp({ settings });
  const note = { title: 'Links', body: '![x](https://example.com/x.png) 2*3*4' };
  await press('Scan and import');
  await press('QR code', 'radio');
  await show('https://example.com');
  await screen.findByText('Not a study QR code.');

  await show(noteCode(note).code, noteCode({ title: 'Later', body: '' }).code);
  await screen.findByText(note.body);
  expect((await stored(services)).notes).toEqual([]);
  await press('Save note');
  await press('Science');
  await waitFor(async () =>
    expect((await stored(services)).notes).toMatchObject([{ ...note, source: 'qr' }]),
  );
  expect(services.outbox.links).toEqual([]);
});
