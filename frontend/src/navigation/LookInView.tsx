import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { LookContext, useLook } from '../theme/theme';

/** A new theme or text size reaches the screen in front first, and the covered ones afterwards. */
export function LookInView({ children }: { children: ReactNode }): ReactNode {
  const look = useLook();
  const lagging = useDeferredValue(look);
  return <LookContext value={useIsFocused() ? look : lagging}>{children}</LookContext>;
}
