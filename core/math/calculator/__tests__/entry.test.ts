import { backspace, entryOf, insert, missingBrackets, startAfterAnswer } from '../entry';

test('a key goes in at the cursor, in place of what is selected', () => {
  expect(insert(entryOf('13', 1), '+')).toEqual(entryOf('1+3', 2));
  expect(insert({ text: '123', selection: { start: 0, end: 2 } }, '9')).toEqual(entryOf('93', 1));
});

test.each([
  ['e', '2×e'],
  ['10^(', '2×10^('],
])('the key %s never joins the number before it', (key, text) => {
  expect(insert(entryOf('2'), key).text).toBe(text);
});

test.each([
  ['12', '1'],
  ['2sin⁻¹(', '2'],
  ['eln(', 'e'],
  ['1+Ans', '1+'],
  ['5 nCr ', '5'],
  ['', ''],
])('backspace on "%s" leaves "%s"', (before, after) => {
  expect(backspace(entryOf(before))).toEqual(entryOf(after));
});

test('after an answer, only an operator carries on from it', () => {
  expect(['×', '²', '7', 'sin('].map((key) => startAfterAnswer(key).text)).toEqual([
    'Ans×',
    'Ans²',
    '7',
    'sin(',
  ]);
});

test('open brackets are counted', () => {
  expect(['sin((3)+(4', '3)'].map(missingBrackets)).toEqual(['))', '']);
});

test('one power key never joins another', () => {
  expect(insert(entryOf('3²'), '²').text).toBe('3²');
});
