import { wordKey } from '@chalkpack/core/words/key';
import type { Sources } from './sources';
import type { Synset } from './wordnet';

/** The level of a word that no spelling list has: a name, a phrase or a technical term. */
const UNLISTED = 75;

interface SenseUse {
  /** The row in `word_senses`. */
  row: number;
  part: string;
  spelling: string;
  place: number;
  count: number;
  own: boolean;
  sensitive: boolean;
}

export interface Headword {
  /** In the order shown. */
  senses: SenseUse[];
  /** From 0 for the commonest words to about 100; null for a word that is never offered. */
  rarity: number | null;
}

export type Headwords = Map<string, Headword>;

/** The words of a synset that pass the screening. */
export function keptWords({ id, words }: Synset, { screening }: Sources): string[] {
  if (screening.removed.has(id)) return [];
  const removed = screening.removedWords.get(id);
  const kept = screening.sensitive.get(id) ?? words;
  return removed ? kept.filter((word) => !removed.includes(word)) : kept;
}

/** Senses are numbered through WordNet's synsets and then through our own. */
export function gatherHeadwords(sources: Sources): Headwords {
  const { synsets, plain, usages, screening } = sources;
  const headwords: Headwords = new Map();
  const add = (key: string, sense: SenseUse): void => {
    const senses = headwords.get(key)?.senses;
    if (!senses) headwords.set(key, { senses: [sense], rarity: null });
    else if (senses.at(-1)!.row !== sense.row) senses.push(sense);
  };

  plain.forEach(({ word, part }, place) => {
    const row = synsets.length + place;
    add(wordKey(word), { row, part, spelling: word, place, count: 0, own: true, sensitive: false });
  });
  synsets.forEach((synset, row) => {
    const sensitive = screening.sensitive.has(synset.id);
    for (const spelling of keptWords(synset, sources)) {
      const key = wordKey(spelling);
      const { place, count } = usages.get(synset.id + key) ?? { place: 1, count: 0 };
      add(key, { row, part: synset.part, spelling, place, count, own: false, sensitive });
    }
  });

  for (const [key, headword] of headwords) {
    const { senses } = headword;
    if (senses.length > 1) sortSenses(senses);
    if (screening.unoffered.has(key) || senses.every(({ sensitive }) => sensitive)) continue;
    headword.rarity = rarityOf(key, senses, sources);
  }
  return headwords;
}

/** How often WordNet's sample texts use these senses. */
export function timesUsed(senses: SenseUse[]): number {
  return senses.reduce((sum, { count }) => sum + count, 0);
}

export function isName({ spelling }: SenseUse): boolean {
  return spelling !== spelling.toLowerCase();
}

/** Ours first; then the most used part of speech, in WordNet's order, with little-used names last. */
function sortSenses(senses: SenseUse[]): void {
  const weights = new Map<string, number>();
  for (const sense of senses) {
    const weight = sense.count + (isName(sense) ? 0.01 : 0.1);
    weights.set(sense.part, (weights.get(sense.part) ?? 0) + weight);
  }
  const isObscure = (sense: SenseUse): number => Number(sense.count === 0 && isName(sense));
  senses.sort((a, b) =>
    a.own || b.own
      ? Number(b.own) - Number(a.own) || a.place - b.place
      : weights.get(b.part)! - weights.get(a.part)! ||
        a.part.length - b.part.length ||
        a.part.charCodeAt(0) - b.part.charCodeAt(0) ||
        isObscure(a) - isObscure(b) ||
        a.place - b.place,
  );
}

export function rarityOf(key: string, senses: SenseUse[], sources: Sources): number {
  const met = timesUsed(senses) + (sources.schoolCounts.get(key) ?? 0);
  const isEasy = sources.easy.has(key) || senses.some(({ own }) => own);
  const listed = sources.levels.get(key) ?? (met > 2 ? 40 : UNLISTED);
  const level = isEasy ? Math.min(listed, 20) - 10 : listed;
  return Math.max(0, Math.round(50 + 0.65 * level - 4 * Math.log2(1 + met)));
}
