import * as fc from 'fast-check';
import { Random } from '@dev/simulation/Random';
import { fitCurve } from './fitCurve';
import { getFitModel, getParameterUnit } from './models';
import { runToCompletion } from '../common/slices';

const START_X = 2;
const CURVES = {
  line: (x, [a, b]) => a * x + b,
  proportional: (x, [a]) => a * x,
  parabola: (x, [a, b, c]) => a * x * x + b * x + c,
  exponential: (x, [a, k, c]) => a * Math.exp(k * (x - START_X)) + c,
  powerLaw: (x, [a, n]) => a * x ** n,
  dampedSine: (x, [period, a, damping, phase, c]) => {
    const t = x - START_X;
    return a * Math.exp(-damping * t) * Math.sin((2 * Math.PI * t) / period + phase) + c;
  },
};
const CASES = [
  ['line', [1.5, -4]],
  ['proportional', [0.7]],
  ['parabola', [-4.9, 3, 20]],
  ['exponential', [5, -0.6, 1]],
  ['powerLaw', [3, -1.3]],
  ['dampedSine', [1.3, 2, 0.2, 0.8, 9.8]],
];

function createPoints(modelId, parameters, { count = 50, span = 8, noise = 0, seed = 1 } = {}) {
  const random = new Random(seed);
  const x = Float64Array.from({ length: count }, (_, i) => START_X + (span * i) / (count - 1));
  return [x, x.map((value) => CURVES[modelId](value, parameters) + random.getGaussian(noise))];
}

const fitModel = (modelId, x, y) =>
  runToCompletion(fitCurve(getFitModel(modelId), Float64Array.from(x), Float64Array.from(y)));
const getParameterValues = (result) => result.parameters.map(({ value }) => value);

it.each(CASES)('recovers the parameters of an exact %s', (modelId, expected) => {
  const actual = getParameterValues(fitModel(modelId, ...createPoints(modelId, expected)));

  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, 7)));
});

it.each(CASES)('contains the true %s within ±1σ in 60 to 76 percent of trials', (id, truth) => {
  const trialCount = 400;
  const results = Array.from({ length: trialCount }, (_, seed) =>
    fitModel(id, ...createPoints(id, truth, { noise: 0.03, seed })),
  );

  truth.forEach((expected, index) => {
    const hits = results
      .map((result) => result.parameters[index])
      .filter(({ value, standardError }) => Math.abs(value - expected) <= standardError);
    expect(hits.length / trialCount).toBeGreaterThanOrEqual(0.6);
    expect(hits.length / trialCount).toBeLessThanOrEqual(0.76);
  });
});

it('finds the period of a damped sine at any scale, phase and damping', () => {
  const createDecimalArbitrary = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
  const property = fc.property(
    fc.tuple(
      createDecimalArbitrary(1.5, 80),
      createDecimalArbitrary(-6, 6),
      createDecimalArbitrary(0, 4),
      createDecimalArbitrary(-3, 3),
    ),
    ([cycleCount, logAmplitude, decay, phase]) => {
      const [period, amplitude] = [8 / cycleCount, 10 ** logAmplitude];
      const parameters = [period, amplitude, decay / 8, phase, 5 * amplitude];
      const points = createPoints('dampedSine', parameters, { count: 700, noise: amplitude / 20 });
      const { value, standardError } = fitModel('dampedSine', ...points).parameters[0];
      expect(Math.abs(value - period)).toBeLessThan(5 * standardError);
    },
  );
  fc.assert(property, { numRuns: 40 });
});

it.each([-40, -5, -0.5, 0.5, 5, 15])('finds an exponential of %d e-foldings', (foldings) => {
  const points = createPoints('exponential', [-3, foldings / 8, 100], { count: 300, noise: 0.002 });

  const { value, standardError } = fitModel('exponential', ...points).parameters[1];

  expect(Math.abs(value - foldings / 8)).toBeLessThan(4 * standardError);
});

it('fits 1,500 cycles in 200,000 points in many slices', () => {
  const options = { count: 200_000, span: 2000, noise: 0.5 };
  const points = createPoints('dampedSine', [1.3, 2, 0.001, 0.8, 0], options);
  const computation = fitCurve(getFitModel('dampedSine'), ...points);

  let sliceCount = 0;
  let step = computation.next();
  for (; !step.done; step = computation.next()) sliceCount++;

  expect(step.value.parameters[0].value).toBeCloseTo(1.3, 5);
  expect(sliceCount).toBeGreaterThan(400);
});

it('keeps the curvature of a short parabola an hour into a run', () => {
  const x = Array.from({ length: 50 }, (_, i) => 3600 + i / 100);
  const y = x.map((time) => -4.9 * (time - 3600.2) ** 2);

  expect(fitModel('parabola', x, y).parameters[0].value).toBeCloseTo(-4.9, 5);
});

it('matches the closed form of a line through three points', () => {
  const [slope] = fitModel('line', [0, 1, 2], [0, 2, 1]).parameters;

  expect(slope).toEqual({
    value: expect.closeTo(0.5),
    standardError: expect.closeTo(Math.sqrt(1.5 / 2)),
  });
});

it('skips NaN and keeps the residuals aligned with the input', () => {
  const { residuals } = fitModel('line', [0, NaN, 1, 5, 2], [0, 7, 2, NaN, 1]);

  expect([...residuals]).toEqual([-0.5, NaN, 1, NaN, -0.5].map((r) => r && expect.closeTo(r)));
});

it.each(['exponential', 'dampedSine'])('reports that %s does not converge on noise', (modelId) => {
  const statuses = Array.from(
    { length: 20 },
    (_, seed) =>
      fitModel(modelId, ...createPoints('line', [0, 3], { count: 200, noise: 1, seed })).status,
  );

  expect(statuses).toEqual(Array(20).fill('notConverged'));
});

it('gives a status instead of throwing for any ten points of noise', () => {
  const random = new Random(1);
  const statuses = Array.from({ length: 100 }, () => {
    const x = Array.from({ length: 10 }, (_, i) => i + random.getUniform(0.1, 0.5));
    const y = x.map(() => random.getGaussian());
    return fitModel('powerLaw', x, y).status;
  });

  expect(statuses).toContain('notConverged');
});

it.each([
  ['tooFewPoints', 'parabola', [1, 2], [1, 4]],
  ['tooFewPoints', 'line', [], []],
  ['notConverged', 'line', [0.3, 0.3, 0.3], [1, 2, 3]],
  ['notConverged', 'dampedSine', [1, 2, 3, 4, 5, 6], [1, 1, 1, 1, 1, 1]],
  ['needsPositiveX', 'powerLaw', [-1, 1, 2], [1, 1, 4]],
])('reports %s for %s on x = %j', (expected, modelId, x, y) => {
  expect(fitModel(modelId, x, y).status).toBe(expected);
});

it.each([
  ['line', 's', 'm/s²', ['(m/s²)/s', 'm/s²']],
  ['line', 'm', 'm', ['', 'm']],
  ['parabola', 's', 'm', ['m/s²', 'm/s', 'm']],
  ['powerLaw', 'rad/s', '', ['1/(rad/s)ⁿ', '']],
  ['dampedSine', 's', 'µT', ['s', 'µT', '1/s', 'rad', 'µT']],
])('derives the units of %s from %s and %s', (modelId, xUnit, yUnit, expected) => {
  const { parameters } = getFitModel(modelId);

  expect(parameters.map((parameter) => getParameterUnit(parameter, xUnit, yUnit))).toEqual(
    expected,
  );
});
