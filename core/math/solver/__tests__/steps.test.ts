import fc from 'fast-check';

import { calculate } from '../../calculator/calculate';
import { toText } from '../../print/typeset';
import type { Step } from '../solution';
import { solve } from '../solve';

// Each step is checked as the student sees it: printed, then read again by the calculator.

const whole = fc.integer({ min: 0, max: 40 });
const positive = fc.integer({ min: 1, max: 12 });
const signed = fc.integer({ min: -9, max: 9 });

const { arithmetic } = fc.letrec<{ arithmetic: string }>((tie) => {
  const part = tie('arithmetic');
  const joined = fc
    .tuple(part, fc.constantFrom('+', '-', '×', '÷', '/'), part)
    .map((parts) => parts.join(' '));
  return {
    arithmetic: fc.oneof(
      { maxDepth: 4, depthSize: 'large' },
      fc.oneof(
        whole.map(String),
        whole.map((n) => `-${n}`),
        whole.map((n) => String(n / 20)),
        whole.map((n) => `${n}%`),
        whole.map((n) => `√${n}`),
        positive.map((n) => `${n}π`),
        fc.tuple(whole, positive).map(([a, b]) => `${a}/${b}`),
        fc.tuple(positive, positive, positive).map(([a, b, c]) => `${a} ${b}/${c}`),
      ),
      { arbitrary: joined, weight: 3 },
      joined.map((text) => `(${text})`),
      fc.tuple(part, part).map(([a, b]) => `(${a})(${b})`),
      fc.tuple(fc.constantFrom('-', 'abs', '√'), part).map(([op, a]) => `${op}(${a})`),
      fc
        .tuple(part, fc.constantFrom('0', '2', '3', '-1', '-2', '(1/2)', '(2/3)'))
        .map(([a, b]) => `(${a})^${b}`),
    ),
  };
});

const linear = fc.oneof(
  signed.map(String),
  signed.map((a) => `${a}x`),
  signed.map((a) => `${a / 4}x`),
  fc.tuple(signed, signed, signed).map(([a, b, c]) => `${a}(${b}x + ${c})`),
  fc.tuple(signed, positive).map(([a, b]) => `(x - ${a})/${b}`),
  fc.tuple(signed, positive).map(([a, b]) => `(${a}/${b})x`),
  fc.tuple(signed, signed).map(([a, b]) => `[x - ${a}(x + ${b})]`),
);
const quadratic = fc.oneof(
  signed.map((a) => `${a}x²`),
  signed.map((a) => `(x + ${a})²`),
  fc.tuple(signed, signed, signed).map(([a, b, c]) => `(${a}x + ${b})(x - ${c})`),
);
const side = fc
  .array(
    fc.tuple(fc.constantFrom('+', '-'), fc.oneof({ arbitrary: linear, weight: 3 }, quadratic)),
    { minLength: 1, maxLength: 3 },
  )
  .map((terms) => terms.flat().join(' '));
const fraction = fc
  .tuple(
    linear,
    fc.oneof(
      positive.map(String),
      signed.map((a) => `x + ${a}`),
    ),
  )
  .map(([a, b]) => `(${a})/(${b})`);
const equation = fc
  .oneof(fc.tuple(side, side), fc.tuple(fraction, fraction), fc.tuple(fraction, linear))
  .map((sides) => sides.join(' = '));

function valueOf(text: string): string {
  const result = calculate(text, 'DEG');
  return result.kind === 'value' ? result.digits : result.kind;
}

/** The equations of a line, with ± written out both ways. None where the line is only words. */
function equationsIn(step: Step): string[] {
  const text = toText(step.line, step);
  return ['+', '-']
    .flatMap((sign) => text.replace('±', sign).split(' or '))
    .filter((part) => part.includes('='));
}

function gapAt(text: string, x: string): string {
  return valueOf(`(${text.replaceAll('x', `(${x})`).replace('=', ') - (')})`);
}

function rootsOf(text: string): string[] {
  const result = solve(text);
  const outcome = result.kind === 'solved' ? result.outcome : null;
  return outcome?.kind === 'roots' ? outcome.roots.map(({ expr }) => toText([expr])) : [];
}

test('every step of arithmetic keeps the value', () => {
  fc.assert(
    fc.property(arithmetic, (text) => {
      const expected = valueOf(text);
      fc.pre(expected !== 'refused');
      const result = solve(text);
      if (result.kind === 'refused') throw new Error(result.message);
      expect(
        result.outcome.kind === 'value' ? result.outcome.value.digits : result.outcome.kind,
      ).toBe(expected);
      for (const [expr] of [result.problem, ...result.steps.map(({ line }) => line)]) {
        if (typeof expr === 'object') expect(valueOf(toText([expr]))).toBe(expected);
      }
    }),
    { numRuns: 150, seed: 5 },
  );
});

test('every step of an equation keeps the solution set', () => {
  fc.assert(
    fc.property(equation, (text) => {
      fc.pre(text.includes('x'));
      const result = solve(text);
      if (result.kind === 'refused') throw new Error(result.message);
      const lines = result.steps.map(equationsIn).filter((equations) => equations.length > 0);
      const answers = rootsOf(text).map(valueOf);
      // A root gained or lost on any line is among these, and so is a number that is no root.
      const suspects = new Set([...[text, ...lines.flat()].flatMap(rootsOf), '101/7']);
      for (const x of [...suspects].filter((suspect) => gapAt(text, suspect) !== 'undefined')) {
        const isRoot = gapAt(text, x) === '0';
        expect(result.outcome.kind === 'identity' || answers.includes(valueOf(x))).toBe(isRoot);
        for (const equations of lines)
          expect(equations.some((one) => gapAt(one, x) === '0')).toBe(isRoot);
      }
    }),
    { numRuns: 60, seed: 5 },
  );
});
