import { isSmall, keyOf } from '../library/terms';
import { countWords, splitSentences } from '../text/sentences';
import type { Finding } from './cite';
import type { Query } from './query';
import { coverage, type Match } from './ranking/match';

export const ANSWER_WORDS = 90;

/** How much more of the question a later sentence must hold than an earlier one, to be preferred. */
const WORTH_SKIPPING = 0.2;

/** How much it counts that a sentence names the topic itself, opens with it, or has the figure that was asked for. */
const OWN_WORDS = 0.25;
const SUBJECT = 0.25;
const FIGURE = 0.25;

/** A longer question describes a whole idea, not a detail. */
const MOST_DETAIL_TERMS = 6;

const LEANS_ON_LAST =
  /^(?:Its?|Their|He|His|She|Her|This|That|These|Those|So|But|Both|Others?|Such|Next|Finally|Instead|However|The (?:other|rest|same|result))\b|^(?:\S+ ){0,4}(?:[Tt]hey|[Tt]hen|also)\b|\b(?:this|these|there(?! (?:is|are))|exceptions?)\b|^(?:\S+ ){0,8}(?:it|them)\.$|\btoo\.$/;

/** Sentences of a passage, counted from 0: where an answer should start, and what it must reach. */
export interface Span {
  start: number;
  detail: number;
}

function findDetail(query: Query, { sentences, topic }: Match): number {
  const wantsFigure = query.kind === 'when' || query.kind === 'amount';
  const subject = query.terms.length === 1 && topic[0] === 0 ? query.terms[0]!.term : null;
  const scores = sentences.map(
    ({ credits, terms, hasCue }) =>
      (1 - OWN_WORDS) * coverage(query, credits, topic) +
      OWN_WORDS * coverage(query, credits) +
      (terms[0] === subject ? SUBJECT : 0) +
      (wantsFigure && hasCue ? FIGURE : 0),
  );
  const best = Math.max(...scores);
  return Math.max(
    0,
    scores.findIndex((score) => score > best - WORTH_SKIPPING),
  );
}

/** Whether the sentences before the detail are needed too. */
function needsOpening(
  query: Query,
  { asked, names, sentences, topic }: Match,
  detail: number,
): boolean {
  const { kind, terms } = query;
  const sentence = sentences[detail]!;
  const isTitleAsked = names.some((name) =>
    name.terms.every((term) => isSmall(term) || query.wording.has(term)),
  );
  const repeatsTitle = names.some((name) =>
    name.terms.some((term) => sentence.terms.includes(term)),
  );
  const unsaid = (names[0]?.terms ?? []).filter((term) => !isSmall(term) && !query.given.has(term));
  return (
    kind === 'compare' ||
    // The name that is wanted may be the title's, and this sentence may leave it out.
    (query.describes && unsaid.some((term) => !sentence.terms.includes(term))) ||
    kind === 'method' ||
    names.some((name) => keyOf(name.terms) === query.key && kind === 'define') ||
    ((kind === 'who' || kind === 'where') && !sentence.hasCue) ||
    terms.length > MOST_DETAIL_TERMS ||
    coverage(query, sentence.credits, topic) < 1 - WORTH_SKIPPING ||
    // A lesson opens with the answer to its first question.
    (!!asked[0] &&
      coverage(query, asked[0].credits) > 0.9 &&
      kind !== 'when' &&
      kind !== 'amount' &&
      kind !== 'define') ||
    (['why', 'how', 'whether'].includes(kind) && detail < 3) ||
    // The title may itself be the answer, or say where the sentence holds true.
    (['name', 'who', 'where'].includes(kind) && !isTitleAsked && !repeatsTitle)
  );
}

/** Leads with the detail that was asked for, when one sentence holds it. */
export function spanFor(query: Query, match: Match): Span {
  const detail = findDetail(query, match);
  return { start: detail > 0 && !needsOpening(query, match, detail) ? detail : 0, detail };
}

/** Neighbouring sentences that fit, starting earlier if the first could not stand alone. */
export function extract(
  text: string,
  span: Span = { start: 0, detail: 0 },
  mostWords = ANSWER_WORDS,
): string {
  const sentences = splitSentences(text);
  const lengths = sentences.map(countWords);
  const fits = (from: number, to: number): boolean =>
    lengths.slice(from, to).reduce((sum, words) => sum + words, 0) <= mostWords;
  let { start } = span;
  let end = sentences.length;
  while (start > 0 && LEANS_ON_LAST.test(sentences[start]!) && !sentences[start]!.includes(' is "'))
    start--;
  while (start < span.detail && !fits(start, span.detail + 1)) start++;
  while (end > span.detail + 1 && !fits(start, end)) end--;
  return sentences.slice(start, end).join(' ');
}

export function findingIn(
  { id, match }: { id: string; match: Match },
  query: Query,
  mostWords = ANSWER_WORDS,
): Finding {
  return { id, quote: ({ text }) => extract(text, spanFor(query, match), mostWords) };
}
