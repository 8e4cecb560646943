import { stemmer } from 'stemmer';
import { fold } from '../text/fold';
import vocabulary from './vocabulary.json';

export interface Token {
  /** The same for every form of a word, and for words that mean the same. */
  key: string;
  kind: 'grammar' | 'negation' | 'number' | 'symbol' | 'name' | 'word';
  /** A word so general that adding it states no new fact. */
  plain: boolean;
  /** A word such as "most", without which a claim grows. */
  hedge: boolean;
  /** A word such as "refused", without which what follows it is no longer true. */
  governor: boolean;
  /** A word such as "it", which stands for something said earlier. */
  pointer: boolean;
  preposition: boolean;
  /** Counts up at each comma and each joining word. */
  clause: number;
}

type WordMap = 'alike' | 'numbers' | 'phrases';
type WordList = Exclude<keyof typeof vocabulary, WordMap | 'close' | 'opposites'>;
type Lexicon = Record<WordList, Set<string>> &
  Record<WordMap, Map<string, string>> & {
    close: string[][];
    opposites: Set<string>;
    anyPhrase: RegExp;
  };

const PIECE =
  /["“]\p{L}+(?=[.,]?["”])|(?<![\p{L}\p{N})])[-−]?\d+(?:[.,/:]\d+)*(?:st|nd|rd|th)?|\d+|\p{L}[\p{L}\p{M}\p{N}]*|[,;:()—]|[^\s\p{P}`]|[%/\\#{}]|(?<= )[-*](?= )/gu;
/** The one use of "there" that points at nothing. */
const EXISTS = /^there (?:is|are|was|were)$/;

let lexicon: Lexicon | undefined;

function readLexicon(): Lexicon {
  const stems = (phrase: string): string => phrase.split(' ').map(stemmer).join(' ');
  const alike = new Map(
    vocabulary.alike.flatMap((group) => {
      const members = group.split(', ').map(stems);
      return members.map((member) => [member, members[0]!] as const);
    }),
  );
  const words = (list: WordList): Set<string> => new Set(vocabulary[list].split(' '));
  const grammar = words('grammar');
  const keyOf = (word: string): string =>
    grammar.has(word) ? word : (alike.get(stemmer(word)) ?? stemmer(word));
  const keys = (list: WordList): Set<string> => new Set([...words(list)].map(keyOf));
  const opposites = vocabulary.opposites.flatMap((line) => {
    const [left, right] = line.split(' / ').map((side) => side.split(' ').map(keyOf));
    return left!.flatMap((one) =>
      right!.flatMap((other) => [`${one} ${other}`, `${other} ${one}`]),
    );
  });
  const phrases = new Map(Object.entries(vocabulary.phrases));
  return {
    alike,
    close: vocabulary.close.map((group) => group.split(', ').map(keyOf)),
    opposites: new Set(opposites),
    phrases,
    anyPhrase: new RegExp(`\\b(?:${[...phrases.keys()].join('|')})(?!\\w)`, 'gi'),
    numbers: new Map(Object.entries(vocabulary.numbers)),
    articles: words('articles'),
    grammar,
    pointers: words('pointers'),
    prepositions: words('prepositions'),
    joints: words('joints'),
    negations: words('negations'),
    hedges: keys('hedges'),
    governors: keys('governors'),
    plain: keys('plain'),
  };
}

function spelledOut(sentence: string, { anyPhrase, phrases }: Lexicon): string {
  return sentence
    .replace(anyPhrase, (phrase) => phrases.get(phrase.toLowerCase())!)
    .replace(/( and \S+ are) all\b/g, '$1')
    .replace(/\b(?:cannot|can['’]t|won['’]t)\b/gi, 'can not')
    .replace(/n['’]t\b/gi, ' not')
    .replace(/(?<=\p{L})['’](?:s|re|ve|ll|d|m)\b/giu, '')
    .replace(/\bone (?=of\b|another\b)/gi, '')
    .replace(/\babout(?= \d)/gi, 'roughly')
    .replace(/\bper ?cent\b/gi, '%');
}

/** A sentence as the check compares it. Articles and punctuation are left out. */
export function tokenize(sentence: string): Token[] {
  const known = (lexicon ??= readLexicon());
  const pieces = spelledOut(sentence, known).match(PIECE) ?? [];
  const tokens: Token[] = [];
  let clause = 0;
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at]!.replace(/^["“]/, '');
    // A word alone in quotation marks is talked about, so even "but" is a term there.
    const isQuoted = piece !== pieces[at];
    const word = fold(piece);
    const isPause = /^[,;:()—]$/.test(piece);
    if (isPause || (!isQuoted && known.joints.has(word))) clause++;
    if (isPause || (!isQuoted && known.articles.has(word))) continue;

    const kind = isQuoted ? 'word' : kindOf(piece, word, at === 0, known);
    let key = word;
    if (kind === 'negation') key = 'not';
    else if (kind === 'grammar') key = /^(is|are|was|were)$/.test(word) ? 'is' : word;
    else if (kind === 'number' || kind === 'symbol') {
      key = known.numbers.get(word) ?? word.replace(/,(?=\d{3})/g, '').replace('−', '-');
    } else {
      const stem = stemmer(word);
      const phrase = known.alike.get(`${stem} ${stemmer(pieces[at + 1] ?? '')}`);
      if (phrase) at++;
      key = phrase ?? known.alike.get(stem) ?? stem;
    }
    tokens.push({
      key,
      kind,
      clause,
      plain: kind === 'word' && known.plain.has(key),
      hedge: kind === 'word' && known.hedges.has(key),
      governor: kind === 'word' && known.governors.has(key),
      pointer: !isQuoted && known.pointers.has(word) && !EXISTS.test(`${word} ${pieces[at + 1]}`),
      preposition: !isQuoted && known.prepositions.has(word),
    });
  }
  return tokens;
}

function kindOf(piece: string, word: string, isFirst: boolean, known: Lexicon): Token['kind'] {
  if (/^[-−]?\d/.test(piece) || known.numbers.has(word)) return 'number';
  if (!/^\p{L}/u.test(piece)) return 'symbol';
  if (known.negations.has(word)) return 'negation';
  if (/^\p{Lu}{2}/u.test(piece)) return 'name';
  if (known.grammar.has(word)) return 'grammar';
  return !isFirst && /^\p{Lu}/u.test(piece) ? 'name' : 'word';
}

/** Whether two words mean the same in some of their senses, as "hold" and "keep" do. */
export function areClose(one: Token, other: Token): boolean {
  const { close } = (lexicon ??= readLexicon());
  return close.some((group) => group.includes(one.key) && group.includes(other.key));
}

export function areOpposite(one: Token, other: Token): boolean {
  return (lexicon ??= readLexicon()).opposites.has(`${one.key} ${other.key}`);
}

/** Whether a token says something about the world. */
export function isTerm({ kind }: Token): boolean {
  return kind !== 'grammar' && kind !== 'negation';
}

export function termKeys(tokens: readonly Token[]): Set<string> {
  return new Set(tokens.filter(isTerm).map(({ key }) => key));
}

/** The terms that make a text about one thing and not another. */
export function factKeys(text: string): Set<string> {
  return termKeys(tokenize(text).filter(({ plain }) => !plain));
}

export function isFigure({ kind }: Token): boolean {
  return kind === 'number' || kind === 'symbol';
}

/** The same for two sentences that differ only in the forms of their words. */
export function keyLine(tokens: readonly Token[]): string {
  return tokens.map(({ key }) => key).join(' ');
}
