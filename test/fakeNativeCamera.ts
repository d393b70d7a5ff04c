import { Platform } from 'react-native';
import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { createRuntimeThreadProvider } from 'react-native-vision-camera-worklets';
import { createFrame } from './createFrame';

const IS_IOS = Platform.OS === 'ios';
export const FRAME_SECONDS = 1 / 30;
/** The camera's clock is this far ahead of the app's. */
const CAMERA_CLOCK_OFFSET_SECONDS = 50_000;
export const RED = [255, 0, 0];

/**
 * Gives react-native-vision-camera the behaviour of the current platform, with one frame per
 * `FRAME_SECONDS` of `clock`. The test file must mock the library and its worklets package.
 */
export function installFakeCamera(clock) {
  const lockOrThrow = async () => {
    if (!IS_IOS) throw new Error('not supported on Android');
  };
  const controller = {
    resetFocus: jest.fn(async () => {}),
    focusTo: jest.fn(async () => {}),
    lockCurrentExposure: jest.fn(lockOrThrow),
    lockCurrentWhiteBalance: jest.fn(lockOrThrow),
  };
  const native = { sessions: [], frames: [], pixels: [RED], onFrame: null, isStreaming: true };
  const addListener = (session, key) => (listener) => {
    session[key] = listener;
    return { remove: () => delete session[key] };
  };
  const output = { thread: {} };
  const orientationManager = {
    currentOrientation: 'up',
    startOrientationUpdates: jest.fn(),
    stopOrientationUpdates: jest.fn(),
  };

  jest.mocked(getDefaultCameraDevice).mockResolvedValue({
    supportsExposureLocking: IS_IOS,
    supportsWhiteBalanceLocking: IS_IOS,
    supportsExposureMetering: true,
    supportsWhiteBalanceMetering: true,
  });
  jest.mocked(createRuntimeThreadProvider).mockReturnValue({
    createRuntimeForThread: () => ({
      setOnFrameCallback: (_, onFrame) => (native.onFrame = onFrame),
    }),
  });
  Object.assign(VisionCamera, {
    createFrameOutput: () => output,
    createOrientationManager: () => orientationManager,
    createNormalizedMeteringPoint: (x, y) => ({ x, y }),
    async createCameraSession() {
      if (native.sessions.some(({ connections }) => connections.length > 0)) {
        throw new Error('output is still attached to another session');
      }
      const session = { isRunning: false, connections: [], dispose: jest.fn() };
      native.sessions.push(session);
      return Object.assign(session, {
        configure: async (connections) => (session.connections = connections).map(() => controller),
        start: async () => void (session.isRunning = true),
        stop: async () => void (session.isRunning = false),
        addOnErrorListener: addListener(session, 'onError'),
        addOnInterruptionStartedListener: addListener(session, 'onInterruption'),
      });
    },
  });

  clock.setInterval(() => {
    if (!native.isStreaming || !native.sessions.some((session) => session.isRunning)) return;
    const byteOrder = IS_IOS ? 'bgra' : 'rgba';
    const { bytes, ...format } = createFrame([native.pixels], { byteOrder, orientation: 'left' });
    const timestamp = (clock.getSeconds() + CAMERA_CLOCK_OFFSET_SECONDS) * (IS_IOS ? 1 : 1e9);
    const frame = { ...format, timestamp, getPixelBuffer: () => bytes.buffer, dispose: jest.fn() };
    native.frames.push(frame);
    native.onFrame(frame);
  }, FRAME_SECONDS);

  return { controller, native, output, orientationManager };
}
