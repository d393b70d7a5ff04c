import { clamp } from '@/core/common/numbers';
import { formatNumber } from '@/core/display/formatNumber';
import { type Axis, createScale } from '@/core/display/graph/axis';
import type { Points } from '@/core/display/graph/decimateTrace';
import type { GraphData } from '@/core/display/graph/GraphModel';
import type { PlotFrame } from '@/core/display/graph/tracePath';

/** A reading resolves this fraction of its axis. */
const RESOLUTION = 1e-3;

export interface CursorText {
  x: string;
  /** By series; '' for one without a point. */
  values: string[];
}

/** Reads the samples nearest to `position`, which is in points within the plot area. */
export function describeCursor(
  data: GraphData,
  frame: PlotFrame,
  position: [x: number, y: number],
): CursorText | null {
  const points = data.series.map((series) => findNearestPoint(series, frame, position));
  const firstPoint = points.find((point) => point !== null);
  if (!firstPoint) return null;
  return {
    x: formatReading(firstPoint[0], frame.xAxis, data.xUnit),
    values: points.map((point) => (point ? formatReading(point[1], frame.yAxis, data.yUnit) : '')),
  };
}

function findNearestPoint(
  { x, y }: Points,
  frame: PlotFrame,
  [cursorX, cursorY]: [number, number],
): [x: number, y: number] | null {
  const toX = createScale(frame.xAxis, [0, frame.width]);
  const toY = createScale(frame.yAxis, [frame.height, 0]);
  // Only a scatter plot can have several points at one x, among which the height must choose.
  const yWeight = x.some((value, index) => value < x[index - 1]) ? 1 : 0;
  let nearestIndex = -1;
  let minDistance = Infinity;
  x.forEach((value, index) => {
    const distance = Math.hypot(toX(value) - cursorX, yWeight * (toY(y[index]) - cursorY));
    if (distance < minDistance) [nearestIndex, minDistance] = [index, distance];
  });
  return nearestIndex < 0 ? null : [x[nearestIndex], y[nearestIndex]];
}

function formatReading(value: number, { domain, isLog }: Axis, unit: string): string {
  const span = isLog ? value : domain[1] - domain[0];
  const decimals = clamp(Math.ceil(-Math.log10(span * RESOLUTION)), 0, 12);
  return `${formatNumber(value, decimals)} ${unit}`.trim();
}
