import type { FormulaEntry, VariableEntry } from '../formula';

const PRINCIPAL: VariableEntry = ['Starting amount (principal)', '', 'positive'];
const FINAL: VariableEntry = ['Final amount', '', 'positive'];
const YEARLY_RATE: VariableEntry = ['Interest rate', '% a year', 'zeroUp'];
const YEARS: VariableEntry = ['Time', 'years', 'zeroUp'];

export const MONEY: readonly FormulaEntry[] = [
  {
    name: 'Simple interest',
    expression: 'I = P r t / 100',
    variables: { I: ['Interest', '', 'zeroUp'], P: PRINCIPAL, r: YEARLY_RATE, t: YEARS },
  },
  {
    name: 'Compound interest',
    expression: 'A = P(1 + r / (100n))^(n t)',
    variables: {
      A: FINAL,
      P: PRINCIPAL,
      r: YEARLY_RATE,
      n: ['Times a year that interest is added', '', 'positive'],
      t: YEARS,
    },
  },
  {
    name: 'Continuous compound interest',
    expression: 'A = P e^(r t / 100)',
    variables: { A: FINAL, P: PRINCIPAL, r: YEARLY_RATE, t: YEARS },
  },
  {
    name: 'Sale price after a discount',
    expression: 'S = P(1 - d / 100)',
    variables: {
      S: ['Sale price', '', 'zeroUp'],
      P: ['Full price', '', 'positive'],
      d: ['Discount', '%', 'share'],
    },
  },
  {
    name: 'Price with tax or tip',
    expression: 'T = P(1 + r / 100)',
    variables: {
      T: ['Total', '', 'positive'],
      P: ['Price', '', 'positive'],
      r: ['Tax or tip', '%', 'zeroUp'],
    },
  },
  {
    name: 'Profit or loss',
    expression: 'P = R - C',
    variables: {
      P: ['Profit', '', 'any'],
      R: ['Money taken in (revenue)', '', 'zeroUp'],
      C: ['Cost', '', 'zeroUp'],
    },
  },
  {
    name: 'Unit price',
    expression: 'u = T / n',
    variables: {
      u: ['Price of one', '', 'zeroUp'],
      T: ['Total price', '', 'zeroUp'],
      n: ['Quantity', '', 'positive'],
    },
  },
  {
    name: 'Monthly loan payment',
    expression: 'M = P(r / 1200) / (1 - (1 + r / 1200)^-n)',
    variables: {
      M: ['Monthly payment', '', 'positive'],
      P: ['Amount borrowed', '', 'positive'],
      r: ['Interest rate', '% a year', 'positive'],
      n: ['Time', 'months', 'positive'],
    },
  },
  {
    name: 'Regular savings (annuity)',
    expression: 'A = D((1 + r / 100)^n - 1) / (r / 100)',
    variables: {
      A: FINAL,
      D: ['Deposit at the end of each year', '', 'positive'],
      r: ['Interest rate', '% a year', 'positive'],
      n: ['Time', 'years', 'positive'],
    },
  },
];
