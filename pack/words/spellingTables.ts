import { wordKey } from '@chalkpack/core/words/key';
import { soundKeys } from '@chalkpack/core/words/speller';
import type { Builder } from '../sqlite';
import type { Forms } from './forms';
import { isName, type Headwords } from './headwords';
import { regularForms } from './inflect';
import type { Sources } from './sources';
import { writeTable } from './table';

/** Rarer words are suggested only for a slip of one letter, never by their sound. */
const RAREST_BY_SOUND = 90;

/** The tables that find a word: by its key, by a form, by its sound and by its letters. */
export function writeSpellings(
  db: Builder,
  headwords: Headwords,
  forms: Forms,
  sources: Sources,
): void {
  writeTable(
    db,
    'words',
    '(key TEXT PRIMARY KEY, spelling, rarity, senses) WITHOUT ROWID',
    [...headwords.keys()].sort().map((key) => {
      const { senses, rarity } = headwords.get(key)!;
      const { spelling } = senses[0]!;
      return [
        key,
        spelling === key ? null : spelling,
        rarity,
        `[${senses.map(({ row }) => row).join()}]`,
      ];
    }),
  );
  writeTable(
    db,
    'word_forms',
    '(form TEXT, place, base, leads, rarity, PRIMARY KEY (form, place)) WITHOUT ROWID',
    [...forms].flatMap(([form, bases]) =>
      bases.map(({ key, leads, rarity }, place) => [form, place, key, Number(leads), rarity]),
    ),
  );

  const offered = [...offeredWords(headwords, forms)];
  writeTable(
    db,
    'word_sounds',
    '(sound TEXT, key TEXT, rarity, PRIMARY KEY (sound, key)) WITHOUT ROWID',
    offered
      .filter(([, rarity]) => rarity <= RAREST_BY_SOUND)
      .flatMap(([key, rarity]) => soundKeys(key).map((sound) => [sound, key, rarity])),
  );
  writeTable(
    db,
    'word_puzzles',
    '(size INTEGER, word TEXT, rarity, PRIMARY KEY (size, word)) WITHOUT ROWID',
    offered
      .filter(([key]) => sources.levels.has(key) && /^(?=.*[aeiouy])[a-z]+$/.test(key))
      .filter(([key]) => forms.has(key) || !headwords.get(key)!.senses.every(isName))
      .map(([key, rarity]) => [key.length, key, rarity]),
  );
  writeTable(db, 'words_undefined', '(key TEXT PRIMARY KEY, withheld) WITHOUT ROWID', [
    ...undefinedWords(headwords, forms, sources),
  ]);
}

function offeredWords(headwords: Headwords, forms: Forms): Map<string, number> {
  const rarities = new Map<string, number>();
  const offer = (key: string, rarity: number | null): void => {
    if (rarity !== null) rarities.set(key, Math.min(rarity, rarities.get(key) ?? rarity));
  };
  for (const [key, { rarity }] of headwords) offer(key, rarity);
  for (const [form, bases] of forms) for (const { rarity } of bases) offer(form, rarity);
  return rarities;
}

/** Real words with no entry, so that none is taken for a misspelling. 1 marks those screened out. */
function undefinedWords(headwords: Headwords, forms: Forms, sources: Sources): Map<string, number> {
  const { levels, synsets, screening } = sources;
  const words = new Map<string, number>();
  const note = (key: string, withheld: number): void => {
    if (!headwords.has(key) && !forms.has(key)) words.set(key, withheld);
  };
  for (const key of levels.keys()) note(key, 0);
  for (const key of screening.unoffered) note(key, 1);
  for (const { id, part, words: all } of synsets) {
    if (
      ![screening.removed, screening.sensitive, screening.removedWords].some((ids) => ids.has(id))
    )
      continue;
    for (const key of all.map(wordKey).filter((one) => !headwords.has(one))) {
      for (const form of [key, ...regularForms(key, part)]) note(form, 1);
    }
  }
  return words;
}
