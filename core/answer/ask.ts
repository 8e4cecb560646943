import { GRADE_BANDS, type GradeBand } from '@chalkpack/schemas/school';
import { fitFor, getPassage, getPassages, selectPassages, type Passage } from '../library/passage';
import { termsOf } from '../library/terms';
import type { SqlReader } from '../ports';
import { Refusal } from '../refusal';
import {
  NEEDS_PACK,
  NOT_FROM_LIBRARY,
  plainAnswer,
  type Answer,
  type Lead,
  type Question,
} from './answer';
import { SAFETY_REPLY, soundsInDanger } from './safety';

function leadTo({ id, title, grade, questions }: Passage): Lead {
  return { id, title, grade, question: questions[0] ?? title };
}

async function cite(db: SqlReader, passages: Passage[], band: GradeBand): Promise<Answer> {
  const [best, ...others] = passages;
  if (!best) return plainAnswer('none', NOT_FROM_LIBRARY);
  const level = (grade: GradeBand): number => GRADE_BANDS.indexOf(grade);
  const same = await selectPassages(db, `WHERE topic = ? AND ${fitFor(band)}`, [
    termsOf(best.title).join(' '),
  ]);
  return {
    kind: 'library',
    parts: [{ text: best.text, citation: best.id }],
    passages,
    leads: others.slice(0, 3).map(leadTo),
    forOlderReaders: level(best.grade) > level(band),
    simpler: same.map(leadTo).find(({ grade }) => level(grade) < level(best.grade)) ?? null,
    deeper: same.map(leadTo).find(({ grade }) => level(grade) > level(best.grade)) ?? null,
    lookup: null,
  };
}

/** Answers a question. `db` is null when there is no pack. */
export async function ask(db: SqlReader | null, { question, band }: Question): Promise<Answer> {
  if (question.trim() === '') throw new Refusal('Type a question first.');
  if (soundsInDanger(question)) return plainAnswer('safety', SAFETY_REPLY);
  if (!db) return plainAnswer('no-pack', NEEDS_PACK);
  const terms = termsOf(question.slice(0, 300));
  if (terms.length === 0) return cite(db, [], band);
  const rows = await db.all<{ id: string }>(
    `SELECT id FROM passage_index JOIN passages ON number = passage_index.rowid
     WHERE passage_index MATCH ? AND ${fitFor(band)}
     ORDER BY bm25(passage_index, 8, 3, 1) - 2 * (grade = ?) LIMIT 5`,
    [terms.map((term) => `"${term}"`).join(' '), band],
  );
  return cite(
    db,
    await getPassages(
      db,
      rows.map(({ id }) => id),
      band,
    ),
    band,
  );
}

/** The answer that one passage gives: for Simpler, Deeper and any other `Lead`. */
export async function answerFrom(db: SqlReader, id: string, { band }: Question): Promise<Answer> {
  const passage = await getPassage(db, id, band);
  return cite(db, passage ? [passage] : [], band);
}
