import { chromium, type Browser } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { AppPage, expect, test as base } from './app';
import { chromiumOptions } from './browser';

/** Adds `phoneFacing`, which opens another phone whose camera sees the given JPEG. */
export const test = base.extend<{ phoneFacing: (jpeg: Buffer) => Promise<AppPage> }>({
  phoneFacing: async ({ baseURL, viewport, contextOptions }, run, testInfo) => {
    const phones: { browser: Browser; app: AppPage }[] = [];
    await run(async (jpeg) => {
      const video = testInfo.outputPath(`camera-${phones.length}.mjpeg`);
      await writeFile(video, jpeg);
      const browser = await chromium.launch(
        chromiumOptions([`--use-file-for-fake-video-capture=${video}`]),
      );
      const page = await browser.newPage({
        ...contextOptions,
        baseURL,
        viewport,
        permissions: ['camera', 'microphone'],
      });
      const app = new AppPage(page, baseURL!);
      phones.push({ browser, app });
      return app;
    });
    await Promise.all(phones.map(({ browser }) => browser.close()));
    for (const { app } of phones) {
      expect(app.errors).toEqual([]);
      expect(app.requests.filter(({ hostname }) => hostname !== 'localhost')).toEqual([]);
    }
  },
});
