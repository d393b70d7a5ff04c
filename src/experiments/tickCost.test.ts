import { Series } from '@/core/buffers/Series';
import { runScene } from '@dev/simulation/runScene';
import { findBuiltInExperiment } from '.';

/** Counts the values that the engine hands to its steps during ten seconds of a run. */
async function countReadValues(experimentId, startSeconds) {
  const { session, clock } = await runScene(findBuiltInExperiment(experimentId), {
    durationSeconds: 0.1,
  });
  await session.play();
  await clock.advance(startSeconds);
  const getRange = jest.spyOn(Series.prototype, 'getRange');
  const get = jest.spyOn(Series.prototype, 'get');
  // Growing a series copies it, which happens ever more rarely and is no work of the steps.
  const reserve = Series.prototype.reserve;
  let copiedCount = 0;
  jest.spyOn(Series.prototype, 'reserve').mockImplementation(function (count) {
    const { storage } = this;
    reserve.call(this, count);
    if (this.storage !== storage) copiedCount += this.endIndex - this.startIndex;
  });
  await clock.advance(10);
  const rangeLength = getRange.mock.results.reduce((sum, { value }) => sum + value.length, 0);
  const readCount = rangeLength - copiedCount + get.mock.calls.length;
  jest.restoreAllMocks();
  return readCount;
}

it.each(['pendulum', 'elevator', 'centripetal', 'acceleration-spectrum', 'motion-stopwatch'])(
  '%s reads no more values per tick after five minutes than after 30 seconds',
  async (experimentId) => {
    const earlyCount = await countReadValues(experimentId, 30);

    expect(await countReadValues(experimentId, 300)).toBeLessThan(1.1 * earlyCount);
  },
);
