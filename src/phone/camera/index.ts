import { VisionCamera } from 'react-native-vision-camera';
import type { Clock } from '@/core/common/Clock';
import type { PermissionService } from '@/core/session/ports';
import type { CameraServices } from '@/services/camera';
import type { DeviceAdapters } from '../DeviceAdapters';
import { CameraSource } from './CameraSource';

const permission: PermissionService = {
  isGranted: async () => VisionCamera.cameraPermissionStatus === 'authorized',
  request: async () => (await permission.isGranted()) || VisionCamera.requestCameraPermission(),
};

export function createCameraAdapters(clock: Clock): DeviceAdapters & { services: CameraServices } {
  const camera = new CameraSource(clock);
  return {
    inputs: { camera },
    permissions: { camera: permission },
    services: { subscribeToCameraPreview: camera.previews.subscribe },
  };
}
