import type { SourcePassage } from '@chalkpack/schemas/answer';
import { splitSentences } from '../../text/sentences';
import { align, type Places } from './align';
import { isTerm, type Token } from './token';
import { tokenize } from './tokenize';

/** A claim laid over its source. `at` always counts in the claim, and `place` in the source. */
export interface Comparison {
  claim: Token[];
  /** Its sentence 0 is the passage's title. */
  source: Token[];
  places: Places;
  /** The claim's terms that have a place. */
  matched: number[];
  /** Where the claim first uses each place. */
  uses: Map<number, number>;
  /** The claim's keys, with the source's own for a word that was replaced. */
  keys: string[];
  titleKeys: Set<string>;
  /** The places in the sentences that the claim draws on. */
  drawnOn: number[];
  /** Those of them whose terms it leaves out. */
  dropped: number[];
}

export function readSource({ title, body }: Omit<SourcePassage, 'id'>): Token[] {
  return tokenize([title, ...splitSentences(body)]);
}

export function compare(sentences: string[], source: Token[]): Comparison {
  const claim = tokenize(sentences);
  const places = align(claim, source);
  const matched = [...claim.keys()].filter((at) => places[at] !== undefined);
  const uses = new Map([...matched].reverse().map((at) => [places[at]!, at]));
  const used = new Set([...uses.keys()].map((place) => source[place]!.sentence));
  used.delete(0);
  const drawnOn = [...source.keys()].filter((place) => used.has(source[place]!.sentence));
  return {
    claim,
    source,
    places,
    matched,
    uses,
    keys: claim.map((token, at) => (source[places[at] ?? -1] ?? token).key),
    titleKeys: new Set(source.filter(({ sentence }) => sentence === 0).map(({ key }) => key)),
    drawnOn,
    dropped: drawnOn.filter((place) => isTerm(source[place]!) && !uses.has(place)),
  };
}
