import type { SqlValue } from '@chalkpack/core/ports';
import { LIST_MARK } from '@chalkpack/core/words/entry';
import { wordKey } from '@chalkpack/core/words/key';
import type { Builder } from '../sqlite';
import { keptWords, type Headwords } from './headwords';
import type { Sources } from './sources';
import { writeTable } from './table';
import type { Synset } from './wordnet';

const MOST_EXAMPLES = 3;
const MOST_RELATED = 10;

/** Every meaning once, with the words that the thesaurus shows for it. */
export function writeSenses(db: Builder, headwords: Headwords, sources: Sources): void {
  const { synsets, plain, screening } = sources;
  const rarity = (word: string): number | null => headwords.get(wordKey(word))?.rarity ?? null;
  const isOffered = (word: string): boolean => rarity(word) !== null;
  const list = (words: string[]): string => [...new Set(words)].join(LIST_MARK);
  const removedExamples = new Set(screening.removedExamples.map(({ id, text }) => id + text));

  const links = new Map(
    synsets.map((synset) => {
      const words = screening.sensitive.has(synset.id) ? [] : keptWords(synset, sources);
      const offered = words.flatMap((word) => {
        const rank = rarity(word);
        return rank === null ? [] : { word, rank };
      });
      return [synset.id, { synset, offered }];
    }),
  );

  const opposites = ({ pointers }: Synset): string[] =>
    pointers.flatMap(({ symbol, target, word }) => {
      const link = symbol === '!' ? links.get(target) : undefined;
      const opposite = link?.offered.find((one) => one.word === link.synset.words[word - 1]);
      return opposite?.word ?? [];
    });

  // Every word of a similar adjective is close, but of other synsets only the first is a safe link.
  const related = ({ pointers, words }: Synset): string[] =>
    pointers
      .filter(({ symbol }) => symbol !== '!')
      .flatMap(
        ({ symbol, target }) => links.get(target)?.offered.slice(0, symbol === '&' ? 3 : 1) ?? [],
      )
      .filter(({ word }) => !words.includes(word))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, MOST_RELATED)
      .map(({ word }) => word);

  const rows: SqlValue[][] = [];
  synsets.forEach((synset, row) => {
    const { id, part, definition, examples } = synset;
    const kept = keptWords(synset, sources);
    if (kept.length === 0) return;
    const offered = links.get(id)!.offered.map(({ word }) => word);
    const bare = screening.sensitive.has(id);
    const dropped = synset.words.filter((word) => !kept.includes(word));
    const shown = examples.filter(
      (text) => !removedExamples.has(id + text) && !dropped.some((word) => text.includes(word)),
    );
    rows.push([
      row,
      0,
      part,
      screening.reworded.get(id) ?? definition,
      bare ? '' : list(shown.slice(0, MOST_EXAMPLES)),
      list(offered),
      list(kept.filter((word) => !offered.includes(word))),
      bare ? '' : list(opposites(synset)),
      bare ? '' : list(related(synset)),
    ]);
  });
  plain.forEach((sense, place) => {
    rows.push([
      synsets.length + place,
      1,
      sense.part,
      sense.definition,
      sense.example,
      list([sense.word, ...sense.synonyms.filter(isOffered)]),
      '',
      list(sense.opposites.filter(isOffered)),
      '',
    ]);
  });
  writeTable(
    db,
    'word_senses',
    '(id INTEGER PRIMARY KEY, own, part, definition, examples, words, unoffered, opposites, related)',
    rows,
  );
}

/** The first of our own meanings for each word, where it does not give the word away. */
export function writeGameWords(db: Builder, headwords: Headwords, sources: Sources): void {
  const rows = sources.plain.flatMap(({ word, definition, band }, place) => {
    const row = sources.synsets.length + place;
    const headword = headwords.get(word);
    const fits =
      band !== null &&
      /^[a-z]+$/.test(word) &&
      headword?.senses[0]?.row === row &&
      headword.rarity !== null &&
      !definition.toLowerCase().includes(word);
    return fits ? [[row, band, word]] : [];
  });
  writeTable(db, 'word_games', '(sense INTEGER PRIMARY KEY, band, word)', rows);
}
