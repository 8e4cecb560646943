import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const DEV_FOLDER = join(import.meta.dirname, '..');

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo from opening a browser or reaching any other host. */
export const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Folder under `/vendor`, folder in the workspace, and the files to copy. */
const ENGINE_FILES: [string, string, string[]][] = [
  ['.', 'frontend/assets', ['icon.png']],
  [
    'sqlite',
    'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm',
    ['sqlite3.mjs', 'sqlite3.wasm'],
  ],
  ['zxing', 'node_modules/zxing-wasm/dist/reader', ['zxing_reader.wasm']],
  ['tesseract', 'node_modules/tesseract.js/dist', ['worker.min.js']],
  [
    'tesseract',
    'node_modules/tesseract.js-core',
    ['', '-simd', '-relaxedsimd'].map((kind) => `tesseract-core${kind}-lstm.wasm.js`),
  ],
  ['tesseract', 'node_modules/@tesseract.js-data/eng/4.0.0_best_int', ['eng.traineddata.gz']],
  ['pdfjs', 'node_modules/pdfjs-dist', ['cmaps', 'standard_fonts', 'wasm']],
  ['pdfjs', 'node_modules/pdfjs-dist/legacy/build', ['pdf.min.mjs', 'pdf.worker.min.mjs']],
  ['wllama', 'node_modules/@wllama/wllama/esm', ['index.min.js', 'wasm']],
];

/** Copies the engines that the browser loads at run time, so that none comes from a CDN. */
export function copyVendorFiles(): void {
  for (const [to, from, names] of ENGINE_FILES) {
    for (const name of names) {
      cpSync(join(DEV_FOLDER, '..', from, name), join(DEV_FOLDER, 'public/vendor', to, name), {
        recursive: true,
      });
    }
  }
}
