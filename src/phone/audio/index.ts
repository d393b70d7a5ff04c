import type { Clock } from '@/core/common/Clock';
import type { DeviceAdapters } from '../DeviceAdapters';
import type { AudioOutputService } from '@/core/session/audioOutput';

export function createAudioAdapters(clock: Clock): DeviceAdapters & { output: AudioOutputService } {
  throw new Error('not implemented');
}
