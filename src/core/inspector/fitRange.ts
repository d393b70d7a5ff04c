import { Series } from '../buffers/Series';
import type { SlicedTask } from '../common/slices';
import { decimateTrace, type Points, type Range } from '../display/graph/decimateTrace';
import type { Trace } from '../display/graph/traces';
import { fitCurve } from '../fitting/fitCurve';
import type { FitFailure, FitModel, FitSuccess } from '../fitting/types';
import { selectPoints } from './rangeStatistics';

const RESIDUAL_COLUMN_COUNT = 300;
const CURVE_POINT_COUNT = 800;

export interface RangeFit extends FitSuccess {
  model: FitModel;
  range: Range;
  /** The residuals, decimated for drawing. */
  residualPoints: Points;
}

export function* fitRange(
  model: FitModel,
  trace: Trace,
  range: Range,
): SlicedTask<RangeFit | FitFailure> {
  const { x, y } = yield* selectPoints(trace, range);
  const result = yield* fitCurve(model, x, y);
  if (result.status !== 'converged') return result;
  const residualTrace: Trace = {
    ...trace,
    x: Series.fromValues(x),
    y: Series.fromValues(result.residuals),
    startIndex: 0,
    endIndex: x.length,
    getX: (index) => x[index],
  };
  const residualPoints = decimateTrace(residualTrace, { columnCount: RESIDUAL_COLUMN_COUNT });
  return { ...result, model, range, residualPoints };
}

/** Samples the fitted curve over the visible part of its range. */
export function sampleFittedCurve({ range, evaluate }: RangeFit, visibleRange: Range): Points {
  const start = Math.max(range[0], visibleRange[0]);
  const span = Math.min(range[1], visibleRange[1]) - start;
  const length = span > 0 ? CURVE_POINT_COUNT : 0;
  const x = Array.from({ length }, (_, index) => start + (span * index) / (length - 1));
  return { x, y: x.map((value) => evaluate(value)) };
}
