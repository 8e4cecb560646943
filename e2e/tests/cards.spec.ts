import { hash } from 'node:crypto';
import { expect } from '../app';
import { test } from '../camera';

test('check 9: a card drawn on one phone is scanned by another, and a rescan adds no copy', async ({
  app: a,
  page,
  phoneFacing,
}) => {
  await a.start();
  await a.go('More', 'Cards', 'Make My Card');
  await a.field('Nickname').fill('Zoë 🦊');
  await a.choose('Grade 7');
  await a.choose('Yellow');
  await page.getByRole('checkbox', { name: 'Science' }).click();
  await a.expectAccessible();
  await a.tap('Save');
  await a.tap('Show QR');
  await a.expectAccessible();

  const b = await phoneFacing(await page.screenshot({ type: 'jpeg' }));
  await b.start();
  await b.go('More', 'Cards', 'Scan a friend');
  await b.tap('Add to friends');
  await b.tap('Scan a friend');
  await b.tap('Update card');
  await b.tap('Grade: All grades');
  await b.tap('Grade 7');

  await expect(b.button('Grade: Grade 7')).toBeVisible();
  await expect(b.button(/^Zoë 🦊.*Grade 7 · Science/)).toHaveCount(1);
  await b.expectAccessible();
});

test('sharing: a long note warns, and its fullest code scans from a dark screen', async ({
  app: a,
  page,
  phoneFacing,
}) => {
  const body = Array.from({ length: 400 }, (_, line) => `行 ${hash('md5', `${line}`)} 🌱`).join(
    '\n',
  );
  await a.start();
  await a.go('Subjects', 'Science', 'New note');
  await a.field('Note').fill(body);
  await a.tap('Share as QR');
  await expect(a.text('This is too long for one QR code.')).toBeVisible();
  await a.tap('Share the first part');
  await a.expectAccessible();
  await page.emulateMedia({ colorScheme: 'dark' });

  const b = await phoneFacing(await page.screenshot({ type: 'jpeg', quality: 95 }));
  await b.start();
  await b.go('More', 'Scan and import');
  await b.choose('QR code');
  const received = await b.text(/^行/).innerText();
  expect(received.length).toBeGreaterThan(2000);
  expect(body.startsWith(received)).toBe(true);
});
