export const BLANK = '_____';

const SIGNS: Record<string, string> = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divided by',
  '=': 'equals',
  '²': ' squared',
  '+ … +': 'and so on up to',
  [BLANK]: 'Blank',
};

/** Signs as words, since screen readers skip some of them. */
export function spoken(text: string): string {
  return text.replace(/\+ … \+|[+−×÷=²]|_{5}/g, (sign) => SIGNS[sign]!);
}
