import { wordKey } from '@chalkpack/core/words/key';

const PARTS: Record<string, string> = { n: 'noun', v: 'verb', a: 'adjective', r: 'adverb' };

/** A sense key gives the part of speech as a number, and 5 is a kind of adjective. */
const NUMBERED_PARTS = ' nvara';

/** Opposite, similar, see also, broader, narrower and verb group. */
const USED_POINTERS = new Set(['!', '&', '^', '@', '~', '$']);

interface Pointer {
  symbol: string;
  target: string;
  /** The place of one word in the target, from 1; 0 for all of it. */
  word: number;
}

/** One meaning, with every word that has it. */
export interface Synset {
  /** The part of speech's letter and WordNet 3.1's offset, such as `n02086723`. */
  id: string;
  part: string;
  words: string[];
  definition: string;
  examples: string[];
  pointers: Pointer[];
}

/** How one word uses one meaning. */
export interface Usage {
  /** Its place among the word's meanings of that part of speech. */
  place: number;
  /** How often it was met in WordNet's sample texts. */
  count: number;
}

/** Reads the lines of WordNet's `data.*` files. */
export function parseSynsets(text: string): Synset[] {
  return text
    .split('\n')
    .filter((line) => /^\d/.test(line))
    .map(parseSynset);
}

/** Reads `index.sense`. The result is keyed by a synset's id followed by a word's key. */
export function parseUsages(text: string): Map<string, Usage> {
  const usages = new Map<string, Usage>();
  for (const [, lemma, part, offset, place, count] of text.matchAll(
    /^(\S+)%(\d)\S* (\d+) (\d+) (\d+)/gm,
  )) {
    const key = wordKey(lemma!.replaceAll('_', ' '));
    const name = `${NUMBERED_PARTS[Number(part)]}${offset}${key}`;
    if (Number(count) >= (usages.get(name)?.count ?? 0)) {
      usages.set(name, { place: Number(place), count: Number(count) });
    }
  }
  return usages;
}

function parseSynset(line: string): Synset {
  const bar = line.indexOf(' | ');
  const fields = line.slice(0, bar).split(' ');
  const letter = fields[2] === 's' ? 'a' : fields[2]!;
  const wordsEnd = 4 + 2 * parseInt(fields[3]!, 16);

  const words: string[] = [];
  for (let at = 4; at < wordsEnd; at += 2) {
    words.push(fields[at]!.replace(/\((a|p|ip)\)$/, '').replaceAll('_', ' '));
  }
  const pointers: Pointer[] = [];
  for (let left = Number(fields[wordsEnd]), at = wordsEnd + 1; left > 0; left--, at += 4) {
    if (!USED_POINTERS.has(fields[at]!)) continue;
    pointers.push({
      symbol: fields[at]!,
      target: fields[at + 2]! + fields[at + 1]!,
      word: parseInt(fields[at + 3]!.slice(2), 16),
    });
  }
  const gloss = parseGloss(line.slice(bar + 3));
  return { id: letter + fields[0], part: PARTS[letter]!, words, pointers, ...gloss };
}

function parseGloss(gloss: string): Pick<Synset, 'definition' | 'examples'> {
  const start = gloss.search(/[;:] *"/);
  const quotes = start < 0 ? [] : [...gloss.slice(start).matchAll(/"([^";][^"]*)"/g)];
  return {
    definition: tidy(start < 0 ? gloss : gloss.slice(0, start)),
    examples: quotes.map(([, quote]) => tidy(quote!)),
  };
}

function tidy(text: string): string {
  return text
    .trim()
    .replace(/`([^`]*?)'(?!\w)/g, '‘$1’')
    .replace(/ ?-- ?/g, '—')
    .replace(/[;:,]$/, '');
}
