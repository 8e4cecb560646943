import type { Records } from '@chalkpack/schemas/records/collections';
import type { Question } from '@chalkpack/schemas/records/practice';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';
import type { Random } from '../../ports';
import { shuffled } from '../../random';

const CARDS_PER_REVIEW = 15;

/** A card that the student turns over and marks for themselves. */
export interface Recall {
  kind: 'word' | 'answer';
  prompt: string;
  answer: string;
}

export interface ReviewItem {
  /** The id of the starred word, note or missed question that it comes from. */
  id: string;
  card: Question | Recall;
  due: string;
}

interface Sources extends Pick<Records, 'starredWords' | 'missedQuestions' | 'reviewStates'> {
  savedAnswers: Records['notes'];
}

/** The same question has the same id, however often it is missed. */
export function questionId(question: Question): string {
  return question.kind === 'sum' ? question.prompt : `${question.task}: ${question.prompt}`;
}

/** Everything under review, soonest first. A new item is due from the moment that it was made. */
export function reviewItems(sources: Sources): ReviewItem[] {
  const memories = new Map(sources.reviewStates.map(({ id, memory }) => [id, memory]));
  const items: ReviewItem[] = [];
  function add(id: string, card: ReviewItem['card'], madeAt: string): void {
    const memory = memories.get(id);
    if (memory !== null) items.push({ id, card, due: memory?.due ?? madeAt });
  }
  for (const { id, question, createdAt } of sources.missedQuestions) add(id, question, createdAt);
  for (const { id, word, meaning, starredAt } of sources.starredWords) {
    add(id, { kind: 'word', prompt: word, answer: meaning }, starredAt);
  }
  for (const { id, title, body, createdAt } of sources.savedAnswers) {
    const answer = body.split(/\n\nSources:?\n/, 1)[0]!.trim();
    if (answer && title.trim()) add(id, { kind: 'answer', prompt: title, answer }, createdAt);
  }
  return items.sort((a, b) => (a.due < b.due ? -1 : Number(a.due > b.due)));
}

/** The queue is daily: what falls due tonight is there in the morning. */
export function dueOn(items: readonly ReviewItem[], day: Date): ReviewItem[] {
  const end = endOfDay(day).toISOString();
  return items.filter(({ due }) => due <= end);
}

/** "today", "tomorrow", "in 12 days". Nothing is ever called late. */
export function whenDue({ due }: ReviewItem, today: Date): string {
  const days = differenceInCalendarDays(due, today);
  return days <= 0 ? 'today' : days === 1 ? 'tomorrow' : `in ${days} days`;
}

/** The items that have waited longest. Choices move about, so that a place cannot be learned. */
export function dealReview(items: readonly ReviewItem[], now: Date, random: Random): ReviewItem[] {
  return dueOn(items, now)
    .slice(0, CARDS_PER_REVIEW)
    .map(({ card, ...item }) => ({
      ...item,
      card: card.kind === 'choice' ? { ...card, choices: shuffled(random, card.choices) } : card,
    }));
}
