import { Platform } from 'react-native';
import { ManualClock } from '@dev/fakes/ManualClock';

// The libraries' JavaScript runs unchanged. Only their native modules are replaced.
const mockModules = new Map();
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name) => mockModules.get(name) ?? {},
}));

function createNativeModule(name, methods = {}) {
  const listeners = new Set();
  const nativeModule = {
    listeners,
    emit: (event) => listeners.forEach((listener) => listener(event)),
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    removeAllListeners: () => listeners.clear(),
    isAvailableAsync: async () => true,
    setUpdateInterval: jest.fn(),
    ...methods,
  };
  mockModules.set(name, nativeModule);
  return nativeModule;
}

const denyPermission = async () => ({ granted: false });
const watchHandle = createNativeModule('PositionWatchHandle', { release: jest.fn() });
const native = {
  accelerometer: createNativeModule('ExponentAccelerometer'),
  linearAcceleration: createNativeModule('ExponentDeviceMotion', {
    requestPermissionsAsync: denyPermission,
  }),
  gyroscope: createNativeModule('ExponentGyroscope'),
  magnetometer: createNativeModule('ExponentMagnetometer'),
  pressure: createNativeModule('ExpoBarometer', { isAvailableAsync: async () => false }),
  light: createNativeModule('ExpoLightSensor'),
  proximity: createNativeModule('PhysicsLabDevice'),
  location: watchHandle,
};
const locationModule = createNativeModule('LocationModuleNext', {
  LocationProvider: { Android: () => 'platform provider' },
  setLocationProvider: jest.fn(),
  watchPosition: jest.fn(() => watchHandle),
  hasLocationServicesEnabled: jest.fn(),
  requestForegroundPermissions: denyPermission,
});
const { createSensorAdapters } = jest.requireActual('.');
const IS_IOS = Platform.OS === 'ios';

async function startInput(kind, rateHz = 0) {
  const clock = new ManualClock();
  const samples = [];
  const deliver = ({ times, channels }) =>
    times.forEach((time, index) => {
      const entries = Object.entries(channels).map(([key, values]) => [key, values[index]]);
      samples.push({ time, ...Object.fromEntries(entries) });
    });
  const fail = jest.fn();
  const source = createSensorAdapters(clock).inputs[kind];
  const stop = await source.start({ kind, rateHz }, { deliver, fail });
  return { clock, samples, fail, stop };
}

async function recordEvents(kind, ...events) {
  const { clock, samples } = await startInput(kind);
  events.forEach(native[kind].emit);
  await clock.advance(0.1);
  return samples;
}

const createAdapters = () => createSensorAdapters(new ManualClock());

beforeEach(() => {
  jest.clearAllMocks();
  Object.values(native).forEach(({ listeners }) => listeners.clear());
  locationModule.hasLocationServicesEnabled.mockReturnValue(true);
});

describe('motion and environment sensors', () => {
  const timestamp = 5000;

  it('reports +9.81 m/s² on z for a phone that lies face up', async () => {
    const [actual] = await recordEvents('accelerometer', {
      x: 0,
      y: 0,
      z: IS_IOS ? -1 : 1,
      timestamp,
    });

    expect(actual.z).toBe(9.80665);
  });

  it('reports a push to the right as positive linear acceleration in m/s²', async () => {
    const acceleration = { x: IS_IOS ? -2 : 2, y: 0, z: 0, timestamp };

    expect(await recordEvents('linearAcceleration', { acceleration })).toMatchObject([{ x: 2 }]);
  });

  it('ignores a DeviceMotion event without acceleration', async () => {
    expect(await recordEvents('linearAcceleration', { interval: 16, orientation: 0 })).toEqual([]);
  });

  it.each(['gyroscope', 'magnetometer'])('keeps the signs and unit of the %s', async (kind) => {
    const expected = { x: 1, y: -2, z: 3 };

    expect(await recordEvents(kind, { ...expected, timestamp })).toMatchObject([expected]);
  });

  it('reports an uncalibrated magnetometer as NaN', async () => {
    const [actual] = await recordEvents('magnetometer', { x: 0, y: 0, z: 0, timestamp });

    expect(actual).toMatchObject({ x: NaN, y: NaN, z: NaN });
  });

  it('reports pressure in hPa', async () => {
    const [actual] = await recordEvents('pressure', { pressure: 1003.6, timestamp });

    expect(actual.value).toBe(1003.6);
  });

  it('reports proximity in cm', async () => {
    const [actual] = await recordEvents('proximity', { distanceCentimeters: 5, timestamp });

    expect(actual.value).toBe(5);
  });

  it('has a light sensor on Android only', async () => {
    expect(await createAdapters().inputs.light.isAvailable()).toBe(!IS_IOS);
  });

  if (!IS_IOS) {
    it('reports illuminance in lx', async () => {
      const [actual] = await recordEvents('light', { illuminance: 320, timestamp });

      expect(actual.value).toBe(320);
    });
  }

  it('reports missing hardware', async () => {
    expect(await createAdapters().inputs.pressure.isAvailable()).toBe(false);
  });

  it('requests 100 Hz on iOS and every event on Android', async () => {
    await startInput('gyroscope', 5);

    expect(native.gyroscope.setUpdateInterval.mock.calls).toEqual([[IS_IOS ? 10 : -1]]);
  });

  it('gives two inputs of one sensor their own rates', async () => {
    const inputs = [await startInput('gyroscope', 10), await startInput('gyroscope', 50)];
    for (let i = 0; i < 400; i++) {
      native.gyroscope.emit({ x: 0, y: 0, z: 0, timestamp: timestamp + i / 400 });
    }
    for (const { clock } of inputs) await clock.advance(0.1);

    // The first reading passes at once.
    expect(inputs.map(({ samples }) => samples.length - 1)).toEqual([10, 50]);
  });

  it.each(['accelerometer', 'proximity', 'location'])('releases the %s on stop', async (kind) => {
    const { clock, stop } = await startInput(kind);

    stop();

    expect([native[kind].listeners.size, clock.timerCount]).toEqual([0, 0]);
  });

  it('asks DeviceMotion for the barometer permission, on iOS only', async () => {
    expect(await createAdapters().permissions.motion?.request()).toBe(IS_IOS ? false : undefined);
  });
});

