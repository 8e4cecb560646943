import type { SourcePassage } from '@chalkpack/schemas/answer';
import { splitSentences } from '../../text/sentences';
import { declines } from '../prompt';
import { compare, readSource } from './comparison';
import { editsOf, riskOf } from './risk';
import { breach, type Breach } from './rules/breach';
import { isPointer, isTerm, type Token } from './token';
import { keyLine, tokenize } from './tokenize';
import weights from './weights.json';

export interface GeneratedPart {
  text: string;
  /** The passage that the text rests on. Null only when there were no passages. */
  passageId: string | null;
}

export type Fault = Breach | 'meaning' | 'length' | 'empty' | 'loop' | 'citation' | 'link';
export type Verdict = { parts: GeneratedPart[]; fault?: never } | { fault: Fault; parts?: never };

interface Source {
  passage: SourcePassage;
  tokens: Token[];
}

const CITATION = / ?\[(\d+(?:, ?\d+)*)\](?=[.!?]|\s*$|\s*\[|\s+\p{Lu})/gu;
const LINK = /:\/\/|\bwww\.|\w@\w|\w\.(?:com|org|net|io|app)\b/i;
/** No passage can vouch for a bare yes or no, so the sentences must speak for themselves. */
const LEAD_IN = /^(?:answer:|(?:yes|no|sure)[,.!])\s+(.)/i;
/** The odds of a changed meaning at which wording is stopped. */
const RISK_BAR = 1.35;
/** In a passage and its rewording together. Comparing them can take time in the cube of this. */
const MOST_TOKENS = 400;

/**
 * Finds the passage behind each sentence of a model's reply, and checks the sentence against it.
 * With no passages only the reply's form can be checked.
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

  const parts: GeneratedPart[] = [];
  for (const [source, own] of bySource(sentences, passages)) {
    // After another passage's sentences, "it" would stand for the wrong thing.
    if (parts.length > 0 && isPointer(tokenize(own)[0]!)) return { fault: 'meaning' };
    const fault = faultIn(own, source);
    if (fault) return { fault };
    parts.push({ text: own.join(' '), passageId: source.passage.id });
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
  const [stutter] = /\b(\p{L}.{1,60}? )\1\1/u.exec(sentences.join(' ')) ?? [];
  return (
    new Set(sentences.map(keyLine)).size < sentences.length ||
    (stutter !== undefined && !passages.some(({ body }) => body.includes(stutter)))
  );
}

/** Groups sentences in a row that rest on one passage: the one that has most of their terms. */
function bySource(sentences: string[], passages: readonly SourcePassage[]): [Source, string[]][] {
  const sources = passages.map((passage) => ({ passage, tokens: readSource(passage) }));
  const groups: [Source, string[]][] = [];
  for (const sentence of sentences) {
    const terms = tokenize([sentence]).filter(isTerm);
    const shared = ({ tokens }: Source): number =>
      terms.filter(({ key }) => tokens.some((token) => token.key === key)).length;
    const last = groups.at(-1);
    const source = sources.reduce(
      (best, other) => (shared(other) > shared(best) ? other : best),
      last?.[0] ?? sources[0]!,
    );
    // A near copy can only add slips of grammar, so the passage's own sentence takes its place.
    const line = keyLine(sentence);
    const worded =
      splitSentences(source.passage.body).find((own) => keyLine(own) === line) ?? sentence;
    if (last?.[0] === source) last[1].push(worded);
    else groups.push([source, [worded]]);
  }
  return groups;
}

/** The sentences' risks add up, so a long answer must keep closer to its passage than a short one. */
function faultIn(sentences: string[], { passage, tokens }: Source): Fault | null {
  const lines = (all: string[]): string => `\n${all.join('\n')}\n`;
  if (lines(splitSentences(passage.body)).includes(lines(sentences))) return null;
  if (tokens.length + tokenize(sentences).length > MOST_TOKENS) return 'length';
  const comparison = compare(sentences, tokens);
  return breach(comparison) ?? (riskOf(editsOf(comparison), weights) < RISK_BAR ? null : 'meaning');
}
