import type { AppPage } from '../app';

export async function fillMyCard(app: AppPage) {
  await app.go('More', 'Cards', 'Make My Card');
  await app.field('Nickname').fill('Zoë 🦊');
  await app.choose('Grade 7');
  await app.choose('Yellow');
  await app.page.getByRole('checkbox', { name: 'Science' }).click();
}

/** The whole screen, once its QR code is drawn. */
export async function photoOfCode({ page }: AppPage) {
  await page
    .getByRole('img', { name: /^QR code/ })
    .locator('svg')
    .waitFor();
  return page.screenshot({ type: 'jpeg', quality: 95 });
}
