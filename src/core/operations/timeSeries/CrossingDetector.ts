import type { Emit, EventProcessor, SampleBlock } from '../types';

export interface CrossingOptions {
  direction: string;
  hysteresis: number;
  holdOffSeconds: number;
  quietSeconds: number;
  /** Period of a circular quantity, or 0. */
  wrapPeriod: number;
  useMagnitude: boolean;
  interpolate: boolean;
}

/**
 * A Schmitt trigger on the margin: the distance above the level, or inside the range. For the
 * direction "falling" the margin is negated, so that a counted crossing is a rising one.
 */
export class CrossingDetector implements EventProcessor {
  /** `null` until the first sample of a segment. */
  private isHigh: boolean | null = null;
  private previousTime = NaN;
  private previousMargin = NaN;
  /** Latest time at which the margin changed its sign. */
  private crossingTime = NaN;
  private lastSwitchTime = -Infinity;
  private lastEventTime = -Infinity;

  constructor(
    private readonly options: CrossingOptions,
    private readonly emit: Emit,
  ) {}

  process({ times, columns }: SampleBlock): void {
    const { direction, hysteresis, interpolate } = this.options;
    const margins = computeMargins(columns, this.options);
    const sign = direction === 'falling' ? -1 : 1;
    const highMargin = direction === 'both' ? hysteresis / 2 : 0;
    const lowMargin = highMargin - hysteresis;
    let { isHigh, previousTime, previousMargin } = this;

    for (let i = 0, count = times.length; i < count; i++) {
      const margin = sign * margins[i];
      if (margin !== margin) continue;
      const time = times[i];
      if (isHigh === null) {
        isHigh = margin >= 0;
      } else {
        if (margin >= 0 !== previousMargin >= 0) {
          const change = margin - previousMargin;
          const overshoot = interpolate && Number.isFinite(change) ? margin / change : 0;
          this.crossingTime = time - overshoot * (time - previousTime);
        }
        if (isHigh ? margin < lowMargin : margin >= highMargin) {
          isHigh = !isHigh;
          this.reportSwitch(time, isHigh ? sign : -sign, isHigh || direction === 'both');
        }
      }
      previousTime = time;
      previousMargin = margin;
    }
    this.isHigh = isHigh;
    this.previousTime = previousTime;
    this.previousMargin = previousMargin;
  }

  startSegment(): void {
    this.isHigh = null;
    this.lastSwitchTime = this.lastEventTime = -Infinity;
  }

  private reportSwitch(sampleTime: number, slopeSign: number, hasDirection: boolean): void {
    const { crossingTime, options } = this;
    const isEvent =
      hasDirection &&
      crossingTime - this.lastEventTime >= options.holdOffSeconds &&
      crossingTime - this.lastSwitchTime >= options.quietSeconds;
    this.lastSwitchTime = crossingTime;
    if (!isEvent) return;
    this.lastEventTime = crossingTime;
    this.emit(sampleTime, [crossingTime, slopeSign]);
  }
}

function computeMargins(columns: Float64Array[], options: CrossingOptions): Float64Array {
  const [values, levels, upperLevels] = columns;
  const { useMagnitude, wrapPeriod } = options;
  const margins = new Float64Array(values.length);
  for (let i = 0, count = values.length; i < count; i++) {
    const value = useMagnitude && values[i] < 0 ? -values[i] : values[i];
    margins[i] = upperLevels
      ? computeRangeMargin(value, levels[i], upperLevels[i], wrapPeriod)
      : value - levels[i];
  }
  return margins;
}

/** Returns the distance to the nearer limit: positive inside the range, negative outside. */
function computeRangeMargin(value: number, lower: number, upper: number, period: number): number {
  if (value !== value) return -Infinity;
  if (period === 0) {
    const select = lower <= upper ? Math.min : Math.max;
    return select(value - lower, upper - value);
  }
  const halfWidth = (lower <= upper ? upper - lower : upper - lower + period) / 2;
  const offset = value - lower - halfWidth;
  return halfWidth - Math.abs(offset - period * Math.round(offset / period));
}
