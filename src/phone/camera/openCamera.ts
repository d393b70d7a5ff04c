import { Platform } from 'react-native';
import {
  type CameraController,
  type CameraDevice,
  type CameraFrameOutput,
  CommonDynamicRanges,
  getDefaultCameraDevice,
  type MeteringMode,
  VisionCamera,
} from 'react-native-vision-camera';
import type { InputFailure } from '@/core/session/ports';

export interface OpenCamera {
  /** Freezes exposure and white balance. Resolves to whether the exposure is locked. */
  lockExposure(): Promise<boolean>;
  close(): Promise<void>;
}

export async function findCameraDevice(): Promise<CameraDevice | undefined> {
  return (await getDefaultCameraDevice('back')) ?? getDefaultCameraDevice('front');
}

/**
 * Starts a session whose only output is `output`. A preview output would make Android restart the
 * capture whenever its view is mounted or unmounted, which loses frames.
 */
export async function openCamera(
  output: CameraFrameOutput,
  fps: number,
  onFailure: (failure: InputFailure) => void,
): Promise<OpenCamera> {
  const device = await findCameraDevice();
  if (!device) throw new Error('a back or front camera must exist');
  const session = await VisionCamera.createCameraSession(false);
  const orientationManager = VisionCamera.createOrientationManager('interface');
  const subscriptions = [
    session.addOnErrorListener(() => onFailure('failed')),
    session.addOnInterruptionStartedListener(() => onFailure('interrupted')),
  ];

  async function close(): Promise<void> {
    subscriptions.forEach((subscription) => subscription.remove());
    orientationManager.stopOrientationUpdates();
    try {
      await session.stop();
      // Frees `output` for the next session.
      await session.configure([]);
    } finally {
      session.dispose();
    }
  }

  try {
    output.outputOrientation = orientationManager.currentOrientation ?? 'up';
    orientationManager.startOrientationUpdates((orientation) => {
      output.outputOrientation = orientation;
    });
    const [controller] = await session.configure([
      {
        input: device,
        outputs: [{ output, mirrorMode: 'off' }],
        // In order of priority. HDR would adapt its tone curve to the scene.
        constraints: [
          { fps },
          { videoDynamicRange: CommonDynamicRanges.ANY_SDR },
          { resolutionBias: output },
        ],
      },
    ]);
    // On iOS the device, not the session, holds the lock of the previous run.
    if (Platform.OS === 'ios') await controller.resetFocus();
    await session.start();
    return { lockExposure: () => lockExposure(device, controller), close };
  } catch (error) {
    await close();
    throw error;
  }
}

async function lockExposure(device: CameraDevice, controller: CameraController): Promise<boolean> {
  if (device.supportsExposureLocking) {
    await controller.lockCurrentExposure();
    if (device.supportsWhiteBalanceLocking) await controller.lockCurrentWhiteBalance();
    return true;
  }
  // The lock methods throw on Android, where a metering action holds the lock instead.
  if (!device.supportsExposureMetering) return false;
  const modes: MeteringMode[] = device.supportsWhiteBalanceMetering ? ['AE', 'AWB'] : ['AE'];
  const center = VisionCamera.createNormalizedMeteringPoint(0.5, 0.5);
  await controller.focusTo(center, { modes, adaptiveness: 'locked', autoResetAfter: null });
  return true;
}
