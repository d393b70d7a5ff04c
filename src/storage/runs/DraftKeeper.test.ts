import { StorageFullError } from '@/services/storage';
import {
  createKeptSession,
  createTestStore,
  describeRun,
  readAfterRestart,
  RUN_DETAILS,
} from '@test/storageHelpers';

async function startRecording(seconds) {
  const storage = await createTestStore();
  const live = createKeptSession(storage.store);
  await live.record(seconds);
  const readRuns = async (kind) =>
    (await readAfterRestart(storage.connection, kind)).map(({ run }) => describeRun(run));
  return { ...storage, ...live, readRuns };
}

describe('the draft', () => {
  it('is never more than two seconds behind the recording', async () => {
    const { session, advance, readRuns } = await startRecording(2);

    for (let count = 0; count < 12; count++) {
      await advance(0.3);
      const [draft] = await readRuns('recovered');
      expect(session.run.durationSeconds - draft.durationSeconds).toBeLessThan(2);
    }
  });

  it('is written about once a second', async () => {
    const { hooks, advance } = await startRecording(2);
    let commitCount = 0;
    hooks.beforeStatement = (sql) => (commitCount += Number(sql === 'COMMIT'));

    await advance(10);

    expect(commitCount).toBe(10);
  });

  it('gets the last samples at once on pause', async () => {
    const { session, advance, readRuns } = await startRecording(1.7);

    session.pause();
    await advance(0);

    expect(await readRuns('recovered')).toEqual([describeRun(session.run)]);
  });

  it('gets a pending control change at once on backgrounding', async () => {
    const { session, simulator, advance, readRuns } = await startRecording(1.7);
    session.pause();
    await advance(0);
    session.setParameter('gain', 5);

    simulator.appState.setInBackground(true);
    await advance(0);

    expect(await readRuns('recovered')).toEqual([describeRun(session.run)]);
  });

  it('gets the last samples when the screen unmounts mid-run', async () => {
    const { session, stopKeeper, advance, readRuns } = await startRecording(1.7);

    stopKeeper();
    session.dispose();
    await advance(0);

    expect(await readRuns('recovered')).toEqual([describeRun(session.run)]);
  });

  it('is offered for recovery only after its keeper has stopped', async () => {
    const { store, stopKeeper, advance } = await startRecording(2);
    expect(await store.listRuns('recovered')).toHaveLength(0);

    stopKeeper();
    await advance(0);

    expect(await store.listRuns('recovered')).toHaveLength(1);
  });

  it('is deleted by Clear', async () => {
    const { session, advance, readRuns } = await startRecording(2);

    session.clear();
    await advance(0);

    expect(await readRuns('recovered')).toEqual([]);
  });

  it('keeps the table rows after Clear', async () => {
    const { session, advance, readRuns } = await startRecording(2);
    session.pressButton(['kept']);

    session.clear();
    await advance(0);

    expect(await readRuns('recovered')).toEqual([describeRun(session.run)]);
  });

  it('is deleted by discard', async () => {
    const { keeper, stopKeeper, advance, readRuns } = await startRecording(2);

    keeper.discard();
    stopKeeper();
    await advance(0);

    expect(await readRuns('recovered')).toEqual([]);
  });

  it('needs no timer while the run is paused', async () => {
    const { session, clock, advance } = await startRecording(2);

    session.pause();
    await advance(0);

    expect(clock.timerCount).toBe(0);
  });
});

describe('saving', () => {
  async function recordAndSave() {
    const context = await startRecording(2.5);
    context.session.pressButton(['kept']);
    context.session.pause();
    await context.keeper.save(RUN_DETAILS);
    return context;
  }

  it('turns the draft into the saved run', async () => {
    const { session, advance, readRuns } = await recordAndSave();
    await advance(2);

    expect(await readRuns('saved')).toEqual([describeRun(session.run)]);
    expect(await readRuns('recovered')).toEqual([]);
  });

  it('leaves the saved run unchanged when recording resumes', async () => {
    const { session, record, readRuns } = await recordAndSave();
    const expected = describeRun(session.run);

    await record(2);

    expect(await readRuns('saved')).toEqual([expected]);
  });

  it('starts a complete new draft when recording resumes', async () => {
    const { session, record, advance, readRuns } = await recordAndSave();

    await record(2);
    session.pause();
    await advance(0);

    expect(await readRuns('recovered')).toEqual([describeRun(session.run)]);
  });

  it('counts saved table rows as saved after Clear', async () => {
    const { session, keeper } = await recordAndSave();

    session.clear();

    expect(keeper.contentState).toBe('saved');
  });

  it('counts a control change as unsaved, because it changes the results', async () => {
    const { session, keeper } = await recordAndSave();

    session.setParameter('gain', 5);

    expect(keeper.contentState).toBe('unsaved');
  });
});

describe('full storage', () => {
  it('is reported while the recording goes on', async () => {
    const { connection, session, keeper, advance } = await startRecording(2);

    connection.isStorageFull = true;
    await advance(2);

    expect(keeper.failure.error).toBeInstanceOf(StorageFullError);
    expect(session.state.status).toBe('running');
  });

  it('is no longer reported once a retry has succeeded', async () => {
    const { connection, keeper, advance } = await startRecording(2);
    connection.isStorageFull = true;
    await advance(2);

    connection.isStorageFull = false;
    await advance(6);

    expect(keeper.failure).toBeNull();
  });

  it('leaves the content unsaved when saving fails', async () => {
    const { connection, keeper } = await startRecording(2);
    connection.isStorageFull = true;

    await expect(keeper.save(RUN_DETAILS)).rejects.toThrow(StorageFullError);

    expect(keeper.contentState).toBe('unsaved');
  });
});
