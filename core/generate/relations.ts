import { areOpposite, isTerm, termKeys, type Token } from './tokens';

/** Whether a claim ties the source's terms together with a small word that says something else. */
export function changesRelation(claim: Token[], source: Token[]): boolean {
  return claim.some(
    (_token, at) => isReversed(claim, at, source) || hasAnotherObject(claim, at, source),
  );
}

/** "Ruled for it", where the source has "ruled against it". */
function isReversed(claim: Token[], at: number, source: Token[]): boolean {
  const word = claim[at]!;
  if (!source.some((other) => areOpposite(word, other))) return false;
  const sameObject = source.filter((_other, place) => sharesObject(claim, at, source, place));
  const sameLead = source.filter((_other, place) => leadOf(source, place) === leadOf(claim, at));
  const isRival = (other: Token): boolean => other.key === word.key || areOpposite(word, other);
  const rivals = (sameObject.some(isRival) ? sameObject : sameLead).filter(isRival);
  return rivals.length > 0 && rivals.every(({ key }) => key !== word.key);
}

/** "Moves electrons onto your hair", where the source has "moves electrons onto the balloon". */
function hasAnotherObject(claim: Token[], at: number, source: Token[]): boolean {
  const { key, preposition } = claim[at]!;
  const lead = leadOf(claim, at);
  if (!preposition || !lead || objectOf(claim, at).size === 0) return false;
  const places = [...source.keys()].filter(
    (place) =>
      source[place]!.key === key &&
      leadOf(source, place) === lead &&
      objectOf(source, place).size > 0,
  );
  return places.length > 0 && !places.some((place) => sharesObject(claim, at, source, place));
}

/** The term before a word, in its clause. */
function leadOf(tokens: Token[], at: number): string | undefined {
  const lead = tokens.slice(0, at).findLast(isTerm);
  return lead?.clause === tokens[at]!.clause ? lead.key : undefined;
}

/** The terms after a word, up to the next preposition or the end of its clause. */
function objectOf(tokens: Token[], at: number): Set<string> {
  const rest = tokens.slice(at + 1).filter(({ clause }) => clause === tokens[at]!.clause);
  const end = rest.findIndex(({ preposition }) => preposition);
  return termKeys(end < 0 ? rest : rest.slice(0, end));
}

function sharesObject(claim: Token[], at: number, source: Token[], place: number): boolean {
  const [ours, theirs] = [objectOf(claim, at), objectOf(source, place)];
  return [...ours].some((key) => theirs.has(key));
}
