import type { Clock } from '@/core/common/Clock';
import type { DeviceAdapters } from '../DeviceAdapters';
import type { CameraServices } from '@/services/camera';

export function createCameraAdapters(clock: Clock): DeviceAdapters & { services: CameraServices } {
  return { inputs: {}, permissions: {}, services: {} };
}
