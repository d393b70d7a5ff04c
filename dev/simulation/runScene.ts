import { getBuffer } from '@/core/buffers/RunData';
import type { Experiment } from '@/core/experiment/schema';
import { HAPTIC_SETTLE_SECONDS, RunSession } from '@/core/session/RunSession';
import { ManualClock } from '../fakes/ManualClock';
import type { Scene } from './Scene';
import { findSceneForExperiment } from './scenes';
import { Simulator } from './Simulator';

export interface SceneRunOptions {
  durationSeconds: number;
  /** Defaults to the scene that the preview picks for the experiment. */
  scene?: Scene;
  parameters?: Record<string, number>;
  seed?: number;
}

export interface SceneRun {
  session: RunSession;
  clock: ManualClock;
  simulator: Simulator;
  getLastValue(bufferId: string): number;
  getValues(bufferId: string): number[];
}

/** Records `experiment` on a simulated phone, faster than real time, and pauses it. */
export async function runScene(
  experiment: Experiment,
  { durationSeconds, scene, parameters = {}, seed = 1 }: SceneRunOptions,
): Promise<SceneRun> {
  const clock = new ManualClock();
  const simulator = new Simulator(clock);
  simulator.chooseScene = () => scene ?? findSceneForExperiment(experiment.id);
  simulator.seed = seed;
  const session = new RunSession(experiment, simulator);
  for (const [bufferId, value] of Object.entries(parameters)) session.setParameter(bufferId, value);

  await session.play();
  await clock.advance(HAPTIC_SETTLE_SECONDS + durationSeconds);
  const { problem } = session.state;
  if (problem) throw new Error(`run must not stop, received problem ${JSON.stringify(problem)}`);
  session.pause();
  return {
    session,
    clock,
    simulator,
    getLastValue: (bufferId) => getBuffer(session.run, bufferId).getLastValue(),
    getValues: (bufferId) => [...getBuffer(session.run, bufferId).getValues()],
  };
}
