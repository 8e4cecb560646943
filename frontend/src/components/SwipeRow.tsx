import { createContext, use, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_MS } from '../theme/measures';
import { useLook, useTextZoom } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, Unavailable } from './Touchable';

const SLIDE = { duration: MOTION_MS };
/** A flick counts as if the finger had gone on for this long. */
const COAST_SECONDS = 0.05;

const OnOpening = createContext<(close: () => void) => void>(() => {});

/** Of the rows beneath it, only one is open at a time. */
export function SwipeGroup({ children }: { children: ReactNode }): ReactNode {
  const closeLast = useRef<() => void>(null);
  const onOpening = useCallback((close: () => void) => {
    if (closeLast.current !== close) closeLast.current?.();
    closeLast.current = close;
  }, []);
  return <OnOpening value={onOpening}>{children}</OnOpening>;
}

interface Actions {
  /** Stands beside Delete. */
  action: { label: string; icon: IconName; onPress: () => void };
  onDelete: () => void;
}

/**
 * A row that shows two buttons when swiped. Both must also be reachable with no gesture.
 * The library's Swipeable builds six animated views for every row, which makes lists slow to open.
 */
export function SwipeRow({ children, ...actions }: Actions & { children: ReactNode }): ReactNode {
  const width = 144 * clamp(useTextZoom(), 1, 1.25);
  const onOpening = use(OnOpening);
  // Covered buttons are left out, so that a screen reader does not stop on them.
  const [uncovered, setUncovered] = useState(false);
  const slid = useSharedValue(0);

  const close = useCallback(() => {
    slid.set(
      withTiming(0, SLIDE, (finished) => {
        if (finished) scheduleOnRN(setUncovered, false);
      }),
    );
  }, [slid]);

  const swipe = useMemo(() => {
    function uncover(): void {
      onOpening(close);
      setUncovered(true);
    }
    return Gesture.Pan()
      .activeOffsetX([-10, 10])
      .onStart(() => scheduleOnRN(uncover))
      .onChange(({ changeX }) => slid.set(clamp(slid.get() - changeX, 0, width)))
      .onEnd(({ velocityX }) => {
        if (slid.get() - velocityX * COAST_SECONDS > width / 2) slid.set(withTiming(width, SLIDE));
        else scheduleOnRN(close);
      });
  }, [close, onOpening, slid, width]);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        {/* Letting go of a swipe must not count as a tap on the row. */}
        <Unavailable value={uncovered}>{children}</Unavailable>
        {uncovered && <Buttons {...actions} width={width} slid={slid} onClose={close} />}
      </View>
    </GestureDetector>
  );
}

type ButtonsProps = Actions & { width: number; slid: SharedValue<number>; onClose: () => void };

/** They open over the row, whose words stay put, so it is clear what they will act on. */
function Buttons({ action, onDelete, width, slid, onClose }: ButtonsProps): ReactNode {
  const { colors } = useLook();
  const opening = useAnimatedStyle(() => ({ transform: [{ translateX: width - slid.get() }] }));
  const buttons = [
    { ...action, fill: colors.accentFill },
    { label: 'Delete', icon: 'trash-outline', onPress: onDelete, fill: colors.badFill },
  ] as const;

  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Pressable accessible={false} tabIndex={-1} style={styles.rest} onPress={onClose} />
      <Animated.View style={[styles.buttons, { width }, opening]}>
        {buttons.map(({ label, icon, onPress, fill }) => (
          <Touchable
            key={label}
            style={[styles.button, { backgroundColor: fill }]}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <Icon name={icon} size={20} tone="onFill" />
            <Text size="label" bold tone="onFill" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Touchable>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', overflow: 'hidden' },
  rest: { flex: 1 },
  buttons: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
