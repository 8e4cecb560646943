import { bandsAbove } from '../../library/bands';
import type { SqlReader } from '../../ports';
import type { Question } from '../answer';
import { findCandidates, type Candidate, type Collection } from '../candidates';
import type { Query } from '../query';
import { weighTogether } from './agreement';
import { matcher, type Match } from './match';
import { feed, logOdds } from './network';
import { passageFeatures } from './passageFeatures';
import { questionFeatures } from './questionFeatures';
import { judge, type Verdict } from './verdict';
import network from './weights.json';

/** In log odds: enough for a lesson to make outside text needless. */
const SETTLED = 1;

/** In log odds: enough for the answer to a description, once its rivals are weighed. */
const AGREED = -0.25;

/** With fewer terms than this, a description may rightly fit several things. */
const LONG_ENOUGH = 4;

/** What we prefer among passages that answer, in log odds. These are policy, and so not fitted. */
const PREFERENCE = {
  perBandAbove: -0.7,
  perBandBelow: -0.45,
  article: -0.8,
  subject: 0.7,
  school: 1,
  /** "Weathering" for "weather". */
  otherForm: -3,
  shareOffTopic: 0.3,
};

/** The band chooses among answers. Whether a passage answers at all is the same for everyone. */
const ANY_BAND = { sameBand: 0.5, bandsAbove: 0, bandsBelow: 0 };

export type Asker = Omit<Question, 'question'>;

export interface Ranked extends Candidate, Verdict {
  match: Match;
  odds: number;
  /** Its odds if the asker's band is left out. */
  forAnyone: number;
  /** How well it suits the asker, to be added to `odds`. */
  preference: number;
}

function preference({ id, kind, grade, subject }: Candidate, asker: Asker): number {
  const above = bandsAbove(asker.band, grade);
  // An entry's grade is only the lowest that it suits.
  const below = Math.min(-above, kind === 'lesson' ? Infinity : 1);
  return (
    (above > 0 ? above * PREFERENCE.perBandAbove : below * PREFERENCE.perBandBelow) +
    (kind === 'article' ? PREFERENCE.article : 0) +
    (subject === asker.subject ? PREFERENCE.subject : 0) +
    (id.startsWith('school/') ? PREFERENCE.school : 0)
  );
}

function ordered(passages: Ranked[], merit: (passage: Ranked) => number): Ranked[] {
  return passages.sort((a, b) => Number(b.answers) - Number(a.answers) || merit(b) - merit(a));
}

function byAgreement(query: Query, ranked: Ranked[]): Ranked[] {
  const agreed = weighTogether(
    query,
    ranked.filter(({ mayAnswer }) => mayAnswer),
  );
  const judged = ranked.map((passage) => {
    const odds = agreed.get(passage) ?? -Infinity;
    return odds >= AGREED ? { ...passage, odds, answers: true } : { ...passage, answers: false };
  });
  return ordered(judged, (passage) => passage.odds + PREFERENCE.shareOffTopic * passage.preference);
}

/** The passages that come closest, those that answer first. */
export async function rank(db: SqlReader, query: Query, asker: Asker): Promise<Ranked[]> {
  const matchOf = matcher(query);
  const start = feed(network, network.biases, questionFeatures(query));
  const search = async (collection: Collection): Promise<Ranked[]> =>
    (await findCandidates(db, query, collection, asker.band)).map((candidate) => {
      const match = matchOf(candidate.card);
      const features = passageFeatures(query, asker.band, candidate, match);
      const odds = logOdds(network, feed(network, start, features));
      const forAnyone = logOdds(network, feed(network, start, { ...features, ...ANY_BAND }));
      return {
        ...candidate,
        match,
        odds,
        forAnyone,
        preference: preference(candidate, asker) + PREFERENCE.otherForm * features.formMissed!,
        ...judge(query, candidate, match, features, { forAsker: odds, forAnyone }),
      };
    });

  const lessons = await search('lessons');
  const isSettled =
    lessons.some(({ answers, odds }) => answers && odds >= SETTLED) ||
    !query.terms.some(({ articles }) => articles > 0);
  const ranked = [...lessons, ...(isSettled ? [] : await search('articles'))];

  const hasTopic = ranked.some(({ answers, isTopic }) => answers && isTopic);
  if (query.describes && query.terms.length >= LONG_ENOUGH && !hasTopic)
    return byAgreement(query, ranked);

  // Among passages on the very topic, fit to the reader decides. Otherwise being right comes first.
  const share = hasTopic ? 1 : PREFERENCE.shareOffTopic;
  return ordered(ranked, (passage) => passage.odds + share * passage.preference);
}
