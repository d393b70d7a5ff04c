export interface LeastSquaresSolution {
  coefficients: number[];
  /** (XᵀWX)⁻¹: the covariance of `coefficients` for observations of unit variance. */
  unitCovariance: number[][];
  /** Weighted residual sum of squares per degree of freedom; NaN without a degree of freedom. */
  residualVariance: number;
}

/** A column is linearly dependent if less than this fraction of its squared norm is its own. */
const RANK_TOLERANCE = 1e-24;

/**
 * Weighted linear least squares, one row at a time in constant memory. It updates a QR factorization
 * by Givens rotations without square roots (Gentleman, 1973), which stays accurate where the
 * normal equations do not, such as for a parabola far from x = 0.
 */
export class LeastSquares {
  rowCount = 0;
  residualSumOfSquares = 0;
  /** The factorization is √`diagonal` · `upper`; the last column of `upper` is the rotated y. */
  private readonly diagonal: Float64Array;
  private readonly upper: Float64Array;
  private readonly squaredNorms: Float64Array;
  private readonly rotatedRow: Float64Array;

  constructor(private readonly columnCount: number) {
    this.diagonal = new Float64Array(columnCount);
    this.upper = new Float64Array(columnCount * (columnCount + 1));
    this.squaredNorms = new Float64Array(columnCount);
    this.rotatedRow = new Float64Array(columnCount + 1);
  }

  /** Reads the first `columnCount` values of `row`. */
  addRow(row: ArrayLike<number>, y: number, weight = 1): void {
    const { columnCount, diagonal, upper, squaredNorms, rotatedRow } = this;
    for (let i = 0; i < columnCount; i++) {
      rotatedRow[i] = row[i];
      squaredNorms[i] += weight * row[i] * row[i];
    }
    rotatedRow[columnCount] = y;

    let remainingWeight = weight;
    for (let i = 0; i < columnCount; i++) {
      const pivot = rotatedRow[i];
      const increment = remainingWeight * pivot * pivot;
      if (increment === 0) continue;
      const updatedDiagonal = diagonal[i] + increment;
      const cosine = diagonal[i] / updatedDiagonal;
      const sine = (remainingWeight * pivot) / updatedDiagonal;
      diagonal[i] = updatedDiagonal;
      remainingWeight *= cosine;
      for (let k = i + 1, offset = i * (columnCount + 1); k <= columnCount; k++) {
        const value = rotatedRow[k];
        rotatedRow[k] = value - pivot * upper[offset + k];
        upper[offset + k] = cosine * upper[offset + k] + sine * value;
      }
    }
    this.residualSumOfSquares += remainingWeight * rotatedRow[columnCount] ** 2;
    this.rowCount += 1;
  }

  /** Returns `null` if the rows do not determine every coefficient. */
  solve(): LeastSquaresSolution | null {
    const { columnCount, diagonal, upper, squaredNorms, rowCount } = this;
    if (!diagonal.every((value, i) => value > RANK_TOLERANCE * squaredNorms[i])) return null;

    const indices = Array.from(diagonal.keys());
    const rotatedY = indices.map((i) => upper[i * (columnCount + 1) + columnCount]);
    const inverseColumns = indices.map((k) => this.substituteBack(indices.map((i) => +(i === k))));
    const getCovariance = (i: number, j: number): number =>
      inverseColumns.reduce((sum, column, k) => sum + (column[i] * column[j]) / diagonal[k], 0);
    const degreesOfFreedom = rowCount - columnCount;
    return {
      coefficients: this.substituteBack(rotatedY),
      unitCovariance: indices.map((i) => indices.map((j) => getCovariance(i, j))),
      residualVariance: degreesOfFreedom > 0 ? this.residualSumOfSquares / degreesOfFreedom : NaN,
    };
  }

  private substituteBack(rightHandSide: number[]): number[] {
    const { columnCount, upper } = this;
    const solution = [...rightHandSide];
    for (let i = columnCount - 1; i >= 0; i--) {
      for (let k = i + 1; k < columnCount; k++) {
        solution[i] -= upper[i * (columnCount + 1) + k] * solution[k];
      }
    }
    return solution;
  }
}

export function getStandardErrors(solution: LeastSquaresSolution): number[] {
  return solution.unitCovariance.map((row, i) => Math.sqrt(row[i] * solution.residualVariance));
}
