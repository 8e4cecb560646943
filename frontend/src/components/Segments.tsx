import { memo, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { corner, MOTION_MS, space, touch } from '../theme/measures';
import { useLook } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Key = string | number;

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** One choice out of a few, with a sliding thumb. It wraps when the labels need more room. */
export function Segments<Value extends Key>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange, style } = props;
  const { colors } = useLook();
  const still = useReducedMotion();
  const [places, setPlaces] = useState<Record<Key, LayoutRectangle>>({});
  const place = places[value];
  const choose = useLatestCallback((chosen: Key) => onChange(chosen as Value));
  const keepPlace = useLatestCallback((key: Key, layout: LayoutRectangle) => {
    // A hidden screen measures as empty, and as before when it is shown again.
    if (layout.width > 0 && !shallowEqual(layout, places[key]))
      setPlaces((known) => ({ ...known, [key]: layout }));
  });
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
        <Option
          key={option.value}
          {...option}
          chosen={option.value === value}
          onChoose={choose}
          onPlace={keepPlace}
        />
      ))}
    </View>
  );
}

interface OptionProps {
  value: Key;
  label: string;
  chosen: boolean;
  onChoose: (value: Key) => void;
  onPlace: (value: Key, layout: LayoutRectangle) => void;
}

const Option = memo(function Option(props: OptionProps): ReactNode {
  const { value, label, chosen, onChoose, onPlace } = props;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={() => onChoose(value)}
      onLayout={({ nativeEvent }) => onPlace(value, nativeEvent.layout)}
      style={styles.option}
    >
      <Text size="small" bold center tone={chosen ? 'text' : 'soft'}>
        {label}
      </Text>
    </Touchable>
  );
});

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
