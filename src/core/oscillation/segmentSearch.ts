import { findFirstAbove } from '../common/binarySearch';
import type { Samples } from './axes';
import { PeriodDetector } from './PeriodDetector';
import { StableSegment } from './StableSegment';

/** Chooses the segment to report from successive windows of one recording without pauses. */
export interface SegmentSearch {
  update(window: Samples): StableSegment | null;
}

export const MAX_WINDOW_SAMPLE_COUNT = 8192;
/** Shorter ends of the window resolve shorter periods, and exclude earlier handling. */
const WINDOW_FRACTIONS = [1, 1 / 2, 1 / 4, 1 / 8, 1 / 16];
/** The second axis finds a swing beside a stronger but irregular motion, such as slow twisting. */
const AXIS_RANKS = [0, 0, 1];
const MAX_SEGMENT_COUNT = 4;

/** Analyses each window on its own. */
export class WindowSearch implements SegmentSearch {
  private readonly detector = new PeriodDetector();

  update(window: Samples): StableSegment | null {
    for (const fraction of WINDOW_FRACTIONS) {
      const samples = getLatestSamples(window, fraction * getDuration(window));
      const detection = this.detector.detect(samples, 0);
      const segment = detection && StableSegment.create(window, detection);
      if (segment) return segment;
    }
    return null;
  }
}

/** Follows a few candidate segments beyond the window, with one detection per update. */
export class LongestSegmentSearch implements SegmentSearch {
  private readonly detector = new PeriodDetector();
  /** Longest first. */
  private segments: StableSegment[] = [];
  private detectionCount = 0;

  constructor(private readonly windowSeconds: number) {}

  update(window: Samples): StableSegment | null {
    for (const segment of this.segments) segment.extend(window);
    this.detectSegment(window);
    this.segments = this.segments
      .sort((a, b) => getWeightedDuration(b) - getWeightedDuration(a))
      .filter((segment, index) => index === 0 || !segment.hasEnded)
      .slice(0, MAX_SEGMENT_COUNT);
    return this.segments[0] ?? null;
  }

  /** Successive calls go through every combination of window fraction and axis. */
  private detectSegment(window: Samples): void {
    const count = this.detectionCount++;
    const fraction = WINDOW_FRACTIONS[(2 * count) % WINDOW_FRACTIONS.length];
    const axisRank = Math.min(AXIS_RANKS[count % AXIS_RANKS.length], window.columns.length - 1);
    const intervalSeconds = getDuration(window) / window.times.length;
    const fullSeconds = Math.min(this.windowSeconds, MAX_WINDOW_SAMPLE_COUNT * intervalSeconds);
    const samples = getLatestSamples(window, fraction * fullSeconds);
    const detection = this.detector.detect(samples, axisRank);
    if (!detection || this.segments.some((segment) => segment.contains(detection))) return;
    const segment = StableSegment.create(window, detection);
    if (segment) this.segments.push(segment);
  }
}

function getWeightedDuration({ estimate }: StableSegment): number {
  return estimate?.weightedDuration ?? 0;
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
