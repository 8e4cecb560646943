import type { Comparison } from '../comparison';
import { areRivals } from '../lexicon';
import { isNegation, isTerm, type Token } from '../token';

/** What stands on the two sides of these can change places. */
const TWO_WAY = /^(?:is|are|was|were|and|or|,|mean|call|equal|with|includ|but|while)$/;
const ONE_WAY = /^(?:than|into)$/;
/** Beside these, a list's order is a fact. */
const ORDERING = /^(?:order|stages|steps|phases|then|lowest|highest|smallest|largest)$/;
const PHRASE_LENGTH = 3;
const MIDDLE_LENGTH = 8;

/** "The Sun orbits Earth", where the source has "Earth orbits the Sun". */
export function tradesPlaces({ claim, source, keys, drawnOn }: Comparison): boolean {
  const ours = claim.map((token, at) => ({ ...token, key: keys[at]! }));
  return ours.some((first, at) =>
    drawnOn.some((place) => {
      if (!isThing(first) || first.key === source[place]!.key || source[place]!.tag === 'be')
        return false;
      const following = ours.slice(at + 1, at + 1 + MIDDLE_LENGTH);
      const length = following.findIndex(
        ({ key }, by) => key === '.' || key !== source[place + 1 + by]?.key,
      );
      if (length < 1) return false;
      const sentence = source.filter((token) => token.sentence === source[place + 1]!.sentence);
      if (mayTurn(following.slice(0, length), sentence)) return false;
      if (hasRun(source, keys.slice(at, at + length + 2))) return false;

      const start = sentence.indexOf(source[place + 1]!);
      const theirLeft = sentence.slice(0, start).filter(isThing).slice(-PHRASE_LENGTH);
      const theirRight = sentence.slice(start + length, start + length + PHRASE_LENGTH);
      const phrase = theirRight.filter((_token, by) => theirRight.slice(0, by + 1).every(isThing));
      return phrase.some(isSame(first)) && theirLeft.some(isSame(following[length]!));
    }),
  );
}

function isThing(token: Token): boolean {
  return isTerm(token) || token.tag === 'it';
}

function isSame({ key, tag }: Token): (other: Token) => boolean {
  return (other) => other.key === key || (tag === 'it' && other.tag === 'it');
}

function mayTurn(middle: Token[], sentence: Token[]): boolean {
  if (middle.some(({ key }) => ONE_WAY.test(key))) return false;
  if (middle.length === 1 && middle[0]!.key === ',')
    return !sentence.some(({ word }) => ORDERING.test(word));
  return !middle.some(isTerm) || middle.some(({ key }) => TWO_WAY.test(key));
}

function hasRun(source: Token[], keys: string[]): boolean {
  return source.some((_token, place) => keys.every((key, by) => source[place + by]?.key === key));
}

/** "The inward flux", where the source has "the outward flux". */
export function putsRival({ claim, source, keys, drawnOn }: Comparison): boolean {
  // Examples listed with "or" may be listed with "and". After "not", "and" may become "or" too.
  const free = claim.some(isNegation) ? ['or', 'and'] : ['or'];
  return drawnOn.some((place) => {
    const { key: lost } = source[place]!;
    if (free.includes(lost) || keys.includes(lost)) return false;
    return claim.some(({ key }, at) => {
      const [last = '.', next = '.'] = [keys[at - 1], keys[at + 1]];
      const isInItsPlace = last === source[place - 1]!.key && next === source[place + 1]!.key;
      return isInItsPlace && areRivals(lost, key) && !hasRun(source, [last, key, next]);
    });
  });
}
