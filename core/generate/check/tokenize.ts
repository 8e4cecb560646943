import { lexicon } from './lexicon';
import { guessParts } from './partsOfSpeech';
import { JOINTS, type Token } from './token';

/** A quotation or a formula is one token, since a part of it says something else. */
const WHOLE = /(["“][^"“”]+["”]|(?<!\S)\S+(?: [-=+−×÷*/<>≤≥≈≠→⇌·±] \S*[^\s.,;:!?])+)/u;
const PIECE =
  /(?<![\p{L}\p{N})])[-−]?\d+(?:[.,/:]\d+)*(?:st|nd|rd|th|s\b)?|\d+|(?:[nN]on-)?\p{L}[\p{L}\p{M}\p{N}]*|[,;:()—]|[^\s\p{P}`]|[%/\\#{}]/gu;
const ARTICLE = /^(?:an?|the)$/;

/** Sentences as the check compares them. Each ends with a "." token, and articles are left out. */
export function tokenize(sentences: readonly string[]): Token[] {
  const tokens: Token[] = [];
  let clause = 0;
  sentences.forEach((text, sentence) => {
    const pieces = text.split(WHOLE).flatMap((part, at) => (at % 2 ? [part] : piecesOf(part)));
    const isArticle = (at: number): boolean =>
      ARTICLE.test(at > 0 && pieces[at] === 'A' ? '' : (pieces[at]?.toLowerCase() ?? ''));
    [...pieces, '.'].forEach((piece, at) => {
      if (isArticle(at)) return;
      const token = read(piece, at === 0);
      if (JOINTS.includes(token.tag)) clause++;
      tokens.push({ ...token, followsArticle: isArticle(at - 1), sentence, clause });
      if (token.kind === 'pause') clause++;
    });
  });
  guessParts(tokens);
  return tokens;
}

function piecesOf(text: string): string[] {
  const { anyPhrase, phrases } = lexicon();
  const spelledOut = text
    .replace(anyPhrase, (phrase) => phrases.get(phrase.toLowerCase())!)
    .replace(/\b(?:cannot|can['’]t)\b/gi, 'can not')
    .replace(/\bwon['’]t\b/gi, 'will not')
    .replace(/n['’]t\b/gi, ' not')
    .replace(/(?<=\p{L})['’](?:s|re|ve|ll|d|m)\b/giu, '')
    .replace(/\b(?:about|around)(?= \$?\d| half)/gi, 'roughly')
    .replace(/\bper ?cent\b/gi, '%');
  return spelledOut.match(PIECE) ?? [];
}

function read(piece: string, isFirst: boolean): Pick<Token, 'word' | 'key' | 'kind' | 'tag'> {
  const { grammar, negations, marked, numbers, keyOf } = lexicon();
  const word = piece.toLowerCase().replaceAll('−', '-');
  const plain = (kind: Token['kind'], key = word, tag: string = kind): ReturnType<typeof read> => ({
    word: key,
    key,
    kind,
    tag,
  });
  if (/^[.,;:()—]$/.test(word)) return plain('pause', word, word === '.' ? '.' : ',');
  if (/^["“]/.test(word))
    return plain('quote', word.replace(/^.|[.,]?.$/gu, '').replaceAll('’', "'"));
  if (word.includes(' ')) return plain('formula', word.replace(/^\((?!.*\))|(?<!\(.*)\)$/g, ''));
  if (/^-?\d/.test(word)) return plain('number', word.replace(/,(?=\d{3})/g, ''));
  if (numbers.has(word)) return { ...plain('number', numbers.get(word)), word };
  if (!/^\p{L}/u.test(word)) return plain('formula');
  if (negations.has(word)) return { ...plain('negation', 'not'), word };
  if (grammar.has(word) && !/^\p{Lu}{2}/u.test(piece))
    return plain('grammar', word, grammar.get(word));
  // Case is the whole difference between the genotypes TT and Tt.
  const key = /^(.)\1$/i.test(piece) ? piece : keyOf(word);
  const kind = (isFirst ? /^.+\p{Lu}/u : /\p{Lu}/u).test(piece) ? 'name' : 'word';
  return { word, key, kind, tag: (kind === 'word' && marked.get(key)) || kind };
}

/** The same for two sentences that differ only in their punctuation and the forms of their words. */
export function keyLine(sentence: string): string {
  return tokenize([sentence])
    .flatMap(({ kind, key }) => (kind === 'pause' ? [] : key))
    .join(' ');
}
