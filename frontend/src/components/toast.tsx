import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { corner, space, touch } from '../theme/measures';
import { darkPalette, lightPalette } from '../theme/palettes';
import { LookContext, useLook } from '../theme/theme';
import { Button } from './Button';
import { DoubleTapShield } from './DoubleTapShield';
import { useKeyboard } from './keyboard';
import { Text } from './Text';

interface ToastAction {
  label: string;
  onPress: () => void;
}

/** How long a toast with an action, such as Undo, stays. */
export const ACTION_TOAST_MS = 7000;

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_TOAST_MS : 3500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function Bubble({
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const look = useLook();
  // The other theme's colours set it apart from the cards and buttons that it floats over.
  const colors = look.dark ? lightPalette : darkPalette;
  const { action } = props;
  if (!isVisible) return null;
  return (
    <LookContext value={{ ...look, colors }}>
      <View role="status" style={[styles.bubble, { backgroundColor: colors.raised }]}>
        <View style={styles.message}>
          <Text bold>{text1}</Text>
        </View>
        {action && (
          <Button
            kind="plain"
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </LookContext>
  );
}

const config: ToastConfig = { success: (params) => <Bubble {...params} /> };

/** High enough to clear the tab bar and a screen's main button. */
const CLEARANCE = 148;
/** The keyboard covers the tab bar, which leaves the button. */
const KEYBOARD_CLEARANCE = 84;

/** A toast follows a save or a deletion, which can slide another row's button under the finger. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState(0);
  // The library follows the keyboard on iOS only.
  const keyboard = useKeyboard();
  const clearance = Math.max(CLEARANCE, (keyboard?.height ?? 0) + KEYBOARD_CLEARANCE);
  return (
    <>
      {shown > 0 && <DoubleTapShield key={shown} />}
      <Toast
        config={config}
        position="bottom"
        bottomOffset={bottom + clearance}
        swipeable={false}
        onShow={() => setShown((count) => count + 1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '92%',
    minHeight: touch.roomy,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.lg,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
});
