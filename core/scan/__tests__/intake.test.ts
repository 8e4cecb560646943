import expected from '@chalkpack/test/fixtures/scans/expected.json';
import { readFileSync } from 'node:fs';
import { admit, readTextFile } from '../intake';

const sample = (name) =>
  Uint8Array.from(readFileSync(`${__dirname}/../../../test/fixtures/scans/${name}`));
const bytesOf = (text) => Uint8Array.from(Buffer.from(text, 'latin1'));
const file = (name, bytes) => ({ name, size: bytes.length, read: async () => bytes });

test.each([
  ['clean-print.png', 'image', 'png'],
  ['low-light.jpg', 'image', 'jpg'],
  ['text-layer.pdf', 'pdf', 'pdf'],
  ['notes-utf16le-crlf.txt', 'text', 'txt'],
])('knows %s by its contents', async (name, kind, extension) => {
  const admitted = await admit(file('download', sample(name)));
  expect([admitted.kind, admitted.extension]).toEqual([kind, extension]);
});

test('refuses a picture over 20 MB without loading it, and takes one of exactly 20', async () => {
  const read = jest.fn(async () => sample('clean-print.png'));
  await expect(admit({ name: 'BIG.JPEG', size: 20 * 2 ** 20 + 1, read })).rejects.toThrow(
    'picture is over 20 MB',
  );
  expect(read).not.toHaveBeenCalled();
  expect((await admit({ name: 'big.png', size: 20 * 2 ** 20, read })).kind).toBe('image');
});

test.each([
  ['empty.txt', 'is empty', ''],
  ['essay.docx', 'Save this as a PDF', 'PK\x03\x04\x14\x00'],
  ['essay.rtf', 'Save this as a PDF', '{\\rtf1 Hello}'],
  ['book.txt', 'text file is over 1 MB', 'a'.repeat(2 ** 20 + 1)],
])('refuses %s: %s', async (name, message, contents) => {
  await expect(admit(file(name, bytesOf(contents)))).rejects.toThrow(message);
});

test.each(['notes-utf8.txt', 'notes-utf16le-crlf.txt'])('reads %s exactly', (name) => {
  expect(readTextFile(sample(name))).toBe(expected[name].text);
});

test('refuses text that it would garble', () => {
  expect(() => readTextFile(bytesOf('ma\xF1ana'))).toThrow('Save it as UTF-8');
});
