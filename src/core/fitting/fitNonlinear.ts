import { levenbergMarquardt } from 'ml-levenberg-marquardt';
import { getStandardErrors, LeastSquares, type LeastSquaresSolution } from './LeastSquares';
import { forEachSlice, type SlicedTask } from '../common/slices';
import type { Estimate, FittedCurve, NonlinearCurve, Points } from './types';

/** The search runs on at most this many points; all points then refine its result. */
const SEARCH_POINT_COUNT = 500;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const ITERATIONS_PER_SLICE = 5;
const MAX_SEARCH_SLICE_COUNT = 30;
const INITIAL_DAMPING = 1e-3;
const MAX_DAMPING = 1e3;
const MAX_REFINEMENT_COUNT = 20;
/** Converged once no coefficient moves by more than this fraction of its standard error. */
const STEP_TOLERANCE = 0.02;
/** Replaces `STEP_TOLERANCE` for points without noise. */
const ROUNDING_TOLERANCE = 1e-9;

interface Subset {
  x: number[];
  y: number[];
}

/** Returns `null` if the fit does not converge, or describes only noise. */
export function* fitNonlinear(
  curve: NonlinearCurve,
  points: Points,
): SlicedTask<FittedCurve | null> {
  const scaleY = Math.sqrt(points.totalSumOfSquares / points.x.length);
  if (!(scaleY > 0 && points.maxX > points.minX)) return null;
  const subset = selectSubset(points, scaleY);
  const startingValues = yield* findStartingValues(curve, subset);
  if (!startingValues) return null;
  const scaledCoefficients = yield* searchMinimum(curve, subset, startingValues);
  if (!scaledCoefficients) return null;
  let coefficients = scaledCoefficients.map((c, i) => (i < curve.linearCount ? c * scaleY : c));

  for (let count = 0; count < MAX_REFINEMENT_COUNT; count++) {
    const step = yield* computeGaussNewtonStep(curve, points, coefficients);
    if (!step) return null;
    coefficients = coefficients.map((value, i) => value + step.coefficients[i]);
    if (!isNegligible(step, scaleY)) continue;
    if (!isSignificant(step, points)) return null;
    const gradient = new Float64Array(coefficients.length);
    return {
      parameters: estimateParameters(curve, coefficients, step),
      evaluate: (x) => curve.evaluate(x, coefficients, gradient),
    };
  }
  return null;
}

/** Picks one point per stride, at irregular offsets so that no frequency aliases. */
function selectSubset({ x, y }: Points, scaleY: number): Subset {
  const count = Math.min(x.length, SEARCH_POINT_COUNT);
  const indices = Array.from({ length: count }, (_, i) =>
    Math.floor(((i + ((i * GOLDEN_RATIO) % 1)) * x.length) / count),
  );
  return { x: indices.map((i) => x[i]), y: indices.map((i) => y[i] / scaleY) };
}

/** Solves the linear coefficients for each candidate shape, and returns the best combination. */
function* findStartingValues(curve: NonlinearCurve, { x, y }: Subset): SlicedTask<number[] | null> {
  let bestCoefficients: number[] | null = null;
  let lowestSumOfSquares = Infinity;
  for (const shape of yield* curve.listShapes()) {
    const coefficients = [...new Array<number>(curve.linearCount).fill(0), ...shape];
    const gradient = new Float64Array(coefficients.length);
    const leastSquares = new LeastSquares(curve.linearCount);
    for (let i = 0; i < x.length; i++) {
      curve.evaluate(x[i], coefficients, gradient);
      leastSquares.addRow(gradient, y[i]);
    }
    const solution = leastSquares.solve();
    if (solution && leastSquares.residualSumOfSquares < lowestSumOfSquares) {
      bestCoefficients = [...solution.coefficients, ...shape];
      lowestSumOfSquares = leastSquares.residualSumOfSquares;
    }
    yield;
  }
  return bestCoefficients;
}

