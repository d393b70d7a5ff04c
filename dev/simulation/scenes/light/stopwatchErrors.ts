import { getBuffer } from '@/core/buffers/RunData';
import { Engine } from '@/core/engine/Engine';
import { brightnessStopwatch } from '@/experiments/light/brightnessStopwatch';
import { FakeSpeaker } from '../../../fakes/FakeSpeaker';
import { ManualClock } from '../../../fakes/ManualClock';
import { Random } from '../../Random';
import { DIM_ROOM, drawLamp } from './pictures';
import { sampleCamera } from './sampleCamera';

const TRIAL_SECONDS = 1.5;

/** The absolute errors of one shadow's duration, in seconds. */
interface StopwatchErrors {
  firstFrameError: number;
  builtInError: number;
}

/** Times one shadow of random start and duration, at a random threshold and full exposure. */
export function measureStopwatchErrors(seed: number): StopwatchErrors {
  const random = new Random(seed);
  const startSeconds = random.getUniform(0.2, 0.4);
  const shadowSeconds = random.getUniform(0.3, 0.8);
  const thresholdLevel = random.getUniform(0.25, 0.6);
  const getWeight = (t: number): number =>
    t >= startSeconds && t < startSeconds + shadowSeconds ? 0 : 1;
  const createSignal = sampleCamera([DIM_ROOM, { getColor: drawLamp, getWeight }], 'rgba');

  const engine = new Engine(brightnessStopwatch);
  engine.setParameter('thresholdLevel', thresholdLevel);
  for (const input of brightnessStopwatch.inputs) {
    const generateSamples = createSignal({
      input,
      random: new Random(~seed),
      getOperandValue: (operand) => getBuffer(engine, operand).getLastValue(),
      speaker: new FakeSpeaker(new ManualClock()),
    });
    engine.appendSamples(input.id, generateSamples(TRIAL_SECONDS));
  }
  engine.endSegment();
  engine.analyze();

  const times = getBuffer(engine, 'time').getValues();
  const isDark = [...getBuffer(engine, 'luma').getValues()].map((luma) => luma < thresholdLevel);
  const firstFrameSeconds = times[isDark.lastIndexOf(true) + 1] - times[isDark.indexOf(true)];
  return {
    firstFrameError: Math.abs(firstFrameSeconds - shadowSeconds),
    builtInError: Math.abs(getBuffer(engine, 'intervalSeconds').getLastValue() - shadowSeconds),
  };
}
