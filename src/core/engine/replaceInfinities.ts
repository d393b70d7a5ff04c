export function replaceInfinities(values: Float64Array): Float64Array {
  // The native searches are much faster than an interpreted loop, and nearly always find nothing.
  if (!values.includes(Infinity) && !values.includes(-Infinity)) return values;
  for (let i = 0; i < values.length; i++) {
    if (!Number.isFinite(values[i])) values[i] = NaN;
  }
  return values;
}
