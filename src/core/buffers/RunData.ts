import type { Experiment } from '../experiment/schema';
import type { DataBuffer } from './DataBuffer';

export interface InputStatistics {
  sampleCount: number;
  /** Samples that were dropped because their time did not increase. */
  droppedCount: number;
  /** Mean rate outside pauses; NaN until two samples have arrived. */
  deliveredRateHz: number;
}

/** What views, exporters and the remote server read. A live engine and a saved run both are one. */
export interface RunData {
  readonly experiment: Experiment;
  readonly buffers: ReadonlyMap<string, DataBuffer>;
  /** Run time, which excludes pauses. */
  readonly durationSeconds: number;
  /** Ascending run times at which recording stopped. A later sample starts a new segment. */
  readonly pauseTimes: readonly number[];
  /** By input id. */
  readonly inputStatistics: ReadonlyMap<string, InputStatistics>;
}

export function getBuffer(run: Pick<RunData, 'buffers'>, bufferId: string): DataBuffer {
  const buffer = run.buffers.get(bufferId);
  if (!buffer) throw new Error(`bufferId must name a buffer of the run, received "${bufferId}"`);
  return buffer;
}

/** Returns the latest value of the buffer that `operand` names, or else the number that it spells. */
export function getOperandValue(run: Pick<RunData, 'buffers'>, operand: string): number {
  return run.buffers.get(operand)?.getLastValue() ?? Number(operand);
}

/** Returns a number that increases whenever one of the buffers changes. */
export function getCombinedVersion(run: RunData, bufferIds: readonly string[]): number {
  return bufferIds.reduce((sum, bufferId) => sum + getBuffer(run, bufferId).version, 0);
}
