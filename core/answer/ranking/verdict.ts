import { languagesIn } from '../../library/languages';
import type { Candidate } from '../candidates';
import type { Query } from '../query';
import { coverage, type Match } from './match';
import type { Features } from './network';

/** In log odds. A passage that lacks a word of a short question must be surer. */
const SURE_ENOUGH = { plainly: -1.5, usual: -0.2, partial: 0.2 };
const NEAR_ENOUGH = -4;
const BEYOND_DOUBT = 2;

/** A book cannot say who holds an office today, and would name someone who once did. */
const OFFICE_HOLDER =
  /^who is (?:the |our |my )?(?:\w+ ){0,2}(?:president|prime minister|king|queen|pope|governor|mayor|senator|speaker|chancellor|leader|chief justice)(?: of (?!the (?:\w+ )?gods)|$)(?<!(?:first|second|third|\dth|\dnd|\drd|\dst|est) \w+(?: of )?)/;

/** The share of a question's weight that counts as all of it. */
const NEARLY_ALL = 0.8;

/** A longer question may bring in names only to set a scene. */
const SHORT_QUESTION = 6;
const COMMON = 20;
const GOES_UNSAID = /^(?:united|states|americas?|american|english|earths?)$/;

export interface Verdict {
  answers: boolean;
  isNear: boolean;
  /** Its names and questions hold all that the question speaks of. */
  isTopic: boolean;
  /** It says what that very thing is: "The water cycle" does not teach "water". */
  teaches: boolean;
}

/** A question that names no language may still hold a foreign word, but not if all its words are common. */
function isInOtherLanguage({ languages, terms }: Query, { names }: Match): boolean {
  const taught = languagesIn(names[0]?.terms ?? []);
  if (taught.length === 0) return false;
  return languages.length > 0
    ? !taught.some((language) => languages.includes(language))
    : terms.every(({ word, lessons }) => word.length > 3 && lessons > COMMON);
}

/** However much else matches, a passage on World War I says nothing of World War II. */
function missesName({ terms }: Query, { found }: Match): boolean {
  return (
    terms.length <= SHORT_QUESTION &&
    terms.some(
      ({ word, proper }, at) => found[at] === 0 && proper >= NEARLY_ALL && !GOES_UNSAID.test(word),
    )
  );
}

function sureEnough({ terms }: Query, { complete, saysWhatItDoes }: Features): number {
  // "Ribosomes build proteins" answers "what do ribosomes do", however little else its passage has on them.
  if (terms.length === 1 && terms[0]!.lessons < COMMON && saysWhatItDoes === 1)
    return SURE_ENOUGH.plainly;
  return !complete && terms.length <= SHORT_QUESTION ? SURE_ENOUGH.partial : SURE_ENOUGH.usual;
}

export function judge(
  query: Query,
  { subject }: Candidate,
  match: Match,
  features: Features,
  odds: number,
): Verdict {
  const topic = coverage(query, match.topic, ...match.asked.map(({ credits }) => credits));
  const isWrittenForIt = features.askedExact === 1;
  return {
    answers:
      odds >= sureEnough(query, features) &&
      !(subject === 'languages' && isInOtherLanguage(query, match)) &&
      !missesName(query, match) &&
      (isWrittenForIt || !OFFICE_HOLDER.test(query.text)),
    isNear: odds >= NEAR_ENOUGH && topic > 1 - NEARLY_ALL,
    isTopic: topic >= NEARLY_ALL,
    teaches: isWrittenForIt || match.defines || odds >= BEYOND_DOUBT,
  };
}
