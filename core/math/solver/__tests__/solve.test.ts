import { typeset } from '../../print/typeset';
import type { Solution } from '../solution';
import { solve } from '../solve';
import { answerText, solutionText, stepTexts } from '../text';

function solved(text: string): Solution {
  const result = solve(text);
  if (result.kind === 'refused') throw new Error(result.message);
  return result;
}

test('fractions go by order of operations and a common denominator', () => {
  expect(stepTexts(solved('1/2 + 2/3 × 2'))).toEqual([
    'Multiply before you add: the whole number times the numerator → 1/2 + 4/3',
    'Give both the denominator 6 → 3/6 + 8/6',
    'Add the numerators → 11/6',
  ]);
});

test('an equation does the same to both sides', () => {
  expect(stepTexts(solved('3(x - 2) = x + 4'))).toEqual([
    'Multiply out the parentheses → 3x − 6 = x + 4',
    'Subtract x from both sides → 2x − 6 = 4',
    'Add 6 to both sides → 2x = 10',
    'Divide both sides by 2 → x = 5',
  ]);
});

test('a step stacks its fractions and marks only what changed', () => {
  const [step] = solved('1/2 + 2 × 3').steps;
  expect(step && typeset(step.line, step)).toEqual([
    { type: 'fraction', top: ['1'], bottom: ['2'] },
    ' + ',
    { type: 'changed', pieces: ['6'] },
  ]);
});

test.each([
  ['1/2 + 2/3 × 2', '11/6 = 1 5/6 ≈ 1.8333'],
  ['sqrt(18) + sqrt(2)', '4√2 ≈ 5.6569'],
  ['1/(1 + √2)', '−1 + √2 ≈ 0.4142'],
  ['π × 5²', '25π ≈ 78.5398'],
  ['sin(60)', '√3/2 ≈ 0.866'],
  ['log(8)/log(2)', '3'],
  ['100!', '100! ≈ 9.33262 × 10¹⁵⁷'],
  ['1 is what percent of 3', '(100/3)% ≈ 33.3333%'],
  ['3x² + 5x − 1 = 0', 'x = (−5 − √37)/6 ≈ −1.8471 or x = (−5 + √37)/6 ≈ 0.1805'],
  ['(x-1)(x-2)(x+3) = 0', 'x = −3 or x = 1 or x = 2'],
  ['x/(x-2) = 2/(x-2)', 'No real solution.'],
  ['(x²-1)/(x-1) = x+1', 'x can be any number except 1.'],
  ['0x = 0', 'x can be any number.'],
  ['x/0 = 1', 'Undefined'],
  ['|2x - 1| = 5', 'x = −2 or x = 3'],
  ['√(x + 1) = -3', 'No real solution.'],
  ['2^x = 32', 'x = 5'],
  ['(-2)^x = -8', 'x = 3'],
  ['x^4 = 81', 'x = −3 or x = 3'],
  ['2πr = 10', 'r = 5/π ≈ 1.5915'],
  ['7 x 8 = 54', 'False'],
  ['3(x + 2) - x', '2x + 6'],
])('%s gives %s', (text, answer) => {
  expect(answerText(solved(text))).toBe(answer);
});

test.each(['sin(x) = 0.5', 'x^3 + x = 2', '√x = x', '1^x = 1', 'x^0 = 1', '2x + 3', '2x < 6'])(
  '%s is refused rather than half answered',
  (text) => {
    expect(solve(text).kind).toBe('refused');
  },
);

test('very long working is cut short but still ends at the answer', () => {
  const steps = stepTexts(solved(Array.from({ length: 200 }, () => '1').join('+')));
  expect(steps).toHaveLength(40);
  expect(steps.at(-1)).toBe('Carry on in the same way to the end → 200');
});

test('a note holds the problem, the steps and the answer', () => {
  expect(solutionText(solved('2x = 8'))).toBe(
    '2x = 8\n\n1. Divide both sides by 2\n    x = 4\n\nAnswer: x = 4',
  );
});

test.each([
  ['1/2 + 1/3', 'Adding fractions'],
  ['2 + 3 × 4', 'Order of operations'],
  ['x/4 = 3/6', 'Proportions'],
  ['x² = 4', 'Quadratic equations'],
])('%s practises %s', (text, topic) => {
  expect(solved(text).topic).toBe(topic);
});
