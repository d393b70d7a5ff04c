export type Vector = readonly [number, number, number];

/** Samples of up to three axes at ascending times. */
export interface Samples {
  times: Float64Array;
  columns: readonly Float64Array[];
}

const POWER_ITERATION_COUNT = 12;

export function computeDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

/** Returns `a`·`aFactor` + `b`·`bFactor`. */
export function combineVectors(a: Vector, aFactor: number, b: Vector, bFactor: number): Vector {
  return [
    a[0] * aFactor + b[0] * bFactor,
    a[1] * aFactor + b[1] * bFactor,
    a[2] * aFactor + b[2] * bFactor,
  ];
}

export function normalizeVector([x, y, z]: Vector): Vector {
  const length = Math.hypot(x, y, z);
  return [x / length, y / length, z / length];
}

/**
 * Returns the direction in which the mean-free `columns` vary most (`rank` 0) or second most
 * (`rank` 1). Its components are NaN if nothing varies.
 */
export function findPrincipalAxis([x, y, z]: readonly Float64Array[], rank: number): Vector {
  let [xx, xy, xz, yy, yz, zz] = [0, 0, 0, 0, 0, 0];
  for (let i = 0, count = x.length; i < count; i++) {
    const a = x[i];
    const b = y[i];
    const c = z[i];
    xx += a * a;
    xy += a * b;
    xz += a * c;
    yy += b * b;
    yz += b * c;
    zz += c * c;
  }
  const covariance: Vector[] = [
    [xx, xy, xz],
    [xy, yy, yz],
    [xz, yz, zz],
  ];
  const axis = findDominantEigenvector(covariance);
  if (rank === 0) return axis;
  return findDominantEigenvector(
    covariance.map((row) => combineVectors(row, 1, axis, -computeDotProduct(row, axis))),
  );
}

function findDominantEigenvector(rows: Vector[]): Vector {
  const diagonal = rows.map((row, index) => row[index]);
  let vector = rows[diagonal.indexOf(Math.max(...diagonal))] ?? rows[0];
  for (let count = 0; count < POWER_ITERATION_COUNT; count++) {
    vector = normalizeVector([
      computeDotProduct(rows[0], vector),
      computeDotProduct(rows[1], vector),
      computeDotProduct(rows[2], vector),
    ]);
  }
  return vector;
}
