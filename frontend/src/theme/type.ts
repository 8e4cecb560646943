import type { TextStyle } from 'react-native';

const SIZES = {
  hero: 32,
  display: 28,
  title: 24,
  heading: 20,
  large: 18,
  body: 16,
  small: 14,
  label: 12,
} as const;

export type TextSize = keyof typeof SIZES;

/** The one place that applies the in-app text size. The system's own multiplies it afterwards. */
export function typeStyle(size: TextSize | number, textScale: number): TextStyle {
  const points = typeof size === 'number' ? size : SIZES[size];
  const isHeading = points >= SIZES.heading;
  const fontSize = points * textScale;
  return {
    fontSize,
    lineHeight: Math.round(fontSize * (isHeading ? 1.22 : 1.42)),
    fontWeight: isHeading ? '700' : '400',
    letterSpacing: isHeading ? -0.3 : 0,
  };
}
