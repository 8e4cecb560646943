import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 250;

/** Covers its parent for a moment, so that a double tap cannot hit the buttons that have just come. */
export function DoubleTapShield(): ReactNode {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up && <View collapsable={false} style={[StyleSheet.absoluteFill, styles.shield]} />;
}

const styles = StyleSheet.create({ shield: { zIndex: 1, userSelect: 'none' } });
