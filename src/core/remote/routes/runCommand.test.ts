import { createTestEngine, getLastValue, parseExperiment } from '@test/engineHelpers';
import { startLoopbackServer } from '@test/remoteHelpers';
import { START_TIMEOUT_SECONDS } from './runCommand';

describe('POST /control', () => {
  it.each([
    [['start'], 'running'],
    [['start', 'stop'], 'paused'],
    [['start', 'clear'], 'idle'],
  ])('after %j the run is %s', async (commands, expected) => {
    const { sendCommand, session } = await startLoopbackServer();
    for (const cmd of commands) expect(await sendCommand(`cmd=${cmd}`)).toEqual({ result: true });
    expect(session.state.status).toBe(expected);
  });

  it('sets a parameter from a form body', async () => {
    const { controlUrl, session } = await startLoopbackServer();
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
    await fetch(`${controlUrl}/control`, {
      method: 'POST',
      headers,
      body: 'cmd=set&buffer=gain&value=4.5',
    });
    expect(getLastValue(session.run, 'gain')).toBe(4.5);
  });

  it('presses a button', async () => {
    const { sendCommand, session } = await startLoopbackServer();
    await sendCommand('cmd=trigger&element=button');
    expect(getLastValue(session.run, 'pressCount')).toBe(1);
  });

  it('presses the button of the given view when two views use one element id', async () => {
    const createView = (id) => ({
      id,
      elements: [{ id: 'button', type: 'button', bindings: [id] }],
    });
    const { sendCommand, session } = await startLoopbackServer(
      parseExperiment({ buffers: [{ id: 'a' }, { id: 'b' }], views: ['a', 'b'].map(createView) }),
    );
    await sendCommand('cmd=trigger&element=button&view=1');
    expect(['a', 'b'].map((id) => getLastValue(session.run, id))).toEqual([0, 1]);
  });

  it('refuses to keep a table row while its value is missing', async () => {
    const { experiment } = createTestEngine([{ op: 'append', inputs: ['x'], outputs: ['kept'] }], {
      elements: [{ type: 'button', bindings: ['kept'] }],
    });
    const { sendCommand } = await startLoopbackServer(experiment);
    expect((await sendCommand('cmd=trigger&element=e0')).error).toContain('no value to keep');
  });

  it.each([
    ['cmd=explode', '"explode"'],
    ['cmd=set&buffer=x&value=1', '"x"'],
    ['cmd=set&buffer=gain&value=', 'finite number'],
    ['cmd=set&buffer=gain&value=1e999', 'finite number'],
    ['cmd=set&buffer=gain&value=6', 'from 1 to 5'],
    ['cmd=set&buffer=mode&value=0.5', 'choices are 0, 1'],
    ['cmd=trigger&element=slider', '"slider"'],
  ])('refuses %s and changes nothing', async (query, expectedText) => {
    const { sendCommand, session } = await startLoopbackServer();
    expect(await sendCommand(query)).toEqual({
      result: false,
      error: expect.stringContaining(expectedText),
    });
    expect(session.editCount).toBe(0);
  });

  it('gives the reason when a sensor is missing', async () => {
    const { sendCommand, simulator } = await startLoopbackServer();
    simulator.missingKinds.add('accelerometer');
    expect((await sendCommand('cmd=start')).error).toMatch(/^Sensor not available.*Accelerometer/);
  });

  it('asks for Clear when a timed run has finished', async () => {
    const { sendCommand, session, clock } = await startLoopbackServer();
    session.setTimedRun({ delaySeconds: 0, durationSeconds: 1 });
    await session.play();
    await clock.advance(2);
    expect((await sendCommand('cmd=start')).error).toContain('Press Clear');
  });

  it('refuses to start while another screen covers the experiment', async () => {
    const { sendCommand, access } = await startLoopbackServer();
    access.setScreenFocused(false);
    expect((await sendCommand('cmd=start')).error).toContain('not showing the experiment');
  });

  it('answers after a timeout while the phone waits for its user', async () => {
    const { sendCommand, session, clock } = await startLoopbackServer();
    session.play = () => new Promise(() => void clock.advance(START_TIMEOUT_SECONDS));
    expect((await sendCommand('cmd=start')).error).toContain('asking for a permission');
  });
});
