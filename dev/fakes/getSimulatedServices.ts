import type { SessionServices } from '@/core/session/ports';
import type { CameraServices } from '@/services/camera';
import type { Simulator } from '../simulation/Simulator';
import { createFakeCameraServices } from './camera';

/** Returns the services that the simulator provides, in the preview and in tests alike. */
export function getSimulatedServices(simulator: Simulator): SessionServices & CameraServices {
  const { clock, appState, inputs, permissions, audioOutput } = simulator;
  const cameraServices = createFakeCameraServices(simulator);
  return { clock, appState, inputs, permissions, audioOutput, ...cameraServices };
}
