import type { Glyph } from './glyphs';

/** Reads one glyph alone, as one of the `allowed` characters. */
export type ReadGlyph = (glyph: Glyph, allowed: string) => Promise<string>;

const heightOf = ({ y0, y1 }: Glyph): number => y1 - y0;

/**
 * Tesseract's English has no ÷ or powers, drops decimal points and doubles signs that it doubts.
 * Any of those changes a sum's answer, so a word of a sum is checked against its ink.
 */
export async function mendSum(
  word: string,
  glyphs: readonly Glyph[],
  read: ReadGlyph,
): Promise<string> {
  const tallest = Math.max(...glyphs.map(heightOf));
  const isPoint = (glyph: Glyph): boolean =>
    Math.max(heightOf(glyph), glyph.x1 - glyph.x0) < 0.25 * tallest;
  const characters = [...word.replaceAll('.', '')];
  const solid = glyphs.filter((glyph) => !isPoint(glyph));
  const matches = solid.length === characters.length;
  const touching = solid.some((glyph) => glyph.x1 - glyph.x0 > 1.3 * tallest);
  if (solid.length === 0 || (!matches && touching)) return word;

  let mended = '';
  for (const [at, glyph] of glyphs.entries()) {
    const index = solid.indexOf(glyph);
    const known = matches ? characters[index] : undefined;
    // Only the gap tells question "1. 56" from 1.56.
    if (index < 0) mended += (glyphs[at + 1]?.x0 ?? 0) - glyph.x1 > 0.45 * tallest ? '. ' : '.';
    else if (isDivision(glyph)) mended += '÷';
    else if (isPower(glyph, solid[index - 1]))
      mended += raised(known?.match(/\d/)?.[0] ?? (await read(glyph, '0123456789'))) || '?';
    else mended += known ?? (await read(glyph, word))[0] ?? '?';
  }
  return mended;
}

function isDivision({ parts }: Glyph): boolean {
  return parts.length === 3 && parts[1]! > 2 * Math.max(parts[0]!, parts[2]!);
}

/** High beside its base, and neither round like ° nor slight like a quotation mark. */
function isPower(glyph: Glyph, base: Glyph | undefined): boolean {
  if (!base || base.parts.length > 1 || heightOf(base) < 0.6 * (base.x1 - base.x0)) return false;
  const height = heightOf(glyph);
  return (
    base.y1 - glyph.y1 > 0.35 * Math.max(height, heightOf(base)) &&
    height > 0.45 * heightOf(base) &&
    height < 1.6 * heightOf(base) &&
    height > 1.2 * (glyph.x1 - glyph.x0)
  );
}

function raised(digits: string): string {
  return digits.replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(digit)]!);
}
