import { suggestLayout, UnknownHeaders } from '../layout';
import { addAnyway, planImport, summarize } from '../plan';
import { planOf, sample, studentsIn, tableOf } from './files';

test('each skip has the row that a spreadsheet shows, and its reason', () => {
  const file = [
    'Class 7',
    '',
    'first,last,id',
    '"Nia\nAda",Abara,1',
    'Ben,,',
    ',,5',
    'Leo,Chen,9',
    'MEI,o’neil,',
    `${'x'.repeat(101)},Long,`,
    `A,B,${'1'.repeat(61)}`,
    'Total,6,',
  ];
  const enrolled = [{ firstName: 'Mei', lastName: "O'Neil", studentNo: '9' }];
  const plan = planImport(tableOf(file.join('\n')), enrolled);
  expect(summarize(plan)).toBe('1 added, 7 skipped.');
  expect(
    plan.skipped.map(({ entry, reason, isNamesake }) => [entry.row, reason, isNamesake]),
  ).toEqual([
    [5, 'No last name', false],
    [6, 'No name', false],
    [7, "Same number as Mei O'Neil", false],
    [8, 'Same name as another student', true],
    [9, 'A name is over 100 characters', false],
    [10, 'The student number is over 60 characters', false],
    [11, 'A total, not a name', false],
  ]);
});

test('names that differ by an accent are different children', () => {
  expect(studentsIn('first,last\nLê,Nguyễn\nLệ,Nguyễn')).toHaveLength(2);
});

test('adding a namesake never gives two students one number', () => {
  const plan = planOf('first,last,id\nA,B,1\nA,B,2\nA,B,2\nA,B,3\nC,D,3');
  expect(plan.skipped.map(({ isNamesake }) => isNamesake)).toEqual([true, true, false]);
  const after = addAnyway(plan, plan.skipped[0]!.entry);
  expect(after.added.map(({ studentNo }) => studentNo)).toEqual(['1', '2', '3']);
  expect(after.skipped.map(({ isNamesake }) => isNamesake)).toEqual([false, false]);
});

describe('with unknown headers', () => {
  const suggested = (file: string | Uint8Array) => {
    expect(() => planOf(file)).toThrow(UnknownHeaders);
    return studentsIn(file, suggestLayout(tableOf(file)));
  };

  test('the first row is kept when it is a student', () => {
    expect(suggested(sample('19-no-header.csv'))[0]).toEqual(['Dev', 'Ashgrove', '509']);
  });

  test('a header that is known is used, and a year is not taken for a number', () => {
    expect(suggested('Name;Vorname;Jahr\nAbara;Nia;2014\nIto;Leo;2014')[0]).toEqual([
      'Nia',
      'Abara',
      null,
    ]);
  });

  test('"Last, First" is split, and a suffix stays with the last name', () => {
    expect(
      suggested(
        'Year 7\nName;Student ID\nde la Cruz, Ana Lucia;01\nPell, Jr., Marcus;02\nKing, Leo, III;03\nCher;04',
      ),
    ).toEqual([
      ['Ana Lucia', 'de la Cruz', '01'],
      ['Marcus', 'Pell, Jr.', '02'],
      ['Leo', 'King, III', '03'],
    ]);
  });

  test('"First Last" is split before the last name and its particles', () => {
    expect(suggested('Student\nMary Jane Ash\nAna de la Cruz\nMarcus Pell Jr.\nCher')).toEqual([
      ['Mary Jane', 'Ash', null],
      ['Ana', 'de la Cruz', null],
      ['Marcus', 'Pell Jr.', null],
    ]);
  });
});
