import {
  STATUSES,
  type Register,
  type SchoolClass,
  type Student,
} from '@chalkpack/schemas/records/teacher';
import Papa from 'papaparse';
import { percentAttended, studentTally } from './attendance';

/** Without it, Excel garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA = /^[=+\-@＝＋－＠]/;
const SHORT_WHOLE_NUMBER = /^(0|[1-9]\d{0,10})$/;
/** What Excel would turn into a number, a date or a truth value. It can hold no quotation mark. */
const CONVERTIBLE =
  /^(true|false|((jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[ /-]?|[.($])?\d[\w .,:/%()+-]*)$/i;

/** A row for each student: the totals, then a column for each of `registers`. */
export function attendanceCsv(
  students: readonly Student[],
  registers: readonly Register[],
): string {
  const header = [
    ...['Last name', 'First name', 'Student no'],
    ...['Present', 'Absent', 'Late', 'Excused', 'Attendance %'],
    ...registers.map(({ date }) => date),
  ];
  const rows = students.map(({ id, lastName, firstName, studentNo }) => {
    const counts = studentTally(id, registers);
    return [
      ...[lastName, firstName, studentNo ?? ''].map(asText),
      ...STATUSES.map((status) => counts[status]),
      percentAttended(counts),
      ...registers.map(({ marks }) => marks[id]),
    ];
  });
  return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...rows])}\r\n`;
}

/** Stops a spreadsheet from running `=Maya`, or showing `007` as 7. */
function asText(value: string): string {
  if (FORMULA.test(value)) return `'${value}`;
  if (CONVERTIBLE.test(value) && !SHORT_WHOLE_NUMBER.test(value)) return `="${value}"`;
  // Where lists are divided by semicolons, Excel starts a new cell at one.
  return value.replace(/;(?=[\s"]*[=+\-@])/g, ";'");
}

/** `registers` is oldest first, and not empty. */
export function attendanceFileName(
  { name, section }: SchoolClass,
  registers: readonly Register[],
): string {
  const words = `${name} ${section}`.slice(0, 60).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['Attendance', ...words, registers[0]!.date, 'to', registers.at(-1)!.date].join('-')}.csv`;
}
