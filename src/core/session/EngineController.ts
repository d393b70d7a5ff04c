import { type CancelTimer, type Clock, yieldToEventLoop } from '../common/Clock';
import { Emitter } from '../common/Emitter';
import type { Engine } from '../engine/Engine';
import type { RunControls, RunSource } from './RunSource';

/** Longest time for which analysis holds the JS thread before it yields. */
const ANALYSIS_BUDGET_SECONDS = 0.04;
/** While analysis lags behind the input, views skip updates for at most this long. */
const MAX_SKIPPED_SECONDS = 1;

/** Applies control changes to an engine, analyses in slices and notifies the views. */
export class EngineController implements RunSource, RunControls {
  readonly controls: RunControls = this;
  /** Increases with each change of a control or table. */
  editCount = 0;
  private readonly changes = new Emitter();
  private cancelNextSlice: CancelTimer | null = null;
  /** Whether the pending analysis is due to an edit. Its partial results are not current ones. */
  private isRecomputing = false;
  /** The bindings of buttons that were pressed during the recomputation, and need its results. */
  private readonly deferredPresses: (readonly string[])[] = [];
  private lastNotifySeconds = -Infinity;

  readonly subscribe = this.changes.subscribe;

  constructor(
    readonly run: Engine,
    protected readonly clock: Clock,
  ) {}

  /** Whether derived buffers are still catching up, as after a control change on a long run. */
  get isAnalyzing(): boolean {
    return this.cancelNextSlice !== null;
  }

  setParameter(bufferId: string, value: number): void {
    this.edit(() => this.run.setParameter(bufferId, value));
  }

  canPressButton(bindings: readonly string[]): boolean {
    return this.run.canPressButton(bindings);
  }

  pressButton(bindings: readonly string[]): void {
    if (this.isRecomputing) {
      this.deferredPresses.push(bindings);
      return;
    }
    this.run.analyze();
    this.edit(() => this.run.pressButton(bindings));
  }

  deleteTableRow(bufferId: string, rowIndex: number): void {
    this.edit(() => this.run.deleteTableRow(bufferId, rowIndex));
  }

  clearTable(bufferId: string): void {
    this.edit(() => this.run.clearTable(bufferId));
  }

  /** Resolves once the derived buffers are up to date. Call it before saving or exporting. */
  async waitForAnalysis(): Promise<void> {
    while (this.isAnalyzing) {
      await yieldToEventLoop(this.clock);
    }
  }

  /** Analyses what is pending. Views are notified when it is done, or has lagged for long. */
  refresh(): void {
    this.stopAnalysis();
    const deadline = this.clock.getSeconds() + ANALYSIS_BUDGET_SECONDS;
    while (this.run.analyzeSlice()) {
      if (this.clock.getSeconds() < deadline) continue;
      this.cancelNextSlice = this.clock.setTimeout(() => this.refresh(), 0);
      const skippedSeconds = this.clock.getSeconds() - this.lastNotifySeconds;
      if (!this.isRecomputing && skippedSeconds >= MAX_SKIPPED_SECONDS) this.notify();
      return;
    }
    this.isRecomputing = false;
    this.notify();
    for (const bindings of this.deferredPresses.splice(0)) this.pressButton(bindings);
  }

  dispose(): void {
    this.stopAnalysis();
  }

  protected notify(): void {
    this.lastNotifySeconds = this.clock.getSeconds();
    this.changes.emit();
  }

  protected edit(applyChange: () => void): void {
    applyChange();
    this.editCount += 1;
    // Analysis that already lags may never catch up, and must not hold the views back for good.
    this.isRecomputing ||= !this.isAnalyzing;
    this.refresh();
  }

  private stopAnalysis(): void {
    this.cancelNextSlice?.();
    this.cancelNextSlice = null;
  }
}
