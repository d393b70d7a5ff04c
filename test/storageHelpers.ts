import { Engine } from '@/core/engine/Engine';
import { RunSession } from '@/core/session/RunSession';
import { migrateDatabase } from '@/storage/migrations';
import { DraftKeeper } from '@/storage/runs/DraftKeeper';
import { RunStore } from '@/storage/runs/RunStore';
import { SerialDatabase } from '@/storage/SerialDatabase';
import { ManualClock } from '@dev/fakes/ManualClock';
import { createFakeStorageServices } from '@dev/fakes/storage';
import { Simulator } from '@dev/simulation/Simulator';
import { createTimes, parseExperiment } from './engineHelpers';

export const RUN_DETAILS = { name: 'Trial', note: '', startedAt: new Date('2027-01-11T09:30:00Z') };

/** Has every kind of buffer: unlimited and rolling streams, events, frames, a table, a control. */
export function createMixedExperiment({ rollingLength = 150 } = {}) {
  return parseExperiment({
    id: 'mixed',
    title: 'Mixed',
    inputs: [
      { id: 'motion', kind: 'accelerometer', rateHz: 100, outputs: { t: 't', x: 'x' } },
      { id: 'rotation', kind: 'gyroscope', rateHz: 100, outputs: { x: 'rolling' } },
    ],
    buffers: [
      ...['t', 'x', 'crossings', 'spectrum', 'frequency', 'kept'].map((id) => ({ id })),
      { id: 'rolling', maxLength: rollingLength },
      { id: 'scaled', unit: 'm' },
      { id: 'gain', initialValue: 2 },
    ],
    steps: [
      { id: 'scale', op: 'multiply', inputs: ['x', 'gain'], outputs: ['scaled'] },
      { id: 'cross', op: 'threshold', inputs: ['scaled', '0.5'], outputs: ['crossings'] },
      {
        id: 'transform',
        op: 'fft',
        inputs: ['scaled'],
        outputs: ['spectrum', 'frequency'],
        params: { sampleCount: 16 },
      },
      { id: 'keep', op: 'append', inputs: ['scaled'], outputs: ['kept'] },
    ],
    views: [
      {
        id: 'view',
        elements: [
          { id: 'result', type: 'value', bindings: ['scaled'], prominent: true },
          { id: 'history', type: 'spectrogram', bindings: ['spectrum'] },
          { id: 'button', type: 'button', bindings: ['kept'] },
        ],
      },
    ],
  });
}

/** Copies everything that a view or an export can read from `run` into plain values. */
export function describeRun(run) {
  const { experiment, durationSeconds, pauseTimes, inputStatistics } = run;
  const buffers = [...run.buffers.values()].map((buffer) => ({
    id: buffer.definition.id,
    kind: buffer.kind,
    clockId: buffer.clockId,
    startIndex: buffer.startIndex,
    values: [...buffer.getValues()],
    times: buffer.times && [...buffer.times.getRange(buffer.startIndex, buffer.endIndex)],
    frames: buffer.kind === 'array' && listFrames(buffer),
  }));
  return { experiment, durationSeconds, pauseTimes: [...pauseTimes], inputStatistics, buffers };
}

function listFrames(buffer) {
  return Array.from({ length: buffer.endIndex - buffer.startIndex }, (_, offset) => {
    const { x, y } = buffer.getFrame(buffer.startIndex + offset);
    return [...x, ...y];
  });
}

/** Opens a migrated store. `hooks.beforeStatement` sees each later statement, and may throw. */
export async function createTestStore(fileBytes?) {
  const { databaseConnection: connection } = await createFakeStorageServices(fileBytes);
  const hooks = { beforeStatement(sql, parameters) {} };
  const database = new SerialDatabase(async () => ({
    async execute(sql, parameters = []) {
      hooks.beforeStatement(sql, parameters);
      return connection.execute(sql, parameters);
    },
  }));
  await migrateDatabase(database);
  return { connection, database, hooks, store: new RunStore(database) };
}

/** Creates a live run on a simulated phone, with a started `DraftKeeper`. */
export function createKeptSession(store, experiment = createMixedExperiment()) {
  const clock = new ManualClock();
  const simulator = new Simulator(clock);
  const session = new RunSession(experiment, simulator);
  const keeper = new DraftKeeper(session, store, simulator);
  const stopKeeper = keeper.start();

  /** Also waits for the writes that are under way. */
  async function advance(seconds) {
    await clock.advance(seconds);
    await new Promise(setImmediate);
  }
  async function record(seconds) {
    await session.play();
    await advance(seconds);
  }
  return { clock, simulator, session, keeper, stopKeeper, advance, record };
}

/** Returns the stored runs of one kind, newest first, as a restarted app would find them. */
export async function readAfterRestart(connection, kind) {
  const { store, connection: copy } = await createTestStore(connection.exportFile());
  const summaries = await store.listRuns(kind);
  const storedRuns = await Promise.all(summaries.map(({ id }) => store.openRun(id)));
  copy.sqlite.close();
  return storedRuns;
}

const MIXED_RATE_HZ = 1000;

export function appendMixedSamples(engine, count) {
  const times = createTimes(count, MIXED_RATE_HZ, engine.durationSeconds);
  const channels = { x: times.map((time) => Math.sin(40 * time)) };
  engine.appendSamples('motion', { times, channels });
  engine.appendSamples('rotation', { times, channels });
  engine.analyze();
}

export function createRecordedEngine(sampleCount = 2500, options?) {
  const engine = new Engine(createMixedExperiment(options));
  appendMixedSamples(engine, sampleCount);
  engine.pressButton(['kept']);
  engine.endSegment();
  engine.analyze();
  return engine;
}
