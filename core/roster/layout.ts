import { Refusal } from '../refusal';
import { columnsFor, headerKey, namesBothColumns, type Field } from './headers';
import { HEADER_SEARCH_ROWS } from './limits';
import { isFilled, textAt, type Table, type TableRow } from './table';

/** Where a table keeps its students. Columns count from 0. */
export interface Layout {
  /** The index in `rows` of the first student. */
  start: number;
  /** Unless they are `apart`, both names are in the `lastName` column. */
  names: 'apart' | 'lastFirst' | 'firstLast';
  firstName: number;
  lastName: number;
  studentNo: number | null;
}

/** The table was read, so the teacher can still point at the columns. */
export class UnknownHeaders extends Refusal {
  readonly table: Table;

  constructor(message: string, table: Table) {
    super(message);
    this.table = table;
  }
}

export function layoutFromHeaders(table: Table): Layout {
  const top = table.rows.slice(0, HEADER_SEARCH_ROWS);
  const header = top.find(({ cells }) => namesBothColumns(cells));
  if (!header) throw new UnknownHeaders(missingHeaders(top, table.tab), table);

  const columnOf = (field: Field): number | null => {
    const [column = null, rival] = columnsFor(field, header.cells);
    if (rival === undefined) return column;
    throw new UnknownHeaders(
      `Row ${header.number} has more than one “${textAt(header, rival)}” column. Rename the ones that are not the student’s.`,
      table,
    );
  };
  return {
    start: top.indexOf(header) + 1,
    names: 'apart',
    firstName: columnOf('firstName')!,
    lastName: columnOf('lastName')!,
    studentNo: columnOf('studentNo'),
  };
}

function missingHeaders(top: TableRow[], tab: string | undefined): string {
  const has = (field: Field): boolean =>
    top.some(({ cells }) => columnsFor(field, cells).length > 0);
  const [first, last] = [has('firstName'), has('lastName')];
  const missing =
    first === last ? 'first_name and last_name headers' : `${first ? 'last' : 'first'}_name header`;
  return tab
    ? `The first tab, “${tab}”, has no ${missing}. Move the class list’s sheet to the front, with first_name and last_name above the names.`
    : `This file has no ${missing}. Put first_name and last_name in a row above the names.`;
}

export function columnsOf({ rows }: Table): number[] {
  const width = Math.max(...rows.map(({ cells }) => cells.findLastIndex(isFilled) + 1));
  return Array.from({ length: width }, (_, column) => column);
}

/** A starting point for the teacher to correct. Nothing is imported on this alone. */
export function suggestLayout(table: Table): Layout {
  const top = table.rows.slice(0, HEADER_SEARCH_ROWS);
  const widths = top.map(({ cells }) => cells.filter(isFilled).length);
  const belowTitles = widths.findIndex((width) => width > Math.max(...widths) / 2);
  const { cells } = top[belowTitles]!;
  const isHeader = cells.some((cell) => /name|student|pupil/.test(headerKey(cell)));
  const start = Math.min(belowTitles + Number(isHeader), top.length - 1);

  const sample = top.slice(start);
  const columns = columnsOf(table);
  const mostly = (pattern: RegExp): number[] =>
    columns.filter(
      (column) =>
        sample.filter((row) => pattern.test(textAt(row, column))).length > sample.length / 2,
    );
  const isUnique = (column: number): boolean =>
    new Set(sample.map((row) => textAt(row, column))).size === sample.length;
  const [studentNo = mostly(/^[A-Z]*\d{3,}$/).find(isUnique) ?? null] = columnsFor(
    'studentNo',
    cells,
  );
  const [headedFirst] = columnsFor('firstName', cells);
  const [headedLast] = columnsFor('lastName', cells);
  const wordy = mostly(/^\p{L}[^\d@]*$/u);
  const firstName = headedFirst ?? wordy.find((column) => column !== headedLast) ?? 0;
  const lastName = headedLast ?? wordy.find((column) => column !== firstName);
  const holdsBoth = headedFirst === undefined && mostly(/[ ,]/).includes(firstName);
  if (lastName !== undefined && !holdsBoth)
    return { start, names: 'apart', firstName, lastName, studentNo };
  const names = mostly(/,/).includes(firstName) ? 'lastFirst' : 'firstLast';
  return { start, names, firstName, lastName: firstName, studentNo };
}
