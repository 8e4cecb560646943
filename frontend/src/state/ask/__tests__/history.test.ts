import { fakeLibrary } from '@chalkpack/test/fakes/library';
import { openPhone } from '@chalkpack/test/fixtures/study/phone';
import { changeSettings } from '../../settings';
import { deleteSubject } from '../../subjects';
import { askQuestion } from '../askQuestion';
import { forgetAnswers, selectHistory } from '../history';

const QUESTION = 'What is photosynthesis?';
const pack = fakeLibrary();
let phone, subjectId;

beforeEach(async () => {
  phone = await openPhone();
  subjectId = phone.records().subjects[0].id;
});
afterEach(() => phone.kill());

const history = () => selectHistory(phone.getState());
const forgetAll = () => phone.dispatch(forgetAnswers(history()));

async function ask(question = QUESTION) {
  let shown;
  const { signal } = new AbortController();
  await phone.dispatch(askQuestion(pack, { question, subjectId }, signal, (one) => (shown = one)));
  return shown;
}

/** Asks online, and runs `meanwhile` before the service replies. */
function askWhile(meanwhile) {
  const { answerService } = phone.services;
  phone.dispatch(changeSettings({ onlineAnswers: true }));
  phone.services.answerService = (request) => (meanwhile(), answerService(request));
  return ask();
}

test('Undo adds no second copy of a question that was asked again', async () => {
  await ask();
  const undo = forgetAll();
  const { entry } = await ask();
  undo();
  expect(history()).toEqual([entry]);
});

test('Undo brings an answer back without its subject, once that is deleted', async () => {
  await ask();
  const undo = forgetAll();
  phone.dispatch(deleteSubject(subjectId));
  undo();
  expect(history()).toMatchObject([{ question: QUESTION, subjectId: null }]);
});

test('late wording is shown, but does not bring back a question that was deleted', async () => {
  expect(await askWhile(forgetAll)).toMatchObject({ entry: { mode: 'online' } });
  expect(history()).toEqual([]);
});

test('late wording is kept without a subject that was deleted', async () => {
  await askWhile(() => phone.dispatch(deleteSubject(subjectId)));
  expect(history()).toMatchObject([{ mode: 'online', subjectId: null }]);
});

test('the latest question comes first after the clock is set back', async () => {
  phone.services.now = () => new Date(2031, 0, 1);
  await ask();
  await ask('3 + 3');
  phone.services.now = () => new Date(2027, 0, 1);
  await ask('2 + 2');
  expect(history().map(({ question }) => question)).toEqual(['2 + 2', '3 + 3', QUESTION]);
});
