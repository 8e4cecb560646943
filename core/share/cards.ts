import type { CardDetails, CardGrade } from '@chalkpack/schemas/records/sharing';
import { fold } from '../text/fold';

export interface CardFilter {
  grade: CardGrade | null;
  subject: string | null;
}

type Subjects = Pick<CardDetails, 'subjects' | 'favourite'>;

export function gradeName(grade: CardGrade): string {
  return grade === 'College' ? grade : `Grade ${grade}`;
}

/** The subjects on some cards, each once however it is spelled, with a card's favourite first. */
export function subjectsOn(cards: readonly Subjects[]): string[] {
  const names = new Map<string, string>();
  for (const name of cards.flatMap(({ favourite, subjects }) => [favourite, ...subjects])) {
    const key = fold(name);
    if (key && !names.has(key)) names.set(key, name);
  }
  return [...names.values()];
}

export function passesFilter(card: CardDetails, { grade, subject }: CardFilter): boolean {
  if (grade !== null && card.grade !== grade) return false;
  return subject === null || subjectsOn([card]).map(fold).includes(fold(subject));
}
