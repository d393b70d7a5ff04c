import { createDampedSine, createExponential, createPowerLaw } from './nonlinearCurves';
import type { FitModel, FitParameterDescriptor } from './types';

export const FIT_MODELS: readonly FitModel[] = [
  {
    id: 'line',
    kind: 'linear',
    name: 'Line',
    equation: 'y = a·x + b',
    parameters: [
      { symbol: 'a', name: 'Slope', yPower: 1, xPower: 1 },
      { symbol: 'b', name: 'Intercept', yPower: 1 },
    ],
    evaluate(x, coefficients, gradient) {
      gradient[0] = x;
      gradient[1] = 1;
      return coefficients[0] * x + coefficients[1];
    },
  },
  {
    id: 'proportional',
    kind: 'linear',
    name: 'Line through zero',
    equation: 'y = a·x',
    parameters: [{ symbol: 'a', name: 'Slope', yPower: 1, xPower: 1 }],
    evaluate(x, coefficients, gradient) {
      gradient[0] = x;
      return coefficients[0] * x;
    },
  },
  {
    id: 'parabola',
    kind: 'linear',
    name: 'Parabola',
    equation: 'y = a·x² + b·x + c',
    parameters: [
      { symbol: 'a', name: 'Square term', yPower: 1, xPower: 2 },
      { symbol: 'b', name: 'Linear term', yPower: 1, xPower: 1 },
      { symbol: 'c', name: 'Constant', yPower: 1 },
    ],
    evaluate(x, coefficients, gradient) {
      gradient[0] = x * x;
      gradient[1] = x;
      gradient[2] = 1;
      return (coefficients[0] * x + coefficients[1]) * x + coefficients[2];
    },
  },
  {
    id: 'exponential',
    kind: 'nonlinear',
    name: 'Exponential',
    equation: 'y = A·exp(k·(x − x₀)) + c',
    parameters: [
      { symbol: 'A', name: 'Amplitude', yPower: 1 },
      { symbol: 'k', name: 'Growth rate', xPower: 1 },
      { symbol: 'c', name: 'Offset', yPower: 1 },
    ],
    createCurve: createExponential,
  },
  {
    id: 'powerLaw',
    kind: 'nonlinear',
    name: 'Power law',
    equation: 'y = A·xⁿ',
    parameters: [
      { symbol: 'A', name: 'Factor', yPower: 1, xPower: 'n' },
      { symbol: 'n', name: 'Exponent' },
    ],
    needsPositiveX: true,
    createCurve: createPowerLaw,
  },
  {
    id: 'dampedSine',
    kind: 'nonlinear',
    name: 'Damped sine',
    equation: 'y = A·exp(−δ·(x − x₀))·sin(2π·(x − x₀)/T + φ) + c',
    parameters: [
      { symbol: 'T', name: 'Period', xPower: -1 },
      { symbol: 'A', name: 'Amplitude', yPower: 1 },
      { symbol: 'δ', name: 'Damping', xPower: 1 },
      { symbol: 'φ', name: 'Phase', fixedUnit: 'rad' },
      { symbol: 'c', name: 'Offset', yPower: 1 },
    ],
    createCurve: createDampedSine,
  },
];

export function getFitModel(modelId: string): FitModel {
  const model = FIT_MODELS.find(({ id }) => id === modelId);
  if (!model) throw new Error(`modelId must name a fit model, received "${modelId}"`);
  return model;
}

/** Returns a parameter's unit for a graph whose axes have the units `xUnit` and `yUnit`. */
export function getParameterUnit(
  { yPower, xPower, fixedUnit = '' }: FitParameterDescriptor,
  xUnit: string,
  yUnit: string,
): string {
  if (xPower === -1) return xUnit;
  const numerator = yPower ? yUnit : fixedUnit;
  if (!xPower || !xUnit) return numerator;
  if (xPower === 1 && numerator === xUnit) return '';
  const denominator = xPower === 1 ? groupUnit(xUnit) : raiseUnit(xUnit, xPower === 2 ? '²' : 'ⁿ');
  return `${groupUnit(numerator) || '1'}/${denominator}`;
}

function groupUnit(unit: string): string {
  return /[/· ]/.test(unit) ? `(${unit})` : unit;
}

function raiseUnit(unit: string, superscript: string): string {
  return (/[/· ²³]/.test(unit) ? `(${unit})` : unit) + superscript;
}
