import { getBuffer } from '@/core/buffers/RunData';
import { getMedian } from '@/core/common/numbers';
import { getReadout } from '@/core/display/readouts';
import { Engine } from '@/core/engine/Engine';
import { measureToneErrors } from '@dev/simulation/measureToneErrors';
import { Random } from '@dev/simulation/Random';
import { runScene } from '@dev/simulation/runScene';
import { SOURCE_SPEED } from '@dev/simulation/scenes/sound/passingSource';
import {
  createTone,
  MELODY_FREQUENCIES_HZ,
  NOTE_SECONDS,
  SUNG_FREQUENCIES_HZ,
} from '@dev/simulation/scenes/sound/tones';
import { correctParameter, createRoomScene, getStatusText, NOISE_SCENE } from '@test/sceneHelpers';
import { audioSpectrum } from './audioSpectrum';
import { doppler } from './doppler';
import { microphone } from './microphone';
import { pitch } from './pitch';
import { soundLevel } from './soundLevel';
import { toneGenerator } from './toneGenerator';

const findElement = ({ session }, predicate) =>
  session.run.experiment.views[0].elements.find(predicate);

/** Returns the result from the middle of each of the scale's five notes. */
const sampleNotes = (values) =>
  [0, 1, 2, 3, 4].map((note) => values[Math.round((note + 0.5) * NOTE_SECONDS * 10)]);

describe('microphone', () => {
  it('shows the amplitude and the waveform of a tone', async () => {
    const scene = createRoomScene([createTone(500, [0.4])], 0.001);
    const run = await runScene(microphone, { durationSeconds: 0.5, scene });
    // The trace starts at half height, which is 30° into the sine.
    const expected = run
      .getValues('waveformSeconds')
      .map((t) => expect.closeTo(0.4 * Math.sin(2 * Math.PI * 500 * t + Math.PI / 6), 1));

    expect(run.getLastValue('peakAmplitude')).toBeCloseTo(0.4, 2);
    expect(run.getValues('waveformMilliseconds').at(-1)).toBeCloseTo(20, 1);
    expect(run.getValues('waveform')).toEqual(expected);
  });
});

describe('audio-spectrum', () => {
  it('follows the notes of a scale', async () => {
    const run = await runScene(audioSpectrum, { durationSeconds: 7.2 });
    const expected = MELODY_FREQUENCIES_HZ.map((frequencyHz) => expect.closeTo(frequencyHz, 1));
    expect(sampleNotes(run.getValues('peakFrequencyHz'))).toEqual(expected);
  });

  it('shows no peak frequency for noise', async () => {
    const run = await runScene(audioSpectrum, { durationSeconds: 3, scene: NOISE_SCENE });
    expect(run.getValues('peakFrequencyHz').filter(Number.isFinite)).toEqual([]);
  });

  it('shows no peak frequency for the low rumble of a room', async () => {
    const random = new Random(5);
    let pressure = 0;
    // White noise through a first-order low-pass at about 50 Hz.
    const getRumble = () => (pressure += 0.0065 * (random.getGaussian(0.1) - pressure));
    const scene = createRoomScene([getRumble], 0.0001);
    const run = await runScene(audioSpectrum, { durationSeconds: 3, scene });
    expect(run.getValues('peakFrequencyHz').filter(Number.isFinite)).toEqual([]);
  });

  it('finds a 50 Hz hum', async () => {
    const scene = createRoomScene([createTone(50, [0.02, 0.01, 0.01])]);
    const run = await runScene(audioSpectrum, { durationSeconds: 0.5, scene });
    expect(run.getLastValue('peakFrequencyHz')).toBeCloseTo(50, 0);
  });

  it.each([44_100, 48_000])(
    'has a median error of at most 0.12 Hz at 2048 samples, 20 dB SNR and %d Hz',
    (sampleRateHz) => {
      const errors = measureToneErrors(sampleRateHz).fft;
      expect(getMedian(errors)).toBeLessThanOrEqual(0.12);
    },
  );

  it('holds no more audio and spectra after 40 s than after 20 s', () => {
    const engine = new Engine(audioSpectrum);
    const byteCount = recordAndCountBytes(engine, 20, 48_000);
    expect(recordAndCountBytes(engine, 20, 48_000)).toBeLessThan(1.1 * byteCount);
  });

  it('holds no more results after two hours than after one', () => {
    // The results arrive 10 times a second at any sample rate, so a low rate keeps this quick.
    const steps = audioSpectrum.steps.map((step) =>
      step.op === 'fft' ? { ...step, params: { sampleCount: 4 } } : step,
    );
    const engine = new Engine({ ...audioSpectrum, steps });
    const byteCount = recordAndCountBytes(engine, 3600, 10);
    expect(recordAndCountBytes(engine, 3600, 10)).toBeLessThan(1.3 * byteCount);
  });
});

