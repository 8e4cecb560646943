import { cueFor, type Card } from '../../library/card';
import { splitTerms } from '../../library/vocabulary';
import type { Query } from '../query';

/** For each of the question's terms, how well it is matched, from 0 to 1. */
export type Credits = number[];

/** "The second United States president" is "the second president". */
const PASSED_OVER = new Set(['unit', 'state', 'american']);

export interface LineMatch {
  credits: Credits;
  terms: string[];
}

/** Where a question's terms are in one passage. */
export interface Match {
  names: LineMatch[];
  asked: LineMatch[];
  sentences: (LineMatch & { hasCue: boolean })[];
  explains: Credits;
  subjects: Credits;
  /** It names or explains the very thing that the question is about. */
  defines: boolean;
  /** The names and the context together: what any sentence may take as said. */
  topic: Credits;
  /** Anywhere at all. */
  found: Credits;
  /** 1 for each term that somewhere comes straight after the term before it, as in the question. */
  inOrder: Credits;
}

export function best(values: number[]): number {
  return Math.max(0, ...values);
}

export function union(size: number, lines: Credits[]): Credits {
  const best: Credits = new Array<number>(size).fill(0);
  for (const credits of lines) {
    for (let at = 0; at < size; at++) if (credits[at]! > best[at]!) best[at] = credits[at]!;
  }
  return best;
}

export function weightOf({ terms }: Query, credits?: Credits): number {
  let sum = 0;
  for (let at = 0; at < terms.length; at++) sum += terms[at]!.weight * (credits ? credits[at]! : 1);
  return sum;
}

/** The share of the question's weight that these lines match between them. */
export function coverage(query: Query, ...lines: Credits[]): number {
  return (
    weightOf(query, lines.length === 1 ? lines[0] : union(query.terms.length, lines)) /
    (weightOf(query) || 1)
  );
}

export function matcher(query: Query): (card: Card) => Match {
  const size = query.terms.length;
  const cue = cueFor(query.kind);
  const wanted = new Map<string, { at: number; credit: number }[]>();
  query.terms.forEach(({ credits }, at) => {
    for (const [term, credit] of credits)
      wanted.set(term, [...(wanted.get(term) ?? []), { at, credit }]);
  });

  return (card) => {
    const inOrder = union(size, []);
    const matchLine = (line: string, isProse = true): LineMatch => {
      const terms = splitTerms(line);
      const credits = union(size, []);
      let before: { at: number }[] | undefined;
      for (const term of terms) {
        const hits = wanted.get(term);
        if (hits) {
          for (const { at, credit } of hits) {
            credits[at] = Math.max(credits[at]!, credit);
            if (isProse && before?.some((hit) => hit.at === at - 1)) inOrder[at] = 1;
          }
        }
        if (hits || !PASSED_OVER.has(term)) before = hits;
      }
      return { credits, terms };
    };
    const names = card.names.map(({ terms }) => matchLine(terms));
    const asked = card.asked.map(({ terms }) => matchLine(terms));
    const sentences = card.sentences.map((line) => {
      const { credits, terms } = matchLine(line);
      return { credits, terms, hasCue: terms.includes(cue) };
    });
    const topic = union(
      size,
      [...names, matchLine(card.context)].map(({ credits }) => credits),
    );
    const found = union(size, [topic, ...[...asked, ...sentences].map(({ credits }) => credits)]);
    return {
      names,
      asked,
      sentences,
      topic,
      found,
      explains: matchLine(card.explains, false).credits,
      subjects: matchLine(card.subjects, false).credits,
      defines: splitTerms(card.defines).includes(query.key),
      inOrder,
    };
  };
}
