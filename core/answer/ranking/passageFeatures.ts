import type { GradeBand } from '@chalkpack/schemas/school';
import { bandsAbove } from '../../library/bands';
import { CUES, type Phrase } from '../../library/card';
import { languagesIn } from '../../library/languages';
import type { Candidate } from '../candidates';
import type { Query } from '../query';
import { best, coverage, union, weightOf, type Credits, type LineMatch, type Match } from './match';
import { namingFeatures } from './namingFeatures';

/** Terms that pick one thing out of a set, so that the rest of the set is the wrong answer. */
const SELECTS = /\d|(?:[^r]est|first|second|third|last|most|least|[^oarnu]th|fourth|enth)$/;

/** How much of the question each phrase covers, and how much of each phrase the question covers. */
function compare(
  query: Query,
  phrases: Phrase[],
  lines: LineMatch[],
): { cover: number; fit: number; both: number }[] {
  return lines.map(({ credits }, at) => {
    const cover = coverage(query, credits);
    const fit = Math.min(1, weightOf(query, credits) / (phrases[at]!.weight || 1));
    return { cover, fit, both: cover * fit };
  });
}

function phraseFeatures(query: Query, { card }: Candidate, match: Match): Record<string, number> {
  const names = compare(query, card.names, match.names);
  const asked = compare(query, card.asked, match.asked);
  const nameBoth = best(names.map(({ both }) => both));
  const askedBoth = best(asked.map(({ both }) => both));
  const sharedWording = ({ terms }: LineMatch): number =>
    (2 * terms.filter((term) => query.wording.has(term)).length) /
    (terms.length + query.wording.size);
  return {
    nameCover: best(names.map(({ cover }) => cover)),
    nameFit: best(names.map(({ fit }) => fit)),
    titleFit: names[0]?.fit ?? 0,
    nameBoth,
    defines: Number(match.defines),
    nameExact: Number(nameBoth > 0.9),
    namesWhatToDefine: query.kind === 'define' ? nameBoth : 0,
    // A question that describes a thing to ask its name does not hold that name.
    isNameGiven: query.describes ? (names[0]?.fit ?? 0) ** 2 : 0,
    formMissed:
      query.kind === 'define' &&
      query.terms.some(
        ({ word, term }) => /ings?$/.test(word) !== card.gerunds.split(' ').includes(term),
      )
        ? nameBoth
        : 0,
    askedCover: best(asked.map(({ cover }) => cover)),
    askedFit: best(asked.map(({ fit }) => fit)),
    askedBoth,
    askedExact: Number(askedBoth > 0.9),
    askedSameKind: best(
      asked.map(({ both }, at) => (card.asked[at]!.kind === query.kind ? both : 0)),
    ),
    askedWording: best(match.asked.map((line, at) => sharedWording(line) * asked[at]!.cover)),
  };
}

function bodyFeatures(
  query: Query,
  { sentences, topic, explains, subjects }: Match,
): Record<string, number> {
  const lines = sentences.map(({ credits }) => credits);
  const withTopic = lines.map((line) => coverage(query, line, topic));
  const cued = best(withTopic.filter((_, at) => sentences[at]!.hasCue));
  const repeats = query.terms.map(
    (_, at) => Math.min(3, lines.filter((line) => line[at]! > 0.6).length) / 3,
  );
  const fits = sentences.map(({ credits, terms }) =>
    Math.min(1, credits.reduce((sum, credit) => sum + credit) / (terms.length || 1)),
  );
  const weights = query.terms.map(({ weight }) => weight);
  const rarest = Math.max(0, weights.indexOf(best(weights)));
  const needsCue = query.kind in CUES && query.kind !== 'name';
  return {
    bodyCover: coverage(query, union(query.terms.length, lines)),
    openingCover: withTopic[0] ?? 0,
    sentenceCover: best(lines.map((line) => coverage(query, line))),
    sentenceAndTopicCover: best(withTopic),
    windowCover: best(lines.map((line, at) => coverage(query, line, lines[at + 1] ?? line, topic))),
    openingFit: fits[0] ?? 0,
    sentenceFit: best(fits.map((fit, at) => fit * withTopic[at]!)),
    nameCueMissing: query.kind === 'who' || query.kind === 'where' ? best(withTopic) - cued : 0,
    explainsRarest: explains[rarest]!,
    opensWithRarest: subjects[rarest]!,
    saysWhatItDoes: query.kind === 'other' ? subjects[0]! * best(withTopic) ** 3 : 0,
    repeats: coverage(query, repeats),
    explains: query.kind === 'define' ? coverage(query, explains) : 0,
    cueCover: cued,
    cueMissing: needsCue ? best(withTopic) - cued : 0,
    figureMissing: query.kind === 'when' || query.kind === 'amount' ? best(withTopic) - cued : 0,
  };
}

