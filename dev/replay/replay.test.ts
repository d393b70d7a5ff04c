import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findBuiltInExperiment } from '@/experiments';
import { getValues } from '@test/engineHelpers';
import { createZip } from '@test/recordingHelpers';
import { ManualClock } from '../fakes/ManualClock';
import { createReplaySession } from './createReplaySession';
import { loadRecording } from './loadFiles';
import { runReplay } from './runReplay';

const directory = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

function createFile(name, contents) {
  writeFileSync(join(directory, name), contents);
  return join(directory, name);
}

async function runCommand(...args) {
  const result = { stdout: '', stderr: '' };
  const exitStatus = await runReplay(args, {
    log: (line) => (result.stdout += line),
    error: (line) => (result.stderr += line),
  });
  return { ...result, exitStatus };
}

const replayToJson = async (...args) => JSON.parse((await runCommand(...args)).stdout);

const recordingPath = createFile('turn.csv', 'time,wx,wy\n-0.5,1,0\n0.5,2,0\n1.5,3,0\n2.5,4,0');
const experimentJson = JSON.stringify({
  title: 'Scaled',
  inputs: [
    { id: 'turn', kind: 'gyroscope', outputs: { x: 'rate' } },
    { id: 'air', kind: 'pressure', outputs: { value: 'pressure' } },
  ],
  buffers: ['rate', 'pressure', 'factor', 'scaled', 'count'].map((id) => ({ id })),
  steps: [
    { id: 'scale', op: 'multiply', inputs: ['rate', 'factor'], outputs: ['scaled'] },
    { id: 'count', op: 'count', inputs: ['rate'], outputs: ['count'], params: {} },
  ],
  views: [{ id: 'view', elements: [] }],
});
const experimentPath = createFile('scaled.json', experimentJson);

describe('an export that holds a control value', () => {
  const exportText = 'Time (s),Rotation rate x (rad/s),Length L (m)\n0,1,0.412\n0.01,2,';
  const exportPath = createFile('pendulum.csv', exportText);

  it('sets the control', async () => {
    expect((await replayToJson('pendulum', exportPath)).lengthMeters).toBe(0.412);
  });

  it('is overridden by --set', async () => {
    const actual = await replayToJson('pendulum', exportPath, '--set', 'lengthMeters=0.8');
    expect(actual.lengthMeters).toBe(0.8);
  });
});

it('lists the built-in ids', async () => {
  expect(await replayToJson('--list')).toContain('gyroscope');
});

it('prints the last value of each buffer, and null for one without values', async () => {
  const expected = { rate: 4, pressure: null, factor: 10, scaled: 40, count: 4 };
  expect(await replayToJson(experimentPath, recordingPath, '--set', 'factor=10')).toEqual(expected);
});

it('reads an experiment from a zip', async () => {
  const zipPath = createFile('scaled.zip', createZip({ 'experiment.json': experimentJson }));
  expect(await replayToJson(zipPath, recordingPath)).toMatchObject({ rate: 4 });
});

it("includes both limits of a range in the file's own times", async () => {
  const actual = await replayToJson(experimentPath, recordingPath, '--range', '-0.5:1.5');
  expect(actual).toMatchObject({ rate: 3, count: 3 });
});

it('exports every row', async () => {
  const exportPath = join(directory, 'out.tsv');
  await runCommand('gyroscope', recordingPath, '--export', exportPath);
  const rows = readFileSync(exportPath, 'utf8').trim().split('\r\n').slice(1);
  expect(rows.map((row) => row.split('\t')[1])).toEqual(['1', '2', '3', '4']);
});

it.each([
  [[], 'Usage'],
  [['nothing', recordingPath], 'neither a built-in id'],
  [['gyroscope', directory], 'is not a file'],
  [['acceleration', recordingPath], "doesn't fit"],
  [[createFile('bad.json', experimentJson.replace('multiply', 'foo')), recordingPath], '"foo"'],
  [['gyroscope', recordingPath, '--set', 'time=1'], '--set must name a control'],
  [['gyroscope', recordingPath, '--range', '9:10'], 'holds no samples'],
  [['gyroscope', recordingPath, '--export', 'out.pdf'], '--export must end in'],
])('exits with status 1 and a message on stderr (%#)', async (args, message) => {
  const expected = { exitStatus: 1, stdout: '', stderr: expect.stringContaining(message) };
  expect(await runCommand(...args)).toEqual(expected);
});

describe('a served session', () => {
  async function playFor(seconds) {
    const clock = new ManualClock();
    const experiment = findBuiltInExperiment('gyroscope');
    const { feeds } = loadRecording([recordingPath], experiment);
    const session = createReplaySession(experiment, feeds, clock);
    await session.play();
    await clock.advance(seconds);
    return { clock, session, getRates: () => getValues(session.run, 'angularVelocityX') };
  }

  it('feeds the recording in real time', async () => {
    expect((await playFor(1.5)).getRates()).toEqual([1, 2]);
  });

  it('loses no sample at a pause', async () => {
    const { clock, session, getRates } = await playFor(1.5);
    session.pause();
    await session.play();
    await clock.advance(2.5);
    expect(getRates()).toEqual([1, 2, 3, 4]);
  });

  it('starts again after Clear', async () => {
    const { clock, session, getRates } = await playFor(2.5);
    session.clear();
    await session.play();
    await clock.advance(0.5);
    expect(getRates()).toEqual([1]);
  });
});
