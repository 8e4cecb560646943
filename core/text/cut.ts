import { fitsIn } from '@chalkpack/schemas/text';
import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** The first `count` characters, with none cut in half. */
export function firstCharacters(text: string, count: number): string {
  if (text.length <= count) return text;
  let seen = 0;
  for (const { index } of graphemeSegments(text)) {
    if (seen++ === count) return text.slice(0, index);
  }
  return text;
}

/** One line of at most `max` characters, ending in "…" where some were left out. */
export function headline(text: string, max: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return fitsIn(line, max) ? line : `${firstCharacters(line, max - 1).trimEnd()}…`;
}

/** Pieces of at most `max` characters that join back into `text`, cut between paragraphs or words. */
export function splitText(text: string, max: number): string[] {
  const pieces: string[] = [];
  let rest = text;
  for (let head = firstCharacters(rest, max); head !== rest; head = firstCharacters(rest, max)) {
    const gap = ['\n\n', '\n', ' ']
      .map((mark) => head.lastIndexOf(mark) + mark.length)
      .find((end) => end > Math.max(2, head.length / 2));
    const piece = head.slice(0, gap);
    pieces.push(piece);
    rest = rest.slice(piece.length);
  }
  return [...pieces, rest];
}
