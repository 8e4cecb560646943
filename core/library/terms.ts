import { stemmer } from 'stemmer';
import { fold } from '../text/fold';

// How text becomes terms. The builder and the app both use this file, so a change here needs a new
// pack format.

/** Words that say nothing of a topic. */
const SMALL = new Set(
  `a an the this that these those it its they them their he him his she her i me my we us our you your
  is are was were be been being am do does did has have had will would shall should can could might must
  of to in on at by for from with as into onto about and or but if so than then there also just very
  what which who whom whose when where why how some any such each both not while whether`.split(
    /\s+/,
  ),
);

/** Things written in several ways, and signs that are asked for by name. */
const REWRITES: [RegExp, string][] = [
  [/\bu\.s\.(?:a\b)?|\busa\b|\bunited states of america\b/g, ' united states '],
  [/\bww ?(?:2|ii)\b|\b(?:second|2nd) world war\b|\bworld war (?:2|ii|two)\b/g, 'world war ww2'],
  [/\bww ?[1i]\b|\b(?:first|1st) world war\b|\bworld war (?:1|i|one)\b/g, 'world war ww1'],
  [/\b(vitamin|letter) ([ai])\b(?! (?:vowel|consonant))/g, '$1 $2$2'],
  [/\bcan'?t\b|\bcannot\b/g, 'can not'],
  [/\b(do|does|did|is|are|was|were|has|have|would|could|should)n'?t\b/g, '$1 not'],
  [/(\d),(?=\d{3})/g, '$1'],
  [/π/g, ' pi '],
  [/%/g, ' percent '],
  [/ß/g, 'ss'],
  [/œ/g, 'oe'],
  [/'s\b|'/g, ''],
];

/** Lower-case words with no accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = REWRITES.reduce(
    (rewritten, [pattern, to]) => rewritten.replace(pattern, to),
    fold(text.replace(/\bUS\b/g, 'USA')),
  );
  return (
    plain
      .replace(/\b(?:[a-z]\.){2,}/g, (initials) => `${initials.replace(/\./g, '')} `)
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export function isSmall(word: string): boolean {
  return SMALL.has(word);
}

/** Porter's stemmer would strip these endings too, and make "capitalism" the same as "capital". */
const DERIVED =
  /^(.{2,}(?:ism|ion|ic|al|er|ent|ant|ous|ness|ful))(?:e?s|l?ed|l?ing)?$|^(.{3,}(?:iv|[ae]nc|at|iz|[ai]bl))(?:e|e?s|ed|ing)?$|^(.{3,}(?:it|l|[ae]nc|log))(?:y|ies|ied|ying)$/;

/** A word without its inflection: "evaporates" and "evaporating" agree, "evaporation" differs. */
export function stemOf(word: string): string {
  if (word.length < 4 || isSmall(word)) return word;
  const [, ...derived] = DERIVED.exec(word) ?? [];
  const regular = word
    .replace(/^(lea|hal|wol|cal|shel|loa|thie)ves$/, '$1f')
    .replace(/^(gas|bus|lens|virus|fetus|sinus|.{2,}[ilmprt]us)es$/, '$1');
  const stem = derived.find(Boolean) ?? (regular.length < 4 ? regular : stemmer(regular));
  // "Using" must not become "us".
  return isSmall(stem) ? `${stem}e` : stem;
}

export function termsOf(text: string): string[] {
  return wordsOf(text).map(stemOf);
}

/** One index token for a whole title or question, so that an exact match is a single look-up. */
export function keyOf(terms: string[]): string {
  const telling = terms.filter((term) => !isSmall(term));
  return `_${[...new Set(telling.length > 0 ? telling : terms)].sort().join('_')}`;
}

/** Joins neighbours that the library also writes as one word, such as "rain forest". */
export function joinCompounds(words: string[], isWord: (joined: string) => boolean): string[] {
  const joined: string[] = [];
  for (let at = 0; at < words.length; at++) {
    const compound = compoundAt(words, at);
    if (compound && isWord(compound)) {
      joined.push(compound);
      at++;
    } else joined.push(words[at]!);
  }
  return joined;
}

export function compoundAt(words: string[], at: number): string | null {
  const pair = words.slice(at, at + 2);
  const canJoin = pair.length === 2 && pair.every((word) => /^\D{3}/.test(word) && !isSmall(word));
  return canJoin ? pair.join('') : null;
}
