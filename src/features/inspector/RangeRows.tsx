import type { ReactElement } from 'react';
import { formatCount } from '@/core/display/formatNumber';
import type { GraphData } from '@/core/display/graph/GraphModel';
import { getFitModel, getParameterUnit } from '@/core/fitting/models';
import { computeRangeStatistics } from '@/core/inspector/rangeStatistics';
import { formatAxisQuantity, formatQuantity, ResultRows } from './ResultRows';
import type { Selection } from './Selection';
import { useSlicedResult } from './useSlicedResult';

/** The differences between two cursors, and the statistics of the range between them. */
export function RangeRows({
  selection,
  data,
}: {
  selection: Selection;
  data: GraphData;
}): ReactElement {
  const { xUnit, yUnit } = data;
  const [first, second] = selection.cursors;
  const { result, isPending } = useSlicedResult(selection.key, () =>
    computeRangeStatistics(selection.trace, selection.range),
  );
  const [slopeParameter] = getFitModel('line').parameters;
  const slope = (second.y - first.y) / (second.x - first.x);
  return (
    <>
      <ResultRows
        rows={[
          ['Δx', formatAxisQuantity(second.x - first.x, xUnit, data.xAxis)],
          ['Δy', formatAxisQuantity(second.y - first.y, yUnit, data.yAxis)],
          ['Slope', formatQuantity(slope, getParameterUnit(slopeParameter, xUnit, yUnit))],
        ]}
      />
      {result && (
        <ResultRows
          isOutdated={isPending}
          rows={[
            ['Mean', formatQuantity(result.mean, yUnit)],
            ['Standard deviation', formatQuantity(result.standardDeviation, yUnit)],
            ['Minimum', formatQuantity(result.min, yUnit)],
            ['Maximum', formatQuantity(result.max, yUnit)],
            ['Area', formatQuantity(result.area, [yUnit, xUnit].filter(Boolean).join(' · '))],
            ['Points', formatCount(result.count)],
          ]}
        />
      )}
    </>
  );
}
