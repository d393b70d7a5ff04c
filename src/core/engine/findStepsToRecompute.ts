import type { DataBuffer } from '../buffers/DataBuffer';
import type { TimedStep } from './TimedStep';

/**
 * Returns the steps to run again from the first sample after `changedBuffers` changed: their
 * readers, everything downstream, and the writers of operands that have dropped values. Returns
 * `null` if an input has dropped samples that they need; the change then applies from now on.
 */
export function findStepsToRecompute(
  steps: readonly TimedStep[],
  changedBuffers: readonly DataBuffer[],
): Set<TimedStep> | null {
  const findReaders = (buffer: DataBuffer): TimedStep[] =>
    steps.filter((step) => step.operands.includes(buffer));

  // Iterating a Set also visits the steps that are added meanwhile.
  const affectedSteps = new Set(changedBuffers.flatMap(findReaders));
  for (const step of affectedSteps) {
    for (const output of step.outputs) {
      if (output) findReaders(output).forEach((reader) => affectedSteps.add(reader));
    }
    for (const operand of step.timedOperands) {
      if (operand.startIndex === 0) continue;
      const writer = steps.find((candidate) => candidate.outputs.includes(operand));
      if (!writer) return null;
      affectedSteps.add(writer);
    }
  }
  return affectedSteps;
}
