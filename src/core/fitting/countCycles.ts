import { getTransformSize, transformReal } from '../signal/transform';
import { forEachSlice, type SlicedTask } from '../common/slices';
import type { Points } from './types';

/** Resolves up to 8,192 cycles, and takes less than one tick on the phone's interpreter. */
const MAX_TRANSFORM_SIZE = 32_768;
/** The points fill this fraction of the transform; the rest is zero padding. */
const FILLED_FRACTION = 0.5;

/** Estimates the cycles within the x range from the spectrum's peak. x may be unevenly spaced. */
export function* countCycles({ x, y, minX, maxX, meanY }: Points): SlicedTask<number> {
  const size = Math.min(MAX_TRANSFORM_SIZE, getTransformSize(4 * x.length));
  const cells = new Float64Array(size);
  const cellsPerX = (size * FILLED_FRACTION) / (maxX - minX);
  yield* forEachSlice(x.length, (startIndex, endIndex) => {
    for (let i = startIndex; i < endIndex; i++) {
      cells[Math.round((x[i] - minX) * cellsPerX)] += y[i] - meanY;
    }
  });

  const spectrum = transformReal(cells, size);
  yield;

  const nyquistBin = Math.min(size, (x.length - 1) / FILLED_FRACTION) / 2;
  let peakBin = 1;
  let peakPower = 0;
  for (let bin = 1; bin < nyquistBin; bin++) {
    const power = spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
    if (power <= peakPower) continue;
    peakBin = bin;
    peakPower = power;
  }
  return peakBin * FILLED_FRACTION;
}
