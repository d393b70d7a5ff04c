import type { RunData } from '../buffers/RunData';
import type { Unsubscribe } from '../common/Emitter';

export interface RunControls {
  setParameter(bufferId: string, value: number): void;
  /** False while a value that the button would add to a table is missing. */
  canPressButton(bindings: readonly string[]): boolean;
  pressButton(bindings: readonly string[]): void;
  deleteTableRow(bufferId: string, rowIndex: number): void;
  clearTable(bufferId: string): void;
}

/** A run as views see it: live, saved or being analysed again. */
export interface RunSource {
  readonly run: RunData;
  /** `null` makes the controls read-only. */
  readonly controls: RunControls | null;
  /** Calls `listener` when buffers may have changed. */
  readonly subscribe: (listener: () => void) => Unsubscribe;
}

/** Returns a source without controls that never notifies. */
export function createReadOnlySource(run: RunData): RunSource {
  return { run, controls: null, subscribe: () => () => {} };
}
