import { spoken } from '@chalkpack/core/practice/spoken';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

/** A screen reader says `words` in place of the children, and again whenever they change. */
export function Announced({ words, ...rest }: ViewProps & { words: string }): ReactNode {
  const label = spoken(words);
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return <View {...rest} accessible role="status" aria-label={label} />;
}
