import type { FormulaEntry, VariableEntry } from '../formula';

const FIRST_TERM: VariableEntry = ['First term', '', 'any'];
const POSITION: VariableEntry = ['Position of the term', '', 'count'];
const TERMS: VariableEntry = ['Number of terms', '', 'count'];

export const ALGEBRA: readonly FormulaEntry[] = [
  {
    name: 'Straight line (slope-intercept)',
    expression: 'y = m x + b',
    variables: {
      y: ['y value', '', 'any'],
      m: ['Slope', '', 'any'],
      x: ['x value', '', 'any'],
      b: ['y-intercept', '', 'any'],
    },
  },
  {
    name: 'Slope between two points',
    expression: 'm = (y₂ - y₁) / (x₂ - x₁)',
    variables: {
      m: ['Slope', '', 'any'],
      'x₁': ['First x', '', 'any'],
      'y₁': ['First y', '', 'any'],
      'x₂': ['Second x', '', 'any'],
      'y₂': ['Second y', '', 'any'],
    },
  },
  {
    name: 'Distance between two points',
    expression: 'd = √((x₂ - x₁)² + (y₂ - y₁)²)',
    variables: {
      d: ['Distance', 'units', 'zeroUp'],
      'x₁': ['First x', '', 'any'],
      'y₁': ['First y', '', 'any'],
      'x₂': ['Second x', '', 'any'],
      'y₂': ['Second y', '', 'any'],
    },
  },
  {
    name: 'Midpoint of two numbers',
    expression: 'M = (a + b) / 2',
    variables: {
      M: ['Midpoint', '', 'any'],
      a: ['First number', '', 'any'],
      b: ['Second number', '', 'any'],
    },
  },
  {
    name: 'Quadratic equation',
    expression: 'a x² + b x + c = 0',
    variables: {
      a: ['Number before x²', '', 'any'],
      b: ['Number before x', '', 'any'],
      c: ['Constant', '', 'any'],
      x: ['Solution', '', 'any'],
    },
  },
  {
    name: 'Discriminant',
    expression: 'D = b² - 4a c',
    variables: {
      D: ['Discriminant', '', 'any'],
      a: ['Number before x²', '', 'any'],
      b: ['Number before x', '', 'any'],
      c: ['Constant', '', 'any'],
    },
  },
  {
    name: 'Proportion',
    expression: 'a / b = c / d',
    variables: {
      a: ['First numerator', '', 'any'],
      b: ['First denominator', '', 'any'],
      c: ['Second numerator', '', 'any'],
      d: ['Second denominator', '', 'any'],
    },
  },
  {
    name: 'Mean (average)',
    expression: 'M = S / n',
    variables: {
      M: ['Mean', '', 'any'],
      S: ['Sum of the values', '', 'any'],
      n: ['Number of values', '', 'count'],
    },
  },
  {
    name: 'Percent of a whole',
    expression: 'P = r W / 100',
    variables: { P: ['Part', '', 'any'], r: ['Percent', '%', 'any'], W: ['Whole', '', 'any'] },
  },
  {
    name: 'Percent change',
    expression: 'c = 100(b - a) / a',
    variables: {
      c: ['Change', '%', 'any'],
      a: ['Old value', '', 'positive'],
      b: ['New value', '', 'any'],
    },
  },
  {
    name: 'Term of an arithmetic sequence',
    expression: 'T = a + d(n - 1)',
    variables: {
      T: ['Value of the term', '', 'any'],
      a: FIRST_TERM,
      d: ['Common difference', '', 'any'],
      n: POSITION,
    },
  },
  {
    name: 'Sum of an arithmetic series',
    expression: 'S = n(2a + d(n - 1)) / 2',
    variables: {
      S: ['Sum', '', 'any'],
      a: FIRST_TERM,
      d: ['Common difference', '', 'any'],
      n: TERMS,
    },
  },
  {
    name: 'Term of a geometric sequence',
    expression: 'T = a r^(n - 1)',
    variables: {
      T: ['Value of the term', '', 'any'],
      a: FIRST_TERM,
      r: ['Common ratio', '', 'any'],
      n: POSITION,
    },
  },
  {
    name: 'Exponential growth or decay',
    expression: 'y = a(1 + r / 100)^t',
    variables: {
      y: ['Final amount', '', 'positive'],
      a: ['Starting amount', '', 'positive'],
      r: ['Change each period', '%', 'growth'],
      t: ['Time', 'periods', 'zeroUp'],
    },
  },
];
