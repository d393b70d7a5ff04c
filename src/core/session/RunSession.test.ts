import { ManualClock } from '@dev/fakes/ManualClock';
import { Simulator } from '@dev/simulation/Simulator';
import { getValues, parseExperiment } from '@test/engineHelpers';
import { HAPTIC_SETTLE_SECONDS, RunSession } from './RunSession';

function createSession(kind = 'accelerometer') {
  const clock = new ManualClock();
  const simulator = new Simulator(clock);
  const experiment = parseExperiment({
    inputs: [{ id: 'input', kind, outputs: { t: 'time' } }],
    buffers: [{ id: 'time' }],
  });
  return { clock, simulator, session: new RunSession(experiment, simulator) };
}

async function recordRun(seconds, kind) {
  const phone = createSession(kind);
  await phone.session.play();
  await phone.clock.advance(HAPTIC_SETTLE_SECONDS + seconds);
  return phone;
}

/** Replaces a sensor with one that delivers a single sample while it starts. */
function deliverAtStart({ simulator, clock }, kind) {
  simulator.inputs[kind].start = async (_, context) => {
    context.deliver({ times: [clock.getSeconds()], channels: {} });
    return () => {};
  };
}

it('discards samples from before the end of the haptic tap', async () => {
  const phone = createSession();
  deliverAtStart(phone, 'accelerometer');
  await phone.session.play();
  await phone.clock.advance(1);

  expect(getValues(phone.session.run, 'time')).toEqual([]);
});

it('records the start-up state of a sparse input at time 0', async () => {
  const phone = createSession('proximity');
  deliverAtStart(phone, 'proximity');
  await phone.session.play();
  await phone.clock.advance(10);

  expect(getValues(phone.session.run, 'time')).toEqual([expect.closeTo(0, 5)]);
});

it('lets a sparse input stay silent', async () => {
  const phone = createSession('proximity');
  deliverAtStart(phone, 'proximity');
  await phone.session.play();
  await phone.clock.advance(60);

  expect(phone.session.state.status).toBe('running');
});

it('pauses and keeps the samples when a continuous input stalls', async () => {
  const { clock, simulator, session } = await recordRun(1);
  const expected = getValues(session.run, 'time');
  simulator.silentKinds.add('accelerometer');
  await clock.advance(10);

  expect(session.state).toEqual({
    status: 'paused',
    problem: { type: 'silent', source: 'accelerometer' },
  });
  expect(getValues(session.run, 'time')).toEqual(expected);
});

it('pauses when an input fails', async () => {
  const { simulator, session } = await recordRun(1);
  simulator.failActiveInputs('interrupted');

  expect(session.state).toMatchObject({ status: 'paused', problem: { type: 'interrupted' } });
});

it('stays idle when a sensor cannot start', async () => {
  const { simulator, session } = createSession();
  simulator.inputs.accelerometer.start = () => Promise.reject(new Error('busy'));
  await session.play();

  expect(session.state).toMatchObject({ status: 'idle', problem: { type: 'failed' } });
});

it('ends the data of a timed run exactly at the duration', async () => {
  const { clock, session } = createSession();
  session.setTimedRun({ delaySeconds: 0, durationSeconds: 2 });
  await session.play();
  await clock.advance(5);

  expect([session.state.status, session.run.durationSeconds]).toEqual(['finished', 2]);
  expect(getValues(session.run, 'time')).toHaveLength(200);
});

it('plays the last beep a second before recording starts', async () => {
  const { clock, simulator, session } = createSession();
  const startSeconds = clock.getSeconds();
  session.setTimedRun({ delaySeconds: 5, durationSeconds: 0 });
  await session.play();
  await clock.advance(6);

  expect(simulator.audioOutput.beepTimes.map((time) => time - startSeconds)).toEqual([2, 3, 4]);
});

it('asks for permission before the countdown', async () => {
  const { simulator, session } = createSession('microphone');
  simulator.deniedPermissions.add('microphone');
  session.setTimedRun({ delaySeconds: 5, durationSeconds: 0 });
  await session.play();

  expect(session.state).toEqual({
    status: 'idle',
    problem: { type: 'permissionDenied', permission: 'microphone' },
  });
});

it('checks a denied permission again on return to the app', async () => {
  const { clock, simulator, session } = createSession('microphone');
  simulator.deniedPermissions.add('microphone');
  await session.play();
  simulator.deniedPermissions.clear();
  simulator.appState.setInBackground(false);
  await clock.advance(0);

  expect(session.state.problem).toBeNull();
});

it('releases a sensor that finishes starting after Pause', async () => {
  const { simulator, session } = createSession();
  const stop = jest.fn();
  simulator.inputs.accelerometer.start = async () => {
    session.pause();
    return stop;
  };
  await session.play();

  expect(stop).toHaveBeenCalledTimes(1);
});

it('starts the sensor once when Play is pressed twice', async () => {
  const { simulator, session } = createSession();
  await Promise.all([session.play(), session.play()]);

  expect(simulator.activeInputs.size).toBe(1);
});

it('notifies views ten times a second', async () => {
  const { clock, session } = await recordRun(1);
  const listener = jest.fn();
  session.subscribe(listener);
  await clock.advance(2);

  expect(listener).toHaveBeenCalledTimes(20);
});

it('does no work while paused', async () => {
  const { clock, simulator, session } = await recordRun(1);
  session.pause();

  expect([clock.timerCount, simulator.activeInputs.size]).toEqual([0, 0]);
});

it('updates the sound when a button changes its parameter', async () => {
  const experiment = parseExperiment({
    audioOutput: { kind: 'tone', frequency: 'frequencyHz', volume: '0.1' },
    buffers: [{ id: 'frequencyHz', initialValue: 440 }],
  });
  const clock = new ManualClock();
  const simulator = new Simulator(clock);
  const update = jest.fn();
  simulator.audioOutput.start = async () => ({ update, stop() {} });
  const session = new RunSession(experiment, simulator);
  await session.play();
  await clock.advance(1);
  session.pressButton(['frequencyHz']);

  expect(update).toHaveBeenCalledTimes(1);
});
