import type { Comparison } from '../comparison';
import { areRivals } from '../lexicon';
import { isTerm, type Token } from '../token';

/** What stands on the two sides of these can change places. */
const TWO_WAY = /^(?:is|are|was|were|and|or|,|mean|call|equal|with|includ|but|while)$/;
const ONE_WAY = /^(?:than|into)$/;
const PHRASE_LENGTH = 3;
const MIDDLE_LENGTH = 8;

/** "The Sun orbits Earth", where the source has "Earth orbits the Sun". */
export function tradesPlaces({ claim, source, keys, drawnOn }: Comparison): boolean {
  const sourceKeys = source.map(({ key }) => key);
  const whole = ` ${sourceKeys.join(' ')} `;
  const isThing = (token: Token | undefined): boolean =>
    token !== undefined && (isTerm(token) || token.tag === 'it');
  const phrase = (line: Token[], names: string[], from: number, step: number): string[] => {
    const words: string[] = [];
    for (let at = from; isThing(line[at]) && words.length < PHRASE_LENGTH; at += step)
      words.push(line[at]!.tag === 'it' ? 'it' : names[at]!);
    return words;
  };

  return [...claim.keys()].some((at) =>
    drawnOn.some((place) => {
      if (keys[at] === sourceKeys[place] || !isThing(claim[at]) || !isThing(source[place])) return false;
      let length = 0;
      while (length < MIDDLE_LENGTH && keys[at + length + 1] !== '.' && keys[at + length + 1] === sourceKeys[place + length + 1])
        length++;
      const middle = keys.slice(at + 1, at + length + 1);
      const hasVerb = claim.slice(at + 1, at + length + 1).some(isTerm);
      const mayTurn = (!hasVerb || middle.some((key) => TWO_WAY.test(key))) && !middle.some((key) => ONE_WAY.test(key));
      if (length === 0 || mayTurn || whole.includes(` ${keys.slice(at, at + length + 2).join(' ')} `)) return false;
      const [ourLeft, ourRight] = [phrase(claim, keys, at, -1), phrase(claim, keys, at + length + 1, 1)];
      const [theirLeft, theirRight] = [phrase(source, sourceKeys, place, -1), phrase(source, sourceKeys, place + length + 1, 1)];
      return theirRight.includes(ourLeft[0]!) && theirLeft.includes(ourRight[0]!);
    }),
  );
}

/** "The inward flux", where the source has "the outward flux". */
export function putsRival({ claim, source, keys, drawnOn }: Comparison): boolean {
  const whole = ` ${source.map(({ key }) => key).join(' ')} `;
  // Examples that are listed with "or" may be listed with "and".
  const places = drawnOn.filter((place) => source[place]!.key !== 'or');
  return places.some((place) =>
    claim.some(({ key }, at) => {
      if (!areRivals(source[place]!.key, key) || keys.includes(source[place]!.key)) return false;
      const [last = '.', next] = [keys[at - 1], keys[at + 1]];
      const isInItsPlace = last === source[place - 1]!.key && next === source[place + 1]!.key;
      return isInItsPlace && !whole.includes(` ${last} ${key} ${next} `);
    }),
  );
}
