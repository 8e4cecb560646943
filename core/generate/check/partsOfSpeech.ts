import { lexicon } from './lexicon';
import { isTerm, type Token } from './token';

const HELPING = ['be', 'have', 'can', 'will', 'do'];
const BEFORE_VERBS = ['to', 'can', 'will', 'do', 'it', 'which', 'that', 'then'];
const AFTER_NOUNS = [...HELPING, 'of', ',', '.'];
const ADVERB = /ly$|^(?:often|sometimes|always|just|must|may|might)$/;

/** Gives each term a `part`. It is a guess, which the check weighs and never relies on. */
export function guessParts(tokens: Token[]): void {
  let clauseWithVerb = -1;
  tokens.forEach((token, at) => {
    if (isTerm(token)) token.part = partAt(tokens, at, clauseWithVerb === token.clause);
    if (token.part === 'verb' || HELPING.includes(token.tag)) clauseWithVerb = token.clause;
  });
}

function partAt(tokens: Token[], at: number, hasVerb: boolean): Token['part'] {
  const { kind, key, word, tag, followsArticle } = tokens[at]!;
  if (kind !== 'word') return 'noun';
  if (tag === 'way') return 'preposition';
  const { parts } = lexicon();
  const listed = parts.get(key);
  if (!listed && ADVERB.test(word)) return 'adverb';

  const plainly = listed === 'adjective' ? listed : 'noun';
  const last = tokens
    .slice(Math.max(0, at - 4), at)
    .findLast((other) => other.part !== 'adverb' && !['also', 'negation'].includes(other.tag));
  if (followsArticle || last?.tag === 'its') return plainly;
  if (listed === 'verb' || /[^e]ed$/.test(word)) return 'verb';
  if (listed !== 'either') return plainly;

  const next = tokens[at + 1]!;
  const isLedIn =
    last &&
    (BEFORE_VERBS.includes(last.tag) || /^(?:you|we|must|may|might)$/.test(tokens[at - 1]!.word));
  const hasObject = next.followsArticle || ['its', 'it', 'by'].includes(next.tag);
  const agreesWithSubject =
    !hasVerb &&
    last?.part === 'noun' &&
    (last.kind !== 'word' || last.word.endsWith('s') !== word.endsWith('s')) &&
    !AFTER_NOUNS.includes(next.tag) &&
    parts.get(next.key) !== 'verb';
  return isLedIn || hasObject || agreesWithSubject || word.endsWith('ing') ? 'verb' : 'noun';
}
