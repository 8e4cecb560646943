import { expect, type AppPage } from '../app';

/** From the Knowledge pack screen. */
export async function downloadPack(app: AppPage) {
  await app.tap(/^Download/);
  await expect(app.text('You have the newest pack.')).toBeVisible({ timeout: 100_000 });
}
