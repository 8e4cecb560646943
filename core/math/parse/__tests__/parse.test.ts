import fc from 'fast-check';

import { toRefused, type Refused } from '../../errors';
import { toText } from '../../print/typeset';
import { parseProblem } from '../parse';

function read(text: string): string | Refused {
  try {
    const { left, right } = parseProblem(text);
    return toText(right ? [left, ' = ', right] : [left]);
  } catch (error) {
    return toRefused(error);
  }
}

describe('signs and numbers', () => {
  test.each([
    ['2½ · 1,000.5', '2 1/2 × 1000.5'],
    ['nCr(100,200)', 'nCr(100, 200)'],
    ['10!/(7!3!)', '10!/(7!(3!))'],
    ['³√8 + 2**3', 'root(8, 3) + 2³'],
    ['sin²30 + cos 2π/3', '(sin(30))² + cos(2π/3)'],
    ['ln 8/ln 2', 'ln(8)/ln(2)'],
    ['log2(8) + log₃9 + log2', 'log₂(8) + log₃(9) + log(2)'],
    ['2|3 - |1 - 5||', '2|(3 − |1 − 5|)|'],
    ['$4.50 x 3', '4.50 × 3'],
    ['２𝑥 ＋ １ = 5', '2x + 1 = 5'],
  ])('%s', (text, expected) => expect(read(text)).toBe(expected));
});

describe('letters', () => {
  test.each([
    ['3 x -4', '3 × (−4)'],
    ['3x - 4', '3x − 4'],
    ['2x(x + 1)', '2x(x + 1)'],
    ['2x(3) = 12', '2x(3) = 12'],
    ['2 x 3 = 6', '2 × 3 = 6'],
    ['4 x ? = 12', '4 × n = 12'],
    ['12 = 4 x ?', '12 = 4 × n'],
    ['12 = 5 + __', '12 = 5 + n'],
    ['X + 2x = 9', 'x + 2x = 9'],
    ['2e+3=9', '2e + 3 = 9'],
  ])('%s', (text, expected) => expect(read(text)).toBe(expected));
});

describe('labels and instructions', () => {
  test.each([
    ['(c) -3 + 5', '−3 + 5'],
    ['Question 3: 4 + 5 = ?', '4 + 5'],
    ['#7 Solve for y. 2y = 6', '2y = 6'],
    ['(4) 2x = 6, find x', '2x = 6'],
    ['Solve 5p = 20 for p.', '5p = 20'],
    ['(5) x 3', '5 × 3'],
    ['(a) + 2 = 5', 'a + 2 = 5'],
    ['solve x:3 = 4:6', 'x/3 = 4/6'],
  ])('%s', (text, expected) => expect(read(text)).toBe(expected));
});

describe('words', () => {
  test.each([
    ['two thousand three hundred and forty-five minus a dozen', '2345 − 12'],
    ['2.5 million over one hundred thousand', '2500000/100000'],
    ['two and a half times three-quarters', '2 1/2 × 3/4'],
    ['point five plus two to the fifth power', '0.5 + 2⁵'],
    ['twice the sum of 3 and 4', '2 × (3 + 4)'],
    ['the sum of 1, 2, and 3', '1 + 2 + 3'],
    ['the difference between 5 and 12', '|5 − 12|'],
    ['5 less than twice a number is 11', '2 × n − 5 = 11'],
    ['what percent of 80 is 20', '20/80 × 100'],
    ['20% off $50', '50 − 20% × 50'],
    ['fourth root of 81', 'root(81, 4)'],
    ['the sine of 30 degrees', 'sin(30°)'],
  ])('%s', (text, expected) => expect(read(text)).toBe(expected));
});

describe('errors say what is wrong and where', () => {
  test.each([
    ['12 ×', 'A number is missing after “×”.', 4, 4],
    ['3) *3', 'This “)” has no opening parenthesis.', 1, 2],
    ['what is 2 plus', 'A number is missing after “plus”.', 14, 14],
    ['(2 + 3]', 'A closing ) is missing.', 6, 7],
    ['1/2 3/4', 'A sign such as + or × is missing before “3”.', 4, 5],
    ['3,5 + 1', 'This comma doesn’t fit here. For a decimal, use a point.', 1, 2],
    ['1.2.3', 'A number can have only one decimal point.', 3, 4],
    ['2 + blah', 'I don’t know what “blah” means here.', 4, 8],
    ['x + y = 3', 'I can solve for only one unknown at a time.', 4, 5],
  ])('%s', (text, message, start, end) => {
    expect(read(text)).toEqual({ kind: 'refused', message, span: { start, end } });
  });
});

test('any text is either read or refused', () => {
  const bits =
    '1 25 .5 x e ( ) | + - / ^ % ! = ? , √ ² ½ of and the is what sum two hundred third point sin nCr'.split(
      ' ',
    );
  const jumble = fc
    .array(fc.constantFrom(...bits), { maxLength: 12 })
    .map((parts) => parts.join(' '));
  fc.assert(
    fc.property(fc.oneof(jumble, fc.string({ unit: 'binary' })), (text) => {
      expect(read(text)).toBeTruthy();
    }),
    { numRuns: 1000, seed: 5 },
  );
});
