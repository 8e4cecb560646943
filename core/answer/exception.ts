import type { GradeBand } from '@chalkpack/schemas/school';
import { getPassages } from '../library/passage';
import { stemOf, termsOf } from '../library/terms';
import type { SqlReader } from '../ports';
import { splitSentences } from '../text/sentences';
import { TOP, type Finding } from './cite';
import { extract, findingIn } from './extract';
import type { Query, QueryTerm } from './query';
import { coverage } from './ranking/match';
import type { Ranked } from './ranking/rank';
import { NEARLY_ALL } from './ranking/verdict';

/** "Which birds can not fly", but not "what happens if plants do not get light". */
const EXCEPTION =
  /^(?:which|what|who|name)(?: (?!(?:if|when|why|happens?|i|you|it|call|word|term|to|but)\b)\w+){0,6} (?:not|never) (?!.*\b(?:mean|called)\b)(.+)/;
const OUTSIDE_A_GROUP = /^(?:an?|one of|part of) /;

/** What follows a denial, to the end of its clause, or the root of "nonliving" or "wingless". */
const DENIED =
  /(?:\b(?:not|cannot|no|never|without|lacks?|except)|n['’]t)\b[^,;.]*|(?<=\b(?:non|un|ir))\w+|\w+(?=less\b)/gi;

/** To say that only some do is to say that the rest do not. */
const LIMITS = /\b(?:only|unlike|but not|(?:do|does|did|is|are|can) ?not(?=[,.]))\b/i;

export function asksForException({ text }: Query): boolean {
  return EXCEPTION.test(text);
}

function isWrittenFor(query: Query, { match }: Ranked): boolean {
  return match.asked.some(
    ({ terms, credits }) =>
      terms.includes('not') && !terms.includes('why') && coverage(query, credits) >= NEARLY_ALL,
  );
}

function holds(text: string, { word, spellings }: QueryTerm): boolean {
  return termsOf(text).some((term) => term === stemOf(word) || spellings.includes(term));
}

/** "Conductors and insulators" has both sides of "conduct". */
function contrasts(title: string, { credits }: QueryTerm): boolean {
  const sides = title.split(' and ');
  return sides.length === 2 && termsOf(title).some((term) => credits.has(term));
}

function denies(sentence: string, terms: QueryTerm[]): boolean {
  const clauses = LIMITS.test(sentence) ? [sentence] : (sentence.match(DENIED) ?? []);
  return clauses.some((clause) => terms.every((term) => holds(clause, term)));
}

/**
 * Ranking is blind to "not", and its best passage often says the opposite. One answers only if it
 * makes the denial itself, or teaches the whole group, so that the odd one out can be seen.
 */
export async function findException(
  db: SqlReader,
  query: Query,
  answering: Ranked[],
  band: GradeBand,
): Promise<Finding[]> {
  const written = answering.find((passage) => isWrittenFor(query, passage));
  if (written) return [findingIn(written, query)];

  const denial = EXCEPTION.exec(query.text)![1]!;
  const denied = query.terms.filter(({ word }) => denial.split(' ').includes(word));
  // "Vote", out of "vote in ancient Athens".
  const end = denied.findIndex(({ follows }, at) => at > 0 && !follows);
  const phrase = denied.slice(0, Math.min(2, end < 0 ? Infinity : end));
  if (phrase.length === 0) return [];

  const ids = answering.slice(0, TOP).map(({ id }) => id);
  for (const { id, title, text } of await getPassages(db, ids, band)) {
    const isGroup = OUTSIDE_A_GROUP.test(denial) && phrase.every((term) => holds(title, term));
    if (isGroup || contrasts(title, phrase[0]!)) return [{ id, quote: () => extract(text) }];
    const detail = splitSentences(text).findIndex((sentence) => denies(sentence, phrase));
    if (detail >= 0) return [{ id, quote: () => extract(text, { start: detail, detail }) }];
  }
  return [];
}
