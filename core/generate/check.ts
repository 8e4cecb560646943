import type { SourcePassage } from '@chalkpack/schemas/answer';
import { splitSentences } from '../text/sentences';
import { distortion, type Distortion, type Source } from './faithful';
import { declines } from './prompt';
import { isFigure, keyLine, termKeys, tokenize, type Token } from './tokens';

export interface GeneratedPart {
  text: string;
  /** The passage that the text rests on. Null only when there were no passages. */
  passageId: string | null;
}

export type Fault = Distortion | 'empty' | 'loop' | 'citation' | 'link';
export type Verdict = { parts: GeneratedPart[]; fault?: never } | { fault: Fault; parts?: never };

const CITATION = / ?\[(\d+(?:, ?\d+)*)\](?=[.!?]|\s*$|\s*\[|\s+\p{Lu})/gu;
const LINK = /:\/\/|\bwww\.|\w@\w|\w\.(?:com|org|net|io|app)\b/i;
/** No passage can vouch for a bare yes or no, so the sentences must speak for themselves. */
const LEAD_IN = /^(?:answer:|(?:yes|no|sure)[,.!])\s+(.)/i;
const CLAUSE_END = /;|,? (?=(?:and|but|while|which) )/g;
const CONDITIONAL = /^(?:If|When|Once) (.+?), (.+)$/;
const SUPPOSING = /^(?:Say|Suppose|Imagine) /;

/**
 * Checks a model's reply sentence by sentence, and finds the passage behind each. With no passages
 * only its form can be checked.
 */
export function checkWording(reply: string, passages: readonly SourcePassage[]): Verdict {
  // Brackets that a passage has itself, such as the interval [0, 1], are not citations.
  const isOwn = (mark: string): boolean => passages.some(({ body }) => body.includes(mark.trim()));
  const cited = [...reply.matchAll(CITATION)].filter(([mark]) => !isOwn(mark));
  const numbers = cited.flatMap(([, list]) => list!.split(',').map(Number));
  if (numbers.some((number) => !passages[number - 1])) return { fault: 'citation' };

  const text = tidy(
    reply.replace(CITATION, (mark) => (isOwn(mark) ? mark : '')),
    passages,
  );
  const sentences = splitSentences(text);
  if (sentences.length === 0 || declines(text)) return { fault: 'empty' };
  if (LINK.test(text)) return { fault: 'link' };
  if (loops(sentences, passages)) return { fault: 'loop' };
  if (passages.length === 0) return { parts: [{ text, passageId: null }] };

  const sources = passages.flatMap(readSources);
  const parts: GeneratedPart[] = [];
  for (const sentence of sentences) {
    const found = findSource(sentence, sources);
    if (typeof found === 'string') return { fault: found };
    // A near copy can only add slips of grammar, so the passage's own sentence takes its place.
    const worded = keyLine(tokenize(sentence)) === keyLine(found.tokens) ? found.text : sentence;
    const last = parts.at(-1);
    if (last?.passageId === found.passageId) last.text += ` ${worded}`;
    else parts.push({ text: worded, passageId: found.passageId });
  }
  return { parts };
}

function tidy(reply: string, passages: readonly SourcePassage[]): string {
  const text = reply
    .replaceAll('**', '')
    .trim()
    .replace(/^"([^"]*)"$/, '$1');
  const [opening = ''] = splitSentences(text);
  if (passages.some(({ body }) => splitSentences(body).includes(opening))) return text;
  return text.replace(LEAD_IN, (_all, letter: string) => letter.toUpperCase());
}

/** A sentence said twice, or words said three times running that no passage has. */
function loops(sentences: string[], passages: readonly SourcePassage[]): boolean {
  const said = sentences.map(tokenize).map(keyLine);
  const [stutter] = /\b(\p{L}.{1,60}? )\1\1/u.exec(sentences.join(' ')) ?? [];
  return (
    new Set(said).size < said.length ||
    (stutter !== undefined && !passages.some(({ body }) => body.includes(stutter)))
  );
}

function readSources({ id, title, body }: SourcePassage): Source[] {
  // A title that names two things does not say which one a sentence is about.
  const topic = /,| and | or | vs/.test(title) ? [] : [...termKeys(tokenize(title))];
  let earlier: string[] = [];
  return splitSentences(body).map((sentence) => {
    const tokens = tokenize(sentence);
    const terms = termKeys(tokens);
    if (!tokens.some(({ pointer }) => pointer)) earlier = [];
    const source = { passageId: id, text: sentence, tokens, terms, topic, earlier };
    earlier = [...earlier, ...termKeys(tokens.filter((token) => !isFigure(token)))];
    return source;
  });
}

/** The sentence that vouches for this one, or for the first half of one that joins two. */
function findSource(sentence: string, sources: Source[]): Source | Distortion {
  const whole = closestSource(tokenize(sentence), sources);
  if (typeof whole !== 'string') return whole;

  // Scraps of two sentences could be made to say anything, so each half must hold most of one.
  const restated = (half: string): Source | null => {
    const claim = tokenize(half);
    const source = closestSource(claim, sources);
    if (typeof source === 'string') return null;
    return sharedTerms(claim, source) > source.terms.size / 2 ? source : null;
  };
  for (const { 0: joint, index } of sentence.matchAll(CLAUSE_END)) {
    const first = restated(sentence.slice(0, index));
    const second = first && restated(sentence.slice(index + joint.length));
    if (first && second && first !== second) return first;
  }
  // "Say A. B." and "A. Then B." may be told as "If A, B."
  const [, condition, outcome] = CONDITIONAL.exec(sentence) ?? [];
  const supposed = condition && restated(condition);
  const next = supposed && restated(outcome!);
  if (!next || next !== sources[sources.indexOf(supposed) + 1]) return whole;
  return SUPPOSING.test(supposed.text) || next.text.startsWith('Then ') ? supposed : whole;
}

function sharedTerms(claim: Token[], { terms }: Source): number {
  return [...termKeys(claim)].filter((key) => terms.has(key)).length;
}

/** Of the sentences that share the most terms with a claim, the shortest is the one that it restates. */
function closestSource(claim: Token[], sources: Source[]): Source | Distortion {
  const scores = sources.map((source) => sharedTerms(claim, source) + 1 / (source.terms.size + 2));
  const best = Math.max(...scores);
  const closest = sources.filter((_source, at) => scores[at] === best);
  const faults = closest.map((source) => distortion(claim, source));
  return closest[faults.indexOf(null)] ?? faults[0] ?? 'strays';
}
