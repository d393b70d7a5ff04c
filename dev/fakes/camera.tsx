import type { CameraServices } from '@/services/camera';
import type { Simulator } from '../simulation/Simulator';

export function createFakeCameraServices(simulator: Simulator): CameraServices {
  return {};
}
