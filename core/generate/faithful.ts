import { isTerm, termKeys, type Token } from './tokens';

export type Distortion = 'number' | 'name' | 'strays' | 'negation' | 'overstated' | 'rearranged';

/** One sentence of a passage. */
export interface Source {
  passageId: string;
  tokens: Token[];
  terms: Set<string>;
  /** What its pronouns and its title may stand for. */
  context: Set<string>;
}

/** How `claim` differs in meaning from `source`, as far as its words show. Null when it does not. */
export function distortion(claim: Token[], source: Source): Distortion | null {
  const terms = claim.filter(isTerm);
  const added = terms.filter(({ key }) => !source.terms.has(key));
  const invented = added.filter(({ key, plain }) => !plain && !source.context.has(key));
  if (invented.some(isFigure) || !keepsFormulas(claim, source.tokens)) return 'number';
  if (invented.some(({ kind }) => kind === 'name')) return 'name';
  if (invented.length > 0 || added.length * 2 > terms.length || terms.length === 0) return 'strays';
  if (!keepsNegation(claim, source.tokens)) return 'negation';
  if (dropsHedge(claim, source.tokens)) return 'overstated';
  return isRearranged(claim, source.tokens) || flipsVoice(claim, source.tokens)
    ? 'rearranged'
    : null;
}

function isFigure({ kind }: Token): boolean {
  return kind === 'number' || kind === 'symbol';
}

/** Each sign must stand between the same neighbours as in the source. */
function keepsFormulas(claim: Token[], source: Token[]): boolean {
  const operand = (token: Token | undefined): string | undefined =>
    token && (isFigure(token) || (isTerm(token) && token.key.length <= 2)) ? token.key : undefined;
  const signs = (tokens: Token[]): string[] =>
    tokens.flatMap(({ kind, key }, at) =>
      kind === 'symbol' ? [[operand(tokens[at - 1]), key, operand(tokens[at + 1])].join(' ')] : [],
    );
  const known = signs(source);
  return signs(claim).every((sign) => known.includes(sign));
}

/** The terms that follow a marked word in its clause, and those that do not. */
function scope(
  tokens: Token[],
  isMark: (token: Token) => boolean,
): Record<'inside' | 'outside', Set<string>> {
  const isInside = ({ clause }: Token, at: number): boolean =>
    tokens.slice(0, at).some((earlier) => earlier.clause === clause && isMark(earlier));
  return {
    inside: termKeys(tokens.filter(isInside)),
    outside: termKeys(tokens.filter((token, at) => !isInside(token, at))),
  };
}

function keepsNegation(claim: Token[], source: Token[]): boolean {
  const isNegation = ({ kind }: Token): boolean => kind === 'negation';
  const ours = scope(claim, isNegation);
  const theirs = scope(source, isNegation);
  if (claim.some(isNegation)) {
    if (!source.some(isNegation)) return false;
    const denied = [...ours.inside].filter((key) => termKeys(source).has(key));
    return denied.length === 0 ? theirs.inside.size === 0 : theirs.inside.has(denied[0]!);
  }
  // In "frogs swim, but toads do not", what is denied comes before the "not".
  const trailing = source.filter(
    (token, at) => isNegation(token) && source[at + 1]?.clause !== token.clause,
  );
  const isDenied = ({ key, clause }: Token): boolean =>
    (theirs.inside.has(key) && !theirs.outside.has(key)) ||
    trailing.some((negation) => negation.clause === clause);
  return !source.some((token) => ours.outside.has(token.key) && isDenied(token));
}

function dropsHedge(claim: Token[], source: Token[]): boolean {
  if (claim.some(({ hedge, key }) => hedge || key === 'about' || key === 'can')) return false;
  const { inside, outside } = scope(source, ({ hedge }) => hedge);
  return claim.some(({ key }) => inside.has(key) && !outside.has(key));
}

/** How many tokens match on each side of two places. A sentence's edge counts as one. */
function fit(claim: Token[], at: number, source: Token[], place: number): [number, number] {
  const run = (step: number): number => {
    let length = 0;
    for (
      let offset = step;
      claim[at + offset]?.key === source[place + offset]?.key;
      offset += step
    ) {
      length++;
      if (!claim[at + offset]) break;
    }
    return length;
  };
  return [run(-1), run(1)];
}

/** Whether a term stands where the source has another: "veins carry blood away from the heart". */
function isRearranged(claim: Token[], source: Token[]): boolean {
  const kept = termKeys(claim);
  return claim.some((token, at) => {
    if (!isTerm(token)) return false;
    const fits = source.map((_other, place) => fit(claim, at, source, place));
    const homes = source.flatMap(({ key }, place) => (key === token.key ? [place] : []));
    const homeFit = Math.max(1, ...homes.map((home) => fits[home]![0] + fits[home]![1]));
    return source.some((other, place) => {
      const [left, right] = fits[place]!;
      if (!isTerm(other) || other.key === token.key || left + right <= homeFit) return false;
      if (homes.length > 0) return !homes.some((home) => inOnePhrase(source, home, place));
      return !kept.has(other.key) && (!token.plain || (left > 0 && right > 0));
    });
  });
}

/** Dropping "green" from "green leaves", or reordering a list, moves no fact. */
function inOnePhrase(source: Token[], one: number, other: number): boolean {
  if (isFigure(source[one]!) && isFigure(source[other]!)) return false;
  const between = source.slice(Math.min(one, other) + 1, Math.max(one, other));
  const isListed = ({ clause }: Token): boolean =>
    source.filter((token) => token.clause === clause && isTerm(token)).length <= 2 &&
    clause !== source[Math.min(one, other)]!.clause;
  return between.every(
    (token) => ['and', 'or', 'call'].includes(token.key) || (isTerm(token) && isListed(token)),
  );
}

/** "Earth is orbited by the Sun" keeps the order of "Earth orbits the Sun", and says the opposite. */
function flipsVoice(claim: Token[], source: Token[]): boolean {
  const around = (tokens: Token[], at: number): { passive: boolean; cast: string } => ({
    passive: tokens[at + 1]?.key === 'by',
    cast: `${tokens.slice(0, at).findLast(isTerm)?.key} ${tokens.slice(at + 1).find(isTerm)?.key}`,
  });
  return claim.some((verb, at) =>
    source.some(({ key }, place) => {
      if (key !== verb.key || ![claim[at - 1]?.key, source[place - 1]?.key].includes('is')) {
        return false;
      }
      const [ours, theirs] = [around(claim, at), around(source, place)];
      return ours.passive !== theirs.passive && ours.cast === theirs.cast;
    }),
  );
}
