import type { Comparison } from '../comparison';
import { isPointer, isTerm, type Token } from '../token';

interface Subject {
  how: 'named' | 'pronoun' | 'dangling' | 'you';
  /** Its first two terms. A pronoun has those of the statement before it. */
  terms: number[];
}

function subjectOf(line: Token[], at: number): Subject {
  const opensStatement = (start: number): boolean =>
    line[start - 1]?.sentence !== line[at]!.sentence ||
    (line[start - 1]!.tag === ',' && ['and', 'but', 'so'].includes(line[start]!.tag));
  let start = at;
  while (!opensStatement(start)) start--;
  const first = line.findIndex(
    (token, place) => place >= start && (isTerm(token) || isPointer(token) || token.tag === 'you'),
  );
  if (isTerm(line[first]!))
    return { how: 'named', terms: isTerm(line[first + 1]!) ? [first, first + 1] : [first] };
  if (line[first]!.tag === 'you') return { how: 'you', terms: [] };
  return start > 1
    ? { how: 'pronoun', terms: subjectOf(line, start - 2).terms }
    : { how: 'dangling', terms: [] };
}

/** How far a matched term is said of the same thing in the claim as in the source. */
export function subjectAgreement({ claim, source, places, keys }: Comparison, at: number): string {
  const [ours, theirs] = [subjectOf(claim, at), subjectOf(source, places[at]!)];
  const ourKeys = ours.terms.map((term) => keys[term]!);
  const theirKeys = theirs.terms.map((place) => source[place]!.key);
  const overlaps = ourKeys.some((key) => theirKeys.includes(key));
  return `${ours.how}/${theirs.how}/${ourKeys[0] === theirKeys[0] ? 'same' : overlaps ? 'near' : 'other'}`;
}
