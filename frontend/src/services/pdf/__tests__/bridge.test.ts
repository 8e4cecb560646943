import { NEEDS_PASSWORD } from '@chalkpack/core/scan/pdf';
import { fakePdf } from '@chalkpack/test/fakes/capture';
import { askOverBridge, serveOverBridge } from '../bridge';

const FILE = new Uint8Array(1_200_000).map((_, at) => at % 251);
const files = {
  size: async () => FILE.length,
  read: async (_, { start, end }) => FILE.slice(start, end),
};

const copied = (value) => JSON.parse(JSON.stringify(value));
const overJson = (action) => async (argument) => copied(await action(copied(argument)));

async function connect(open) {
  const { bridge, pages, fail } = askOverBridge(files, 'drafts/a.pdf');
  serveOverBridge(
    { readPiece: overJson(bridge.readPiece), exchange: overJson(bridge.exchange) },
    open,
  );
  return { ...(await pages), fail };
}

test('the file goes over whole, and its pages come back one at a time', async () => {
  const real = fakePdf(['one', 'two']);
  const open = jest.fn(async () => real);
  const pdf = await connect(open);
  expect(Buffer.compare(open.mock.calls[0][0], FILE)).toBe(0);
  expect(pdf.count).toBe(2);
  expect(await pdf.textOf(2)).toEqual(await real.textOf(2));
  expect([...(await pdf.pictureOf(1))]).toEqual([...(await real.pictureOf(1))]);
});

test('a failure keeps its cause', async () => {
  await expect(connect(() => Promise.reject(new Error(NEEDS_PASSWORD)))).rejects.toThrow(
    NEEDS_PASSWORD,
  );
});

test('closing ends the job in hand, and any later one', async () => {
  const pdf = await connect(async () => ({ count: 1, textOf: () => new Promise(() => {}) }));
  const stuck = pdf.textOf(1);
  pdf.fail(new Error('closed'));
  await expect(stuck).rejects.toThrow('closed');
  await expect(pdf.textOf(1)).rejects.toThrow('closed');
});
