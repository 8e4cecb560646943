import type { Locator } from '@playwright/test';
import type { AppPage } from '../app';

const DRAG_STEPS = 12;

/** Presses the middle of `target` and moves by `x` and `y`, at the pace that the page draws. */
export async function drag(target: Locator, { x = 0, y = 0 }) {
  const page = target.page();
  const frames = (count: number) =>
    page.evaluate(async (left) => {
      while (left-- > 0) await new Promise(requestAnimationFrame);
    }, count);
  await target.hover();
  const box = (await target.boundingBox())!;
  await page.mouse.down();
  await frames(6);
  for (let step = 1; step <= DRAG_STEPS; step++) {
    await page.mouse.move(
      box.x + box.width / 2 + (x * step) / DRAG_STEPS,
      box.y + box.height / 2 + (y * step) / DRAG_STEPS,
    );
    await frames(2);
  }
  await frames(12);
  await page.mouse.up();
}

export async function writeNote(app: AppPage, title: string, body: string) {
  await app.tap('New note');
  await app.field('Title').fill(title);
  await app.field('Note').fill(body);
}
