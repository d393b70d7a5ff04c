import { createTestEngine, createTimes, feedValues, getValues } from '@test/engineHelpers';
import {
  appendMixedSamples,
  createRecordedEngine,
  createTestStore,
  describeRun,
  RUN_DETAILS,
} from '@test/storageHelpers';
import { CHUNK_LENGTH } from './runFormat';

async function saveRecordedRun(sampleCount?) {
  const context = await createTestStore();
  const engine = createRecordedEngine(sampleCount);
  return { ...context, engine, runId: await context.store.saveRun(engine, RUN_DETAILS) };
}

const listNames = async (store) => (await store.listRuns('saved')).map((run) => run.name);

describe('saving and opening', () => {
  it('restores every kind of buffer, the pauses and the input statistics', async () => {
    const { store, engine, runId } = await saveRecordedRun(17_000);

    const { run } = await store.openRun(runId);

    expect([...engine.buffers.values()].every((buffer) => buffer.length > 0)).toBe(true);
    expect(describeRun(run)).toEqual(describeRun(engine));
  });

  it('restores NaN, negative zero and extreme values exactly', async () => {
    const { store } = await createTestStore();
    const engine = createTestEngine([]);
    const expected = [NaN, -0, Number.MIN_VALUE, Number.MAX_VALUE, 0.1 + 0.2];
    feedValues(engine, 'a', createTimes(5, 100), expected);

    const { run } = await store.openRun(await store.saveRun(engine, RUN_DETAILS));

    expect(getValues(run, 'a')).toEqual(expected);
  });

  it('restores an empty frame', async () => {
    const { store } = await createTestStore();
    const engine = createTestEngine([{ op: 'fft', inputs: ['a'], outputs: ['spectrum'] }]);
    feedValues(engine, 'a', createTimes(50, 100), Array(50).fill(NaN));

    const { run, hasGaps } = await store.openRun(await store.saveRun(engine, RUN_DETAILS));

    expect(describeRun(run)).toEqual(describeRun(engine));
    expect(hasGaps).toBe(false);
  });

  it('stores the run as it was at the call', async () => {
    const { store } = await createTestStore();
    const engine = createRecordedEngine();
    const expected = describeRun(engine);

    const saving = store.saveRun(engine, RUN_DETAILS);
    engine.clear();
    appendMixedSamples(engine, 100);

    expect(describeRun((await store.openRun(await saving)).run)).toEqual(expected);
  });

  it('stores the times of a clock once', async () => {
    const { store, database } = await createTestStore();
    const engine = createTestEngine([]);
    const times = createTimes(100, 100);
    engine.appendSamples('vector', { times, channels: { x: times, y: times, z: times } });

    await store.saveRun(engine, RUN_DETAILS);

    const actual = await database.execute('SELECT sum(length(data)) AS byteCount FROM run_chunks');
    expect(actual).toEqual([{ byteCount: 4 * 100 * 8 }]);
  });

  it('opens a run whose operation the app no longer has', async () => {
    const { store, database, engine, runId } = await saveRecordedRun();
    await database.execute(
      "UPDATE run_definitions SET definition_json = replace(definition_json, 'multiply', 'gone')",
    );

    const { run } = await store.openRun(runId);

    expect(getValues(run, 'scaled')).toEqual(getValues(engine, 'scaled'));
  });

  it('stores nothing when saving is cancelled', async () => {
    const { store } = await createTestStore();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(store.saveRun(createRecordedEngine(), RUN_DETAILS, options)).rejects.toThrow();

    expect(await listNames(store)).toEqual([]);
  });

  it('resolves to null for an unknown id', async () => {
    const { store } = await saveRecordedRun();

    expect(await store.openRun(NaN)).toBeNull();
  });
});

