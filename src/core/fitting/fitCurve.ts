import { formatNounCount } from '../display/formatNumber';
import { fitNonlinear } from './fitNonlinear';
import { LinearFit } from './LinearFit';
import { forEachSlice, type SlicedTask } from '../common/slices';
import type { FitModel, FitResult, FittedCurve, LinearModel, Points } from './types';

/**
 * Fits `model` by least squares to the points (`x[i]`, `y[i]`), which may be in any order and are
 * skipped where not finite. Yields between slices of work; to cancel, stop iterating.
 */
export function* fitCurve(
  model: FitModel,
  x: Float64Array,
  y: Float64Array,
): SlicedTask<FitResult> {
  const count = Math.min(x.length, y.length);
  const points = yield* collectFinitePoints(x, y, count);
  const pointCount = points.x.length;
  const minPointCount = model.parameters.length + (model.kind === 'linear' ? 0 : 1);
  if (pointCount < minPointCount) {
    const message = `This fit needs at least ${formatNounCount(minPointCount, 'point')}.`;
    return { status: 'tooFewPoints', message };
  }
  if (model.kind === 'nonlinear' && model.needsPositiveX && points.minX <= 0) {
    const message = 'This fit needs a range in which every x is above zero.';
    return { status: 'needsPositiveX', message };
  }

  const curve = yield* model.kind === 'linear'
    ? fitLinear(model, points)
    : fitNonlinear(model.createCurve(points), points);
  if (!curve) {
    const message = 'The fit did not converge. Try another curve or another range.';
    return { status: 'notConverged', message };
  }

  const residuals = new Float64Array(count);
  let sumOfSquares = 0;
  yield* forEachSlice(count, (startIndex, endIndex) => {
    for (let i = startIndex; i < endIndex; i++) {
      const isFinitePoint = Number.isFinite(x[i] + y[i]);
      residuals[i] = isFinitePoint ? y[i] - curve.evaluate(x[i]) : NaN;
      if (isFinitePoint) sumOfSquares += residuals[i] * residuals[i];
    }
  });
  return {
    ...curve,
    status: 'converged',
    originX: points.minX,
    pointCount,
    residuals,
    rootMeanSquareResidual: Math.sqrt(sumOfSquares / pointCount),
    rSquared: points.totalSumOfSquares > 0 ? 1 - sumOfSquares / points.totalSumOfSquares : NaN,
  };
}

function* fitLinear(model: LinearModel, { x, y }: Points): SlicedTask<FittedCurve | null> {
  const fit = new LinearFit(model);
  yield* forEachSlice(x.length, (start, end) => fit.addPoints(x, y, start, end));
  return fit.solve();
}

function* collectFinitePoints(x: Float64Array, y: Float64Array, count: number): SlicedTask<Points> {
  const finiteX = new Float64Array(count);
  const finiteY = new Float64Array(count);
  let pointCount = 0;
  let minX = Infinity;
  let maxX = -Infinity;
  let meanY = 0;
  let totalSumOfSquares = 0;
  yield* forEachSlice(count, (startIndex, endIndex) => {
    for (let i = startIndex; i < endIndex; i++) {
      if (!Number.isFinite(x[i] + y[i])) continue;
      finiteX[pointCount] = x[i];
      finiteY[pointCount++] = y[i];
      if (x[i] < minX) minX = x[i];
      if (x[i] > maxX) maxX = x[i];
      const deviation = y[i] - meanY;
      meanY += deviation / pointCount;
      totalSumOfSquares += deviation * (y[i] - meanY);
    }
  });
  return {
    x: finiteX.subarray(0, pointCount),
    y: finiteY.subarray(0, pointCount),
    minX,
    maxX,
    meanY,
    totalSumOfSquares,
  };
}
