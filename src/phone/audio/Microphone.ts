import { AudioRecorder } from 'react-native-audio-api';
import type { Clock } from '@/core/common/Clock';
import type { InputDefinition } from '@/core/experiment/schema';
import type { InputContext, InputSource, StopInput } from '@/core/session/ports';
import type { AudioDevice, AudioSession, DeviceLease } from './AudioSession';

/** 43 ms at 48 kHz: two or three deliveries per tick. */
const BUFFER_LENGTH = 2048;

type Receiver = Pick<InputContext, 'deliver' | 'fail'>;

interface Recording {
  receivers: Set<Receiver>;
  lease: Promise<DeviceLease<AudioDevice>>;
}

/** One recorder feeds all microphone inputs, since iOS has a single input node. */
export class Microphone implements InputSource {
  private recording: Recording | null = null;

  constructor(
    private readonly session: AudioSession,
    private readonly clock: Clock,
  ) {}

  /** Every phone has a microphone; one that cannot be opened fails at `start`. */
  async isAvailable(): Promise<boolean> {
    return true;
  }

  async start(_: InputDefinition, context: InputContext): Promise<StopInput> {
    this.recording ??= this.startRecording();
    const { receivers, lease } = this.recording;
    receivers.add(context);
    const { release } = await lease.catch((error: unknown) => {
      this.recording = null;
      throw error;
    });
    return () => {
      if (!receivers.delete(context) || receivers.size > 0) return;
      this.recording = null;
      release();
    };
  }

  private startRecording(): Recording {
    const receivers = new Set<Receiver>();
    const broadcast: Receiver = {
      deliver: (batch) => receivers.forEach((receiver) => receiver.deliver(batch)),
      fail: (failure) => receivers.forEach((receiver) => receiver.fail(failure)),
    };
    const lease = this.session.open({
      isRecording: true,
      openDevice: (sampleRateHz) => openRecorder(sampleRateHz, this.clock, broadcast),
      onInterruption: () => broadcast.fail('interrupted'),
    });
    return { receivers, lease };
  }
}

async function openRecorder(
  sampleRate: number,
  clock: Clock,
  receiver: Receiver,
): Promise<AudioDevice> {
  const recorder = new AudioRecorder();
  function removeListeners(): void {
    recorder.clearOnAudioReady();
    recorder.clearOnError();
  }

  /** Clock time of the sample counter's 0. It is fixed once, so that intervals are exact. */
  let originSeconds: number | undefined;
  recorder.onError(() => receiver.fail('failed'));
  const options = { sampleRate, bufferLength: BUFFER_LENGTH, channelCount: 1 };
  const subscription = recorder.onAudioReady(options, ({ buffer, numFrames, when }) => {
    const intervalSeconds = 1 / buffer.sampleRate;
    // `when` is the number of samples delivered before this buffer, divided by the rate.
    originSeconds ??= clock.getSeconds() - when - numFrames * intervalSeconds;
    const startSeconds = originSeconds + when;
    const times = new Float64Array(numFrames);
    for (let i = 0; i < numFrames; i++) times[i] = startSeconds + i * intervalSeconds;
    receiver.deliver({ times, channels: { value: buffer.getChannelData(0) } });
  });

  // Both calls report a failure in their result instead of throwing.
  const result = subscription.status === 'error' ? subscription : await recorder.start();
  if (result.status === 'error') {
    removeListeners();
    throw new Error(`recorder must start (sampleRate ${sampleRate}): ${result.message}`);
  }
  return {
    close() {
      removeListeners();
      return recorder.stop();
    },
  };
}
