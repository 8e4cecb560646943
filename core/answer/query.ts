import { withoutFrame } from '../library/frame';
import { languagesIn } from '../library/languages';
import { kindOf, type QuestionKind } from '../library/questionKind';
import { compoundAt, isSmall, joinCompounds, keyOf, stemOf } from '../library/terms';
import { lookUpStems, splitTerms, type Known } from '../library/vocabulary';
import type { SqlReader } from '../ports';
import { membersOf } from './sorts';
import { soundAlikes } from './soundAlikes';
import { findMisspelt, type Spelling } from './spelling';

const MOST_TERMS = 20;

/** "What is…" with this many terms gives a definition, and does not ask for one. */
const DESCRIPTION = 5;

/** What is assumed of a word that the library has never seen. */
const UNSEEN = { weight: 8, topical: 0.3, proper: 0, lessons: 0, articles: 0, kin: '', near: '' };

/** The share of a match that another term earns in place of the one asked for. */
const CREDIT = { otherSpelling: 0.95, kin: 0.7, member: 0.95, near: 0.55 };

/** Small words that only frame a question, even one about small words such as "its or it's". */
const FRAMING = /^(?:what|when|how|which|do|does|is|are|the|i|you|and|or|in)$/;
const ABOUT_WORDS = /^(?:use|one|word|spell)$/;

const FOCUS =
  /\b(?:which|what(?: (?:is|was) (?:this|such an?)| (?:are|were) (?:these|such))?|how many) (?:(?:kind|type|sort|form|part) of )?(\w+)(?: (\w+))?/g;

export interface QueryTerm extends Known {
  /** Terms to search for: this one, and any other that a misspelling may have meant. */
  spellings: string[];
  /** Every term that matches it, with the share of a match that each earns. */
  credits: Map<string, number>;
  /** Whether it comes straight after the term before, with no small word between. */
  follows: boolean;
  /** Names the sort of thing that is asked for, as "gland" does in "which gland…". */
  isFocus: boolean;
  /** For a focus, the things of that sort that the question does not name. */
  members: string[];
  /** Neither a real word nor close to one in the library. */
  isNonsense: boolean;
  /** About how many slips were corrected. */
  slips: number;
}

/** A question as the library understands it. */
export interface Query {
  /** Its plain wording, with spelling corrected. */
  text: string;
  kind: QuestionKind;
  /** The terms that tell its topic, in order. */
  terms: QueryTerm[];
  /** The `keyOf` those terms. */
  key: string;
  /** All its terms, small ones too. */
  wording: Set<string>;
  /** Its terms, and those from the same roots. */
  given: Set<string>;
  /** Whether it describes something in order to ask its name. */
  describes: boolean;
  languages: string[];
}

function toTerm(
  known: Known,
  guesses: Spelling[] | undefined,
  members: string[],
): Omit<QueryTerm, 'follows' | 'isFocus'> {
  const spellings = [
    ...new Set([known.term, ...(guesses ?? []).flatMap((guess) => guess.known?.term ?? [])]),
  ];
  const credits = new Map([
    ...splitTerms(known.near).map((other) => [other, CREDIT.near] as const),
    ...members.map((other) => [other, CREDIT.member] as const),
    ...splitTerms(known.kin).map((other) => [other, CREDIT.kin] as const),
    ...spellings.map((other) => [other, other === known.term ? 1 : CREDIT.otherSpelling] as const),
  ]);
  return {
    ...known,
    spellings,
    credits,
    members,
    isNonsense: guesses?.length === 0,
    slips: guesses?.[0]?.cost ?? 0,
  };
}

/** `wording` is a question's `plainWording`. */
export async function understand(db: SqlReader, wording: string): Promise<Query> {
  const split = splitTerms(wording);
  const compounds = split.flatMap((_, at) => compoundAt(split, at) ?? []);
  const vocabulary = await lookUpStems(
    db,
    [...split, ...compounds, ...split.flatMap(soundAlikes)].map(stemOf),
  );
  const typed = joinCompounds(split, (joined) => {
    const known = vocabulary.get(stemOf(joined));
    return !!known?.lessons && known.word.replace(/s$/, '') === joined.replace(/s$/, '');
  });
  const misspelt = await findMisspelt(
    db,
    withoutFrame(typed).filter((word) => !isSmall(word)),
    vocabulary,
  );
  const corrected = typed.map((word) => misspelt.get(word)?.[0]?.word ?? word);
  const text = corrected.join(' ');
  const words = withoutFrame(corrected);
  const kind = kindOf(corrected);

  const isAboutSmallWords =
    words.every((word) => isSmall(word) || ABOUT_WORDS.test(word)) &&
    /\b(?:vs|or|and|use)\b/.test(text);
  const tells = (word: string): boolean =>
    !(isAboutSmallWords ? FRAMING.test(word) : isSmall(word));
  const focus = [...text.matchAll(FOCUS)].flatMap(([, first, second]) =>
    isSmall(first!) ? [] : [first, second],
  );

  const terms = new Map<string, QueryTerm>();
  for (const [at, word] of words.entries()) {
    const guesses = misspelt.get(typed[corrected.indexOf(word)]!);
    const stem = stemOf(word);
    const known = guesses?.[0]?.known ?? vocabulary.get(stem) ?? { ...UNSEEN, stem, term: stem };
    if (!tells(word) || terms.has(known.term)) continue;
    const follows = at > 0 && tells(words[at - 1]!);
    const isFocus = focus.includes(word);
    const members = (isFocus && kind !== 'amount' ? membersOf(word) : []).filter(
      (member) => !words.some((other) => stemOf(other) === member),
    );
    terms.set(known.term, { ...toTerm({ ...known, word }, guesses, members), follows, isFocus });
  }

  const heaviest = [...terms.values()].sort((a, b) => b.weight - a.weight).slice(0, MOST_TERMS);
  return {
    text,
    kind,
    terms: [...terms.values()].filter((term) => heaviest.includes(term)),
    key: keyOf(heaviest.map(({ term }) => term)),
    wording: new Set([...terms.keys(), ...words.filter(isSmall)]),
    given: new Set(heaviest.flatMap(({ spellings, kin }) => [...spellings, ...splitTerms(kin)])),
    describes:
      kind === 'name' ||
      kind === 'who' ||
      ((kind === 'define' || kind === 'other') && terms.size >= DESCRIPTION),
    languages: languagesIn(corrected),
  };
}
