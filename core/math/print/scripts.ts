const BASELINE = '0123456789-';
export const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁻';
export const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';

function translate(text: string, from: string, to: string): string {
  return [...text].map((char) => to[from.indexOf(char)] ?? char).join('');
}

export function toSuperscript(digits: string): string {
  return translate(digits, BASELINE, SUPERSCRIPTS);
}

export function toSubscript(digits: string): string {
  return translate(digits, BASELINE, SUBSCRIPTS);
}

export function toBaseline(text: string): string {
  return translate(text, SUPERSCRIPTS + SUBSCRIPTS, BASELINE + BASELINE);
}
