import type { BufferKind } from '../../buffers/DataBuffer';
import { EMPTY_FRAME, type Frame } from '../../buffers/FrameBuffer';
import type { BufferInfo } from '../../experiment/plan';
import { MIN_HOP_SECONDS, planWindow, type WindowAnalyzer } from '../planWindow';
import type { EventOutput, ParameterDescriptor, PlanContext, StepError, StepPlan } from '../types';

const DEFAULT_SAMPLE_COUNT = 4096;
/** A longer transform would hold a phone's JS thread for more than a tick. */
const MAX_SAMPLE_COUNT = 65_536;
/** Longer windows are evaluated less often in proportion, which bounds the work per second. */
const FULL_RATE_SAMPLE_COUNT = 8192;
/** n samples span only n − 1 intervals, so a full window is slightly shorter than its setting. */
const FULL_WINDOW_FRACTION = 0.99;
/** A run may resume just before a grid time, when a window is too short for a usable result. */
const MIN_PARTIAL_WINDOW_SECONDS = 0.05;

export const SIGNAL_KINDS: readonly BufferKind[] = ['stream', 'array'];

export const SAMPLE_COUNT_PARAMETER: ParameterDescriptor = {
  key: 'sampleCount',
  name: 'Number of samples',
  help: 'How many of the latest samples to use. 0 uses as many as the input keeps, or 4096.',
  type: 'number',
  defaultValue: 0,
  min: 0,
  max: MAX_SAMPLE_COUNT,
  isInteger: true,
};

export const SAMPLE_COUNT_DETAILS =
  `A stream contributes its latest \`sampleCount\` samples (if 0, its \`maxLength\` up to ` +
  `${MAX_SAMPLE_COUNT}, else ${DEFAULT_SAMPLE_COUNT}), an array all of its values. Samples are ` +
  'interpolated onto an even grid, which bridges NaN. A window that is not full yet yields ' +
  `nothing until it spans ${MIN_PARTIAL_WINDOW_SECONDS} s.`;

/** Receives one frame per operand, and returns one value per output. */
export type AnalyzeSignals = (signals: Frame[]) => readonly (number | Frame)[];

/**
 * Plans a step on the latest samples of each stream operand, with their times as x, and the latest
 * frame of each array operand. The first stream sets the clock; without one, the first array does.
 */
export function planSignals(
  { operands, params }: PlanContext,
  outputs: readonly EventOutput[],
  createAnalyzer: () => AnalyzeSignals,
): StepPlan {
  const streamIndex = operands.findIndex((operand) => operand.kind === 'stream');
  if (streamIndex < 0) {
    return {
      mode: 'event',
      outputs,
      createProcessor(emit) {
        const analyze = createAnalyzer();
        return {
          process: ({ times, frames }) =>
            emit(times[0], analyze(frames.map((frame) => frame ?? EMPTY_FRAME))),
        };
      },
    };
  }

  const sampleCount = Math.min(
    MAX_SAMPLE_COUNT,
    params.getNumber('sampleCount') || operands[streamIndex].maxLength || DEFAULT_SAMPLE_COUNT,
  );

  function createWindowAnalyzer(): WindowAnalyzer {
    const analyze = createAnalyzer();
    return {
      analyze({ times, columns, frames }) {
        const spanSeconds = times[times.length - 1] - times[0];
        if (times.length < sampleCount && spanSeconds < MIN_PARTIAL_WINDOW_SECONDS) return null;
        return analyze(
          operands.map(({ kind }, index) =>
            kind === 'stream' ? { x: times, y: columns[index] } : (frames[index] ?? EMPTY_FRAME),
          ),
        );
      },
    };
  }

  const hopSeconds = getHopSeconds(sampleCount);
  const plan = planWindow({
    outputs,
    sampleCount,
    hopSeconds,
    createAnalyzer: createWindowAnalyzer,
  });
  return plan.mode === 'event' ? { ...plan, clockOperandIndex: streamIndex } : plan;
}

interface SignalWindowOptions {
  outputs: readonly EventOutput[];
  windowSeconds: number;
  analyze(signal: Frame): readonly (number | Frame)[];
}

/** Plans a step on the last `windowSeconds` of a stream. It yields nothing until that is full. */
export function planSignalWindow(
  operand: BufferInfo,
  { outputs, windowSeconds, analyze }: SignalWindowOptions,
): StepPlan | StepError {
  const sampleCount = windowSeconds * operand.rateHz;
  if (sampleCount > MAX_SAMPLE_COUNT) {
    const maxSeconds = (MAX_SAMPLE_COUNT / operand.rateHz).toPrecision(2);
    const message = `These settings need ${windowSeconds.toPrecision(2)} s of data at once, but ${maxSeconds} s is the limit at this rate.`;
    return { mode: 'error', message };
  }

  function createAnalyzer(): WindowAnalyzer {
    let segmentStartTime: number | null = null;
    return {
      analyze({ times, columns }) {
        segmentStartTime ??= times[0];
        const recordedSeconds = times[times.length - 1] - segmentStartTime;
        if (recordedSeconds < FULL_WINDOW_FRACTION * windowSeconds) return null;
        return analyze({ x: times, y: columns[0] });
      },
      startSegment() {
        segmentStartTime = null;
      },
    };
  }
  const hopSeconds = getHopSeconds(sampleCount);
  return planWindow({ outputs, windowSeconds, hopSeconds, createAnalyzer });
}

function getHopSeconds(sampleCount: number): number {
  return MIN_HOP_SECONDS * Math.ceil(sampleCount / FULL_RATE_SAMPLE_COUNT);
}

/** Returns the values of two array outputs: `y` over `x`, and the axis itself. */
export function createFramePair(x: Float64Array, y: Float64Array): [Frame, Frame] {
  return [
    { x, y },
    { x, y: x },
  ];
}
