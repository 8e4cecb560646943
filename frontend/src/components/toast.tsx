import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { corner, space, touch } from '../theme/measures';
import { darkPalette, lightPalette } from '../theme/palettes';
import { LookContext, useLook } from '../theme/theme';
import { adviceFor } from './advice';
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
}

function Bubble({ text1, props }: ToastShowParams): ReactNode {
  const look = useLook();
  // The other theme's colours set it apart from the cards and buttons that it floats over.
  const colors = look.dark ? lightPalette : darkPalette;
  const action: ToastAction | undefined = props?.action;
  const advice = adviceFor(text1);
  return (
    <LookContext value={{ ...look, colors }}>
      <View role="status" style={[styles.bubble, { backgroundColor: colors.raised }]}>
        <View style={styles.message}>
          <Text bold>{text1}</Text>
          {!!advice && <Text size="small">{advice}</Text>}
        </View>
        {action && (
          <Button
            kind="plain"
            label={action.label}
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </LookContext>
  );
}

interface Showing {
  toast?: ToastShowParams;
  /** Says whether a dialog is drawing it. */
  setInDialog?: (inDialog: boolean) => void;
}

const ShowingContext = createContext<Showing>({});

/**
 * A dialog is a window of its own, over the host, so it draws any toast that comes while it is open.
 * A second `Toast` would not do: the library picks whichever rendered last, and a toast would go
 * with its dialog.
 */
export function ToastOverDialog(): ReactNode {
  const { toast, setInDialog } = use(ShowingContext);
  const [earlier] = useState(toast);
  const drawn = !!toast && toast !== earlier;
  useLayoutEffect(() => {
    if (!drawn) return;
    setInDialog?.(true);
    return () => setInDialog?.(false);
  }, [drawn, setInDialog]);
  return (
    drawn && (
      <View style={styles.overDialog}>
        <Bubble {...toast} />
      </View>
    )
  );
}

/** High enough to clear the tab bar and a screen's main button. */
const CLEARANCE = 148;
/** The keyboard covers the tab bar, which leaves the button. */
const KEYBOARD_CLEARANCE = 84;

/** A toast follows a save or a deletion, which can slide another row's button under the finger. */
export function ToastHost({ children }: { children?: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState(0);
  const [toast, setToast] = useState<ToastShowParams>();
  const [inDialog, setInDialog] = useState(false);
  // The library follows the keyboard on iOS only.
  const keyboard = useKeyboard();
  const clearance = Math.max(CLEARANCE, (keyboard?.height ?? 0) + KEYBOARD_CLEARANCE);

  function onShow(next: ToastShowParams): void {
    setShown((count) => count + 1);
    setToast(next);
    AccessibilityInfo.announceForAccessibility(next.text1 ?? '');
  }

  return (
    <>
      <ShowingContext value={{ toast, setInDialog }}>{children}</ShowingContext>
      {shown > 0 && <DoubleTapShield key={shown} />}
      <Toast
        config={{
          success: ({ isVisible, text1, props }) =>
            isVisible && !inDialog && <Bubble text1={text1} props={props} />,
        }}
        position="bottom"
        bottomOffset={bottom + clearance}
        swipeable={false}
        onShow={onShow}
        onHide={() => setToast(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // At the top, it is clear of the dialog's buttons and of the keyboard.
  overDialog: {
    position: 'absolute',
    top: 0,
    width: '100%',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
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
