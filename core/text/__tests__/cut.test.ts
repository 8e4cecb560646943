import { countCharacters } from '@chalkpack/schemas/text';
import fc from 'fast-check';
import { firstCharacters, headline, splitText } from '../cut';

const anyText = fc.string({
  unit: fc.constantFrom('a', 'é', 'e\u0301', ' ', '\n', '\r\n', '👩‍👩‍👧', '🇰🇪', 'क्षि'),
  maxLength: 200,
  size: 'max',
});

test('a split text joins back whole, in pieces that fit, with no character cut', () => {
  fc.assert(
    fc.property(anyText, fc.integer({ min: 1, max: 40 }), (text, max) => {
      const pieces = splitText(text, max);
      const counts = pieces.map(countCharacters);
      expect(pieces.join('')).toBe(text);
      expect(Math.max(...counts)).toBeLessThanOrEqual(max);
      expect(counts.reduce((a, b) => a + b)).toBe(countCharacters(text));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a split prefers the gap between paragraphs', () => {
  expect(splitText('one two three\n\nfour five six', 22)).toEqual([
    'one two three\n\n',
    'four five six',
  ]);
});

test('shortening keeps characters whole', () => {
  expect(firstCharacters('👩‍👩‍👧🇰🇪abc', 2)).toBe('👩‍👩‍👧🇰🇪');
  expect(headline('  Why is\nthe sky blue? ', 80)).toBe('Why is the sky blue?');
  expect(headline('Why is the sky blue?', 8)).toBe('Why is…');
});
