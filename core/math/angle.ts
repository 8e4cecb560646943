export const ANGLE_MODES = ['DEG', 'RAD', 'GRAD'] as const;
export type AngleMode = (typeof ANGLE_MODES)[number];

export const ANGLE_UNITS: Record<AngleMode, string> = {
  DEG: 'degrees',
  RAD: 'radians',
  GRAD: 'gradians',
};
