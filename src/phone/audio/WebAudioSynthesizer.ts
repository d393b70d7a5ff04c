import type {
  AudioBufferSourceNode,
  AudioContext,
  GainNode,
  OscillatorNode,
} from 'react-native-audio-api';
import { createChirp, type Playback } from '@/core/audio/playback';
import { type Clock, waitForDelay } from '@/core/common/Clock';

/** Time constant of every change. An abrupt change would click. */
const RAMP_SECONDS = 0.015;
/** Time constant of the first fade-in, which leaves time to react to a loud setting. */
const FADE_IN_SECONDS = 0.15;
/** After eight time constants a fading voice is 70 dB down. */
const FADE_OUT_SECONDS = 8 * RAMP_SECONDS;

interface Voice {
  /** The settings that cannot change while the source plays. */
  shapeKey: string;
  source: OscillatorNode | AudioBufferSourceNode;
  amplifier: GainNode;
}

/** Plays a tone or a looped chirp. Frequency and volume glide, and a new shape is cross-faded. */
export class WebAudioSynthesizer {
  private voice: Voice | null = null;

  constructor(
    private readonly context: AudioContext,
    private readonly clock: Clock,
  ) {}

  get sampleRateHz(): number {
    return this.context.sampleRate;
  }

  play(playback: Playback, fadeInSeconds = FADE_IN_SECONDS): void {
    const rampSeconds = this.voice ? RAMP_SECONDS : fadeInSeconds;
    if (this.voice?.shapeKey !== getShapeKey(playback)) this.fadeOut();
    this.voice ??= this.startVoice(playback);
    const { source, amplifier } = this.voice;
    const { currentTime } = this.context;
    amplifier.gain.setTargetAtTime(playback.volume, currentTime, rampSeconds);
    if ('frequency' in source) {
      source.frequency.setTargetAtTime(playback.frequencyHz, currentTime, RAMP_SECONDS);
    }
  }

  /** Does not wait on a timer, since those stop in the background. */
  fadeOut(): void {
    const { currentTime } = this.context;
    this.voice?.amplifier.gain.setTargetAtTime(0, currentTime, RAMP_SECONDS);
    this.voice?.source.stop(currentTime + FADE_OUT_SECONDS);
    this.voice = null;
  }

  /** Call `fadeOut` first. */
  async close(): Promise<void> {
    await waitForDelay(this.clock, FADE_OUT_SECONDS);
    await this.context.close();
  }

  private startVoice(playback: Playback): Voice {
    const { context } = this;
    const source =
      playback.kind === 'chirp'
        ? this.createChirpSource(playback)
        : this.createOscillator(playback);
    const amplifier = context.createGain();
    amplifier.gain.value = 0;
    source.connect(amplifier);
    amplifier.connect(context.destination);
    source.start();
    return { shapeKey: getShapeKey(playback), source, amplifier };
  }

  private createOscillator({ waveform, frequencyHz }: Playback): OscillatorNode {
    const oscillator = this.context.createOscillator();
    oscillator.type = waveform;
    oscillator.frequency.value = frequencyHz;
    return oscillator;
  }

  private createChirpSource(playback: Playback): AudioBufferSourceNode {
    const samples = new Float32Array(createChirp(playback));
    const buffer = this.context.createBuffer(1, samples.length, this.sampleRateHz);
    buffer.copyToChannel(samples, 0);
    const source = this.context.createBufferSource();
    source.buffer = buffer;
    source.loop = true;
    return source;
  }
}

function getShapeKey({ kind, waveform, frequencyHz, endFrequencyHz }: Playback): string {
  return kind === 'tone' ? waveform : `chirp ${frequencyHz} ${endFrequencyHz}`;
}
