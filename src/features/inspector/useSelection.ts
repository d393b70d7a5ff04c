import { useState } from 'react';
import type { Range } from '@/core/display/graph/decimateTrace';
import type { GraphData } from '@/core/display/graph/GraphModel';
import type { Trace } from '@/core/display/graph/traces';
import { getSnapTargets, snapToSample, stepCursor } from '@/core/inspector/cursors';
import type { Selection } from './Selection';

/** A button moves a cursor by this fraction of the visible range, or by one sample if that is more. */
const STEP_FRACTION = 0.005;

interface SelectionOptions {
  data: GraphData;
  trace: Trace;
  seriesIndex: number;
  cursorCount: number;
  /** Changes with the graph's buffers. */
  version: number;
}

export interface SelectionControl extends Selection {
  moveCursor(cursorIndex: number, x: number): void;
  /** Puts cursors that are unset or out of view at the ends of the visible data. */
  revealCursors(): void;
}

export function useSelection(options: SelectionOptions): SelectionControl {
  const { data, trace, seriesIndex, cursorCount, version } = options;
  const [positions, setPositions] = useState([NaN, NaN]);
  const [minX, maxX] = data.xAxis.domain;
  const targets = getSnapTargets(trace, data.series[seriesIndex]);
  const cursors = positions.slice(0, cursorCount).map((x) => snapToSample(targets, x));
  const xValues = cursors.map(({ x }) => x);
  const range: Range = [Math.min(...xValues), Math.max(...xValues)];
  const moveCursor = (cursorIndex: number, x: number): void =>
    setPositions((current) => current.map((old, index) => (index === cursorIndex ? x : old)));

  return {
    trace,
    cursors,
    range,
    // New samples of a stream lie beyond the range; only a recomputation changes the ones within.
    key: [seriesIndex, ...range, trace.isTimeAxis ? trace.y.generation : version].join(),
    moveCursor,
    stepCursor(index, direction) {
      const distance = direction * STEP_FRACTION * (maxX - minX);
      moveCursor(index, stepCursor(targets, xValues[index], distance));
    },
    revealCursors() {
      const ends = [minX, maxX].map((x) => snapToSample(targets, x).x);
      setPositions(positions.map((x, index) => (x >= minX && x <= maxX ? x : ends[index])));
    },
  };
}
