export interface Token {
  /** In lower case. */
  word: string;
  /** The same for every form of a word. */
  key: string;
  kind: 'pause' | 'grammar' | 'negation' | 'number' | 'formula' | 'quote' | 'name' | 'word';
  /** Its class in the vocabulary, or else its kind. */
  tag: string;
  part?: 'noun' | 'verb' | 'adjective' | 'adverb' | 'preposition';
  followsArticle: boolean;
  sentence: number;
  /** Counts up at each pause and each joining word. */
  clause: number;
}

/** The tags of words that open a clause. */
export const JOINTS = ['and', 'but', 'so', 'because', 'if', 'then', 'which'];

/** Whether a token says something about the world. */
export function isTerm({ kind }: Token): boolean {
  return kind !== 'pause' && kind !== 'grammar' && kind !== 'negation';
}

/** A term that makes a text about one thing and not another. */
export function isFact(token: Token): boolean {
  return isTerm(token) && token.tag !== 'general';
}

export function isNegation({ kind }: Token): boolean {
  return kind === 'negation';
}

/** A word such as "it", which stands for something said earlier. */
export function isPointer({ tag }: Token): boolean {
  return ['it', 'its', 'this', 'both'].includes(tag);
}

/** "One" and "first" are as often plain words as numbers. */
export function isExact(token: Token): boolean {
  return isTerm(token) && token.kind !== 'word' && !/^(?:one|once|single|first)$/.test(token.word);
}

/** A word such as "fails" or "unknown", which a "not" can stand in for. */
export function isDenial({ tag, word }: Token): boolean {
  return tag === 'denial' || /^(?:un|in|im|ir|non-?|dis)\w{4}|less$/.test(word);
}
