import { answerNote } from '@chalkpack/core/cite/answerNote';
import { sumQuestion } from '@chalkpack/core/practice/facts';
import { dealReview, dueOn, whenDue } from '@chalkpack/core/practice/review/queue';
import { fakeServices } from '@chalkpack/test/fakes/services';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { saveAsNotes } from '../../notes';
import { commit, put, remove } from '../../records';
import { openStore } from '../../store';
import { gradeReview, queueMiss, removeFromReview, selectReviewItems } from '../review';
import { logAnswer } from '../scores';

const EVENING = new Date(2027, 2, 1, 21);
const FACT = sumQuestion(7, '×', 8);

async function open() {
  const services = fakeServices();
  services.now = () => EVENING;
  const store = await openStore(services);
  const items = () => selectReviewItems(store.getState());
  function star(word) {
    const id = services.newId();
    store.dispatch(
      commit(put('starredWords', { id, word, meaning: 'Bold.', starredAt: EVENING.toISOString() })),
    );
    return id;
  }
  return { services, store, dispatch: store.dispatch, items, star };
}

test('stars, saved answers and misses form one queue, and leave it with their source', async () => {
  const { store, dispatch, items, star } = await open();
  const subjectId = store.getState().records.subjects[0].id;
  const { body } = answerNote({ answer: 'Drops fall from clouds.', sources: [] });
  const word = star('brave');
  const [note] = dispatch(
    saveAsNotes(subjectId, { title: 'What is rain?', body, source: 'answer' }),
  );
  dispatch(saveAsNotes(subjectId, { title: 'My own note', body, source: 'typed' }));
  dispatch(queueMiss(FACT));
  dispatch(queueMiss(FACT));

  expect(dueOn(items(), EVENING).map(({ card }) => card)).toEqual([
    FACT,
    { kind: 'word', prompt: 'brave', answer: 'Bold.' },
    { kind: 'answer', prompt: 'What is rain?', answer: 'Drops fall from clouds.' },
  ]);
  dispatch(commit(remove('starredWords', word), remove('notes', note.id)));
  expect(items()).toHaveLength(1);
});

test('waits grow while an item is remembered, and a fresh miss cuts them short', async () => {
  const { services, dispatch, items } = await open();
  const wait = () => differenceInCalendarDays(items()[0].due, services.now());
  dispatch(queueMiss(FACT));
  let last = 0;
  for (let review = 0; review < 4; review++) {
    const { id, due } = items()[0];
    services.now = () => new Date(due);
    dispatch(gradeReview(id, true));
    expect(wait()).toBeGreaterThan(last);
    last = wait();
  }
  dispatch(queueMiss(FACT));
  expect(wait()).toBeLessThan(7);
});

test('a card forgotten in the evening is due the next morning', async () => {
  const { dispatch, items, star } = await open();
  dispatch(gradeReview(star('brave'), false));
  expect(dueOn(items(), EVENING)).toEqual([]);
  expect(whenDue(items()[0], EVENING)).toBe('tomorrow');
  expect(dueOn(items(), new Date(2027, 2, 2, 7))).toHaveLength(1);
});

test('a review still saves after the clock was set back', async () => {
  const { services, dispatch, items, star } = await open();
  const id = star('brave');
  dispatch(gradeReview(id, true));
  services.now = () => addDays(EVENING, -30);
  dispatch(gradeReview(id, false));
  expect(whenDue(items()[0], services.now())).toBe('tomorrow');
});

test('removing keeps the star, can be undone, and does not bar a later miss', async () => {
  const { store, dispatch, items, star } = await open();
  dispatch(gradeReview(star('brave'), true));
  dispatch(queueMiss(FACT));
  const before = items();
  const undos = before.map(({ id }) => dispatch(removeFromReview(id)));
  expect(items()).toEqual([]);
  expect(store.getState().records.starredWords).toHaveLength(1);

  dispatch(queueMiss(FACT));
  expect(items()).toHaveLength(1);
  for (const undo of undos) undo();
  expect(items()).toEqual(before);
});

test('a long queue is dealt fifteen at a time, longest waiting first', async () => {
  const { services, dispatch, items } = await open();
  for (let days = 1; days <= 40; days++) {
    services.now = () => addDays(EVENING, -days);
    dispatch(queueMiss(sumQuestion(days, '+', 0)));
  }
  const answers = dealReview(items(), EVENING, services.random).map(({ card }) => card.answer);
  expect(answers).toEqual(Array.from({ length: 15 }, (_, index) => 40 - index));
});

test('answers are counted by local day and activity, and survive a relaunch', async () => {
  const { services, store, dispatch } = await open();
  dispatch(logAnswer('tricks', true));
  dispatch(logAnswer('tricks', false));
  services.now = () => new Date(2027, 2, 2, 0, 1);
  dispatch(logAnswer('tricks', true));
  await store.saved();
  expect((await openStore(services)).getState().records.practiceDays).toMatchObject([
    { date: '2027-03-01', attempts: 2, correct: 1 },
    { date: '2027-03-02', attempts: 1, correct: 1 },
  ]);
});
