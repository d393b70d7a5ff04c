import { BUILT_IN_EXPERIMENTS } from '@/experiments';
import { findSceneForExperiment } from '@dev/simulation/scenes';
import { createKeptSession, createTestStore, describeRun, RUN_DETAILS } from '@test/storageHelpers';

it.each(BUILT_IN_EXPERIMENTS)('opens a saved run of $id as it was recorded', async (experiment) => {
  const { store } = await createTestStore();
  const { session, simulator, keeper, record } = createKeptSession(store, experiment);
  simulator.chooseScene = () => findSceneForExperiment(experiment.id);
  await record(1.6);
  session.pause();

  const { run } = await store.openRun(await keeper.save(RUN_DETAILS));

  // `toEqual` takes seconds on the microphone's samples.
  expect(JSON.stringify(describeRun(run))).toBe(JSON.stringify(describeRun(session.run)));
});
