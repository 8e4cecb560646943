import { panned, pinched, toPixel } from '@chalkpack/core/math/graph/viewport';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { IconButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useCurveColor } from '../../../theme/curves';
import { corner, space } from '../../../theme/measures';
import { useLook } from '../../../theme/theme';
import { Axes } from './Axes';
import { Curve } from './Curve';
import type { Graph } from './useGraph';

/** Less than a scroll view waits for, so a drag on the plane moves the plane and not the page. */
const DRAG_STARTS_AT = 5;

export function Plane({ graph }: { graph: Graph }): ReactNode {
  const { plots, view, size, traced } = graph;
  const { colors } = useLook();
  const traceColor = useCurveColor(traced?.index ?? 0);
  const dot =
    traced && traced.y !== null ? toPixel(view, size, { x: traced.x, y: traced.y }) : null;

  // A pinch's own focal point is measured from the view on phones, but from the page in a browser.
  const [focus, setFocus] = useState({ x: 0, y: 0 });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_STARTS_AT)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      graph.setView((now) => panned(now, size, { x: changeX, y: changeY })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(({ allTouches: [a, b] }) => {
      if (a && b) setFocus({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
    })
    .onChange(({ scaleChange }) => graph.setView((now) => pinched(now, size, scaleChange, focus)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => graph.traceAt({ x, y }));

  return (
    <View style={[styles.frame, { borderColor: colors.line }]}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View
          accessible
          role="img"
          aria-label={graph.description}
          style={styles.plane}
          onLayout={({ nativeEvent: { layout } }) => {
            // A hidden screen measures as empty.
            if (layout.width > 0) graph.setSize({ width: layout.width, height: layout.height });
          }}
        >
          <Svg {...size} style={styles.drawing}>
            <Axes view={view} size={size} />
            {plots.map(
              (plot, index) =>
                plot && (
                  <Curve key={index} {...{ index, plot, view, size }} tagged={plots.length > 1} />
                ),
            )}
            {dot && Math.abs(dot.y) < 2 * size.height && (
              <Circle
                cx={dot.x}
                cy={dot.y}
                r={7}
                fill={traceColor}
                stroke={colors.page}
                strokeWidth={2}
              />
            )}
          </Svg>
        </View>
      </GestureDetector>
      {traced && (
        <View
          style={[
            styles.readout,
            dot && dot.y < size.height / 3 ? styles.low : styles.high,
            { backgroundColor: colors.raised, borderColor: traceColor },
          ]}
        >
          <Text role="status" aria-live="polite" bold style={styles.place}>
            {traced.label}
          </Text>
          <IconButton icon="close" label="Stop tracing" onPress={graph.stopTracing} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 1,
    maxHeight: 440,
    borderWidth: 1,
    borderRadius: corner.lg,
    overflow: 'hidden',
  },
  plane: { flex: 1 },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  readout: {
    position: 'absolute',
    left: space.sm,
    maxWidth: '94%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: 1.5,
    borderRadius: corner.md,
  },
  high: { top: space.sm },
  low: { bottom: space.sm },
  place: { flexShrink: 1 },
});
