import { plannerItem } from '@chalkpack/schemas/records/study';
import { fakeAlertServices } from '@chalkpack/test/fakes/alerts';
import { randomUUID } from 'node:crypto';
import { runInThisContext } from 'node:vm';
import { dayHeading } from '../../text/days';
import { agenda, history } from '../agenda';
import { matchAlerts } from '../alerts';
import { reminderAlert } from '../reminders';
import { newTask, startingAt, withTiming } from '../times';
import { whenInWords } from '../wording';

// A test's own `process.env` is a copy, which Date does not read.
const { env } = runInThisContext('process');
const homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
beforeEach(() => (env.TZ = 'America/New_York'));
afterAll(() => (env.TZ = homeZone));

const local = (text) => new Date(`2027-${text}`);
const at = (text) => local(text).toISOString();
const task = (title, more) => ({
  ...newTask(randomUUID(), new Date()),
  dueDay: null,
  title,
  ...more,
});
const block = (title, start, end, more) =>
  task(title, { kind: 'block', start: at(start), end: at(end), ...more });
const lines = (entries) => entries.map(({ item, group }) => `${group} ${item.title}`);

test('overdue work comes first and undated work last, and midnight moves things on', () => {
  const items = [
    task('someday'),
    task('lab', { due: at('01-11T09:00') }),
    block('late', '01-08T23:30', '01-09T00:30'),
    task('quiz', { due: at('01-08T20:00') }),
    task('essay', { dueDay: '2027-01-08' }),
  ];
  expect(lines(agenda(items, local('01-08T23:59:59')))).toEqual([
    'overdue quiz',
    '2027-01-08 essay',
    '2027-01-08 late',
    '2027-01-11 lab',
    'undated someday',
  ]);
  expect(lines(agenda(items, local('01-09T00:00'))).slice(0, 3)).toEqual([
    'overdue essay',
    'overdue quiz',
    '2027-01-09 late',
  ]);
  expect(
    history(items)
      .map(({ item }) => item.title)
      .join(),
  ).toBe('lab,late,quiz,essay,someday');
});

test.each([
  ['Pacific/Kiritimati', '2027-01-12', 'due 3:00 pm'],
  ['Pacific/Honolulu', '2027-01-11', 'due 3:00 pm'],
  ['Asia/Kolkata', '2027-01-12', 'due 6:30 am'],
])('in %s a whole day stays that day, and a moment stays that moment', (zone, day, words) => {
  const items = [task('essay', { dueDay: '2027-01-11' }), task('quiz', { due: at('01-11T20:00') })];
  env.TZ = zone;
  expect(lines(agenda(items, local('01-08T12:00')))).toEqual(['2027-01-11 essay', `${day} quiz`]);
  expect(whenInWords(items[1])).toBe(words);
});

test('days of 23 and 25 hours are still one day', () => {
  expect(dayHeading(local('03-15T00:00'), local('03-14T00:30'))).toBe('Tomorrow');
  const essay = task('essay', { dueDay: '2027-11-07', reminder: 'onTime' });
  expect(agenda([essay], local('11-07T23:30'))[0].group).toBe('2027-11-07');
  expect(reminderAlert(essay).at.toISOString()).toBe('2027-11-07T12:00:00.000Z');
  const quiz = task('quiz', { due: '2027-03-14T13:00:00.000Z', reminder: 'dayBefore' });
  expect(reminderAlert(quiz).at.toISOString()).toBe('2027-03-13T14:00:00.000Z');
});

test('times read as people say them', () => {
  const now = local('01-08T12:00');
  expect(whenInWords(block('', '01-08T16:00', '01-08T16:30'))).toBe('4:00–4:30 pm');
  expect(whenInWords(block('', '01-08T11:30', '01-08T12:15'))).toBe('11:30 am–12:15 pm');
  expect(whenInWords(block('', '01-08T23:30', '01-09T00:30'))).toBe('11:30 pm to Jan 9, 12:30 am');
  expect(whenInWords(task('', { dueDay: '2027-01-07' }), now)).toBe('due yesterday');
  expect(whenInWords(task('', { dueDay: '2026-12-30' }), now)).toBe('due Dec 30, 2026');
  expect(whenInWords(task(''))).toBe('');
  expect(dayHeading(local('01-11T00:00'), now)).toBe('Monday, Jan 11');
});

test('changing how an item is timed keeps its day, and always leaves it valid', () => {
  const now = local('01-08T23:40');
  const timings = ['day', 'time', 'block', 'none'];
  const first = task('a', { dueDay: '2027-01-11', reminder: 'dayBefore' });
  for (const from of timings) {
    for (const to of timings) {
      expect(
        plannerItem.safeParse(withTiming(withTiming(first, from, now), to, now)).error,
      ).toBeUndefined();
    }
  }
  expect(withTiming(first, 'time', now).due).toBe(at('01-11T16:00'));
  expect(withTiming(task('a'), 'block', now).start).toBe(at('01-09T00:00'));
});

test('moving a block keeps its length, and an end before the start is explained', () => {
  const moved = startingAt(block('a', '01-08T16:00', '01-08T16:45'), local('01-08T23:30'));
  expect(moved.end).toBe(at('01-09T00:15'));
  const backwards = { ...moved, end: at('01-08T20:00') };
  expect(() => plannerItem.parse(backwards)).toThrow('The end must come after the start');
  expect(startingAt(backwards, local('01-08T19:00')).end).toBe(backwards.end);
});

test('a reminder is worded for when it rings, and finished work has none', () => {
  const essay = task('Essay', { dueDay: '2027-01-11', reminder: 'dayBefore' });
  expect(reminderAlert(essay)).toMatchObject({
    at: local('01-10T16:00'),
    body: 'Task due tomorrow',
  });
  expect(
    reminderAlert(block('', '01-09T00:30', '01-09T01:00', { reminder: 'hour' })),
  ).toMatchObject({
    at: local('01-08T23:30'),
    body: 'Study block tomorrow, 12:30–1:00 am',
  });
  expect(reminderAlert({ ...essay, done: true })).toBeNull();
});

test('the nearest 60 alerts are scheduled, and one that is running late is left to ring', async () => {
  const { alerts } = fakeAlertServices();
  const wanted = Array.from({ length: 80 }, (_, n) => ({
    id: 'a',
    at: new Date(80 - n),
    title: '',
    body: '',
  }));
  const times = () => [...alerts.waiting.values()].map((alert) => alert.at.getTime());
  await matchAlerts(alerts, wanted, new Date(0));
  expect(times()).toEqual([]);

  await alerts.ask();
  await matchAlerts(alerts, wanted, new Date(0));
  expect([times().length, Math.max(...times())]).toEqual([60, 60]);
  await matchAlerts(alerts, wanted, new Date(1));
  expect([Math.min(...times()), Math.max(...times())]).toEqual([1, 61]);
  await matchAlerts(alerts, [], new Date(1));
  expect(times()).toEqual([]);
});
