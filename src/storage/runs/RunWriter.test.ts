import * as fc from 'fast-check';
import { Engine } from '@/core/engine/Engine';
import { createTestEngine, createTimes, feedValues } from '@test/engineHelpers';
import {
  appendMixedSamples,
  createMixedExperiment,
  createTestStore,
  describeRun,
  RUN_DETAILS,
} from '@test/storageHelpers';
import { CHUNK_LENGTH } from './runFormat';
import { RunWriter } from './RunWriter';

describe('incremental writes', () => {
  const actionArbitrary = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.nat(1.5 * CHUNK_LENGTH).map((n) => (e) => appendMixedSamples(e, n)),
    },
    fc.nat(9).map((gain) => (engine) => engine.setParameter('gain', gain)),
    fc.constantFrom(
      (engine) => engine.analyzeSlice(),
      (engine) => engine.endSegment(),
      (engine) => engine.pressButton(['kept']),
      (engine) => engine.deleteTableRow('kept', 0),
      (engine) => engine.clear(),
    ),
  );
  const readChunks = (database, runId) =>
    database.execute(
      'SELECT series_key, chunk_index, hex(data) FROM run_chunks WHERE run_id = ? ORDER BY 1, 2',
      [runId],
    );

  it('leave the same rows as one full write, after any sequence of changes', async () => {
    const { store, database } = await createTestStore();
    const batchesArbitrary = fc.array(fc.array(actionArbitrary, { maxLength: 3 }), {
      minLength: 2,
      maxLength: 8,
    });
    const lengthArbitrary = fc.constantFrom(1, 150, CHUNK_LENGTH, 2500);
    await fc.assert(
      fc.asyncProperty(batchesArbitrary, lengthArbitrary, async (batches, rollingLength) => {
        const engine = new Engine(createMixedExperiment({ rollingLength }));
        const writer = new RunWriter(database, engine);
        for (const actions of batches) {
          actions.forEach((applyAction) => applyAction(engine));
          await writer.write({ ...RUN_DETAILS, isDraft: true });
        }

        const expected = await readChunks(database, await store.saveRun(engine, RUN_DETAILS));
        expect(await readChunks(database, writer.runId)).toEqual(expected);
        expect(describeRun((await store.openRun(writer.runId)).run)).toEqual(describeRun(engine));
      }),
      { numRuns: 30 },
    );
  });

  it('keep no more of a rolling buffer than its maxLength', async () => {
    const { database } = await createTestStore();
    const engine = new Engine(createMixedExperiment({ rollingLength: 1500 }));
    const writer = new RunWriter(database, engine);

    for (let count = 0; count < 6; count++) {
      appendMixedSamples(engine, 700);
      await writer.write({ ...RUN_DETAILS, isDraft: true });
    }

    const actual = await database.execute(
      "SELECT sum(length(data)) AS byteCount FROM run_chunks WHERE series_key = 'values:rolling'",
    );
    expect(actual).toEqual([{ byteCount: 1500 * 8 }]);
  });

  it('write no more bytes late in a run than early', async () => {
    async function countWrittenBytes(priorChunkCount) {
      const { database, hooks } = await createTestStore();
      const engine = createTestEngine([]);
      const writer = new RunWriter(database, engine);
      async function appendAndWrite(count) {
        const times = createTimes(count, 100, engine.durationSeconds);
        feedValues(engine, 'a', times, times);
        await writer.write({ ...RUN_DETAILS, isDraft: true });
      }
      await appendAndWrite(priorChunkCount * CHUNK_LENGTH);
      let byteCount = 0;
      hooks.beforeStatement = (_, parameters) =>
        parameters.forEach((value) => (byteCount += value.byteLength ?? 0));
      await appendAndWrite(100);
      return byteCount;
    }

    expect([await countWrittenBytes(1), await countWrittenBytes(200)]).toEqual([1600, 1600]);
  });
});
