import { findFirstAbove } from '../common/binarySearch';
import { combineVectors, computeDotProduct, type Samples, type Vector } from './axes';

/** The least-squares sine of one period: offset + `cosine`·cos(ωt) + `sine`·sin(ωt). */
export interface CycleFit {
  cosine: Vector;
  sine: Vector;
  /** Variance of the residuals along the given axis. */
  residualVariance: number;
  /** Sum of the variances of all axes. */
  totalVariance: number;
}

/** A sample stands for at most this fraction of a period on either side of it. */
const MAX_SAMPLE_REACH = 1 / 6;
const MIN_COVERAGE = 0.8;

/**
 * Fits the period around `centerTime`, where t = 0. Each sample is weighted by the time that it
 * covers, which makes harmonics cancel under uneven sampling too. Returns `null` at a gap.
 */
export function fitCycle(
  { times, columns }: Samples,
  centerTime: number,
  periodSeconds: number,
  axis: Vector,
): CycleFit | null {
  const startTime = centerTime - periodSeconds / 2;
  const endTime = centerTime + periodSeconds / 2;
  const startIndex = Math.max(0, findFirstAbove(times, startTime) - 1);
  const endIndex = Math.min(times.length, findFirstAbove(times, endTime) + 1);
  const angularFrequency = (2 * Math.PI) / periodSeconds;
  const reach = MAX_SAMPLE_REACH * periodSeconds;
  const [xs, ys, zs] = columns;
  const [axisX, axisY, axisZ] = axis;
  const { cos, sin, min, max } = Math;

  // Weighted sums of products of 1, c (cosine), s (sine), the axes, and p (their projection).
  let [sum1, sumC, sumS, sumCC, sumCS, sumPP, sumOfSquares] = [0, 0, 0, 0, 0, 0, 0];
  let [sumX, sumY, sumZ, sumCX, sumCY, sumCZ, sumSX, sumSY, sumSZ] = [0, 0, 0, 0, 0, 0, 0, 0, 0];
  for (let i = startIndex; i < endIndex; i++) {
    const time = times[i];
    const from = max(startTime, time - reach, (time + (times[i - 1] ?? time)) / 2);
    const weight = min(endTime, time + reach, (time + (times[i + 1] ?? time)) / 2) - from;
    const x = xs[i];
    const y = ys ? ys[i] : 0;
    const z = zs ? zs[i] : 0;
    const projection = axisX * x + axisY * y + axisZ * z;
    if (weight <= 0 || projection !== projection) continue;
    const angle = angularFrequency * (time - centerTime);
    const cosine = cos(angle);
    const weightedCosine = weight * cosine;
    const weightedSine = weight * sin(angle);
    sum1 += weight;
    sumC += weightedCosine;
    sumS += weightedSine;
    sumCC += weightedCosine * cosine;
    sumCS += weightedSine * cosine;
    sumPP += weight * projection * projection;
    sumOfSquares += weight * (x * x + y * y + z * z);
    sumX += weight * x;
    sumY += weight * y;
    sumZ += weight * z;
    sumCX += weightedCosine * x;
    sumCY += weightedCosine * y;
    sumCZ += weightedCosine * z;
    sumSX += weightedSine * x;
    sumSY += weightedSine * y;
    sumSZ += weightedSine * z;
  }
  if (sum1 < MIN_COVERAGE * periodSeconds) return null;

  // Centering eliminates the offset, which leaves two normal equations per axis.
  const mean: Vector = [sumX / sum1, sumY / sum1, sumZ / sum1];
  const cosineMoment = combineVectors([sumCX, sumCY, sumCZ], 1, mean, -sumC);
  const sineMoment = combineVectors([sumSX, sumSY, sumSZ], 1, mean, -sumS);
  const cc = sumCC - (sumC * sumC) / sum1;
  const cs = sumCS - (sumC * sumS) / sum1;
  const ss = sum1 - sumCC - (sumS * sumS) / sum1;
  const determinant = cc * ss - cs * cs;
  const cosine = combineVectors(cosineMoment, ss / determinant, sineMoment, -cs / determinant);
  const sine = combineVectors(sineMoment, cc / determinant, cosineMoment, -cs / determinant);

  const projectOnAxis = (vector: Vector): number => computeDotProduct(vector, axis);
  const explained =
    projectOnAxis(cosine) * projectOnAxis(cosineMoment) +
    projectOnAxis(sine) * projectOnAxis(sineMoment);
  return {
    cosine,
    sine,
    residualVariance: max(0, (sumPP - explained) / sum1 - projectOnAxis(mean) ** 2),
    totalVariance: sumOfSquares / sum1 - computeDotProduct(mean, mean),
  };
}
