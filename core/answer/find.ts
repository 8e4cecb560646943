import type { SqlReader } from '../ports';
import type { Question } from './answer';
import type { Finding } from './cite';
import { findSides } from './compare';
import { extract, leadingSentence } from './extract';
import { understand, type Query } from './query';
import { rank, type Ranked } from './ranking/rank';
import { asksForTranslation, translate } from './translate';
import { lastQuestion, plainWording } from './wording';

/** In log odds. Part of a question can mean something else, so its answer must be a sure one. */
const SURE_OF_PART = 1.5;

export interface Search {
  query: Query;
  ranked: Ranked[];
  /** None when the library has no answer. */
  findings: Finding[];
  /** Whether the findings explain what was asked about, and don't just mention it. */
  isTaught: boolean;
}

function fromBest(query: Query, { id, match }: Ranked): Finding[] {
  return [{ id, quote: ({ text }) => extract(text, leadingSentence(query, match)) }];
}

async function search(db: SqlReader, { question, ...asker }: Question): Promise<Search> {
  const wording = plainWording(question);
  const query = await understand(db, wording);
  const ranked = await rank(db, query, asker);
  const best = ranked[0]?.answers ? ranked[0] : null;
  const found = (findings: Finding[], isTaught = findings.length > 0): Search => ({ query, ranked, findings, isTaught });

  const translation = await translate(db, query, wording, asker.band);
  if (translation) return found([translation]);
  // A word that a lesson merely uses is not translated by it.
  if (asksForTranslation(query) && !best?.isTopic) return found([]);

  const sides = query.kind === 'compare' && !best?.isComplete && (await findSides(db, query, asker));
  if (sides && (sides.length > 0 || !best?.isTopic)) return found(sides);
  return best ? found(fromBest(query, best), best.isTopic || best.explains) : found([]);
}

/** Looks for the whole text's answer, and then for that of the question at its end. */
export async function findInLibrary(db: SqlReader, asked: Question): Promise<Search> {
  const whole = await search(db, asked);
  const question = whole.findings.length === 0 && lastQuestion(asked.question);
  if (!question) return whole;
  const part = await search(db, { ...asked, question });
  const [best] = part.ranked;
  return best?.isTopic && best.odds >= SURE_OF_PART && part.findings.length > 0 ? part : whole;
}
