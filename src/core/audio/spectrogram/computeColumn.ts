import type { Frame } from '../../buffers/FrameBuffer';
import { findFirstAbove } from '../../common/binarySearch';

export const ROW_COUNT = 160;
/** Level 0 stands for a missing value; the others span the color map. */
export const MAX_LEVEL = 255;

export interface ColumnScale {
  /** `ROW_COUNT + 1` ascending limits on the frame's x axis. */
  rowEdges: Float64Array;
  /** The values that get the first and the last color. */
  valueRange: [min: number, max: number];
}

/** Returns one level per row, lowest row first. A row shows its largest bin, so no line is lost. */
export function computeColumn({ x, y }: Frame, { rowEdges, valueRange }: ColumnScale): Uint8Array {
  const levels = new Uint8Array(ROW_COUNT);
  const [min, max] = valueRange;
  const factor = (MAX_LEVEL - 1) / (max - min);
  const binCount = x.length;
  let bin = findFirstAbove(x, rowEdges[0]);
  for (let row = 0; row < ROW_COUNT && bin < binCount; row++) {
    const upperEdge = rowEdges[row + 1];
    let value = NaN;
    if (x[bin] > upperEdge) {
      // The row lies between two bins.
      const fraction = ((rowEdges[row] + upperEdge) / 2 - x[bin - 1]) / (x[bin] - x[bin - 1]);
      value = y[bin - 1] + fraction * (y[bin] - y[bin - 1]);
    }
    for (; bin < binCount && x[bin] <= upperEdge; bin++) {
      if (y[bin] > value || value !== value) value = y[bin];
    }
    // A Uint8Array stores NaN as 0.
    levels[row] = value >= max ? MAX_LEVEL : value <= min ? 1 : 1.5 + (value - min) * factor;
  }
  return levels;
}
