import type { Register } from '@chalkpack/schemas/records/teacher';
import Papa from 'papaparse';
import { dayLabel, dayOf } from '../../text/days';
import {
  attendanceOf,
  describeTally,
  overallPercent,
  percentAttended,
  studentTally,
} from '../attendance';
import { attendanceCsv, attendanceFileName } from '../attendanceCsv';

const ZOE = {
  id: 'zoe',
  classId: 'c',
  firstName: 'Zoë',
  lastName: 'Pell, Jr.',
  studentNo: '12',
  joinedOn: null,
};
const LEO = { ...ZOE, id: 'leo', firstName: 'Leo', lastName: 'Ito', studentNo: null };

const day = (date: string, marks: Register['marks'], isComplete = true) => ({
  id: date,
  classId: 'c',
  date,
  marks,
  isComplete,
});
const TERM = [
  day('2027-01-04', { zoe: 'absent' }),
  day('2027-01-05', { zoe: 'late', leo: 'present' }),
];

test('the export has totals, then a column a day, blank before a student joined', () => {
  expect(attendanceCsv([ZOE, LEO], TERM).split('\r\n')).toEqual([
    '\uFEFFLast name,First name,Student no,Present,Absent,Late,Excused,Attendance %,2027-01-04,2027-01-05',
    '"Pell, Jr.",Zoë,12,0,1,1,0,50,absent,late',
    'Ito,Leo,,1,0,0,0,100,,present',
    '',
  ]);
});

test.each([
  ['=Maya', "'=Maya"],
  ['+1', "'+1"],
  ['-2', "'-2"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['a;=1+1', "a;'=1+1"],
  ['007', '="007"'],
  ['1E5', '="1E5"'],
  ['12-03', '="12-03"'],
  ['MAR1', '="MAR1"'],
  ['202700123402', '="202700123402"'],
  ['True', '="True"'],
  ['1"&A1&"', '1"&A1&"'],
  ['S0042', 'S0042'],
  ['April', 'April'],
])('%s is exported as %s, which Excel keeps as text', (text, cell) => {
  const csv = attendanceCsv([{ ...ZOE, firstName: text, lastName: text, studentNo: text }], TERM);
  expect(Papa.parse<string[]>(csv, { delimiter: ',' }).data[1]!.slice(0, 3)).toEqual([
    cell,
    cell,
    cell,
  ]);
});

test('the file’s name is safe on any system', () => {
  expect(
    attendanceFileName({ id: 'c', name: '../Física 7/8', section: 'B?', isActive: true }, TERM),
  ).toBe('Attendance-Física-7-8-B-2027-01-04-to-2027-01-05.csv');
});

test('totals count only the days on which a student has a record', () => {
  expect(attendanceOf('leo', TERM)).toMatchObject([
    { classId: 'c', date: '2027-01-05', studentId: 'leo', status: 'present' },
  ]);
  expect(describeTally(studentTally('zoe', TERM))).toBe('1 absent · 1 late');
  expect(describeTally(studentTally('new', TERM))).toBe('No days recorded');
});

test('the overall figure leaves out unfinished days, and an absence is never rounded away', () => {
  expect(overallPercent([...TERM, day('2027-01-06', { zoe: 'absent' }, false)])).toBe(67);
  expect(overallPercent([])).toBeNull();
  expect(percentAttended({ present: 999, late: 0, absent: 1, excused: 0 })).toBe(99);
});

test('a day is the local one, from its first minute to its last', () => {
  expect([new Date(2027, 0, 8, 0, 0), new Date(2027, 0, 8, 23, 59)].map(dayOf)).toEqual([
    '2027-01-08',
    '2027-01-08',
  ]);
  expect(dayLabel('2027-01-08')).toBe('Fri, Jan 8, 2027');
});