describe('location', () => {
  const createFix = (fields = {}) => ({
    data: {
      coordinates: { latitude: 50.7786, longitude: 6.0785 },
      timestamp: new ManualClock().getDate().getTime(),
      altitude: 219,
      mslAltitude: 172,
      speed: 1.4,
      heading: 90,
      horizontalAccuracy: 4,
      ...fields,
    },
  });

  it('maps a fix to its channels and onto the clock', async () => {
    expect(await recordEvents('location', createFix())).toEqual([
      {
        time: new ManualClock().getSeconds(),
        latitude: 50.7786,
        longitude: 6.0785,
        altitude: 172,
        speed: 1.4,
        heading: 90,
        accuracy: 4,
      },
    ]);
  });

  it('reports invalid fields as NaN', async () => {
    const [actual] = await recordEvents('location', createFix({ speed: null, heading: null }));

    expect(actual).toMatchObject({ speed: NaN, heading: NaN });
  });

  it('falls back to the ellipsoidal altitude', async () => {
    const [actual] = await recordEvents('location', createFix({ mslAltitude: null }));

    expect(actual.altitude).toBe(219);
  });

  it('drops a cached first fix', async () => {
    const cachedFix = createFix({ timestamp: createFix().data.timestamp - 60_000, speed: 30 });

    expect(await recordEvents('location', cachedFix, createFix())).toMatchObject([{ speed: 1.4 }]);
  });

  it('uses the airborne profile', async () => {
    await startInput('location');

    expect(locationModule.watchPosition).toHaveBeenCalledWith('airborne');
  });

  it('selects the platform provider on Android only', async () => {
    await startInput('location');

    const expected = IS_IOS ? [] : [['platform provider']];
    expect(locationModule.setLocationProvider.mock.calls).toEqual(expected);
  });

  it('fails with servicesOff when location services are off at the start', async () => {
    locationModule.hasLocationServicesEnabled.mockReturnValue(false);
    const { fail } = await startInput('location');

    expect(fail).toHaveBeenCalledWith('servicesOff');
  });

  it('fails with servicesOff when location services are turned off during a run', async () => {
    const { clock, fail } = await startInput('location');
    locationModule.hasLocationServicesEnabled.mockReturnValue(false);
    await clock.advance(1);

    expect(fail).toHaveBeenCalledWith('servicesOff');
  });

  it('fails when the watch reports an error', async () => {
    const { fail } = await startInput('location');
    watchHandle.emit({ error: { code: 'ERR_UNEXPECTED', message: 'updates ended' } });

    expect(fail).toHaveBeenCalledWith('failed');
  });

  it('reports a denied permission', async () => {
    expect(await createAdapters().permissions.location.request()).toBe(false);
  });

  it('does not report location services that are off as a denial', async () => {
    locationModule.hasLocationServicesEnabled.mockReturnValue(false);

    expect(await createAdapters().permissions.location.request()).toBe(true);
  });
});
