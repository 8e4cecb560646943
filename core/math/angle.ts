import type { MathSettings } from '@chalkpack/schemas/records/math';

export type AngleMode = MathSettings['angle'];

export const ANGLE_UNITS: Record<AngleMode, string> = {
  DEG: 'degrees',
  RAD: 'radians',
  GRAD: 'gradians',
};

/** Whether the angle mode can change what a text works out to. */
export function usesAngles(text: string): boolean {
  return /(?:sin|cos|tan|sec|csc|cot)(?![a-z])|°/i.test(text);
}
