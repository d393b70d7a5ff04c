import type { SlicedTask } from '../common/slices';

export type FitModelId =
  'line' | 'proportional' | 'parabola' | 'exponential' | 'powerLaw' | 'dampedSine';

/** Finite points in any order, with their statistics. */
export interface Points {
  x: Float64Array;
  y: Float64Array;
  minX: number;
  maxX: number;
  meanY: number;
  /** Σ (y − `meanY`)² */
  totalSumOfSquares: number;
}

/** Returns y at `x`, and writes its derivative by each coefficient to `gradient`. */
export type EvaluateCurve = (x: number, coefficients: number[], gradient: Float64Array) => number;

/** A family of curves whose coefficients are scaled to suit one set of points. */
export interface NonlinearCurve {
  /** y is linear in this many leading coefficients; the others are shape coefficients. */
  linearCount: number;
  evaluate: EvaluateCurve;
  /** Returns candidate starting values of the shape coefficients. */
  listShapes(): SlicedTask<number[][]>;
  /** Converts the coefficients to the model's parameters. */
  toParameters(coefficients: number[]): number[];
}

export interface FitParameterDescriptor {
  symbol: string;
  name: string;
  /** The unit is yUnit^`yPower` / xUnit^`xPower`. Without either, `fixedUnit` applies. */
  yPower?: 1;
  xPower?: -1 | 1 | 2 | 'n';
  fixedUnit?: string;
}

interface FitModelBase {
  id: FitModelId;
  name: string;
  /** x₀ is the lowest x of the fitted points. */
  equation: string;
  parameters: readonly FitParameterDescriptor[];
}

export interface LinearModel extends FitModelBase {
  kind: 'linear';
  /** Its coefficients are the parameters. */
  evaluate: EvaluateCurve;
}

export interface NonlinearModel extends FitModelBase {
  kind: 'nonlinear';
  needsPositiveX?: boolean;
  createCurve(points: Points): NonlinearCurve;
}

export type FitModel = LinearModel | NonlinearModel;

export interface Estimate {
  value: number;
  /** NaN if there are only as many points as parameters. */
  standardError: number;
}

export interface FittedCurve {
  /** In the order of the model's `parameters`. */
  parameters: Estimate[];
  evaluate(x: number): number;
}

export interface FitSuccess extends FittedCurve {
  status: 'converged';
  /** The x₀ of the model's equation. */
  originX: number;
  /** Number of finite points. */
  pointCount: number;
  /** y − fit for each input point, NaN where x or y is not finite. */
  residuals: Float64Array;
  rootMeanSquareResidual: number;
  rSquared: number;
}

export interface FitFailure {
  status: 'tooFewPoints' | 'needsPositiveX' | 'notConverged';
  /** In the user's words. */
  message: string;
}

export type FitResult = FitSuccess | FitFailure;
