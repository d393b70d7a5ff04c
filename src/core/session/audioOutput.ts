import type { AudioOutputDefinition } from '../experiment/audioOutputSchema';
import type { InputContext } from './ports';

export interface AudioOutputPlayer {
  /** Reads the bound parameters again. */
  update(): void;
  stop(): void;
}

export interface AudioOutputService {
  /** Starts playback, and delivers the played waveform as a frame whenever it changes. */
  start(definition: AudioOutputDefinition, context: InputContext): Promise<AudioOutputPlayer>;
  /** Plays one countdown beep, which ends well within a second. */
  playBeep(): void;
}
