import { once } from '../once';
import { isFunctionName } from './names';
import { readNumberWords } from './numberWords';
import { scan } from './scan';
import { isSymbol, token, wordOf, type Token } from './tokens';
import { CLAUSES, PHRASES, SENTENCES, type Wording } from './wordings';

interface Rule {
  /** A capital letter is a slot. Anything else is the list of tokens allowed in that place. */
  readonly said: readonly (string | readonly string[])[];
  readonly means: readonly string[];
}
type Slots = ReadonlyMap<string, readonly Token[]>;

const SLOT = /^[A-Z]$/;
/** Matching tries every way to fill the slots, so it is kept to the length of a real sentence. */
const LONGEST_SENTENCE = 60;

function compile(wordings: readonly Wording[]): Rule[] {
  return wordings.map(([said, means]) => ({
    said: said.split(' ').map((part) => (SLOT.test(part) ? part : part.split('|'))),
    means: means.split(' '),
  }));
}

const phraseRules = once(() => compile(PHRASES));
const sentenceRules = once(() => compile(SENTENCES));
const clauseRules = once(() => compile(CLAUSES));

function keyOf(next: Token | undefined): string {
  return next?.kind === 'symbol' ? next.text : wordOf(next);
}

function fitsSlot(slot: string, taken: readonly Token[]): boolean {
  if (slot === 'L' || slot === 'R') return true;
  if (slot === 'A' || slot === 'B') return taken.length > 0;
  return taken.length === 1 && taken[0]?.kind === (slot === 'F' ? 'fraction' : 'number');
}

function match([part, ...later]: Rule['said'], tokens: readonly Token[]): Slots | null {
  if (part === undefined) return tokens.length === 0 ? new Map() : null;
  if (typeof part !== 'string') {
    return part.includes(keyOf(tokens[0])) ? match(later, tokens.slice(1)) : null;
  }
  for (let length = 0; length <= tokens.length; length++) {
    const taken = tokens.slice(0, length);
    const rest = fitsSlot(part, taken) && match(later, tokens.slice(length));
    if (rest) return new Map([...rest, [part, taken]]);
  }
  return null;
}

function spell(text: string, from: Token, to: Token | undefined): Token {
  const [scanned] = '⟨⟩'.includes(text) ? [] : scan(text);
  return token(scanned?.kind ?? 'symbol', scanned?.text ?? text, from, to);
}

function rulesInReach(rules: readonly Rule[], keys: readonly string[]): Rule[] {
  const present = new Set(keys);
  return rules.filter(({ said }) =>
    said.every((part) => typeof part === 'string' || part.some((key) => present.has(key))),
  );
}

function swapPhrases(tokens: readonly Token[]): Token[] {
  const keys = tokens.map(keyOf);
  const rules = rulesInReach(phraseRules(), keys);
  const result: Token[] = [];
  let at = 0;
  for (let first = tokens[0]; first; first = tokens[at]) {
    const from = first;
    const rule = rules.find(({ said }) =>
      said.every((part, offset) => part.includes(keys[at + offset] ?? '')),
    );
    at += rule?.said.length ?? 1;
    result.push(...(rule?.means.map((text) => spell(text, from, tokens[at - 1])) ?? [from]));
  }
  return result;
}

function rewrite(rules: readonly Rule[], tokens: readonly Token[]): readonly Token[] {
  const [first] = tokens;
  if (!first || tokens.length > LONGEST_SENTENCE) return tokens;
  for (const { said, means } of rulesInReach(rules, tokens.map(keyOf))) {
    const slots = match(said, tokens);
    if (!slots) continue;
    return rewrite(
      rules,
      means.flatMap((text) => slots.get(text) ?? spell(text, first, tokens.at(-1))),
    );
  }
  return tokens;
}

function rewriteSides(tokens: readonly Token[]): readonly Token[] {
  const at = tokens.findIndex((next) => isSymbol(next, '='));
  const equals = tokens[at];
  if (!equals) return rewrite(clauseRules(), tokens);
  return [
    ...rewrite(clauseRules(), tokens.slice(0, at)),
    equals,
    ...rewrite(clauseRules(), tokens.slice(at + 1)),
  ];
}

/** "Of" is times, except in "the sine of 30". */
function readOf(tokens: readonly Token[]): Token[] {
  return tokens
    .filter((next, index) => wordOf(next) !== 'of' || !isFunctionName(wordOf(tokens[index - 1])))
    .map((next) => (wordOf(next) === 'of' ? token('symbol', '*', next) : next));
}

export interface Worded {
  readonly tokens: readonly Token[];
  /** The question was "what percent", so the answer is a number of percent. */
  readonly inPercent: boolean;
}

/** Turns math said in words into signs and numbers. Words it doesn't know are left in place. */
export function readWords(typed: readonly Token[]): Worded {
  const sentence = rewrite(sentenceRules(), swapPhrases(readNumberWords(typed)));
  const inPercent = wordOf(sentence.at(-1)) === 'percent';
  return { tokens: readOf(rewriteSides(inPercent ? sentence.slice(0, -1) : sentence)), inPercent };
}
