import { isTimedBuffer, type TimedBuffer } from '../buffers/DataBuffer';
import { getBuffer, type RunData } from '../buffers/RunData';
import { findFirstAbove, findFirstAtOrAbove } from '../common/binarySearch';
import type { ProgressTask } from '../common/slices';
import type { Range } from '../display/graph/decimateTrace';
import { Engine } from '../engine/Engine';
import type { SampleBatch } from '../engine/SampleBatch';
import { INPUT_KIND_DESCRIPTORS, TIME_CHANNEL } from '../experiment/inputKinds';
import { AUDIO_OUTPUT_ID } from '../experiment/plan';

/** Sample time that is fed between two yields. */
const SLICE_SECONDS = 1;
/** A sample exactly at the start of the range gets this time, so that it is part of the run. */
const FIRST_SAMPLE_SECONDS = 1e-9;

/** The stored samples of one input. */
interface RecordedInput {
  id: string;
  isSparse: boolean;
  buffers: Map<string, TimedBuffer>;
  /** The absolute index from which all of the input's buffers hold values. */
  startIndex: number;
  times: Float64Array;
}

/** Returns the run times for which every input's samples are still stored. */
export function getRetainedRange(run: RunData): Range {
  const inputs = listRecordedInputs(run).filter(
    ({ id, times }) => id !== AUDIO_OUTPUT_ID && times.length > 0,
  );
  // An imported recording may start at a negative time.
  const runStartTime = Math.min(0, ...inputs.map(({ times }) => times[0]));
  const rollingStartTimes = inputs
    .filter(({ startIndex }) => startIndex > 0)
    .map(({ times }) => times[0]);
  return [Math.max(runStartTime, ...rollingStartTimes), run.durationSeconds];
}

/**
 * Computes a new run from the samples of `run` within `range`, with the same control values. Its
 * time starts at 0 at the start of the range. Yields the fraction that is done.
 */
export function* reanalyzeRun(run: RunData, [startTime, endTime]: Range): ProgressTask<Engine> {
  const engine = new Engine(run.experiment);
  engine.copyStaticValues(run);
  const inputs = listRecordedInputs(run);
  const cursors = inputs.map((input) => findStartPosition(input, startTime));
  const segmentEndTimes = run.pauseTimes.filter((time) => time > startTime && time < endTime);

  let time = startTime;
  for (const segmentEndTime of [...segmentEndTimes, endTime]) {
    while (time < segmentEndTime) {
      const nextSampleTime = Math.min(
        ...inputs.map(({ times }, i) => times[cursors[i]] ?? Infinity),
      );
      time = Math.min(segmentEndTime, Math.max(time, nextSampleTime) + SLICE_SECONDS);
      inputs.forEach((input, index) => {
        const endPosition = Math.max(cursors[index], findFirstAbove(input.times, time));
        engine.appendSamples(input.id, readBatch(input, cursors[index], endPosition, startTime));
        cursors[index] = endPosition;
      });
      engine.advanceClock(time - startTime);
      if (time === segmentEndTime) engine.endSegment();
      do yield (time - startTime) / (endTime - startTime);
      while (engine.analyzeSlice());
    }
  }
  return engine;
}

function listRecordedInputs(run: RunData): RecordedInput[] {
  const { inputs, audioOutput } = run.experiment;
  const sources = [
    ...inputs.map(({ id, kind, outputs }) => ({
      id,
      outputs,
      isSparse: INPUT_KIND_DESCRIPTORS[kind].isSparse,
    })),
    { id: AUDIO_OUTPUT_ID, outputs: { value: audioOutput?.bufferId ?? null }, isSparse: true },
  ];
  return sources.flatMap(({ id, outputs, isSparse }) => {
    const buffers = new Map<string, TimedBuffer>();
    for (const [key, bufferId] of Object.entries(outputs)) {
      const buffer = bufferId ? getBuffer(run, bufferId) : null;
      if (buffer && isTimedBuffer(buffer)) buffers.set(key, buffer);
    }
    const [firstBuffer] = buffers.values();
    if (!firstBuffer) return [];
    const startIndex = Math.max(...[...buffers.values()].map((buffer) => buffer.startIndex));
    const times = firstBuffer.times.getRange(startIndex, firstBuffer.endIndex);
    return [{ id, isSparse, buffers, startIndex, times }];
  });
}

/** A sparse input also contributes the sample that was current when the range began. */
function findStartPosition({ times, isSparse }: RecordedInput, startTime: number): number {
  return isSparse
    ? Math.max(0, findFirstAbove(times, startTime) - 1)
    : findFirstAtOrAbove(times, startTime);
}

function readBatch(
  input: RecordedInput,
  start: number,
  end: number,
  originTime: number,
): SampleBatch {
  const times = input.times
    .subarray(start, end)
    .map((time) => Math.max(FIRST_SAMPLE_SECONDS, time - originTime));
  const batch: SampleBatch = { times, channels: {} };
  const startIndex = input.startIndex + start;
  for (const [key, buffer] of input.buffers) {
    if (buffer.kind === 'array') {
      batch.frames = Array.from(times).flatMap((_, i) => buffer.getFrame(startIndex + i) ?? []);
    } else if (key !== TIME_CHANNEL) {
      batch.channels[key] = buffer.values.getRange(startIndex, startIndex + times.length);
    }
  }
  return batch;
}
