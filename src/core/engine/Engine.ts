import { type DataBuffer, isTimedBuffer, type TimedBuffer } from '../buffers/DataBuffer';
import { getBuffer, type InputStatistics, type RunData } from '../buffers/RunData';
import type { Series } from '../buffers/Series';
import { StaticBuffer } from '../buffers/StaticBuffer';
import { getExtremaSummary } from '../display/graph/ExtremaSummary';
import { listPlottedSeries } from '../display/graph/plottedSeries';
import { INPUT_KIND_DESCRIPTORS } from '../experiment/inputKinds';
import { AUDIO_OUTPUT_ID } from '../experiment/plan';
import { getWrittenBufferIds, planExperiment } from '../experiment/planExperiment';
import { type Experiment, MAX_BUFFER_LENGTH } from '../experiment/schema';
import { copyTimedBuffer } from './copyTimedBuffer';
import { createBuffers } from './createBuffers';
import { createSteps, getLastOperandValue, type Steps } from './createSteps';
import { findStepsToRecompute } from './findStepsToRecompute';
import { InputWriter } from './InputWriter';
import { releaseExpiredValues } from './releaseExpiredValues';
import type { SampleBatch } from './SampleBatch';

/** How long a step waits for a continuous input that lags behind the run time. */
export const INPUT_TIMEOUT_SECONDS = 3;

/**
 * Holds the buffers of one run and computes its steps. The results depend only on the experiment,
 * the samples, the pauses and the control values, not on how the samples are split into batches.
 */
export class Engine implements RunData {
  readonly buffers: ReadonlyMap<string, DataBuffer>;
  durationSeconds = 0;
  pauseTimes: number[] = [];
  private readonly timedBuffers: TimedBuffer[];
  private readonly staticBuffers: StaticBuffer[];
  private readonly plottedSeries: Series[];
  private readonly writtenBufferIds: Set<string>;
  private readonly writers = new Map<string, InputWriter>();
  private readonly steps: Steps;
  /** The last value passed to `advanceClock`. */
  private clockSeconds = -Infinity;
  private copiedStatistics: RunData['inputStatistics'] | null = null;

  constructor(readonly experiment: Experiment) {
    const { plan, issues } = planExperiment(experiment);
    if (issues.length > 0) {
      const messages = issues.map((issue) => issue.message).join(' ');
      throw new Error(`experiment must be valid (id "${experiment.id}"): ${messages}`);
    }
    this.buffers = createBuffers(experiment, plan);
    this.timedBuffers = [...this.buffers.values()].filter(isTimedBuffer);
    this.staticBuffers = [...this.buffers.values()].filter((b) => b instanceof StaticBuffer);
    this.plottedSeries = listPlottedSeries(this);
    this.writtenBufferIds = getWrittenBufferIds(experiment);
    for (const { id, kind, outputs } of experiment.inputs) {
      this.addWriter(id, outputs, INPUT_KIND_DESCRIPTORS[kind].isSparse);
    }
    if (experiment.audioOutput) {
      this.addWriter(AUDIO_OUTPUT_ID, { value: experiment.audioOutput.bufferId }, true);
    }
    this.steps = createSteps(plan.steps, this.buffers);
    this.steps.staticSteps.forEach((compute) => compute());
  }

  get inputStatistics(): ReadonlyMap<string, InputStatistics> {
    if (this.copiedStatistics) return this.copiedStatistics;
    return new Map([...this.writers].map(([id, writer]) => [id, writer.getStatistics()]));
  }

  /** Whether a buffer without `maxLength` has reached `MAX_BUFFER_LENGTH`, which ends the run. */
  get isFull(): boolean {
    return this.timedBuffers.some(
      ({ kind, definition, endIndex }) =>
        kind === 'stream' && definition.maxLength === 0 && endIndex >= MAX_BUFFER_LENGTH,
    );
  }

  /** Whether a change of any control would recompute its results from the start of the run. */
  get canRecompute(): boolean {
    return findStepsToRecompute(this.steps.timedSteps, this.staticBuffers) !== null;
  }

  /** `batch.times` are run times. Nothing is analysed until `analyze` or `analyzeSlice`. */
  appendSamples(inputId: string, batch: SampleBatch): void {
    const writer = this.writers.get(inputId);
    if (!writer) throw new Error(`inputId must name an input, received "${inputId}"`);
    writer.append(batch);
    this.durationSeconds = Math.max(this.durationSeconds, writer.lastTime);
  }

  /** Reports the current run time, which ends the wait for sparse and timed-out inputs. */
  advanceClock(runSeconds: number): void {
    this.clockSeconds = Math.max(this.clockSeconds, runSeconds);
    this.durationSeconds = Math.max(this.durationSeconds, runSeconds);
  }

  /** Ends the current segment, at a pause or at the end of a recording. */
  endSegment(runSeconds = this.durationSeconds): void {
    this.advanceClock(Math.max(runSeconds, this.durationSeconds));
    if (this.clockSeconds !== this.getLastPauseTime()) this.pauseTimes.push(this.clockSeconds);
    for (const writer of this.writers.values()) writer.startSegment();
  }

  /** Runs each step over at most a second of samples. Returns whether work remains. */
  analyzeSlice(): boolean {
    const watermarks = new Map<TimedBuffer, number>();
    for (const writer of this.writers.values()) {
      const waitedUntil = this.clockSeconds - (writer.isSparse ? 0 : INPUT_TIMEOUT_SECONDS);
      const watermark = Math.max(writer.lastTime, waitedUntil, this.getLastPauseTime());
      for (const buffer of writer.buffers.values()) watermarks.set(buffer, watermark);
    }
    const { pauseTimes, durationSeconds } = this;
    const pendingFlags = this.steps.timedSteps.map((step) =>
      step.analyzeSlice({ watermarks, pauseTimes, durationSeconds }),
    );
    releaseExpiredValues(this.timedBuffers, this.steps.timedSteps);
    // A graph that is shown late, or after a recomputation, would summarise the run in one task.
    for (const series of this.plottedSeries) getExtremaSummary(series);
    return pendingFlags.includes(true);
  }

