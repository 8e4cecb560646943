import { anyOf } from '../../text/patterns';
import type { Query } from '../query';
import { coverage, weightOf } from './match';

/** Wording that points away from any book: to the asker's life, the present, a class or a taste. */
const OUTSIDE_BOOKS = {
  mine: /\b(?:my|our|mine)\b/,
  aboutMine:
    /^(?:(?:what|who|where|when|how \w+) (?:is|are|was)|is) my\b|^(?:are|do|can|did) you\b|\b(?:day|time|date|year|month) is it\b/,
  aboutMe:
    /\b(?:(?:did|will|am|was|have) (?:i|we)|are we|do (?:i|we) have(?! to)|should i|i (?:got|get)|me|(?:are|were|did|will) you|do you (?:like|think|have|love|want)|your (?:name|favou?rite))\b/,
  now: anyOf(
    /\b(?:todays?|tonights?|tomorrows?|yesterdays?|now|currently|latest|newest|trending|near me|here|outside$|so far|yet$)\b/,
    /\b(?:this|last|next) (?:week|weekend|year|month|night|morning|afternoon|season|semester|term|summer|winter)s?\b/,
    /\b(?:(?:on|for|this|next|last) (?:mon|tues|wednes|thurs|fri|satur|sun)days?|the next|going to|who will|when will|(?:the )?current (?:president|prime|price|king|queen|pope|governor))\b/,
  ),
  classroom: anyOf(
    /\b(?:mr|mrs|ms|miss|teachers?|professor|prof|coach|principal of|homework|due|worksheet|syllabus|locker|password|answer key|answers (?:to|for))\b/,
    /\b(?:page|question|number|problem|chapter|unit|lesson|week|sentence|exercise|figure|table) \d|\bpart [a-e]\b(?! \w+ plays)|\b(?:what|which) (?:page|room|time (?:is|does|do))\b|\bon the (?:\w+ )?(?:test|quiz|exam|final|board)\b/,
  ),
  taste:
    /\b(?:(?<!would )best(?! (?:way|for|describes|explains))|worst|better|coolest|cutest|prettiest|nicest|funniest|easiest|hardest|favou?rite|boring|annoying|fun|pretty|cool)\b/,
  pointing:
    /^(?:\w+ ){0,5}(?:this|these|he|she|they)\b(?: \w+){0,5}$|\bin the (?:picture|photo|diagram|video)\b/,
};

export function isOutsideBooks({ text }: Query): boolean {
  return Object.values(OUTSIDE_BOOKS).some((pattern) => pattern.test(text));
}

/** What ranking knows of a question by itself. */
export function questionFeatures(query: Query): Record<string, number> {
  const { kind, terms, text } = query;
  const outside = Object.entries(OUTSIDE_BOOKS).map(([name, pattern]) => [
    name,
    Number(pattern.test(text)),
  ]);
  return {
    ...Object.fromEntries(outside),
    weight: Math.log1p(weightOf(query)) / 3,
    length: Math.min(terms.length, 12) / 8,
    isOneTerm: Number(terms.length === 1),
    asksToDefine: Number(kind === 'define'),
    asksForName: Number(kind === 'name'),
    asksByDescribing: Number(query.describes),
    asksForFact: Number(['amount', 'when', 'where', 'who'].includes(kind)),
    asksToExplain: Number(['why', 'how', 'method'].includes(kind)),
    asksToCompare: Number(kind === 'compare'),
    unseen: coverage(
      query,
      terms.map(({ lessons }) => Number(lessons === 0)),
    ),
    nonsense: Number(terms.some(({ isNonsense }) => isNonsense)),
    slips: Math.max(0, ...terms.map(({ slips }) => slips)) / 2,
  };
}
