import { fakePdf } from '@chalkpack/test/fakes/capture';
import { NEEDS_PASSWORD, readPdf } from '../pdf';
import { layerText } from '../textLayer';

const LAYER =
  'Igneous rock forms when melted rock cools, either under the ground or on its surface.';
const SCANNED = 'The Moon makes no light of its own.';

const read = (layers, more = {}) =>
  readPdf('drafts/a.pdf', {
    openPdf: async () => fakePdf(layers),
    recognize: async () => SCANNED,
    cancel: new AbortController().signal,
    onPage() {},
    ...more,
  });

test('recognizes only the pages whose text layer is missing or a mere stamp', async () => {
  const short = 'The Moon makes no light of its own!';
  expect((await read([LAYER, '', 'Scanned page 3', short])).split('\n\n')).toEqual([
    LAYER,
    SCANNED,
    SCANNED,
    short,
  ]);
});

test('takes 50 pages and refuses 51, closing the file both times', async () => {
  const signals = [];
  const opening = (count) => ({
    async openPdf(_, closed) {
      signals.push(closed);
      return fakePdf(Array(count).fill(LAYER));
    },
  });
  expect((await read([], opening(50))).split('\n\n')).toHaveLength(50);
  await expect(read([], opening(51))).rejects.toThrow('has 51 pages. Choose one with 50');
  expect(signals.map(({ aborted }) => aborted)).toEqual([true, true]);
});

test('Cancel stops at the page in hand', async () => {
  const cancel = new AbortController();
  const onPage = jest.fn(({ page }) => page === 2 && cancel.abort());
  await read(Array(9).fill(LAYER), { cancel: cancel.signal, onPage });
  expect(onPage).toHaveBeenLastCalledWith({ page: 2, count: 9 });
});

test.each([
  [NEEDS_PASSWORD, 'locked with a password'],
  ['Invalid PDF structure.', 'damaged'],
])('explains "%s"', async (failure, message) => {
  await expect(read([], { openPdf: () => Promise.reject(new Error(failure)) })).rejects.toThrow(
    message,
  );
});

test.each([
  ['Out of memory', 'Page 2 of this PDF could not be read.'],
  ['ENOSPC', 'ENOSPC'],
])('a page that fails with "%s" gives "%s"', async (failure, message) => {
  const recognize = () => Promise.reject(new Error(failure));
  await expect(read([LAYER, ''], { recognize })).rejects.toThrow(message);
});

const piece = (text, x, baseline = 100, height = 10) => ({
  text,
  x,
  y: baseline - height,
  width: (text.length * height) / 2,
  height,
});

test.each([
  ['first word', [piece('fi', 0), piece('rst', 10), piece(' ', 25), piece('word', 28)]],
  ['6² − 1', [piece('6', 0), piece('2', 5, 96, 7), piece('− 1', 11)]],
  ['10⁻³', [piece('10', 0), piece('−3', 10, 96, 7)]],
  ['2^(n+1)', [piece('2', 0), piece('n+1', 5, 96, 7)]],
  ['2^(3x)', [piece('2', 0), piece('3', 5, 96, 7), piece('x', 8.5, 96, 7)]],
  ['4th', [piece('4', 0), piece('th', 5, 96, 7)]],
  ['H₂O', [piece('H', 0), piece('2', 5, 102, 7), piece('O', 8.5)]],
  ['2 3/4 =', [piece('2', 0), piece('3', 6, 94), piece('4', 6, 106), piece('=', 14)]],
  ['(x+1)/2 = 5', [piece('x+1', 0, 94), piece('2', 5, 106), piece('= 5', 18)]],
  ['(x+2)/3 = 5', [piece('x', 0, 94), piece('+2', 5, 94), piece('3', 5, 106), piece('= 5', 18)]],
  ['1\n2\n3', [piece('1', 0), piece('2', 0, 112), piece('3', 0, 124)]],
  ['• Item', [piece('\uF0B7', 0), piece('Item', 20)]],
])('puts "%s" together from its pieces', (text, pieces) => {
  expect(layerText(pieces)).toBe(text);
});
