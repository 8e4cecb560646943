import { createContext, use, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useSinglePress } from './useSinglePress';

/** While a promise that it returns is pending, more presses are ignored. A rejection is shown. */
export type OnPress = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: OnPress;
  /** For a key, where the second of two quick presses is meant. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** True greys out every control beneath it. */
export const Unavailable = createContext(false);

/** The base of everything that can be tapped. */
export function Touchable({ onPress, repeats, style, ...rest }: TouchableProps): ReactNode {
  const disabled = use(Unavailable) || rest.disabled;
  const pressOnce = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => (repeats ? onPress() : pressOnce())}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
    />
  );
}
