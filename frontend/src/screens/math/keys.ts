export interface Key {
  label: string;
  /** What a screen reader says. */
  name: string;
  /** What it types. */
  text: string;
}

function key(label: string, name = label, text = label): Key {
  return { label, name, text };
}

function call(label: string, name = label): Key {
  return key(label, name, `${label}(`);
}

export const PLUS = key('+', 'plus');
export const MINUS = key('−', 'minus');
export const TIMES = key('×', 'times');
export const DIVIDE = key('÷', 'divided by');
export const OPEN = key('(', 'open bracket');
export const CLOSE = key(')', 'close bracket');
export const POINT = key('.', 'point');
const ANS = key('Ans', 'last answer');
const PERCENT = key('%', 'percent');
const PI = key('π', 'pi');
const POWER = key('xʸ', 'to the power of', '^');
const ROOT = call('√', 'square root');
const SQUARE = key('x²', 'squared', '²');

export function digitKeys(digits: string): Key[] {
  return [...digits].map((digit) => key(digit));
}

/** Their labels avoid x, which in the solver is the unknown. */
export const SIGN_KEYS = [
  TIMES,
  DIVIDE,
  key('=', 'equals'),
  { ...SQUARE, label: 'a²' },
  { ...POWER, label: 'aⁿ' },
  { ...ROOT, text: '√' },
];

export const STANDARD_KEYS = [ANS, PERCENT, SQUARE, ROOT];

/** Eleven keys a page, after the key that turns the page. */
export const SCIENTIFIC_PAGES = [
  [
    call('sin'),
    call('cos'),
    call('tan'),
    PI,
    ANS,
    SQUARE,
    POWER,
    ROOT,
    call('log'),
    call('ln'),
    key('n!', 'factorial', '!'),
  ],
  [
    call('sin⁻¹', 'inverse sin'),
    call('cos⁻¹', 'inverse cos'),
    call('tan⁻¹', 'inverse tan'),
    key('e'),
    key('EE', 'times ten to the power of', 'E'),
    key('x³', 'cubed', '³'),
    key('x⁻¹', 'reciprocal', '⁻¹'),
    call('∛', 'cube root'),
    key('10ˣ', 'ten to the power of', '10^('),
    key('eˣ', 'e to the power of', 'e^('),
    PERCENT,
  ],
  [
    call('sinh'),
    call('cosh'),
    call('tanh'),
    key('nCr', 'combinations', ' nCr '),
    key('nPr', 'permutations', ' nPr '),
    call('asinh'),
    call('acosh'),
    call('atanh'),
    key('|x|', 'absolute value', 'abs('),
    key('mod', 'remainder', ' mod '),
    key('°', 'degrees'),
  ],
];
