import { AudioContext } from 'react-native-audio-api';
import { startPlayer, type Synthesizer } from '@/core/audio/startPlayer';
import type { Clock } from '@/core/common/Clock';
import type { AudioOutputDefinition } from '@/core/experiment/audioOutputSchema';
import type { AudioOutputPlayer, AudioOutputService } from '@/core/session/audioOutput';
import type { InputContext } from '@/core/session/ports';
import type { AudioSession, DeviceLease } from './AudioSession';
import { WebAudioSynthesizer } from './WebAudioSynthesizer';

const BEEP = {
  kind: 'tone',
  waveform: 'sine',
  frequencyHz: 880,
  endFrequencyHz: 880,
  volume: 0.3,
} as const;
const BEEP_SECONDS = 0.15;
const BEEP_FADE_IN_SECONDS = 0.005;

export class Speaker implements AudioOutputService {
  constructor(
    private readonly session: AudioSession,
    private readonly clock: Clock,
  ) {}

  async start(
    definition: AudioOutputDefinition,
    context: InputContext,
  ): Promise<AudioOutputPlayer> {
    const lease = await this.openSynthesizer(() => context.fail('interrupted'));
    const synthesizer: Synthesizer = {
      sampleRateHz: lease.device.sampleRateHz,
      play: (playback) => lease.device.play(playback),
      stop: () => stopSynthesizer(lease),
    };
    return startPlayer(synthesizer, definition, context, this.clock);
  }

  playBeep(): void {
    this.openSynthesizer(() => {})
      .then((lease) => {
        this.clock.setTimeout(() => stopSynthesizer(lease), BEEP_SECONDS);
        const { sampleRateHz } = lease.device;
        lease.device.play({ ...BEEP, sampleRateHz }, BEEP_FADE_IN_SECONDS);
      })
      // The countdown is also on screen, so it goes on silently if a call holds the speaker.
      .catch(() => {});
  }

  private openSynthesizer(onInterruption: () => void): Promise<DeviceLease<WebAudioSynthesizer>> {
    return this.session.open({
      isRecording: false,
      openDevice: async (sampleRate) =>
        new WebAudioSynthesizer(new AudioContext({ sampleRate }), this.clock),
      onInterruption,
    });
  }
}

function stopSynthesizer({ device, release }: DeviceLease<WebAudioSynthesizer>): void {
  device.fadeOut();
  release();
}
