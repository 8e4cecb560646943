import { printed } from '@chalkpack/test/fakes/printed';
import fc from 'fast-check';
import { pageText } from '../paragraphs';
import { readPicture } from '../picture';

const read = (lines) => readPicture({ recognize: async () => lines }, 'file:///photo');

const ARTICLE = `
            Two Ways That Rivers Shape Land

Fast water cuts down into     Slow water drops its mud
the rock and leaves a well-   and builds a wide delta.
known shape, the canyon.

Questions
Which of these two shapes would you find beside the sea?`;

const ARTICLE_TEXT = [
  'Two Ways That Rivers Shape Land',
  'Fast water cuts down into the rock and leaves a well-known shape, the canyon.',
  'Slow water drops its mud and builds a wide delta.',
  'Questions',
  'Which of these two shapes would you find beside the sea?',
].join('\n');

function turned(lines, degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map((ratio) => ratio((degrees * Math.PI) / 180));
  return lines.map((words) =>
    words.map(({ text, x, y, width, height }) => {
      const [cx, cy] = [x + width / 2, y + height / 2];
      const w = Math.abs(width * cos) + Math.abs(height * sin);
      const h = Math.abs(width * sin) + Math.abs(height * cos);
      return {
        text,
        x: cx * cos - cy * sin - w / 2,
        y: cx * sin + cy * cos - h / 2,
        width: w,
        height: h,
      };
    }),
  );
}

test.each([0, 5, -8, 90, 180, 270])(
  'reads columns in order on a page turned by %d°',
  async (degrees) => {
    expect(await read(turned(printed(ARTICLE), degrees).reverse())).toBe(ARTICLE_TEXT);
  },
);

test.each([
  ['sums numbered across', '1) 2 + 2 =     2) 3 + 3 =\n3) 4 + 4 =     4) 5 + 5 ='],
  ['sums numbered down', '1) 2 + 2 =     3) 4 + 4 =\n2) 3 + 3 =     4) 5 + 5 ='],
  ['numbers set far out', '1)     2 + 2 =\n2)     3 + 3 =\n3)     4 + 4 =\n4)     5 + 5 ='],
])('puts %s one to a line', async (_, page) => {
  expect(await read(printed(page))).toBe('1) 2 + 2 =\n2) 3 + 3 =\n3) 4 + 4 =\n4) 5 + 5 =');
});

test('reads a table across', async () => {
  const table = 'magma     melted rock under the ground\nlava      melted rock on the surface';
  expect(await read(printed(table))).toBe(table.replace(/ +/g, ' '));
});

test.each([
  ['3)24 x 15=', '3) 24 × 15 ='],
  ['9x7=', '9 × 7 ='],
  ['3x2+1=0', '3x2 + 1 = 0'],
  ['2x—5=-3', '2x − 5 = -3'],
  ['The war of 1914-1918', 'The war of 1914-1918'],
  ['| ~ i', ''],
  ['', ''],
])('reads "%s" as "%s"', async (seen, text) => {
  expect(await read(printed(seen))).toBe(text);
});

test('a picture that will not open has its own message', async () => {
  const recognize = () => Promise.reject(new Error('IMAGE_LOAD_FAILED'));
  await expect(readPicture({ recognize }, '')).rejects.toThrow('may be damaged');
});

test('no layout loses or repeats a word', () => {
  const place = fc.record({
    x: fc.nat(900),
    y: fc.nat(300),
    width: fc.nat(250),
    height: fc.nat(20),
  });
  fc.assert(
    fc.property(fc.array(place, { maxLength: 40, size: 'max' }), (places) => {
      const boxes = places.map((box, index) => ({ ...box, text: `some words of line n${index}` }));
      const words = (text) => (text.match(/\S+/g) ?? []).sort();
      expect(words(pageText(boxes))).toEqual(words(boxes.map(({ text }) => text).join(' ')));
    }),
    { seed: 1, numRuns: 200 },
  );
});
