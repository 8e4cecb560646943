import { NOTE_TITLE_LIMIT } from '@chalkpack/schemas/records/notes';
import type { LessonPlan } from '@chalkpack/schemas/records/teacher';
import { headline } from '../text/cut';
import { dayLabel } from '../text/days';

const UNTITLED = 'Untitled lesson';

/** Short enough for a row, and for the note that a scanned plan becomes. */
export function planTitle({ title }: LessonPlan): string {
  return headline(title, NOTE_TITLE_LIMIT) || UNTITLED;
}

export function planText(plan: LessonPlan): string {
  return `${plan.title.trim() || UNTITLED}\n\n${planBody(plan)}`.trim();
}

/** One item for each line that says something, without a bullet or a number typed before it. */
export function itemsIn(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim().replace(/^([•*-]|\d{1,2}[.)])\s+(?=\p{L}{2})/u, ''))
    .filter(Boolean);
}

export function isBlank(plan: LessonPlan): boolean {
  return plan.title.trim() === '' && planBody(plan) === '';
}

/** All but the title, as plain text. */
export function planBody({ date, objectives, activities, homework }: LessonPlan): string {
  const section = (heading: string, lines: string[]): string =>
    lines.some(Boolean) ? [heading, ...lines].join('\n') : '';
  return [
    date && dayLabel(date),
    section(
      'Objectives',
      objectives.map((objective) => `• ${objective}`),
    ),
    section(
      'Activities',
      activities.map((activity, index) => `${index + 1}. ${activity}`),
    ),
    section('Homework', [homework.trim()]),
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function periodOf({ date }: LessonPlan, today: string): 'Coming up' | 'No date' | 'Earlier' {
  if (date === null) return 'No date';
  return date < today ? 'Earlier' : 'Coming up';
}

/** The next lesson first, then those with no date, then the past from the latest back. */
export function inTeachingOrder(plans: readonly LessonPlan[], today: string): LessonPlan[] {
  const byDate = [...plans].sort(
    (a, b) => Date.parse(a.date ?? today) - Date.parse(b.date ?? today),
  );
  const within = (period: ReturnType<typeof periodOf>): LessonPlan[] =>
    byDate.filter((plan) => periodOf(plan, today) === period);
  return [...within('Coming up'), ...within('No date').reverse(), ...within('Earlier').reverse()];
}
