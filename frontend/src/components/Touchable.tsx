import { explain } from '@chalkpack/core/refusal';
import { createContext, use, useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Toast from 'react-native-toast-message';

/** While a promise that it returns is pending, more presses are ignored. A rejection is shown. */
export type OnPress = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: OnPress;
  style?: StyleProp<ViewStyle>;
}

/** True greys out every control beneath it. */
export const Unavailable = createContext(false);

/** The base of everything that can be tapped. */
export function Touchable({ onPress, style, ...rest }: TouchableProps): ReactNode {
  const disabled = use(Unavailable) || rest.disabled;
  const pending = useRef(false);

  function press(): void {
    if (pending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    pending.current = true;
    result
      .catch((error: unknown) => Toast.show({ text1: explain(error) }))
      .finally(() => (pending.current = false));
  }

  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
    />
  );
}