/** Returns `null` if the search reaches coefficients that the points do not determine. */
function* searchMinimum(
  curve: NonlinearCurve,
  subset: Subset,
  start: number[],
): SlicedTask<number[] | null> {
  const gradient = new Float64Array(start.length);
  const createFunction = (values: number[]) => (x: number) => curve.evaluate(x, values, gradient);
  const jacobianFunction = (values: number[]) => (x: number) => {
    curve.evaluate(x, values, gradient);
    return Array.from(gradient);
  };

  let coefficients = start;
  let sumOfSquares = Infinity;
  let damping = INITIAL_DAMPING;
  for (let count = 0; count < MAX_SEARCH_SLICE_COUNT && damping <= MAX_DAMPING; count++) {
    try {
      // The library also takes uphill steps, but returns the best coefficients that it has visited.
      const { parameterValues, parameterError } = levenbergMarquardt(subset, createFunction, {
        initialValues: coefficients,
        jacobianFunction,
        damping,
        maxIterations: ITERATIONS_PER_SLICE,
        errorTolerance: 0,
      });
      if (!(parameterError < sumOfSquares * (1 - 1e-6))) damping *= 1e3;
      coefficients = parameterValues;
      sumOfSquares = parameterError;
    } catch (error) {
      if (error instanceof Error && error.message.includes('singular')) return null;
      throw error;
    }
    yield;
  }
  return coefficients;
}

function* computeGaussNewtonStep(
  curve: NonlinearCurve,
  { x, y }: Points,
  coefficients: number[],
): SlicedTask<LeastSquaresSolution | null> {
  const gradient = new Float64Array(coefficients.length);
  const leastSquares = new LeastSquares(coefficients.length);
  yield* forEachSlice(x.length, (startIndex, endIndex) => {
    for (let i = startIndex; i < endIndex; i++) {
      const residual = y[i] - curve.evaluate(x[i], coefficients, gradient);
      leastSquares.addRow(gradient, residual);
    }
  });
  return leastSquares.solve();
}

function isNegligible(step: LeastSquaresSolution, scaleY: number): boolean {
  const tolerance = Math.max(
    STEP_TOLERANCE * Math.sqrt(step.residualVariance),
    ROUNDING_TOLERANCE * scaleY,
  );
  return step.coefficients.every(
    (change, i) => Math.abs(change) <= tolerance * Math.sqrt(step.unitCovariance[i][i]),
  );
}

/** The best of n frequencies explains about 2·ln(n) variances of pure noise; require far more. */
function isSignificant(step: LeastSquaresSolution, { x, totalSumOfSquares }: Points): boolean {
  const degreesOfFreedom = x.length - step.coefficients.length;
  const explainedVariances = totalSumOfSquares / step.residualVariance - degreesOfFreedom;
  return explainedVariances > 2 * Math.log(x.length) + 15;
}

/** Propagates the covariance of the coefficients to the parameters, to first order. */
function estimateParameters(
  curve: NonlinearCurve,
  coefficients: number[],
  solution: LeastSquaresSolution,
): Estimate[] {
  const values = curve.toParameters(coefficients);
  const derivatives = getStandardErrors(solution).map((standardError, k) => {
    const difference = Math.max(1e-6 * standardError, 1e-10 * Math.abs(coefficients[k]), 1e-100);
    const shifted = curve.toParameters(coefficients.map((c, i) => (i === k ? c + difference : c)));
    return shifted.map((value, i) => (value - values[i]) / difference);
  });
  return values.map((value, index) => {
    let unitVariance = 0;
    solution.unitCovariance.forEach((row, j) =>
      row.forEach((covariance, k) => {
        unitVariance += derivatives[j][index] * covariance * derivatives[k][index];
      }),
    );
    return { value, standardError: Math.sqrt(unitVariance * solution.residualVariance) };
  });
}
