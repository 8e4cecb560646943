import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { readConfig } from '../config';
import { createServer } from '../server';

const FILE = '/pack/files/library.db-0a1b.bin';
let folder, app, address;

beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'chalkpack-'));
  mkdirSync(join(folder, 'pack/files'), { recursive: true });
  writeFileSync(join(folder, 'pack/manifest.json'), '{"version":"1"}');
  writeFileSync(join(folder, FILE), '0123456789');
  for (const path of ['outside.txt', 'pack/beside.txt', 'pack/files/.hidden']) {
    writeFileSync(join(folder, path), 'private');
  }
  app = await createServer(readConfig({ PACK_DIR: join(folder, 'pack') }));
  address = await app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(async () => {
  await app.close();
  rmSync(folder, { recursive: true });
});

test('the manifest is checked on each use, and a file is cached for good', async () => {
  const manifest = await app.inject('/pack/manifest.json');
  expect(manifest.json()).toEqual({ version: '1' });
  expect(manifest.headers['cache-control']).toBe('public, max-age=0');
  const headers = { 'if-none-match': manifest.headers.etag };
  expect((await app.inject({ url: '/pack/manifest.json', headers })).statusCode).toBe(304);

  const file = await app.inject(FILE);
  expect(file.body).toBe('0123456789');
  expect(file.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test.each([
  ['bytes=2-4', 206, 'bytes 2-4/10', '234'],
  ['bytes=7-', 206, 'bytes 7-9/10', '789'],
  ['bytes=8-99', 206, 'bytes 8-9/10', '89'],
])('the range %s is served', async (range, status, contentRange, body) => {
  const reply = await app.inject({ url: FILE, headers: { range } });
  expect([reply.statusCode, reply.headers['content-range'], reply.body]).toEqual([
    status,
    contentRange,
    body,
  ]);
});

test('a range past the end is refused', async () => {
  expect((await app.inject({ url: FILE, headers: { range: 'bytes=10-' } })).statusCode).toBe(416);
});

test.each([
  '/pack/beside.txt',
  '/pack/files/',
  '/pack/files/gone.bin',
  '/pack/files/.hidden',
  '/pack/files/../beside.txt',
  '/pack/files/..%2Fbeside.txt',
  '/pack/files/a%2F..%2F..%2F..%2Foutside.txt',
  '/pack/files/a%5C..%5C..%5Cbeside.txt',
  '/pack/files/a%252F..%252F..%252Fbeside.txt',
])('%s gives nothing away, and is not cached', async (path) => {
  // Sent as written, since `inject` and `fetch` would tidy the path first.
  const reply = await new Promise((resolve) => get(address, { path }, resolve));
  expect(reply.statusCode).toBe(404);
  expect(reply.headers['cache-control']).toBeUndefined();
  expect(await text(reply)).not.toContain('private');
});
