import { findFirstAbove } from '../common/binarySearch';
import type { Samples } from './axes';
import { type Detection, PeriodDetector } from './PeriodDetector';
import { StableSegment } from './StableSegment';

/** Chooses the segment to report from successive windows of one recording without pauses. */
export interface SegmentSearch {
  update(window: Samples): StableSegment | undefined;
}

export interface SearchOptions {
  windowSeconds: number;
  minPeriodSeconds: number;
  maxPeriodSeconds: number;
}

export const MAX_WINDOW_SAMPLE_COUNT = 8192;
/** Shorter ends of the window resolve shorter periods, and exclude earlier handling. */
const WINDOW_FRACTIONS = [1, 1 / 2, 1 / 4, 1 / 8, 1 / 16];
/** The second axis finds a swing beside a stronger but irregular motion, such as slow twisting. */
const AXIS_RANKS = [0, 0, 1];
const MAX_SEGMENT_COUNT = 4;
/** Once there is a result, only every nth update looks for a better oscillation. */
const DETECTION_INTERVAL = 3;
/** Above this a segment is not reported. */
const MAX_RELATIVE_UNCERTAINTY = 0.03;
/** A segment that ends above this is spurious, typically the motion of a hand. */
const MAX_FINAL_RELATIVE_UNCERTAINTY = 0.008;

/** Analyses each window on its own. */
export class WindowSearch implements SegmentSearch {
  private readonly detector = new PeriodDetector();

  constructor(private readonly options: SearchOptions) {}

  update(window: Samples): StableSegment | undefined {
    for (const fraction of WINDOW_FRACTIONS) {
      const samples = getLatestSamples(window, fraction * getDuration(window));
      const segments = createSegments(window, this.detector.detect(samples, 0), this.options);
      const longest = selectLongest(segments);
      if (longest) return longest;
    }
    return undefined;
  }
}

/** Follows a few candidate segments beyond the window, with at most one detection per update. */
export class LongestSegmentSearch implements SegmentSearch {
  private readonly detector = new PeriodDetector();
  private segments: StableSegment[] = [];
  private detectionCount = 0;
  private updatesUntilDetection = 0;

  constructor(private readonly options: SearchOptions) {}

  update(window: Samples): StableSegment | undefined {
    this.segments = this.segments.map((segment) => segment.extend(window));
    const isDetecting = --this.updatesUntilDetection <= 0;
    const detections = (isDetecting ? this.detectNext(window) : []).filter(
      (detection) => !this.segments.some((segment) => segment.contains(detection)),
    );
    const segments = [...this.segments, ...createSegments(window, detections, this.options)];
    const longest = selectLongest(segments);
    if (isDetecting && longest) this.updatesUntilDetection = DETECTION_INTERVAL;
    // An ended segment stays while the window holds it, so that it is not measured again.
    const isNeeded = (segment: StableSegment): boolean =>
      !segment.hasEnded || segment.endTime > window.times[0];
    const others = segments.filter((segment) => segment !== longest && isNeeded(segment));
    this.segments = [...(longest ? [longest] : []), ...others.sort(compareRetention)].slice(
      0,
      MAX_SEGMENT_COUNT,
    );
    return longest;
  }

  /** Successive calls go through every combination of window fraction and axis. */
  private detectNext(window: Samples): Detection[] {
    const count = this.detectionCount++;
    const fraction = WINDOW_FRACTIONS[(2 * count) % WINDOW_FRACTIONS.length];
    const axisRank = Math.min(AXIS_RANKS[count % AXIS_RANKS.length], window.columns.length - 1);
    const capacitySeconds = (MAX_WINDOW_SAMPLE_COUNT * getDuration(window)) / window.times.length;
    const fullSeconds = Math.min(this.options.windowSeconds, capacitySeconds);
    return this.detector.detect(getLatestSamples(window, fraction * fullSeconds), axisRank);
  }
}

function createSegments(
  window: Samples,
  detections: Detection[],
  { minPeriodSeconds, maxPeriodSeconds }: SearchOptions,
): StableSegment[] {
  return detections
    .filter(({ periodSeconds }) => periodSeconds >= minPeriodSeconds)
    .filter(({ periodSeconds }) => periodSeconds <= maxPeriodSeconds)
    .flatMap((detection) => StableSegment.create(window, detection) ?? []);
}

function selectLongest(segments: StableSegment[]): StableSegment | undefined {
  const reliable = segments.filter(isReliable);
  return reliable
    .filter((segment) => !reliable.some((other) => segment.isHarmonicOf(other)))
    .sort(compareDuration)[0];
}

function isReliable({ estimate, hasEnded }: StableSegment): boolean {
  const limit = hasEnded ? MAX_FINAL_RELATIVE_UNCERTAINTY : MAX_RELATIVE_UNCERTAINTY;
  return estimate !== null && estimate.uncertaintySeconds <= limit * estimate.periodSeconds;
}

/** Sorts the longest first. */
function compareDuration(a: StableSegment, b: StableSegment): number {
  return (b.estimate?.weightedDuration ?? 0) - (a.estimate?.weightedDuration ?? 0);
}

/** Sorts the segments that can still grow first. */
function compareRetention(a: StableSegment, b: StableSegment): number {
  return Number(a.hasEnded) - Number(b.hasEnded) || compareDuration(a, b);
}

function getDuration({ times }: Samples): number {
  return times[times.length - 1] - times[0];
}

function getLatestSamples({ times, columns }: Samples, durationSeconds: number): Samples {
  const startIndex = findFirstAbove(times, times[times.length - 1] - durationSeconds);
  return {
    times: times.subarray(startIndex),
    columns: columns.map((column) => column.subarray(startIndex)),
  };
}
