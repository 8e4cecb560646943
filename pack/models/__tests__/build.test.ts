import { serve } from '@chalkpack/test/fakes/modelServer';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { modelFiles } from '../build';

let folder, hub, downloads;
const build = (options) => modelFiles(options, () => {});
const write = (name, content) => writeFileSync(join(folder, name), content);

function answerAsHub({ url, headers }, response) {
  const content = url.includes('whisper') ? 'lmgg voice' : 'GGUF model';
  if (url.includes('missing')) return response.writeHead(404).end();
  if (url.includes('/paths-info/')) return response.end(JSON.stringify([{ oid: 'a1' }]));
  if (!headers.range) downloads.push(url);
  response.writeHead(200, { etag: '"a1"', 'content-range': `bytes 0-0/${content.length}` });
  response.end(content);
}

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'chalkpack-'));
  downloads = [];
  hub = await serve(answerAsHub);
  jest.replaceProperty(process, 'env', {
    HF_ENDPOINT: hub.url,
    HF_HUB_CACHE: join(folder, 'cache'),
  });
});
afterEach(() => {
  jest.restoreAllMocks();
  hub.close();
  rmSync(folder, { recursive: true });
});

test('the starter pack has no models', async () => {
  expect(await build({})).toEqual([]);
});

test('the default models come by name, once, with their credits', async () => {
  await build({ models: true });
  const [voice, model] = await build({ models: true });
  expect(readFileSync(voice.path, 'utf8')).toBe('lmgg voice');
  expect(model).toMatchObject({ name: 'model.gguf', credit: expect.stringContaining('Apache') });
  expect(downloads).toHaveLength(2);
});

test('both models can come from one folder', async () => {
  write('small.gguf', 'GGUF model');
  write('ggml-tiny.bin', 'lmgg voice');
  expect(await build({ model: folder, voice: folder, 'model-credit': 'Ours. MIT.' })).toMatchObject(
    [
      { name: 'voice.bin', credit: 'ggml-tiny.bin', minMemory: undefined },
      { name: 'model.gguf', credit: 'Ours. MIT.', minMemory: 1.5e9 + 20 },
    ],
  );
});

test('a source that no phone could use is refused by name', async () => {
  await expect(build({ model: 'nowhere' })).rejects.toThrow('There is no nowhere.');
  await expect(build({ model: 'someone/missing/a.gguf' })).rejects.toThrow('did not send it');
  await expect(build({ model: folder })).rejects.toThrow('holds no GGUF file');
  write('a.gguf', 'version https://git-lfs');
  await expect(build({ model: folder })).rejects.toThrow('is not a GGUF file');
  write('b.gguf', 'GGUF');
  await expect(build({ model: folder })).rejects.toThrow('a.gguf, b.gguf');
});
