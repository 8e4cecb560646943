import type { Span } from '../errors';
import { ANS } from './calculate';

/** What is being typed on the keypad. */
export interface Entry {
  readonly text: string;
  readonly selection: Span;
}

/** A function with its bracket, or Ans, goes in with one key and so comes out with one. */
const LAST_KEY =
  /(?:(?:a?(?:sin|cos|tan)h?(?:⁻¹)?|log|ln|abs|√|∛)\(|Ans| (?:n[CP]r|mod) |[\ud800-\udbff]?[^])$/;
const FOLLOWS_A_VALUE = /^[+−×÷^²³⁻!%° ]/;

export function entryOf(text: string, cursor = text.length): Entry {
  return { text, selection: { start: cursor, end: cursor } };
}

/** The keys 2, e, + and 3 would otherwise spell two thousand, and 2 then 10ˣ a power of 210. */
function needsTimes(before: string, key: string): boolean {
  return /^(?:e|10\^)/.test(key) && /[\d.]$/.test(before);
}

export function insert({ text, selection }: Entry, key: string): Entry {
  const before = text.slice(0, selection.start);
  // x² pressed twice would spell the power 22.
  if (/[²³¹]$/.test(before) && /^[²³⁻]/.test(key)) return { text, selection };
  const typed = needsTimes(before, key) ? `×${key}` : key;
  return entryOf(before + typed + text.slice(selection.end), before.length + typed.length);
}

export function backspace({ text, selection }: Entry): Entry {
  const before = text.slice(0, selection.start);
  const kept = selection.start === selection.end ? before.replace(LAST_KEY, '') : before;
  return entryOf(kept + text.slice(selection.end), kept.length);
}

/** After =, an operator carries on from the answer, and anything else starts afresh. */
export function startAfterAnswer(key: string): Entry {
  return entryOf(FOLLOWS_A_VALUE.test(key) ? ANS + key : key);
}

/** The brackets still open, which a calculator closes by itself. */
export function missingBrackets(text: string): string {
  return ')'.repeat(Math.max(0, text.split('(').length - text.split(')').length));
}
