import { languagesIn } from '../library/languages';
import { kindOf, type QuestionKind } from '../library/questionKind';
import { compoundAt, isSmall, joinCompounds, stemOf } from '../library/terms';
import { lookUpStems, splitTerms, type Known } from '../library/vocabulary';
import type { SqlReader } from '../ports';
import { unknownWords } from '../words/speller';
import { respell, type Spelling } from './spelling';

const MOST_TERMS = 20;
const MOST_RESPELLED = 3;

/** The weight of a word that the library has never seen. */
const UNSEEN_WEIGHT = 8;

/** The share of a match that another term earns in place of the one asked for. */
const CREDIT = { otherSpelling: 0.95, kin: 0.7, near: 0.5 };

/** Small words that only frame a question, even one about small words such as "its or it's". */
const FRAME = /^(?:what|when|how|which|do|does|is|are|the|i|you|and|or|in)$/;
const ABOUT_WORDS = /^(?:use|mean|vs|difference|between|one|word|spell)$/;

const FOCUS = /\b(?:which|what(?: is this| are (?:these|such))?|how many) (?:(?:kind|type|sort|form|part) of )?((?:\w+ ?){1,2})/g;

export interface QueryTerm extends Pick<Known, 'term' | 'weight' | 'lessons' | 'articles'> {
  /** Terms to search for: this one, and any other that a misspelling may have meant. */
  spellings: string[];
  /** Every term that matches it, with the share of a match that each earns. */
  credits: Map<string, number>;
  /** Whether it comes straight after the term before, with no small word between. */
  follows: boolean;
  /** Names the sort of thing that is asked for, as "gland" does in "which gland…". */
  isFocus: boolean;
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
  /** All its terms, small ones too. */
  wording: Set<string>;
  languages: string[];
}

function creditsFor({ term, kin, near }: Known, spellings: string[]): Map<string, number> {
  return new Map([
    ...splitTerms(near).map((other) => [other, CREDIT.near] as const),
    ...splitTerms(kin).map((other) => [other, CREDIT.kin] as const),
    ...spellings.map((other) => [other, CREDIT.otherSpelling] as const),
    [term, 1],
  ]);
}

function unseen(word: string): Known {
  const stem = stemOf(word);
  return { stem, term: stem, word, weight: UNSEEN_WEIGHT, lessons: 0, articles: 0, kin: '', near: '' };
}

/** The misspelt words, each with what it may have meant. */
async function findMisspelt(db: SqlReader, words: string[], vocabulary: Map<string, Known>): Promise<Map<string, Spelling[]>> {
  const doubtful = [...new Set(words)].filter((word) => {
    const { lessons = 0, articles = 0 } = vocabulary.get(stemOf(word)) ?? {};
    return lessons === 0 && articles < 3 && /^[a-z]{3,}$/.test(word) && !isSmall(word);
  });
  const misspelt = doubtful.length > 0 ? await unknownWords(db, doubtful) : [];
  const spellings = await Promise.all(misspelt.slice(0, MOST_RESPELLED).map((word) => respell(db, word)));
  return new Map(misspelt.map((word, at) => [word, spellings[at] ?? []]));
}

/** `wording` is a question's `plainWording`. */
export async function understand(db: SqlReader, wording: string): Promise<Query> {
  const split = splitTerms(wording);
  const compounds = split.flatMap((_, at) => compoundAt(split, at) ?? []);
  const vocabulary = await lookUpStems(db, [...split, ...compounds].map(stemOf));
  const typed = joinCompounds(split, (joined) => {
    const known = vocabulary.get(stemOf(joined));
    return !!known?.lessons && known.word.replace(/s$/, '') === joined.replace(/s$/, '');
  });
  const misspelt = await findMisspelt(db, typed, vocabulary);
  const words = typed.map((word) => misspelt.get(word)?.[0]?.word ?? word);
  const text = words.join(' ');

  const isAboutSmallWords = words.every((word) => isSmall(word) || ABOUT_WORDS.test(word)) && /\b(?:vs|or|and|use)\b/.test(text);
  const tells = (word: string): boolean => (isAboutSmallWords ? !FRAME.test(word) : !isSmall(word)) && word !== 'vs';
  const focus = [...text.matchAll(FOCUS)].map(([, phrase]) => phrase!.trim().split(' ')).filter(([first]) => !isSmall(first!)).flat();

  const terms = new Map<string, QueryTerm>();
  words.forEach((word, at) => {
    const guesses = misspelt.get(typed[at]!);
    const known = guesses?.[0]?.known ?? vocabulary.get(stemOf(word)) ?? unseen(word);
    if (!tells(word) || terms.has(known.term)) return;
    const spellings = [...new Set([known.term, ...(guesses ?? []).flatMap((guess) => (isSmall(guess.word) ? [] : guess.known!.term))])];
    terms.set(known.term, {
      term: known.term,
      weight: known.weight,
      lessons: known.lessons,
      articles: known.articles,
      spellings,
      credits: creditsFor(known, spellings),
      follows: at > 0 && tells(words[at - 1]!),
      isFocus: focus.includes(word),
      isNonsense: guesses?.length === 0,
      slips: guesses?.[0]?.cost ?? 0,
    });
  });

  const heaviest = [...terms.values()].sort((a, b) => b.weight - a.weight).slice(0, MOST_TERMS);
  return {
    text,
    kind: kindOf(words),
    languages: languagesIn(words),
    terms: [...terms.values()].filter((term) => heaviest.includes(term)),
    wording: new Set([...terms.keys(), ...words.filter(isSmall)]),
  };
}
