import type { Comparison } from '../comparison';
import { isTerm, type Token } from '../token';
import { edit, fateOf, lookOf, mix, upTo, type Edit } from './edit';
import { beyond, EDGE, isBreak, moveOf, reach, shapeOf, type Gap } from '../gaps';
import { subjectAgreement } from './subjects';

/** Two matched terms in a row, or one and an end of the claim, which is then out of range. */
interface Seam {
  left: number;
  right: number;
  /** What the claim has between them. */
  ours: Gap;
  /** What the source has after the left term, and before the right one. */
  after: Gap;
  before: Gap;
}

/** Each place where the claim joins two terms otherwise than its source does. */
export function seams(comparison: Comparison): Edit[] {
  const { claim, source, places, matched } = comparison;
  return [-1, ...matched].flatMap((left) => {
    const ours = reach(claim, left, 1, (at) => places[at] !== undefined);
    const right = ours.end;
    const [from, to] = [places[left], places[right]];
    const after = from === undefined ? EDGE : reach(source, from, 1);
    const before = to === undefined ? EDGE : reach(source, to, -1);
    const move = moveOf(source, from, to);
    const unchanged = {
      next: wordsOf(before),
      start: wordsOf(before).replace(/.* \./, '.'),
      end: wordsOf(after).replace(/\. .*/, '.'),
    }[move];
    if (wordsOf(ours) === unchanged) return [];

    const gained = without(ours.tokens, [...after.tokens, ...before.tokens]);
    const [lostAfter, lostBefore] = [
      without(after.tokens, ours.tokens),
      without(before.tokens, ours.tokens),
    ];
    const own =
      move === 'next'
        ? {
            lost: lostAfter.map(nameOf),
            change: gained.flatMap((one) => lostAfter.map((other) => mix(other.tag, one.tag))),
            pair:
              gained.length * lostAfter.length === 1 &&
              mix(nameOf(lostAfter[0]!), nameOf(gained[0]!)),
          }
        : {
            lostAfter: lostAfter.map(({ tag }) => tag),
            lostBefore: lostBefore.map(({ tag }) => tag),
            ...jumpTraits(comparison, { left, right, ours, after, before }),
          };
    const traits = {
      move: [move, mix(move, ours.width)],
      ours: shapeOf(ours),
      after: shapeOf(after),
      before: shapeOf(before),
      widths: mix(ours.width, after.width, before.width),
      gained: gained.map(nameOf),
      left: lookOf(claim[left]),
      right: lookOf(claim[right]),
      articles: to !== undefined && mix(claim[right]!.followsArticle, source[to]!.followsArticle),
      subject: to !== undefined && isBreak(ours) && subjectAgreement(comparison, right),
    };
    return [edit('seam', { ...traits, ...own })];
  });
}

/** A jump parts each term from the one beside it in the source, whose place the other may be taking. */
function jumpTraits(
  comparison: Comparison,
  { left, right, ours, after, before }: Seam,
): Parameters<typeof edit>[1] {
  const { claim, source, matched, uses, keys, titleKeys } = comparison;
  const [next, last] = [beyond(after), beyond(before)];
  const [fitsAfter, fitsBefore] = [after, before].map((gap) => shapeOf(gap) === shapeOf(ours));
  const fate = (place: number, at: number): string =>
    mix(fateOf(comparison, place, at), (uses.get(place) ?? at) < at);
  return {
    fit: mix(fitsAfter, fitsBefore, ours.width),
    next: lookOf(source[next]),
    last: lookOf(source[last]),
    nextFate: mix(fate(next, left), fitsAfter),
    lastFate: mix(fate(last, right), fitsBefore),
    likeNext: lookOf(source[next]) === lookOf(claim[right]) && mix(source[next]?.kind, fitsAfter),
    likeLast: lookOf(source[last]) === lookOf(claim[left]) && mix(source[last]?.kind, fitsBefore),
    traded:
      uses.has(next) &&
      uses.has(last) &&
      matched[matched.indexOf(uses.get(last)!) + 1] === uses.get(next) &&
      ours.width,
    elsewhere:
      claim[left] && claim[right] && mix(closest(source, keys[left]!, keys[right]!), ours.width),
    leftRun: upTo(3, runLength(comparison, left, -1)),
    rightRun: upTo(3, runLength(comparison, right, 1)),
    title: mix(
      ...[claim[left], claim[right], source[next], source[last]].map((token) =>
        titleKeys.has(token?.key ?? ''),
      ),
    ),
  };
}

/** How near two terms ever stand in the source. */
function closest(source: Token[], one: string, other: string): string {
  const placesOf = (key: string): number[] =>
    [...source.keys()].filter((place) => source[place]!.key === key);
  const [ones, others] = [placesOf(one), placesOf(other)];
  const share = (unit: 'clause' | 'sentence'): boolean =>
    ones.some((here) => others.some((there) => source[here]![unit] === source[there]![unit]));
  if (ones.some((place) => others.includes(reach(source, place, 1).end)) && share('sentence'))
    return 'adjacent';
  return (['clause', 'sentence'] as const).find(share) ?? 'apart';
}

/** How many terms follow the source unbroken, counting away from a seam. */
function runLength(
  { claim, source, places, matched }: Comparison,
  from: number,
  step: -1 | 1,
): number {
  const start = matched.indexOf(from);
  if (start < 0) return 0;
  for (let length = 1; ; length++) {
    const first = step > 0 ? start + length - 1 : start - length;
    const [left = -1, right = -1] = [matched[first], matched[first + 1]];
    if (moveOf(source, places[left], places[right]) !== 'next') return length;
    if (claim[left]!.sentence !== claim[right]!.sentence) return length;
  }
}

function wordsOf({ tokens }: Gap): string {
  return tokens.map(({ word }) => word).join(' ');
}

function without(tokens: Token[], others: Token[]): Token[] {
  return tokens.filter(({ word }) => !others.some((other) => other.word === word));
}

function nameOf(token: Token): string {
  return isTerm(token) ? token.tag : token.word;
}
