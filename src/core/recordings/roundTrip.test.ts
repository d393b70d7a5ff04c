import * as fc from 'fast-check';
import { Engine } from '@/core/engine/Engine';
import { INPUT_KIND_DESCRIPTORS } from '@/core/experiment/inputKinds';
import { exportRun } from '@/core/export/exportRun';
import { BUILT_IN_EXPERIMENTS, findBuiltInExperiment } from '@/experiments';
import { createTimes, finishRun, getValues, parseExperiment } from '@test/engineHelpers';
import { createZip, importFile } from '@test/recordingHelpers';
import { readKeptValues } from './exportedSettings';
import { feedEngine } from './feedEngine';
import { requireFeeds } from './matchInputs';
import { readRecording } from './readRecording';
import { runToCompletion } from '../common/slices';

const FORMATS = ['csv', 'tsv'].flatMap((format) =>
  ['.', ','].map((decimalSeparator) => ({ format, decimalSeparator })),
);

function importRun(contents, experiment) {
  const mapped = importFile(contents, { experiments: [experiment, ...BUILT_IN_EXPERIMENTS] });
  const engine = new Engine(experiment);
  runToCompletion(feedEngine(engine, requireFeeds(experiment, mapped), mapped.pauseTimes));
  return engine;
}

const exportAndImport = (engine, options) =>
  importRun(Buffer.concat([...exportRun(engine, options)]), engine.experiment);

function getInputValues(engine) {
  const bufferIds = engine.experiment.inputs.flatMap((input) => Object.values(input.outputs));
  return bufferIds.filter(Boolean).map((bufferId) => [bufferId, getValues(engine, bufferId)]);
}

it('imports any values that it exported, under any names, on two clocks', () => {
  const experiment = parseExperiment({
    inputs: [
      { id: 'slow', kind: 'light', outputs: { t: 'slowTime', value: 'lamp' } },
      { id: 'fast', kind: 'gyroscope', outputs: { t: 'fastTime', x: 'swing', z: 'twist' } },
    ],
    buffers: [
      { id: 'slowTime', name: 'Time', unit: 's' },
      { id: 'lamp', name: 'Lamp; "left", bright' },
      { id: 'fastTime', name: 'Time', unit: 's' },
      { id: 'swing', name: 'Swing', unit: 'rad/s' },
      { id: 'twist', name: 'Twist', unit: 'rad/s' },
      { id: 'doubled', name: 'Rotation x', unit: 'rad/s' },
    ],
    steps: [{ id: 'step', op: 'multiply', inputs: ['swing', '2'], outputs: ['doubled'] }],
  });
  // Adding 0 turns -0, which is written as "0", into 0.
  const value = fc.oneof(
    fc.double({ noNaN: true, noDefaultInfinity: true }).map((number) => number + 0),
    fc.integer({ min: -9999, max: 9999 }).map((number) => number / 1000),
  );
  const values = fc.array(value, { minLength: 1, maxLength: 30 });

  const property = fc.property(values, values, fc.constantFrom(...FORMATS), (lamp, x, options) => {
    const engine = new Engine(experiment);
    const z = x.map((number, index) => (index % 3 === 1 ? NaN : number));
    engine.appendSamples('slow', { times: createTimes(lamp.length, 3), channels: { value: lamp } });
    engine.appendSamples('fast', { times: createTimes(x.length, 100), channels: { x, z } });
    finishRun(engine);
    expect(getInputValues(exportAndImport(engine, options))).toEqual(getInputValues(engine));
  });
  fc.assert(property, { numRuns: 60 });
});

const recordedExperiments = BUILT_IN_EXPERIMENTS.filter(
  ({ inputs }) =>
    inputs.length > 0 && inputs.every(({ cameraMeasure }) => cameraMeasure !== 'rowLuminance'),
);

it.each(recordedExperiments)('imports the export of $id to the same samples', (experiment) => {
  const engine = new Engine(experiment);
  experiment.inputs.forEach(({ id, kind }, inputIndex) => {
    const times = createTimes(12, 20 + inputIndex);
    const keys = INPUT_KIND_DESCRIPTORS[kind].channels.map(({ key }) => key);
    const channels = keys.map((key, index) => [key, times.map((t) => t + index + inputIndex)]);
    engine.appendSamples(id, { times, channels: Object.fromEntries(channels) });
  });
  finishRun(engine);
  expect(getInputValues(exportAndImport(engine, FORMATS[1]))).toEqual(getInputValues(engine));
});

it.each(FORMATS)(
  'restores the kept points of a $format export with "$decimalSeparator"',
  (options) => {
    const pendulum = findBuiltInExperiment('pendulum');
    const keptIds = pendulum.steps.find(({ op }) => op === 'append').outputs;
    const expected = new Map(keptIds.map((id, index) => [id, Float64Array.of(0.25, 1.5 + index)]));
    const engine = new Engine(pendulum);
    engine.appendSamples(pendulum.inputs[0].id, { times: [1, 2, 3], channels: { x: [0.5, 0, 1] } });
    engine.setTableColumns(expected);
    const bytes = Buffer.concat([...exportRun(engine, options)]);

    const recording = runToCompletion(readRecording([{ name: 'Pendulum.csv', bytes }]));

    expect(readKeptValues(recording, pendulum)).toEqual(expected);
  },
);

it('does not pair values that were exported without their times with another clock', () => {
  const experiment = parseExperiment({
    inputs: [{ id: 'microphone', kind: 'microphone', outputs: { value: 'Sound' } }],
    buffers: [{ id: 'Sound' }, { id: 'Peak' }],
    steps: [{ id: 'step', op: 'max', inputs: ['Sound'], outputs: ['Peak'] }],
  });
  const text = 'Sound,Time of Peak (s),Peak\n0.1,0.1,0.1\n0.2,0.2,0.3';
  expect(importFile(text, { experiments: [experiment] })).toMatchObject({
    series: [],
    notes: ['Microphone data was exported without its times, so it is not used.'],
  });
});

describe('feeding an engine', () => {
  const gyroscope = findBuiltInExperiment('gyroscope');

  it('ends a segment at each pause of the recording', () => {
    const zip = createZip({
      'Raw Data.csv': 'time,wx\n0.1,1\n0.2,1\n0.3,1\n5,1',
      'meta/time.csv': 'event,experiment time\nSTART,0\nPAUSE,0.25\nSTART,0.25',
    });
    expect(importRun(zip, gyroscope).pauseTimes).toEqual([0.25, 5]);
  });

  it('feeds an accelerometer input with linear acceleration', () => {
    const engine = importRun('time,ax,aT\n0,0.5,0.5', findBuiltInExperiment('acceleration'));
    expect(getValues(engine, 'accelerationX')).toEqual([0.5]);
  });

  it('names both sensors when the recording does not fit', () => {
    expect(() => importRun('time,Bx\n0,1', gyroscope)).toThrow(
      'which uses gyroscope. It has magnetometer.',
    );
  });
});
