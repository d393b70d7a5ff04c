import { getOperandValue } from '../buffers/RunData';
import type { Engine } from '../engine/Engine';
import { INPUT_KIND_DESCRIPTORS, type InputKind } from '../experiment/inputKinds';
import { AUDIO_OUTPUT_ID } from '../experiment/plan';
import type { AudioOutputPlayer } from './audioOutput';
import { InputFeed, type Segment } from './InputFeed';
import type { InputContext, SessionServices, StopInput } from './ports';
import type { RunProblem } from './runState';

export const TICK_SECONDS = 0.1;
/** A continuous input counts as stalled after this long, or after three sample intervals. */
const MIN_STALL_SECONDS = 4;

/** The hardware of one segment, from Play until Pause. Not reusable after `stop`. */
export class Acquisition {
  private isStopped = false;
  private readonly stopFunctions: StopInput[] = [];
  private readonly feeds = new Map<string, InputFeed>();
  private player: AudioOutputPlayer | null = null;

  constructor(
    private readonly engine: Engine,
    private readonly services: SessionServices,
    private readonly onProblem: (problem: RunProblem) => void,
  ) {}

  /** Whether every continuous input has delivered a sample after the end of a timed run. */
  get hasPassedEnd(): boolean {
    return [...this.feeds.values()].every((feed) => feed.isSparse || feed.hasPassedEnd);
  }

  /** Starts the sensors. Their samples are discarded until `open`. */
  async startInputs(): Promise<void> {
    const starts = this.engine.experiment.inputs.map(async (input) => {
      const { isSparse } = INPUT_KIND_DESCRIPTORS[input.kind];
      const context = this.createContext(input.id, input.kind, isSparse);
      const source = this.services.inputs[input.kind];
      const stop = await source?.start(input, context).catch(() => context.fail('failed'));
      if (stop) this.addStopFunction(stop);
    });
    await Promise.all(starts);
  }

  async startAudioOutput(segment: Segment): Promise<void> {
    const { audioOutput } = this.engine.experiment;
    if (!audioOutput) return;
    const context = this.createContext(AUDIO_OUTPUT_ID, 'speaker', true);
    this.feeds.get(AUDIO_OUTPUT_ID)?.open(segment);
    const player = await this.services.audioOutput
      .start(audioOutput, context)
      .catch(() => context.fail('failed'));
    if (!player) return;
    this.player = player;
    this.addStopFunction(() => player.stop());
  }

  open(segment: Segment): void {
    this.feeds.forEach((feed) => feed.open(segment));
  }

  /** Called on each tick of the segment. Reports a continuous input that has stalled. */
  checkInputs(): void {
    this.feeds.forEach((feed) => feed.flushEarlySample());
    for (const { id, kind, rateHz } of this.engine.experiment.inputs) {
      const feed = this.feeds.get(id);
      if (!feed || feed.isSparse) continue;
      feed.silentTickCount += 1;
      const stallSeconds = Math.max(MIN_STALL_SECONDS, rateHz > 0 ? 3 / rateHz : 0);
      if (feed.silentTickCount * TICK_SECONDS > stallSeconds) {
        this.onProblem({ type: 'silent', source: kind });
        return;
      }
    }
  }

  updateAudioOutput(): void {
    this.player?.update();
  }

  stop(): void {
    this.isStopped = true;
    this.player = null;
    this.stopFunctions.splice(0).forEach((stop) => stop());
  }

  /** A source may finish starting after the user has already paused. */
  private addStopFunction(stop: StopInput): void {
    if (this.isStopped) stop();
    else this.stopFunctions.push(stop);
  }

  private createContext(
    id: string,
    source: InputKind | 'speaker',
    isSparse: boolean,
  ): InputContext {
    const feed = new InputFeed(this.engine, id, isSparse);
    this.feeds.set(id, feed);
    return {
      deliver: (batch) => {
        if (!this.isStopped) feed.deliver(batch);
      },
      fail: (failure) => {
        if (!this.isStopped) this.onProblem({ type: failure, source });
      },
      getOperandValue: (operand) => getOperandValue(this.engine, operand),
    };
  }
}
