import { bandsAbove } from '@chalkpack/core/library/bands';
import type { Card } from '@chalkpack/core/library/card';
import { isSmall, keyOf } from '@chalkpack/core/library/terms';
import { splitTerms } from '@chalkpack/core/library/vocabulary';
import type { Draft } from '../draft';
import { Tally } from './tally';

/** The least likeness, from 0 to 1, for each tie. A shared name needs little more, to rule out namesakes. */
const ALIKE = { sharedName: 0.12, partOfName: 0.3, otherName: 0.5, whenFar: 0.12, followUp: 0.1 };
const FOLLOW_UPS = 4;

export interface Linkable {
  number: number;
  draft: Draft;
  card: Card;
}

export interface Link {
  number: number;
  target: number;
  /** The same topic in another band, or another topic to go on to. */
  relation: 'same' | 'next';
}

interface Profile extends Linkable {
  title: string[];
  /** Of all its names. */
  titleTerms: string[];
  /** Of its title and its main question. */
  mainKeys: string[];
  keys: Set<string>;
  /** Of length 1. */
  vector: Map<string, number>;
}

function profile(passage: Linkable, weightOf: (term: string) => number): Profile {
  const { names, asked, sentences } = passage.card;
  const telling = (terms: string): string[] =>
    splitTerms(terms).filter((term) => !isSmall(term) && term[0] !== '#');
  const key = ({ terms }: { terms: string }): string => keyOf(splitTerms(terms));
  const counts = new Tally();
  counts.add([...asked.map(({ terms }) => terms), ...sentences].flatMap(telling));
  const weighted = [...counts].map(
    ([term, count]) => [term, Math.sqrt(count) * weightOf(term)] as const,
  );
  const length = Math.hypot(...weighted.map(([, weight]) => weight));
  return {
    ...passage,
    title: splitTerms(names[0]?.terms ?? '').filter((term) => term !== 'the'),
    titleTerms: [...new Set(names.flatMap(({ terms }) => telling(terms)))],
    mainKeys: [
      ...names.slice(0, 1),
      ...asked
        .slice(0, 1)
        .filter(({ terms, kind }) => kind === 'define' || telling(terms).length > 2),
    ].map(key),
    keys: new Set([...names, ...asked].map(key)),
    vector: new Map(weighted.map(([term, weight]) => [term, weight / length])),
  };
}

function likeness(a: Profile, b: Profile): number {
  let sum = 0;
  for (const [term, weight] of a.vector) sum += weight * (b.vector.get(term) ?? 0);
  return sum;
}

function isSameTopic(a: Profile, b: Profile, alike: number): boolean {
  const sharesName =
    a.mainKeys.some((key) => b.keys.has(key)) || b.mainKeys.some((key) => a.keys.has(key));
  const holdsTitle = (outer: Profile, inner: Profile): boolean =>
    inner.title.every((term) => outer.titleTerms.includes(term));
  const needed = sharesName
    ? ALIKE.sharedName
    : holdsTitle(a, b) || holdsTitle(b, a)
      ? ALIKE.partOfName
      : ALIKE.otherName;
  // A name means something else more often in another subject, or at a very different age.
  const isFar =
    a.draft.subject !== b.draft.subject || Math.abs(bandsAbove(a.draft.grade, b.draft.grade)) > 2;
  return alike >= needed + (isFar ? ALIKE.whenFar : 0);
}

function byTitleTerm(lessons: Profile[]): Map<string, Profile[]> {
  const titled = new Map<string, Profile[]>();
  for (const lesson of lessons) {
    for (const term of lesson.titleTerms) titled.set(term, [...(titled.get(term) ?? []), lesson]);
  }
  return titled;
}

/** For each passage, the likest lesson on its topic in each band, then the likest on other topics. */
export function findLinks(passages: Linkable[], weightOf: (term: string) => number): Link[] {
  const profiles = passages.map((passage) => profile(passage, weightOf));
  const lessons = profiles.filter(({ draft }) => draft.kind === 'lesson');
  const titled = byTitleTerm(lessons);
  const shelves = new Map(
    [...new Set(lessons.map(({ draft }) => draft.subject + draft.grade))].map((shelf) => [
      shelf,
      byTitleTerm(lessons.filter(({ draft }) => draft.subject + draft.grade === shelf)),
    ]),
  );

  return profiles.flatMap((passage, at) => {
    const { number, draft } = passage;
    const onShelf = shelves.get(draft.subject + draft.grade);
    const mentioned = [...passage.vector.keys()].flatMap((term) => onShelf?.get(term) ?? []);
    const neighbours = [
      ...new Set([...passage.titleTerms.flatMap((term) => titled.get(term) ?? []), ...mentioned]),
    ]
      .filter((lesson) => lesson !== passage)
      .map((lesson) => ({ lesson, alike: likeness(passage, lesson) }))
      .filter(({ alike }) => alike >= ALIKE.followUp)
      .sort((a, b) => b.alike - a.alike);

    const same = new Map<string, Profile>();
    const next: Profile[] = [];
    for (const { lesson, alike } of neighbours) {
      const { grade, subject } = lesson.draft;
      const isPeer = draft.kind === 'lesson' && grade === draft.grade;
      if (!isPeer && isSameTopic(passage, lesson, alike))
        same.set(grade, same.get(grade) ?? lesson);
      else if (grade === draft.grade && subject === draft.subject) next.push(lesson);
    }
    // Failing any that are alike, the unit's next lessons follow on.
    const following = [1, 2, -1].flatMap((step) => profiles[at + step] ?? []);
    next.push(
      ...following.filter(
        (lesson) =>
          lesson.draft.kind === 'lesson' &&
          lesson.draft.unit === draft.unit &&
          !next.includes(lesson),
      ),
    );
    return [
      ...[...same.values()].map((lesson): Link => ({
        number,
        target: lesson.number,
        relation: 'same',
      })),
      ...next
        .slice(0, FOLLOW_UPS)
        .map((lesson): Link => ({ number, target: lesson.number, relation: 'next' })),
    ];
  });
}
