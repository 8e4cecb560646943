import { z } from 'zod';
import { requiredText, textUpTo } from '../text';
import { id, instant } from './fields';

export const PROGRAM_NAME_LIMIT = 40;
export const MAX_GRAPHS = 4;

export const angleMode = z.enum(['DEG', 'RAD', 'GRAD']);

export const calcProgram = z.object({
  id,
  name: requiredText(PROGRAM_NAME_LIMIT, 'Give the program a name.'),
  inputs: z.array(z.string()),
  body: textUpTo(50_000),
  updatedAt: instant,
});
export type CalcProgram = z.infer<typeof calcProgram>;

const pastCalculation = z.object({
  id,
  expression: z.string(),
  angle: angleMode,
  /** The result to 30 digits, plain or in e-notation. */
  digits: z.string().regex(/^-?\d{1,30}(\.\d{1,40})?(e[-+]\d{1,9})?$/),
});
export type PastCalculation = z.infer<typeof pastCalculation>;

/** How the math tools were left. */
const mathSettings = z.object({
  id: z.literal('math'),
  angle: angleMode,
  keypad: z.enum(['standard', 'scientific']),
  graphAngle: angleMode,
  graphs: z.array(z.string()).max(MAX_GRAPHS),
});
export type MathSettings = z.infer<typeof mathSettings>;

export const mathCollections = {
  calcPrograms: calcProgram,
  calculations: pastCalculation,
  mathSettings,
};
