import type { Locator } from '@playwright/test';
import type { AppPage } from '../app';

/** The developer controls show only in a window that is wide enough to have them beside the phone. */
async function withControl(
  { page }: AppPage,
  label: string,
  set: (control: Locator) => Promise<unknown>,
) {
  const phone = page.viewportSize()!;
  await page.setViewportSize({ ...phone, width: 900 });
  await set(page.getByLabel(label));
  await page.setViewportSize(phone);
}

export const setAirplaneMode = (app: AppPage, on: boolean) =>
  withControl(app, 'Airplane mode', (control) => control.setChecked(on));

export const chooseService = (app: AppPage, choice: string) =>
  withControl(app, 'Answer service', (control) => control.selectOption(choice));

export const setSpokenWords = (app: AppPage, words: string) =>
  withControl(app, 'The microphone hears', (control) => control.fill(words));
