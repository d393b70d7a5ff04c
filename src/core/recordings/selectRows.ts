import { forEachSlice, type SlicedTask } from '../common/slices';
import type { RowIssue } from './types';

export interface RowSelection {
  /** In the order of strictly increasing time. */
  rowIndices: Uint32Array;
  issues: RowIssue[];
}

/** Selects the flagged rows whose times increase. Of rows with one time, the last one stays. */
export function* selectRows(
  times: Float64Array,
  hasSample: Uint8Array,
  firstRowNumber: number,
): SlicedTask<RowSelection> {
  const issues = new Map<string, RowIssue>();
  function skipRow(rowIndex: number, reason: string): void {
    const issue = issues.get(reason);
    if (issue) issue.count += 1;
    else issues.set(reason, { reason, count: 1, firstRowNumber: firstRowNumber + rowIndex });
  }

  const timedRows = new Uint32Array(hasSample.length);
  let timedCount = 0;
  let riseLead = 0;
  yield* forEachSlice(hasSample.length, (start, end) => {
    for (let i = start; i < end; i++) {
      if (hasSample[i] === 0) continue;
      if (!(times[i] > -Infinity)) {
        skipRow(i, 'the row has no time');
        continue;
      }
      const step = timedCount > 0 ? times[i] - times[timedRows[timedCount - 1]] : 0;
      if (step !== 0) riseLead += step > 0 ? 1 : -1;
      timedRows[timedCount++] = i;
    }
  });
  const rows = timedRows.subarray(0, timedCount);
  if (riseLead < 0) rows.reverse();

  let keptCount = 0;
  let lastTime = -Infinity;
  yield* forEachSlice(timedCount, (start, end) => {
    for (let k = start; k < end; k++) {
      const rowIndex = rows[k];
      const time = times[rowIndex];
      const nextTime = k + 1 < timedCount ? times[rows[k + 1]] : Infinity;
      // One mistyped time far ahead would otherwise hide every row after it.
      const isAhead = time > nextTime && nextTime >= lastTime;
      if (time < lastTime || isAhead) {
        skipRow(rowIndex, 'the time is out of order');
      } else if (time === lastTime) {
        skipRow(rows[keptCount - 1], 'the next row has the same time');
        rows[keptCount - 1] = rowIndex;
      } else {
        rows[keptCount++] = rowIndex;
        lastTime = time;
      }
    }
  });
  return { rowIndices: rows.subarray(0, keptCount), issues: [...issues.values()] };
}

export function describeRowIssue({ reason, count, firstRowNumber }: RowIssue): string {
  const rows = count === 1 ? `Row ${firstRowNumber}` : `${count} rows, from row ${firstRowNumber}`;
  return `${rows}: ${reason}.`;
}
