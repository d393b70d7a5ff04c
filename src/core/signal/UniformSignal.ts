/** Finite values at equal intervals. */
export interface UniformSignal {
  values: Float64Array;
  /** In the unit of the source's axis: seconds for a stream. */
  interval: number;
}

const PROBE_COUNT = 16;
/** Largest deviation from the grid, in intervals, at which samples are used as they are. */
const GRID_TOLERANCE = 1e-3;

/**
 * Interpolates linearly onto an even grid from the first to the last finite sample, which also
 * bridges NaN. The grid keeps the mean spacing unless `interval` is given. Returns `null` if fewer
 * than two samples are finite.
 */
export function resampleUniformly(
  positions: Float64Array,
  values: Float64Array,
  interval?: number,
): UniformSignal | null {
  let firstIndex = 0;
  let lastIndex = values.length - 1;
  while (firstIndex < lastIndex && Number.isNaN(values[firstIndex])) firstIndex += 1;
  while (firstIndex < lastIndex && Number.isNaN(values[lastIndex])) lastIndex -= 1;
  const span = positions[lastIndex] - positions[firstIndex];
  if (!(span > 0)) return null;

  const step = interval ?? span / (lastIndex - firstIndex);
  const x = positions.subarray(firstIndex, lastIndex + 1);
  const y = values.subarray(firstIndex, lastIndex + 1);
  if (isOnGrid(x, step) && !y.includes(NaN)) return { values: y, interval: step };
  const count = Math.floor(span / step + GRID_TOLERANCE) + 1;
  return { values: interpolateOntoGrid(x, y, step, count), interval: step };
}

/** Probing suffices: jitter displaces every sample, and a dropout displaces all later ones. */
function isOnGrid(positions: Float64Array, interval: number): boolean {
  for (let probe = 1; probe <= PROBE_COUNT; probe++) {
    const index = Math.round(((positions.length - 1) * probe) / PROBE_COUNT);
    const deviation = (positions[index] - positions[0]) / interval - index;
    if (!(Math.abs(deviation) <= GRID_TOLERANCE)) return false;
  }
  return true;
}

/** The first and last of `y` must be finite. */
function interpolateOntoGrid(
  x: Float64Array,
  y: Float64Array,
  interval: number,
  count: number,
): Float64Array {
  const result = new Float64Array(count);
  const lastIndex = y.length - 1;
  const start = x[0];
  let left = 0;
  let right = 0;
  for (let i = 0; i < count; i++) {
    const position = start + i * interval;
    while (right < lastIndex && x[right] <= position) {
      left = right;
      right += 1;
      // Only NaN differs from itself; a call to Number.isNaN would double the loop's cost.
      while (y[right] !== y[right]) right += 1;
    }
    result[i] = y[left] + ((y[right] - y[left]) * (position - x[left])) / (x[right] - x[left]);
  }
  return result;
}

export function getMean(values: Float64Array): number {
  const count = values.length;
  let sum = 0;
  for (let i = 0; i < count; i++) sum += values[i];
  return sum / count;
}

export function removeMean(values: Float64Array): Float64Array {
  const count = values.length;
  const mean = getMean(values);
  const result = new Float64Array(count);
  for (let i = 0; i < count; i++) result[i] = values[i] - mean;
  return result;
}

/** Returns `count` positions, `interval` apart, of which the first is `firstIndex * interval`. */
export function createAxis(firstIndex: number, count: number, interval: number): Float64Array {
  const axis = new Float64Array(count);
  for (let i = 0; i < count; i++) axis[i] = (firstIndex + i) * interval;
  return axis;
}
