import type { GradeBand } from '@chalkpack/schemas/school';
import { isYoung, soundsMature } from '../library/mature';
import { getPassage, getPassages } from '../library/passage';
import type { SqlReader } from '../ports';
import { Refusal } from '../refusal';
import { NEEDS_PACK, NOT_FROM_LIBRARY, plainAnswer, type Answer, type Question } from './answer';
import { splitChoices } from './choices';
import { cite, LEADS, leadTo, TOP } from './cite';
import { extract } from './extract';
import { findInLibrary, type Search } from './find';
import { answerFromSolver } from './math';
import { answerFromWords } from './meaning';
import { asksForWeapon, SAFETY_REPLY, soundsInDanger } from './safety';
import { plainWording } from './wording';

async function decline(db: SqlReader, { ranked }: Search, band: GradeBand): Promise<Answer> {
  const top = ranked.slice(0, TOP);
  const passages = await getPassages(
    db,
    top.map(({ id }) => id),
    band,
  );
  const nearest = passages
    .filter((_, at) => top[at]!.isNear)
    .filter(({ title }, at, all) => all.findIndex((other) => other.title === title) === at);
  return {
    ...plainAnswer('none', NOT_FROM_LIBRARY),
    passages,
    leads: nearest.slice(0, LEADS).map(leadTo),
  };
}

/** Answers a question. `db` is null when there is no pack. */
export async function ask(db: SqlReader | null, asked: Question): Promise<Answer> {
  const { question, band } = asked;
  if (question.trim() === '') throw new Refusal('Type a question first.');
  if (soundsInDanger(question)) return plainAnswer('safety', SAFETY_REPLY);

  const { stem, choices } = splitChoices(question);
  const solved = await answerFromSolver(db, choices.length > 0 ? stem : question, band);
  if (solved) return solved;
  if (!db) return plainAnswer('no-pack', NEEDS_PACK);
  const wording = plainWording(stem);
  if (asksForWeapon(wording) || (isYoung(band) && soundsMature(question)))
    return plainAnswer('none', NOT_FROM_LIBRARY);

  const search = await findInLibrary(db, asked);
  const { query, ranked, findings, isTaught } = search;
  const defined = !isTaught && (await answerFromWords(db, query, wording, band));
  if (defined) return defined;
  return findings.length > 0
    ? cite(
        db,
        findings,
        ranked.map(({ id }) => id),
        band,
      )
    : decline(db, search, band);
}

/** The answer that one passage gives: for Simpler, Deeper and any other `Lead`. */
export async function answerFrom(db: SqlReader, id: string, { band }: Question): Promise<Answer> {
  return (await getPassage(db, id, band))
    ? cite(db, [{ id, quote: ({ text }) => extract(text) }], [], band)
    : plainAnswer('none', NOT_FROM_LIBRARY);
}
