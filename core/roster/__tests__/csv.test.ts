import fc from 'fast-check';
import Papa from 'papaparse';
import { planOf, studentsIn } from './files';

const NIA = ['Nia', 'Abara', '007'];

test('reads any mix of separator, encoding, line end, title, column order and quoting', () => {
  const students = [NIA, ['Robert "Bobby"', 'Pell, Jr.', 'A;1|2'], ['=小雨', 'O’Dwyre', '1E5']];
  const form = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    hint: fc.boolean(),
    encoding: fc.constantFrom('plain', 'utf8', 'utf16le'),
    titles: fc.subarray([['Year 7, Term 2; room 4'], [''], ['Printed', 'today'], ['', '', '']]),
    order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
    headers: fc.tuple(
      fc.constantFrom(
        'first_name',
        ' First-Name ',
        'Given name(s)',
        'FORENAME',
        'Prénom',
        'Student’s first name',
      ),
      fc.constantFrom('last_name', 'Legal Surname', 'Family name', 'Nachname', 'Last'),
      fc.constantFrom('student_no', 'Student No.', 'Student #', 'ID number', 'Admission No'),
      fc.constantFrom('Guardian First Name', 'Parent surname', '#', 'Notes'),
    ),
  });
  fc.assert(
    fc.property(form, ({ hint, encoding, titles, order, headers, ...style }) => {
      const rows = [headers, ...students.map((student) => [...student, 'a,b\nc;d'])];
      const csv = Papa.unparse(
        [...titles, ...rows.map((row) => order.map((at) => row[at]))],
        style,
      );
      const text = (hint ? `sep=${style.delimiter}${style.newline}` : '') + csv;
      expect(
        studentsIn(encoding === 'plain' ? text : Buffer.from(`\uFEFF${text}`, encoding)),
      ).toEqual(students);
    }),
    { seed: 7, numRuns: 400 },
  );
});

test.each([
  ['mixed line ends', 'Class 7\r\nfirst,last,id\nNia,Abara,007\r'],
  ['spaces around quotes', 'first, last, id\n"Nia" , "Abara", "007"'],
  ['a number kept as a formula', 'first,last,id\nNia,Abara,="007"'],
  ['invisible characters', 'first,last,id\n\u200eNia\0,Ab\u00adara\u200b,007\n\x1a'],
  ['headers repeated on each page', 'first,last,id\nNia,Abara,007\nfirst,last,id'],
  [
    'a weaker header beside a surer one',
    'ID,Preferred first name,First name,Surname,Student ID\n1,Ni,Nia,Abara,007',
  ],
])('reads %s', (_trait, text) => {
  expect(studentsIn(text)).toEqual([NIA]);
  expect(planOf(text).skipped).toEqual([]);
});

const rosterOf = (count: number) =>
  `first,last\n${Array.from({ length: count }, (_, at) => `A${at},B`).join('\n')}`;

test('reads 5,000 students, however many blank rows follow', () => {
  expect(studentsIn(rosterOf(5000) + '\n,'.repeat(20_000))).toHaveLength(5000);
});

test.each([
  ['one row too many', rosterOf(5001), /over 5,000 rows/],
  ['far too many rows', rosterOf(50_000), /over 5,000 rows/],
  ['a huge file', new Uint8Array(11e6), /over 10 MB/],
  ['headers alone', 'first_name,last_name\n,\n', /headers but no students/],
  ['one missing header', 'first_name,class\nNia,7', /no last_name header/],
  [
    'two columns of first names',
    'First name,Surname,First name\na,b,c',
    /more than one “First name”/,
  ],
  ['an open quote', 'first,last\nA,B\n"Nia,Abara\nLeo,Bianchi', /Row 3 has a stray quotation mark/],
  ['accents garbled earlier', 'first,last\nRenÃ©e,Abara', /garbled, as in row 2/],
  ['a script saved as question marks', 'first,last\n??,?', /garbled/],
  ['rounded numbers', 'first,last,id\nA,B,2.027E+11\nC,D,2.027E+11', /rounded.*row 3/],
  ['a PDF', '%PDF-1.7\n1 0 obj', /not a CSV or Excel file/],
  ['a web page named .xls', '<html><table>', /not a CSV or Excel file/],
  ['UTF-16 with no mark', Buffer.from('first,last\nŁucja,Wróblak', 'utf16le'), /CSV UTF-8/],
  [
    'a locked workbook',
    Buffer.concat([
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      Buffer.from('EncryptedPackage', 'utf16le'),
    ]),
    /password/,
  ],
])('refuses %s', (_trait, file, message) => {
  expect(() => planOf(file)).toThrow(message);
});
