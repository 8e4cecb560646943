import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { chromiumOptions } from './browser';

/** Set APP_URL to test an app that is already running, such as `npm run dev`. */
const running = process.env.APP_URL;

export default defineConfig({
  testDir: 'tests',
  globalSetup: running ? undefined : './globalSetup.ts',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: !!process.env.CI,
  timeout: 150_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: running ?? `http://localhost:${process.env.E2E_PORT ?? 8181}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 45_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
