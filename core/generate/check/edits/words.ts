import { likeness } from '../align';
import type { Comparison } from '../comparison';
import { areCousins, areRivals, lexicon } from '../lexicon';
import { isTerm, type Token } from '../token';
import { edit, lookOf, mix, upTo, type Edit } from './edit';
import { beyond, moveOf, reach, type Gap } from '../gaps';

/** Each term that the claim adds, exchanges for a like one, or leaves out. */
export function wordEdits(comparison: Comparison): Edit[] {
  const { claim, source, places, dropped } = comparison;
  const changed = claim.flatMap((token, at) => {
    const original = source[places[at] ?? -1];
    if (!original) return isTerm(token) ? [addition(comparison, at)] : [];
    return likeness(token, original) === 'same' ? [] : [exchange(comparison, at)];
  });
  return [...changed, ...dropped.flatMap((place) => omission(comparison, place))];
}

function toMatches({ claim, places }: Comparison, at: number): [Gap, Gap] {
  const isMatched = (other: number): boolean => places[other] !== undefined;
  return [reach(claim, at, -1, isMatched), reach(claim, at, 1, isMatched)];
}

function endingOf({ word }: Token): string {
  return /(?:ing|ed|ly|est|s)$/.exec(word)?.[0] ?? '';
}

function exchange(comparison: Comparison, at: number): Edit {
  const { claim, source, places } = comparison;
  const [ours, theirs] = [claim[at]!, source[places[at]!]!];
  const [left, right] = toMatches(comparison, at);
  return edit('swap', {
    how: [likeness(ours, theirs)!, mix(likeness(ours, theirs)!, likeness(theirs, ours)!)],
    rivals: areRivals(ours.key, theirs.key),
    parts: mix(theirs.part, ours.part),
    tags: mix(theirs.tag, ours.tag),
    inSource: source.some(({ key }) => key === ours.key),
    fit: mix(
      moveOf(source, places[left.end], places[at]) === 'next',
      moveOf(source, places[at], places[right.end]) === 'next',
    ),
    ending: endingOf(ours) === endingOf(theirs),
    from: theirs.key,
    to: ours.key,
    pair: mix(theirs.key, ours.key),
  });
}

function addition(comparison: Comparison, at: number): Edit {
  const { claim, source, places, matched, uses, drawnOn, dropped } = comparison;
  const token = claim[at]!;
  const [left, right] = toMatches(comparison, at);
  const [from, to] = [places[beyond(left)], places[beyond(right)]];
  // What the source has in the same spot, and the claim lacks.
  const spots = [
    from === undefined ? -1 : beyond(reach(source, from, 1)),
    to === undefined ? -1 : beyond(reach(source, to, -1)),
  ].filter((place) => place >= 0 && !uses.has(place));
  const replaced = spots.map((place) => source[place]!);
  const lost = dropped.map((place) => source[place]!);
  const clauses = [from, to].map((place = -1) => source[place]?.clause);
  const [last, next] = [claim[at - 1]?.tag ?? '.', claim[at + 1]!.tag];
  const isRival = ({ key }: Token): boolean => areRivals(key, token.key);
  const isGeneral = token.tag === 'general';
  const keepsNeighbour = (by: number): boolean =>
    (claim[at + by]?.key ?? '.') === source[spots[0]! + by]?.key;
  return edit('add', {
    word: token.key,
    look: lookOf(token),
    tag: token.tag,
    ending: endingOf(token),
    article: token.followsArticle,
    last,
    next,
    between: mix(last, next),
    phrase: [mix(last, token.key), mix(token.key, claim[at + 1]!.key)],
    tags: replaced.map(({ tag }) => mix(tag, token.tag)),
    looks: replaced.map((other) => mix(lookOf(other), lookOf(token))),
    from: replaced.map(({ key }) => key),
    pair: replaced.map(({ key }) => mix(key, token.key)),
    exact: spots.length === 2 && spots[0] === spots[1],
    fit: spots.length > 0 ? mix(isGeneral, keepsNeighbour(-1), keepsNeighbour(1)) : lookOf(token),
    move: moveOf(source, places[left.end], places[right.end]),
    others: upTo(2, [...left.tokens, ...right.tokens].filter(({ tag }) => tag === 'word').length),
    lost: mix(
      isGeneral,
      token.part,
      upTo(
        2,
        lost.filter(({ part, clause }) => part === token.part && clauses.includes(clause)).length,
      ),
    ),
    rivalLost: lost.some(isRival) && mix(replaced.some(isRival)),
    rivalKept: matched.some((other) => isRival(claim[other]!)),
    cousin: lost.some(({ key }) => areCousins(key, token.key)),
    like: drawnOn.some((place) => likeness(token, source[place]!)),
    inSource: source.some(({ key }) => key === token.key),
    plainness: upTo(5, Math.log2(1 + (lexicon().known.get(token.key) ?? 0))),
  });
}

/** Only the ends of a stretch that is left out count. */
function omission(
  { claim, source, places, uses, keys, titleKeys }: Comparison,
  place: number,
): Edit[] {
  const token = source[place]!;
  const [left, right] = [reach(source, place, -1), reach(source, place, 1)];
  const fate = (gap: Gap): string =>
    beyond(gap) < 0 ? 'edge' : uses.has(gap.end) ? 'kept' : 'gone';
  if (fate(left) !== 'kept' && fate(right) !== 'kept') return [];

  const isReplaced = (gap: Gap, step: -1 | 1): boolean => {
    const newcomer = fate(gap) === 'kept' ? beyond(reach(claim, uses.get(gap.end)!, step)) : -1;
    return newcomer >= 0 && places[newcomer] === undefined;
  };
  const stretch = ([-1, 1] as const).map((step) =>
    reach(
      source,
      place,
      step,
      (other) => uses.has(other) || source[other]!.sentence !== token.sentence,
    ),
  );
  const bounds = stretch.map(({ end }) =>
    source[end]?.sentence !== token.sentence
      ? 'edge'
      : source[end].clause === token.clause
        ? 'in'
        : 'out',
  );
  const head = fate(right) === 'kept' && right.width === 'none' ? source[right.end] : undefined;
  const traits = {
    word: token.kind === 'word' && token.key,
    look: lookOf(token),
    article: token.followsArticle,
    last: source[place - 1]!.tag,
    next: source[place + 1]!.tag,
    left: mix(fate(left), left.width),
    right: mix(fate(right), right.width),
    between: mix(fate(left), left.width, fate(right), right.width),
    stretch: mix(...bounds, upTo(3, stretch.flatMap(({ tokens }) => tokens).filter(isTerm).length)),
    likeAdded: mix(
      token.tag,
      claim.some(({ tag }, at) => tag === token.tag && places[at] === undefined),
      fate(right),
    ),
    said: keys.includes(token.key),
    title: titleKeys.has(token.key),
    replaced: isReplaced(left, 1) || isReplaced(right, -1),
    // "Inner" tells two things apart if the source also has an "outer core".
    contrasted: source.some(
      (other, at) => isTerm(other) && other.key !== token.key && head?.key === source[at + 1]!.key,
    ),
  };
  return [edit('drop', traits)];
}
