import { expect, test } from '../app';

test('check 12: text size, theme and the last tab survive a relaunch', async ({ app, page }) => {
  await app.start();
  await app.go('More', 'Settings');
  await app.choose('Dark');
  for (let percent = 100; percent < 150; percent += 5) await app.tap('Increase text size');
  await expect(app.text('150%')).toBeVisible();
  await app.go('Subjects');

  await app.relaunch();

  await expect(page.getByRole('tab', { name: 'Subjects' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  const title = page.getByRole('heading', { name: 'Subjects' });
  await expect(title).toHaveCSS('font-size', '48px');
  await expect(title).toHaveCSS('color', 'rgb(244, 244, 245)');
});

test('setup: after Skip, the pack installs from Settings and stays', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.button(/^Download/)).toBeVisible();
  await app.expectAccessible();
  await app.tap('Skip for now');
  await app.go('More');
  await app.expectAccessible();
  await app.tap('Settings');
  await app.expectAccessible();

  await page.getByRole('switch', { name: 'Airplane mode' }).check();
  await app.tap(/^Knowledge pack/);
  await expect(app.text(/could not get the pack/)).toBeVisible();
  await app.expectAccessible();
  await page.getByRole('switch', { name: 'Airplane mode' }).uncheck();
  await app.tap('Retry');
  await app.tap(/^Download/);
  await expect(app.text('You have the newest pack.')).toBeVisible({ timeout: 100_000 });

  await app.goOffline();
  await app.tap('Settings');
  await expect(app.button(/^Knowledge pack.*Installed/)).toBeVisible();
});
