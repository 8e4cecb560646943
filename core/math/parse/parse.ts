import { refused } from '../errors';
import type { Expr } from '../tree';
import { Cursor } from './cursor';
import { stripFrame } from './frame';
import { readSum } from './grammar';
import { resolveOperatorLetters, resolveUnknown } from './letters';
import { resolveNames } from './names';
import { scan } from './scan';
import { wordOf, type Token } from './tokens';
import { readWords, type Worded } from './words';

const MAX_INPUT_LENGTH = 1000;

/** A problem for the solver: an expression, or an equation when it has a right side. */
export interface Problem {
  readonly left: Expr;
  readonly right: Expr | null;
  readonly unknown: string | null;
  readonly inPercent: boolean;
}

/** Full-width forms, and the italic letters that come with text pasted from a worksheet. */
const STYLED = /[\uff01-\uff5e\u210e]|\ud835[\udc00-\udfff]/g;

function plainText(text: string): string {
  if (text.length > MAX_INPUT_LENGTH)
    throw refused('That is too long to work out. Try a shorter piece.');
  return text.replace(STYLED, (styled) => styled.normalize('NFKC').padEnd(styled.length));
}

/** An equation needs an unknown, so `2e+3=9` is about e and not about two thousand. */
function freeLetterE(text: string): string {
  return text.includes('=') && !/[a-df-z?_]|e\d/i.test(text)
    ? text.replace(/(\de)(?=[-+−–])/gi, '$1 ')
    : text;
}

function isWord(next: Token): boolean {
  return next.kind === 'word';
}

function isLongWord(next: Token): boolean {
  return wordOf(next).length > 1;
}

function refuseWord(word: Token | undefined): void {
  if (word) throw refused(`I don’t know what “${word.text}” means here.`, word);
}

function readToEnd(cursor: Cursor): Expr {
  const expr = readSum(cursor);
  if (cursor.peek()) throw cursor.unexpected();
  return expr;
}

function readAsTyped(text: string, variables: readonly string[], allowUnknown: boolean): Worded {
  const scanned = scan(text, variables);
  if (!scanned.some(isWord)) return { tokens: scanned, inPercent: false };
  const named = resolveNames(scanned, variables);
  if (!named.some(isWord)) return { tokens: named, inPercent: false };
  const worded = named.some(isLongWord) ? readWords(scanned) : null;
  const tokens = worded ? resolveNames(worded.tokens, variables) : named;
  return {
    tokens: resolveOperatorLetters(tokens, allowUnknown),
    inPercent: worded?.inPercent ?? false,
  };
}

/** Reads signs, numbers and the given variables, and no prose: a graph, a formula, a line of a program. */
export function parseExpression(text: string, variables: readonly string[] = []): Expr {
  const tokens = resolveNames(scan(plainText(text), variables), variables);
  refuseWord(tokens.find(isWord));
  return readToEnd(new Cursor(tokens, text));
}

/** Reads a calculation as a student types, says or pastes it. */
export function parseCalculation(text: string, variables: readonly string[] = []): Expr {
  const { tokens } = readAsTyped(stripFrame(plainText(text)), variables, false);
  refuseWord(tokens.find(isWord));
  return readToEnd(new Cursor(tokens, text));
}

/** As `parseCalculation`, and also an equation, or an expression with one unknown. */
export function parseProblem(text: string): Problem {
  const typed = readAsTyped(freeLetterE(stripFrame(plainText(text))), [], true);
  refuseWord(typed.tokens.find(isLongWord));
  const { tokens, unknown } = resolveUnknown(typed.tokens);
  const cursor = new Cursor(tokens, text);
  const left = readSum(cursor);
  const right = cursor.accept('=') ? readSum(cursor) : null;
  if (cursor.peek()) throw cursor.unexpected();
  return { left, right, unknown, inPercent: typed.inPercent };
}
