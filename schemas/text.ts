import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Counts characters as people see them: a flag or a family emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function fitsIn(text: string, max: number): boolean {
  return text.length <= max || countCharacters(text) <= max;
}

export function textUpTo(max: number): z.ZodString {
  return z.string().refine((text) => fitsIn(text, max), tooLong(max));
}

/** A trimmed, non-empty text such as a name. `missing` is the message for an empty one. */
export function requiredText(max: number, missing: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, missing)
    .refine((text) => fitsIn(text, max), tooLong(max));
}

function tooLong(max: number): { error: () => string } {
  return { error: () => `Use at most ${max.toLocaleString('en-US')} characters.` };
}