describe('listing', () => {
  it('has the name, date, duration and headline result', async () => {
    const { store } = await saveRecordedRun(2500);

    const [actual] = await store.listRuns('saved');

    expect(actual).toMatchObject({ ...RUN_DETAILS, durationSeconds: 2.5 });
    expect(actual.headline).toBe(`−${Math.abs(2 * Math.sin(100)).toFixed(2)} m`);
  });

  it('lists 1,000 runs, newest first', async () => {
    const { store } = await createTestStore();
    const engine = createTestEngine([]);
    const names = Array.from({ length: 1000 }, (_, index) => `Run ${index}`);
    for (const name of names) await store.saveRun(engine, { ...RUN_DETAILS, name });

    expect(await listNames(store)).toEqual(names.toReversed());
  });

  it('reads neither samples nor definitions', async () => {
    const { store, database } = await saveRecordedRun();
    await database.execute('DROP TABLE run_chunks');
    await database.execute('DROP TABLE run_definitions');

    expect(await listNames(store)).toEqual(['Trial']);
  });

  it('keeps a name that looks like SQL as text', async () => {
    const { store, runId } = await saveRecordedRun();
    const name = `'); DROP TABLE runs; -- "温度" 🧪`;

    await store.labelRun(runId, { name, note: '' });

    expect(await listNames(store)).toEqual([name]);
  });

  it('suggests a name that is not in use', async () => {
    const { store, runId } = await saveRecordedRun();
    await store.labelRun(runId, { name: 'Mixed 2', note: '' });

    expect(await store.suggestRunName('Mixed')).toBe('Mixed 3');
  });

  it('suggests at most 80 characters for a long title', async () => {
    const { store } = await createTestStore();

    expect((await store.suggestRunName('x'.repeat(80))).length).toBeLessThanOrEqual(80);
  });
});

describe('deleting', () => {
  it('removes the samples too', async () => {
    const { store, database, runId } = await saveRecordedRun();

    await store.deleteRun(runId);

    expect(await database.execute('SELECT run_id FROM run_chunks')).toEqual([]);
  });

  it('removes only the runs of the given experiment', async () => {
    const { store } = await saveRecordedRun();
    await store.saveRun(createTestEngine([]), { ...RUN_DETAILS, name: 'Other' });
    expect(await store.countExperimentRuns('mixed')).toBe(1);

    await store.deleteExperimentRuns('mixed');

    expect(await listNames(store)).toEqual(['Other']);
  });
});

describe('damaged rows', () => {
  it('lists every run when one summary is damaged', async () => {
    const { store, database, engine, runId } = await saveRecordedRun();
    await store.saveRun(engine, RUN_DETAILS);
    await database.execute(
      "UPDATE runs SET name = X'00', started_at = 'never', duration_seconds = 'long' WHERE id = ?",
      [runId],
    );

    expect(await listNames(store)).toEqual(['Trial', 'Unnamed run']);
  });

  it.each([
    "UPDATE run_chunks SET data = X'0102'",
    "UPDATE run_chunks SET data = 'text'",
    'DELETE FROM run_chunks',
  ])('loses only the values of one chunk after: %s', async (sql) => {
    const { store, database, engine, runId } = await saveRecordedRun();
    await database.execute(`${sql} WHERE series_key = 'values:x' AND chunk_index = 1`);

    const { run, hasGaps } = await store.openRun(runId);

    const expected = getValues(engine, 'x').fill(NaN, CHUNK_LENGTH, 2 * CHUNK_LENGTH);
    expect(getValues(run, 'x')).toEqual(expected);
    expect(hasGaps).toBe(true);
  });

  it('loses only one frame when its row is missing', async () => {
    const { store, database, engine, runId } = await saveRecordedRun();
    await database.execute(
      "DELETE FROM run_chunks WHERE series_key = 'y:spectrum' AND chunk_index = 3",
    );

    const { run } = await store.openRun(runId);

    const getFrames = (data) =>
      describeRun(data).buffers.find(({ id }) => id === 'spectrum').frames;
    expect(getFrames(run)).toEqual(getFrames(engine).with(3, []));
  });

  it.each([
    "UPDATE runs SET manifest_json = '{'",
    `UPDATE runs SET manifest_json = replace(manifest_json, '"endIndex":2500', '"endIndex":9e15')`,
    "UPDATE run_definitions SET layout_json = '[]'",
    `UPDATE run_definitions SET definition_json = replace(definition_json, '["kept"]', '["gone"]')`,
    'DELETE FROM run_definitions',
  ])('refuses to open the run after: %s', async (sql) => {
    const { store, database, runId } = await saveRecordedRun();
    await database.execute(sql);

    await expect(store.openRun(runId)).rejects.toThrow();
  });
});
