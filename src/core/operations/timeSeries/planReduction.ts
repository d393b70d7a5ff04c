import { findFirstAbove } from '../../common/binarySearch';
import type { BufferInfo } from '../../experiment/plan';
import {
  planRunningResult,
  planWindow,
  type RunningResult,
  type WindowAnalyzer,
} from '../planWindow';
import type {
  Emit,
  EventOutput,
  EventProcessor,
  SampleBlock,
  SampleProcessor,
  StepError,
  StepPlan,
} from '../types';
import { type Accumulator, type MergeableAccumulator, reduceAll } from './accumulators';
import { checkWindowLength } from './checkWindowLength';

/** A reduction of a faster stream yields its results on the window grid instead of per sample. */
export const MAX_PER_SAMPLE_RATE_HZ = 1000;

export interface Reduction<A extends Accumulator = Accumulator> {
  outputCount: number;
  createAccumulator(): A;
  /** Replaces the accumulator for an array. */
  reduceArray?(x: Float64Array, y: Float64Array): number[];
}

/** Plans a reduction of `operands[0]`. `operands[1]`, if present, replaces its time or x axis. */
export function planReduction(
  operands: readonly BufferInfo[],
  reduction: Reduction,
): StepPlan | StepError {
  const [{ kind, rateHz }, xOperand] = operands;
  const { outputCount, createAccumulator } = reduction;
  if (xOperand && xOperand.kind !== kind) {
    return { mode: 'error', message: 'Both inputs must be the same kind of data.' };
  }
  if (kind === 'table') {
    return {
      mode: 'static',
      outputKinds: Array.from({ length: outputCount }, () => 'parameter'),
      compute: ([y, x = y.map((_, rowIndex) => rowIndex + 1)]) =>
        reduceAll(createAccumulator(), x, y).map((result) => [result]),
    };
  }
  const outputs = createStreamOutputs(outputCount);
  if (kind === 'array') {
    return {
      mode: 'event',
      outputs,
      createProcessor: (emit) => createArrayProcessor(reduction, emit),
    };
  }
  if (rateHz > MAX_PER_SAMPLE_RATE_HZ) {
    return planRunningResult(outputs, () => createRunningResult(createAccumulator()));
  }
  return {
    mode: 'sample',
    outputCount,
    createProcessor: () => createSampleProcessor(createAccumulator()),
  };
}

/** Like `planReduction`, but limits a stream to its last `windowSeconds` unless that is 0. */
export function planWindowedReduction<A extends MergeableAccumulator<A>>(
  operands: readonly BufferInfo[],
  reduction: Reduction<A>,
  windowSeconds: number,
): StepPlan | StepError {
  const isWindowed = windowSeconds > 0 && operands.every(({ kind }) => kind === 'stream');
  if (!isWindowed) return planReduction(operands, reduction);
  return (
    checkWindowLength(operands[0], windowSeconds) ??
    planWindow({
      outputs: createStreamOutputs(reduction.outputCount),
      windowSeconds,
      createAnalyzer: () => createWindowAnalyzer(reduction.createAccumulator),
    })
  );
}

function createStreamOutputs(length: number): EventOutput[] {
  return Array.from({ length }, () => ({ kind: 'stream' }));
}

function getAxes({ times, columns }: SampleBlock): { x: Float64Array; y: Float64Array } {
  return { x: columns[1] ?? times, y: columns[0] };
}

function createArrayProcessor(reduction: Reduction, emit: Emit): EventProcessor {
  return {
    process({ times, frames: [frame, xFrame] }) {
      if (!frame) return;
      const x = xFrame?.y ?? frame.x;
      const results =
        reduction.reduceArray?.(x, frame.y) ?? reduceAll(reduction.createAccumulator(), x, frame.y);
      emit(times[0], results);
    },
  };
}

function createSampleProcessor(accumulator: Accumulator): SampleProcessor {
  return {
    process(block, outputs) {
      const { x, y } = getAxes(block);
      for (let i = 0; i < y.length; i++) {
        accumulator.addRange(x, y, i, i + 1);
        const results = accumulator.getResults();
        for (let k = 0; k < outputs.length; k++) outputs[k][i] = results[k];
      }
    },
  };
}

function createRunningResult(accumulator: Accumulator): RunningResult {
  return {
    addSamples(block, startIndex, endIndex) {
      const { x, y } = getAxes(block);
      accumulator.addRange(x, y, startIndex, endIndex);
    },
    getResults: () => accumulator.getResults(),
  };
}

/**
 * Keeps one accumulator per hop, so that a window scans only its newest hop and the part of its
 * oldest hop that has not expired.
 */
function createWindowAnalyzer<A extends MergeableAccumulator<A>>(
  createAccumulator: () => A,
): WindowAnalyzer {
  const hops: { startTime: number; sampleCount: number; accumulator: A }[] = [];
  let previousEndTime = -Infinity;
  return {
    analyze(block) {
      const { times } = block;
      const { x, y } = getAxes(block);
      const startIndex = findFirstAbove(times, previousEndTime);
      const accumulator = createAccumulator();
      accumulator.addRange(x, y, startIndex, times.length);
      const sampleCount = times.length - startIndex;
      hops.push({ startTime: times[startIndex], sampleCount, accumulator });
      previousEndTime = times[times.length - 1];
      while (hops[0].startTime < times[0]) hops.shift();

      const total = createAccumulator();
      const coveredCount = hops.reduce((sum, hop) => sum + hop.sampleCount, 0);
      total.addRange(x, y, 0, times.length - coveredCount);
      for (const hop of hops) total.merge(hop.accumulator);
      return total.getResults();
    },
  };
}
