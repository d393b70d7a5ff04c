import type { Clock } from '@/core/common/Clock';
import type { DeviceAdapters } from '../DeviceAdapters';

export function createSensorAdapters(clock: Clock): DeviceAdapters {
  return { inputs: {}, permissions: {} };
}
