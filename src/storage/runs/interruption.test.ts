import { Random } from '@dev/simulation/Random';
import {
  createKeptSession,
  createTestStore,
  describeRun,
  readAfterRestart,
  RUN_DETAILS,
} from '@test/storageHelpers';

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;
const SEED = 5;

/**
 * Records, changes a control, keeps a row, saves, resumes and saves again. Write number
 * `faultIndex` fails, and after a crash so does every later statement. Returns the run as it was
 * at the start of each transaction that committed.
 */
async function runScenario(faultIndex, isCrash) {
  const { connection, database, hooks, store } = await createTestStore();
  const { session, simulator, keeper, record, advance } = createKeptSession(store);
  const random = new Random(SEED);
  simulator.seed = SEED;

  let writeCount = 0;
  hooks.beforeStatement = (sql) => {
    const isFault = WRITE_PATTERN.test(sql) && writeCount++ === faultIndex;
    if (isFault || (isCrash && writeCount > faultIndex)) throw new Error('injected fault');
  };
  const committed = { saved: [], recovered: [] };
  const runTransaction = database.runTransaction.bind(database);
  database.runTransaction = async (runStatements) => {
    const description = describeRun(session.run);
    const result = await runTransaction(runStatements);
    committed.recovered = [description];
    return result;
  };
  async function pauseAndSave() {
    session.pause();
    await keeper.save(RUN_DETAILS);
    committed.saved.unshift(committed.recovered.pop());
  }

  await record(2 + random.getUniform());
  session.setParameter('gain', 3);
  session.pressButton(['kept']);
  await advance(1 + random.getUniform());
  await pauseAndSave().catch(() => {});
  await record(1 + random.getUniform());
  await pauseAndSave().catch(() => {});
  return { connection, session, keeper, committed, writeCount };
}

async function readRuns(connection, kind) {
  const storedRuns = await readAfterRestart(connection, kind);
  expect(storedRuns.filter((storedRun) => storedRun.hasGaps)).toEqual([]);
  return storedRuns.map(({ run }) => describeRun(run));
}

async function listWriteIndices() {
  const { writeCount, committed } = await runScenario(Infinity, false);
  expect(committed.saved).toHaveLength(2);
  expect(writeCount).toBeGreaterThan(30);
  return [...Array(writeCount).keys()];
}

it('finds exactly the committed runs after a crash at any write', async () => {
  for (const faultIndex of await listWriteIndices()) {
    const { connection, committed } = await runScenario(faultIndex, true);
    // SQLite discards the transaction of a crashed process when the file is next opened.
    await connection.execute('ROLLBACK').catch(() => {});

    const saved = await readRuns(connection, 'saved');
    const recovered = await readRuns(connection, 'recovered');

    expect({ faultIndex, saved, recovered }).toEqual({ faultIndex, ...committed });
    connection.sqlite.close();
  }
});

it('saves the whole run after any one write has failed', async () => {
  for (const faultIndex of await listWriteIndices()) {
    const { connection, session, keeper } = await runScenario(faultIndex, false);
    if (keeper.contentState === 'unsaved') await keeper.save(RUN_DETAILS);

    const [actual] = await readRuns(connection, 'saved');

    expect({ faultIndex, ...actual }).toEqual({ faultIndex, ...describeRun(session.run) });
    connection.sqlite.close();
  }
});
