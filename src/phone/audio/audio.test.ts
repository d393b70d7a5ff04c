import {
  createNativeBuffer,
  emitNativeEvent,
  nativeAudio,
  resetNativeAudio,
} from '@test/fakeNativeAudio';
import { audioOutputSchema } from '@/core/experiment/audioOutputSchema';
import { ManualClock } from '@dev/fakes/ManualClock';
import { createAudioAdapters } from '.';

const TONE = audioOutputSchema.parse({
  kind: 'tone',
  frequency: 'frequencyHz',
  volume: 'volume',
  waveform: 'waveform',
});
const CHIRP = audioOutputSchema.parse({ kind: 'chirp', frequency: '3000', volume: '0.5' });

let clock;
let adapters;
let context;
let parameters;

const createContext = () => ({
  deliver: jest.fn(),
  fail: jest.fn(),
  getOperandValue: (operand) => parameters[operand] ?? Number(operand),
});
const startMicrophone = (inputContext = context) =>
  adapters.inputs.microphone.start({}, inputContext);
const getBatches = (inputContext = context) => inputContext.deliver.mock.calls.flat();

function emitSamples(samples, when, sampleRateHz = 100) {
  const buffer = createNativeBuffer(Float32Array.from(samples), sampleRateHz);
  emitNativeEvent('audioReady', { buffer, numFrames: samples.length, when });
}

beforeEach(() => {
  resetNativeAudio();
  clock = new ManualClock();
  adapters = createAudioAdapters(clock);
  parameters = { frequencyHz: 1000, volume: 0.2, waveform: 0 };
  context = createContext();
});

describe('microphone', () => {
  it('records one channel at the preferred rate', async () => {
    await startMicrophone();
    expect(nativeAudio.recorderOptions).toMatchObject({ sampleRate: 44_100, channelCount: 1 });
  });

  it('asks for an unprocessed session that plays on the speaker and keeps haptics', async () => {
    await startMicrophone();
    await adapters.output.start(CHIRP, createContext());
    expect(nativeAudio.sessionOptions).toEqual({
      category: 'playAndRecord',
      mode: 'measurement',
      options: ['defaultToSpeaker'],
      allowHaptics: true,
    });
  });

  it("times samples by the counter and the buffer's rate, however late they arrive", async () => {
    await startMicrophone();
    const arrivalSeconds = clock.getSeconds();
    emitSamples([0.5, 0.25], 0);
    await clock.advance(0.7);
    emitSamples([-0.5, 1], 0.02);

    const times = getBatches().flatMap((batch) => [...batch.times]);
    expect(times).toEqual(
      [-0.02, -0.01, 0, 0.01].map((t) => expect.closeTo(arrivalSeconds + t, 9)),
    );
    expect(getBatches().flatMap((batch) => [...batch.channels.value])).toEqual([
      0.5, 0.25, -0.5, 1,
    ]);
  });

  it('feeds two inputs from one recorder until the last one stops', async () => {
    const secondContext = createContext();
    const [stopFirst] = await Promise.all([startMicrophone(), startMicrophone(secondContext)]);
    stopFirst();
    await clock.advance(1);
    emitSamples([1], 0);

    expect(nativeAudio.calls).toEqual(['activate', 'startRecorder']);
    expect([getBatches().length, getBatches(secondContext).length]).toEqual([0, 1]);
  });

  it('releases the recorder, the session, the focus and all listeners on stop', async () => {
    const stop = await startMicrophone();
    stop();
    await clock.advance(0);

    expect(nativeAudio.calls.slice(-2)).toEqual(['stopRecorder', 'deactivate']);
    expect(nativeAudio.audioFocus).toBeNull();
    expect(nativeAudio.listeners.size).toBe(0);
  });

  it('finishes a stop before an immediate restart', async () => {
    const stop = await startMicrophone();
    stop();
    await startMicrophone();
    const expected = ['stopRecorder', 'deactivate', 'activate', 'startRecorder'];
    expect(nativeAudio.calls.slice(2)).toEqual(expected);
  });

  it('rejects and releases everything when the recorder reports an error at start', async () => {
    nativeAudio.recorderStartResult = { status: 'error', message: 'Failed to open audio stream' };
    await expect(startMicrophone()).rejects.toThrow('Failed to open audio stream');
    expect(nativeAudio.calls.at(-1)).toBe('deactivate');
    expect(nativeAudio.listeners.size).toBe(0);
  });

  it('starts once a call that refused the session has ended', async () => {
    nativeAudio.canActivate = false;
    await expect(startMicrophone()).rejects.toThrow();
    nativeAudio.canActivate = true;
    await startMicrophone();
    expect(nativeAudio.calls.slice(-2)).toEqual(['activate', 'startRecorder']);
  });

  it.each([
    ['interruption', { type: 'began' }, [['interrupted']]],
    ['interruption', { type: 'ended' }, []],
    ['routeChange', { reason: 'OldDeviceUnavailable' }, [['interrupted']]],
    ['routeChange', { reason: 'CategoryChange' }, []],
    ['recorderError', { message: 'ErrorInternal' }, [['failed']]],
  ])('maps the event %s %j to the failures %j', async (name, event, expected) => {
    await startMicrophone();
    emitNativeEvent(name, event);
    expect(context.fail.mock.calls).toEqual(expected);
  });

  it('holds a transient audio focus, without which Android reports no call', async () => {
    await startMicrophone();
    expect(nativeAudio.audioFocus).toBe('gainTransient');
  });
});

