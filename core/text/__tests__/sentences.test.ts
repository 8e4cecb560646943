import fc from 'fast-check';
import { countWords, splitSentences } from '../sentences';

test.each([
  ['Red is "rojo".', 'How are you is "¿Cómo estás?"', '"Azul" is blue.'],
  ['Dr. King met John F. Kennedy in the U.S. Capitol.', 'It was 1963.'],
  ['Oranges have vitamin C.', 'They taste sweet.'],
  ['So 5! = 120 and 4! 3! is 144.', 'The list 1, 2, ... 9 has 0.5 as no member.'],
])('splits %j from what follows', (...sentences) => {
  expect(splitSentences(sentences.join(' '))).toEqual(sentences);
});

test('loses nothing but spaces', () => {
  const text = fc.string({ unit: fc.constantFrom(...'Aa1. !?"\n') });
  fc.assert(
    fc.property(
      text,
      (some) => splitSentences(some).join('').replace(/\s/g, '') === some.replace(/\s/g, ''),
    ),
    { seed: 1 },
  );
});

test('signs are not words', () => {
  expect(countWords('So 2 + 3 = 5 — always.')).toBe(5);
});
