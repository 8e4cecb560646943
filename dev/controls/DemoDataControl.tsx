import type { ReactNode } from 'react';

export function DemoDataControl(): ReactNode {
  return null;
}
