import { panned, zoomed } from '@chalkpack/core/math/graph/viewport';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Wrap } from '../../../components/layout';
import { corner } from '../../../theme/measures';
import { useTextZoom } from '../../../theme/theme';
import type { Graph } from './useGraph';

const ARROWS = [
  { way: 'left', icon: 'arrow-back', x: -1, y: 0 },
  { way: 'up', icon: 'arrow-up', x: 0, y: -1 },
  { way: 'down', icon: 'arrow-down', x: 0, y: 1 },
  { way: 'right', icon: 'arrow-forward', x: 1, y: 0 },
] as const;

/** A button for each gesture. While a curve is traced, left and right walk along it. */
export function ViewButtons({ graph }: { graph: Graph }): ReactNode {
  const { size, traced } = graph;
  // Words would push the buttons onto a second line, and the plane out of sight.
  const iconsOnly = useTextZoom() > 1.1;
  const Zoom = iconsOnly ? IconButton : Button;
  const stride = size.width / 4;
  return (
    <>
      <Wrap>
        <Zoom
          style={styles.button}
          kind="tonal"
          icon="remove"
          label={iconsOnly ? 'Zoom out' : 'Out'}
          aria-label="Zoom out"
          onPress={() => graph.setView((view) => zoomed(view, 1 / 2))}
        />
        <Zoom
          style={styles.button}
          kind="tonal"
          icon="locate-outline"
          label="Reset"
          onPress={graph.resetView}
        />
        <Zoom
          style={styles.button}
          kind="tonal"
          icon="add"
          label={iconsOnly ? 'Zoom in' : 'In'}
          aria-label="Zoom in"
          onPress={() => graph.setView((view) => zoomed(view, 2))}
        />
      </Wrap>
      <Wrap>
        {ARROWS.map(({ way, icon, x, y }) =>
          traced && x !== 0 ? (
            <IconButton
              key={way}
              kind="primary"
              icon={icon}
              label={`Trace ${way}`}
              onPress={() => graph.moveTrace(x)}
              style={styles.button}
            />
          ) : (
            <IconButton
              key={way}
              kind="grey"
              icon={icon}
              label={`Look ${way}`}
              onPress={() =>
                graph.setView((view) => panned(view, size, { x: -x * stride, y: -y * stride }))
              }
              style={styles.button}
            />
          ),
        )}
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, borderRadius: corner.lg } });
