import type { BufferKind } from '../../buffers/DataBuffer';
import type { Frame } from '../../buffers/FrameBuffer';
import { MIN_HOP_SECONDS, planWindow, type WindowAnalyzer } from '../planWindow';
import type { EventOutput, ParameterDescriptor, PlanContext, StepPlan } from '../types';

const DEFAULT_SAMPLE_COUNT = 4096;
/** A longer transform would hold a phone's JS thread for more than a tick. */
const MAX_SAMPLE_COUNT = 65_536;
/** Longer windows are evaluated less often in proportion, which bounds the work per second. */
const FULL_RATE_SAMPLE_COUNT = 8192;

export const SIGNAL_KINDS: readonly BufferKind[] = ['stream', 'array'];
export const EMPTY_FRAME: Frame = { x: new Float64Array(0), y: new Float64Array(0) };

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
  'interpolated onto an even grid, which bridges NaN. A window of one sample yields nothing.';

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

  function createWindowAnalyzer(): WindowAnalyzer {
    const analyze = createAnalyzer();
    return {
      analyze({ times, columns, frames }) {
        if (times.length < 2) return null;
        return analyze(
          operands.map(({ kind }, index) =>
            kind === 'stream' ? { x: times, y: columns[index] } : (frames[index] ?? EMPTY_FRAME),
          ),
        );
      },
    };
  }

  const sampleCount = Math.min(
    MAX_SAMPLE_COUNT,
    params.getNumber('sampleCount') || operands[streamIndex].maxLength || DEFAULT_SAMPLE_COUNT,
  );
  const hopSeconds = MIN_HOP_SECONDS * Math.ceil(sampleCount / FULL_RATE_SAMPLE_COUNT);
  const plan = planWindow({
    outputs,
    sampleCount,
    hopSeconds,
    createAnalyzer: createWindowAnalyzer,
  });
  return plan.mode === 'event' ? { ...plan, clockOperandIndex: streamIndex } : plan;
}

/** Returns the values of two array outputs: `y` over `x`, and the axis itself. */
export function createFramePair(x: Float64Array, y: Float64Array): [Frame, Frame] {
  return [
    { x, y },
    { x, y: x },
  ];
}
