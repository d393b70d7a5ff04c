import { type DataBuffer, isTimedBuffer, type TimedBuffer } from '../buffers/DataBuffer';
import { StaticBuffer } from '../buffers/StaticBuffer';
import type { PlannedStep } from '../experiment/plan';
import type { Operand } from './BlockReader';
import { replaceInfinities } from './replaceInfinities';
import { TimedStep } from './TimedStep';

/** A table that a button fills: `columns[i]` receives the latest value of `operands[i]`. */
export interface TableStep {
  operands: Operand[];
  columns: (StaticBuffer | undefined)[];
}

export interface Steps {
  timedSteps: TimedStep[];
  tableSteps: TableStep[];
  /** Each recomputes one step on parameters and tables. */
  staticSteps: (() => void)[];
}

export function createSteps(
  plannedSteps: readonly PlannedStep[],
  buffers: ReadonlyMap<string, DataBuffer>,
): Steps {
  const steps: Steps = { timedSteps: [], tableSteps: [], staticSteps: [] };
  for (const { definition, plan, clockOperandIndex } of plannedSteps) {
    const operands = definition.inputs.map((operand) => buffers.get(operand) ?? Number(operand));
    const outputs = definition.outputs.map((bufferId) => buffers.get(bufferId));

    if (plan.mode === 'table') {
      steps.tableSteps.push({ operands, columns: outputs.map(toStaticBuffer) });
    } else if (plan.mode === 'static') {
      steps.staticSteps.push(() => {
        const results = plan.compute(operands.map(getOperandValues));
        outputs.map(toStaticBuffer).forEach((output, index) => {
          output?.setValues(replaceInfinities(Float64Array.from(results[index])));
        });
      });
    } else {
      const clock = toTimedBuffer(operands[clockOperandIndex]);
      steps.timedSteps.push(new TimedStep(plan, operands, clock, outputs.map(toTimedBuffer)));
    }
  }
  return steps;
}

export function getLastOperandValue(operand: Operand | undefined): number {
  return typeof operand === 'number' ? operand : (operand?.getLastValue() ?? NaN);
}

function getOperandValues(operand: Operand): Float64Array {
  return typeof operand === 'number' ? Float64Array.of(operand) : operand.getValues();
}

function toStaticBuffer(buffer: DataBuffer | undefined): StaticBuffer | undefined {
  return buffer instanceof StaticBuffer ? buffer : undefined;
}

function toTimedBuffer(operand: Operand | undefined): TimedBuffer | undefined {
  return typeof operand === 'object' && isTimedBuffer(operand) ? operand : undefined;
}
