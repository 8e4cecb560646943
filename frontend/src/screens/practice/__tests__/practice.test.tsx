import { fakeLibrary } from '@chalkpack/test/fakes/library';
import { renderApp, stored } from '@chalkpack/test/renderApp';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { commit, put } from '../../../state/records';

const settings = { lastTab: 'MoreTab' };

/** A round takes dozens of presses, and finding by text is much quicker than by role. */
async function tap(...names) {
  for (const name of names) {
    const control = await waitFor(
      () => screen.queryByLabelText(name) ?? screen.getAllByText(name).at(-1),
    );
    await act(async () => fireEvent.press(control));
  }
}

const heard = async (pattern) =>
  pattern.exec((await screen.findByLabelText(pattern)).props['aria-label']);

async function answerSum(slip = 0) {
  const [, a, b] = await heard(/^(\d+) plus (\d+)$/);
  await tap(...String(Number(a) + Number(b) + slip), 'Check');
  return [Number(a), Number(b)];
}

test('number drills save each answer, even when the round is left early', async () => {
  const services = await renderApp({ settings });
  await tap('Practice', 'Flashcards', 'Start', '9', 'Delete');
  const [known, missed] = [await answerSum(), await answerSum(1)];
  await tap('Back', 'Back');
  expect(screen.getByText('1 card to review')).toBeVisible();

  await tap('Tricks', 'Add 9', 'Start');
  await answerSum();
  const [number] = await answerSum(1);
  expect(screen.getByText(`${number} + 10 = ${number + 10}`)).toBeVisible();
  await waitFor(async () =>
    expect(await stored(services)).toMatchObject({
      flashcardStats: [
        { op: '+', attempts: 2, correct: 1, bestStreak: 1, known: [known], missed: [missed] },
      ],
      trickScores: [{ id: 'add-nine', best: 1 }],
    }),
  );
});

test('Make 24 and Word Guess can be won, and a missed quiz question joins review', async () => {
  const pack = fakeLibrary();
  await renderApp({ settings, pack });

  await tap('Practice', 'Make 24', 'Start', 'Add');
  expect(screen.getByText('Tap a number first.')).toBeVisible();
  for (let move = 0; move < 3; move++) {
    await tap('Hint');
    const [, a, sign, b] = screen.getByText(/^Try/).props.children.split(' ');
    fireEvent.press(screen.getAllByLabelText(new RegExp(`^${a}(, selected)?$`))[0]);
    await tap(sign);
    fireEvent.press(screen.getAllByLabelText(b)[0]);
  }
  expect(screen.getByText('Your way')).toBeVisible();

  await tap('Back', 'Back', 'Word Guess', 'Start');
  const [, meaning] = await heard(/^1 of \d: (.+)\.$/);
  const [{ word }] = await pack.all(
    'SELECT g.word FROM word_games g JOIN word_senses s ON s.id = g.sense WHERE definition LIKE ?',
    [`${meaning}%`],
  );
  for (const name of word) {
    const tiles = within(screen.getByLabelText('Letters'));
    fireEvent.press(tiles.getAllByRole('button', { name, disabled: false })[0]);
  }
  expect(screen.getByLabelText(`Right. The answer is ${word}`)).toBeVisible();

  await tap('Back', 'Back', 'Library Quiz', 'Start');
  const [, clue] = await heard(/^Blank (.+)/);
  const [{ body }] = await pack.all('SELECT body FROM passages WHERE instr(body, ?)', [clue]);
  const choices = within(screen.getByLabelText('Choices')).getAllByText(/./);
  const texts = choices.map(({ props }) => props.children);
  const right = texts.find((text) => body.replaceAll('*', '').startsWith(text));
  await tap(
    texts.find((text) => text !== right),
    'Back',
    'Back',
    'Start review',
    right,
    'Finish',
  );
  expect(screen.getByText('1 of 1 right')).toBeVisible();
});

test('starred words are reviewed or removed, and Progress adds it all up', async () => {
  await renderApp({
    settings,
    prepare({ dispatch, getState }, { newId, now }) {
      const at = now().toISOString();
      const stars = ['brave', 'calm'].map((word) => ({
        id: newId(),
        word,
        meaning: `What ${word} means.`,
        starredAt: at,
      }));
      const session = {
        focusMin: 25,
        breakMin: 5,
        state: 'done',
        startedAt: at,
        completedAt: at,
        endsAt: null,
        leftMs: null,
      };
      const math = getState().records.subjects[0].id;
      const sessions = [math, math, null].map((subjectId) => ({
        ...session,
        id: newId(),
        subjectId,
      }));
      dispatch(commit(put('starredWords', stars), put('timerSessions', sessions)));
    },
  });
  await tap('2 to review', 'Start review');
  expect(screen.queryByText('What brave means.')).toBeNull();
  await tap('Show the answer');
  expect(screen.getByText('What brave means.')).toBeVisible();
  await tap('Not yet', 'Remove from review', 'Show the answer', 'I knew it', 'Done');
  expect(screen.getByText('Your next review is tomorrow.')).toBeVisible();

  await tap('See all cards', 'Remove brave');
  expect(screen.getByText('No cards to review')).toBeVisible();
  await tap('Undo');
  expect(screen.getByText('Due tomorrow')).toBeVisible();

  await tap('Back', 'Progress');
  for (const label of ['Days practiced: 1', 'Accuracy: 50%', 'Focus minutes: 75']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
  expect(screen.getByText(/ · 50 min$/)).toBeVisible();
});
