import type { BufferKind } from '../buffers/DataBuffer';
import type { StepPlan } from '../operations/types';
import type { StepDefinition } from './schema';

/** Source id under which the audio output writes its array buffer. */
export const AUDIO_OUTPUT_ID = '#audioOutput';

/** What is known about a buffer before anything runs. */
export interface BufferInfo {
  kind: BufferKind;
  /** Buffers with the same `clockId` share timestamps or table rows. `null` for a parameter. */
  clockId: string | null;
  /** Upper estimate of the values or arrays written per second. */
  rateHz: number;
  maxLength: number;
  /** Whether the values are on the clock of an input that reports only changes. */
  isSparse?: boolean;
}

export interface PlannedStep {
  definition: StepDefinition;
  plan: StepPlan;
  /** Index of the operand that sets the clock, or -1 if no operand is a stream or an array. */
  clockOperandIndex: number;
}

export interface ExperimentPlan {
  buffers: Map<string, BufferInfo>;
  steps: PlannedStep[];
}

export interface ValidationIssue {
  /** Location in the experiment file, such as `['steps', 1, 'op']`. */
  path: (string | number)[];
  /** In the user's words. */
  message: string;
}

export function getInputClockId(inputId: string): string {
  return `input:${inputId}`;
}

export function getStepClockId(stepId: string, clockGroup: number): string {
  return `step:${stepId}:${clockGroup}`;
}

export function isTimedKind(kind: BufferKind): boolean {
  return kind === 'stream' || kind === 'array';
}
