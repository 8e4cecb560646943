import { BINARY_FUNCTIONS, isOneOf, UNARY_FUNCTIONS } from '../tree';
import type { Token } from './tokens';

type Meaning = Pick<Token, 'kind' | 'text'>;

const ALIASES = {
  arcsin: 'asin',
  arccos: 'acos',
  arctan: 'atan',
  arcsinh: 'asinh',
  arccosh: 'acosh',
  arctanh: 'atanh',
  arsinh: 'asinh',
  arcosh: 'acosh',
  artanh: 'atanh',
  sine: 'sin',
  cosine: 'cos',
  tangent: 'tan',
  cosec: 'csc',
  choose: 'nCr',
  modulo: 'mod',
  gcf: 'gcd',
  hcf: 'gcd',
};

const KNOWN = new Map<string, Meaning>([
  ...[...UNARY_FUNCTIONS, ...BINARY_FUNCTIONS].map(
    (text) => [text.toLowerCase(), { kind: 'function', text }] as const,
  ),
  ...Object.entries(ALIASES).map(([alias, text]) => [alias, { kind: 'function', text }] as const),
  ['pi', { kind: 'constant', text: 'π' }],
  // As children spell it. It would otherwise split into π × e.
  ['pie', { kind: 'constant', text: 'π' }],
  ['π', { kind: 'constant', text: 'π' }],
  ['e', { kind: 'constant', text: 'e' }],
]);

/** Longer runs of letters are prose, not names run together. */
const LONGEST_RUN = 16;

export function isFunctionName(word: string): boolean {
  return KNOWN.get(word)?.kind === 'function';
}

export function takesTwoValues(word: string): boolean {
  return isOneOf(BINARY_FUNCTIONS, KNOWN.get(word)?.text ?? '');
}

function meaningOf(typed: string, variables: readonly string[]): Meaning | undefined {
  const lower = typed.toLowerCase();
  const name = variables.includes(typed)
    ? typed
    : variables.find((candidate) => candidate.toLowerCase() === lower);
  if (name) return { kind: 'variable', text: name };
  // An x stays a word until its neighbours show whether it means times.
  return lower === 'x' ? { kind: 'word', text: typed } : KNOWN.get(lower);
}

/** Splits names that were run together, as in `sinx`. Null unless every letter is accounted for. */
function splitRun(run: string, start: number, variables: readonly string[]): Token[] | null {
  if (run === '') return [];
  for (let length = run.length; length > 0; length--) {
    const meaning = meaningOf(run.slice(0, length), variables);
    const rest = meaning && splitRun(run.slice(length), start + length, variables);
    if (rest)
      return [{ kind: meaning.kind, text: meaning.text, start, end: start + length }, ...rest];
  }
  return null;
}

/** Turns words into functions, constants and the given variables. Other words are left alone. */
export function resolveNames(tokens: readonly Token[], variables: readonly string[]): Token[] {
  const resolved: Token[] = [];
  for (const next of tokens) {
    const isRun = next.kind === 'word' && next.text.length <= LONGEST_RUN;
    const parts = isRun ? splitRun(next.text, next.start, variables) : null;
    if (parts) resolved.push(...parts);
    else resolved.push(next);
  }
  return resolved;
}
