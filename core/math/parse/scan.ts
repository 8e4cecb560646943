import { refused } from '../errors';
import { SUBSCRIPTS, SUPERSCRIPTS, toBaseline } from '../print/scripts';
import { takesTwoValues } from './names';
import { isSymbol, wordOf, type Token, type TokenKind } from './tokens';

const SPELLINGS = {
  '+': '+➕',
  '-': '-−–—‐‑‒➖',
  '*': '*×·⋅∙•∗✕✖⨯',
  '/': '/⁄∕',
  '÷': '÷➗',
  '^': '^ˆ',
  '°': '°º˚',
  ':': ':∶',
  '?': '?□☐▢⬜',
};
const SYMBOLS = new Map<string, string>([
  ...[...'()[]{}|!%=,√∛∜'].map((sign) => [sign, sign] as const),
  ...Object.entries(SPELLINGS).flatMap(([sign, spellings]) =>
    [...spellings].map((spelling) => [spelling, sign] as const),
  ),
]);

const SKIPPED = /[\s\u200b-\u200f\u2060\ufe0f$£€₱₹¥]/;
const PLAIN_NUMBER = /(?:\d+\.?\d*|\.\d+)(?:[eE][-+−–]?\d+)?/y;
const GROUPED_NUMBER =
  /(?:(?:[1-9]\d{0,2}(?:,\d{3})+(?!\d)|\d+)(?:\.\d*)?|\.\d+)(?:[eE][-+−–]?\d+)?/y;
const NAME = /[A-Za-zΑ-ω][\wΑ-ω₀-₉]*/y;
const WORD = /[A-Za-z]+(?:['’]s)?|[Α-ω]/y;
const SUPERSCRIPT = new RegExp(`[${SUPERSCRIPTS}]+`, 'y');
const SUBSCRIPT = new RegExp(`[${SUBSCRIPTS}]+|_\\d+`, 'y');
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/;
const BLANK = /_+/y;

function matchAt(pattern: RegExp, text: string, start: number): string {
  pattern.lastIndex = start;
  return pattern.test(text) ? text.slice(start, pattern.lastIndex) : '';
}

function made(kind: TokenKind, text: string, start: number, typed: string): Token {
  return { kind, text, start, end: start + typed.length };
}

function numberToken(typed: string, text: string, start: number): Token {
  const end = start + typed.length;
  if (text[end] === '.') {
    throw refused('A number can have only one decimal point.', { start: end, end: end + 1 });
  }
  if (/^\d+(?:\.\d+)?$/.test(typed)) return made('number', typed, start, typed);
  const digits = typed
    .toLowerCase()
    .replace(/[,+]|\.(?!\d)/g, '')
    .replace(/[−–]/, '-')
    .replace(/^\./, '0.');
  return made('number', digits, start, typed);
}

function readToken(text: string, start: number, names: readonly string[], inList: boolean): Token {
  const char = text.charAt(start);
  if (char === '*' && text[start + 1] === '*') return made('symbol', '^', start, '**');
  if (char === ':' && text[start + 1] === ':') return made('symbol', '=', start, '::');
  const symbol = SYMBOLS.get(char);
  if (symbol) return made('symbol', symbol, start, char);

  const digits = matchAt(inList ? PLAIN_NUMBER : GROUPED_NUMBER, text, start);
  if (digits) return numberToken(digits, text, start);
  const name = matchAt(NAME, text, start);
  if (names.includes(name)) return made('variable', name, start, name);
  const word = matchAt(WORD, text, start);
  if (word) return made('word', word, start, word);
  const raised = matchAt(SUPERSCRIPT, text, start);
  if (raised) return made('superscript', toBaseline(raised), start, raised);
  const lowered = matchAt(SUBSCRIPT, text, start);
  if (lowered) return made('subscript', toBaseline(lowered.replace('_', '')), start, lowered);
  if (VULGAR_FRACTION.test(char))
    return made('fraction', char.normalize('NFKC').replace('⁄', '/'), start, char);
  const blank = matchAt(BLANK, text, start);
  if (blank) return made('symbol', '?', start, blank);

  const [sign = char] = text.slice(start, start + 2);
  const message = '<>≤≥≠'.includes(sign)
    ? `I can’t work with “${sign}” here, only with =.`
    : `I don’t know what “${sign}” means here.`;
  throw refused(message, { start, end: start + sign.length });
}

/** Cuts text into tokens. `names` are variables, which win over every other reading. */
export function scan(text: string, names: readonly string[] = []): Token[] {
  const tokens: Token[] = [];
  // For each open bracket, whether a comma in it parts two values rather than thousands.
  const lists: boolean[] = [];
  let position = 0;
  while (position < text.length) {
    if (SKIPPED.test(text.charAt(position))) {
      position += 1;
      continue;
    }
    const next = readToken(text, position, names, lists.at(-1) ?? false);
    if (isSymbol(next, '([{')) lists.push(takesTwoValues(wordOf(tokens.at(-1))));
    else if (isSymbol(next, ')]}')) lists.pop();
    tokens.push(next);
    position = next.end;
  }
  return tokens;
}
