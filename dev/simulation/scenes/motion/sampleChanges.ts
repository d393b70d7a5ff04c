import { sampleSensor } from '../../sampleSensor';
import type { SignalFactory } from '../../Scene';

/** Samples like an on-change sensor: the initial state, then each change of the rounded value. */
export function sampleChanges(
  getTrueValue: (seconds: number) => number,
  { resolution }: { resolution: number },
): SignalFactory {
  const createSignal = sampleSensor(
    (seconds) => ({ value: Math.round(getTrueValue(seconds) / resolution) * resolution }),
    { noise: 0, maxRateHz: 50 },
  );
  return (context) => {
    const generateSamples = createSignal(context);
    let lastValue = NaN;
    return (endSeconds) => {
      const batch = generateSamples(endSeconds);
      const times: number[] = [];
      const values: number[] = [];
      Array.from(batch.channels.value ?? []).forEach((value, index) => {
        if (value === lastValue) return;
        times.push(batch.times[index]);
        values.push(value);
        lastValue = value;
      });
      return { times, channels: { value: values } };
    };
  };
}
