import {
  STUDENT_NAME_LIMIT,
  STUDENT_NO_LIMIT,
  type StudentDetails,
} from '@chalkpack/schemas/records/teacher';
import { fitsIn } from '@chalkpack/schemas/text';
import type { Layout } from './layout';
import { textAt, type TableRow } from './table';

export interface Entry extends StudentDetails {
  /** The row's number in the file. */
  row: number;
}

const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

export function entryIn(row: TableRow, layout: Layout): Entry {
  const text = textAt(row, layout.lastName);
  const [firstName, lastName] =
    layout.names === 'apart'
      ? [textAt(row, layout.firstName), text]
      : splitName(text, layout.names);
  const studentNo = layout.studentNo === null ? null : textAt(row, layout.studentNo) || null;
  return { row: row.number, firstName, lastName, studentNo };
}

function splitName(name: string, order: Layout['names']): [first: string, last: string] {
  if (order === 'lastFirst') {
    const [last = '', ...rest] = name.split(/[,，،]/).map((part) => part.trim());
    const suffixes = rest.filter((part) => rest.length > 1 && SUFFIX.test(part));
    const given = rest.filter((part) => part && !suffixes.includes(part));
    return [given.join(' '), [last, ...suffixes].join(', ')];
  }
  const words = name.split(' ');
  let cut = words.length - (words.length > 2 && SUFFIX.test(words.at(-1)!) ? 2 : 1);
  // "van" and "de la" belong to the last name.
  while (cut > 1 && /^\p{Ll}{1,3}$/u.test(words[cut - 1]!)) cut--;
  cut = Math.max(1, cut);
  return [words.slice(0, cut).join(' '), words.slice(cut).join(' ')];
}

/** Why a row cannot be a student, or null when it can. */
export function flawIn(entry: Entry, { cells }: TableRow, layout: Layout): string | null {
  const { firstName, lastName, studentNo } = entry;
  if (!firstName || !lastName) {
    if (cells[layout.firstName] === null || cells[layout.lastName] === null) {
      return 'Its formula has no result yet. Open the file in Excel and save it';
    }
    return firstName ? 'No last name' : lastName ? 'No first name' : 'No name';
  }
  if (![firstName, lastName].every((name) => fitsIn(name, STUDENT_NAME_LIMIT))) {
    return `A name is over ${STUDENT_NAME_LIMIT} characters`;
  }
  if (!fitsIn(studentNo ?? '', STUDENT_NO_LIMIT)) {
    return `The student number is over ${STUDENT_NO_LIMIT} characters`;
  }
  return isTotal(firstName, lastName) || isTotal(lastName, firstName)
    ? 'A total, not a name'
    : null;
}

function isTotal(label: string, figure: string): boolean {
  return /^\d+$/.test(figure) && /\b(total|count|students|pupils|boys|girls)\b/i.test(label);
}
