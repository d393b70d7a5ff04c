import { clamp, getMedian } from './numbers';

it.each([
  [-5, 0],
  [0.25, 0.25],
  [5, 1],
  [NaN, NaN],
])('clamps %d to %d within 0 to 1', (value, expected) => {
  expect(clamp(value, 0, 1)).toBe(expected);
});

it.each([
  [[10, 2, 9], 9],
  [[10, 1, 2, 9], 5.5],
  [[], NaN],
])('finds the median of %j to be %d', (values, expected) => {
  expect(getMedian(values)).toBe(expected);
});
