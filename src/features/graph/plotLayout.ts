import { type Axis, getTicks, type Tick } from '@/core/display/graph/axis';
import { equalizeAxes, type PlotFrame } from '@/core/display/graph/tracePath';

export const LABEL_HEIGHT = 14;
const CHARACTER_WIDTH = 7.2;
const LABEL_GAP = 8;
const MIN_LABEL_LENGTH = 3;
const TOP_MARGIN = 8;
const RIGHT_MARGIN = 4;

/** The plot area within a figure of a given size, in points. */
export interface PlotLayout extends PlotFrame {
  left: number;
  top: number;
  xTicks: Tick[];
  yTicks: Tick[];
}

export interface FigureSize {
  width: number;
  height: number;
  /** The system text size factor, which widens the labels. */
  fontScale: number;
}

export function layoutPlot(
  axes: { xAxis: Axis; yAxis: Axis },
  size: FigureSize,
  hasEqualAxes = false,
): PlotLayout {
  const labelScale = Math.min(size.fontScale, 1.4);
  const height = Math.max(1, size.height - TOP_MARGIN - LABEL_GAP - LABEL_HEIGHT * labelScale);
  const yTickCount = Math.max(3, Math.round(height / 48));
  const labelLengths = getTicks(axes.yAxis, yTickCount).map(({ label }) => label.length);
  const labelLength = Math.max(MIN_LABEL_LENGTH, ...labelLengths) + (hasEqualAxes ? 1 : 0);
  const left = Math.round(labelLength * CHARACTER_WIDTH * labelScale) + LABEL_GAP;
  const width = Math.max(1, size.width - left - RIGHT_MARGIN);

  const frame = { xAxis: axes.xAxis, yAxis: axes.yAxis, width, height };
  const { xAxis, yAxis } = hasEqualAxes ? equalizeAxes(frame) : frame;
  const xTicks = getTicks(xAxis, Math.max(2, Math.round(width / (84 * labelScale))));
  const yTicks = getTicks(yAxis, yTickCount);
  return { xAxis, yAxis, width, height, left, top: TOP_MARGIN, xTicks, yTicks };
}
