import { cueFor } from '../../library/card';
import { languagesIn } from '../../library/languages';
import { anyOf } from '../../text/patterns';
import type { Candidate } from '../candidates';
import type { Query } from '../query';
import { coverage, type Match } from './match';
import type { Features } from './network';

/** In log odds. A passage that lacks a word of a short question must be surer. */
const SURE_ENOUGH = { plainly: -2.6, usual: -0.4, partial: 0.1 };
const NEAR_ENOUGH = -4.8;
const BEYOND_DOUBT = 2;

/** A book cannot say who holds an office today, and would name someone who once did. */
const OFFICE_HOLDER =
  /^who is (?:the |our |my )?(?:\w+ ){0,2}(?:president|prime minister|king|queen|pope|governor|mayor|senator|speaker|chancellor|leader|chief justice)(?: of (?!the (?:\w+ )?gods)|$)(?<!(?:first|second|third|\dth|\dnd|\drd|\dst|est) \w+(?: of )?)/;

/** Nor does it know its reader, have tastes of its own, or see the reader's worksheet. */
const ABOUT_THE_ASKER = anyOf(
  /^(?:what|which) (?:\w+ ){1,3}am i (?:in|on|at)$|^(?:can|may) i have\b/,
  /^what (?:do|does|did) my \w+ (?:think|say|want)\b|^are you\b|^\w+ is your favou?rite\b/,
  /\b(?:paragraph|lines) \d|\bprevious (?:page|question)|\bshown (?:above|below)\b/,
);

const SOUND_OF = /^(?:what|which) (?:kind of )?sounds? (?:do|does|did) (?:an? |the )?(.+) make$/;
const OF_SPELLING =
  /\b(?:letters?|vowels?|consonants?|words?|blends?|digraphs?|schwa|ing|igh|ough|tion|dge)\b|(?:^| )(?:(?!ox)\w\w?|[^aeiouy ]+)$/;

/** The share of a question's weight that counts as all of it. */
export const NEARLY_ALL = 0.8;

/** A longer question may bring in names only to set a scene. */
const SHORT_QUESTION = 6;
const COMMON = 20;
const GOES_UNSAID = /^(?:united|states|americas?|american|english|earths?)$/;

const PICKS_ONE =
  /^(?:who|what|which) (?:is|was) (?:the (last|\w{2,}[^r ]est)|\w+ (third|(?:four|fif|six|seven|eigh|nin|ten)th)) (?!\w+est\b)|^who (?:\w+ ){1,3}(before|after) /;

const MEASURE = /^how (?:(wide|deep|heavy) (?:is|are|was)\b|much .* (weigh)$)/;

/** How many terms may lead from a rank to its thing, as in "largest living land animal". */
const RANK_REACH = 3;

export interface Verdict {
  answers: boolean;
  /** No rule bars it, whatever its odds. */
  mayAnswer: boolean;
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
    : terms.length <= SHORT_QUESTION &&
        terms.every(({ word, lessons }) => word.length > 3 && lessons > COMMON);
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

/** The first emperor is not "the last emperor", even if his empire lasted. */
function missesRank(
  { terms, text }: Query,
  { names, asked, sentences, topic, found }: Match,
): boolean {
  const picker = PICKS_ONE.exec(text)?.slice(1).find(Boolean);
  const at = terms.findIndex(({ word }) => word === picker);
  const [rank, thing] = [terms[at], terms[at + 1]];
  if (!rank || !thing?.follows || terms.length > SHORT_QUESTION) return false;
  if (picker === 'last' && found.includes(0)) return true;
  // In a passage on bones, "the longest" is a bone.
  if (rank.word.endsWith('est') && found[at]! > 0 && topic[at + 1] === 1) return false;
  return ![...names, ...asked, ...sentences].some((line) =>
    line.terms.some(
      (term, place) =>
        rank.credits.has(term) &&
        line.terms.slice(place + 1, place + 1 + RANK_REACH).some((next) => thing.credits.has(next)),
    ),
  );
}

/** A tower's height is a figure, but not its weight. */
function missesMeasure({ terms, text }: Query, { found }: Match): boolean {
  const measure = MEASURE.exec(text)?.slice(1).find(Boolean);
  return terms.some(({ word }, at) => word === measure && found[at] === 0);
}

/** Phonics tells the sounds in the word "cow", and not the sound of a cow. Nor is CH the letter M. */
function missesSound(
  { text, terms }: Query,
  subject: string,
  { found, names, asked }: Match,
): boolean {
  const maker = SOUND_OF.exec(text)?.[1];
  if (!maker) return false;
  const last = terms.findIndex(({ word }) => ` ${maker}`.endsWith(` ${word}`));
  // The A of "long A" is a small word, which only names and questions keep.
  const isFound =
    last >= 0
      ? found[last]! > 0
      : [...names, ...asked].some((line) => ` ${line.terms.join(' ')} `.includes(` ${maker} `));
  return !isFound || (subject === 'english' && !OF_SPELLING.test(maker));
}

/** A story sum is helped by a method or by its very numbers, never by a fact about other numbers. */
function missesNumbers({ kind, terms }: Query, { sentences }: Match): boolean {
  const numbers = terms.flatMap(({ word }, at) => (/^\d+$/.test(word) ? at : []));
  return (
    kind === 'amount' &&
    numbers.length > 1 &&
    !sentences.some(
      (line) =>
        line.terms.includes(cueFor('method')) || numbers.every((at) => line.credits[at]! > 0),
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
  odds: { forAsker: number; forAnyone: number },
): Verdict {
  const topic = coverage(query, match.topic, ...match.asked.map(({ credits }) => credits));
  const isWrittenForIt = features.askedExact === 1;
  const mayAnswer =
    !(subject === 'languages' && isInOtherLanguage(query, match)) &&
    (isWrittenForIt || !missesSound(query, subject, match)) &&
    !missesName(query, match) &&
    !missesRank(query, match) &&
    !missesMeasure(query, match) &&
    !missesNumbers(query, match) &&
    (isWrittenForIt || ![OFFICE_HOLDER, ABOUT_THE_ASKER].some((kind) => kind.test(query.text)));
  return {
    answers: mayAnswer && odds.forAnyone >= sureEnough(query, features),
    mayAnswer,
    isNear: odds.forAsker >= NEAR_ENOUGH && topic > 1 - NEARLY_ALL,
    isTopic: topic >= NEARLY_ALL,
    teaches: isWrittenForIt || match.defines || odds.forAnyone >= BEYOND_DOUBT,
  };
}
