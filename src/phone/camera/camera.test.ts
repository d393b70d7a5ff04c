import { Platform } from 'react-native';
import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { ManualClock } from '@dev/fakes/ManualClock';
import { FRAME_SECONDS, installFakeCamera, RED } from '@test/fakeNativeCamera';
import { createCameraAdapters } from '.';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {},
  CommonDynamicRanges: { ANY_SDR: 'sdr' },
  getDefaultCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-worklets', () => ({
  createRuntimeThreadProvider: jest.fn(),
}));

const IS_IOS = Platform.OS === 'ios';
const BLACK = [0, 0, 0];

function setUpCamera() {
  const clock = new ManualClock();
  const fakeCamera = installFakeCamera(clock);
  const adapters = createCameraAdapters(clock);
  const parameters = { region: 100 };

  /** Starts one input per definition, and waits for as long as the camera may take to open. */
  async function start(definitions = [{}], waitSeconds = 1) {
    const inputs = definitions.map((definition, index) => {
      const input = {
        id: `input${index}`,
        kind: 'camera',
        cameraMeasure: 'hue',
        cameraRegion: 'region',
        rateHz: 0,
      };
      const batches = [];
      const context = {
        deliver: (batch) => batches.push(batch),
        fail: jest.fn(),
        getOperandValue: (operand) => parameters[operand],
      };
      const starting = adapters.inputs.camera.start({ ...input, ...definition }, context);
      starting.catch(() => {});
      return { batches, context, starting, stop: async () => (await starting)() };
    });
    await advance(waitSeconds);
    return inputs;
  }

  async function advance(seconds) {
    // The worklets mock delivers `scheduleOnRN` calls in a later task.
    for (let i = 0; i < Math.round(seconds / FRAME_SECONDS); i++) {
      await clock.advance(FRAME_SECONDS);
      await new Promise(setImmediate);
    }
  }

  return { ...fakeCamera, adapters, clock, parameters, start, advance };
}

const getLastValue = ({ batches }) => batches.at(-1).channels.value[0];
const getTimes = ({ batches }) => batches.flatMap((batch) => batch.times);

describe('measurement', () => {
  it("reads the platform's byte order", async () => {
    const [input] = await setUpCamera().start([{ cameraMeasure: 'luma' }]);

    expect(getLastValue(input)).toBeCloseTo(0.299, 9);
  });

  it("converts the platform's timestamps to seconds on the app's clock", async () => {
    const { start, clock } = setUpCamera();

    const [input] = await start();

    const expected = [-FRAME_SECONDS, 0].map((dt) => expect.closeTo(clock.getSeconds() + dt, 6));
    expect(getTimes(input).slice(-2)).toEqual(expected);
  });

  it('reports the clipped fraction', async () => {
    const { start, native } = setUpCamera();
    native.pixels = [RED, BLACK];

    const [{ batches }] = await start();

    expect(batches[0].channels.clipping).toEqual([0.5]);
  });

  it('delivers a row as a frame', async () => {
    const { start, native } = setUpCamera();
    native.pixels = [RED, BLACK];

    const [{ batches }] = await start([{ cameraMeasure: 'rowLuminance' }]);

    expect([...batches[0].frames[0].y]).toEqual([0.2126, 0]);
  });

  it('follows a change of the region without losing a frame', async () => {
    const { start, advance, native, parameters } = setUpCamera();
    native.pixels = [BLACK, RED, RED, BLACK];
    const [input] = await start([{ cameraMeasure: 'value' }]);
    input.batches.length = 0;

    parameters.region = 50;
    await advance(3 * FRAME_SECONDS);

    expect(input.batches.map(({ channels }) => channels.value[0])).toEqual([0.5, 1, 1]);
  });

  it('skips frames for an input with a lower rate', async () => {
    const { start, advance } = setUpCamera();
    const [input] = await start([{ rateHz: 5 }], 1.1);
    input.batches.length = 0;

    await advance(2);

    expect(input.batches).toHaveLength(10);
  });

  it('disposes a frame whose pixels cannot be read', async () => {
    const { start, native } = setUpCamera();
    await start();
    const getPixelBuffer = () => {
      throw new Error('frame is invalid');
    };
    const frame = { getPixelBuffer, dispose: jest.fn() };

    expect(() => native.onFrame(frame)).toThrow('frame is invalid');
    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });

  it('follows the orientation of the interface', async () => {
    const { start, output, orientationManager } = setUpCamera();
    await start();

    orientationManager.startOrientationUpdates.mock.lastCall[0]('right');

    expect(output.outputOrientation).toBe('right');
  });
});

describe('several inputs', () => {
  it('share one session at the highest rate', async () => {
    const { start, native } = setUpCamera();

    await start([{ rateHz: 10 }, { rateHz: 60 }]);

    expect(native.sessions).toHaveLength(1);
    expect(native.sessions[0].connections[0].constraints[0]).toEqual({ fps: 60 });
  });

  it('share one pass over the pixels', async () => {
    const { start } = setUpCamera();

    const inputs = await start([
      { cameraMeasure: 'rowLuminance' },
      { cameraMeasure: 'rowLuminance' },
    ]);

    expect(inputs[0].batches[0].frames[0]).toBe(inputs[1].batches[0].frames[0]);
  });

  it('keep the camera open until the last one stops', async () => {
    const { start, advance, native } = setUpCamera();
    const [first] = await start([{}, {}]);

    await first.stop();
    await advance(0.1);

    expect(native.sessions[0].isRunning).toBe(true);
  });
});