  /** Runs all pending work at once. */
  analyze(): void {
    while (this.analyzeSlice());
  }

  /** Whether `setParameter` accepts `bufferId`: no input or step writes that buffer. */
  isControl(bufferId: string): boolean {
    return this.buffers.has(bufferId) && !this.writtenBufferIds.has(bufferId);
  }

  /** Sets a control's value. Dependent streams are recomputed by the next analysis. */
  setParameter(bufferId: string, value: number): void {
    const buffer = getBuffer(this, bufferId);
    if (!this.isControl(bufferId) || isTimedBuffer(buffer)) {
      throw new Error(`bufferId must name a control's parameter, received "${bufferId}"`);
    }
    this.changeStaticBuffers(() => buffer.setValues([value]));
  }

  /** Whether every value that the button with these `bindings` would add to a table exists. */
  canPressButton(bindings: readonly string[]): boolean {
    return this.findTableColumns(bindings).every(({ latestValue }) => !Number.isNaN(latestValue));
  }

  /**
   * Adds a row to each table among a button's `bindings`, and 1 to each parameter. Does nothing
   * unless `canPressButton`.
   */
  pressButton(bindings: readonly string[]): void {
    if (!this.canPressButton(bindings)) return;
    this.editTables(bindings, (values, latestValue) => [...values, latestValue]);
    for (const bufferId of bindings.filter((id) => this.isControl(id))) {
      this.setParameter(bufferId, getBuffer(this, bufferId).getLastValue() + 1);
    }
  }

  /** `bufferId` names any column of the table, also one that is derived from it. */
  deleteTableRow(bufferId: string, rowIndex: number): void {
    this.editTables([bufferId], (values) => values.filter((_, index) => index !== rowIndex));
  }

  clearTable(bufferId: string): void {
    this.editTables([bufferId], () => []);
  }

  /** Replaces the rows of the table columns that `valuesById` names. */
  setTableColumns(valuesById: ReadonlyMap<string, ArrayLike<number>>): void {
    this.changeStaticBuffers(() => {
      for (const column of this.steps.tableSteps.flatMap((step) => step.columns)) {
        const values = column && valuesById.get(column.definition.id);
        if (values) column.setValues(values);
      }
    });
  }

  /** Takes over the control values and table rows of another run of the same experiment. */
  copyStaticValues(source: Pick<RunData, 'buffers'>): void {
    this.changeStaticBuffers(() => {
      for (const buffer of this.staticBuffers) {
        buffer.setValues(getBuffer(source, buffer.definition.id).getValues());
      }
    });
  }

  /** Takes over all values of a run of the same experiment. No samples may be appended after it. */
  copyRun(source: RunData): void {
    this.copyStaticValues(source);
    for (const buffer of this.timedBuffers) {
      copyTimedBuffer(getBuffer(source, buffer.definition.id), buffer);
    }
    this.steps.timedSteps.forEach((step) => step.suspend());
    this.copiedStatistics = source.inputStatistics;
    this.pauseTimes = [...source.pauseTimes];
    this.endSegment(source.durationSeconds);
  }

  /** Empties all streams and arrays. Parameters and tables stay. */
  clear(): void {
    this.writers.forEach((writer) => writer.reset());
    this.steps.timedSteps.forEach((step) => step.reset());
    this.durationSeconds = 0;
    this.clockSeconds = -Infinity;
    this.pauseTimes = [];
    this.copiedStatistics = null;
  }

  private getLastPauseTime(): number {
    return this.pauseTimes[this.pauseTimes.length - 1] ?? -Infinity;
  }

  private addWriter(id: string, outputs: Record<string, string | null>, isSparse: boolean): void {
    const buffers = new Map<string, TimedBuffer>();
    for (const [key, bufferId] of Object.entries(outputs)) {
      const buffer = this.timedBuffers.find(({ definition }) => definition.id === bufferId);
      if (buffer) buffers.set(key, buffer);
    }
    this.writers.set(id, new InputWriter(buffers, isSparse));
  }

  private editTables(
    bufferIds: readonly string[],
    editColumn: (values: number[], latestOperandValue: number) => number[],
  ): void {
    this.changeStaticBuffers(() => {
      for (const { column, latestValue } of this.findTableColumns(bufferIds)) {
        column.setValues(editColumn([...column.getValues()], latestValue));
      }
    });
  }

  /** Returns the appended columns of the tables among `bufferIds`, with their operands' values. */
  private findTableColumns(
    bufferIds: readonly string[],
  ): { column: StaticBuffer; latestValue: number }[] {
    const clockIds = bufferIds.map((bufferId) => getBuffer(this, bufferId).clockId);
    return this.steps.tableSteps.flatMap(({ operands, columns }) =>
      columns.flatMap((column, index) =>
        column && clockIds.includes(column.clockId)
          ? [{ column, latestValue: getLastOperandValue(operands[index]) }]
          : [],
      ),
    );
  }

  private changeStaticBuffers(applyChange: () => void): void {
    const versions = this.staticBuffers.map((buffer) => buffer.version);
    applyChange();
    this.steps.staticSteps.forEach((compute) => compute());
    const changed = this.staticBuffers.filter(({ version }, i) => version !== versions[i]);
    findStepsToRecompute(this.steps.timedSteps, changed)?.forEach((step) => step.reset());
  }
}