function recordAndCountBytes(engine, durationSeconds, rateHz) {
  for (let second = 0; second < durationSeconds; second++) {
    const start = engine.durationSeconds;
    const times = new Float64Array(rateHz).map((_, index) => start + (index + 1) / rateHz);
    engine.appendSamples('input1', { times, channels: { value: times.map(Math.sin) } });
    engine.analyze();
  }
  return countHeldBytes(engine);
}

/** Sums the typed arrays that can be reached from `root`. */
function countHeldBytes(root) {
  const objects = new Set([root]);
  let byteCount = 0;
  for (const object of objects) {
    if (ArrayBuffer.isView(object)) objects.add(object.buffer);
    else if ('byteLength' in object) byteCount += object.byteLength;
    else {
      const children = Symbol.iterator in object ? [...object] : Object.values(object);
      for (const child of children) if (child && typeof child === 'object') objects.add(child);
    }
  }
  return byteCount;
}

describe('pitch', () => {
  it('follows a scale whose fundamental is 30 dB below its second harmonic', async () => {
    const run = await runScene(pitch, { durationSeconds: 7.2 });
    const expectedCents = [0, -15, 9, -3, 21].map((cents) => expect.closeTo(cents, 0));
    const expectedHz = SUNG_FREQUENCIES_HZ.map((frequencyHz) => expect.closeTo(frequencyHz, 1));
    expect(sampleNotes(run.getValues('pitchFrequencyHz'))).toEqual(expectedHz);
    expect(sampleNotes(run.getValues('tuningCents'))).toEqual(expectedCents);
  });

  it('says so when there is no note', async () => {
    const run = await runScene(pitch, { durationSeconds: 0.5, scene: NOISE_SCENE });
    expect(getStatusText(run)).toBe('No clear note');
  });
});

describe('sound-level', () => {
  it('gives the maximum and the power average of a swelling hum', async () => {
    const run = await runScene(soundLevel, { durationSeconds: 6.2 });
    const meanPower = 0.1 ** 2 * (0.55 ** 2 + 0.45 ** 2 / 2);
    expect(run.getLastValue('maxDecibels')).toBeCloseTo(-20, 1);
    expect(run.getLastValue('averageDecibels')).toBeCloseTo(10 * Math.log10(meanPower), 0.5);
  });

  it('applies an offset that is set after the measurement', async () => {
    const run = await runScene(soundLevel, { durationSeconds: 3.5 });
    await correctParameter(run, 'offsetDecibels', 100);
    expect(run.getLastValue('maxDecibels')).toBeCloseTo(80, 1);
  });

  it('applies an offset to the maximum and the average after the history has rolled over', async () => {
    const buffers = soundLevel.buffers.map((buffer) => ({ ...buffer, maxLength: 3 }));
    const scene = createRoomScene([createTone(300, [0.1])]);
    const options = { durationSeconds: 1, scene, parameters: { offsetDecibels: 120 } };
    const run = await runScene({ ...soundLevel, buffers }, options);
    await correctParameter(run, 'offsetDecibels', 100);
    await run.session.play();
    await run.clock.advance(0.5);
    const actual = ['maxDecibels', 'averageDecibels'].map(run.getLastValue);
    expect(actual).toEqual([expect.closeTo(80, 1), expect.closeTo(80, 1)]);
  });

  it('reports clipping', async () => {
    const scene = createRoomScene([createTone(300, [2])]);
    const run = await runScene(soundLevel, { durationSeconds: 0.5, scene });
    expect(getStatusText(run)).toBe('Too loud');
  });
});

describe('doppler', () => {
  it('gives the speed of a passing source, before and after it passes', async () => {
    const speeds = (await runScene(doppler, { durationSeconds: 8 })).getValues('speed');
    expect([speeds[3], speeds.at(-1)]).toEqual(
      [SOURCE_SPEED, -SOURCE_SPEED].map((speed) => expect.closeTo(speed, 0.7)),
    );
  });

  it('gives no speed for another tone until the frequency at rest is corrected', async () => {
    const scene = createRoomScene([createTone(3030, [0.1])]);
    const run = await runScene(doppler, { durationSeconds: 0.5, scene });
    expect(getStatusText(run)).toBe('Different tone');

    await correctParameter(run, 'restFrequencyHz', 3000);
    expect(run.getLastValue('speed')).toBeCloseTo(343 * (1 - 3000 / 3030), 2);
  });
});

describe('tone-generator', () => {
  it('plays the frequency, volume and waveform of its controls', async () => {
    const parameters = { frequencyHz: 250, volumePercent: 40, waveform: 1 };
    const { session } = await runScene(toneGenerator, { durationSeconds: 0.3, parameters });
    const { x, y } = getBuffer(session.run, 'playedWave').getLastFrame();
    expect(x[1] * x.length).toBeCloseTo(1 / 250, 9);
    expect(new Set(y)).toEqual(new Set([0.4, -0.4]));
  });

  it('names the note', async () => {
    const run = await runScene(toneGenerator, { durationSeconds: 0.1 });
    const element = findElement(run, ({ valueFormat }) => valueFormat === 'note');
    expect(getReadout(element, run.session.run).value).toBe('A4');
  });
});
