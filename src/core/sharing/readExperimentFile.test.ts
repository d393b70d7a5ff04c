import * as fc from 'fast-check';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { BUILT_IN_EXPERIMENTS } from '@/experiments';
import { runScene } from '@dev/simulation/runScene';
import { createSpectrumFile, encodeJson, zipExperiment } from '@test/experimentFiles';
import { GraphModel } from '../display/graph/GraphModel';
import { listElements } from '../experiment/views';
import { packExperiment } from './packExperiment';
import { readExperimentFile } from './readExperimentFile';
import { MAX_EXPERIMENT_FILE_BYTES, REFUSALS } from './refusals';

const file = createSpectrumFile();
const jsonBytes = encodeJson(file);
const jsonText = JSON.stringify(file, null, 2);
const oversizedBytes = strToU8(jsonText + ' '.repeat(MAX_EXPERIMENT_FILE_BYTES));
const builtInArbitrary = fc.constantFrom(...BUILT_IN_EXPERIMENTS.map(({ id }) => id));
const getBuiltIn = (id) => BUILT_IN_EXPERIMENTS.find((experiment) => experiment.id === id)!;

/** As macOS writes it: the sizes follow the data instead of preceding it. */
function zipWithDataDescriptor() {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('experiment.json');
  zip.add(entry);
  entry.push(jsonBytes, true);
  zip.end();
  return new Uint8Array(Buffer.concat(chunks));
}

function zipWithUnderstatedSize() {
  const zip = Buffer.from(zipSync({ 'experiment.json': oversizedBytes }));
  const centralHeaderOffset = zip.lastIndexOf('PK\x01\x02');
  zip.writeUInt32LE(jsonBytes.length, centralHeaderOffset + 24);
  return new Uint8Array(zip);
}

function listPaths(value, path: string[] = []): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [...path, key],
    ...listPaths(value[key], [...path, key]),
  ]);
}

it.each([
  ['a zip', zipExperiment(file)],
  ['a byte order mark', strToU8(`\uFEFF${jsonText}`)],
  ['CRLF line ends', strToU8(jsonText.replaceAll('\n', '\r\n'))],
  ['unknown fields', encodeJson({ ...file, author: { name: 'x' } })],
  [
    'a zipped directory',
    zipSync({ Lab: { 'Experiment.JSON': jsonBytes, 'a.json': strToU8('1') } }),
  ],
  ['a renamed entry', zipSync({ 'fork.json': jsonBytes })],
  ['an uncompressed entry', zipSync({ 'experiment.json': jsonBytes }, { level: 0 })],
  ['a data descriptor', zipWithDataDescriptor()],
  [
    '__MACOSX entries',
    zipSync({ __MACOSX: { '._experiment.json': strToU8('x') }, 'experiment.json': jsonBytes }),
  ],
])('reads the same experiment from a file with %s', (_, bytes) => {
  const expected = readExperimentFile(jsonBytes);

  expect(expected.status).toBe('valid');
  expect(readExperimentFile(bytes)).toEqual(expected);
});

it.each([
  ['an empty file', new Uint8Array(0), REFUSALS.empty],
  ['a file over 5 MB', oversizedBytes, REFUSALS.tooLarge],
  ['a zip that expands past 5 MB', zipSync({ 'a.json': oversizedBytes }), REFUSALS.expandsTooFar],
  ['a zip that understates its size', zipWithUnderstatedSize(), REFUSALS.damagedZip],
  ['a truncated zip', zipExperiment(file).slice(0, 200), REFUSALS.damagedZip],
  ['a zip without an experiment', zipSync({ 'notes.txt': jsonBytes }), REFUSALS.noEntry],
  [
    'a zip with two experiments',
    zipSync({ a: { 'experiment.json': jsonBytes }, b: { 'experiment.json': jsonBytes } }),
    REFUSALS.severalEntries,
  ],
  ['a phyphox file', strToU8('<?xml version="1.0"?>\n<phyphox version="1.7">'), REFUSALS.phyphox],
  ['a zipped phyphox file', zipSync({ 'a.phyphox': strToU8('<phyphox>') }), REFUSALS.phyphox],
  ['Latin-1 text', new Uint8Array(Buffer.from('{"unit":"m/s²"}', 'latin1')), REFUSALS.notUtf8],
  ['a PDF', strToU8('%PDF-1.7'), REFUSALS.notExperiment],
  ['truncated JSON', jsonBytes.slice(0, 100), expect.stringContaining('cut off')],
])('refuses %s', (_, bytes, message) => {
  expect(readExperimentFile(bytes)).toEqual({ status: 'refused', messages: [message] });
});

it('reads back the experiment that was packed', () => {
  const text = fc.string({
    unit: fc.oneof(fc.string({ unit: 'binary' }), fc.constant('\uFFFD')),
    maxLength: 2,
  });
  fc.assert(
    fc.property(builtInArbitrary, text, text, (id, title, description) => {
      const experiment = { ...getBuiltIn(id), title: `(${title})`, description };

      const actual = readExperimentFile(packExperiment(experiment));

      expect(actual).toEqual({ status: 'valid', experiment });
    }),
  );
});

it('never throws for a zip with a changed byte', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(255), (index, byte) => {
      const bytes = zipExperiment(file);
      bytes[index % bytes.length] = byte;

      expect(['valid', 'refused']).toContain(readExperimentFile(bytes).status);
    }),
    { numRuns: 300 },
  );
});

it('either refuses a mutated file with a message, or runs it without throwing', async () => {
  const literal = fc.constantFrom(
    undefined,
    null,
    true,
    '',
    '0',
    '-1',
    '1e999',
    0,
    -1,
    2,
    0.001,
    1e9,
    [],
    {},
  );
  const mutation = fc.record({
    pathIndex: fc.nat(),
    donorIndex: fc.nat(),
    literal,
    usesDonor: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      builtInArbitrary,
      mutation,
      async (id, { pathIndex, donorIndex, ...change }) => {
        const json = JSON.parse(JSON.stringify(getBuiltIn(id)));
        const paths = listPaths(json);
        const getValue = (path) => path.reduce((value, key) => value[key], json);
        const path = paths[pathIndex % paths.length];
        // A value from another entry of the same list is the most likely to pass the schema.
        const donorPaths = paths.filter(
          (other) => other[0] === path[0] && other.length === path.length,
        );
        const donor = structuredClone(getValue(donorPaths[donorIndex % donorPaths.length]));
        getValue(path.slice(0, -1))[path[path.length - 1]] = change.usesDonor
          ? donor
          : change.literal;

        const result = readExperimentFile(encodeJson(json));

        if (result.status === 'refused') return void expect(result.messages[0]).toMatch(/\w+ \w+/);
        const { session } = await runScene(result.experiment, { durationSeconds: 0.3 });
        const elements = listElements(result.experiment);
        for (const element of elements.filter(({ type }) => type === 'graph')) {
          new GraphModel(element).getData(session.run, 100);
        }
        expect(session.run.durationSeconds).toBeCloseTo(0.3);
      },
    ),
    { numRuns: 200 },
  );
});
