import { createPlayedPeriod, type Playback } from '@/core/audio/playback';
import { startPlayer, type Synthesizer } from '@/core/audio/startPlayer';
import type { Frame } from '@/core/buffers/FrameBuffer';
import type { Clock } from '@/core/common/Clock';
import type { AudioOutputDefinition } from '@/core/experiment/audioOutputSchema';
import type { AudioOutputPlayer, AudioOutputService } from '@/core/session/audioOutput';
import type { InputContext } from '@/core/session/ports';

/** Makes no sound. Simulated rooms read from it what the app is playing. */
export class FakeSpeaker implements AudioOutputService, Synthesizer {
  /** The rate of the simulated audio hardware, which the microphone shares. */
  sampleRateHz = 48_000;
  /** One period of the signal that is playing, or `null` in silence. */
  playedPeriod: Frame | null = null;
  /** Clock times of the countdown beeps. */
  readonly beepTimes: number[] = [];

  constructor(private readonly clock: Clock) {}

  async start(
    definition: AudioOutputDefinition,
    context: InputContext,
  ): Promise<AudioOutputPlayer> {
    return startPlayer(this, definition, context, this.clock);
  }

  play(playback: Playback): void {
    this.playedPeriod = createPlayedPeriod(playback);
  }

  stop(): void {
    this.playedPeriod = null;
  }

  playBeep(): void {
    this.beepTimes.push(this.clock.getSeconds());
  }
}
