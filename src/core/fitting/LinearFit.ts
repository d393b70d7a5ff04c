import { getStandardErrors, LeastSquares } from './LeastSquares';
import type { FittedCurve, LinearModel } from './types';

/** Fits a linear model to a growing set of points, with constant work per point. */
export class LinearFit {
  private readonly leastSquares: LeastSquares;
  private readonly gradient: Float64Array;
  private readonly zeros: number[];

  constructor(private readonly model: LinearModel) {
    this.leastSquares = new LeastSquares(model.parameters.length);
    this.gradient = new Float64Array(model.parameters.length);
    this.zeros = model.parameters.map(() => 0);
  }

  /** Skips the points whose x or y is NaN. */
  addPoints(x: Float64Array, y: Float64Array, startIndex: number, endIndex: number): void {
    const { model, leastSquares, gradient, zeros } = this;
    for (let i = startIndex; i < endIndex; i++) {
      if (Number.isNaN(x[i] + y[i])) continue;
      model.evaluate(x[i], zeros, gradient);
      leastSquares.addRow(gradient, y[i]);
    }
  }

  /** Returns `null` while too few points have distinct x values. */
  solve(): FittedCurve | null {
    const solution = this.leastSquares.solve();
    if (!solution) return null;
    const { coefficients } = solution;
    const standardErrors = getStandardErrors(solution);
    return {
      parameters: coefficients.map((value, i) => ({ value, standardError: standardErrors[i] })),
      evaluate: (x) => this.model.evaluate(x, coefficients, this.gradient),
    };
  }
}
