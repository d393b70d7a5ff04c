// The worklets plugin captures a function's dependencies where it is defined, without hoisting.
// So each function in this file comes after everything that it uses.
import type { Frame } from '../buffers/FrameBuffer';
import { type CameraFrame, getUprightLayout } from './CameraFrame';

/** A centered part of the upright frame. */
export interface MeasuredArea {
  /** Width and height, in percent of the frame's. */
  sizePercent: number;
  /** Whether the area is only the middle row of that rectangle. */
  isRow: boolean;
}

/** Means from 0 to 1, except for `hue`. */
export interface RegionMeasures {
  luma: number;
  luminance: number;
  /** In degrees, or NaN for grey. */
  hue: number;
  saturation: number;
  value: number;
  /** The fraction of pixels with a channel at its maximum. */
  clipping: number;
}

export interface RowMeasures {
  /** Luminance against the position, in percent of the upright frame's width. */
  rowLuminance: Frame;
  clipping: number;
}

export type AreaMeasures = RegionMeasures | RowMeasures;

/** A region is sampled on a grid of at most this many points a side. */
const GRID_SIZE = 56;
const MAX_ROW_SAMPLE_COUNT = 640;
/** The conversion from YUV can leave a saturated channel one level below 255. */
const CLIPPING_LEVEL = 254;
/** Below this length of the mean chroma vector, in 8-bit levels, the hue is that of the noise. */
const MIN_CHROMA = 5;
/** Hue is rounded to 60° / 256 per pixel, which is finer than 8-bit channels resolve it. */
const STEPS_PER_SECTOR = 256;
const HUE_STEP_COUNT = 6 * STEPS_PER_SECTOR;

/** The sRGB transfer function, inverted. */
const LINEAR_LEVELS = new Float64Array(256).map((_, level) => {
  const encoded = level / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
});
/** Seven sectors, because the red sector is centered on 360° to keep its indices positive. */
const HUE_ANGLES = new Float64Array(HUE_STEP_COUNT + STEPS_PER_SECTOR + 1).map(
  (_, step) => (2 * Math.PI * step) / HUE_STEP_COUNT,
);
const HUE_COSINES = HUE_ANGLES.map(Math.cos);
const HUE_SINES = HUE_ANGLES.map(Math.sin);

/** Returns evenly spread pixel indices within the central `sizePercent` of `length` pixels. */
function getSampleIndices(length: number, sizePercent: number, maxCount: number): number[] {
  'worklet';
  const span = Math.max(1, Math.round((length * sizePercent) / 100));
  const startIndex = Math.floor((length - span) / 2);
  const count = Math.min(span, maxCount);
  const indices: number[] = [];
  for (let i = 0; i < count; i++) indices.push(startIndex + Math.floor(((i + 0.5) * span) / count));
  return indices;
}

function getMeanHue(meanX: number, meanY: number): number {
  'worklet';
  if (Math.hypot(meanX, meanY) < MIN_CHROMA) return NaN;
  return ((Math.atan2(meanY, meanX) * 180) / Math.PI + 360) % 360;
}

/** Computes all measures in one pass. Hue is the circular mean, weighted by chroma. */
export function measureRegion(frame: CameraFrame, sizePercent: number): RegionMeasures {
  'worklet';
  const { bytes } = frame;
  const { width, height, originOffset, xStride, yStride } = getUprightLayout(frame);
  const columns = getSampleIndices(width, sizePercent, GRID_SIZE);
  const rows = getSampleIndices(height, sizePercent, GRID_SIZE);
  const redIndex = frame.byteOrder === 'rgba' ? 0 : 2;
  const blueIndex = 2 - redIndex;
  const linear = LINEAR_LEVELS;
  let lumaSum = 0;
  let luminanceSum = 0;
  let saturationSum = 0;
  let valueSum = 0;
  let hueX = 0;
  let hueY = 0;
  let clippedCount = 0;

  for (let row = 0, rowCount = rows.length; row < rowCount; row++) {
    const rowOffset = originOffset + rows[row] * yStride;
    for (let column = 0, columnCount = columns.length; column < columnCount; column++) {
      const offset = rowOffset + columns[column] * xStride;
      const red = bytes[offset + redIndex];
      const green = bytes[offset + 1];
      const blue = bytes[offset + blueIndex];
      lumaSum += 0.299 * red + 0.587 * green + 0.114 * blue;
      luminanceSum += 0.2126 * linear[red] + 0.7152 * linear[green] + 0.0722 * linear[blue];

      let max = red > green ? red : green;
      let min = red > green ? green : red;
      if (blue > max) max = blue;
      if (blue < min) min = blue;
      valueSum += max;
      if (max >= CLIPPING_LEVEL) clippedCount += 1;
      const chroma = max - min;
      if (chroma === 0) continue;

      saturationSum += chroma / max;
      let sector: number;
      if (max === red) sector = 6 + (green - blue) / chroma;
      else if (max === green) sector = 2 + (blue - red) / chroma;
      else sector = 4 + (red - green) / chroma;
      const step = (sector * STEPS_PER_SECTOR + 0.5) | 0;
      hueX += chroma * HUE_COSINES[step];
      hueY += chroma * HUE_SINES[step];
    }
  }

  const count = rows.length * columns.length;
  return {
    luma: lumaSum / (255 * count),
    luminance: luminanceSum / count,
    hue: getMeanHue(hueX / count, hueY / count),
    saturation: saturationSum / count,
    value: valueSum / (255 * count),
    clipping: clippedCount / count,
  };
}

export function measureRow(frame: CameraFrame, sizePercent: number): RowMeasures {
  'worklet';
  const { bytes } = frame;
  const { width, height, originOffset, xStride, yStride } = getUprightLayout(frame);
  const columns = getSampleIndices(width, sizePercent, MAX_ROW_SAMPLE_COUNT);
  const rowOffset = originOffset + Math.floor(height / 2) * yStride;
  const redIndex = frame.byteOrder === 'rgba' ? 0 : 2;
  const linear = LINEAR_LEVELS;
  const count = columns.length;
  const x = new Float64Array(count);
  const y = new Float64Array(count);
  let clippedCount = 0;

  for (let i = 0; i < count; i++) {
    const offset = rowOffset + columns[i] * xStride;
    const red = bytes[offset + redIndex];
    const green = bytes[offset + 1];
    const blue = bytes[offset + 2 - redIndex];
    x[i] = (100 * (columns[i] + 0.5)) / width;
    y[i] = 0.2126 * linear[red] + 0.7152 * linear[green] + 0.0722 * linear[blue];
    if (Math.max(red, green, blue) >= CLIPPING_LEVEL) clippedCount += 1;
  }
  return { rowLuminance: { x, y }, clipping: clippedCount / count };
}

export function measureArea(frame: CameraFrame, area: MeasuredArea): AreaMeasures {
  'worklet';
  return area.isRow ? measureRow(frame, area.sizePercent) : measureRegion(frame, area.sizePercent);
}
