import * as fc from 'fast-check';
import { ManualClock } from '@dev/fakes/ManualClock';
import { ReadingQueue } from './ReadingQueue';

const BOOT_SECONDS = 86_400;

function createQueue(kind, rateHz) {
  const clock = new ManualClock();
  const queue = new ReadingQueue(clock, { kind, rateHz });
  const push = (seconds, value = 0) =>
    queue.push({ timestamp: BOOT_SECONDS + seconds, values: [value] });
  return { clock, queue, push };
}

describe('a continuous sensor', () => {
  it('delivers the lower of rateHz and the hardware rate', () => {
    const rates = fc.integer({ min: 1, max: 500 });
    fc.assert(
      fc.property(rates, rates, (rateHz, hardwareRateHz) => {
        const { queue, push } = createQueue('pressure', rateHz);
        for (let i = 0; i < 10 * hardwareRateHz; i++) push(i / hardwareRateHz);

        const expected = 10 * Math.min(rateHz, hardwareRateHz);
        expect(Math.abs(queue.takeBatch().times.length - expected)).toBeLessThanOrEqual(2);
      }),
      { numRuns: 30 },
    );
  });

  it('keeps every reading of hardware that jitters around rateHz', () => {
    const { queue, push } = createQueue('pressure', 100);
    for (let i = 0; i < 100; i++) push(i / 100 + (i % 2) * 0.002, i);

    expect(queue.takeBatch().channels.value).toEqual([...Array(100).keys()]);
  });

  it('averages out an oscillation above rateHz instead of aliasing it', () => {
    const { queue, push } = createQueue('pressure', 16);
    for (let i = 0; i < 512; i++) push(i / 512, i % 2 ? 1 : -1);

    const [, ...means] = queue.takeBatch().channels.value;
    expect(means).toEqual(Array(16).fill(0));
  });

  it('stamps a mean with the mean time, so that a ramp keeps its slope', () => {
    const { queue, push } = createQueue('pressure', 30);
    for (let i = 0; i < 100; i++) push(i / 104, (3 * i) / 104);

    const { times, channels } = queue.takeBatch();
    times.forEach((time, i) => expect(channels.value[i]).toBeCloseTo(3 * (time - times[0]), 8));
  });

  it('sorts readings that arrive out of order', () => {
    const { queue, push } = createQueue('pressure', 100);
    [1, 3, 2].forEach((index) => push(index / 100, index));

    expect(queue.takeBatch().channels.value).toEqual([1, 2, 3]);
  });

  it('drops a reading that repeats one of the previous batch', () => {
    const { queue, push } = createQueue('pressure', 100);
    push(0.01, 1);
    queue.takeBatch();
    push(0.01, 1);
    push(0.03, 2);

    expect(queue.takeBatch().channels.value).toEqual([2]);
  });
});

describe('timestamps', () => {
  it('keep their spacing when blocked events arrive together', () => {
    const { clock, queue, push } = createQueue('pressure', 4);
    [0, 0.25, 0.5].forEach((seconds) => push(seconds));

    const nowSeconds = clock.getSeconds();
    expect(queue.takeBatch().times).toEqual([nowSeconds - 0.5, nowSeconds - 0.25, nowSeconds]);
  });

  it('are not affected by a varying latency', async () => {
    const { clock, queue, push } = createQueue('pressure', 1);
    push(0);
    const [firstTime] = queue.takeBatch().times;
    await clock.advance(1.3);
    push(1);

    expect(queue.takeBatch().times).toEqual([firstTime + 1]);
  });

  it('recover from an initial state that carries an old timestamp', async () => {
    const { clock, queue, push } = createQueue('proximity', 20);
    push(-600);
    queue.takeBatch();
    await clock.advance(2);
    push(2);

    expect(queue.takeBatch().times).toEqual([clock.getSeconds()]);
  });
});

describe('a sensor that reports only changes', () => {
  it('delivers its initial state at once', () => {
    const { queue, push } = createQueue('proximity', 1);
    push(0, 5);

    expect(queue.takeBatch().channels.value).toEqual([5]);
  });

  it('delivers the last change of an interval, although nothing follows it', async () => {
    const { clock, queue, push } = createQueue('light', 1);
    [300, 200, 100].forEach((value, index) => push(index / 10, value));
    queue.takeBatch();
    await clock.advance(1);

    expect(queue.takeBatch().channels.value).toEqual([100]);
  });

  it('delivers no more than rateHz', () => {
    const { queue, push } = createQueue('light', 4);
    for (let i = 0; i < 640; i++) push(i / 64, i);

    expect(queue.takeBatch().times).toHaveLength(40);
  });
});
