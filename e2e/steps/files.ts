import { readFileSync } from 'node:fs';
import type { AppPage } from '../app';

export function fixture(path: string) {
  return readFileSync(new URL(`../../test/fixtures/${path}`, import.meta.url));
}

/** Taps a button that opens the file picker, and picks this file. */
export async function pickFile(
  app: AppPage,
  button: string | RegExp,
  name: string,
  buffer: Buffer,
) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** Taps a button that shares a file, and gives that file. */
export async function sharedFile(app: AppPage, button: string) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(button)]);
  return readFileSync(await download.path());
}
