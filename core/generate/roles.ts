import { isFigure, isTerm, keyLine, termKeys, type Token } from './tokens';

/** Words whose two sides cannot change places. */
const ONE_WAY = ['than', 'into', 'to', 'from', 'of', 'by'];
const EQUATING = ['is', 'call', 'mean'];
const LISTING = ['and', 'or'];
const OWNING = ['its', 'their', 'his', 'her'];
const CONTRASTING = ['and', 'but', 'while', 'whereas'];

/** Whether a claim gives the source's own words other roles, and so says something else. */
export function changesRoles(claim: Token[], source: Token[]): boolean {
  const rules = [
    takesAnothersPlace,
    tradesPlaces,
    isMirrored,
    flipsVoice,
    flipsReason,
    crossesClauses,
    swapsPartners,
  ];
  return rules.some((rule) => rule(claim, source));
}

function placesOf(tokens: Token[], wanted: string): number[] {
  return tokens.flatMap(({ key }, place) => (key === wanted ? [place] : []));
}

/** Where the source has a term, or else the pronouns that may stand for it. */
function homesOf({ key, plain }: Token, source: Token[]): number[] {
  const own = placesOf(source, key);
  if (own.length > 0 || plain) return own;
  return source.flatMap(({ pointer }, place) => (pointer ? [place] : []));
}

function beside(tokens: Token[], at: number, by: number): string | undefined {
  const token = tokens[at + by];
  return token?.clause === tokens[at]!.clause && !CONTRASTING.includes(token.key)
    ? token.key
    : undefined;
}

/** How many tokens match on each side of two places. A clause's edge counts as one. */
function fit(claim: Token[], at: number, source: Token[], place: number): [number, number] {
  const run = (step: number): number => {
    let length = 0;
    for (let by = step; ; by += step, length++) {
      const [ours, theirs] = [beside(claim, at, by), beside(source, place, by)];
      if (ours !== theirs) return length;
      if (ours === undefined) return length + 1;
    }
  };
  return [run(-1), run(1)];
}

/** "Veins carry blood away from the heart", where the source has "arteries". */
function takesAnothersPlace(claim: Token[], source: Token[]): boolean {
  const total = (at: number, place: number): number =>
    fit(claim, at, source, place).reduce((left, right) => left + right);
  return claim.some((token, at) => {
    if (!isTerm(token) || token.key === 'thing') return false;
    const homes = homesOf(token, source);
    // "Its" stands for the owner, and never for the thing owned.
    const mayOwn =
      !OWNING.includes(claim[at - 1]?.key ?? '') && claim.slice(at + 1, at + 2).some(isTerm);
    const homeFit = Math.max(1, ...homes.map((home) => total(at, home)));
    return source.some((other, place) => {
      if (!isTerm(other) || total(at, place) <= homeFit) return false;
      const isBeside = (home: number): boolean =>
        (mayOwn || !OWNING.includes(source[home]!.key)) && inOnePhrase(source, home, place);
      if (homes.some(isBeside)) return false;
      const [left, right] = fit(claim, at, source, place);
      if (token.plain && (left === 0 || right === 0)) return false;
      // A phrase such as "in 1440" may follow any word.
      if (left === 0 && claim[at + 1]?.preposition && claim[at + 1]!.key !== 'of') return false;
      const moved = placesOf(claim, other.key);
      return (
        moved.length < placesOf(source, other.key).length ||
        moved.some((to) => homes.some((home) => total(to, home) > 1)) ||
        (LISTING.includes(claim[at + 1]?.key ?? '') && moved.includes(at + 2))
      );
    });
  });
}

/** Dropping "green" from "green leaves", or an item from a list, moves no fact. */
function inOnePhrase(source: Token[], one: number, other: number): boolean {
  if (isFigure(source[one]!) && isFigure(source[other]!)) return false;
  const [first, ...between] = source.slice(Math.min(one, other), Math.max(one, other));
  const isListed = ({ clause }: Token): boolean =>
    clause !== first!.clause &&
    source.filter((token) => token.clause === clause && isTerm(token)).length <= 2;
  return between.every(
    (token) => [...LISTING, 'call'].includes(token.key) || (isTerm(token) && isListed(token)),
  );
}

/** Two terms exchanged and all else in place. Even a list's order may be the fact. */
function tradesPlaces(claim: Token[], source: Token[]): boolean {
  const shared = (tokens: Token[], others: Token[]): Token[] =>
    tokens.filter(({ key }) => placesOf(others, key).length > 0);
  const [ours, theirs] = [shared(claim, source), shared(source, claim)];
  if (ours.length !== theirs.length || termKeys(ours).size <= 2) return false;
  const moved = ours.filter(({ key }, at) => key !== theirs[at]!.key);
  if (moved.length !== 2 || !moved.every(isTerm)) return false;
  const [from, to] = moved.map((token) => ours.indexOf(token));
  const between = (all: Token[], kept: Token[]): string =>
    keyLine(all.slice(all.indexOf(kept[from!]!) + 1, all.indexOf(kept[to!]!)));
  const gap = between(claim, ours);
  // Common words may turn side by side ("electrons move"), or as a pair that opens the sentence.
  const mayTurn =
    (gap === '' && moved[0]!.clause === moved[1]!.clause) || (from === 0 && LISTING.includes(gap));
  return (
    gap === between(source, theirs) && !(mayTurn && moved.every(({ kind }) => kind === 'word'))
  );
}

