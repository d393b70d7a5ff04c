import { parseExperiment } from '@test/engineHelpers';
import { getSecondsUntilFull, parseDelay, parseDuration } from './timedRunRules';

const createExperiment = (kind, rateHz, maxLength = 0) =>
  parseExperiment({
    inputs: [{ id: 'input', kind, rateHz, outputs: { t: 'time' } }],
    buffers: [{ id: 'time', maxLength }],
  });

it.each([
  ['0', 0],
  ['', 0],
  [' 2,5 ', 2.5],
  ['60', 60],
])('accepts the delay "%s"', (text, seconds) => {
  expect(parseDelay(text)).toEqual({ seconds, error: null });
});

it.each(['-1', '60.1', 'soon', '1,2,3'])('rejects the delay "%s"', (text) => {
  expect(parseDelay(text).error).toBe('Enter 0 to 60 seconds.');
});

it.each(['0', '1', '3600'])('accepts the duration "%s"', (text) => {
  expect(parseDuration(text)).toEqual({ seconds: Number(text), error: null });
});

it.each(['0.5', '3601', '-5', 'Infinity'])('rejects the duration "%s"', (text) => {
  expect(parseDuration(text).error).toBe('Enter 1 to 3600 seconds, or 0 for no limit.');
});

it('fills 1,000,000 values in 2500 s at 400 Hz', () => {
  expect(getSecondsUntilFull(createExperiment('accelerometer', 400))).toBe(2500);
});

it('never fills a rolling buffer', () => {
  expect(getSecondsUntilFull(createExperiment('microphone', 0, 4096))).toBe(Infinity);
});
