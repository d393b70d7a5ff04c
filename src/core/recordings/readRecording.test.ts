import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createZip, importFile, readSensors } from '@test/recordingHelpers';
import { isRecordingFile } from './isRecordingFile';
import { readRecording } from './readRecording';
import { MAX_EXPANDED_BYTES, MAX_RECORDING_BYTES, RecordingError } from './refusals';
import { describeRowIssue } from './selectRows';

const HEADER = 'Time (s),Gyroscope x (rad/s),Gyroscope y (rad/s)';
const CLEAN = `${HEADER}\n0.5,-1.25,2\n1.5,0,1234.5\n`;
const EXPECTED = { gyroscope: { t: [0.5, 1.5], x: [-1.25, 0], y: [2, 1234.5] } };
const withSemicolons = CLEAN.replaceAll(',', ';');

const getIssues = (text) => importFile(text).series[0].issues.map(describeRowIssue);
const createLongText = (rowCount) =>
  [HEADER, ...Array.from({ length: rowCount }, (_, i) => `${i / 8},${i},${-i}`)].join('\r\n');

describe('the same table, saved another way', () => {
  it.each([
    ['as it is', CLEAN],
    ['with semicolons', withSemicolons],
    ['with tabs', CLEAN.replaceAll(',', '\t')],
    ['with decimal commas', withSemicolons.replaceAll('.', ',')],
    ['with quoted decimal commas', `${HEADER}\n"0,5","-1,25",2\n"1,5",0,"1234,5"`],
    ['with thousands separators', CLEAN.replace('1234.5', '"1,234.5"')],
    ['with points between thousands', withSemicolons.replaceAll('.', ',').replace('1234', '1.234')],
    ['with exponents', CLEAN.replace('1234.5', '1.2345E3')],
    ['with a typographic minus sign', CLEAN.replace('-', '−')],
    ['with a negative in brackets', CLEAN.replace('-1.25', '(1.25)')],
    ['with a byte order mark', `\uFEFF${CLEAN}`],
    ['with CRLF', CLEAN.replaceAll('\n', '\r\n')],
    ['with CR', CLEAN.replaceAll('\n', '\r')],
    ['below title rows', `Lab 3, group B\nSamples,2\nDevice,Pixel\n\n${CLEAN}`],
    ['with blank lines', CLEAN.replaceAll('\n', '\n \n,,\n')],
    ['with trailing separators', CLEAN.replaceAll('\n', ',\n')],
    ['with spaces after separators', CLEAN.replaceAll(',', ', ')],
    ['in another column order', 'y (rad/s),x (rad/s),t\n2,-1.25,0.5\n1234.5,0,1.5'],
    ['with a row of units', CLEAN.replace(HEADER, 'time,gyro x,gyro y\ns,rad/s,rad/s')],
    ['with a column of notes', `${HEADER},Note\n0.5,-1.25,2,"go, now"\n1.5,0,1234.5,`],
    ['with a stray quote', `${HEADER},Note\n0.5,-1.25,2,"go\n1.5,0,1234.5,`],
    ['with the newest row first', `${HEADER}\n1.5,0,1234.5\n0.5,-1.25,2`],
    ['in a zip', createZip({ 'Raw Data.csv': CLEAN, '__MACOSX/._Raw Data.csv': '\0' })],
  ])('%s', (_, contents) => {
    expect(readSensors(contents)).toEqual(EXPECTED);
  });

  it('in Windows-1252', () => {
    const bytes = Buffer.from('Time (s),Field x (µT)\n0,48', 'latin1');
    expect(readSensors(bytes)).toEqual({ magnetometer: { t: [0], x: [48] } });
  });
});

describe('a file of many chunks', () => {
  const text = createLongText(20_000);

  it.each([
    ['as text', text],
    ['in a zip', createZip({ 'a.csv': text })],
  ])('keeps every row %s', (_, contents) => {
    const expected = Array.from({ length: 20_000 }, (_, index) => index);
    expect(readSensors(contents).gyroscope.x).toEqual(expected);
  });

  it('reports increasing progress', () => {
    const fractions = [...readRecording([{ name: 'a.csv', bytes: strToU8(text) }])];
    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  });

  it('numbers its rows as a spreadsheet does', () => {
    expect(getIssues(`Title\n\n${text.replace(',15000,', ',oops,')}`)).toEqual([
      'Row 15004: "Gyroscope x (rad/s)" holds text instead of a number ("oops").',
    ]);
  });
});

