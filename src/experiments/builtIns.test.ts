import * as fc from 'fast-check';
import { Engine } from '@/core/engine/Engine';
import { selectSamples } from '@/core/engine/SampleBatch';
import { validateExperiment } from '@/core/experiment/validateExperiment';
import { listColumns } from '@/core/export/columns';
import { runToCompletion } from '@/core/common/slices';
import { copyRunForCorrection } from '@/core/reanalysis/copyRunForCorrection';
import { getRetainedRange, reanalyzeRun } from '@/core/reanalysis/reanalyzeRun';
import { RunSession } from '@/core/session/RunSession';
import { ManualClock } from '@dev/fakes/ManualClock';
import { findSceneForExperiment } from '@dev/simulation/scenes';
import { Simulator } from '@dev/simulation/Simulator';
import { BUILT_IN_EXPERIMENTS } from '.';

const CASES = BUILT_IN_EXPERIMENTS.map((experiment) => [experiment.id, experiment]);

/** Records the built-in's scene live, and returns the run with the batches that it received. */
async function recordScene(experiment, durationSeconds) {
  const clock = new ManualClock();
  const simulator = new Simulator(clock);
  simulator.chooseScene = () => findSceneForExperiment(experiment.id);
  const session = new RunSession(experiment, simulator);
  const appendSamples = jest.spyOn(session.run, 'appendSamples');
  await session.play();
  await clock.advance(durationSeconds);
  session.pause();
  return { run: session.run, deliveries: appendSamples.mock.calls };
}

const hasMicrophone = ({ inputs }) => inputs.some(({ kind }) => kind === 'microphone');

function getAllValues(run) {
  return [...run.buffers].map(([id, buffer]) => [id, buffer.getValues().join()]);
}

it('has 36 built-ins with unique ids', () => {
  expect(new Set(BUILT_IN_EXPERIMENTS.map(({ id }) => id)).size).toBe(36);
});

it.each(CASES)('%s is a valid experiment file', (_, experiment) => {
  const actual = validateExperiment(JSON.parse(JSON.stringify(experiment)));

  expect(actual).toEqual({ status: 'valid', experiment });
});

it.each(CASES)('%s exports no two columns under the same header', (_, experiment) => {
  const headers = listColumns(new Engine(experiment)).map(({ header }) => header);

  expect(headers).toEqual([...new Set(headers)]);
});

it.each(CASES)('%s gives the same results when it is analysed again', async (_, experiment) => {
  const { run } = await recordScene(experiment, hasMicrophone(experiment) ? 0.6 : 4);
  const range = getRetainedRange(run);
  const actual =
    range[0] > 0 ? copyRunForCorrection(run) : runToCompletion(reanalyzeRun(run, range));

  expect(getAllValues(actual)).toEqual(getAllValues(run));
});

it.each(CASES)('%s gives the same results for any split into batches', async (_, experiment) => {
  const { run, deliveries } = await recordScene(experiment, hasMicrophone(experiment) ? 1.5 : 7);
  const expected = getAllValues(run);

  const cutArbitrary = fc.tuple(fc.double({ min: 0, max: 1, noNaN: true }), fc.boolean());
  fc.assert(
    fc.property(fc.array(cutArbitrary, { minLength: 1 }), (cuts) => {
      const engine = new Engine(experiment);
      deliveries.forEach(([inputId, batch], deliveryIndex) => {
        const [fraction, isAnalyzed] = cuts[deliveryIndex % cuts.length];
        const indices = Array.from(batch.times, (_, index) => index);
        const head = indices.splice(0, Math.round(fraction * indices.length));
        engine.appendSamples(inputId, selectSamples(batch, head));
        if (isAnalyzed) engine.analyze();
        engine.appendSamples(inputId, selectSamples(batch, indices));
      });
      engine.endSegment(run.durationSeconds);
      engine.analyze();
      expect(getAllValues(engine)).toEqual(expected);
    }),
    { numRuns: 3 },
  );
});
