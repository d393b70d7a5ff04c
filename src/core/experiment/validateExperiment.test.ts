import { BUILT_IN_EXPERIMENTS } from '@/experiments';
import { createSpectrumFile } from '@test/experimentFiles';
import { validateExperiment } from './validateExperiment';

function getMessages(editFile) {
  const file = createSpectrumFile();
  editFile(file);
  const result = validateExperiment(file);
  return result.status === 'valid' ? [] : result.issues.map((issue) => issue.message);
}

function addSteps(file, count, createStep, maxLength = 4096) {
  for (let index = 0; index < count; index++) {
    file.buffers.push({ id: `result${index}`, maxLength });
    file.steps.push({ id: `step${index}`, outputs: [`result${index}`], ...createStep() });
  }
}

it.each(BUILT_IN_EXPERIMENTS)('accepts the built-in $id unchanged', (experiment) => {
  expect(validateExperiment(experiment)).toEqual({ status: 'valid', experiment });
});

it.each([0, 4096, 48_000, 1_000_000])('accepts an FFT of a buffer with maxLength %d', (length) => {
  expect(getMessages((file) => (file.buffers[0].maxLength = length))).toEqual([]);
});

it.each([
  [
    'an unknown operation',
    (file) => (file.steps[0].op = 'foo'),
    'Step 1 uses an operation this app doesn\'t know: "foo".',
  ],
  [
    'an unknown input kind',
    (file) => (file.inputs[0].kind = 'thermometer'),
    'Input 1 uses a sensor this app doesn\'t know: "thermometer".',
  ],
  [
    'a dangling buffer reference',
    (file) => (file.steps[0].inputs = ['noise']),
    'Step 1 uses data that doesn\'t exist: "noise".',
  ],
  [
    'a step that reads its own result',
    (file) => (file.steps[0].inputs = ['spectrum']),
    'Step 1 uses "Spectrum" before it has been calculated.',
  ],
  [
    'a buffer with two writers',
    (file) => (file.steps[0].outputs[2] = 'sound'),
    'Step 1 writes to "Sound", which something else already fills.',
  ],
  [
    'a parameter out of range',
    (file) => (file.steps[0].params = { sampleCount: -1 }),
    expect.stringMatching(/^Step 1: ".+" must be a whole number from 0 to 65536\.$/),
  ],
  ['a missing title', (file) => delete file.title, 'The experiment has no title.'],
  ['a blank title', (file) => (file.title = '  '), 'The experiment has no title.'],
  [
    'a title of 81 characters',
    (file) => (file.title = 'x'.repeat(81)),
    'The experiment: "title" can have at most 80 characters.',
  ],
  [
    'a number in quotes',
    (file) => (file.inputs[0].rateHz = '100'),
    'Input 1: "rateHz" must be a number.',
  ],
  [
    'a maxLength above the cap',
    (file) => (file.buffers[1].maxLength = 1_000_001),
    'Buffer 2: "maxLength" can be at most 1000000.',
  ],
  [
    'a binding that is not a string',
    (file) => (file.views[0].elements[0].bindings[1] = 7),
    'Item 1 of view 1: entry 2 of "bindings" must be text in quotes.',
  ],
  [
    'more than 60 steps',
    (file) => addSteps(file, 60, () => ({ op: 'abs', inputs: ['1'] })),
    'The experiment: "steps" can have at most 60 entries.',
  ],
])('reports %s, and nothing else', (_, editFile, expected) => {
  expect(getMessages(editFile)).toEqual([expected]);
});

it('lists structural and semantic errors together', () => {
  const actual = getMessages((file) => {
    delete file.title;
    file.buffers[0].maxLength = 'many';
    file.steps[0].op = 'foo';
  });

  expect(actual).toEqual([
    'The experiment has no title.',
    'Buffer 1: "maxLength" must be a number.',
    expect.stringContaining('"foo"'),
  ]);
});

it('reports only "Update the app" for a newer schemaVersion', () => {
  const actual = getMessages((file) => Object.assign(file, { schemaVersion: 2, buffers: 'new' }));

  expect(actual).toEqual([expect.stringMatching(/^Update the app\./)]);
});

it('refuses streams that would hold more than 256 MB', () => {
  const actual = getMessages((file) =>
    addSteps(file, 32, () => ({ op: 'abs', inputs: ['sound'] }), 1_000_000),
  );

  expect(actual).toEqual([expect.stringMatching(/about 27\d MB of memory.*limit is 256 MB/)]);
});

it('refuses more work per second than the limit', () => {
  const createStep = () => ({ op: 'fft', inputs: ['sound'], params: { sampleCount: 65_536 } });

  expect(getMessages((file) => addSteps(file, 20, createStep))).toEqual([
    expect.stringContaining('step 2 does the most work'),
  ]);
});

it('refuses a list of 200,000 entries with one message', () => {
  expect(getMessages((file) => (file.buffers = Array(200_000).fill(0)))).toHaveLength(1);
});

it('drops step parameters that the operation does not declare', () => {
  const file = createSpectrumFile();
  file.steps[0].params = { window: 'none', comment: { author: 'x' } };

  expect(validateExperiment(file)).toHaveProperty('experiment.steps.0.params', { window: 'none' });
});