describe('exposure', () => {
  it("is locked, with the white balance, by the platform's method", async () => {
    const { start, controller } = setUpCamera();

    await start();

    const lockOptions = { modes: ['AE', 'AWB'], adaptiveness: 'locked', autoResetAfter: null };
    expect(controller.focusTo.mock.calls).toEqual(
      IS_IOS ? [] : [[{ x: 0.5, y: 0.5 }, lockOptions]],
    );
    expect(controller.lockCurrentExposure).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
    expect(controller.lockCurrentWhiteBalance).toHaveBeenCalledTimes(IS_IOS ? 1 : 0);
  });

  it('is locked before the first sample is delivered', async () => {
    const [input] = await setUpCamera().start([{}], 0.5);

    expect(input.batches).toEqual([]);
  });

  it.each([
    ['succeeds', async () => {}, 'locked'],
    ['rejects', () => Promise.reject(new Error('cancelled')), 'automatic'],
    ['never settles', () => new Promise(() => {}), 'automatic'],
  ])('is reported to the preview when the lock %s', async (_, lock, expected) => {
    const { start, controller, adapters } = setUpCamera();
    controller.focusTo = controller.lockCurrentExposure = lock;
    const listener = jest.fn();
    adapters.services.subscribeToCameraPreview(listener);

    await start([{}], 4);

    expect(listener.mock.lastCall[0].exposure).toBe(expected);
  });
});

describe('preview', () => {
  it('gets 15 upright thumbnails a second', async () => {
    const { start, advance, adapters, native } = setUpCamera();
    native.pixels = [RED, BLACK];
    await start();
    const listener = jest.fn();

    adapters.services.subscribeToCameraPreview(listener);
    await advance(2);

    expect(Math.abs(listener.mock.calls.length - 30)).toBeLessThanOrEqual(1);
    expect(listener.mock.lastCall[0].thumbnail).toMatchObject({ width: 2, height: 1 });
  });

  it('does not affect the measurement when it subscribes and unsubscribes', async () => {
    const { start, advance, adapters } = setUpCamera();
    const [input] = await start();
    input.batches.length = 0;

    const unsubscribe = adapters.services.subscribeToCameraPreview(() => {});
    await advance(0.5);
    unsubscribe();
    await advance(0.5);

    expect(input.batches).toHaveLength(30);
  });

  it('is emptied when the camera stops', async () => {
    const { start, adapters } = setUpCamera();
    const listener = jest.fn();
    adapters.services.subscribeToCameraPreview(listener);
    const [input] = await start();

    await input.stop();

    expect(listener).toHaveBeenLastCalledWith(null);
  });
});

describe('lifecycle', () => {
  it('releases the session and its listeners on stop', async () => {
    const { start, advance, native, orientationManager } = setUpCamera();
    const [input] = await start();

    await input.stop();
    await advance(0.1);

    const [session] = native.sessions;
    expect(session).toMatchObject({ isRunning: false, connections: [] });
    expect([session.onError, session.onInterruption]).toEqual([undefined, undefined]);
    expect(session.dispose).toHaveBeenCalled();
    expect(orientationManager.stopOrientationUpdates).toHaveBeenCalled();
  });

  it('opens again at once after a stop', async () => {
    const { start } = setUpCamera();
    const [first] = await start();

    await first.stop();
    const [second] = await start();

    expect(getLastValue(second)).toBe(0);
  });

  it.each([
    ['onInterruption', 'interrupted'],
    ['onError', 'failed'],
  ])('reports %s as the failure "%s"', async (eventName, expected) => {
    const { start, native } = setUpCamera();
    const [{ context }] = await start();

    native.sessions[0][eventName]();

    expect(context.fail).toHaveBeenCalledWith(expected);
  });

  it('rejects and releases the camera when no frame arrives', async () => {
    const { start, native } = setUpCamera();
    native.isStreaming = false;

    const [{ starting }] = await start([{}], 5.2);

    await expect(starting).rejects.toThrow('must deliver a frame');
    expect(native.sessions[0].isRunning).toBe(false);
  });

  it('is unavailable without a camera', async () => {
    const { adapters } = setUpCamera();
    jest.mocked(getDefaultCameraDevice).mockResolvedValue(undefined);

    expect(await adapters.inputs.camera.isAvailable()).toBe(false);
  });
});

describe('permission', () => {
  it.each([
    ['authorized', true, 0],
    ['not-determined', false, 1],
  ])('in the state %s, resolves to %s after %d prompts', async (status, expected, count) => {
    const { adapters } = setUpCamera();
    const requestCameraPermission = jest.fn(async () => false);
    Object.assign(VisionCamera, { cameraPermissionStatus: status, requestCameraPermission });

    expect(await adapters.permissions.camera.request()).toBe(expected);
    expect(requestCameraPermission).toHaveBeenCalledTimes(count);
  });
});
