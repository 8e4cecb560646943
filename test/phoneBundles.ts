// Exporting takes minutes, so this runs as `npm run test:phones`, apart from `npm test`.
import { EXPO_CLI, EXPO_ENV } from '@chalkpack/dev/scripts/vendor';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const frontend = join(import.meta.dirname, '../frontend');

execFileSync(
  process.execPath,
  [EXPO_CLI, 'export', '--platform', 'android', '--platform', 'ios', '--source-maps'],
  {
    cwd: frontend,
    env: { ...EXPO_ENV, EXPO_PUBLIC_BACKEND_URL: 'https://pack.example.org' },
    stdio: 'inherit',
  },
);

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle has the real adapters, and nothing from dev/ or test/`, () => {
    const folder = join(frontend, 'dist/_expo/static/js', platform);
    const sources = readdirSync(folder)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);

    for (const needed of [
      'services/native/databases',
      'llama.rn',
      'whisper.rn',
      'expo-mlkit-ocr',
    ]) {
      assert.ok(
        sources.some((path) => path.includes(needed)),
        `${needed} is missing`,
      );
    }
    const ours = sources.filter((path) => path.startsWith('/') && !path.includes('node_modules'));
    const folders = new Set(ours.map((path) => path.split('/')[1]));
    assert.deepEqual([...folders].sort(), ['core', 'frontend', 'schemas']);
    assert.deepEqual(
      sources.filter((path) => /__tests__|tesseract|wllama|sqlite-wasm/.test(path)),
      [],
    );
  });
}
