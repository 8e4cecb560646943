import type { ReactNode } from 'react';

export function AnswerServiceControl(): ReactNode {
  return null;
}
