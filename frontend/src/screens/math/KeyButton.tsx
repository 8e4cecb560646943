import type { ReactNode } from 'react';
import { Key, type KeyProps } from '../../components/Key';
import { useTextZoom } from '../../theme/theme';

/** The widest that a label may be on the narrowest key, in points. */
const LABEL_ROOM = 36;
const LETTER_WIDTH = 0.58;

interface Props extends Omit<KeyProps, 'face' | 'points'> {
  face: { name: string; label: string };
  size?: number;
}

/** A math key, whose label grows with the text size for as long as it fits. */
export function KeyButton({ face: { name, label }, size = 22, ...key }: Props): ReactNode {
  const points = Math.min(size * useTextZoom(), LABEL_ROOM / (label.length * LETTER_WIDTH));
  return <Key {...key} repeats aria-label={name} face={label} points={points} />;
}
