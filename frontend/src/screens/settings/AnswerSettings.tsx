import type { ReactNode } from 'react';

export function AnswerSettings(): ReactNode {
  return null;
}
