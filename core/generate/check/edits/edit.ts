import type { Comparison } from '../comparison';
import type { Token } from '../token';

/** One difference between a claim and its source, as the names of its traits. The first is its kind. */
export type Edit = string[];

type Trait = string | number | boolean | undefined;

/** A trait that is false or undefined is left out, and a list gives one for each item. */
export function edit(kind: string, traits: Record<string, Trait | Trait[]>): Edit {
  const names = Object.entries(traits).flatMap(([name, values]) =>
    [values]
      .flat()
      .filter((value) => value !== false && value !== undefined)
      .map((value) => `${kind}.${name}=${value}`),
  );
  return [kind, ...new Set(names)];
}

/** Joins values into one, so that each mix of them gets a weight of its own. */
export function mix(...values: Trait[]): string {
  return values.map((value) => (typeof value === 'boolean' ? Number(value) : value)).join('/');
}

export function upTo(most: number, count: number): number {
  return Math.min(most, Math.round(count));
}

export function lookOf(token: Token | undefined): string {
  if (!token) return 'none';
  return token.tag === 'word'
    ? token.part!
    : token.tag === 'general'
      ? `general ${token.part}`
      : token.tag;
}

/** What became of the source's term at `place`, as seen from the claim's at `at`. */
export function fateOf(
  { claim, source, uses, keys }: Comparison,
  place: number,
  at: number,
): string {
  if (!source[place]) return 'none';
  const user = claim[uses.get(place) ?? -1];
  if (!user) return keys.includes(source[place].key) ? 'said' : 'unsaid';
  if (user.clause === claim[at]?.clause) return 'in clause';
  return user.sentence === claim[at]?.sentence ? 'in sentence' : 'moved';
}
