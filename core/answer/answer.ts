import type { GradeBand, LibrarySubject } from '@chalkpack/schemas/school';
import type { Passage } from '../library/passage';

export const NOT_FROM_LIBRARY = 'Not from library.';
export const NEEDS_PACK = 'Install the knowledge pack or turn on online answers.';

export interface Question {
  question: string;
  band: GradeBand;
  /** Lifts that subject's passages, and never hides the others. */
  subject?: LibrarySubject;
}

export interface AnswerPart {
  /** Plain text. */
  text: string;
  /** The id of the passage that it comes from or is explained by, which is among `passages`. */
  citation: string | null;
}

/** A passage to go on to: show `question` or `title`, and hand `id` to `answerFrom`. */
export interface Lead {
  id: string;
  title: string;
  grade: GradeBand;
  question: string;
}

export interface Answer {
  /**
   * `safety` is the fixed reply to a child in danger: no model sees it, nothing is sent or kept.
   * `none` says "Not from library.", and `no-pack` asks for the pack.
   */
  kind: 'library' | 'math' | 'word' | 'safety' | 'none' | 'no-pack';
  /** Never empty. A comparison has one part for each side. */
  parts: AnswerPart[];
  /** The best five at most, the cited ones first. */
  passages: Passage[];
  /** Follow-up questions or, when nothing answers, the nearest topics. */
  leads: Lead[];
  /** True when a cited passage is written for a band above the student's. */
  forOlderReaders: boolean;
  /** The same topic for a lower or a higher band. */
  simpler: Lead | null;
  deeper: Lead | null;
  /** What to open for more: the solver's input for `math`, the headword for `word`. */
  lookup: string | null;
}

export function answerText({ parts }: Answer): string {
  return parts.map(({ text }) => text).join('\n\n');
}

/** The ids of the cited passages, each once, in order. */
export function citationsOf({ parts }: Answer): string[] {
  return [...new Set(parts.flatMap(({ citation }) => citation ?? []))];
}

/** An answer that is one text and nothing more. */
export function plainAnswer(kind: Answer['kind'], text: string): Answer {
  return {
    kind,
    parts: [{ text, citation: null }],
    passages: [],
    leads: [],
    forOlderReaders: false,
    simpler: null,
    deeper: null,
    lookup: null,
  };
}
