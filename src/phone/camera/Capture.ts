import { createCameraBatch, getAreaKey, getMeasuredArea } from '@/core/camera/cameraInput';
import { type Clock, waitForDelay } from '@/core/common/Clock';
import { getRequestedRateHz, INPUT_KIND_DESCRIPTORS } from '@/core/experiment/inputKinds';
import type { InputDefinition } from '@/core/experiment/schema';
import type { InputContext } from '@/core/session/ports';
import type { ExposureState } from '@/services/camera';
import type { AreaRequest, FrameProcessor, FrameReport } from './FrameProcessor';
import { type OpenCamera, openCamera } from './openCamera';

const FIRST_FRAME_TIMEOUT_SECONDS = 5;
/** Time from the first frame in which auto-exposure converges. */
const ADJUSTMENT_SECONDS = 0.6;
const LOCK_TIMEOUT_SECONDS = 3;

export interface CameraClient {
  input: InputDefinition;
  context: InputContext;
  /** Index of the last sample interval that received a frame. */
  intervalIndex?: number;
}

/** One period in which the camera is open, shared by all camera inputs. Not reusable. */
export class Capture {
  readonly clients = new Set<CameraClient>();
  exposure: ExposureState = 'adjusting';
  private camera: OpenCamera | null = null;
  private fps = INPUT_KIND_DESCRIPTORS.camera.defaultRateHz;
  /** Clock time minus camera time. Fixed with the exposure, so that intervals are exact. */
  private offsetSeconds = Infinity;
  private onFrame: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly processor: FrameProcessor,
  ) {}

  /** Resolves once frames arrive and the exposure is fixed. */
  async open(): Promise<void> {
    const ratesHz = [...this.clients].map(({ input }) => getRequestedRateHz(input));
    this.fps = Math.round(Math.max(this.fps, ...ratesHz));
    this.updateRequests();
    this.camera = await openCamera(this.processor.output, this.fps, (failure) => {
      for (const { context } of [...this.clients]) context.fail(failure);
    });

    const firstFrame = new Promise<boolean>((resolve) => (this.onFrame = () => resolve(true)));
    if (!(await this.resolveWithin(FIRST_FRAME_TIMEOUT_SECONDS, firstFrame))) {
      throw new Error(`camera must deliver a frame within ${FIRST_FRAME_TIMEOUT_SECONDS} s`);
    }
    await waitForDelay(this.clock, ADJUSTMENT_SECONDS);
    const isLocked = await this.resolveWithin(LOCK_TIMEOUT_SECONDS, this.camera.lockExposure());
    this.exposure = isLocked ? 'locked' : 'automatic';
  }

  async close(): Promise<void> {
    await this.camera?.close();
  }

  handleReport(report: FrameReport): void {
    this.onFrame?.();
    if (this.exposure === 'adjusting') {
      // The least lag is the true offset plus the least latency.
      const lagSeconds = this.clock.getSeconds() - report.timestampSeconds;
      this.offsetSeconds = Math.min(this.offsetSeconds, lagSeconds);
    } else {
      for (const client of [...this.clients]) this.deliver(client, report);
    }
    this.updateRequests();
  }

  private deliver(client: CameraClient, { timestampSeconds, results }: FrameReport): void {
    const { input, context } = client;
    const result = results.find(({ inputIds }) => inputIds.includes(input.id));
    const rateHz = getRequestedRateHz(input);
    const intervalIndex = Math.floor(timestampSeconds * rateHz);
    if (!result || (rateHz < this.fps && intervalIndex === client.intervalIndex)) return;
    client.intervalIndex = intervalIndex;
    const time = timestampSeconds + this.offsetSeconds;
    context.deliver(createCameraBatch(input, [time], [result.measures]));
  }

  /** Inputs with equal areas share one pass over the pixels. */
  private updateRequests(): void {
    const requests = new Map<string, AreaRequest>();
    for (const { input, context } of this.clients) {
      const area = getMeasuredArea(input, context.getOperandValue);
      const inputIds = requests.get(getAreaKey(area))?.inputIds ?? [];
      requests.set(getAreaKey(area), { area, inputIds: [...inputIds, input.id] });
    }
    this.processor.setRequests([...requests.values()]);
  }

  /** Resolves to false if `outcome` rejects or takes longer than `timeoutSeconds`. */
  private resolveWithin(timeoutSeconds: number, outcome: Promise<boolean>): Promise<boolean> {
    return new Promise((resolve) => {
      const cancelTimeout = this.clock.setTimeout(() => resolve(false), timeoutSeconds);
      outcome.then(resolve, () => resolve(false)).finally(cancelTimeout);
    });
  }
}
