import type { Route } from '@playwright/test';
import type { AppPage } from '../app';

export const FELL_BACK = 'No online answer could be used';

export const answerOf = ({ page }: AppPage) => page.getByRole('region', { name: 'Answer' });

export async function ask(app: AppPage, question = 'What is photosynthesis?') {
  await app.field('Your question').fill(question);
  await app.field('Your question').press('Enter');
}

export async function turnOnlineAnswersOn(app: AppPage) {
  await app.go('More', 'Settings');
  await app.page.getByRole('switch', { name: /^Online answers/, checked: false }).click();
  await app.go('Ask');
}

/** Asks, and holds the request on its way to the answer service. */
export async function askAndHold(app: AppPage) {
  let hold: (route: Route) => void;
  const held = new Promise<Route>((resolve) => (hold = resolve));
  await app.page.route('**/answer', (route) => hold(route));
  await ask(app);
  return held;
}
