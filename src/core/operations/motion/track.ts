import { type Coordinates, getOffsetMeters } from '../../motion/getOffsetMeters';
import type { OperationDescriptor, SampleBlock, SampleProcessor } from '../types';

const DEFAULT_ACCURACY_METERS = 5;
const MAX_ACCURACY_METERS = 50;
const MIN_SPEED_METERS_PER_SECOND = 0.5;
/** Without a measured speed, only this multiple of the accuracy tells motion from drift. */
const DRIFT_FACTOR = 3;

export const track: OperationDescriptor = {
  id: 'track',
  name: 'Track and distance',
  group: 'Over time',
  help: 'Turns positions into metres east and north of the start, and the distance travelled.',
  details:
    'Horizontal, on the WGS 84 ellipsoid. The distance grows once the position has moved by more ' +
    `than its accuracy (default ${DEFAULT_ACCURACY_METERS} m) at a speed of at least ` +
    `${MIN_SPEED_METERS_PER_SECOND} m/s, or otherwise by ${DRIFT_FACTOR} times its accuracy, so ` +
    `it stays constant at rest. A fix with an accuracy worse than ${MAX_ACCURACY_METERS} m is ` +
    'left out. Motion during a pause adds no distance.',
  inputs: [
    { name: 'Latitude', kinds: ['stream'] },
    { name: 'Longitude', kinds: ['stream'] },
    { name: 'Accuracy', kinds: ['stream', 'parameter'], isOptional: true },
    { name: 'Speed', kinds: ['stream'], isOptional: true },
  ],
  outputs: [
    { name: 'Distance', unit: 'm' },
    { name: 'East', unit: 'm' },
    { name: 'North', unit: 'm' },
  ],
  parameters: [],
  plan: () => ({ mode: 'sample', outputCount: 3, createProcessor: () => new Odometer() }),
};

interface Fix extends Coordinates {
  accuracyMeters: number;
}

class Odometer implements SampleProcessor {
  private origin: Coordinates | null = null;
  /** The fix up to which the distance has been counted. */
  private anchor: Fix | null = null;
  private distanceMeters = 0;

  process({ times, columns }: SampleBlock, [distances, easts, norths]: Float64Array[]): void {
    const [latitudes, longitudes, accuracies = [], speeds = []] = columns;
    for (let i = 0; i < times.length; i++) {
      const fix = {
        latitude: latitudes[i],
        longitude: longitudes[i],
        accuracyMeters: accuracies[i] || DEFAULT_ACCURACY_METERS,
      };
      if (Number.isNaN(fix.latitude + fix.longitude) || fix.accuracyMeters > MAX_ACCURACY_METERS) {
        easts[i] = norths[i] = NaN;
      } else {
        this.origin ??= fix;
        [easts[i], norths[i]] = getOffsetMeters(this.origin, fix);
        this.addFix(fix, speeds[i] >= MIN_SPEED_METERS_PER_SECOND);
      }
      distances[i] = this.distanceMeters;
    }
  }

  startSegment(): void {
    this.anchor = null;
  }

  private addFix(fix: Fix, isMoving: boolean): void {
    const anchor = (this.anchor ??= fix);
    const stepMeters = Math.hypot(...getOffsetMeters(anchor, fix));
    const errorMeters = Math.max(anchor.accuracyMeters, fix.accuracyMeters);
    if (stepMeters > errorMeters * (isMoving ? 1 : DRIFT_FACTOR)) {
      this.distanceMeters += stepMeters;
      this.anchor = fix;
    } else if (!isMoving && fix.accuracyMeters < anchor.accuracyMeters / 2) {
      // The receiver has found more satellites: the step corrects an error, and is no motion.
      this.anchor = fix;
    }
  }
}
