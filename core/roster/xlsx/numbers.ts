import { walkXml } from './xml';

/** A format of zeros and fixed text, such as `00000` or `"S"00-000`. Null stands for a digit. */
export type DigitMask = (string | null)[];

const EXCEL_DIGITS = 15;
const LONGEST_FORMAT = 255;

/** For each cell style in order, its mask if it has one. */
export function readNumberFormats(xml: string): (DigitMask | undefined)[] {
  const masks = new Map<string | undefined, DigitMask | undefined>();
  const formatIds: (string | undefined)[] = [];
  let list = '';
  walkXml(xml, {
    open(tag, { numFmtId, formatCode = '' }) {
      if (tag === 'numFmts' || tag === 'cellXfs') list = tag;
      if (list === 'numFmts' && tag === 'numFmt') masks.set(numFmtId, maskOf(formatCode));
      if (list === 'cellXfs' && tag === 'xf') formatIds.push(numFmtId);
    },
    close(tag) {
      if (tag === list) list = '';
    },
  });
  return formatIds.map((id) => masks.get(id));
}

function maskOf(format: string): DigitMask | undefined {
  const mask: DigitMask = [];
  for (const [token] of format.slice(0, LONGEST_FORMAT).matchAll(/"[^"]*"|\[[^\]]*\]|[\\_*].|./g)) {
    if (token === ';') break;
    if (token === '0') mask.push(null);
    else if (token.startsWith('"')) mask.push(token.slice(1, -1));
    else if (/^[\\ ()-]/.test(token)) mask.push(token.slice(-1));
    // Colours, padding and optional digits add nothing to the text.
    else if (!/^[[_*#]/.test(token)) return undefined;
  }
  return mask.includes(null) ? mask : undefined;
}

/** A stored number in plain digits, laid into its cell's mask. */
export function numberText(stored: string, mask: DigitMask | undefined): string {
  const plain = /^\d*$/.test(stored) ? stored : plainDigits(stored);
  if (!mask || !/^\d+$/.test(plain)) return plain;
  const places = mask.filter((part) => part === null).length;
  const digits = plain.padStart(places, '0');
  // The first place takes any digits that the mask has no room for.
  const overflow = digits.length - places + 1;
  const fillings = [digits.slice(0, overflow), ...digits.slice(overflow)];
  return mask.map((part) => part ?? fillings.shift()).join('');
}

function plainDigits(stored: string): string {
  const value = Number(stored);
  if (!Number.isFinite(value)) return stored;
  return String(Number.isInteger(value) ? value : Number(value.toPrecision(EXCEL_DIGITS)));
}
