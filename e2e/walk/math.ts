import type { AppPage } from '../app';
import { answerSum, group, pickFirstChoice } from '../steps/practice';
import type { Walk } from './walk';

export async function walkMath(app: AppPage, walk: Walk) {
  await app.go('Math');
  await walk.see('Math');
  await app.tap(/^Solver/);
  await app.field('Problem').fill('1/2 + 2/3');
  await app.page.getByRole('math').first().waitFor();
  await walk.see('Solver');

  await app.tap('Back', /^Formulas/);
  await app.field('Search formulas').fill('circle');
  await walk.see('Formulas');
  await app.tap(/^Area of a circle/);
  await app.field(/^Area/).fill('50');
  await app.tap('Solve');
  await walk.see('Formula', 'Area of a circle');

  await app.tap('Back', 'Back', /^Calculator/);
  await app.choose('Scientific');
  await app.tap('sin', '3', 'equals');
  await walk.see('Calculator');
  await app.tap('Back', /^Graph/);
  await app.field('Expression 1').fill('x^2');
  await app.page.getByRole('img', { name: /^Graph/ }).click();
  await walk.see('Graph');

  await app.tap('Back', /^Programs/, 'New program');
  await app.field('Program lines').fill('input n\nprint n +');
  await app.tap('Run');
  await walk.see('Program');
  await app.field('Program lines').fill('print 1\ninput n');
  await app.tap('Run');
  await app.field('n').waitFor();
  await walk.see('ProgramRun', 'My program');
  await app.tap('Back', 'Back');
  await walk.see('Programs');
}

export async function walkPractice(app: AppPage, walk: Walk) {
  await app.go('More', 'Practice', 'Flashcards', 'Start');
  await answerSum(app, 1);
  await walk.see('Round', 'Flashcards');
  await app.tap('Back');
  await walk.see('Activity', 'Flashcards');
  await app.tap('Back');
  await walk.see('Practice');
  await app.tap('See all cards');
  await walk.see('ReviewList', 'Review cards');
  await app.tap('Back', 'Progress');
  await walk.see('Progress');

  await app.tap('Back', /^Make 24/, 'Start', 'Hint');
  await app.expectAccessible('Make 24');
  await app.tap('Back', 'Back', /^Word Guess/, 'Start', 'Hint');
  await group(app, 'Letters').getByRole('button', { disabled: false }).first().click();
  await app.expectAccessible('Word Guess');
  await app.tap('Back', 'Back', /^Library Quiz/, 'Start');
  await pickFirstChoice(app);
  await app.expectAccessible('Library Quiz');
}
