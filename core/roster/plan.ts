import type { StudentDetails } from '@chalkpack/schemas/records/teacher';
import { fullName } from '../classroom/names';
import { Roll } from '../classroom/roll';
import { Refusal } from '../refusal';
import { headline } from '../text/cut';
import { entryIn, flawIn, type Entry } from './entries';
import { layoutFromHeaders, type Layout } from './layout';
import { MAX_STUDENT_ROWS, tooManyRows } from './limits';
import type { Table } from './table';

export interface Skip {
  entry: Entry;
  reason: string;
  /** Only the name is taken, and two children can share a name. */
  isNamesake: boolean;
}

export interface ImportPlan {
  added: Entry[];
  skipped: Skip[];
}

/** Bytes that are not UTF-8, UTF-8 once opened as Windows-1252, or a script saved as "???". */
const GARBLED = /\uFFFD|Ã[\u00a1-\u00bf]|â€|^\?{2,} [? ]+$/;
/** What Excel leaves of a long number when it saves a CSV file. */
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d\d$/;

/** What importing a table would do to a class that holds `enrolled`. */
export function planImport(
  table: Table,
  enrolled: readonly StudentDetails[],
  layout: Layout = layoutFromHeaders(table),
): ImportPlan {
  const rows = table.rows.slice(layout.start);
  if (rows.length > MAX_STUDENT_ROWS) throw tooManyRows();
  if (rows.length === 0) {
    throw new Refusal(
      'This list is empty: it has headers but no students. Add a row for each one.',
    );
  }
  const above = table.rows[layout.start - 1];
  const header = above && entryIn(above, layout);
  const roll = new Roll(enrolled);
  const plan: ImportPlan = { added: [], skipped: [] };
  for (const row of rows) {
    const entry = entryIn(row, layout);
    // A printed report repeats its headers on every page.
    if (
      entry.lastName &&
      entry.lastName === header?.lastName &&
      entry.firstName === header.firstName
    )
      continue;
    checkIntact(entry, roll);
    const flaw = flawIn(entry, row, layout);
    const skip = flaw ? { entry, reason: flaw, isNamesake: false } : duplicate(entry, roll);
    if (skip) plan.skipped.push(skip);
    else {
      plan.added.push(entry);
      roll.add(entry);
    }
  }
  return withNumbersRechecked(plan);
}

export function addAnyway({ added, skipped }: ImportPlan, namesake: Entry): ImportPlan {
  return withNumbersRechecked({
    added: [...added, namesake].sort((a, b) => a.row - b.row),
    skipped: skipped.filter(({ entry }) => entry !== namesake),
  });
}

export function summarize({ added, skipped }: ImportPlan): string {
  return `${added.length} added, ${skipped.length} skipped.`;
}

/** Damage done in saving spoils other rows too, so the whole file is refused. */
function checkIntact(entry: Entry, roll: Roll): void {
  if (GARBLED.test(fullName(entry)) || entry.studentNo?.includes('\uFFFD')) {
    throw new Refusal(
      `Some letters are garbled, as in row ${entry.row}: “${headline(fullName(entry), 40)}”. Save the original list as CSV UTF-8 or .xlsx, and import that.`,
    );
  }
  if (roll.withNumberOf(entry) && ROUNDED_NUMBER.test(entry.studentNo!)) {
    throw new Refusal(
      `The student numbers were rounded when this file was saved, as in row ${entry.row}: ${entry.studentNo}. Save the original list as .xlsx, and import that.`,
    );
  }
}

function duplicate(entry: Entry, roll: Roll): Skip | null {
  const holder = roll.withNumberOf(entry);
  if (holder) return { entry, reason: `Same number as ${fullName(holder)}`, isNamesake: false };
  return roll.hasNameOf(entry)
    ? { entry, reason: 'Same name as another student', isNamesake: true }
    : null;
}

/** A namesake can no longer be added once another row has taken its number. */
function withNumbersRechecked({ added, skipped }: ImportPlan): ImportPlan {
  if (!skipped.some((skip) => skip.isNamesake)) return { added, skipped };
  const roll = new Roll(added);
  return {
    added,
    skipped: skipped.map((skip) => (skip.isNamesake && duplicate(skip.entry, roll)) || skip),
  };
}
