import type { AngleMode } from '../../angle';
import { isWhole } from '../../evaluate/rational';
import { literalOf } from '../../literal';
import { isBinary, isUnary, type Expr } from '../../tree';
import { childrenOf, hasVariable, partsOf, replacePart } from '../../walk';
import { lowestTerms, type Rewrite } from './rewrite';
import { rewritesFor } from './rules';

/** The whole expression after one rewrite. */
export interface ArithmeticStep {
  readonly reason: string;
  readonly expr: Expr;
  readonly changed: Expr;
}

interface Place {
  readonly part: Expr;
  readonly parent: Expr | null;
  /** How many brackets, bars or function calls it is inside. */
  readonly depth: number;
  readonly inBrackets: boolean;
}

interface Move extends Place {
  readonly rewrites: readonly Rewrite[];
}

const VERBS: Partial<Record<string, string>> = {
  '+': 'add',
  '-': 'subtract',
  '*': 'multiply',
  '/': 'divide',
  '÷': 'divide',
};

function rankOf(expr: Expr): number {
  if (isBinary(expr, '+', '-')) return 1;
  if (isBinary(expr, '*', '/', '÷', 'mod')) return 2;
  return expr.type === 'mixed' ? 4 : 3;
}

function goesFirst(a: Move, b: Move): boolean {
  return a.depth === b.depth ? rankOf(a.part) >= rankOf(b.part) : a.depth > b.depth;
}

function placeOf(part: Expr, { part: parent, depth, inBrackets }: Place): Place {
  const isCall = parent.type === 'unary' && !isUnary(parent, 'negate', '%', '!');
  const isGroup =
    part.type === 'binary' && (part.bracketed === true || rankOf(part) < rankOf(parent));
  return {
    part,
    parent,
    depth: depth + (isCall || isGroup ? 1 : 0),
    inBrackets: !isCall && (inBrackets || isGroup),
  };
}

/** 3/4 is a number, but 12/4 is a division still to do, except beside other quarters. */
function isFinishedNumber({ part, parent }: Place): boolean {
  const literal = literalOf(part);
  if (!literal?.isFraction || !isWhole(literal.value)) return literal !== null;
  const siblings = parent && isBinary(parent, '+', '-') ? childrenOf(parent) : [];
  return (
    literal.bottom > 1n &&
    siblings.some((other) => other !== part && literalOf(other)?.bottom === literal.bottom)
  );
}

function nextMove(place: Place, rules: (part: Expr) => readonly Rewrite[]): Move | null {
  if (isFinishedNumber(place)) return null;
  const [first, second] = childrenOf(place.part).map((child) =>
    nextMove(placeOf(child, place), rules),
  );
  if (first && second) return goesFirst(first, second) ? first : second;
  const inner = first ?? second;
  if (inner || hasVariable(place.part)) return inner ?? null;
  const rewrites = rules(place.part);
  return rewrites.length > 0 ? { ...place, rewrites } : null;
}

/** Fractions are reduced last, since 2/8 + 3/8 is easier as it stands. */
function lastMove(expr: Expr): Move | null {
  for (const part of partsOf(expr)) {
    const rewrites = lowestTerms(part);
    if (rewrites.length > 0) return { part, rewrites, parent: null, depth: 0, inBrackets: false };
  }
  return null;
}

function waitingVerb({ part, parent }: Move): string | undefined {
  if (parent && isUnary(parent, 'negate') && isBinary(part, '^')) return 'use the minus sign';
  return parent?.type === 'binary' && rankOf(parent) < rankOf(part) ? VERBS[parent.op] : undefined;
}

function reasonFor({ action, how }: Rewrite, move: Move | null): string {
  const waits = move && waitingVerb(move);
  const before =
    waits && /^(Multiply|Divide|Work out the)/.test(action) ? ` before you ${waits}` : '';
  return `${move?.inBrackets ? 'Parentheses first. ' : ''}${action}${before}${how ? `: ${how}` : ''}`;
}

/** Works out every part that has no unknown in it, in the order of operations. */
export function* arithmeticSteps(start: Expr, mode: AngleMode): Generator<ArithmeticStep> {
  const known = new Map<Expr, readonly Rewrite[]>();
  const rules = (part: Expr): readonly Rewrite[] => {
    const rewrites = known.get(part) ?? rewritesFor(part, mode);
    known.set(part, rewrites);
    return rewrites;
  };

  for (let expr = start; ;) {
    const before = expr;
    const move =
      nextMove({ part: expr, parent: null, depth: 0, inBrackets: false }, rules) ?? lastMove(expr);
    if (!move) return;
    for (const [index, rewrite] of move.rewrites.entries()) {
      expr = replacePart(before, move.part, rewrite.expr);
      yield { reason: reasonFor(rewrite, index === 0 ? move : null), expr, changed: rewrite.expr };
    }
  }
}

export function simplified(expr: Expr, mode: AngleMode): Expr {
  return [...arithmeticSteps(expr, mode)].at(-1)?.expr ?? expr;
}
