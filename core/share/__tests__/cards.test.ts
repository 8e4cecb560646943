import fc from 'fast-check';
import { passesFilter, subjectsOn } from '../cards';
import { inksFor, luminance } from '../colours';

test('subjects are listed once, with the favourite first', () => {
  const cards = [
    { subjects: ['Math', 'Español'], favourite: 'Español' },
    { subjects: ['math', 'espanol', 'Arts'], favourite: '' },
  ];
  expect(subjectsOn(cards)).toEqual(['Español', 'Math', 'Arts']);
});

test.each([
  [null, null, true],
  ['1', 'MATH', true],
  [null, 'Arts', true],
  ['11', null, false],
  ['1', 'Science', false],
])('the filter %s, %s gives %s', (grade, subject, passes) => {
  expect(
    passesFilter({ grade: '1', subjects: ['Math'], favourite: 'Arts' }, { grade, subject }),
  ).toBe(passes);
});

test('text has a contrast of 4.5 on every colour', () => {
  expect(luminance('#767676')).toBeCloseTo(0.181, 3);
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9a-f]{6}$/), (colour) => {
      const ratio = (luminance(colour) + 0.05) / (luminance(inksFor(colour).text) + 0.05);
      expect(Math.max(ratio, 1 / ratio)).toBeGreaterThan(4.5);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
