import { changesRelation } from './relations';
import { changesRoles } from './roles';
import { areClose, isFigure, isTerm, keyLine, termKeys, type Token } from './tokens';

export type Distortion = 'number' | 'name' | 'strays' | 'negation' | 'overstated' | 'rearranged';

const CONDITIONS = ['if', 'when', 'whenever', 'where', 'unless', 'until'];

/** One sentence of a passage. */
export interface Source {
  passageId: string;
  text: string;
  tokens: Token[];
  terms: Set<string>;
  /** The terms of its title. */
  topic: string[];
  /** What its pronouns may stand for. */
  earlier: string[];
}

/** How `worded` differs in meaning from `source`, as far as its words show. Null when it does not. */
export function distortion(worded: Token[], source: Source): Distortion | null {
  const claim = inSourceWords(worded, source);
  if (keyLine(claim) === keyLine(source.tokens)) return null;
  const terms = claim.filter(isTerm);
  const added = terms.filter(({ key }) => !source.terms.has(key));
  const context = contextFor(claim, source);
  const invented = added.filter(
    ({ key, plain, hedge }) => !plain && !hedge && !context.includes(key),
  );
  if (invented.some(isFigure) || !keepsFormulas(claim, source.tokens)) return 'number';
  if (cutsUnit(claim, source.tokens)) return 'number';
  if (invented.some(({ kind }) => kind === 'name')) return 'name';
  if (invented.length > 0 || added.length * 2 > terms.length || terms.length === 0) return 'strays';
  if (!keepsNegation(claim, source.tokens)) return 'negation';
  if (overstates(claim, source.tokens) || dropsCondition(claim, source.tokens)) return 'overstated';
  return changesRoles(claim, source.tokens) || changesRelation(claim, source.tokens)
    ? 'rearranged'
    : null;
}

/** An earlier sentence's term can come in only for a pronoun that the claim has spelled out. */
function contextFor(claim: Token[], { tokens, topic, earlier }: Source): string[] {
  const count = (line: Token[], { key }: Token): number =>
    line.filter((token) => token.key === key).length;
  const spellsOut = tokens.some(
    (token) => token.pointer && count(claim, token) < count(tokens, token),
  );
  return spellsOut ? [...topic, ...earlier] : topic;
}

/** Reads a new word as the close word that it replaced, if both stand beside the same term. */
function inSourceWords(claim: Token[], { tokens, terms }: Source): Token[] {
  const said = termKeys(claim);
  const neighbours = (line: Token[], at: number): string[] =>
    [line.slice(0, at).findLast(isTerm), line.slice(at + 1).find(isTerm)].flatMap(
      (token) => token?.key ?? [],
    );
  return claim.map((token, at) => {
    if (token.kind !== 'word' || terms.has(token.key)) return token;
    const replaced = tokens.find(
      (other, place) =>
        other.kind === 'word' &&
        !said.has(other.key) &&
        areClose(token, other) &&
        neighbours(tokens, place).some((key) => neighbours(claim, at).includes(key)),
    );
    return replaced ? { ...replaced, clause: token.clause } : token;
  });
}

/** A formula must be whole: a part of one is another formula. */
function keepsFormulas(claim: Token[], source: Token[]): boolean {
  const formulas = (tokens: Token[]): string[] => {
    const isSign = (at: number): boolean => tokens[at]?.kind === 'symbol';
    const runs: Token[][] = [];
    tokens.forEach((token, at) => {
      const last = tokens[at - 1];
      const isJoined = last?.clause === token.clause && isTerm(last) && isTerm(token);
      if (isJoined && (isSign(at) || (isSign(at - 1) && last.key !== '%')))
        runs.at(-1)!.push(token);
      else runs.push([token]);
    });
    return runs.filter((run) => run.some(({ kind }) => kind === 'symbol')).map(keyLine);
  };
  const known = formulas(source);
  return formulas(claim).every((formula) => known.includes(formula));
}

/** "24 centimeters", where the source has "24 cubic centimeters". */
function cutsUnit(claim: Token[], source: Token[]): boolean {
  const line = ` ${keyLine(claim)} `;
  return source.some((number, at) => {
    const [part, unit] = source.slice(at + 1, at + 3).filter(({ kind }) => kind === 'word');
    if (number.kind !== 'number' || !part || !unit) return false;
    return line.includes(` ${number.key} ${unit.key} `) && !line.includes(` ${part.key} `);
  });
}

/** "Ice melts", where the source has "ice melts when it is heated". */
function dropsCondition(claim: Token[], source: Token[]): boolean {
  const said = new Set(claim.map(({ key }) => key));
  const saysAny = (keys: Iterable<string>): boolean => [...keys].some((key) => said.has(key));
  return source.some((mark, start) => {
    if (!CONDITIONS.includes(mark.key)) return false;
    const { inside, outside } = scope(source, (token) => token === mark);
    const condition = [...inside].filter((key) => !outside.has(key));
    // In "a force that slows things when they rub", the condition limits only what follows "that".
    const that = source.slice(0, start).findLastIndex(({ key }) => key === 'that');
    return (
      !saysAny(condition.length > 0 ? condition : CONDITIONS) &&
      saysAny(termKeys(source.slice(that + 1)))
    );
  });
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

/** How many of the source's marked words stand just before a term that the claim repeats. */
function marksOwed(claim: Token[], source: Token[], isMark: (token: Token) => boolean): number {
  const said = termKeys(claim);
  const marked = source.flatMap(
    (token, at) => (isMark(token) && source.slice(at + 1).find(isTerm)) || [],
  );
  return [...termKeys(marked)].filter((key) => said.has(key)).length;
}

function keepsNegation(claim: Token[], source: Token[]): boolean {
  const isNegation = ({ kind }: Token): boolean => kind === 'negation';
  const ours = scope(claim, isNegation);
  const theirs = scope(source, isNegation);
  if (claim.some(isNegation)) {
    if (!source.some(isNegation)) return false;
    if (claim.filter(isNegation).length < marksOwed(claim, source, isNegation)) return false;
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

function overstates(claim: Token[], source: Token[]): boolean {
  const said = termKeys(claim);
  const hedges = claim.filter(({ hedge, key }) => hedge || key === 'about' || key === 'can');
  const isHedged = hedges.length > 0;
  if (isHedged && hedges.length < marksOwed(claim, source, ({ hedge }) => hedge)) return true;
  const { inside, outside } = scope(
    source,
    ({ hedge, governor, key }) => (hedge && !isHedged) || (governor && !said.has(key)),
  );
  return [...said].some((key) => inside.has(key) && !outside.has(key));
}
