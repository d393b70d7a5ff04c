import { type DataBuffer, getBufferName } from '../buffers/DataBuffer';
import { getBuffer, type RunData } from '../buffers/RunData';
import type { ViewElement } from '../experiment/elementSchema';
import { formatNumber } from './formatNumber';
import { shortenSeriesName } from './readouts';

export interface TableColumn {
  name: string;
  unit: string;
  /** Returns the text of a row, which is empty where this column has no such row. */
  formatCell(rowIndex: number): string;
}

export interface TableData {
  columns: TableColumn[];
  /** Absolute row indices: a rolling buffer's rows keep their number when older ones are dropped. */
  startIndex: number;
  endIndex: number;
  /** Whether the user added the rows with a button, and may delete them. */
  isEditable: boolean;
}

export function getTableData(element: ViewElement, run: Pick<RunData, 'buffers'>): TableData {
  const buffers = element.bindings.map((bufferId) => getBuffer(run, bufferId));
  return {
    columns: buffers.map((buffer) => {
      const values = buffer.getValues();
      const startIndex = getStartIndex(buffer);
      return {
        name: shortenSeriesName(getBufferName(buffer), element.label),
        unit: buffer.definition.unit,
        formatCell(rowIndex) {
          const value: number | undefined = values[rowIndex - startIndex];
          return value === undefined ? '' : formatNumber(value, element.decimals);
        },
      };
    }),
    startIndex: Math.min(...buffers.map(getStartIndex)),
    endIndex: Math.max(...buffers.map((buffer) => getStartIndex(buffer) + buffer.length)),
    isEditable: buffers[0].kind === 'table',
  };
}

function getStartIndex(buffer: DataBuffer): number {
  return buffer.kind === 'stream' ? buffer.startIndex : 0;
}
