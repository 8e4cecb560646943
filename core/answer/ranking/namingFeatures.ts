import { isSmall } from '../../library/terms';
import { splitTerms } from '../../library/vocabulary';
import type { Candidate } from '../candidates';
import type { Query } from '../query';
import { best, coverage, union, weightOf, type Credits, type Match } from './match';

/** How many terms after its name a definition takes to say what sort of thing it is. */
const HEAD = 3;

/**
 * A question that describes a thing wants a name that it does not hold itself. The passage on a
 * name that it does hold shares many of its words, and only says the question over again.
 */
export function namingFeatures(
  query: Query,
  { card, kind }: Candidate,
  match: Match,
): Record<string, number> {
  const { terms } = query;
  const { sentences, found } = match;
  const isNew = (term: string): boolean => !query.given.has(term);
  const focus = terms.filter(({ isFocus }) => isFocus);
  const own = new Set(match.names.flatMap((name) => name.terms).filter((term) => !isSmall(term)));
  const explained = new Set(splitTerms(card.explains));

  const newness = match.names.map(({ credits }, at) =>
    Math.max(0, 1 - weightOf(query, credits.map(Math.floor)) / (card.names[at]!.weight || 1)),
  );
  const withFocus = (isWanted: (share: number) => boolean): number =>
    Number(
      match.names.some(
        (name, at) => isWanted(newness[at]!) && focus.some(({ term }) => name.terms.includes(term)),
      ),
    );
  const inNames = union(
    terms.length,
    match.names.map(({ credits }) => credits),
  );
  const beyondNames = (credits: Credits): number =>
    coverage(
      query,
      credits.map((credit, at) => credit * (1 - inNames[at]!)),
    );
  const covers = sentences.map(({ credits }) => coverage(query, credits));
  const coverWhere = (holds: (terms: string[]) => boolean): number =>
    best(covers.filter((cover, at) => cover > 0 && holds(sentences[at]!.terms)));
  const head = (sentences[0]?.terms ?? []).filter((term) => !own.has(term)).slice(0, HEAD);
  const members = focus.flatMap((term) => term.members);
  const memberCover = coverWhere((line) => line.some((term) => members.includes(term)));

  return {
    nameNewness: Math.min(1, ...newness),
    isAnyNameGiven: Number(newness.some((share) => share < 0.05)),
    beyondNames: beyondNames(found),
    openingBeyondNames: sentences[0] ? beyondNames(sentences[0].credits) : 0,
    sentenceBeyondNames: best(sentences.map(({ credits }) => beyondNames(credits))),
    explainsNew: coverWhere((line) => line.some((term) => explained.has(term) && isNew(term))),
    opensWithNew: coverWhere((line) => isNew(line[0]!)),
    isOnATerm: Number(kind === 'entry' || card.asked.some((asked) => asked.kind === 'define')),
    // "Which rule" is answered by "Chain rule", and not by "Rules".
    focusInNewName: withFocus((share) => share >= 0.05),
    isNamedForFocus: withFocus((share) => share < 0.05),
    focusInHead: Number(focus.some(({ credits }) => head.some((term) => credits.has(term)))),
    headAsked: head.filter((term) => !isNew(term)).length / HEAD,
    memberCover,
    memberMissed: members.length > 0 ? best(covers) - memberCover : 0,
  };
}
