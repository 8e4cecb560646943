import { Refusal } from '@chalkpack/core/refusal';
import { checkFileSize } from '@chalkpack/core/roster/limits';
import { planImport } from '@chalkpack/core/roster/plan';
import { readTable } from '@chalkpack/core/roster/readTable';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Command } from './command';

export const run: Command = async ({ args: [file] }) => {
  if (!file) throw new Refusal('Usage: npm run -s cli -- roster FILE');
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Refusal(`There is no file at ${path}.`);
  checkFileSize(stats.size);
  const { added, skipped } = planImport(readTable(readFileSync(path)), []);
  const students = added.map(({ firstName, lastName, studentNo }) => ({
    firstName,
    lastName,
    studentNo,
  }));
  console.log(JSON.stringify({ students, skipped: skipped.length }));
};
