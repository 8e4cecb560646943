/** A stretch of the text as typed. An empty one marks the place where something is missing. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

/** Input that gets no answer, with words for the student. */
export interface Refused {
  readonly kind: 'refused';
  readonly message: string;
  readonly span: Span | null;
}

export const UNDEFINED = 'Undefined';
export const NO_REAL_SOLUTION = 'No real solution.';

/** Thrown inside `core/math` only. Each tool's entry point turns it into a plain result. */
export class MathError extends Error {
  readonly kind: 'undefined' | 'refused';
  readonly span: Span | null;

  constructor(kind: MathError['kind'], message: string, span: Span | null = null) {
    super(message);
    this.kind = kind;
    this.span = span && { start: span.start, end: span.end };
  }
}

export function refused(message: string, span?: Span): MathError {
  return new MathError('refused', message, span);
}

export function noValue(reason: string): MathError {
  return new MathError('undefined', reason);
}

export function outOfRange(): MathError {
  return refused('That number is too big or too small to work out.');
}

/** Anything else that was caught is a fault of ours, and goes on up. */
export function asMathError(error: unknown): MathError {
  if (error instanceof MathError) return error;
  throw error;
}

export function toRefused(error: unknown): Refused {
  const { message, span } = asMathError(error);
  return { kind: 'refused', message, span };
}

/** Gives null where the work has no real value. A refusal still throws. */
export function unlessUndefined<T>(work: () => T): T | null {
  try {
    return work();
  } catch (error) {
    if (asMathError(error).kind === 'undefined') return null;
    throw error;
  }
}
