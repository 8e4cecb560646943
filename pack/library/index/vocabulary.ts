import { isSmall } from '@chalkpack/core/library/terms';
import { slipCost } from '@chalkpack/core/words/slips';
import { soundKeys } from '@chalkpack/core/words/speller';
import { stemmer } from 'stemmer';
import type { Lexicon } from './lexicon';
import type { Relations } from './relations';
import { NEAR } from './synonyms';
import type { Tally } from './tally';

const MOST_RELATED = 8;

export interface Usage {
  /** How often each word is written. */
  words: Tally;
  /** How many passages hold each term. */
  lessons: Tally;
  articles: Tally;
}

export interface VocabularyRow {
  stem: string;
  term: string;
  word: string;
  sound: string | null;
  kin: string;
  near: string;
}

function groupsBy(words: string[], keyOf: (word: string) => string): string[][] {
  const groups = new Map<string, string[]>();
  for (const word of words) {
    const key = keyOf(word);
    groups.set(key, [...(groups.get(key) ?? []), word]);
  }
  return [...groups.values()].filter((group) => group.length > 1);
}

/** Long words that are easily written for each other, such as "complimentary" and "complementary". */
function soundAlikes(words: string[]): string[][] {
  return groupsBy(
    words.filter((word) => word.length > 6),
    (word) => soundKeys(word)[0]!,
  )
    .flatMap((group) =>
      group.flatMap((word, at) => group.slice(0, at).map((other) => [word, other])),
    )
    .filter(([word, other]) => slipCost(word!, other!) <= word!.length / 6);
}

/** Words that Porter's stemmer takes for one, and adjectives with their "-er" and "-est". */
function families(words: string[]): string[][] {
  const known = new Set(words);
  const degrees = words
    .filter((word) => word.endsWith('est') && known.has(word.replace(/st$/, 'r')))
    .map((word) => [
      word,
      word.replace(/st$/, 'r'),
      word.replace(/iest$/, 'y').replace(/(?:([gtn])\1)?est$/, '$1'),
    ]);
  return [...groupsBy(words, stemmer), ...degrees];
}

/** A row for every stem in the library, and for every other that is tied to one of those. */
export function vocabularyRows(
  usage: Usage,
  lexicon: Lexicon,
  relations: Relations,
): VocabularyRow[] {
  // Outside text has slips of its own, which must not pass for words.
  const isEstablished = (term: string): boolean =>
    usage.lessons.has(term) || usage.articles.of(term) > 2;
  const written = [...usage.words].sort(([, a], [, b]) => b - a).map(([word]) => word);
  const spellings = new Map<string, string>();
  const addSpelling = (word: string): void => {
    if (!spellings.has(lexicon.stemOf(word))) spellings.set(lexicon.stemOf(word), word);
  };
  written.forEach(addSpelling);
  for (const { word, term } of lexicon.aliases.values()) if (isEstablished(term)) addSpelling(word);

  const tie = (groups: string[][]): ((term: string) => string) => {
    const ties = new Map<string, Set<string>>();
    for (const group of groups.map((words) => words.filter((word) => !isSmall(word)))) {
      const targets = group.map(lexicon.termOf).filter(isEstablished);
      for (const word of group) {
        const term = lexicon.termOf(word);
        const others = targets.filter((target) => target !== term);
        if (others.length === 0) continue;
        addSpelling(word);
        ties.set(term, new Set([...(ties.get(term) ?? []), ...others]));
      }
    }
    return (term) => [...(ties.get(term) ?? [])].slice(0, MOST_RELATED).join(' ');
  };
  const kinOf = tie([
    ...families(written.filter((word) => isEstablished(lexicon.termOf(word)))),
    ...relations.kin,
  ]);
  const nearOf = tie([
    ...NEAR,
    ...soundAlikes(written.filter((word) => usage.lessons.has(lexicon.termOf(word)))),
    ...relations.near,
  ]);

  return [...spellings].map(([stem, word]) => {
    const term = lexicon.termOf(word);
    const sound = usage.lessons.has(term) && /^[a-z]{4,}$/.test(word) ? soundKeys(word)[0]! : null;
    return { stem, term, word, sound, kin: kinOf(term), near: nearOf(term) };
  });
}
