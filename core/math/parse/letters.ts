import { refused } from '../errors';
import { isNumeric, isSymbol, token, touches, wordOf, type Token } from './tokens';

/** What a blank or "a number" is called in the steps. */
const BLANK_NAME = 'n';

function endsValue(candidate: Token | undefined): boolean {
  if (candidate === undefined || candidate.kind === 'function') return false;
  return candidate.kind !== 'symbol' || isSymbol(candidate, ')]}⟩|!%°?');
}

function startsValue(candidate: Token | undefined): boolean {
  if (candidate === undefined || candidate.kind === 'superscript') return false;
  return candidate.kind !== 'symbol' || isSymbol(candidate, '([{⟨|√∛∜?');
}

function isLetter(candidate: Token): boolean {
  return wordOf(candidate).length === 1 || isSymbol(candidate, '?');
}

/** An x means times only if every x in the text can, so `2x(x + 1)` stays algebra. */
function xMeansTimes(tokens: readonly Token[], allowUnknown: boolean): boolean {
  const isEquation = tokens.some((next) => isSymbol(next, '='));
  const hasOtherLetter = tokens.some((next) => isLetter(next) && wordOf(next) !== 'x');
  return tokens.every((x, index) => {
    if (wordOf(x) !== 'x') return true;
    const before = tokens[index - 1];
    const after = tokens[index + 1];
    if (!endsValue(before) || (isSymbol(before, '|') && isSymbol(after, '|') && touches(before, x)))
      return false;
    if (isEquation) {
      return isNumeric(after) || (hasOtherLetter && startsValue(after) && !touches(before, x));
    }
    if (!isSymbol(after, '-')) return startsValue(after);
    // Where algebra is possible, only the spacing tells `3 x -4` from `3x - 4`.
    return !allowUnknown || (!touches(before, x) && touches(after, tokens[index + 2]));
  });
}

/** Reads the letters that stand for an operation: the x of `3 x 4`, and the C and P of `7C2`. */
export function resolveOperatorLetters(tokens: readonly Token[], allowUnknown: boolean): Token[] {
  const isTimes = xMeansTimes(tokens, allowUnknown);
  return tokens.map((next, index) => {
    const letter = wordOf(next);
    if (letter === 'x' && isTimes) return token('symbol', '*', next);
    const counts =
      (letter === 'c' || letter === 'p') &&
      isNumeric(tokens[index - 1]) &&
      isNumeric(tokens[index + 1]);
    return counts ? token('function', letter === 'c' ? 'nCr' : 'nPr', next) : next;
  });
}

function isEuler(candidate: Token): boolean {
  return candidate.kind === 'constant' && candidate.text === 'e';
}

/** Makes the one remaining letter the unknown. Case is ignored, since phones add capitals. */
export function resolveUnknown(tokens: readonly Token[]): {
  tokens: readonly Token[];
  unknown: string | null;
} {
  let letters = tokens.filter(isLetter);
  const isPlainEquation =
    tokens.some((next) => isSymbol(next, '=')) && !tokens.some((next) => next.kind === 'function');
  if (letters.length === 0 && isPlainEquation) letters = tokens.filter(isEuler);
  const [first] = letters;
  if (!first) return { tokens, unknown: null };

  const lower = first.text.toLowerCase();
  // Two blanks need not hold the same number.
  const second = letters
    .slice(1)
    .find((next) => next.text.toLowerCase() !== lower || next.text === '?');
  if (second) throw refused('I can solve for only one unknown at a time.', second);
  const doubled = letters.find(
    (next, index) => index > 0 && tokens[tokens.indexOf(next) - 1] === letters[index - 1],
  );
  if (doubled) throw refused('Use × or * for times here.', doubled);

  const typed = letters.every((next) => next.text === first.text) ? first.text : lower;
  const unknown = typed === '?' ? BLANK_NAME : typed;
  return {
    tokens: tokens.map((next) =>
      letters.includes(next) ? token('variable', unknown, next) : next,
    ),
    unknown,
  };
}
