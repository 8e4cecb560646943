import { isTerm, JOINTS, type Token } from './token';

/** The tokens between two terms. */
export interface Gap {
  tokens: Token[];
  /** Where the term beyond it is. It is out of range at either end of the text. */
  end: number;
  /** The strongest break in it. */
  width: 'sentence' | 'joint' | 'pause' | 'grammar' | 'none';
}

const START: Token = {
  word: '.',
  key: '.',
  kind: 'pause',
  tag: '.',
  followsArticle: false,
  sentence: -1,
  clause: -1,
};

/** Walks from a token to the next term before or after it, or to the next that `stops`. */
export function reach(
  line: Token[],
  from: number,
  step: -1 | 1,
  stops: (at: number) => boolean = (at) => isTerm(line[at]!),
): Gap {
  let end = from + step;
  while (line[end] && !stops(end)) end += step;
  const tokens = step > 0 ? line.slice(from + 1, end) : line.slice(end + 1, Math.max(0, from));
  if (Math.min(from, end) < 0) tokens.unshift(START);
  return { tokens, end, width: widthOf(tokens.map(({ tag }) => tag)) };
}

function widthOf(tags: string[]): Gap['width'] {
  if (tags.includes('.')) return 'sentence';
  if ([...JOINTS, 'that', 'or'].some((tag) => tags.includes(tag))) return 'joint';
  if (tags.includes(',')) return 'pause';
  return tags.length > 0 ? 'grammar' : 'none';
}

/** The gap at either end of a text. */
export const EDGE: Gap = { tokens: [START], end: -1, width: 'sentence' };

export function isBreak({ width }: Gap): boolean {
  return width !== 'grammar' && width !== 'none';
}

/** The term beyond a gap, or -1 if that is in another sentence. */
export function beyond({ width, end }: Gap): number {
  return width === 'sentence' ? -1 : end;
}

export function shapeOf({ tokens }: Gap): string {
  const tags = tokens.map(({ tag }) => tag);
  return tags.length > 3 ? `${tags[0]} ~ ${tags.at(-1)}` : tags.join(' ');
}

/** How a claim moves through its source from one term to the next. */
export function moveOf(source: Token[], from: number = -1, to: number = -1): string {
  const [left, landed] = [source[from], source[to]];
  if (!left || !landed) return left ? 'end' : 'start';
  if (left.sentence !== landed.sentence && left.sentence * landed.sentence === 0)
    return left.sentence === 0 ? 'from title' : 'to title';
  if (reach(source, from, 1).end === to) return 'next';
  const span =
    left.sentence !== landed.sentence
      ? 'sentence'
      : left.clause !== landed.clause
        ? 'clause'
        : 'word';
  return `${to > from ? 'later' : 'earlier'} ${span}`;
}
