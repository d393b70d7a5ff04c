import type { CancelTimer } from '../common/Clock';
import type { Unsubscribe } from '../common/Emitter';
import { Engine } from '../engine/Engine';
import type { Experiment } from '../experiment/schema';
import { Acquisition, TICK_SECONDS } from './Acquisition';
import { checkRequirements } from './checkRequirements';
import { EngineController } from './EngineController';
import type { Segment } from './InputFeed';
import type { SessionServices } from './ports';
import {
  INITIAL_RUN_STATE,
  reduceRunState,
  type RunEvent,
  type RunProblem,
  type RunState,
} from './runState';

/** Sampling starts this long after Play, when the haptic tap no longer shakes the sensors. */
export const HAPTIC_SETTLE_SECONDS = 0.15;
/** How long a timed run waits for samples that were measured before its end but not delivered. */
const DELIVERY_TIMEOUT_SECONDS = 0.5;

export interface TimedRunSettings {
  delaySeconds: number;
  /** 0 means open-ended. */
  durationSeconds: number;
}

/** A live run: drives the hardware, the run state and the engine from the clock. */
export class RunSession extends EngineController {
  state: RunState = INITIAL_RUN_STATE;
  timedRun: TimedRunSettings = { delaySeconds: 0, durationSeconds: 0 };
  /** When recording first began; `null` while the run is empty. */
  startedAt: Date | null = null;
  /** Increases with each Clear. */
  generation = 0;
  /** Set from Play, while permissions and hardware are still being acquired, until Pause. */
  private acquisition: Acquisition | null = null;
  private segment: Segment | null = null;
  private timers: CancelTimer[] = [];
  private readonly unsubscribeAppState: Unsubscribe;

  constructor(
    experiment: Experiment,
    private readonly services: SessionServices,
  ) {
    super(new Engine(experiment), services.clock);
    this.unsubscribeAppState = services.appState.subscribe((isInBackground) => {
      // A permission dialog also backgrounds the app on Android, before there is a segment.
      if (isInBackground && this.segment) this.pause({ type: 'background' });
      if (!isInBackground) void this.recheckPermission();
    });
  }

  /** Whether Play is still waiting for a permission or for the hardware. */
  get isStarting(): boolean {
    return this.acquisition !== null && this.segment === null;
  }

  /** Time until recording begins; 0 outside a countdown. */
  getCountdownSeconds(): number {
    if (this.state.status !== 'countdown' || !this.segment) return 0;
    return Math.max(0, this.segment.clockStartSeconds - this.clock.getSeconds());
  }

  setTimedRun(settings: TimedRunSettings): void {
    this.timedRun = settings;
    if (this.segment) this.segment.runEndSeconds = this.getRunEndSeconds();
    this.notify();
  }

  /** Starts or resumes. Resolves when the run is active, or `state.problem` says why it is not. */
  async play(): Promise<void> {
    if (this.acquisition || this.state.status === 'finished') return;
    const acquisition = new Acquisition(this.run, this.services, (problem) => this.pause(problem));
    this.acquisition = acquisition;
    this.notify();

    const problem = await checkRequirements(this.run.experiment, this.services);
    if (this.acquisition !== acquisition) return;
    if (problem) return this.pause(problem);
    await acquisition.startInputs();
    if (this.acquisition !== acquisition) return;
    if (this.services.appState.isInBackground()) return this.pause({ type: 'background' });
    this.startSegment(acquisition);
  }

  /** Also cancels a countdown. */
  pause(problem: RunProblem | null = null): void {
    this.endSegment();
    this.dispatch({ type: 'pause', problem });
  }

  clear(): void {
    this.endSegment();
    this.run.clear();
    this.startedAt = null;
    this.generation += 1;
    this.dispatch({ type: 'clear' });
  }

  dismissProblem(): void {
    this.dispatch({ type: 'dismissProblem' });
  }

  override dispose(): void {
    this.endSegment();
    this.unsubscribeAppState();
    super.dispose();
  }

  protected override edit(applyChange: () => void): void {
    super.edit(applyChange);
    this.acquisition?.updateAudioOutput();
  }

  private startSegment(acquisition: Acquisition): void {
    const delaySeconds = this.state.status === 'idle' ? this.timedRun.delaySeconds : 0;
    const segment = {
      clockStartSeconds: this.clock.getSeconds() + Math.max(delaySeconds, HAPTIC_SETTLE_SECONDS),
      runStartSeconds: this.run.durationSeconds,
      runEndSeconds: this.getRunEndSeconds(),
    };
    this.segment = segment;
    acquisition.open(segment);

    const startRecording = (event: RunEvent): void => {
      this.startedAt ??= this.clock.getDate();
      this.dispatch(event);
      void acquisition.startAudioOutput(segment);
    };
    this.timers = [this.clock.setInterval(() => this.tick(acquisition, segment), TICK_SECONDS)];
    if (delaySeconds === 0) return startRecording({ type: 'start', hasDelay: false });

    for (const secondsLeft of [3, 2, 1].filter((seconds) => seconds <= delaySeconds)) {
      const playBeep = (): void => this.services.audioOutput.playBeep();
      this.timers.push(this.clock.setTimeout(playBeep, delaySeconds - secondsLeft));
    }
    const endCountdown = (): void => startRecording({ type: 'countdownEnd' });
    this.timers.push(this.clock.setTimeout(endCountdown, delaySeconds));
    this.dispatch({ type: 'start', hasDelay: true });
  }

  private tick(acquisition: Acquisition, segment: Segment): void {
    const runSeconds = this.getUnclampedRunSeconds(segment);
    if (this.state.status !== 'running' || runSeconds <= segment.runStartSeconds) {
      return this.notify();
    }
    acquisition.checkInputs();
    if (this.segment !== segment) return;

    const overtimeSeconds = runSeconds - segment.runEndSeconds;
    const hasEnded = overtimeSeconds >= (acquisition.hasPassedEnd ? 0 : DELIVERY_TIMEOUT_SECONDS);
    if (hasEnded || this.run.isFull) {
      this.endSegment();
      return this.dispatch({ type: 'finish', problem: hasEnded ? null : { type: 'bufferFull' } });
    }
    this.run.advanceClock(Math.min(runSeconds, segment.runEndSeconds));
    this.refresh();
  }

  private endSegment(): void {
    const { segment } = this;
    this.acquisition?.stop();
    this.timers.forEach((cancel) => cancel());
    this.acquisition = this.segment = null;
    this.timers = [];
    if (segment && this.state.status === 'running') {
      this.run.endSegment(Math.min(this.getUnclampedRunSeconds(segment), segment.runEndSeconds));
    }
  }

  private getUnclampedRunSeconds({ clockStartSeconds, runStartSeconds }: Segment): number {
    return runStartSeconds + this.clock.getSeconds() - clockStartSeconds;
  }

  private getRunEndSeconds(): number {
    return this.timedRun.durationSeconds || Infinity;
  }

  /** Removes the denial banner if the user has granted access in the system settings. */
  private async recheckPermission(): Promise<void> {
    const { problem } = this.state;
    if (problem?.type !== 'permissionDenied') return;
    const service = this.services.permissions[problem.permission];
    const isGranted = await service?.isGranted().catch(() => false);
    if (isGranted && this.state.problem === problem) this.dismissProblem();
  }

  private dispatch(event: RunEvent): void {
    this.state = reduceRunState(this.state, event);
    this.refresh();
    if (this.isAnalyzing) this.notify();
  }
}
