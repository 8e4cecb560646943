import { hash } from 'node:crypto';
import { expect } from '../app';
import { test } from '../camera';
import { photoOfCode } from '../steps/cards';

test('sharing: a long note warns, and its fullest code scans from a dark screen', async ({
  app: a,
  page,
  phoneFacing,
}) => {
  const body = Array.from({ length: 400 }, (_, line) => `行 ${hash('md5', `${line}`)} 🌱`).join(
    '\n',
  );
  await page.emulateMedia({ colorScheme: 'dark' });
  await a.start();
  await a.go('Subjects', 'Science', 'New note');
  await a.field('Note').fill(body);
  await a.tap('Share as QR');
  await expect(a.text('This is too long for one QR code.')).toBeVisible();
  await a.tap('Share the first part');

  const b = await phoneFacing(await photoOfCode(a));
  await b.start();
  await b.go('More', 'Scan and import');
  await b.choose('QR code');
  const received = await b.text(/^行/).innerText();
  expect(received.length).toBeGreaterThan(2000);
  expect(body.startsWith(received)).toBe(true);
});
