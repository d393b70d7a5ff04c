import type { Frame, FrameBuffer } from '../../buffers/FrameBuffer';
import { getBuffer, type RunData } from '../../buffers/RunData';
import { type Axis, createScale, fitDomain } from '../../display/graph/axis';
import type { Range } from '../../display/graph/decimateTrace';
import { getBoundValues, getElementUnit } from '../../display/readouts';
import type { ViewElement } from '../../experiment/elementSchema';
import { MIN_HOP_SECONDS } from '../../operations/planWindow';
import { type ColumnScale, computeColumn, ROW_COUNT } from './computeColumn';

const MIN_TIME_SPAN_SECONDS = 5;
/** An automatic frequency axis ignores changes below this fraction, such as a jittering rate. */
const AXIS_TOLERANCE = 0.03;
/** The ratio of a logarithmic axis if its range and the frames start at 0. */
const MAX_LOG_RATIO = 200;
const EMPTY_RANGE: Range = [0, 1];

/** Everything needed to draw a spectrogram, as plain data. */
export interface SpectrogramData {
  /** Oldest first; see `computeColumn`. A column keeps its identity until the scales change. */
  columns: Uint8Array[];
  /** Number of columns in a full image. */
  imageWidth: number;
  /** Run times of the full image's left and right edges. Clip it to `xAxis`. */
  imageTimeRange: Range;
  xAxis: Axis;
  yAxis: Axis;
  yUnit: string;
  valueRange: Range;
  valueUnit: string;
}

type Buffers = Pick<RunData, 'buffers'>;

/** Prepares one spectrogram element for drawing. Each frame is converted once. */
export class SpectrogramModel {
  private automaticYRange: Range = EMPTY_RANGE;
  private automaticValueRange: Range | null = null;
  private readonly extents = new WeakMap<Frame, Range>();
  private conversion: { key: string; convert(frame: Frame): Uint8Array } | null = null;

  constructor(private readonly element: ViewElement) {}

  getData(run: Buffers): SpectrogramData {
    const { element } = this;
    const buffer = getBuffer(run, element.bindings[0]);
    if (buffer.kind !== 'array') {
      throw new Error(`bindings[0] must be an array, received a ${buffer.kind}`);
    }
    const frames = getHistory(buffer);
    const yAxis = this.getYAxis(run, buffer.getLastFrame());
    const valueRange = this.getValueRange(frames);
    const key = JSON.stringify([yAxis, valueRange]);
    if (this.conversion?.key !== key) {
      const scale = { rowEdges: getRowEdges(yAxis), valueRange };
      this.conversion = { key, convert: createCachedConversion(scale) };
    }
    return {
      columns: frames.map(this.conversion.convert),
      imageWidth: buffer.historyLength,
      ...getTimeAxis(buffer),
      yAxis,
      yUnit: element.xUnit || 'Hz',
      valueRange,
      valueUnit: getElementUnit(element, run),
    };
  }

  private getYAxis(run: Buffers, lastFrame: Frame | undefined): Axis {
    const { xMin, xMax, xMaxBinding, logXBinding } = this.element;
    const [boundMax = xMax] = getBoundValues(xMaxBinding ? [xMaxBinding] : [], run);
    const [isLog] = getBoundValues(logXBinding ? [logXBinding] : [], run);
    const frameRange = this.fitYRange(lastFrame);
    const [min, max] = xMin < boundMax ? [xMin, boundMax] : frameRange;
    if (!isLog || max <= 0) return { domain: [min, max], isLog: false };
    const logMin = [min, frameRange[0]].find((value) => value > 0 && value < max);
    return { domain: [logMin ?? max / MAX_LOG_RATIO, max], isLog: true };
  }

  private fitYRange(frame: Frame | undefined): Range {
    if (!frame || frame.x.length < 2) return this.automaticYRange;
    const range: Range = [frame.x[0], frame.x[frame.x.length - 1]];
    const tolerance = AXIS_TOLERANCE * (range[1] - range[0]);
    if (range.some((limit, index) => Math.abs(limit - this.automaticYRange[index]) > tolerance)) {
      this.automaticYRange = range;
    }
    return this.automaticYRange;
  }

  private getValueRange(frames: readonly Frame[]): Range {
    const { min, max } = this.element;
    if (min < max) return [min, max];
    const extent: Range = [Infinity, -Infinity];
    for (const frame of frames) {
      const frameExtent = this.extents.get(frame) ?? getValueExtent(frame.y);
      this.extents.set(frame, frameExtent);
      extent[0] = Math.min(extent[0], frameExtent[0]);
      extent[1] = Math.max(extent[1], frameExtent[1]);
    }
    if (extent[0] > extent[1]) return EMPTY_RANGE;
    this.automaticValueRange = fitDomain(extent, this.automaticValueRange, false);
    return this.automaticValueRange;
  }
}

function getHistory(buffer: FrameBuffer): Frame[] {
  const frames: Frame[] = [];
  for (let index = buffer.startIndex, { endIndex } = buffer; index < endIndex; index++) {
    const frame = buffer.getFrame(index);
    if (frame) frames.push(frame);
  }
  return frames;
}

function getValueExtent(values: Float64Array): Range {
  let min = Infinity;
  let max = -Infinity;
  for (let i = 0, count = values.length; i < count; i++) {
    if (values[i] < min) min = values[i];
    if (values[i] > max) max = values[i];
  }
  return [min, max];
}

function getRowEdges(axis: Axis): Float64Array {
  const scale = createScale(axis, [0, ROW_COUNT]);
  return new Float64Array(ROW_COUNT + 1).map((_, row) => scale.invert(row));
}

function createCachedConversion(scale: ColumnScale): (frame: Frame) => Uint8Array {
  const columns = new WeakMap<Frame, Uint8Array>();
  return (frame) => {
    let column = columns.get(frame);
    if (!column) {
      column = computeColumn(frame, scale);
      columns.set(frame, column);
    }
    return column;
  };
}

/** Each column covers the time since the previous frame; the frames are evenly spaced. */
function getTimeAxis(buffer: FrameBuffer): Pick<SpectrogramData, 'xAxis' | 'imageTimeRange'> {
  const times = buffer.times.getRange(buffer.startIndex, buffer.endIndex);
  const endTime = times[times.length - 1] ?? 0;
  const interval = (endTime - times[0]) / (times.length - 1) || MIN_HOP_SECONDS;
  const startTime = buffer.startIndex === 0 ? 0 : times[0] - interval;
  return {
    xAxis: {
      domain: [startTime, Math.max(endTime, startTime + MIN_TIME_SPAN_SECONDS)],
      isLog: false,
    },
    imageTimeRange: [endTime - buffer.historyLength * interval, endTime],
  };
}
