import { stemOf } from '../../library/terms';
import { once } from '../../math/once';
import substitutes from './substitutes.json';
import vocabulary from './vocabulary.json';

interface Lexicon {
  /** The class of each word that only holds a sentence together. */
  grammar: Map<string, string>;
  negations: Set<string>;
  /** The class of each term that bears on how far a claim goes, by key. */
  marked: Map<string, string>;
  /** The keys without which what follows them is no longer true. */
  qualifiers: Set<string>;
  numbers: Map<string, string>;
  phrases: Map<string, string>;
  anyPhrase: RegExp;
  /** The keys that may stand in each key's place. */
  substitutes: Map<string, Set<string>>;
  /** Every key that a rewording may bring in, and for how many words it is a substitute. */
  known: Map<string, number>;
  /** "verb", "adjective" or "either" (a noun or a verb), by key. The rest are taken for nouns. */
  parts: Map<string, string>;
  /** Each pair of opposites or siblings, as two keys with a space between. */
  rivals: Set<string>;
  keyOf(word: string): string;
}

export const lexicon: () => Lexicon = once(load);

/** Opposites or siblings, such as "rise" and "fall", or "solid" and "gas". */
export function areRivals(one: string, other: string): boolean {
  return lexicon().rivals.has(`${one} ${other}`);
}

/** Whether a substitute of `one` leads to `other`, or is shared with it. */
export function areCousins(one: string, other: string): boolean {
  const standIns = lexicon().substitutes;
  return [...(standIns.get(one) ?? [])].some(
    (key) => standIns.get(key)?.has(other) || standIns.get(other)?.has(key),
  );
}

function load(): Lexicon {
  const bases = new Map(
    vocabulary.forms.flatMap((line) =>
      line.split(' ').map((form, _at, [base]) => [form, base!] as const),
    ),
  );
  const keyOf = (word: string): string => stemOf(bases.get(word) ?? word);
  const members = (classes: Record<string, string>): [string, string][] =>
    Object.entries(classes).flatMap(([name, words]) =>
      words.split(' ').map((word): [string, string] => [word, name]),
    );
  const marked = new Map(members(vocabulary.marked).map(([word, name]) => [keyOf(word), name]));
  const known = new Map([...marked.keys()].map((key) => [key, 0]));
  const byKey = new Map<string, Set<string>>();
  const lines = substitutes.map((line) => line.split(/:? /));
  const stems = new Map([...new Set(lines.flat())].map((word) => [word, keyOf(word)]));
  for (const line of lines) {
    const keys = line.map((word) => stems.get(word)!);
    byKey.set(keys[0]!, new Set([...(byKey.get(keys[0]!) ?? []), ...keys.slice(1)]));
    keys.forEach((key, at) => known.set(key, (known.get(key) ?? 0) + Math.sign(at)));
  }
  return {
    grammar: new Map(members(vocabulary.grammar)),
    negations: new Set(vocabulary.negations.split(' ')),
    marked,
    qualifiers: new Set(vocabulary.qualifiers.split(' ').map(keyOf)),
    numbers: new Map(Object.entries(vocabulary.numbers)),
    phrases: new Map(Object.entries(vocabulary.phrases)),
    anyPhrase: new RegExp(`\\b(?:${Object.keys(vocabulary.phrases).join('|')})(?!\\w)`, 'gi'),
    substitutes: byKey,
    known,
    parts: new Map(members(vocabulary.parts).map(([word, name]) => [keyOf(word), name])),
    rivals: new Set(
      vocabulary.rivals.flatMap((line) =>
        pairsAcross(line.split(' / ').map((side) => side.split(' ').map(keyOf))),
      ),
    ),
    keyOf,
  };
}

function pairsAcross(sides: string[][]): string[] {
  return sides.flatMap((side) => {
    const others = sides.filter((other) => other !== side).flat();
    return side.flatMap((key) => others.map((other) => `${key} ${other}`));
  });
}
