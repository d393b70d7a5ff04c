import * as fc from 'fast-check';
import { elementSchema } from '../experiment/elementSchema';
import { formatCoordinates } from './formatCoordinates';
import { formatDuration, formatMeasurement, formatNumber, parseTypedNumber } from './formatNumber';
import { createSliderScale } from './sliderScale';

it.each([
  [NaN, '—'],
  [-1.234, '−1.23'],
  [-0.001, '0.00'],
  [-2.5e12, '−2.500×10¹²'],
])('formats %d as %s', (value, expected) => {
  expect(formatNumber(value, 2)).toBe(expected);
});

it.each([
  [9.8034, 0.081, '9.80', '0.08'],
  [9.8034, 0.0142, '9.803', '0.014'],
  [38.62, 4.4, '39', '4'],
])(
  'rounds %d ± %d to the uncertainty',
  (value, uncertainty, expectedValue, expectedUncertainty) => {
    expect(formatMeasurement(value, uncertainty)).toEqual({
      value: expectedValue,
      uncertainty: expectedUncertainty,
    });
  },
);

it.each([
  [8.04, '0:08.0'],
  [59.99, '0:59.9'],
  [3725, '1:02:05'],
])('formats %d s as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  ['0,5', 0.5],
  [' −3. ', -3],
  ['', NaN],
  ['1,2,3', NaN],
  ['0x10', NaN],
])('parses the typed text %j as %d', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

it('formats southern and western coordinates in DMS', () => {
  expect(formatCoordinates(-50.3, -0.5, 'dms')).toBe(`50°18'00.00"S 0°30'00.00"W`);
});

it('keeps DMS minutes and seconds below 60 and the value within half a hundredth of a second', () => {
  const nearWholeMinute = fc
    .tuple(fc.nat(90 * 60), fc.double({ min: 0, max: 1e-5, noNaN: true }))
    .map(([minutes, offset]) => Math.abs(minutes / 60 - offset));
  fc.assert(
    fc.property(nearWholeMinute, (latitude) => {
      const [degrees, minutes, seconds] = formatCoordinates(latitude, 0, 'dms')
        .split(/[°'"]/)
        .map(Number);
      expect(Math.max(minutes, seconds)).toBeLessThan(60);
      expect(Math.abs(degrees * 3600 + minutes * 60 + seconds - latitude * 3600)).toBeLessThan(
        0.00501,
      );
    }),
    { numRuns: 500 },
  );
});

it('puts the geometric mean in the middle of a logarithmic slider', () => {
  const element = elementSchema.parse({
    id: 'e',
    type: 'slider',
    min: 10,
    max: 1000,
    step: 1,
    logScale: true,
  });

  expect(createSliderScale(element).toValue(0.5)).toBe(100);
});

it('names the hemispheres of decimal coordinates', () => {
  expect(formatCoordinates(-50.3, 6.0785, 'decimal')).toBe('50.300000°S 6.078500°E');
});