function wholeFeatures(query: Query, match: Match): Record<string, number> {
  const { found } = match;
  const { terms } = query;
  const missed = terms.map(({ weight }, at) => weight * (1 - found[at]!));
  const joined = terms.map(({ follows }, at) =>
    Number(follows && found[at]! > 0 && found[at - 1]! > 0),
  );
  const topical = (credits: Credits): number =>
    weightOf(
      query,
      credits.map((credit, at) => credit * terms[at]!.topical),
    );
  const share = (credits: Credits): number =>
    credits.reduce((sum, credit) => sum + credit) / terms.length;
  const focus = (credits: Credits): number =>
    best(terms.map(({ isFocus }, at) => (isFocus ? credits[at]! : 0)));
  return {
    cover: coverage(query, found),
    exactCover: coverage(
      query,
      found.map((credit) => Number(credit > 0.9)),
    ),
    termsFound: share(found),
    termsInSentence: best(match.sentences.map(({ credits }) => share(credits))),
    leadCover: coverage(
      query,
      match.topic,
      ...[...match.asked, ...match.sentences.slice(0, 2)].map(({ credits }) => credits),
    ),
    complete: Number(found.every((credit) => credit > 0)),
    foundWeight: Math.log1p(weightOf(query, found)) / 3,
    missedWeight: Math.log1p(weightOf(query) - weightOf(query, found)) / 3,
    worstMiss: best(missed) / 8,
    topicMissed: best(missed.map((weight, at) => weight * terms[at]!.topical)) / 3,
    topicalCover: topical(found) / topical(found.map(() => 1)),
    properMissed: best(terms.map(({ proper }, at) => proper * (1 - found[at]!))),
    // "The Spanish Civil War" is not "the Civil War".
    modifierMissed:
      best(
        terms.map(({ follows }, at) =>
          follows && at > 0 ? match.topic[at]! * (1 - found[at - 1]!) : 0,
        ),
      ) / Math.sqrt(terms.length),
    lastMissed: 1 - found.at(-1)!,
    selectorMissed: best(terms.map(({ term }, at) => (SELECTS.test(term) ? 1 - found[at]! : 0))),
    inOrder: coverage(query, match.inOrder),
    outOfOrder: coverage(
      query,
      joined.map((isJoined, at) => isJoined * (1 - match.inOrder[at]!)),
    ),
    focusMissed: terms.some(({ isFocus }) => isFocus) ? 1 - focus(found) : 0,
    focusOpens: Math.max(focus(match.topic), focus(match.sentences[0]?.credits ?? match.topic)),
  };
}

/** What ranking knows of how one passage suits a question. Each figure runs from 0 to about 1. */
export function passageFeatures(
  query: Query,
  band: GradeBand,
  candidate: Candidate,
  match: Match,
): Record<string, number> {
  const { id, kind, grade, subject } = candidate;
  const above = bandsAbove(band, grade);
  const language = subject === 'languages' && languagesIn(match.names[0]?.terms ?? [])[0];
  return Object.assign(
    phraseFeatures(query, candidate, match),
    bodyFeatures(query, match),
    wholeFeatures(query, match),
    query.describes ? namingFeatures(query, candidate, match) : {},
    {
      sameBand: Number(above === 0 && kind === 'lesson'),
      bandsAbove: Math.max(0, above) / 3,
      bandsBelow: Math.max(0, -above) / 3,
      isEntry: Number(kind === 'entry'),
      isArticle: Number(kind === 'article'),
      isLaterPart: Number(kind === 'article' && !id.endsWith('/1')),
      unaskedLanguage: Number(!!language && !query.wording.has(language)),
    },
  );
}
