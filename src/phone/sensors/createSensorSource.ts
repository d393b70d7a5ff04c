import { Platform } from 'react-native';
import type { Clock } from '@/core/common/Clock';
import type { InputSource } from '@/core/session/ports';
import type { Reading } from './Reading';
import { ReadingQueue } from './ReadingQueue';

const DELIVERY_INTERVAL_SECONDS = 0.05;
/** Core Motion's highest rate. */
const IOS_INTERVAL_MILLISECONDS = 10;
/** Android samples at its highest rate and drops each event within the interval of the last one. */
const ANDROID_INTERVAL_MILLISECONDS = -1;

/** The part of expo-sensors' `DeviceSensor` that a source needs. */
interface NativeSensor<Measurement> {
  isAvailableAsync(): Promise<boolean>;
  addListener(listener: (measurement: Measurement) => void): { remove(): void };
  setUpdateInterval?(intervalMilliseconds: number): void;
}

/**
 * The hardware always runs at its highest rate, so inputs with different `rateHz` can share it.
 * `toReading` returns `null` for an event without a measurement.
 */
export function createSensorSource<Measurement>(
  clock: Clock,
  sensor: NativeSensor<Measurement>,
  toReading: (measurement: Measurement) => Reading | null,
): InputSource {
  return {
    isAvailable: () => sensor.isAvailableAsync(),
    async start(input, context) {
      const queue = new ReadingQueue(clock, input);
      sensor.setUpdateInterval?.(
        Platform.OS === 'ios' ? IOS_INTERVAL_MILLISECONDS : ANDROID_INTERVAL_MILLISECONDS,
      );
      const subscription = sensor.addListener((measurement) => {
        const reading = toReading(measurement);
        if (reading) queue.push(reading);
      });
      const deliverBatch = (): void => context.deliver(queue.takeBatch());
      const cancelTimer = clock.setInterval(deliverBatch, DELIVERY_INTERVAL_SECONDS);
      return () => {
        cancelTimer();
        subscription.remove();
      };
    },
  };
}
