import type { GradeBand } from '@chalkpack/schemas/school';
import { bandsAbove } from '../library/bands';
import { fitFor, getPassages, lines, type Passage } from '../library/passage';
import type { SqlReader } from '../ports';
import type { Answer, Lead } from './answer';

export const TOP = 5;
export const LEADS = 3;

/** A part of an answer, before its passage has been read. */
export interface Finding {
  id: string;
  quote: (passage: Passage) => string;
}

export function leadTo({
  id,
  title,
  grade,
  questions,
}: Pick<Passage, 'id' | 'title' | 'grade' | 'questions'>): Lead {
  return { id, title, grade, question: questions[0] ?? title };
}

async function leadsFrom(
  db: SqlReader,
  passage: Passage,
  band: GradeBand,
): Promise<Pick<Answer, 'leads' | 'simpler' | 'deeper'>> {
  const rows = await db.all<Omit<Lead, 'question'> & { questions: string; relation: string }>(
    `SELECT id, title, grade, questions, relation FROM passage_links JOIN passages ON number = target
     WHERE origin = (SELECT number FROM passages WHERE id = ?) AND ${fitFor(band)} ORDER BY place`,
    [passage.id],
  );
  const linked = (relation: string): Lead[] =>
    rows
      .filter((row) => row.relation === relation)
      .map((row) => leadTo({ ...row, questions: lines(row.questions) }));
  const same = linked('same').sort((a, b) => bandsAbove(b.grade, a.grade));
  return {
    leads: linked('next'),
    simpler: same.findLast(({ grade }) => bandsAbove(passage.grade, grade) < 0) ?? null,
    deeper: same.find(({ grade }) => bandsAbove(passage.grade, grade) > 0) ?? null,
  };
}

/** The answer that these findings make. `runnersUp` are ids that fill the top five. */
export async function cite(
  db: SqlReader,
  findings: Finding[],
  runnersUp: string[],
  band: GradeBand,
): Promise<Answer> {
  const ids = [...new Set([...findings.map(({ id }) => id), ...runnersUp])].slice(0, TOP);
  const passages = await getPassages(db, ids, band);
  const cited = findings.map(({ id }) => passages.find((passage) => passage.id === id)!);
  const { leads, simpler, deeper } = await leadsFrom(db, cited[0]!, band);
  return {
    kind: 'library',
    parts: findings.map(({ id, quote }, at) => ({ text: quote(cited[at]!), citation: id })),
    passages,
    leads: leads.filter((lead) => !cited.some(({ id }) => id === lead.id)).slice(0, LEADS),
    forOlderReaders: cited.some(({ grade }) => bandsAbove(band, grade) > 0),
    simpler: cited.length === 1 ? simpler : null,
    deeper: cited.length === 1 ? deeper : null,
    lookup: null,
  };
}
