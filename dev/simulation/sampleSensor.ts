import { getRequestedRateHz } from '@/core/experiment/inputKinds';
import type { SignalFactory } from './Scene';

export interface SensorModel {
  /** Standard deviation of the white noise on each channel. */
  noise: number;
  /** Standard deviation of each channel's constant offset. */
  bias?: number;
  /** The hardware's highest rate. */
  maxRateHz?: number;
}

/** Sampling instants deviate from the nominal grid by up to this fraction of an interval. */
const JITTER_FRACTION = 0.15;

/** Samples true values by channel key like a real sensor: with noise, bias and jitter. */
export function sampleSensor(
  getTrueValues: (seconds: number) => Record<string, number>,
  { noise, bias = 0, maxRateHz = 400 }: SensorModel,
): SignalFactory {
  return ({ input, random }) => {
    const rateHz = Math.min(getRequestedRateHz(input), maxRateHz);
    const offsets: Record<string, number> = {};
    let sampleIndex = 0;

    return (endSeconds) => {
      const times: number[] = [];
      const channels: Record<string, number[]> = {};
      for (; (sampleIndex + 1) / rateHz <= endSeconds; sampleIndex++) {
        const jitter = random.getUniform(-JITTER_FRACTION, JITTER_FRACTION);
        const time = (sampleIndex + 0.5 + jitter) / rateHz;
        times.push(time);
        for (const [key, value] of Object.entries(getTrueValues(time))) {
          offsets[key] ??= random.getGaussian(bias);
          (channels[key] ??= []).push(value + offsets[key] + random.getGaussian(noise));
        }
      }
      return { times, channels };
    };
  };
}
