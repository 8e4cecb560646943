import type { Span } from '../errors';

export type TokenKind =
  | 'number'
  /** One sign such as ½, or words such as "two thirds". Its text is `1/2`. */
  | 'fraction'
  | 'superscript'
  | 'subscript'
  | 'symbol'
  /** Letters not yet understood. None is left by the time the grammar runs. */
  | 'word'
  | 'function'
  | 'constant'
  | 'variable';

export interface Token extends Span {
  readonly kind: TokenKind;
  readonly text: string;
}

/** `⟨ ⟩` group the parts of a worded problem, and are not drawn as the student's own brackets. */
export const CLOSING_BRACKET = new Map([
  ['(', ')'],
  ['[', ']'],
  ['{', '}'],
  ['⟨', '⟩'],
]);

export function token(kind: TokenKind, text: string, from: Span, to: Span = from): Token {
  return { kind, text, start: from.start, end: to.end };
}

/** `symbols` lists the allowed signs, each one character. */
export function isSymbol(candidate: Token | undefined, symbols: string): boolean {
  return candidate?.kind === 'symbol' && symbols.includes(candidate.text);
}

export function isNumeric(candidate: Token | undefined): boolean {
  return candidate?.kind === 'number' || candidate?.kind === 'fraction';
}

export function isWholeNumber(candidate: Token | undefined): boolean {
  return candidate?.kind === 'number' && /^\d+$/.test(candidate.text);
}

/** The token's word in lower case, or '' for anything else. */
export function wordOf(candidate: Token | undefined): string {
  return candidate?.kind === 'word' ? candidate.text.toLowerCase() : '';
}

export function touches(first: Token | undefined, second: Token | undefined): boolean {
  return first !== undefined && first.end === second?.start;
}
