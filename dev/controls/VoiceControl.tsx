import type { ReactNode } from 'react';

export function VoiceControl(): ReactNode {
  return null;
}
