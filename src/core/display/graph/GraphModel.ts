import { scaleLinear } from 'd3-scale';
import type { DataBuffer } from '../../buffers/DataBuffer';
import type { RunData } from '../../buffers/RunData';
import type { ViewElement } from '../../experiment/elementSchema';
import type { DataOrigin } from '../getEmptyHint';
import { getBoundValues, getElementUnit } from '../readouts';
import { type Axis, fitDomain, getExtent } from './axis';
import { decimateTrace, type Points, type Range } from './decimateTrace';
import { getSeriesExtent } from './getSeriesExtent';
import { getTraces, splitGraphBindings, type Trace } from './traces';

const EMPTY_TIME_DOMAIN: Range = [0, 10];
const EMPTY_DOMAIN: Range = [0, 1];
const MIN_TIME_SPAN_SECONDS = 2;

export interface GraphSeries extends Points {
  name: string;
  colorIndex: number;
}

/** Everything needed to draw a graph, as plain data. */
export interface GraphData {
  series: GraphSeries[];
  xAxis: Axis;
  yAxis: Axis;
  xUnit: string;
  yUnit: string;
  /** Name of the x quantity, unless that is time. */
  xName: string;
  /** The finite y extent of the drawn points; `null` if there is nothing to draw. */
  yExtent: Range | null;
  /** Values of the element's `levelBindings`. */
  levels: number[];
  /** Slope and intercept from the element's `lineBindings`. */
  line: [slope: number, intercept: number] | null;
  origin: DataOrigin;
}

/** Overrides the automatic axes, as when the user zooms. */
export interface Viewport {
  xDomain?: Range | null;
  yDomain?: Range | null;
  isLogX?: boolean;
  isLogY?: boolean;
}

/** Prepares one graph element for drawing. Remembers its axes so that they do not jump. */
export class GraphModel {
  private xDomain: Range | null = null;
  private yDomain: Range | null = null;
  private series: readonly GraphSeries[] = [];

  constructor(private readonly element: ViewElement) {}

  /** `columnCount` is the plot's width in points. */
  getData(run: RunData, columnCount: number, viewport: Viewport = {}): GraphData {
    const { element } = this;
    const traces = getTraces(element, run);
    const { isTimeAxis } = traces[0];
    const [logXValue] = getBoundValues(element.logXBinding ? [element.logXBinding] : [], run);
    const isLogX = viewport.isLogX ?? Boolean(logXValue);
    const isLogY = viewport.isLogY ?? element.logScale;

    const xRange = viewport.xDomain ?? this.getFixedXRange(traces, run);
    const series = traces.map((trace, index) => ({
      name: trace.name,
      colorIndex: (element.colorIndex ?? 0) + index,
      ...decimateTrace(trace, { columnCount, xRange, isLogX }, this.series[index]),
    }));
    this.series = series;

    if (isTimeAxis && element.graphStyle === 'steps') {
      for (const points of series) holdLastValue(points, run.durationSeconds);
    }

    const levels = getBoundValues(element.levelBindings, run);
    const [slope = NaN, intercept = 0] = getBoundValues(element.lineBindings, run);
    const xExtent = getSeriesExtent(series, 'x', isLogX);
    const yExtent = getSeriesExtent(series, 'y', isLogY);
    const yRange = viewport.yDomain ?? toRange(element.min, element.max);
    const levelExtent = yExtent && getExtent([yExtent, levels], isLogY);

    const isScatterPlot = !isTimeAxis && (!traces[0].isSorted || element.graphStyle === 'points');
    this.xDomain = chooseDomain(xRange, isLogX, xExtent, (extent) =>
      isScatterPlot
        ? fitDomain(extent, this.xDomain, isLogX)
        : fitSortedDomain(extent, isTimeAxis && !isLogX),
    );
    this.yDomain = chooseDomain(yRange, isLogY, levelExtent, (extent) =>
      fitDomain(extent, this.yDomain, isLogY),
    );

    const { xBuffer, yBuffers } = splitGraphBindings(element, run);
    const emptyXDomain = isTimeAxis ? EMPTY_TIME_DOMAIN : EMPTY_DOMAIN;
    return {
      series,
      xAxis: { domain: this.xDomain ?? (isLogX ? [1, 1000] : emptyXDomain), isLog: isLogX },
      yAxis: { domain: this.yDomain ?? (isLogY ? [1, 1000] : EMPTY_DOMAIN), isLog: isLogY },
      xUnit: isTimeAxis ? 's' : element.xUnit || (xBuffer?.definition.unit ?? ''),
      yUnit: getElementUnit(element, run),
      xName: isTimeAxis ? '' : (xBuffer?.definition.name ?? ''),
      yExtent,
      levels,
      line: Number.isFinite(slope + intercept) ? [slope, intercept] : null,
      origin: getOrigin(yBuffers[0], run),
    };
  }

  private getFixedXRange(traces: readonly Trace[], run: RunData): Range | null {
    const { xMin, xMaxBinding, windowSeconds } = this.element;
    const [xMax = this.element.xMax] = getBoundValues(xMaxBinding ? [xMaxBinding] : [], run);
    if (windowSeconds === 0 || !traces[0].isTimeAxis) return toRange(xMin, xMax);
    const lastTimes = traces
      .filter((trace) => trace.endIndex > trace.startIndex)
      .map((trace) => trace.getX(trace.endIndex - 1));
    if (this.element.graphStyle === 'steps') lastTimes.push(run.durationSeconds);
    const endTime = Math.max(windowSeconds, ...lastTimes);
    return [endTime - windowSeconds, endTime];
  }
}

function getOrigin(buffer: DataBuffer, { experiment }: RunData): DataOrigin {
  if (buffer.kind === 'table') return 'keptPoints';
  return experiment.inputs.length === 0 && experiment.audioOutput ? 'speaker' : 'sensor';
}

/** A sensor that reports only changes still has its last value at `endTime`. */
function holdLastValue({ x, y }: Points, endTime: number): void {
  if (x.length === 0) return;
  x.push(endTime);
  y.push(y[y.length - 1]);
}

function toRange(min: number, max: number): Range | null {
  return min < max ? [min, max] : null;
}

function chooseDomain(
  fixedRange: Range | null,
  isLog: boolean,
  extent: Range | null,
  fitExtent: (extent: Range) => Range,
): Range | null {
  if (!fixedRange) return extent && fitExtent(extent);
  if (!isLog || fixedRange[0] > 0) return fixedRange;
  // A logarithmic axis cannot start at 0: it starts at the first positive value instead.
  return toRange(extent?.[0] ?? Infinity, fixedRange[1]);
}

/** A time axis that starts with the run grows in round steps; any other fits its data exactly. */
function fitSortedDomain([min, max]: Range, isTimeAxis: boolean): Range {
  const startsWithRun =
    isTimeAxis && min >= 0 && min <= Math.max(0.25 * max, MIN_TIME_SPAN_SECONDS);
  if (!startsWithRun) return max > min ? [min, max] : [min, min + 1];
  const [, end] = scaleLinear()
    .domain([0, Math.max(max, MIN_TIME_SPAN_SECONDS)])
    .nice(8)
    .domain();
  return [0, end];
}
