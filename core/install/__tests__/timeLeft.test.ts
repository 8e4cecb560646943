import { createEstimator, describeTimeLeft } from '../timeLeft';

test('the estimate follows the recent speed, not what an earlier run fetched', () => {
  const estimate = createEstimator();
  expect(estimate(0, 5000, 10_000)).toBeNull();
  expect(estimate(10_000, 6000, 10_000)).toBe(40);
  expect(estimate(30_000, 6200, 10_000)).toBe(380);
});

test.each([
  [20, 'Under a minute left'],
  [250, 'About 4 min left'],
  [9000, 'About 3 hours left'],
])('%d seconds reads "%s"', (seconds, words) => {
  expect(describeTimeLeft(seconds)).toBe(words);
});
