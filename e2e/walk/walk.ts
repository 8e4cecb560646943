import { expect, type AppPage } from '../app';

/** The one visit to each registered screen, which is also where it gets axe. */
export class Walk {
  readonly app: AppPage;
  readonly screens: string[] = [];

  constructor(app: AppPage) {
    this.app = app;
  }

  /** `route` is the name that the screen in front is registered under. */
  async see(route: string, title: string | RegExp = route) {
    const { page } = this.app;
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await this.app.expectAccessible(route);
    this.screens.push(route);
  }

  async backToTab() {
    while (await this.app.button('Back').isVisible()) await this.app.tap('Back');
  }
}
