import type { GradeBand } from '@chalkpack/schemas/school';
import type { Random, SqlReader } from '../ports';
import { shuffled } from '../random';
import { drawWords, type DrawnWord } from '../words/draw';

export interface Riddle extends DrawnWord {
  /** The word's letters and some spare ones, mixed up. */
  tiles: string[];
}

/** The tiles laid so far, by their place in `tiles`. The first `given` of them were hints. */
export interface Spelling {
  laid: number[];
  given: number;
}

const WORDS_PER_ROUND = 6;
const SPARE_LETTERS = 'aeioudlmnprst';

const LEVELS: Record<GradeBand, { minLength: number; maxLength: number; spare: number }> = {
  'K-2': { minLength: 3, maxLength: 5, spare: 1 },
  '3-5': { minLength: 4, maxLength: 7, spare: 2 },
  '6-8': { minLength: 5, maxLength: 8, spare: 2 },
  '9-12': { minLength: 6, maxLength: 9, spare: 3 },
  college: { minLength: 6, maxLength: 10, spare: 4 },
};

export async function dealRiddles(
  db: SqlReader,
  random: Random,
  band: GradeBand,
): Promise<Riddle[]> {
  const { spare, ...lengths } = LEVELS[band];
  const words = await drawWords(db, random, { band, count: WORDS_PER_ROUND, ...lengths });
  return words.map((drawn) => {
    const letters = [...drawn.word, ...shuffled(random, [...SPARE_LETTERS]).slice(0, spare)].sort();
    // In alphabet order a letter is easy to find, and no shuffle can spell something rude.
    return { ...drawn, tiles: letters.join('').includes(drawn.word) ? letters.reverse() : letters };
  });
}

export function spelled({ tiles }: Riddle, { laid }: Spelling): string {
  return laid.map((place) => tiles[place]).join('');
}

/** Hints give up to half of the word. */
export function hasHint({ word }: Riddle, { given }: Spelling): boolean {
  return given < word.length / 2;
}

/** Keeps the letters that are right so far, and lays the next one. */
export function withHint({ word, tiles }: Riddle, { laid }: Spelling): Spelling {
  const firstWrong = laid.findIndex((place, index) => tiles[place] !== word[index]);
  const kept = firstWrong < 0 ? laid : laid.slice(0, firstWrong);
  const next = tiles.findIndex(
    (tile, place) => tile === word[kept.length] && !kept.includes(place),
  );
  return { laid: [...kept, next], given: kept.length + 1 };
}
