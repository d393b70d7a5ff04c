import { AudioManager } from 'react-native-audio-api';
import type { Clock } from '@/core/common/Clock';
import type { AudioOutputService } from '@/core/session/audioOutput';
import type { PermissionService } from '@/core/session/ports';
import type { DeviceAdapters } from '../DeviceAdapters';
import { AudioSession } from './AudioSession';
import { Microphone } from './Microphone';
import { Speaker } from './Speaker';

const isGranted = async (): Promise<boolean> =>
  (await AudioManager.checkRecordingPermissions()) === 'Granted';

const microphonePermission: PermissionService = {
  isGranted,
  // On Android a request can pause the activity even if the permission is already granted.
  request: async () =>
    (await isGranted()) || (await AudioManager.requestRecordingPermissions()) === 'Granted',
};

export function createAudioAdapters(clock: Clock): DeviceAdapters & { output: AudioOutputService } {
  const session = new AudioSession();
  return {
    inputs: { microphone: new Microphone(session, clock) },
    permissions: { microphone: microphonePermission },
    output: new Speaker(session, clock),
  };
}
