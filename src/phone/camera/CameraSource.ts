import type { Clock } from '@/core/common/Clock';
import { Emitter } from '@/core/common/Emitter';
import type { InputDefinition } from '@/core/experiment/schema';
import type { InputContext, InputSource, StopInput } from '@/core/session/ports';
import { type CameraPreview, PREVIEW_INTERVAL_SECONDS } from '@/services/camera';
import { Capture } from './Capture';
import { createFrameProcessor, type FrameProcessor, type FrameReport } from './FrameProcessor';
import { findCameraDevice } from './openCamera';

/** Keeps the camera open while at least one input uses it. */
export class CameraSource implements InputSource {
  readonly previews = new Emitter<CameraPreview | null>();
  private processor: FrameProcessor | null = null;
  private active: { capture: Capture; opening: Promise<void> } | null = null;
  /** A capture opens only after the previous one has closed. Never rejects. */
  private closing: Promise<void> = Promise.resolve();
  private nextThumbnailSeconds = -Infinity;

  constructor(private readonly clock: Clock) {}

  async isAvailable(): Promise<boolean> {
    return (await findCameraDevice()) !== undefined;
  }

  async start(input: InputDefinition, context: InputContext): Promise<StopInput> {
    this.active ??= this.createCapture();
    const { capture, opening } = this.active;
    const client = { input, context };
    capture.clients.add(client);

    const stop = (): void => {
      if (!capture.clients.delete(client) || capture.clients.size > 0) return;
      this.active = null;
      this.previews.emit(null);
      // If closing fails, the next opening reports what is wrong with the camera.
      this.closing = capture.close().catch(() => {});
    };
    try {
      await opening;
    } catch (error) {
      stop();
      throw error;
    }
    return stop;
  }

  /** The opening is deferred, so the inputs that start in the same tick all count for the rate. */
  private createCapture(): { capture: Capture; opening: Promise<void> } {
    this.processor ??= createFrameProcessor((report) => this.handleReport(report));
    const capture = new Capture(this.clock, this.processor);
    return { capture, opening: this.closing.then(() => capture.open()) };
  }

  private handleReport(report: FrameReport): void {
    if (!this.active) return;
    const { capture } = this.active;
    const { thumbnail } = report;
    if (thumbnail) this.previews.emit({ thumbnail, exposure: capture.exposure });
    capture.handleReport(report);

    const nowSeconds = this.clock.getSeconds();
    if (this.previews.listenerCount === 0 || nowSeconds < this.nextThumbnailSeconds) return;
    this.nextThumbnailSeconds = Math.max(
      nowSeconds,
      this.nextThumbnailSeconds + PREVIEW_INTERVAL_SECONDS,
    );
    this.processor?.requestThumbnail();
  }
}
