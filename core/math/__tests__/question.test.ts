import { solveQuestion } from '../question';
import { answerText } from '../solver/text';

test.each([
  ['what is 12 times 3', '36'],
  ['can u solve 2x+3=7', 'x = 2'],
  ['hey whats 7x8??', '56'],
  ['How do I solve x^2 = 9?', 'x = −3 or x = 3'],
  ['help me with 1/2 + 1/4 please', '3/4 = 0.75'],
  ['what does 9 minus 11 equal', '−2'],
  ['what is 84/12', '7'],
  ['what is 2024 - 1969', '55'],
  ['what is 9/11 as a decimal', '9/11 ≈ 0.8182'],
  ['what is 0.75 as a fraction', '3/4 = 0.75'],
  ['write 3/8 as a percent', '37.5%'],
  ['what is x if 3x = 12', 'x = 4'],
  ['what is the GCF of 12 and 18', '6'],
  ['what is sin(pi/6)', '1/2 = 0.5'],
  ['what is 5 factorial', '120'],
  ['what is 1 divided by 0', 'Undefined'],
])('%s is math', (question, answer) => {
  const solution = solveQuestion(question);
  expect(solution && answerText(solution)).toBe(answer);
});

test.each([
  ...['', '?', '1984', '1984!', '-40', 'what is 3.14', 'what is a million', 'what is 90 degrees'],
  ...[
    'what is 9/11',
    'what is 24/7',
    '1914-1918',
    '1939–45',
    '7/4/1776',
    'what is 3:30',
    '555-1234',
  ],
  ...[
    'what is pi',
    'what is e',
    'what is x',
    'what is pie',
    'what is sin',
    'what is a log',
    'what is ex',
  ],
  ...['E=mc2', 'E = mc^2', 'y = mx + b', 'a^2 + b^2 = c^2', 'what is x squared', 'what is f(x)'],
  ...[
    'what is 3d',
    'what is 5G',
    'what is H2O',
    'what is K-12',
    'what is a 401(k)',
    'what is C++',
    'what is A+',
  ],
  ...[
    'what is a number',
    'what is a square root',
    'what is a percent',
    'what is a quarter',
    'what is half',
  ],
  ...[
    'what is covid-19',
    'is 5 less than 12',
    'what is half-life',
    'what is one half',
    'who is 50 cent',
  ],
  ...['what number is 5', 'what is what', 'x is x', 'what is a cube', 'what is a times table'],
])('"%s" is not', (question) => {
  expect(solveQuestion(question)).toBeNull();
});
