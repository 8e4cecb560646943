import { languagesIn } from '../../library/languages';
import type { Query } from '../query';
import { coverage, type Match } from './match';
import type { Features } from './network';

/** In log odds: the least for an answer, and for a topic to be offered as near. */
const SURE_ENOUGH = 0;
const NEAR_ENOUGH = -4;
const BEYOND_DOUBT = 2;

/** A book cannot say who holds an office today, and would name someone who once did. */
const OFFICE_HOLDER = /^who is (?:the |our |my )?(?:\w+ ){0,2}(?:president|prime minister|king|queen|pope|governor|mayor|senator|speaker|chancellor|leader|chief justice)(?: of (?!the (?:\w+ )?gods)|$)(?<!(?:first|second|third|\dth|\dnd|\drd|\dst|est) \w+(?: of )?)/;

/** The share of a question's weight that counts as all of it. */
const NEARLY_ALL = 0.8;

export interface Verdict {
  answers: boolean;
  isNear: boolean;
  /** Its names and questions hold all that the question speaks of. */
  isTopic: boolean;
  /** It says what that very thing is: "The water cycle" does not teach "water". */
  teaches: boolean;
}

function isInOtherLanguage({ languages }: Query, { names }: Match): boolean {
  if (languages.length === 0) return false;
  const taught = languagesIn(names[0]?.terms ?? []);
  return taught.length > 0 && !taught.some((language) => languages.includes(language));
}

export function judge(query: Query, match: Match, features: Features, odds: number): Verdict {
  const topic = coverage(query, match.topic, ...match.asked.map(({ credits }) => credits));
  const isWrittenForIt = features.askedExact === 1;
  return {
    answers: odds >= SURE_ENOUGH && !isInOtherLanguage(query, match) && (isWrittenForIt || !OFFICE_HOLDER.test(query.text)),
    isNear: odds >= NEAR_ENOUGH && topic > 1 - NEARLY_ALL,
    isTopic: topic >= NEARLY_ALL,
    teaches: isWrittenForIt || match.defines || odds >= BEYOND_DOUBT,
  };
}
