import { formatSignificant } from '@/core/display/formatNumber';
import type { GraphData } from '@/core/display/graph/GraphModel';

/** Returns the text that a screen reader speaks for a graph. */
export function describeGraph(title: string, { series, yExtent, yUnit }: GraphData): string {
  if (!yExtent) return `${title} graph, no values`;
  const [min, max] = yExtent.map((value) => formatSignificant(value, 3));
  const names = series.length > 1 ? ` of ${series.map(({ name }) => name).join(', ')}` : '';
  return `${title} graph${names}, from ${min} to ${max} ${yUnit}`.trim();
}
