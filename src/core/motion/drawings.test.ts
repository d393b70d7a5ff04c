import * as fc from 'fast-check';
import { drawCompass } from './drawCompass';
import { drawGauge } from './drawGauge';
import { drawLevel } from './drawLevel';
import { drawVector, projectVector } from './drawVector';

const FORMAT = { min: 0, max: 0, unit: 'µT', decimals: 1 };
const findLabel = ({ shapes }, text) => shapes.find((shape) => shape.text === text);

/** Returns the center of the last shape, which is a circle. */
function getMarkerCenter({ shapes }) {
  const [left, y, radius] = shapes
    .at(-1)
    .data.match(/-?[\d.]+/g)
    .map(Number);
  return { x: left + radius, y };
}

it('yields only finite coordinates, whatever the values and ranges', () => {
  const values = fc.oneof(
    fc.double(),
    fc.constantFrom(0, NaN),
    fc.integer({ min: -400, max: 400 }),
  );
  const limits = fc.double({ noNaN: true, noDefaultInfinity: true });
  fc.assert(
    fc.property(values, values, values, limits, limits, (a, b, c, min, max) => {
      const options = { ...FORMAT, min, max };
      const drawings = [
        drawVector([a, b, c], options),
        drawGauge(a, options),
        drawCompass(a),
        drawLevel(a, b, max),
      ];

      expect(JSON.stringify(drawings)).not.toMatch(/NaN|Infinity|null|undefined/);
    }),
    { numRuns: 300 },
  );
});

describe('drawVector', () => {
  it('projects a right-handed system with z upwards and x to the right', () => {
    const [origin, x, y, z] = [
      [0, 0, 0],
      [1, 0, 0],
      [0, 1, 0],
      [0, 0, 1],
    ].map(projectVector);

    expect(x[0]).toBeGreaterThan(origin[0]);
    expect(y[1]).toBeLessThan(origin[1]);
    expect(z[0]).toBe(origin[0]);
    expect(z[1]).toBeLessThan(y[1]);
  });

  it('draws only the direction when max is 0', () => {
    expect(drawVector([30, 0, -40], FORMAT).shapes).toEqual(drawVector([3, 0, -4], FORMAT).shapes);
  });

  it('describes the components', () => {
    expect(drawVector([3, 0, -4], FORMAT).description).toBe('x 3.0, y 0.0, z −4.0 µT');
  });
});

describe('drawCompass', () => {
  it('puts north on the left when the heading is east', () => {
    const drawing = drawCompass(90);

    expect(findLabel(drawing, 'N').x).toBeLessThan(findLabel(drawing, 'S').x);
  });

  it('never shows 360°', () => {
    expect(drawCompass(359.7).description).toBe('0°, north');
  });
});

describe('drawLevel', () => {
  it('moves the bubble to the raised edges', () => {
    const center = getMarkerCenter(drawLevel(0, 0, 10));
    const actual = getMarkerCenter(drawLevel(3, 4, 10));

    expect([actual.x - center.x, center.y - actual.y]).toEqual([30, 40]);
  });

  it('names the raised edges', () => {
    expect(drawLevel(-3, 4, 10).description).toBe('left edge 3.0° higher, top edge 4.0° higher');
  });
});

describe('drawGauge', () => {
  const options = { ...FORMAT, min: 940, max: 1040 };

  it('puts the middle of the range at the top', () => {
    const drawing = drawGauge(990, options);

    expect(getMarkerCenter(drawing).x).toBe(drawing.width / 2);
  });

  it('widens the scale for a value outside the range', () => {
    expect(findLabel(drawGauge(712, options), '700')).toBeDefined();
  });
});
