import { PROGRAM_EXAMPLES } from '../examples';
import { Session } from '../session';
import { STEP_LIMIT_REACHED } from '../statement';

/** Everything shown, and then the message that it stopped with, if any. */
function run(source: string, ...answers: number[]) {
  const session = new Session(source, 'DEG');
  session.runWhile(() => true);
  for (const answer of answers) {
    session.answer(String(answer));
    session.runWhile(() => true);
  }
  const { lines, status } = session.state;
  if (status.kind === 'stepLimit') return [...lines, STEP_LIMIT_REACHED];
  return status.kind === 'error' ? [...lines, status.message] : lines;
}

test('a bad answer is asked for again, and a run can pause and stop', () => {
  const session = new Session('input n\nprint n\ngoto 2', 'DEG');
  session.runWhile(() => true);
  expect([' ', '1/0', '1/4'].map((text) => session.answer(text))).toEqual([
    'Type a number.',
    'Nothing can be divided by zero.',
    null,
  ]);
  let turns = 2;
  session.runWhile(() => turns-- > 0);
  session.stop();
  session.runWhile(() => true);
  expect(session.state).toEqual({ lines: ['n › 1/4', '0.25'], status: { kind: 'stopped' } });
});

test.each([
  ['Celsius to Fahrenheit', [37], '37 °C is 98.6 °F'],
  ['Times table', [7], '12 × 7 = 84'],
  ['Is it prime?', [97], '97 is prime'],
  ['Is it prime?', [91], '91 is not prime'],
  ['Quadratic roots', [1, -5, 6], 'x = 3'],
  ['Quadratic roots', [1, 0, 1], 'No real roots'],
])('the example %s, given %j, ends with %s', (name, answers, last) => {
  const body = PROGRAM_EXAMPLES.find((example) => example.name === name)?.body ?? '';
  expect(run(body, ...answers).at(-1)).toBe(last);
});

test('capitals, curly quotes and comments from a phone keyboard are fine', () => {
  expect(run('Let Total = 1,000 # to start\n\nPrint “No. #1:” total, max(2,300)')).toEqual([
    'No. #1: 1000 300',
  ]);
});

test('comparisons are exact, and "and" binds before "or"', () => {
  const source =
    'let r = sqrt(2)\nif r*r = 2 and 0.1 + 0.2 == 0.3 then print "yes"\nif 1 < 2 or 1 > 2 and 1 <> 1 print "too"';
  expect(run(source)).toEqual(['yes', 'too']);
});

test('a run may take 10,000 steps and no more', () => {
  const counting = 'let n = 0\nlet n = n + 1\nif n < 4999 goto 2\nprint n';
  expect(run(counting)).toEqual(['4999']);
  expect(run(`${counting}\nprint n`)).toEqual(['4999', 'Step limit reached.']);
});

test('a program may have 200 lines and no more', () => {
  expect(run('print 1\n'.repeat(200))).toHaveLength(200);
  expect(run('print 1\n'.repeat(201))).toEqual(['Line 201: A program can have up to 200 lines.']);
});

test.each(['3', '2/3', 'sqrt(2)'])('a loop that squares %s comes to a stop', (start) => {
  expect(run(`let x = ${start}\nlet x = x * x\ngoto 2`)).toEqual([
    'Line 2: That number is too big or too small to work out.',
  ]);
});

test.each([
  ['print 1\nx = 2', 'Line 2: Start with input, let, if, goto or print.'],
  ['let x = 2 +', 'Line 1: A number is missing after “+”.'],
  ['let 2 = x', 'Line 1: Put a name and = after let, as in: let n = 5'],
  ['input', 'Line 1: Put a name after input, as in: input n'],
  ['if 1 goto 1', 'Line 1: Compare two values after if, as in: if n > 0 goto 3'],
  ['if 1 < 2', 'Line 1: Say what to do after the test, as in: if n > 0 goto 3'],
  ['goto 9', 'Line 1: There is no line 9 to go to.'],
  ['a:\na:', 'Line 2: Another line is already called “a”.'],
  ['print "hi', 'Line 1: A closing " is missing.'],
  ['print y\nlet y = 1', 'Line 1: “y” has no value yet.'],
  ['let x = 0\n\nprint 1/x', 'Line 3: Undefined. Nothing can be divided by zero.'],
])('%j names its line', (source, message) => {
  expect(run(source)).toEqual([message]);
});
