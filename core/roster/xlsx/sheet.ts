import { MAX_COLUMNS } from '../limits';
import { keepRow, type TableRow } from '../table';
import { columnIndex } from './columns';
import { numberText, type DigitMask } from './numbers';
import { CellText } from './strings';
import { walkXml, type Attributes } from './xml';

interface Lookups {
  strings: string[];
  formats: (DigitMask | undefined)[];
}

export function readSheet(xml: string, lookups: Lookups): TableRow[] {
  const rows: TableRow[] = [];
  const content = new CellText();
  let row: TableRow = { number: 0, cells: [] };
  let cell: Attributes = {};
  let column = -1;
  let isFormula = false;
  walkXml(xml, {
    open(tag, attributes) {
      content.open(tag);
      // A row or a cell with no reference follows the one before it.
      if (tag === 'c') {
        cell = attributes;
        isFormula = false;
        column = cell.r ? columnIndex(cell.r) : column + 1;
      } else if (tag === 'row') {
        row = { number: Number(attributes.r) || row.number + 1, cells: [] };
        column = -1;
      }
    },
    text: (text) => content.text(text),
    close(tag) {
      content.close(tag);
      if (tag === 'c') {
        const stored = content.take();
        const isUncomputed = isFormula && stored === '' && cell.t !== 'str';
        const value = isUncomputed ? null : stored && valueOf(cell, stored, lookups);
        if (value !== '' && column >= 0 && column < MAX_COLUMNS) row.cells[column] = value;
      } else if (tag === 'f') isFormula = true;
      else if (tag === 'row') keepRow(rows, row);
    },
  });
  return rows;
}

function valueOf(
  { t: type = 'n', s: style = '0' }: Attributes,
  stored: string,
  lookups: Lookups,
): string {
  switch (type) {
    case 'n':
      return numberText(stored.trim(), lookups.formats[Number(style)]);
    case 's': {
      const shared = lookups.strings[Number(stored)];
      if (shared === undefined) throw new Error('A cell points at a string that is missing.');
      return shared;
    }
    // Excel turns the name True into a truth value.
    case 'b':
      return stored === '1' || stored === 'true' ? 'TRUE' : 'FALSE';
    // An error such as #N/A is nobody's name.
    case 'e':
      return '';
    default:
      return stored;
  }
}
