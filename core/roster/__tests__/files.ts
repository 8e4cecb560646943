import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import type { Layout } from '../layout';
import { planImport } from '../plan';
import { readTable } from '../readTable';

export const sample = (name: string) => readFileSync(`test/fixtures/rosters/${name}`);

export const tableOf = (file: string | Uint8Array) =>
  readTable(typeof file === 'string' ? strToU8(file) : file);

export const planOf = (file: string | Uint8Array, layout?: Layout) =>
  planImport(tableOf(file), [], layout);

export const studentsIn = (file: string | Uint8Array, layout?: Layout) =>
  planOf(file, layout).added.map(({ firstName, lastName, studentNo }) => [
    firstName,
    lastName,
    studentNo,
  ]);

export const textCells = (...texts: string[]) =>
  texts
    .map((text) => text.replace(/[<&]/g, (mark) => `&#${mark.charCodeAt(0)};`))
    .map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`)
    .join('');

/** The parts of a workbook whose rows, below the usual headers, hold these cells. */
export function workbookParts(rows: string[]): Record<string, string> {
  const body = [textCells('first_name', 'last_name', 'student_no'), ...rows];
  return {
    'xl/workbook.xml': '<workbook><sheets><sheet name="Class" r:id="a"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="a" Type="x/worksheet" Target="../xl/a.xml"/>
      <Relationship Id="b" Type="x/worksheet" Target="b.xml"/>
      <Relationship Id="c" Type="x/styles" Target="/xl/Styles.xml"/></Relationships>`,
    'xl/a.xml': `<worksheet><sheetData><row>${body.join('</row><row>')}</row></sheetData></worksheet>`,
    'xl/b.xml': '<worksheet><sheetData/></worksheet>',
  };
}

export const zipped = (parts: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])), {
    level: 0,
  });

export const workbook = (rows: string[], parts: Record<string, string> = {}) =>
  zipped({ ...workbookParts(rows), ...parts });
