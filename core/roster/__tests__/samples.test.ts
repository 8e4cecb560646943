import { planOf, sample } from './files';

interface Outcome {
  students?: unknown[];
  skipped?: number;
  error?: string;
  orError?: string;
}

const outcomes = Object.entries<Outcome>(JSON.parse(sample('expected.json').toString()));
const cause = ({ error, orError }: Outcome) => error ?? orError;

test.each(outcomes.filter(([, outcome]) => !cause(outcome)))('reads %s', (name, outcome) => {
  const { added, skipped } = planOf(sample(name));
  expect({ students: added, skipped: skipped.length }).toMatchObject(outcome);
});

test.each(outcomes.filter(([, outcome]) => cause(outcome)))('refuses %s', (name, outcome) => {
  expect(() => planOf(sample(name))).toThrow(new RegExp(cause(outcome)!, 'i'));
});
