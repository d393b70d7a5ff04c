import { Simulator } from '@dev/simulation/Simulator';
import { getValues, parseExperiment } from '@test/engineHelpers';
import { TICK_SECONDS } from './Acquisition';
import { RunSession } from './RunSession';

const RATE_HZ = 100;
const RUN_SECONDS = 20;
const EXPERIMENT = parseExperiment({
  inputs: [{ id: 'input', kind: 'accelerometer', rateHz: RATE_HZ, outputs: { t: 'time' } }],
  buffers: [{ id: 'time' }, { id: 'factor', initialValue: 2 }, { id: 'product' }],
  steps: [{ id: 'step', op: 'multiply', inputs: ['time', 'factor'], outputs: ['product'] }],
});

/** One thread: work delays the timers, and a late interval fires once, as in React Native. */
class BusyClock {
  seconds = 0;
  timers = new Set();
  getSeconds = () => this.seconds;
  getDate = () => new Date(0);
  setTimeout = (callback, delaySeconds) => this.addTimer({ callback }, delaySeconds);
  setInterval = (callback, period) => this.addTimer({ callback, period }, period);

  addTimer(timer, delaySeconds) {
    this.timers.add(Object.assign(timer, { dueSeconds: this.seconds + delaySeconds }));
    return () => this.timers.delete(timer);
  }

  async runUntil(isDone) {
    while (!isDone()) {
      const [timer] = [...this.timers].sort((a, b) => a.dueSeconds - b.dueSeconds);
      this.seconds = Math.max(this.seconds, timer.dueSeconds);
      if (timer.period) timer.dueSeconds = this.seconds + timer.period;
      else this.timers.delete(timer);
      timer.callback();
      await new Promise((resolve) => process.nextTick(resolve));
    }
  }
}

/** Records on a phone that needs the given time for each analysed sample and each display update. */
async function recordSlowly({ secondsPerSample = 0, secondsPerUpdate = 0 }) {
  const clock = new BusyClock();
  const session = new RunSession(EXPERIMENT, new Simulator(clock));
  const { run } = session;
  const analyzeSlice = run.analyzeSlice.bind(run);
  run.analyzeSlice = () => {
    const startLength = run.buffers.get('product').length;
    const isPending = analyzeSlice();
    clock.seconds += secondsPerSample * (run.buffers.get('product').length - startLength);
    return isPending;
  };
  await session.play();
  const updateTimes = [];
  session.subscribe(() => {
    updateTimes.push(clock.seconds);
    clock.seconds += secondsPerUpdate;
  });
  await clock.runUntil(() => clock.seconds >= RUN_SECONDS);
  return { clock, session, updateTimes };
}

describe.each([
  ['analysis', { secondsPerSample: 1.5 / RATE_HZ }],
  ['drawing', { secondsPerUpdate: 5 * TICK_SECONDS }],
])('on a phone that is too slow for the %s', (_, costs) => {
  it('records and analyses every sample', async () => {
    const { clock, session } = await recordSlowly(costs);
    session.pause();
    await clock.runUntil(() => !session.isAnalyzing);

    const times = getValues(session.run, 'time');
    expect(times[times.length - 1]).toBeGreaterThan(RUN_SECONDS - 2);
    expect(times.length).toBeCloseTo(times[times.length - 1] * RATE_HZ, -0.5);
    expect(getValues(session.run, 'product')).toEqual(times.map((time) => 2 * time));
  });

  it('skips most display updates', async () => {
    const { updateTimes } = await recordSlowly(costs);

    expect(updateTimes.length).toBeLessThan(RUN_SECONDS / TICK_SECONDS / 4);
  });

  it('keeps updating the display until the end', async () => {
    const { updateTimes } = await recordSlowly(costs);

    expect(Math.max(...updateTimes)).toBeGreaterThan(RUN_SECONDS - 2);
  });
});

it('shows no partial result while a control change is recomputed', async () => {
  const { clock, session } = await recordSlowly({ secondsPerSample: 0.002 });
  session.pause();
  const shownLengths = [];
  session.subscribe(() => shownLengths.push(getValues(session.run, 'product').length));

  session.setParameter('factor', 3);
  await clock.runUntil(() => !session.isAnalyzing);

  expect(shownLengths).toEqual([getValues(session.run, 'time').length]);
});

it('defers a button press until a control change is recomputed', async () => {
  const { clock, session } = await recordSlowly({ secondsPerSample: 0.002 });
  session.pause();
  session.setParameter('factor', 3);
  const pressSeconds = clock.seconds;

  session.pressButton(['factor']);
  expect(clock.seconds).toBe(pressSeconds);

  await clock.runUntil(() => getValues(session.run, 'factor')[0] === 4);
  expect(clock.seconds).toBeGreaterThan(pressSeconds);
});
