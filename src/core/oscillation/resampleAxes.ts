import type { Samples } from './axes';

/** A trend is removed only above this share of the variance; two sine periods reach 0.15. */
const MIN_TREND_SHARE = 0.3;

/**
 * Fills the three equally long `outputs` with the mean-free axes on a uniform grid that spans the
 * samples. A cell holds the mean of its samples, or else the value of the previous cell.
 */
export function resampleAxes({ times, columns }: Samples, outputs: Float64Array[]): void {
  outputs.forEach((output, index) => {
    if (index >= columns.length) {
      output.fill(0);
      return;
    }
    averageCells(times, columns[index], output);
    removeMeanAndTrend(output);
  });
}

function averageCells(times: Float64Array, values: Float64Array, cells: Float64Array): void {
  const sampleCount = times.length;
  const cellCount = cells.length;
  const startTime = times[0];
  const cellSeconds = (times[sampleCount - 1] - startTime) / cellCount;
  // Relative to the first value, so that a constant signal gives exactly 0.
  const origin = values.find((value) => !Number.isNaN(value)) ?? 0;
  let mean = 0;
  for (let cell = 0, i = 0; cell < cellCount; cell++) {
    const endTime = startTime + (cell + 1) * cellSeconds;
    let sum = 0;
    let count = 0;
    for (; i < sampleCount && times[i] < endTime; i++) {
      const value = values[i] - origin;
      if (value !== value) continue;
      sum += value;
      count++;
    }
    if (count > 0) mean = sum / count;
    cells[cell] = mean;
  }
}

function removeMeanAndTrend(cells: Float64Array): void {
  const count = cells.length;
  const center = (count - 1) / 2;
  let sum = 0;
  let sumOfSquares = 0;
  let moment = 0;
  for (let i = 0; i < count; i++) {
    const value = cells[i];
    sum += value;
    sumOfSquares += value * value;
    moment += value * (i - center);
  }
  const mean = sum / count;
  const fittedSlope = (12 * moment) / (count * (count * count - 1));
  const trendShare = (fittedSlope * moment) / (sumOfSquares - sum * mean);
  const slope = trendShare > MIN_TREND_SHARE ? fittedSlope : 0;
  for (let i = 0; i < count; i++) cells[i] -= mean + slope * (i - center);
}
