import { Series } from '../../buffers/Series';
import type { OperationDescriptor, SampleProcessor } from '../types';
import { checkWindowLength, MAX_WINDOW_SECONDS } from './checkWindowLength';

/** A time step within this fraction of the last one reuses its coefficients. */
const TIME_STEP_TOLERANCE = 1e-4;

export const filter: OperationDescriptor = {
  id: 'filter',
  name: 'Filter',
  group: 'Over time',
  help: 'Smooths a noisy signal, or removes its slow drift.',
  details:
    '`lowPass` and `highPass` are second-order Butterworth filters with a gain of 1/√2 at ' +
    '`cutoffHz`, solved over the real time steps. `movingAverage` is the mean of the last ' +
    '`windowSeconds`. There is one result per sample. A NaN gives NaN and does not affect later ' +
    'results. The filter starts again after a pause.',
  inputs: [{ name: 'Values', kinds: ['stream'] }],
  outputs: [{ name: 'Filtered values', unit: '{0}' }],
  parameters: [
    {
      key: 'type',
      name: 'Type',
      help: 'Low-pass and moving average smooth. High-pass removes slow changes.',
      type: 'choice',
      defaultValue: 'lowPass',
      choices: [
        { value: 'lowPass', name: 'Low-pass' },
        { value: 'highPass', name: 'High-pass' },
        { value: 'movingAverage', name: 'Moving average' },
      ],
    },
    {
      key: 'cutoffHz',
      name: 'Cut-off frequency',
      help: 'For low-pass and high-pass: the border between slow and fast changes.',
      type: 'number',
      defaultValue: 1,
      min: 0.001,
      max: 20_000,
      unit: 'Hz',
    },
    {
      key: 'windowSeconds',
      name: 'Window',
      help: 'For the moving average: how many of the last seconds to average.',
      type: 'number',
      defaultValue: 1,
      min: 0.0001,
      max: MAX_WINDOW_SECONDS,
      unit: 's',
    },
  ],
  plan({ operands, params }) {
    const type = params.getString('type');
    if (type !== 'movingAverage') {
      const cutoffHz = params.getNumber('cutoffHz');
      return {
        mode: 'sample',
        outputCount: 1,
        createProcessor: () => createButterworthFilter(cutoffHz, type === 'highPass'),
      };
    }
    const windowSeconds = params.getNumber('windowSeconds');
    return (
      checkWindowLength(operands[0], windowSeconds) ?? {
        mode: 'sample',
        outputCount: 1,
        createProcessor: () => createMovingAverage(windowSeconds),
      }
    );
  },
};

/**
 * Solves y'' + 2σy' + 2σ²y = 2σ²x exactly for an input x that is linear between samples, which is
 * stable for any time step. y is the low-pass output, and y''/2σ² the high-pass output.
 */
function createButterworthFilter(cutoffHz: number, isHighPass: boolean): SampleProcessor {
  const sigma = Math.SQRT2 * Math.PI * cutoffHz;
  let previousTime = NaN;
  let previousValue = NaN;
  let lowPass = 0;
  /** y'/σ */
  let slope = 0;
  /** σΔt, and the two coefficients that follow from it. */
  let phase = NaN;
  let dampedCosine = 0;
  let dampedSine = 0;
  return {
    process({ times, columns: [values] }, [result]) {
      for (let i = 0, count = times.length; i < count; i++) {
        const value = values[i];
        if (value !== value) {
          result[i] = NaN;
          continue;
        }
        if (previousValue !== previousValue) {
          lowPass = value;
          slope = 0;
        } else {
          const newPhase = sigma * (times[i] - previousTime);
          const change = newPhase / phase - 1;
          if (!(change < TIME_STEP_TOLERANCE && change > -TIME_STEP_TOLERANCE)) {
            phase = newPhase;
            dampedCosine = Math.exp(-phase) * Math.cos(phase);
            dampedSine = Math.exp(-phase) * Math.sin(phase);
          }
          // The steady response to a ramp trails it by `lag`; the rest is a damped oscillation.
          const lag = (value - previousValue) / phase;
          const offset = lowPass - previousValue + lag;
          const offsetSlope = slope - lag;
          lowPass = value - lag + offset * dampedCosine + (offset + offsetSlope) * dampedSine;
          slope = lag + offsetSlope * dampedCosine - (2 * offset + offsetSlope) * dampedSine;
        }
        previousTime = times[i];
        previousValue = value;
        result[i] = isHighPass ? value - lowPass - slope : lowPass;
      }
    },
    startSegment() {
      previousValue = NaN;
    },
  };
}

function createMovingAverage(windowSeconds: number): SampleProcessor {
  const heldTimes = new Series();
  const heldValues = new Series();
  let sum = 0;
  let validCount = 0;
  return {
    process(block, [result]) {
      const { startIndex } = heldTimes;
      const heldCount = heldTimes.endIndex - startIndex;
      heldTimes.append(block.times);
      heldValues.append(block.columns[0]);
      const times = heldTimes.getRange(startIndex, heldTimes.endIndex);
      const values = heldValues.getRange(startIndex, heldValues.endIndex);

      let oldestIndex = 0;
      for (let i = heldCount, count = times.length; i < count; i++) {
        const expiryTime = times[i] - windowSeconds;
        while (times[oldestIndex] <= expiryTime) {
          const expiredValue = values[oldestIndex++];
          if (expiredValue !== expiredValue) continue;
          sum -= expiredValue;
          validCount--;
        }
        const value = values[i];
        if (value === value) {
          sum += value;
          validCount++;
        }
        result[i - heldCount] = value === value ? sum / validCount : NaN;
      }
      heldTimes.release(startIndex + oldestIndex);
      heldValues.release(startIndex + oldestIndex);
    },
    startSegment() {
      heldTimes.reset();
      heldValues.reset();
      sum = validCount = 0;
    },
  };
}
