import type { ReactNode } from 'react';
import type { CaptureServices } from '../capture';

export const captureServices: CaptureServices = {};

export function CaptureHost({ children }: { children?: ReactNode }): ReactNode {
  return children;
}
