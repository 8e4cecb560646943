import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { corner, MOTION_MS, space, touch } from '../theme/measures';
import { useLook } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** One choice out of a few, with a sliding thumb. It wraps when the labels need more room. */
export function Segments<Value extends string | number>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange, style } = props;
  const { colors } = useLook();
  const still = useReducedMotion();
  const [places, setPlaces] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const place = places[value];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.card }, style]}
    >
      {place && (
        <Animated.View
          style={{
            position: 'absolute',
            left: place.x,
            top: place.y,
            width: place.width,
            height: place.height,
            borderRadius: corner.md,
            borderWidth: 1,
            borderColor: colors.line,
            backgroundColor: colors.raised,
            transitionProperty: ['left', 'top', 'width'],
            transitionDuration: still ? 0 : MOTION_MS,
          }}
        />
      )}
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) => {
            // A hidden screen measures as empty.
            if (layout.width > 0) setPlaces((known) => ({ ...known, [option.value]: layout }));
          }}
          style={styles.option}
        >
          <Text size="small" bold center tone={option.value === value ? 'text' : 'soft'}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: corner.md + 2 },
  option: {
    flexGrow: 1,
    minHeight: touch.min,
    minWidth: touch.min,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.sm - 2,
  },
});
