import type Fraction from 'fraction.js';

import type { AngleMode } from '../angle';
import type { Line, Marks } from '../print/typeset';
import type { Expr } from '../tree';

/** One line of working: why it follows, what it says, and which parts of it are new. */
export interface Step extends Marks {
  readonly reason: string;
  readonly line: Line;
}

export interface Value {
  /** As the last step leaves it, such as 11/6 or 4√2. */
  readonly expr: Expr;
  /** Null for an irrational. */
  readonly exact: Fraction | null;
  /** To 30 significant digits. */
  readonly digits: string;
}

export type Outcome =
  | { readonly kind: 'value'; readonly value: Value; readonly inPercent: boolean }
  /** In ascending order. None means that there is no real solution. */
  | { readonly kind: 'roots'; readonly unknown: string; readonly roots: readonly Value[] }
  | { readonly kind: 'identity'; readonly unknown: string; readonly except: readonly Value[] }
  /** An equation with no unknown is true or false. */
  | { readonly kind: 'check'; readonly holds: boolean }
  | { readonly kind: 'simplified'; readonly expr: Expr }
  /** A unit conversion. It has no value where `line` says why there can be none. */
  | { readonly kind: 'measure'; readonly line: Line; readonly value: Value | null }
  | { readonly kind: 'undefined'; readonly reason: string };

export interface Solution {
  readonly kind: 'solved';
  /** The problem as it was understood. */
  readonly problem: Line;
  readonly steps: readonly Step[];
  readonly outcome: Outcome;
  /** The angle mode that was used, where it mattered. */
  readonly angle: AngleMode | null;
  /** What a lesson on this would be called, such as "Adding fractions". */
  readonly topic: string;
}
