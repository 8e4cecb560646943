import type { Comparison } from '../comparison';
import { isFact, isPointer, type Token } from '../token';
import { edit, lookOf, mix, type Edit } from './edit';

const PIVOTS = [
  'than',
  'into',
  'to',
  'from',
  'by',
  'of',
  'for',
  'as',
  'because',
  'so',
  'then',
  'negation',
  'way',
];

/** Each verb or relating word that a term has crossed, from one side of it to the other. */
export function pivotEdits({ claim, source, places, matched, keys, drawnOn }: Comparison): Edit[] {
  const facts = matched.filter((at) => isFact(claim[at]!));
  return claim.flatMap((token, at) => {
    if (token.part !== 'verb' && !PIVOTS.includes(token.tag)) return [];
    const near = facts.filter((other) => claim[other]!.sentence === token.sentence);
    const sides = [
      near.filter((other) => other < at).slice(-2),
      near.filter((other) => other > at).slice(0, 2),
    ];
    const remoteness = (place: number): number =>
      sides.flat().reduce((sum, other) => sum + Math.min(9, Math.abs(places[other]! - place)), 0);
    const [place] = drawnOn
      .filter((one) => source[one]!.key === keys[at])
      .sort((a, b) => remoteness(a) - remoteness(b));
    if (place === undefined) return [];

    const pivot = source[place]!;
    const beside = drawnOn.filter((one) => source[one]!.sentence === pivot.sentence);
    // A term from another sentence may have stood there as a pronoun.
    const crossing = (other: number): number => {
      const own = beside.filter((one) => source[one]!.key === keys[other]);
      const homes = own.length > 0 ? own : beside.filter((one) => isPointer(source[one]!));
      if (homes.length === 0 || homes.some((home) => home < place === other < at)) return 0;
      return homes.some((home) => source[home]!.clause === pivot.clause) &&
        claim[other]!.clause === token.clause
        ? 2
        : 1;
    };
    const crossed = sides.map((side) => Math.max(0, ...side.map(crossing)));
    if (!crossed.some(Boolean)) return [];
    const traits = {
      crossed: mix(...crossed),
      look: [lookOf(token), mix(lookOf(token), ...crossed)],
      word: mix(keys[at], crossed.every(Boolean)),
      voice:
        token.part === 'verb' &&
        mix(voiceOf(source, place), voiceOf(claim, at), crossed.every(Boolean)),
      frame: mix(
        claim[at - 1]?.tag === source[place - 1]!.tag,
        claim[at + 1]!.tag === source[place + 1]!.tag,
        crossed.every(Boolean),
      ),
      sameForm: token.word === pivot.word,
      repeated: beside.some((one) => one !== place && source[one]!.key === pivot.key),
    };
    return [edit('pivot', traits)];
  });
}

function voiceOf(line: Token[], at: number): string {
  return line[at + 1]!.tag === 'by' ? 'by' : line[at - 1]?.tag === 'be' ? 'be' : 'active';
}
