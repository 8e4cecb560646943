import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { Refusal } from '../../refusal';
import { columnIndex, columnLetters } from '../xlsx/columns';
import {
  planOf,
  sample,
  studentsIn,
  tableOf,
  textCells,
  workbook,
  workbookParts,
  zipped,
} from './files';

const NIA = textCells('Nia', 'Abara');

test.each([
  ['00000', '42', '00042'],
  ['000', '12345', '12345'],
  ['&quot;S&quot;0000', '42', 'S0042'],
  ['00\\-000;[Red]0', '1234', '01-234'],
  ['0000_);\\(0000\\)', '4.2E1', '0042'],
  ['#,##0', '12345', '12345'],
  ['0.00E+00', '2.027E11', '202700000000'],
  ['General', '4.0999999999999996', '4.1'],
])('the format %s shows %s as %s', (format, stored, shown) => {
  const styles = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${format}"/></numFmts>
    <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs>
    <dxfs><numFmt numFmtId="164" formatCode="0000000000"/></dxfs></styleSheet>`;
  const file = workbook([`${NIA}<c s="1"><v>${stored}</v></c>`], { 'xl/styles.xml': styles });
  expect(studentsIn(file)).toEqual([['Nia', 'Abara', shown]]);
});

test('reads a truth value as a name, but not an error or a formula with no result', () => {
  const firstCells = ['<c t="b"><v>1</v></c>', '<c t="e"><v>#N/A</v></c>', '<c><f>D4</f><v/></c>'];
  expect(planOf(workbook(firstCells.map((cell) => cell + textCells('Abara'))))).toMatchObject({
    added: [{ firstName: 'TRUE' }],
    skipped: [
      { entry: { row: 3 }, reason: 'No first name' },
      { entry: { row: 4 }, reason: expect.stringContaining('formula') },
    ],
  });
});

test('reads the first tab that shows, and names it when it is the wrong one', () => {
  const withTabs = (state: string, parts = {}) =>
    workbook([NIA], {
      'xl/workbook.xml': `<sheets><sheet name="Notes" state="${state}" r:id="b"/><sheet name="7B" r:id="a"/></sheets>`,
      ...parts,
    });
  expect(studentsIn(withTabs('hidden'))).toHaveLength(1);
  expect(() => planOf(withTabs('visible'))).toThrow('The first tab, “Notes”, is empty.');
  expect(() => planOf(withTabs('visible', { 'xl/b.xml': `<row>${NIA}</row>` }))).toThrow(
    'The first tab, “Notes”, has no first_name',
  );
});

test('refuses a part that would unzip past the cap, before unzipping it', () => {
  const file = Buffer.from(workbook([NIA]));
  const sizeInDirectory = file.lastIndexOf('xl/a.xml') - 22;
  file.writeUInt32LE(2 ** 30, sizeInDirectory);
  expect(() => planOf(file)).toThrow('unzips to over 30 MB');
});

test.each([
  ['a download cut short', workbook([NIA]).slice(0, -40), /damaged/],
  [
    'a sheet cut short',
    workbook([], { 'xl/a.xml': workbookParts([NIA, NIA])['xl/a.xml']!.slice(0, -60) }),
    /damaged/,
  ],
  [
    'a changed byte',
    Buffer.from(
      Buffer.from(workbook([NIA]))
        .toString('latin1')
        .replace('Nia', 'Mia'),
      'latin1',
    ),
    /damaged/,
  ],
  ['a missing sheet', workbook([], { 'xl/a.xml': '' }), /damaged/],
  ['a missing string', workbook(['<c t="s"><v>9</v></c>']), /damaged/],
  ['endless nesting', workbook(['<a>'.repeat(100_000)]), /damaged/],
  ['another kind of zip', zipped({ 'content.xml': '<office/>' }), /not an Excel workbook/],
  ['too many rows', workbook(Array(6000).fill(NIA)), /over 5,000 rows/],
])('refuses %s', (_trait, file, message) => {
  expect(() => planOf(file)).toThrow(message);
});

test('column letters and indexes agree', () => {
  expect([0, 25, 26, 701, 16_383].map(columnLetters)).toEqual(['A', 'Z', 'AA', 'ZZ', 'XFD']);
  expect(['A1', 'Z9', 'AA10', 'XFD1'].map(columnIndex)).toEqual([0, 25, 26, 16_383]);
});

test('any text in a cell comes back as it was', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (text) => {
      expect(tableOf(workbook([textCells('Nia', text)])).rows[1]!.cells).toEqual(['Nia', text]);
    }),
    { seed: 7 },
  );
});

test('a mangled workbook gives whole students or a refusal, never a crash', () => {
  const originals = [
    '24-xlsxwriter-rich-text',
    '28-libreoffice-zero-format-merged-title',
    '31-namespace-prefixed',
  ].map((name) =>
    Object.entries(unzipSync(sample(`${name}.xlsx`)))
      .filter(([path]) => !/theme|docProps|Content_Types/.test(path))
      .map(([path, bytes]) => [path, strFromU8(bytes).split(/(?=<)|(?<=[>"])/)] as const),
  );
  const junk = fc.constantFrom(
    '',
    '-1',
    '1e999',
    '9'.repeat(30),
    'ZZZZZZZZZ1"',
    '&#0;',
    '&#xD800;',
    '<c>',
    '</row>',
    '<![CDATA[',
    '<rPh>',
    '"',
    '__proto__"',
  );
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.noBias(fc.nat()), junk), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(fc.constantFrom(...originals), edits, (original, changes) => {
      const parts = original.map(([path, pieces]) => [path, [...pieces]] as [string, string[]]);
      for (const [part, place, text] of changes) {
        const [, pieces] = parts[part % parts.length]!;
        pieces[place % pieces.length] = text;
      }
      const file = zipped(
        Object.fromEntries(parts.map(([path, pieces]) => [path, pieces.join('')])),
      );
      try {
        return planOf(file).added.every(({ firstName, lastName }) => firstName && lastName);
      } catch (error) {
        return error instanceof Refusal && !/TypeError|RangeError/.test(String(error.cause));
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});
