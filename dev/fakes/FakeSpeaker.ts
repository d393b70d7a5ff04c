import type { Clock } from '@/core/common/Clock';
import type { AudioOutputPlayer, AudioOutputService } from '@/core/session/audioOutput';

/** Makes no sound. Simulated rooms read from it what the app is playing. */
export class FakeSpeaker implements AudioOutputService {
  /** Clock times of the countdown beeps. */
  readonly beepTimes: number[] = [];

  constructor(private readonly clock: Clock) {}

  async start(): Promise<AudioOutputPlayer> {
    return { update() {}, stop() {} };
  }

  playBeep(): void {
    this.beepTimes.push(this.clock.getSeconds());
  }
}
