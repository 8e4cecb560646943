import { termsOf } from '@chalkpack/core/library/terms';
import { LIBRARY_SUBJECTS, type LibrarySubject } from '@chalkpack/schemas/school';
import type { Draft } from '../library/draft';

const SMOOTHING = 0.1;

/** Learns from our lessons which words belong to which subject (naive Bayes), to shelve outside text. */
export function subjectGuesser(lessons: Draft[]): (text: string) => LibrarySubject {
  const known = new Set<string>();
  const subjects = LIBRARY_SUBJECTS.map((subject) => {
    const stems = lessons
      .filter((lesson) => lesson.subject === subject)
      .flatMap(({ title, body }) => [...new Set(termsOf(`${title} ${body}`))]);
    const counts = new Map<string, number>();
    for (const stem of stems) {
      counts.set(stem, (counts.get(stem) ?? 0) + 1);
      known.add(stem);
    }
    return { subject, counts, total: stems.length };
  }).filter(({ total }) => total > 0);

  return (text) => {
    const stems = [...new Set(termsOf(text))].filter((stem) => known.has(stem));
    const scored = subjects.map(({ subject, counts, total }) => ({
      subject,
      score: stems.reduce(
        (sum, stem) =>
          sum + Math.log(((counts.get(stem) ?? 0) + SMOOTHING) / (total + SMOOTHING * known.size)),
        0,
      ),
    }));
    return scored.sort((a, b) => b.score - a.score)[0]!.subject;
  };
}
