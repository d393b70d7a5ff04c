import { NativeModules } from 'react-native';

/**
 * Stands in for the native half of react-native-audio-api, below the library's own JavaScript.
 * Import it before the library. The shapes follow the library's JSI interfaces.
 */
export const nativeAudio = createState();

function createState() {
  return {
    sampleRateHz: 44_100,
    permission: 'Granted',
    permissionAnswer: 'Granted',
    recorderStartResult: { status: 'success' },
    canActivate: true,
    /** Calls that change the session, the recorder or the context, in order. */
    calls: [],
    sessionOptions: null,
    audioFocus: null,
    recorderOptions: null,
    /** Source nodes in order of creation. */
    sources: [],
    listeners: new Map(),
  };
}

export function resetNativeAudio() {
  Object.assign(nativeAudio, createState());
}

export function emitNativeEvent(name, event) {
  for (const listener of [...nativeAudio.listeners.values()]) {
    if (listener.name === name) listener.callback(event);
  }
}

export function createNativeBuffer(samples, sampleRate) {
  return {
    length: samples.length,
    numberOfChannels: 1,
    sampleRate,
    getChannelData: () => samples,
    copyToChannel: (source) => samples.set(source),
  };
}

function createParam(value) {
  const targets = [];
  return {
    value,
    targets,
    checkCurveExclusion: () => ({ status: 'success' }),
    setValueAtTime() {},
    setTargetAtTime: (target, _, timeConstant) => targets.push({ target, timeConstant }),
  };
}

function createNode(properties = {}) {
  const node = { ...properties, output: null, connect: (output) => (node.output = output) };
  return node;
}

function createSource(properties) {
  const source = createNode({
    ...properties,
    detune: createParam(0),
    start: () => (source.isStarted = true),
    stop: (seconds) => (source.stopSeconds = seconds),
    setBuffer: (buffer) => (source.buffer = buffer),
  });
  nativeAudio.sources.push(source);
  return source;
}

NativeModules.AudioAPIModule = {
  getDevicePreferredSampleRate: () => nativeAudio.sampleRateHz,
  setAudioSessionOptions(category, mode, options, allowHaptics) {
    nativeAudio.sessionOptions = { category, mode, options, allowHaptics };
  },
  async setAudioSessionActivity(isActive) {
    if (isActive && !nativeAudio.canActivate) throw new Error('insufficient priority');
    nativeAudio.calls.push(isActive ? 'activate' : 'deactivate');
  },
  observeAudioInterruptions(focusType, isEnabled) {
    nativeAudio.audioFocus = isEnabled ? focusType : null;
  },
  checkRecordingPermissions: async () => nativeAudio.permission,
  async requestRecordingPermissions() {
    nativeAudio.calls.push('requestPermission');
    return nativeAudio.permissionAnswer;
  },
};

let subscriptionCount = 0;
const createUnusedObject = () => ({});

Object.assign(globalThis, {
  AudioEventEmitter: {
    addAudioEventListener(name, callback) {
      const subscriptionId = String(++subscriptionCount);
      nativeAudio.listeners.set(subscriptionId, { name, callback });
      return subscriptionId;
    },
    removeAudioEventListener: (_, subscriptionId) => nativeAudio.listeners.delete(subscriptionId),
  },
  createAudioRecorder: () => ({
    setOnAudioReady(options) {
      nativeAudio.recorderOptions = options;
      return { status: 'success' };
    },
    clearOnAudioReady() {},
    setOnError() {},
    clearOnError() {},
    async start() {
      nativeAudio.calls.push('startRecorder');
      return nativeAudio.recorderStartResult;
    },
    async stop() {
      nativeAudio.calls.push('stopRecorder');
      return { status: 'success' };
    },
  }),
  createAudioContext: (sampleRate) => ({
    sampleRate,
    currentTime: 0,
    destination: createNode({ isDestination: true }),
    createGain: () => createNode({ gain: createParam(1) }),
    createOscillator: () => createSource({ type: 'sine', frequency: createParam(440) }),
    createBufferSource: () => createSource({ playbackRate: createParam(1) }),
    close: async () => void nativeAudio.calls.push('closeContext'),
  }),
  createAudioBuffer: (_, length, sampleRate) =>
    createNativeBuffer(new Float32Array(length), sampleRate),
  createOfflineAudioContext: createUnusedObject,
  createAudioDecoder: createUnusedObject,
  createAudioFileUtils: createUnusedObject,
});
