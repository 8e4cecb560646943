import { inTeachingOrder, isBlank, itemsIn, planText } from '../lessonPlans';

const BLANK = {
  id: 'p',
  classId: 'c',
  title: ' ',
  date: null,
  objectives: [],
  activities: [],
  homework: '',
};

test('a typed bullet is dropped, but not a sign or a number that belongs to the item', () => {
  expect(itemsIn('1. Warm up\n\n - Read\r\n- 3 + 5\n- x + 1\n2.5 km walk')).toEqual([
    'Warm up',
    'Read',
    '- 3 + 5',
    '- x + 1',
    '2.5 km walk',
  ]);
});

test('a plan is shared without its empty parts', () => {
  const plan = { ...BLANK, date: '2027-01-08', activities: ['Read', 'Draw'] };
  expect(planText(plan)).toBe(
    'Untitled lesson\n\nFri, Jan 8, 2027\n\nActivities\n1. Read\n2. Draw',
  );
  expect([plan, BLANK].map(isBlank)).toEqual([false, true]);
});

test('the next lesson is listed first and the oldest last', () => {
  const plans = ['2027-01-01', null, '2027-02-01', '2027-01-07', '2027-01-08'].map((date) => ({
    ...BLANK,
    date,
  }));
  expect(inTeachingOrder(plans, '2027-01-08').map(({ date }) => date)).toEqual([
    '2027-01-08',
    '2027-02-01',
    null,
    '2027-01-07',
    '2027-01-01',
  ]);
});
