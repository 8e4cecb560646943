import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type KeyboardMetrics, type ViewProps } from 'react-native';

/** Where the keyboard is, while it is open. */
export function useKeyboard(): KeyboardMetrics | undefined {
  const [place, setPlace] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics() : undefined));
  useEffect(() => {
    // Android sends only the "Did" events.
    const watches = [
      Keyboard.addListener('keyboardWillShow', (event) => setPlace(event.endCoordinates)),
      Keyboard.addListener('keyboardDidShow', (event) => setPlace(event.endCoordinates)),
      Keyboard.addListener('keyboardWillHide', () => setPlace(undefined)),
      Keyboard.addListener('keyboardDidHide', () => setPlace(undefined)),
    ];
    return () => watches.forEach((watch) => watch.remove());
  }, []);
  // With cross-fade transitions on, iOS reports a closing keyboard as being at the top.
  return place?.screenY ? place : undefined;
}

/**
 * Keeps its children above the keyboard. KeyboardAvoidingView takes its parent to start at the top
 * of the screen, and misses a keyboard that was open before it was mounted.
 */
export function AboveKeyboard({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const view = useRef<View>(null);
  const [bottom, setBottom] = useState(0);
  const keyboard = useKeyboard();
  return (
    <View
      ref={view}
      onLayout={() =>
        view.current?.measure((_x, _y, _width, height, _left, top) => setBottom(top + height))
      }
      style={[style, { paddingBottom: keyboard ? Math.max(0, bottom - keyboard.screenY) : 0 }]}
    >
      {children}
    </View>
  );
}
