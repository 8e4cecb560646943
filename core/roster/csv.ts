import Papa from 'papaparse';
import { Refusal } from '../refusal';
import { namesBothColumns } from './headers';
import { HEADER_SEARCH_ROWS, MAX_COLUMNS, tooManyRows } from './limits';
import { keepRow, type Table, type TableRow } from './table';

/** The comma is last, so that it loses a tie: it is the one that names and marks also hold. */
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 50_000;
/** Excel can write every row of a sheet, as bare separators. */
const ROWS_IN_A_SHEET = 2 ** 20;

export function readCsv(file: string): Table {
  const [hint = '', declared] = /^"?sep=([^\w\r\n"])[^\w\r\n]*(?:\r\n?|\n)/i.exec(file) ?? [];
  const text = file.slice(hint.length).replace(/\r\n?/g, '\n');
  const delimiter = declared ?? likeliestSeparator(text.slice(0, SAMPLE_LENGTH));
  const rows: TableRow[] = [];
  let number = 0;
  Papa.parse<string[]>(withQuotesFirst(text), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole file before the first row can be counted.
    fastMode: false,
    step({ data, errors }) {
      if (number++ > ROWS_IN_A_SHEET) throw tooManyRows();
      if (errors.length > 0) {
        throw new Refusal(
          `Row ${number} has a stray quotation mark ("), which hides the rows after it. Remove the mark and try again.`,
        );
      }
      keepRow(rows, { number, cells: data.slice(0, MAX_COLUMNS).map(unwrapped) });
    },
  });
  return { rows };
}

/** The one that reveals the headers or, failing that, divides the most rows. */
function likeliestSeparator(sample: string): string {
  const text = withQuotesFirst(sample);
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, skipEmptyLines: 'greedy' });
    const rows = data.slice(0, HEADER_SEARCH_ROWS).filter((cells) => cells.length > 1);
    return rows.some(namesBothColumns) ? Infinity : rows.length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))]!;
}

/** In `Marcus, "Pell, Jr."` the space would turn the quotes into ordinary characters. */
function withQuotesFirst(text: string): string {
  return text.replace(/(^|[\t;|,]) *("[^"]*(?:""[^"]*){0,1000}")/gm, '$1$2');
}

/** School systems write `="007"` to stop Excel from dropping the zeros. */
function unwrapped(cell: string): string {
  return cell.startsWith('="') ? cell.replace(/^="([^"]*)"$/, '$1') : cell;
}
