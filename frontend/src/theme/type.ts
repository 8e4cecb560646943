import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet, type TextStyle } from 'react-native';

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

/** A screen has scores of texts and few looks, so each look is made once and shared. */
function shared<Args extends unknown[]>(
  make: (...args: Args) => TextStyle,
): (...args: Args) => TextStyle {
  return weakMapMemoize((...args: Args) => StyleSheet.create({ text: make(...args) }).text);
}

export const inkStyle = shared((color: string) => ({ color }));

/** The one place that applies the in-app text size. The system's own multiplies it afterwards. */
export const typeStyle = shared((size: TextSize | number, textScale: number) => {
  const points = typeof size === 'number' ? size : SIZES[size];
  const isHeading = points >= SIZES.heading;
  const fontSize = points * textScale;
  return {
    fontSize,
    lineHeight: Math.round(fontSize * (isHeading ? 1.22 : 1.42)),
    fontWeight: isHeading ? '700' : '400',
    letterSpacing: isHeading ? -0.3 : 0,
  };
});
