import { Refusal } from '../refusal';

const MB = 2 ** 20;

const MAX_FILE_BYTES = 10 * MB;
/** For all the parts of a workbook that are read, together. */
export const MAX_UNZIPPED_BYTES = 30 * MB;
export const MAX_STUDENT_ROWS = 5000;
/** How many filled rows from the top are searched for the headers. */
export const HEADER_SEARCH_ROWS = 50;
/** Columns further right are not read. */
export const MAX_COLUMNS = 500;

const CURE = 'Copy this class’s names into a new sheet and import that.';

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new Refusal(`This file is over ${MAX_FILE_BYTES / MB} MB, too big for a roster. ${CURE}`);
  }
}

export function tooBigUnzipped(): Refusal {
  return new Refusal(`This workbook unzips to over ${MAX_UNZIPPED_BYTES / MB} MB. ${CURE}`);
}

export function tooManyRows(): Refusal {
  return new Refusal(
    `This file has over ${MAX_STUDENT_ROWS.toLocaleString('en-US')} rows. ${CURE}`,
  );
}
