import type { Clock } from '../common/Clock';
import type { AudioOutputDefinition } from '../experiment/audioOutputSchema';
import type { AudioOutputPlayer } from '../session/audioOutput';
import type { InputContext } from '../session/ports';
import { createPlayedPeriod, type Playback, resolvePlayback } from './playback';

/** Something that makes sound. */
export interface Synthesizer {
  readonly sampleRateHz: number;
  /** Starts playing, or moves to new settings. */
  play(playback: Playback): void;
  stop(): void;
}

/** Keeps `synthesizer` and the output's buffer in step with the bound parameters. */
export function startPlayer(
  synthesizer: Synthesizer,
  definition: AudioOutputDefinition,
  context: InputContext,
  clock: Clock,
): AudioOutputPlayer {
  let playedSettings = '';
  function update(): void {
    const playback = resolvePlayback(definition, context, synthesizer.sampleRateHz);
    const settings = JSON.stringify(playback);
    if (settings === playedSettings) return;
    playedSettings = settings;
    synthesizer.play(playback);
    const frames = [createPlayedPeriod(playback)];
    context.deliver({ times: [clock.getSeconds()], channels: {}, frames });
  }
  update();
  return { update, stop: () => synthesizer.stop() };
}