/** "Insects eat frogs", where the source has "frogs eat insects". */
function isMirrored(claim: Token[], source: Token[]): boolean {
  const grammarAround = (tokens: Token[], at: number): string =>
    `${tokens[at - 1]?.key === 'is'} ${ONE_WAY.find((key) => key === tokens[at + 1]?.key)}`;

  return claim.some((pivot, at) => {
    const [place, ...repeats] = placesOf(source, pivot.key);
    if (place === undefined || repeats.length > 0) return false;
    const inClause = ({ clause }: Token): boolean => clause === pivot.clause;
    const mayTurn =
      grammarAround(claim, at) !== grammarAround(source, place) ||
      claim.some((token) => inClause(token) && EQUATING.includes(token.key));
    if (isTerm(pivot) ? mayTurn : !ONE_WAY.includes(pivot.key)) return false;

    const cameFrom = (side: number) => (token: Token) =>
      inClause(token) &&
      (isTerm(token) || token.pointer) &&
      !token.plain &&
      homesOf(token, source).some((home) => source[home]!.clause === source[place]!.clause) &&
      homesOf(token, source).every((home) => Math.sign(home - place) === side);
    return claim.slice(0, at).some(cameFrom(1)) && claim.slice(at + 1).some(cameFrom(-1));
  });
}

/** "Earth is orbited by the Sun" keeps the order of "Earth orbits the Sun", and says the opposite. */
function flipsVoice(claim: Token[], source: Token[]): boolean {
  const cast = (tokens: Token[], at: number): string =>
    `${tokens.slice(0, at).findLast(isTerm)?.key} ${tokens.slice(at + 1).find(isTerm)?.key}`;
  const isPassive = (tokens: Token[], at: number): boolean =>
    tokens[at - 1]?.key === 'is' &&
    tokens[at + 1]?.key === 'by' &&
    tokens[at + 2]?.kind !== 'number';
  const isActive = (tokens: Token[], at: number): boolean => tokens[at - 1]?.key !== 'is';
  return claim.some(({ key }, at) =>
    placesOf(source, key).some(
      (place) =>
        ((isPassive(claim, at) && isActive(source, place)) ||
          (isActive(claim, at) && isPassive(source, place))) &&
        cast(claim, at) === cast(source, place),
    ),
  );
}

/** "A because B", where the source has "A, so B". */
function flipsReason(claim: Token[], source: Token[]): boolean {
  const reason = (tokens: Token[]): string[] => {
    const because = tokens.find(({ key }) => key === 'because');
    const so = Math.max(0, ...placesOf(tokens, 'so'));
    return [...termKeys(because ? clauseOf(tokens, because) : tokens.slice(0, so))];
  };
  const [ours, theirs] = [reason(claim), reason(source)];
  return theirs.length > 0 && ours.filter((key) => theirs.includes(key)).length < ours.length / 2;
}

/** "Electrons are positive", from "protons have a positive charge, and electrons a negative charge". */
function crossesClauses(claim: Token[], source: Token[]): boolean {
  return source.some((joint, place) => {
    if (!CONTRASTING.includes(joint.key)) return false;
    const [first, second] = [termKeys(source.slice(0, place)), termKeys(clauseOf(source, joint))];
    if (joint.key === 'and' && ![...second].some((key) => first.has(key))) return false;
    return claim.some(
      (token, at) =>
        second.has(token.key) &&
        !first.has(token.key) &&
        clauseOf(claim.slice(at), token).some(({ key }) => first.has(key) && !second.has(key)),
    );
  });
}

/** "Toward positive and away from negative", where the source pairs them the other way. */
function swapsPartners(claim: Token[], source: Token[]): boolean {
  const known = pairsOf(source);
  const clauseWith = (left: Token, right: Token): number | undefined =>
    known.find(([one, other]) => one.key === left.key && other.key === right.key)?.[0].clause;
  const fresh = pairsOf(claim).filter((pair) => clauseWith(...pair) === undefined);
  return fresh.some(([one, partner]) =>
    fresh.some(([other, its]) => {
      const clauses = [clauseWith(one, its), clauseWith(other, partner)];
      return !clauses.includes(undefined) && clauses[0] !== clauses[1];
    }),
  );
}

/** Each term with the next one in its clause. */
function pairsOf(tokens: Token[]): [Token, Token][] {
  return tokens.filter(isTerm).flatMap<[Token, Token]>((term, at, terms) => {
    const next = terms[at + 1];
    return next?.clause === term.clause ? [[term, next]] : [];
  });
}

function clauseOf(tokens: Token[], member: Token): Token[] {
  return tokens.filter(({ clause }) => clause === member.clause);
}
