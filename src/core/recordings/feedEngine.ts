import { findFirstAbove } from '../common/binarySearch';
import type { ProgressTask } from '../common/slices';
import type { Engine } from '../engine/Engine';
import { MAX_BUFFER_LENGTH } from '../experiment/schema';
import type { SensorSeries } from './extractSeries';
import type { InputFeeds } from './matchInputs';
import { RecordingError } from './refusals';

const SLICE_SECONDS = 1;

/** Records and analyses the samples, as if they had been measured at their own times. */
export function* feedEngine(
  engine: Engine,
  feeds: InputFeeds,
  pauseTimes: readonly number[],
): ProgressTask<void> {
  const cursors = [...feeds].map(([inputId, series]) => ({ inputId, series, index: 0 }));
  const getNextTime = (): number =>
    Math.min(...cursors.map(({ series, index }) => series.times[index] ?? Infinity));
  const firstTime = getNextTime();
  const lastTime = Math.max(...cursors.map(({ series: { times } }) => times[times.length - 1]));

  for (let time = firstTime; time <= lastTime; time = getNextTime()) {
    const pauseTime = pauseTimes.find((candidate) => candidate >= time) ?? Infinity;
    const endTime = Math.min(time + SLICE_SECONDS, pauseTime, lastTime);
    for (const cursor of cursors) {
      const endIndex = findFirstAbove(cursor.series.times, endTime);
      engine.appendSamples(cursor.inputId, sliceSeries(cursor.series, cursor.index, endIndex));
      cursor.index = endIndex;
    }
    engine.advanceClock(endTime);
    if (getNextTime() > pauseTime || endTime === lastTime) engine.endSegment();
    const fraction = (endTime - firstTime) / (lastTime - firstTime || 1);
    while (engine.analyzeSlice()) yield fraction;
    if (engine.isFull) throw new RecordingError(describeOverflow(time - firstTime));
    yield fraction;
  }
}

export function sliceSeries(
  series: SensorSeries,
  startIndex: number,
  endIndex: number,
): SensorSeries {
  const channels = Object.entries(series.channels).map(([key, values]) => [
    key,
    values?.subarray(startIndex, endIndex),
  ]);
  return {
    ...series,
    times: series.times.subarray(startIndex, endIndex),
    channels: Object.fromEntries(channels),
  };
}

function describeOverflow(fittingSeconds: number): string {
  return (
    `A run holds ${MAX_BUFFER_LENGTH / 1e6} million samples, which is only the first ` +
    `${Math.floor(fittingSeconds)} s of this recording. Cut it into shorter parts.`
  );
}
