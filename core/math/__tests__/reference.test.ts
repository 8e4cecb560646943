import { calcCases, canonical, solveCases } from '@chalkpack/test/fixtures/math/cases';
import { calculate } from '../calculator/calculate';
import { resultOf } from '../solver/result';
import { solve } from '../solver/solve';

test.each(calcCases())(
  'the calculator, in $angle: $expression',
  ({ expression, angle, expected }) => {
    const result = calculate(expression, angle);
    const words = result.kind === 'undefined' ? 'Undefined' : 'error';
    expect(result.kind === 'value' ? canonical(result.digits) : words).toBe(canonical(expected));
  },
);

test.each(solveCases())('the solver: $input', ({ input, expected }) => {
  const result = solve(input);
  if (result.kind === 'refused') throw new Error(result.message);
  expect(canonical(resultOf(result.outcome))).toBe(canonical(expected));
  expect(result.steps.length).toBeGreaterThan(0);
});