describe('microphone permission', () => {
  it('does not prompt when access is already granted', async () => {
    expect(await adapters.permissions.microphone.request()).toBe(true);
    expect(nativeAudio.calls).toEqual([]);
  });

  it.each([
    ['Granted', true],
    ['Denied', false],
    ['Undetermined', false],
  ])('takes the answer %s as %s', async (answer, expected) => {
    Object.assign(nativeAudio, { permission: 'Undetermined', permissionAnswer: answer });
    expect(await adapters.permissions.microphone.request()).toBe(expected);
  });
});

describe('speaker', () => {
  const matchRamp = (target) => ({ target, timeConstant: expect.closeTo(0.015, 2) });

  it('plays without a recording session', async () => {
    await adapters.output.start(TONE, context);
    expect(nativeAudio.sessionOptions.category).toBe('playback');
  });

  it('fades a tone in from silence', async () => {
    await adapters.output.start(TONE, context);
    const [{ frequency, output, isStarted }] = nativeAudio.sources;

    expect([isStarted, frequency.value, output.output.isDestination]).toEqual([true, 1000, true]);
    expect(output.gain).toMatchObject({ value: 0, targets: [{ target: 0.2, timeConstant: 0.15 }] });
  });

  it('glides to a new frequency and volume on the same oscillator', async () => {
    const player = await adapters.output.start(TONE, context);
    Object.assign(parameters, { frequencyHz: 500, volume: 0.6 });
    player.update();

    expect(nativeAudio.sources).toHaveLength(1);
    expect(nativeAudio.sources[0].frequency.targets.at(-1)).toEqual(matchRamp(500));
    expect(nativeAudio.sources[0].output.gain.targets.at(-1)).toEqual(matchRamp(0.6));
  });

  it('cross-fades to a new waveform', async () => {
    const player = await adapters.output.start(TONE, context);
    parameters.waveform = 1;
    player.update();
    const [sine, square] = nativeAudio.sources;

    expect(sine.output.gain.targets.at(-1)).toEqual(matchRamp(0));
    expect(sine.stopSeconds).toBeGreaterThan(0.1);
    expect(square).toMatchObject({
      type: 'square',
      output: { gain: { targets: [matchRamp(0.2)] } },
    });
  });

  it('loops the same chirp that it delivers for the correlation', async () => {
    await adapters.output.start(CHIRP, context);
    const [{ buffer, loop }] = nativeAudio.sources;
    const [{ x, y }] = getBatches()[0].frames;

    expect(loop).toBe(true);
    expect(1 / x[1]).toBeCloseTo(buffer.sampleRate);
    expect([...y]).toEqual([...buffer.getChannelData()].map((v) => expect.closeTo(0.5 * v, 6)));
  });

  it('fades out before it closes the context and the session', async () => {
    const player = await adapters.output.start(TONE, context);
    player.stop();
    await clock.advance(0.1);
    expect(nativeAudio.sources[0].output.gain.targets.at(-1)).toEqual(matchRamp(0));
    expect(nativeAudio.calls).toEqual(['activate']);

    await clock.advance(0.1);
    expect(nativeAudio.calls).toEqual(['activate', 'closeContext', 'deactivate']);
  });

  it('reports a call as an interruption', async () => {
    await adapters.output.start(TONE, context);
    emitNativeEvent('interruption', { type: 'began' });
    expect(context.fail).toHaveBeenCalledWith('interrupted');
  });

  it('ends a beep within half a second, and leaves a running recorder alone', async () => {
    await startMicrophone();
    adapters.output.playBeep();
    await clock.advance(0);
    await clock.advance(0.5);

    expect(nativeAudio.sources[0].frequency.value).toBe(880);
    expect(nativeAudio.calls).toEqual(['activate', 'startRecorder', 'closeContext']);
  });

  it('skips a beep while a call refuses the session', async () => {
    nativeAudio.canActivate = false;
    adapters.output.playBeep();
    await clock.advance(1);
    expect(nativeAudio.sources).toEqual([]);
  });
});
