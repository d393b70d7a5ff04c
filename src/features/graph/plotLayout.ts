import { clamp } from '@/core/common/numbers';
import { appendUnit } from '@/core/display/formatNumber';
import {
  applyUnitPrefix,
  type Axis,
  createScale,
  getTicks,
  type Tick,
} from '@/core/display/graph/axis';
import { equalizeAxes, type PlotFrame } from '@/core/display/graph/tracePath';

export const LABEL_HEIGHT = 14;
const CHARACTER_WIDTH = 7.2;
const LABEL_GAP = 8;
const MIN_LABEL_LENGTH = 3;
const TOP_MARGIN = 8;
const RIGHT_MARGIN = 4;
/** Nominal distances between x ticks, in points. The first one whose labels fit is used. */
const X_TICK_SPACINGS = [46, 70, 110];
const MIN_X_TICK_DISTANCE = 38;

/** The plot area within a figure of a given size, in points. */
export interface PlotLayout extends PlotFrame {
  left: number;
  top: number;
  xTicks: Tick[];
  yTicks: Tick[];
  /** The unit of the labels of `xTicks`, which may have a prefix that the data's unit lacks. */
  xTickUnit: string;
}

export interface FigureSize {
  width: number;
  height: number;
  /** The system text size factor, which widens the labels. */
  fontScale: number;
}

export function layoutPlot(
  axes: { xAxis: Axis; yAxis: Axis; xUnit?: string },
  size: FigureSize,
  hasEqualAxes = false,
): PlotLayout {
  const labelScale = Math.min(size.fontScale, 1.4);
  const height = Math.max(1, size.height - TOP_MARGIN - LABEL_GAP - LABEL_HEIGHT * labelScale);
  const yTickCount = clamp(Math.round(height / 52), 4, 8) / labelScale;
  const labelLengths = getTicks(axes.yAxis, yTickCount).map(({ label }) => label.length);
  const labelLength = Math.max(MIN_LABEL_LENGTH, ...labelLengths) + (hasEqualAxes ? 1 : 0);
  const left = Math.round(labelLength * CHARACTER_WIDTH * labelScale) + LABEL_GAP;
  const width = Math.max(1, size.width - left - RIGHT_MARGIN);

  const frame = { xAxis: axes.xAxis, yAxis: axes.yAxis, width, height };
  const { xAxis, yAxis } = hasEqualAxes ? equalizeAxes(frame) : frame;
  const { ticks: xTicks, unit } = fitXTicks(xAxis, axes.xUnit ?? '', width / labelScale);
  const yTicks = getTicks(yAxis, yTickCount);
  return { xAxis, yAxis, width, height, left, top: TOP_MARGIN, xTicks, yTicks, xTickUnit: unit };
}

/** Returns the x ticks with the unit after the last label. */
export function getXTicksWithUnit({ xTicks, xTickUnit }: PlotLayout): Tick[] {
  // "200 1/s" would read as two numbers.
  const unit = xTickUnit.replace(/^1\//, '/');
  return xTicks.map((tick, index) =>
    index === xTicks.length - 1 ? { ...tick, label: appendUnit(tick.label, unit) } : tick,
  );
}

function fitXTicks(axis: Axis, unit: string, width: number): { ticks: Tick[]; unit: string } {
  const toX = createScale(axis, [0, width]);
  let result = { ticks: [] as Tick[], unit };
  for (const spacing of X_TICK_SPACINGS) {
    result = applyUnitPrefix(axis, getTicks(axis, Math.max(2, Math.round(width / spacing))), unit);
    if (result.ticks.length < 3) break;
    const [previous, last] = result.ticks.slice(-2);
    // At the right edge, the last label and the unit lie almost entirely left of their tick.
    const characterCount = previous.label.length / 2 + last.label.length + result.unit.length + 1;
    const minDistance = Math.max(MIN_X_TICK_DISTANCE, characterCount * CHARACTER_WIDTH);
    if (toX(last.value) - toX(previous.value) >= minDistance) break;
  }
  return result;
}
