import { test as base, expect, type Page } from '@playwright/test';
import { expectAccessible } from './axe';

/** From react-native-modal on the web, and from requests that a test cuts off. */
const NOT_OURS = /BackHandler is not supported|Accessing element\.ref|Failed to load resource/;

/** Drives the app as a user would. */
export class AppPage {
  readonly page: Page;
  readonly baseURL: string;
  readonly errors: string[] = [];
  /** Every request that was not for the page's own files. */
  readonly requests: URL[] = [];

  constructor(page: Page, baseURL: string) {
    this.page = page;
    this.baseURL = baseURL;
    page.on('pageerror', (error) => this.errors.push(String(error.stack)));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NOT_OURS.test(message.text()))
        this.errors.push(message.text());
    });
    const note = (request: { url(): string }) => {
      const url = new URL(request.url());
      if (url.host && url.host !== new URL(baseURL).host) this.requests.push(url);
    };
    page.context().on('request', note);
    page.on('websocket', note);
  }

  /** A fresh install, past Setup. */
  async start({ pack = false } = {}) {
    await this.page.goto('/');
    await this.finishSetup({ pack });
  }

  async finishSetup({ pack }: { pack: boolean }) {
    if (pack) {
      await this.tap(/^Download/);
      await this.button('Start studying now').click({ timeout: 100_000 });
    } else {
      await this.tap('Skip for now');
    }
    await expect(this.page.getByRole('tab', { name: 'More' })).toBeVisible();
  }

  /** Cuts off everything but the page's own files, which a phone has built in. */
  async cutNetwork() {
    await this.page.context().route(
      (url) => url.origin !== this.baseURL,
      (route) => route.abort('internetdisconnected'),
    );
  }

  async goOffline() {
    await this.cutNetwork();
    await this.relaunch();
  }

  /**
   * The app promises to lose at most the last second. This waits a little less, counted in turns of
   * the page and of its storage worker, so that a busy machine cannot cut it short.
   */
  async letSave() {
    const storage = this.page.workers().findLast((worker) => worker.url().includes('storage'))!;
    for (let round = 0; round < 6; round++) {
      await this.page.evaluate(async () => {
        for (let turn = 0; turn < 10; turn++) await new Promise((done) => setTimeout(done, 10));
      });
      await storage.evaluate(() => new Promise((done) => setTimeout(done)));
    }
  }

  async relaunch() {
    await this.letSave();
    await this.page.reload();
  }

  /** No timer fires until `page.clock.resume()`. Playwright can pause only at a time still to come. */
  async stopClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 60_000);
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

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  choose(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Opens a tab, then taps the rows or tiles whose names start with each of `path`. */
  async go(tab: string, ...path: string[]) {
    await this.page.getByRole('tab', { name: tab }).click();
    for (const start of path) await this.tap(new RegExp(`^${start}`));
  }

  /** Each registered screen gets this once, in `walk/`. Call it only for a dialog or a panel of its own. */
  expectAccessible(what: string) {
    return expectAccessible(this.page, what);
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
