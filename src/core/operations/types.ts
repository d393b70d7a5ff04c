import type { BufferKind } from '../buffers/DataBuffer';
import type { Frame } from '../buffers/FrameBuffer';
import type { BufferInfo } from '../experiment/plan';

/**
 * Consecutive samples of a step's clock operand, all within one segment between pauses. If the
 * clock operand is an array, a block holds exactly one sample. Blocks are read-only.
 */
export interface SampleBlock {
  times: Float64Array;
  /** One column per operand, aligned with `times`. NaN for an array operand. */
  columns: Float64Array[];
  /** For each array operand, its frame during this block. */
  frames: (Frame | undefined)[];
}

/** Yields one value per output and sample. The result must not depend on the block boundaries. */
export interface SampleProcessor {
  /** Fills every element of `outputs`. The engine replaces non-finite results with NaN. */
  process(block: SampleBlock, outputs: Float64Array[]): void;
  /** Called between the last block before a pause and the first one after it. */
  startSegment?(): void;
}

/**
 * Writes `values[i]` to each output `i` of `clockGroup` (default 0). `time` must increase within a
 * group, and must not precede the sample that completes the result.
 */
export type Emit = (time: number, values: readonly (number | Frame)[], clockGroup?: number) => void;

/** Yields results on a clock of its own: one per window, event or frame. */
export interface EventProcessor {
  process(block: SampleBlock): void;
  /** Called once all samples up to `pauseTime` have been processed. */
  startSegment?(pauseTime: number): void;
  /** Called when no further sample can have a time <= `time`. */
  advance?(time: number): void;
}

export interface EventOutput {
  kind: 'stream' | 'array';
  /** Outputs of one group share timestamps. Default 0. */
  clockGroup?: number;
}

export type StepPlan =
  /** All operands are parameters or tables. Returns the values of each output. */
  | {
      mode: 'static';
      outputKinds: readonly ('parameter' | 'table')[];
      compute(operands: Float64Array[]): ArrayLike<number>[];
    }
  /** A button appends the latest value of operand `i` to the table column at output `i`. */
  | { mode: 'table' }
  /** The outputs are streams on the clock of the first stream operand. */
  | { mode: 'sample'; outputCount: number; createProcessor(): SampleProcessor }
  | {
      mode: 'event';
      outputs: readonly EventOutput[];
      /** Defaults to the first stream or array operand. */
      clockOperandIndex?: number;
      /** Upper estimate of the results per second. Defaults to the clock operand's rate. */
      rateHz?: number;
      createProcessor(emit: Emit): EventProcessor;
    };

/** A step that cannot run as configured. `message` is in the user's words. */
export interface StepError {
  mode: 'error';
  message: string;
}

interface ParameterBase {
  key: string;
  name: string;
  help: string;
}

export type ParameterDescriptor = ParameterBase &
  (
    | {
        type: 'number';
        defaultValue: number;
        min: number;
        max: number;
        isInteger?: boolean;
        unit?: string;
      }
    | { type: 'choice'; defaultValue: string; choices: readonly { value: string; name: string }[] }
    | { type: 'boolean'; defaultValue: boolean }
    | { type: 'formula'; defaultValue: string }
  );

/** A step's validated `params`, with defaults filled in. */
export interface StepParameters {
  getNumber(key: string): number;
  getString(key: string): string;
  getBoolean(key: string): boolean;
}

export interface PlanContext {
  params: StepParameters;
  operands: readonly BufferInfo[];
  operandIds: readonly string[];
  /** Whether a button element is bound to one of the step's outputs. */
  hasButton: boolean;
}

export interface InputPort {
  name: string;
  /** A constant counts as a parameter. */
  kinds: readonly BufferKind[];
  isOptional?: boolean;
}

export interface OutputPort {
  name: string;
  /** Suggested unit, in which `{0}` stands for the unit of the first operand. */
  unit?: string;
}

export type OperationGroup = 'Arithmetic' | 'Over time' | 'Events' | 'Waves' | 'Tables and fits';

/** Drives the validator, the engine, the editor's form and the reference page. */
export interface OperationDescriptor {
  /** The value of `AnalysisStep.op`. */
  id: string;
  name: string;
  group: OperationGroup;
  /** One line, in the user's words. */
  help: string;
  /** Exact semantics, for the reference page. */
  details?: string;
  inputs: readonly InputPort[];
  outputs: readonly OutputPort[];
  parameters: readonly ParameterDescriptor[];
  /** Must be cheap: allocate working memory in `createProcessor`. */
  plan(context: PlanContext): StepPlan | StepError;
}

export const ANY_KIND: readonly BufferKind[] = ['stream', 'array', 'parameter', 'table'];
/** Kinds that give one number at any time; a table gives its last row. */
export const NUMBER_KINDS: readonly BufferKind[] = ['stream', 'parameter', 'table'];
