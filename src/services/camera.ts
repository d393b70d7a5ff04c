import type { Thumbnail } from '@/core/camera/createThumbnail';
import type { Unsubscribe } from '@/core/common/Emitter';

/** `automatic`: the camera could not lock its exposure, and compensates for slow changes of light. */
export type ExposureState = 'adjusting' | 'locked' | 'automatic';

export interface CameraPreview {
  thumbnail: Thumbnail;
  exposure: ExposureState;
}

export const PREVIEW_INTERVAL_SECONDS = 1 / 15;

export interface CameraServices {
  /**
   * Reports the frames that are being measured, and `null` when the camera stops. Subscribing
   * neither starts the camera nor changes what it measures.
   */
  subscribeToCameraPreview(listener: (preview: CameraPreview | null) => void): Unsubscribe;
}
