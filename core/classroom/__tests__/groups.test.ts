import { seededRandom } from '@chalkpack/test/fakes/random';
import fc from 'fast-check';
import { dealGroups, describeSizes, groupSizes } from '../groups';

test.each([
  [7, 'number', 3, [3, 2, 2]],
  [7, 'number', 4, null],
  [7, 'size', 2, [3, 2, 2]],
  [7, 'size', 4, [4, 3]],
  [10, 'size', 4, [5, 5]],
  [11, 'size', 4, [4, 4, 3]],
  [2, 'size', 3, [2]],
  [1, 'size', 2, null],
  [0, 'size', 2, null],
] as const)('%i students by %s %i make %j', (students, by, value, sizes) => {
  expect(groupSizes(students, { by, value })).toEqual(sizes);
});

test('everyone is in one group, nobody is alone, and sizes differ by at most one', () => {
  const split = fc.record({
    by: fc.constantFrom('size', 'number'),
    value: fc.integer({ min: 2, max: 40 }),
  });
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 120 }), split, (count, { by, value }) => {
      const sizes = groupSizes(count, { by, value });
      expect(sizes === null).toBe(by === 'number' && count < 2 * value);
      if (!sizes) return;
      const students = Array.from({ length: count }, (_, index) => index);
      const groups = dealGroups(seededRandom(count), students, sizes);
      const lengths = groups.map(({ length }) => length);
      expect(groups.flat().sort((a, b) => a - b)).toEqual(students);
      expect(Math.min(...lengths)).toBeGreaterThanOrEqual(Math.max(2, Math.max(...lengths) - 1));
      if (by === 'number') expect(groups).toHaveLength(value);
      else expect(Math.max(...lengths)).toBeLessThanOrEqual(value + 1);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('every order of four students is equally likely', () => {
  const random = seededRandom(7);
  const [orders, each] = [24, 500];
  const seen = new Map<string, number>();
  for (let deal = 0; deal < orders * each; deal++) {
    const order = dealGroups(random, [...'abcd'], [2, 2]).join();
    seen.set(order, (seen.get(order) ?? 0) + 1);
  }
  const chiSquared = [...seen.values()].reduce((sum, count) => sum + (count - each) ** 2 / each, 0);
  expect(seen.size).toBe(orders);
  // The 99.9th percentile, at 23 degrees of freedom.
  expect(chiSquared).toBeLessThan(49.7);
});

test('sizes are put in words', () => {
  expect(describeSizes([3, 2, 2])).toBe('1 group of 3 and 2 groups of 2');
});
