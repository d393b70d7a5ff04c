import { autocorrelate } from './correlation';
import { findMaxIndex, interpolatePeak } from './peaks';
import { removeMean, type UniformSignal } from './UniformSignal';

export interface Pitch {
  frequency: number;
  /** 1 for a signal that repeats exactly, near 0 for noise. */
  clarity: number;
}

interface Peak {
  lag: number;
  height: number;
}

/** A peak counts as the period if it reaches this fraction of the highest one. */
const PEAK_FRACTION = 0.9;

/**
 * Finds the period as the first high peak of the normalised square difference function (McLeod and
 * Wyvill, 2005). It needs no energy at the fundamental. Returns `null` if there is no peak.
 */
export function estimatePitch(signal: UniformSignal, minFrequency: number): Pitch | null {
  const values = removeMean(signal.values);
  const maxLag = Math.min(Math.ceil(1 / (minFrequency * signal.interval)), values.length >> 1);
  const peaks = findLobePeaks(computeSimilarity(values, maxLag + 2));
  const maxHeight = Math.max(...peaks.map((peak) => peak.height));
  const firstPeak = peaks.find((peak) => peak.height >= PEAK_FRACTION * maxHeight);
  if (!firstPeak) return null;

  // The peak at n periods has the same error in samples, which makes it n times as precise.
  let period = firstPeak.lag;
  for (const { lag, height } of peaks) {
    const periodCount = Math.round(lag / period);
    const isMultiple = Math.abs(lag - periodCount * period) < 1 && periodCount > 0;
    if (isMultiple && height >= PEAK_FRACTION * firstPeak.height) period = lag / periodCount;
  }
  return { frequency: 1 / (period * signal.interval), clarity: Math.min(1, firstPeak.height) };
}

/** Divides the autocorrelation at each lag by the mean energy of the two overlapping parts. */
function computeSimilarity(values: Float64Array, lagCount: number): Float64Array {
  const similarity = autocorrelate(values, lagCount);
  const lastIndex = values.length - 1;
  let energy = similarity[0];
  for (let lag = 0; lag < lagCount; lag++) {
    similarity[lag] /= energy;
    const head = values[lag];
    const tail = values[lastIndex - lag];
    energy -= (head * head + tail * tail) / 2;
  }
  return similarity;
}

/** Returns the highest point of each positive lobe after the one at lag 0. */
function findLobePeaks(similarity: Float64Array): Peak[] {
  const peaks: Peak[] = [];
  const count = similarity.length;
  let lag = 0;
  while (lag < count) {
    const lobeStart = lag;
    while (lag < count && similarity[lag] > 0) lag += 1;
    const index = findMaxIndex(similarity, lobeStart, lag);
    if (lobeStart > 0 && index < count - 1) {
      const { offset, height } = interpolatePeak(
        similarity[index - 1],
        similarity[index],
        similarity[index + 1],
      );
      peaks.push({ lag: index + offset, height });
    }
    while (lag < count && !(similarity[lag] > 0)) lag += 1;
  }
  return peaks;
}
