import { findQuestions, textToSend, withCorrection } from '../questions';

const WORKSHEET = `Fractions and Plants
1) 3/4 + 1/8 = ______
2.Which gas do leaves take in?
a) oxygen
b) carbon dioxide
Part B
(3) Solve for x:
3x + 7 = 22
Question 4: A bus leaves at noon.
When does it arrive?

5. ______`;

test('splits a worksheet into its questions, with their choices and without its headings', () => {
  expect(findQuestions(WORKSHEET).map(({ number, text }) => [number, text])).toEqual([
    [1, '3/4 + 1/8 ='],
    [2, 'Which gas do leaves take in?\na) oxygen\nb) carbon dioxide'],
    [3, 'Solve for x:\n3x + 7 = 22'],
    [4, 'A bus leaves at noon.\nWhen does it arrive?'],
  ]);
});

test.each([
  '1.5 + 2 =',
  '12:30 is lunch',
  '(2)(3) =',
  '(7 + 5) × 2',
  '(7) + 5 =',
  '1492. Columbus sailed',
])('"%s" has no question number', (line) => {
  expect(textToSend(line)).toBe(line);
});

test('only a lone question is sent without its number', () => {
  expect(textToSend(' 4) 144 ÷ 12 =\n')).toBe('144 ÷ 12 =');
  expect(textToSend(WORKSHEET)).toBe(WORKSHEET);
});

test('a correction changes its own question and nothing else', () => {
  const text = 'Sums\n  1) 8 + 2 = __\n2.B + 2 =\nEnd';
  const [first, second] = findQuestions(text);
  expect(withCorrection(text, first, '8 ÷ 2 =')).toBe('Sums\n  1) 8 ÷ 2 = __\n2.B + 2 =\nEnd');
  expect(withCorrection(text, second, '8 + 2 =')).toBe('Sums\n  1) 8 + 2 = __\n2. 8 + 2 =\nEnd');
});
