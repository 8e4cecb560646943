import type { StudentDetails } from '@chalkpack/schemas/records/teacher';
import { fold } from '../text/fold';
import type { Cell } from './table';

export type Field = keyof StudentDetails;

const LONGEST_HEADER = 60;

/** The surest first. A bare "#" or "No." is left out, because it usually just counts the rows. */
const HEADERS: Record<Field, RegExp[]> = {
  firstName: [
    /^firstname$/,
    /^((student|pupil|learner|child)s?)?(legal)?((first|given|fore|christian)names?|first|fname)$/,
    /^(prenoms?|vorname|nombres?|(primeiro)?nome|voornaam)$/,
    /^preferred(first|given|fore)name$/,
  ],
  lastName: [
    /^lastname$/,
    /^((student|pupil|learner|child)s?)?(legal)?((last|family|sur)names?|last|lname)$/,
    /^(nom(defamille)?|(nach|familien)name|apellidos?|sobrenome|cognome|achternaam)$/,
    /^preferred(last|family|sur)name$/,
  ],
  studentNo: [
    /^student(no|nr|num|number)$/,
    /^(student|pupil|learner)s?(id|code|(id)?(no|nr|num|number))$/,
    /^(id(no|num|number)|(sis|local|state)(student|user)?id)$/,
    /^(admission|adm|enroll?ment|registration|reg)(id|no|num|number)$/,
    /^roll(no|num|number)$/,
    /^id$/,
  ],
};

/** A header without case, accents, spaces or punctuation. */
export function headerKey(cell: Cell): string {
  const text = cell?.trim() ?? '';
  if (text.length > LONGEST_HEADER) return '';
  return fold(text)
    .replace('#', 'no')
    .replace(/[^\p{L}\d]/gu, '');
}

/** The columns whose header best names `field`. More than one is a tie. */
export function columnsFor(field: Field, cells: readonly Cell[]): number[] {
  const keys = cells.map(headerKey);
  const best = HEADERS[field].find((header) => keys.some((key) => header.test(key)));
  return keys.flatMap((key, column) => (best?.test(key) ? [column] : []));
}

export function namesBothColumns(cells: readonly Cell[]): boolean {
  return columnsFor('firstName', cells).length > 0 && columnsFor('lastName', cells).length > 0;
}