describe('rows with a problem', () => {
  it('reads an empty cell as NaN', () => {
    expect(readSensors(`${HEADER}\n0,,2\n1,3,4`).gyroscope.x).toEqual([NaN, 3]);
  });

  it('keeps negative times', () => {
    expect(readSensors(`${HEADER}\n-0.5,1,1\n0.5,2,2`).gyroscope.t).toEqual([-0.5, 0.5]);
  });

  it('keeps the last of the rows with one time', () => {
    expect(readSensors(`${HEADER}\n0,1,0\n1,2,0\n1,3,0`).gyroscope.x).toEqual([1, 3]);
  });

  it('drops only the row whose time is far ahead', () => {
    const text = `${HEADER}\n0,0,0\n100,0,0\n2,0,0\n3,0,0`;
    expect(readSensors(text).gyroscope.t).toEqual([0, 2, 3]);
  });

  it.each([
    ['0,1,1\n0,2,2\n0,3,3', '2 rows, from row 2: the next row has the same time.'],
    ['1,1,1\n2,1,1\n0,1,1\n3,1,1', 'Row 4: the time is out of order.'],
    ['0,1,1\n,2,2', 'Row 3: the row has no time.'],
    ['0,1,1\n1,2,2,5', 'Row 3: the row has more values than the table has columns.'],
    ['0,1,1\n1,2', 'Row 3: the file ends in the middle of the row.'],
  ])('explains %j', (rows, expected) => {
    expect(getIssues(`${HEADER}\n${rows}`)).toEqual([expected]);
  });
});

describe('refusals', () => {
  function declareSize(zip, byteCount) {
    const offset = Buffer.from(zip).lastIndexOf('PK\x01\x02') + 24;
    new DataView(zip.buffer).setUint32(offset, byteCount, true);
    return zip;
  }

  it.each([
    ['an empty file', '', 'is empty'],
    ['a header without rows', HEADER, 'no rows of numbers'],
    ['UTF-16', Buffer.from(CLEAN, 'utf16le'), 'CSV UTF-8'],
    ['unquoted decimal commas', `${HEADER}\n0,5,1,25,2,5\n`, 'semicolons between the columns'],
    ['an ambiguous comma', 'Time (s),Light (lx)\n0,"1,250"', 'Row 2 has "1,250"'],
    ['too many columns', `${'a,'.repeat(300)}\n${'1,'.repeat(300)}`, 'more than 250 columns'],
    ['a file above the limit', new Uint8Array(MAX_RECORDING_BYTES + 1), 'larger than 100 MB'],
    [
      'too many values',
      `${'a,'.repeat(200)}\n1,1${'\n'.repeat(200_000)}${'1,'.repeat(200)}`,
      'more than 15 million values',
    ],
    ['a workbook', createZip({ 'xl/workbook.xml': '<a/>' }), 'Save it as CSV'],
    ['a zip without a table', createZip({ 'photo.jpg': 'x' }), 'no CSV or TSV file'],
    ['a zip with a bad table', createZip({ 'a.csv': HEADER }), 'a.csv: This file has no rows'],
    ['a truncated zip', createZip({ 'a.csv': CLEAN }).slice(0, 60), 'damaged'],
    [
      'a zip that expands too far',
      declareSize(zipSync({ 'a.csv': strToU8(CLEAN) }, { level: 0 }), MAX_EXPANDED_BYTES + 1),
      'unpacks to more than 250 MB',
    ],
    ['a zip that understates its size', declareSize(createZip({ 'a.csv': CLEAN }), 9), 'damaged'],
  ])('names the cause for %s', (_, contents, message) => {
    expect(() => importFile(contents)).toThrow(message);
  });

  it('names a table that it leaves out of a zip', () => {
    const zip = createZip({ 'a.csv': CLEAN, 'b.csv': 'Time (s),Light (lx)\n0,"1,250"' });
    expect(importFile(zip).notes).toEqual([expect.stringContaining('b.csv: Row 2')]);
  });

  it('throws nothing but a RecordingError for a corrupted file', () => {
    const originals = [
      strToU8(CLEAN),
      createZip({ 'a.csv': CLEAN, 'Metadata.csv': 'platform\nios' }),
    ];
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 6 });
    const property = fc.property(fc.constantFrom(...originals), edits, (original, changes) => {
      const bytes = original.slice();
      for (const [index, byte] of changes) bytes[index % bytes.length] = byte;
      try {
        return importFile(bytes).series.every(({ times }) => times.every(Number.isFinite));
      } catch (error) {
        return error instanceof RecordingError;
      }
    });
    fc.assert(property, { numRuns: 500 });
  });
});

describe('isRecordingFile', () => {
  it.each([
    ['a table', strToU8(CLEAN), true],
    ['a table in UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'), true],
    ['a zip of tables', createZip({ 'a.csv': CLEAN }), true],
    ['JSON', strToU8('\uFEFF {"a": 1,\n"b": 2}'), false],
    ['XML', strToU8('<phyphox a="1,2">\n'), false],
    ['a zip with an experiment', createZip({ 'experiment.json': '{}', 'a.csv': CLEAN }), false],
    ['a damaged zip', strToU8('PK,\n'), false],
    ['an empty file', new Uint8Array(0), false],
  ])('for %s', (_, bytes, expected) => {
    expect(isRecordingFile(bytes)).toBe(expected);
  });
});
