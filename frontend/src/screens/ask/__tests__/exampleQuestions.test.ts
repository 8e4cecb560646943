import { readTextFiles } from '@chalkpack/pack/importers/files';
import { EXAMPLE_QUESTIONS } from '../exampleQuestions';

const lessons = [...readTextFiles('pack/content/lessons', /\.md$/)];

test.each(Object.entries(EXAMPLE_QUESTIONS))(
  'each %s example is a question that a lesson of that band was written for',
  (band, examples) => {
    const ofBand = lessons.filter(({ text }) => text.includes(`\ngrade: ${band}\n`));
    const unanswered = examples.filter(
      ([, question]) => !ofBand.some(({ text }) => text.includes(`\nQ: ${question}\n`)),
    );
    expect(unanswered).toEqual([]);
  },
);
