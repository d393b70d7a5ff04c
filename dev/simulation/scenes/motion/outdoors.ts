import { sampleSensor } from '../../sampleSensor';
import type { Scene, SignalFactory } from '../../Scene';
import { RADIANS_PER_DEGREE } from '../../physics';

const START = { latitude: 50.7786, longitude: 6.0785, altitude: 172 };
/** Lengths of a degree at the start, from the WGS 84 tables. */
const METERS_PER_DEGREE = { latitude: 111_244, longitude: 70_532 };
const ACCURACY_METERS = 4;
const POSITION_NOISE_METERS = 0.4;

const DEPARTURE_SECONDS = 3;
const SPEED_METERS_PER_SECOND = 6;
const BEND_RADIUS_METERS = 25;

/** The start is exact; from the departure on, each fix has an error. */
const cycleAroundPark: SignalFactory = (context) => {
  const addNoise = (value: number, noise: number): number =>
    value + context.random.getGaussian(noise);
  const getFix = (seconds: number): Record<string, number> => {
    if (seconds < DEPARTURE_SECONDS) return getStandingFix();
    const angle = (SPEED_METERS_PER_SECOND * (seconds - DEPARTURE_SECONDS)) / BEND_RADIUS_METERS;
    const eastMeters = addNoise(BEND_RADIUS_METERS * (1 - Math.cos(angle)), POSITION_NOISE_METERS);
    const northMeters = addNoise(BEND_RADIUS_METERS * Math.sin(angle), POSITION_NOISE_METERS);
    return {
      latitude: START.latitude + northMeters / METERS_PER_DEGREE.latitude,
      longitude: START.longitude + eastMeters / METERS_PER_DEGREE.longitude,
      altitude: addNoise(START.altitude + 0.06 * eastMeters, 0.3),
      speed: addNoise(SPEED_METERS_PER_SECOND, 0.1),
      heading: (angle / RADIANS_PER_DEGREE) % 360,
      accuracy: addNoise(ACCURACY_METERS, 0.3),
    };
  };
  return sampleSensor(getFix, { noise: 0, maxRateHz: 1 })(context);
};

function getStandingFix(): Record<string, number> {
  return { ...START, speed: 0, heading: NaN, accuracy: ACCURACY_METERS };
}

export const cycling: Scene = {
  id: 'cycling',
  title: 'Cycling in a circle at 6 m/s',
  experimentIds: ['location'],
  isDefault: true,
  signals: { location: cycleAroundPark },
};

export const standingOutdoors: Scene = {
  id: 'standing-outdoors',
  title: 'Standing at 50.7786, 6.0785',
  experimentIds: ['location'],
  signals: { location: sampleSensor(getStandingFix, { noise: 0, maxRateHz: 1 }) },
};
