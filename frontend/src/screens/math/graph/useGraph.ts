import type { AngleMode } from '@chalkpack/core/math/angle';
import { homeViewOf, readPlot, type Plot } from '@chalkpack/core/math/graph/plot';
import { describeView } from '@chalkpack/core/math/graph/ticks';
import { readOff, snapped, traceNear, type Trace } from '@chalkpack/core/math/graph/trace';
import {
  including,
  type Point,
  type Size,
  type Viewport,
} from '@chalkpack/core/math/graph/viewport';
import { useMemo, useState } from 'react';

export interface Graph {
  /** One for each expression. Null where it is blank or has a mistake. */
  plots: (Plot | null)[];
  errors: (string | null)[];
  view: Viewport;
  size: Size;
  description: string;
  traced: (Trace & ReturnType<typeof readOff>) | null;
  setSize: (size: Size) => void;
  setView: (change: (view: Viewport) => Viewport) => void;
  resetView: () => void;
  traceAt: (pixel: Point) => void;
  traceCurve: (index: number) => void;
  moveTrace: (steps: number) => void;
  stopTracing: () => void;
}

export function useGraph(texts: readonly string[], angle: AngleMode): Graph {
  const readings = useMemo(
    () => texts.map((text) => (text.trim() === '' ? null : readPlot(text, angle))),
    [texts, angle],
  );
  const plots = readings.map((reading) => (reading?.kind === 'plot' ? reading : null));
  const home = homeViewOf(plots);
  const [moved, setMoved] = useState<Viewport | null>(null);
  const view = moved ?? home;
  const [size, setSize] = useState({ width: 286, height: 286 });
  const [trace, setTrace] = useState<Trace | null>(null);
  const plot = trace && plots[trace.index];
  const traced = useMemo(
    () => (trace && plot ? { ...trace, ...readOff(plot, trace.x) } : null),
    [trace, plot],
  );

  function moveTrace(steps: number): void {
    if (!trace) return;
    const x = snapped(view, size, trace.x, steps);
    setTrace({ ...trace, x });
    setMoved(including(view, x));
  }

  return {
    plots,
    errors: readings.map((reading) => (reading?.kind === 'refused' ? reading.message : null)),
    view,
    size,
    description: describeView(view, size),
    traced,
    setSize,
    setView: (change) => setMoved((now) => change(now ?? home)),
    resetView: () => setMoved(null),
    traceAt: (pixel) => setTrace(traceNear(plots, view, size, pixel)),
    traceCurve: (index) => setTrace({ index, x: snapped(view, size, trace?.x ?? view.center.x) }),
    moveTrace,
    stopTracing: () => setTrace(null),
  };
}
