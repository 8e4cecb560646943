import type { AngleMode } from '../angle';
import { asMathError, toRefused, type Refused } from '../errors';
import { evaluate } from '../evaluate/evaluate';
import { pinAngles, remember } from '../evaluate/remember';
import { parseCalculation } from '../parse/parse';
import type { Expr } from '../tree';
import { substitute } from '../walk';

export const ANS = 'Ans';
const VARIABLES = [ANS];

export type Calculation =
  | { readonly kind: 'value'; readonly digits: string; readonly expr: Expr }
  | { readonly kind: 'undefined'; readonly reason: string }
  | Refused;

/** From text to 30 significant digits. `ans` is what `Ans` stands for, from `keepAsAns`. */
export function calculate(text: string, mode: AngleMode, ans: Expr | null = null): Calculation {
  try {
    const typed = parseCalculation(text, VARIABLES);
    const expr = ans ? substitute(typed, new Map([[ANS, ans]])) : typed;
    return { kind: 'value', digits: evaluate(expr, mode), expr };
  } catch (error) {
    const { kind, message } = asMathError(error);
    return kind === 'undefined' ? { kind, reason: message } : toRefused(error);
  }
}

/** Keeps a result unrounded, so 1 ÷ 3 and then Ans × 3 gives exactly 1. */
export function keepAsAns(expr: Expr, mode: AngleMode): Expr {
  return pinAngles(remember(expr, mode), mode);
}
