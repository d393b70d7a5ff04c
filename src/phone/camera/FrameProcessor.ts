import { Platform } from 'react-native';
import { type CameraFrameOutput, type Frame, VisionCamera } from 'react-native-vision-camera';
import { createRuntimeThreadProvider } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import type { CameraFrame } from '@/core/camera/CameraFrame';
import { createThumbnail, type Thumbnail } from '@/core/camera/createThumbnail';
import { type AreaMeasures, measureArea, type MeasuredArea } from '@/core/camera/measureFrame';

export interface AreaRequest {
  area: MeasuredArea;
  /** The inputs that receive the area's measures. */
  inputIds: string[];
}

/** What the frame thread sends to the JS thread for each frame. */
export interface FrameReport {
  /** On the camera's own clock. */
  timestampSeconds: number;
  results: { inputIds: string[]; measures: AreaMeasures }[];
  thumbnail: Thumbnail | null;
}

export interface FrameProcessor {
  output: CameraFrameOutput;
  /** Sets what is measured in each following frame. */
  setRequests(requests: AreaRequest[]): void;
  /** Adds a thumbnail to the next report. */
  requestThumbnail(): void;
}

/** Creates the frame output with its thread and worklet runtime, which last as long as the app. */
export function createFrameProcessor(onReport: (report: FrameReport) => void): FrameProcessor {
  const output = VisionCamera.createFrameOutput({
    targetResolution: { width: 640, height: 480 },
    pixelFormat: 'rgb',
    dropFramesWhileBusy: true,
    allowDeferredStart: false,
    enableCameraMatrixDelivery: false,
    enablePhysicalBufferRotation: false,
    enablePreviewSizedOutputBuffers: false,
  });
  const requests = createSynchronizable<AreaRequest[]>([]);
  const isThumbnailRequested = createSynchronizable(false);
  // The format 'rgb' is BGRA on iOS and RGBA on Android.
  const byteOrder = Platform.OS === 'ios' ? 'bgra' : 'rgba';
  // iOS reports frame.timestamp in seconds; Android reports nanoseconds.
  const secondsPerTimestampUnit = Platform.OS === 'ios' ? 1 : 1e-9;

  function processFrame(frame: Frame): void {
    'worklet';
    try {
      const pixels: CameraFrame = {
        bytes: new Uint8Array(frame.getPixelBuffer()),
        byteOrder,
        width: frame.width,
        height: frame.height,
        bytesPerRow: frame.bytesPerRow,
        orientation: frame.orientation,
      };
      const hasThumbnail = isThumbnailRequested.getBlocking();
      if (hasThumbnail) isThumbnailRequested.setBlocking(false);
      scheduleOnRN(onReport, {
        timestampSeconds: frame.timestamp * secondsPerTimestampUnit,
        results: requests
          .getBlocking()
          .map(({ area, inputIds }) => ({ inputIds, measures: measureArea(pixels, area) })),
        thumbnail: hasThumbnail ? createThumbnail(pixels) : null,
      });
    } finally {
      // The camera stalls once its few buffers are all in use.
      frame.dispose();
    }
  }

  const runtime = createRuntimeThreadProvider().createRuntimeForThread(output.thread);
  runtime.setOnFrameCallback(output, processFrame);
  return {
    output,
    setRequests: (value) => requests.setBlocking(value),
    requestThumbnail: () => isThumbnailRequested.setBlocking(true),
  };
}
