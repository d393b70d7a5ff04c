import { createSystemClock } from '@/core/common/Clock';
import type { Services } from '@/services/Services';
import { createAudioAdapters } from './audio';
import { createCameraAdapters } from './camera';
import { createFileService } from './files';
import { createNetworkServices } from './network';
import { createSensorAdapters } from './sensors';
import { createStorageServices } from './storage';
import { createAppStateService, createSystemService } from './system';

export function createPhoneServices(): Services {
  const clock = createSystemClock();
  const sensors = createSensorAdapters(clock);
  const audio = createAudioAdapters(clock);
  const camera = createCameraAdapters(clock);
  return {
    clock,
    appState: createAppStateService(),
    inputs: { ...sensors.inputs, ...audio.inputs, ...camera.inputs },
    permissions: { ...sensors.permissions, ...audio.permissions, ...camera.permissions },
    audioOutput: audio.output,
    files: createFileService(),
    system: createSystemService(),
    ...camera.services,
    ...createNetworkServices(),
    ...createStorageServices(),
  };
}
