import type { AppPage } from '../app';

// Every control is found, and every card read, by its screen reader label alone.

export const card = ({ page }: AppPage) => page.getByRole('heading', { level: 2 }).first();
export const status = ({ page }: AppPage, name: string | RegExp) =>
  page.getByRole('status', { name });
export const group = ({ page }: AppPage, name: string | RegExp) =>
  page.getByRole('group', { name });

/** Answers the sum on show, wrong by `slip`, and gives it as it was spoken. */
export async function answerSum(app: AppPage, slip = 0) {
  await app.button('Check').waitFor();
  const sum = (await card(app).getAttribute('aria-label'))!;
  const [a, b = a] = sum.match(/\d+/g)!.map(Number);
  const answer = sum.includes('plus') ? a + b : a * b;
  await app.tap(...String(answer + slip), 'Check');
  return sum;
}

export function pickFirstChoice(app: AppPage) {
  return group(app, 'Choices').getByRole('button').first().click();
}
