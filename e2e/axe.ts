import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

function violationsOn(page: Page) {
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], selectors: false });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
  });
}

/** Runs axe on what is showing, in both themes, and leaves the page in the other one. */
export async function expectAccessible(page: Page, what: string) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [first, second] = isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const);
  const title = page.locator('h1:visible').last();

  expect.soft(await violationsOn(page), `axe: ${what}, ${first}`).toEqual([]);
  const color = await title.evaluate((heading) => getComputedStyle(heading).color);
  await page.emulateMedia({ colorScheme: second });
  await expect(title).not.toHaveCSS('color', color);
  expect.soft(await violationsOn(page), `axe: ${what}, ${second}`).toEqual([]);
}
