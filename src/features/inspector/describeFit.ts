import { formatMeasurement } from '@/core/display/formatNumber';
import type { GraphData } from '@/core/display/graph/GraphModel';
import { getParameterUnit } from '@/core/fitting/models';
import type { RangeFit } from '@/core/inspector/fitRange';
import { formatQuantity } from './ResultRows';

/** Returns the name and the text of each fitted parameter. */
export function describeParameters(fit: RangeFit, { xUnit, yUnit }: GraphData): [string, string][] {
  return fit.model.parameters.map((parameter, index) => {
    const { value, standardError } = fit.parameters[index];
    const unit = getParameterUnit(parameter, xUnit, yUnit);
    const label = `${parameter.name} ${parameter.symbol}`;
    if (!(standardError > 0 && Number.isFinite(standardError)))
      return [label, formatQuantity(value, unit)];
    const text = formatMeasurement(value, standardError);
    return [label, `${text.value} ± ${text.uncertainty} ${unit}`.trim()];
  });
}

export function describeEquation({ model, originX }: RangeFit, { xUnit }: GraphData): string {
  const hasOrigin = model.equation.includes('x₀');
  return hasOrigin ? `${model.equation}, x₀ = ${formatQuantity(originX, xUnit)}` : model.equation;
}
