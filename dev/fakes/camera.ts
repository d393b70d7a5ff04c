import { createThumbnail } from '@/core/camera/createThumbnail';
import { type CameraServices, PREVIEW_INTERVAL_SECONDS } from '@/services/camera';
import { Random } from '../simulation/Random';
import { FrameRenderer, type Layer } from '../simulation/scenes/light/FrameRenderer';
import { type Exposure, exposures } from '../simulation/scenes/light/sampleCamera';
import type { Simulator } from '../simulation/Simulator';

const PREVIEW_FORMAT = { width: 180, height: 240, byteOrder: 'rgba' } as const;

/** The preview renders what the simulated camera has just measured again, with more pixels. */
export function createFakeCameraServices(simulator: Simulator): CameraServices {
  const renderers = new Map<readonly Layer[], FrameRenderer>();

  function getRenderer(layers: readonly Layer[]): FrameRenderer {
    const renderer =
      renderers.get(layers) ?? new FrameRenderer(layers, PREVIEW_FORMAT, new Random(1));
    renderers.set(layers, renderer);
    return renderer;
  }

  return {
    subscribeToCameraPreview(listener) {
      let latest: Exposure | null = null;
      const unsubscribe = exposures.subscribe((exposure) => (latest = exposure));
      const cancelTimer = simulator.clock.setInterval(() => {
        const isOn = [...simulator.activeInputs.values()].some(({ kind }) => kind === 'camera');
        if (!isOn) latest = null;
        if (!latest) return listener(null);
        const frame = getRenderer(latest.layers).render(latest.weights);
        listener({ thumbnail: createThumbnail(frame), exposure: 'locked' });
      }, PREVIEW_INTERVAL_SECONDS);
      return () => {
        unsubscribe();
        cancelTimer();
      };
    },
  };
}
