import * as fc from 'fast-check';
import { Random } from '@dev/simulation/Random';
import { toPhoneAxes } from '@dev/simulation/physics';
import {
  createTestEngine,
  createTimes,
  feedValues,
  finishRun,
  getLastValue,
  getValues,
  parseExperiment,
} from '@test/engineHelpers';
import { Engine } from '../../engine/Engine';

/** Creates an engine for one step whose operands are the channels of `inputs`, in order. */
function createStepEngine(op, inputs, outputs) {
  const operandIds = inputs.flatMap((input) => Object.values(input.outputs));
  return new Engine(
    parseExperiment({
      inputs: inputs.map((input) => ({ id: input.kind, ...input })),
      buffers: [...operandIds, ...outputs].map((id) => ({ id })),
      steps: [{ id: 'step', op, inputs: operandIds, outputs }],
    }),
  );
}

describe('heading', () => {
  function getHeading(attitude, earthField = { x: 0, y: 20, z: -45 }) {
    const engine = createStepEngine(
      'heading',
      [
        { kind: 'magnetometer', outputs: { x: 'bx', y: 'by', z: 'bz' } },
        { kind: 'accelerometer', outputs: { x: 'ax', y: 'ay', z: 'az' } },
      ],
      ['heading'],
    );
    const vectors = { magnetometer: earthField, accelerometer: { x: 0, y: 0, z: 9.81 } };
    for (const [inputId, vector] of Object.entries(vectors)) {
      const { x, y, z } = toPhoneAxes(vector, { pitchDegrees: 0, rollDegrees: 0, ...attitude });
      engine.appendSamples(inputId, { times: [1], channels: { x: [x], y: [y], z: [z] } });
    }
    finishRun(engine);
    return getLastValue(engine, 'heading');
  }

  it('is 90° when north is to the left of a flat phone', () => {
    expect(getHeading({ headingDegrees: 0 }, { x: -20, y: 0, z: -45 })).toBeCloseTo(90);
  });

  it('does not depend on the tilt or the hemisphere', () => {
    const attitudes = fc.record({
      headingDegrees: fc.integer({ min: 1, max: 359 }),
      pitchDegrees: fc.integer({ min: -59, max: 59 }),
      rollDegrees: fc.integer({ min: -80, max: 80 }),
    });
    fc.assert(
      fc.property(attitudes, fc.integer({ min: -60, max: 60 }), (attitude, z) => {
        expect(getHeading(attitude, { x: 0, y: 20, z })).toBeCloseTo(attitude.headingDegrees, 6);
      }),
    );
  });

  it('follows the back of an upright phone', () => {
    expect(getHeading({ headingDegrees: 200, pitchDegrees: 90 })).toBeCloseTo(200);
  });

  it('is NaN in a vertical field', () => {
    expect(getHeading({ headingDegrees: 0 }, { x: 0, y: 0, z: -60 })).toBeNaN();
  });
});

describe('pulseWidth', () => {
  const createEngine = (params = {}) =>
    createTestEngine([
      { op: 'pulseWidth', inputs: ['a', '1'], outputs: ['width', 'error', 'mean'], params },
    ]);

  /** `values` are one second apart. */
  function detectPulses(values, params) {
    const engine = createEngine(params);
    feedValues(engine, 'a', createTimes(values.length, 1), values);
    return engine;
  }

  it('interpolates both crossings', () => {
    expect(getValues(detectPulses([2, 0, 0, 4]), 'width')).toEqual([0.5 + 1 + 0.25]);
  });

  it('measures the time above the level', () => {
    expect(getValues(detectPulses([0, 2, 2, 0], { side: 'above' }), 'width')).toEqual([2]);
  });

  it('yields the mean of the samples inside the pulse', () => {
    expect(getValues(detectPulses([2, 0, 0.5, 2]), 'mean')).toEqual([0.25]);
  });

  it('widens the uncertainty where a NaN hides the crossing', () => {
    expect(getValues(detectPulses([2, NaN, 0, 2]), 'error')).toEqual([Math.hypot(2, 1) / 2]);
  });

  it('ignores a pulse shorter than minSeconds', () => {
    expect(getValues(detectPulses([2, 0, 2, 0, 0, 2], { minSeconds: 1.5 }), 'width')).toEqual([2]);
  });

  it('ignores a pulse that starts within holdOffSeconds', () => {
    const engine = detectPulses([2, 0, 2, 0, 0, 2, 0, 0, 0, 2], { holdOffSeconds: 2 });

    expect(getValues(engine, 'width')).toEqual([1, 3]);
  });

  it('discards a pulse that was already under way at the start', () => {
    expect(getValues(detectPulses([0, 0, 2]), 'width')).toEqual([]);
  });

  it('discards a pulse that spans a pause', () => {
    const engine = detectPulses([2, 0]);
    engine.endSegment();
    feedValues(engine, 'a', [3, 4], [0, 2]);

    expect(getValues(engine, 'width')).toEqual([]);
  });

  it('does not depend on the split into batches', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(0, 0.5, 1, 3, NaN), { maxLength: 40 }), (values) => {
        const engine = createEngine();
        values.forEach((value, index) => feedValues(engine, 'a', [index + 1], [value]));

        expect(getValues(engine, 'width')).toEqual(getValues(detectPulses(values), 'width'));
      }),
    );
  });
});

