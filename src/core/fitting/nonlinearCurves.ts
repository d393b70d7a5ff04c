import { countCycles } from './countCycles';
import type { NonlinearCurve, Points } from './types';

/** Candidate growth or decay over the whole x range, in e-foldings. */
const RATE_CANDIDATES = [0.3, 1, 3, 8, 20, 60];
const EXPONENT_CANDIDATES = [-4, -3, -2, -1, -0.5, 0.5, 1, 2, 3, 4];
const CYCLE_COUNT_OFFSETS = [-0.25, 0, 0.25];

/** Coefficients: amplitude, offset, e-foldings over the x range. */
export function createExponential({ minX, maxX }: Points): NonlinearCurve {
  const span = maxX - minX;
  return {
    linearCount: 2,
    evaluate(x, coefficients, gradient) {
      const position = (x - minX) / span;
      const growth = Math.exp(coefficients[2] * position);
      gradient[0] = growth;
      gradient[1] = 1;
      gradient[2] = coefficients[0] * growth * position;
      return coefficients[0] * growth + coefficients[1];
    },
    *listShapes() {
      return RATE_CANDIDATES.flatMap((rate) => [[rate], [-rate]]);
    },
    toParameters: ([amplitude, offset, rate]) => [amplitude, rate / span, offset],
  };
}

/** Coefficients: y at the geometric mean of the x range, exponent. */
export function createPowerLaw({ minX, maxX }: Points): NonlinearCurve {
  const referenceX = Math.sqrt(minX * maxX);
  return {
    linearCount: 1,
    evaluate(x, coefficients, gradient) {
      const logarithm = Math.log(x / referenceX);
      const power = Math.exp(coefficients[1] * logarithm);
      gradient[0] = power;
      gradient[1] = coefficients[0] * power * logarithm;
      return coefficients[0] * power;
    },
    *listShapes() {
      return EXPONENT_CANDIDATES.map((exponent) => [exponent]);
    },
    toParameters: ([referenceY, exponent]) => [referenceY / referenceX ** exponent, exponent],
  };
}

/** Coefficients: sine and cosine amplitude, offset, then radians and e-foldings over the x range. */
export function createDampedSine(points: Points): NonlinearCurve {
  const { minX, maxX } = points;
  const span = maxX - minX;
  return {
    linearCount: 3,
    evaluate(x, coefficients, gradient) {
      const position = (x - minX) / span;
      const envelope = Math.exp(-coefficients[4] * position);
      const sine = envelope * Math.sin(coefficients[3] * position);
      const cosine = envelope * Math.cos(coefficients[3] * position);
      const oscillation = coefficients[0] * sine + coefficients[1] * cosine;
      gradient[0] = sine;
      gradient[1] = cosine;
      gradient[2] = 1;
      gradient[3] = position * (coefficients[0] * cosine - coefficients[1] * sine);
      gradient[4] = -position * oscillation;
      return oscillation + coefficients[2];
    },
    *listShapes() {
      const cycleCount = yield* countCycles(points);
      return CYCLE_COUNT_OFFSETS.flatMap((offset) =>
        RATE_CANDIDATES.map((rate) => [2 * Math.PI * (cycleCount + offset), rate]),
      );
    },
    toParameters: ([sineAmplitude, cosineAmplitude, offset, angle, rate]) => [
      (2 * Math.PI * span) / Math.abs(angle),
      Math.hypot(sineAmplitude, cosineAmplitude),
      rate / span,
      Math.atan2(cosineAmplitude, sineAmplitude * Math.sign(angle)),
      offset,
    ],
  };
}
