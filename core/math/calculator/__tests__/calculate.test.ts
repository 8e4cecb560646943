import type { AngleMode } from '../../angle';
import type { Expr } from '../../tree';
import { calculate, keepAsAns } from '../calculate';

function shown(text: string, mode: AngleMode = 'DEG', ans: Expr | null = null): string {
  const result = calculate(text, mode, ans);
  if (result.kind === 'refused') return result.message;
  return result.kind === 'value' ? result.digits : 'Undefined';
}

function ansOf(text: string, mode: AngleMode = 'DEG'): Expr | null {
  const result = calculate(text, mode);
  return result.kind === 'value' ? keepAsAns(result.expr, mode) : null;
}

test.each([
  ['sin(180)', '0'],
  ['tan(atan(1)+45)', 'Undefined'],
  ['tan(atan(2)+atan(1/2))', 'Undefined'],
  ['asin(sqrt(2)^2/2)', '90'],
  ['(sqrt(3)^2)!', '6'],
  ['floor(log(1000))', '3'],
  ['(-2)^(log(8)/log(2))', '-8'],
])('%s finds the exact value behind irrational steps', (text, expected) => {
  expect(shown(text)).toBe(expected);
});

test.each([
  ['1e-40', '1e-40'],
  ['sqrt(2) + 1e-40 - sqrt(2)', '1e-40'],
  ['sqrt(1 + 1e-200) - 1', '5e-201'],
  ['sinh(1e-60)', '1e-60'],
  ['sqrt(1 + 1e-29)', '1'],
])('%s keeps a small value that is really there', (text, expected) => {
  expect(shown(text)).toBe(expected);
});

test.each([
  ['-7 mod 3', '2'],
  ['round(-2.5) + ceil(0.1)', '-2'],
  ['gcd(12, 18) + lcm(4, 6) + min(1, 2) + max(1, 2)', '21'],
  ['sec(60) + csc(30) + cot(45)', '5'],
  ['acosh(cosh(2))', '2'],
  ['2000!/1999!', '2000'],
  ['nCr(3, 5)', '0'],
  ['0^0', 'Undefined'],
])('%s is %s', (text, expected) => {
  expect(shown(text)).toBe(expected);
});

test.each([
  ['9^9^9^9', /too big/],
  ['100000!', /too big/],
  ['1e99999999999999999999', /too big/],
  ['1e-99999999999999999999', /too small/],
  ['exp(-5000) + 1 - 1', /can’t be sure/],
  [`${'('.repeat(400)}1${')'.repeat(400)}`, /inside each other/],
  [`${'('.repeat(10_000)}1${')'.repeat(10_000)}`, /too long/],
])('refusal %#', (text, message) => {
  expect(shown(text)).toMatch(message);
});

describe('Ans', () => {
  test('is not rounded', () => {
    expect(shown('Ans × 3', 'DEG', ansOf('1/3'))).toBe('1');
    expect(shown('ans² − 2', 'DEG', ansOf('√2'))).toBe('0');
  });

  test.each(['sin(37)', 'atan(2)'])('%s keeps its value when the angle mode changes', (text) => {
    expect(shown('Ans', 'RAD', ansOf(text, 'DEG'))).toBe(shown(text, 'DEG'));
    expect(shown('Ans', 'GRAD', ansOf(text, 'RAD'))).toBe(shown(text, 'RAD'));
  });

  test('says so when there is none', () => {
    expect(shown('Ans + 1')).toBe('“Ans” has no value yet.');
  });
});