describe('track', () => {
  const CHANNEL_KEYS = ['latitude', 'longitude', 'accuracy', 'speed'];
  /** At the equator, from the WGS 84 tables. */
  const METERS_PER_DEGREE = { latitude: 110_574, longitude: 111_319.5 };

  const createEngine = () =>
    createStepEngine(
      'track',
      [{ kind: 'location', outputs: Object.fromEntries(CHANNEL_KEYS.map((key) => [key, key])) }],
      ['distance', 'east', 'north'],
    );

  function feedFixes(fixes, engine = createEngine()) {
    const fullFixes = fixes.map((fix) => ({
      latitude: 0,
      longitude: 0,
      accuracy: 4,
      speed: 2,
      ...fix,
    }));
    engine.appendSamples('location', {
      times: createTimes(fixes.length, 1, engine.durationSeconds),
      channels: Object.fromEntries(
        CHANNEL_KEYS.map((key) => [key, fullFixes.map((fix) => fix[key])]),
      ),
    });
    finishRun(engine);
    return engine;
  }

  const createFixAt = (eastMeters, northMeters, fields = {}) => ({
    latitude: northMeters / METERS_PER_DEGREE.latitude,
    longitude: eastMeters / METERS_PER_DEGREE.longitude,
    ...fields,
  });

  it('matches the tabulated lengths of a degree at 60°', () => {
    const engine = feedFixes([
      { latitude: 59.995, longitude: 10 },
      { latitude: 60.005, longitude: 10.01 },
    ]);

    expect(getLastValue(engine, 'east')).toBeCloseTo(558.0, 1);
    expect(getLastValue(engine, 'north')).toBeCloseTo(1114.12, 1);
  });

  it('takes the short way across the antimeridian', () => {
    const engine = feedFixes([{ longitude: 179.9995 }, { longitude: -179.9995 }]);

    expect(getLastValue(engine, 'distance')).toBeCloseTo(111.32, 1);
  });

  it.each([0, NaN])('adds no distance at rest with a speed of %d', (speed) => {
    const random = new Random(1);
    const fixes = Array.from({ length: 600 }, () =>
      createFixAt(random.getGaussian(2), random.getGaussian(2), { speed }),
    );

    expect(getLastValue(feedFixes(fixes), 'distance')).toBe(0);
  });

  it.each([1.4, NaN])('measures a noisy walk within 4 %% with a speed of %d', (speed) => {
    const random = new Random(2);
    const fixes = Array.from({ length: 501 }, (_, index) =>
      createFixAt(1.4 * index + random.getGaussian(0.5), random.getGaussian(0.5), { speed }),
    );

    expect(Math.abs(getLastValue(feedFixes(fixes), 'distance') / 700 - 1)).toBeLessThan(0.04);
  });

  it('does not count the correction of a rough first fix', () => {
    const fixes = [
      createFixAt(0, 35, { accuracy: 40, speed: 0 }),
      { speed: 0 },
      createFixAt(10, 0),
    ];

    expect(getLastValue(feedFixes(fixes), 'distance')).toBeCloseTo(10, 2);
  });

  it('leaves out a fix that is only accurate to hundreds of metres', () => {
    const fixes = [{}, createFixAt(900, 0, { accuracy: 300 }), createFixAt(10, 0)];

    expect(getLastValue(feedFixes(fixes), 'distance')).toBeCloseTo(10, 2);
  });

  it('adds no distance for motion during a pause', () => {
    const engine = feedFixes([{}, createFixAt(10, 0)]);
    feedFixes([createFixAt(500, 0), createFixAt(510, 0)], engine);

    expect(getLastValue(engine, 'distance')).toBeCloseTo(20, 2);
  });
});
