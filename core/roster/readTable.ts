import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '../refusal';
import { readCsv } from './csv';
import { checkFileSize } from './limits';
import type { Table } from './table';
import { readWorkbook } from './xlsx/workbook';

const ZIP = 'PK\x03\x04';
/** Both an .xls file and a locked .xlsx file start so. */
const COMPOUND_FILE = '\xd0\xcf\x11\xe0';

/** Reads a CSV file, or a workbook's first tab. It goes by the content, as file names often lie. */
export function readTable(bytes: Uint8Array): Table {
  checkFileSize(bytes.length);
  if (holds(bytes, COMPOUND_FILE)) {
    throw new Refusal(
      isLocked(bytes)
        ? 'This workbook is locked with a password. Save a copy as .xlsx with no password, and import that.'
        : 'This is an old Office file, such as .xls. Open it and save it as .xlsx or CSV UTF-8.',
    );
  }
  const table = holds(bytes, ZIP) ? readWorkbook(bytes) : readText(legacyHookDecode(bytes));
  if (table.rows.length > 0) return table;
  throw new Refusal(
    table.tab
      ? `The first tab, “${table.tab}”, is empty. Move the class list’s sheet to the front.`
      : 'This file is empty. Save or export the class list again.',
  );
}

function readText(text: string): Table {
  const start = text.slice(0, 1000);
  const controls = start.match(/[^\P{Cc}\s]+/gu)?.length ?? 0;
  if (
    controls > start.length / 20 + 2 ||
    /^\s*(%PDF|\{\\rtf|<(\?xml|!doctype|html|table))/i.test(start)
  ) {
    throw new Refusal(
      'This is not a CSV or Excel file. Open the class list in a spreadsheet and save it as .xlsx or CSV UTF-8.',
    );
  }
  return readCsv(text);
}

function holds(bytes: Uint8Array, mark: string, at = 0): boolean {
  for (let index = 0; index < mark.length; index++) {
    if (bytes[at + index] !== mark.charCodeAt(index)) return false;
  }
  return true;
}

function isLocked(bytes: Uint8Array): boolean {
  const streamName = [...'EncryptedPackage'].join('\0');
  return bytes.some((_byte, at) => holds(bytes, streamName, at));
}
