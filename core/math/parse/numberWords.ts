import Decimal from 'decimal.js';

import { isSymbol, isWholeNumber, token, touches, wordOf, type Token } from './tokens';

function numbered(words: string, first: number, step = 1): [string, number][] {
  return words.split(' ').map((word, index) => [word, first + index * step]);
}

const SMALL = new Map([
  ...numbered('zero one two three four five six seven eight nine ten eleven twelve', 0),
  ...numbered('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13),
]);
const TENS = new Map([
  ...numbered('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
  ['fourty', 40],
]);
const SCALES = new Map(
  Object.entries({
    dozen: 12,
    hundred: 100,
    thousand: 1e3,
    million: 1e6,
    billion: 1e9,
    trillion: 1e12,
  }),
);
const ORDINALS = new Map([
  ...numbered('zeroth first second third fourth fifth sixth seventh eighth ninth tenth', 0),
  ...numbered('eleventh twelfth thirteenth fourteenth fifteenth sixteenth', 11),
  ...Object.entries({ twentieth: 20, hundredth: 100, thousandth: 1000 }),
]);
const PARTS = new Map([
  ...[...ORDINALS].filter(([, value]) => value > 2),
  ...Object.entries({ half: 2, halve: 2, quarter: 4 }),
]);

/** What was read, and the index of the token after it. */
interface Read<T> {
  readonly value: T;
  readonly next: number;
}

function partOf(candidate: Token | undefined): number | undefined {
  return PARTS.get(wordOf(candidate).replace(/s$/, ''));
}

/** The hyphens of "sixty-four" and "two-thirds" are not minus signs. */
function isHyphen(tokens: readonly Token[], index: number): boolean {
  const [before, dash, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!isSymbol(dash, '-') || !touches(before, dash) || !touches(dash, after)) return false;
  if (TENS.has(wordOf(before))) return SMALL.has(wordOf(after));
  return SMALL.has(wordOf(before)) && (partOf(after) !== undefined || SCALES.has(wordOf(after)));
}

function readUnderHundred(tokens: readonly Token[], at: number): Read<number> | null {
  const word = wordOf(tokens[at]);
  const following = tokens[at + 1];
  if ((word === 'a' || word === 'an') && (SCALES.has(wordOf(following)) || partOf(following))) {
    return { value: 1, next: at + 1 };
  }
  const tens = TENS.get(word);
  const units = SMALL.get(wordOf(following)) ?? 0;
  if (tens && units > 0 && units < 10) return { value: tens + units, next: at + 2 };
  const value = tens ?? SMALL.get(word);
  return value === undefined ? null : { value, next: at + 1 };
}

/** Reads a whole number that uses only scale words under `limit`. */
function readWhole(tokens: readonly Token[], at: number, limit = Infinity): Read<number> | null {
  let read = readUnderHundred(tokens, at);
  let largest = 1;
  while (read) {
    const scale = SCALES.get(wordOf(tokens[read.next])) ?? 0;
    if (scale <= largest || scale >= limit || !Number.isSafeInteger((read.value + 1) * scale))
      break;
    const after: number = read.next + 1;
    const found = readWhole(tokens, wordOf(tokens[after]) === 'and' ? after + 1 : after, scale);
    // In "one hundred and two thirds" the two belongs to the fraction.
    const rest = found && !partOf(tokens[found.next]) ? found : null;
    read = { value: read.value * scale + (rest?.value ?? 0), next: rest?.next ?? after };
    largest = scale;
  }
  return read;
}

function readDecimal(tokens: readonly Token[], at: number): Read<string> | null {
  const first = tokens[at];
  if (first?.kind === 'number') return { value: first.text, next: at + 1 };
  const whole = readWhole(tokens, at);
  const point = whole?.next ?? at;
  let places = '';
  let next = point + 1;
  if (wordOf(tokens[point]) === 'point') {
    for (let read = readUnderHundred(tokens, next); read; read = readUnderHundred(tokens, next)) {
      places += read.value;
      next = read.next;
    }
  }
  if (places) return { value: `${whole?.value ?? 0}.${places}`, next };
  return whole && { value: String(whole.value), next: whole.next };
}

function readAmount(tokens: readonly Token[], at: number, first: Token): Read<Token[]> | null {
  const read = readDecimal(tokens, at);
  if (!read) {
    if (wordOf(first) === 'half') return { value: [token('fraction', '1/2', first)], next: at + 1 };
    const place = ORDINALS.get(wordOf(first));
    if (place === undefined) return null;
    return {
      value: [token('number', String(place), first), token('word', 'th', first)],
      next: at + 1,
    };
  }
  const unit = tokens[read.next];
  const plain = token('number', read.value, first, tokens[read.next - 1]);
  const withUnit = (...value: Token[]): Read<Token[]> => ({ value, next: read.next + 1 });
  const scale = SCALES.get(wordOf(unit));
  if (scale && /^[\d.]{1,15}$/.test(read.value)) {
    return withUnit(token('number', new Decimal(read.value).times(scale).toFixed(), first, unit));
  }
  if (unit && isWholeNumber(plain)) {
    if (partOf(unit))
      return withUnit(token('fraction', `${read.value}/${partOf(unit)}`, first, unit));
    if (/^(st|nd|rd)$/.test(wordOf(unit))) return withUnit(plain, token('word', 'th', unit));
  }
  return { value: [plain], next: read.next };
}

/** Turns "one hundred twenty", "two point five" and "three quarters" into numbers. "Fifth" becomes `5 th`. */
export function readNumberWords(all: readonly Token[]): Token[] {
  const tokens = all.filter((_, index) => !isHyphen(all, index));
  const result: Token[] = [];
  let at = 0;
  for (let first = tokens[0]; first; first = tokens[at]) {
    const read: Read<Token[]> = readAmount(tokens, at, first) ?? { value: [first], next: at + 1 };
    result.push(...read.value);
    at = read.next;
  }
  return result;
}
