import { audioOutputSchema } from '../experiment/audioOutputSchema';
import { createPlayedPeriod, resolvePlayback } from './playback';

const resolveSettings = (settings) =>
  resolvePlayback(audioOutputSchema.parse(settings), { getOperandValue: Number }, 48_000);

it('limits the volume to 1 and the frequency to half the sample rate', () => {
  expect(resolveSettings({ kind: 'tone', volume: '50', frequency: '99999' })).toMatchObject({
    volume: 1,
    frequencyHz: 24_000,
  });
});

it('is silent when the volume has no value', () => {
  expect(resolveSettings({ kind: 'tone', volume: 'unset' }).volume).toBe(0);
});

it.each([
  ['sine', 0, [Math.SQRT1_2, Math.SQRT1_2, -Math.SQRT1_2]],
  ['square', 1, [1, 1, -1]],
  ['triangle', 2, [0.5, 0.5, -0.5]],
  ['sawtooth', 3, [0.25, 0.75, -0.75]],
])('shapes a %s at 1/8, 3/8 and 5/8 of its period', (_, index, expected) => {
  const { y } = createPlayedPeriod(
    resolveSettings({ kind: 'tone', volume: '1', waveform: `${index}` }),
  );
  const actual = [1, 3, 5].map((eighths) => y[(eighths * y.length) / 8]);
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value)));
});

it('gives a chirp as many cycles as its mean frequency implies', () => {
  const { y } = createPlayedPeriod(
    resolveSettings({ kind: 'chirp', frequency: '3000', endFrequency: '9000' }),
  );
  const cycleCount = y.filter((value, index) => value > 0 && y[index - 1] <= 0).length;
  expect(cycleCount).toBe((6000 * y.length) / 48_000);
});
