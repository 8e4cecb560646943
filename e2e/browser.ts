import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const FEATURES_OFF = [
  // Every new window would load these pages for its address bar.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, which turns these off.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const ARGS = [
  '--disable-gpu',
  '--disable-quic',
  `--disable-features=${FEATURES_OFF.join()}`,
  // A camera and a microphone, which are refused unless a test grants them.
  '--use-fake-device-for-media-stream',
  '--deny-permission-prompts',
];

/** The Chromium on PATH, or the one that CHROMIUM names. */
export function chromiumOptions(extraArgs: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM to its program.');
  return { executablePath, args: [...ARGS, ...extraArgs] };
}
