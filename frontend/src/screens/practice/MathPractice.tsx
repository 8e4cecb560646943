import type { ReactNode } from 'react';

export function MathPractice(): ReactNode {
  return null;
}
