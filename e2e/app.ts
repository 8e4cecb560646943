import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

/** From react-native-modal on the web, and from requests that a test cuts off. */
const NOT_OURS = /BackHandler is not supported|Accessing element\.ref|Failed to load resource/;

/** Drives the app as a user would. */
export class AppPage {
  readonly page: Page;
  readonly errors: string[] = [];
  /** Every request that was not for the page's own files. */
  readonly requests: URL[] = [];

  constructor(page: Page, baseURL: string) {
    this.page = page;
    page.on('pageerror', (error) => this.errors.push(String(error.stack)));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NOT_OURS.test(message.text()))
        this.errors.push(message.text());
    });
    page.context().on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith('http') && url.origin !== baseURL) this.requests.push(url);
    });
  }

  /** A fresh install, past Setup. */
  async start({ pack = false } = {}) {
    await this.page.goto('/');
    if (pack) {
      await this.tap(/^Download/);
      await this.button('Start studying now').click({ timeout: 100_000 });
    } else {
      await this.tap('Skip for now');
    }
    await expect(this.page.getByRole('tab', { name: 'More' })).toBeVisible();
  }

  /** Cuts off everything but the page's own files, which a phone has built in, and relaunches. */
  async goOffline() {
    const { origin } = new URL(this.page.url());
    await this.page.context().route(
      (url) => url.origin !== origin,
      (route) => route.abort('internetdisconnected'),
    );
    await this.relaunch();
  }

  /** The app promises to lose at most the last second, so that is how long this waits. */
  async relaunch() {
    await this.page.waitForTimeout(1000);
    await this.page.reload();
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Only on the screen in front. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  choose(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Opens a tab, then taps the rows or tiles whose names start with each of `path`. */
  async go(tab: string, ...path: string[]) {
    await this.page.getByRole('tab', { name: tab }).click();
    for (const start of path) await this.tap(new RegExp(`^${start}`));
  }

  /** Runs axe on what is showing, in both themes. */
  async expectAccessible() {
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForTimeout(100);
      const { violations } = await new AxeBuilder({ page: this.page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
      expect(found, `axe, ${colorScheme} theme`).toEqual([]);
    }
  }
}

/** Fails any test in which the app logs an error or reaches past this machine. */
export const test = base.extend<{ app: AppPage }>({
  app: async ({ page, baseURL }, run) => {
    const app = new AppPage(page, baseURL!);
    await run(app);
    expect(app.errors).toEqual([]);
    expect(app.requests.filter(({ hostname }) => hostname !== 'localhost').map(String)).toEqual([]);
  },
});

export { expect };
