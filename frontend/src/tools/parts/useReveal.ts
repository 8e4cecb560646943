import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../../theme/measures';

/** React Native's types leave this method out. */
export type Scroller = ScrollView & { getInnerViewRef(): View };

export const RoundScroller = createContext<RefObject<Scroller | null>>({ current: null });

/** Android runs a scroll ahead of any layout that is still waiting, and would stop at the old end. */
const LAYOUT_MS = 80;

/**
 * A ref for the view that holds a card's answer. Once that is `shown`, the round scrolls to as much
 * of what follows as it can without losing the view's top.
 */
export function useReveal(shown: boolean): RefObject<View | null> {
  const scroller = use(RoundScroller);
  const view = useRef<View>(null);
  const animated = !useReducedMotion();
  useEffect(() => {
    const round = scroller.current;
    if (!shown || !round) return;
    const timer = setTimeout(() => {
      view.current?.measureLayout(round.getInnerViewRef(), (_x, y) =>
        round.scrollTo({ y: y - space.sm, animated }),
      );
    }, LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [shown, scroller, animated]);
  return view;
}
