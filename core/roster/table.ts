import { tidy } from '../classroom/names';
import { HEADER_SEARCH_ROWS, MAX_STUDENT_ROWS, tooManyRows } from './limits';

/** Null is a formula whose result was never saved, and undefined a cell that is not there. */
export type Cell = string | null | undefined;

export interface TableRow {
  /** As a spreadsheet shows it, from 1. */
  number: number;
  cells: Cell[];
}

export interface Table {
  /** Blank rows are left out. */
  rows: TableRow[];
  /** The name of the tab that was read, when the workbook has others. */
  tab?: string;
}

export function textAt(row: TableRow | undefined, column: number): string {
  return tidy(row?.cells[column] ?? '');
}

export function isFilled(cell: Cell): boolean {
  return cell === null || (!!cell && /[^\s\p{Cc}\p{Cf}]/u.test(cell));
}

/** Adds a row unless it is blank, and stops the reading as soon as there are too many. */
export function keepRow(rows: TableRow[], row: TableRow): void {
  if (!row.cells.some(isFilled)) return;
  if (rows.push(row) > MAX_STUDENT_ROWS + HEADER_SEARCH_ROWS) throw tooManyRows();
}
