import { languagesIn } from '../../library/languages';
import type { Query } from '../query';
import { coverage, type Match } from './match';

/** In log odds: the least for an answer, and for a topic to be offered as near. */
const SURE_ENOUGH = 0;
const NEAR_ENOUGH = -4;

/** The share of a question's weight that counts as all of it. The rest is words such as "difference". */
const NEARLY_ALL = 0.8;

export interface Verdict {
  answers: boolean;
  isNear: boolean;
  /** It holds all that the question speaks of. */
  isComplete: boolean;
  /** Its names and questions do. */
  isTopic: boolean;
  /** One of its sentences says what that is. */
  explains: boolean;
}

function isInOtherLanguage({ languages }: Query, { names }: Match): boolean {
  if (languages.length === 0) return false;
  const taught = languagesIn(names[0]?.terms ?? []);
  return taught.length > 0 && !taught.some((language) => languages.includes(language));
}

export function judge(query: Query, match: Match, odds: number): Verdict {
  const topic = coverage(query, match.topic, ...match.asked.map(({ credits }) => credits));
  return {
    answers: odds >= SURE_ENOUGH && !isInOtherLanguage(query, match),
    isNear: odds >= NEAR_ENOUGH && topic > 1 - NEARLY_ALL,
    isComplete: coverage(query, match.found) >= NEARLY_ALL,
    isTopic: topic >= NEARLY_ALL,
    explains: coverage(query, match.explains) >= NEARLY_ALL,
  };
}
