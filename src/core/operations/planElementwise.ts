import type { BufferInfo } from '../experiment/plan';
import type { EventProcessor, Emit, StepPlan } from './types';

/** Fills `result` from `columns`, which all have the length of `result`. */
export type ColumnFunction = (columns: Float64Array[], result: Float64Array) => void;

/** Plans a stateless function of one value per operand, for operands of any kind. */
export function planElementwise(
  operands: readonly BufferInfo[],
  computeColumn: ColumnFunction,
): StepPlan {
  const kinds = operands.map((operand) => operand.kind);
  if (kinds.includes('array')) {
    const clockOperandIndex = kinds.indexOf('array');
    return {
      mode: 'event',
      outputs: [{ kind: 'array' }],
      clockOperandIndex,
      createProcessor: (emit) => createArrayProcessor(clockOperandIndex, computeColumn, emit),
    };
  }
  if (kinds.includes('stream')) {
    return {
      mode: 'sample',
      outputCount: 1,
      createProcessor: () => ({
        process: (block, [result]) => computeColumn(block.columns, result),
      }),
    };
  }
  const tableIndex = kinds.indexOf('table');
  return {
    mode: 'static',
    outputKinds: [tableIndex < 0 ? 'parameter' : 'table'],
    compute(values) {
      const result = new Float64Array(tableIndex < 0 ? 1 : values[tableIndex].length);
      const columns = values.map((column, index) =>
        kinds[index] === 'table'
          ? resizeColumn(column, result.length)
          : new Float64Array(result.length).fill(column[0]),
      );
      computeColumn(columns, result);
      return [result];
    },
  };
}

function createArrayProcessor(
  clockOperandIndex: number,
  computeColumn: ColumnFunction,
  emit: Emit,
): EventProcessor {
  return {
    process(block) {
      const clockFrame = block.frames[clockOperandIndex];
      if (!clockFrame) return;
      const y = new Float64Array(clockFrame.y.length);
      const columns = block.columns.map((column, index) => {
        const frame = block.frames[index];
        return frame ? resizeColumn(frame.y, y.length) : new Float64Array(y.length).fill(column[0]);
      });
      computeColumn(columns, y);
      emit(block.times[0], [{ x: clockFrame.x, y }]);
    },
  };
}

/** Truncates `column`, or pads it with NaN. */
function resizeColumn(column: Float64Array, length: number): Float64Array {
  if (column.length >= length) return column.subarray(0, length);
  const resized = new Float64Array(length).fill(NaN);
  resized.set(column);
  return resized;
}
