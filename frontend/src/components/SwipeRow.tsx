import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useLook, useTextZoom } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, Unavailable } from './Touchable';

const OnOpening = createContext<(row: SwipeableMethods | null) => void>(() => {});

/** Of the rows beneath it, only one is open at a time. */
export function SwipeGroup({ children }: { children: ReactNode }): ReactNode {
  const open = useRef<SwipeableMethods>(null);
  const onOpening = useCallback((row: SwipeableMethods | null) => {
    if (open.current !== row) open.current?.close();
    open.current = row;
  }, []);
  return <OnOpening value={onOpening}>{children}</OnOpening>;
}

interface Props {
  /** Stands beside Delete. */
  action: { label: string; icon: IconName; onPress: () => void };
  onDelete: () => void;
  children: ReactNode;
}

/** A row that shows two buttons when swiped. Both must also be reachable with no gesture. */
export function SwipeRow({ action, onDelete, children }: Props): ReactNode {
  const { colors } = useLook();
  const width = 144 * Math.min(1.25, Math.max(1, useTextZoom()));
  const row = useRef<SwipeableMethods>(null);
  const onOpening = use(OnOpening);
  // Covered buttons are left out, so that a screen reader does not stop on them.
  const [uncovered, setUncovered] = useState(false);
  const uncover = useCallback(() => {
    onOpening(row.current);
    setUncovered(true);
  }, [onOpening]);
  const cover = useCallback(() => setUncovered(false), []);
  // The words stay put while the card slides, so it is clear what the buttons will act on.
  const slid = useSharedValue(0);
  const heldStill = useAnimatedStyle(() => ({ transform: [{ translateX: -slid.get() }] }));
  const buttons = [
    { ...action, fill: colors.accentFill },
    { label: 'Delete', icon: 'trash-outline', onPress: onDelete, fill: colors.badFill },
  ] as const;

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      onSwipeableOpenStartDrag={uncover}
      onSwipeableClose={cover}
      childrenContainerStyle={[styles.card, { backgroundColor: colors.card }]}
      renderRightActions={(_progress, offset, { close }) => (
        <View style={[styles.buttons, { width }]}>
          <Follow leader={offset} follower={slid} />
          {uncovered &&
            buttons.map(({ label, icon, onPress, fill }) => (
              <Touchable
                key={label}
                style={[styles.button, { backgroundColor: fill }]}
                onPress={() => {
                  close();
                  onPress();
                }}
              >
                <Icon name={icon} size={20} tone="onFill" />
                <Text size="label" bold tone="onFill" numberOfLines={1} adjustsFontSizeToFit>
                  {label}
                </Text>
              </Touchable>
            ))}
        </View>
      )}
    >
      <Animated.View style={heldStill}>
        {/* Letting go of a swipe must not count as a tap on the row. */}
        <Unavailable value={uncovered}>{children}</Unavailable>
      </Animated.View>
    </Swipeable>
  );
}

/** Swipeable tells only its buttons how far it has slid. */
function Follow({ leader, follower }: Record<'leader' | 'follower', SharedValue<number>>): null {
  useAnimatedReaction(
    () => leader.get(),
    (value) => follower.set(value),
  );
  return null;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  buttons: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
