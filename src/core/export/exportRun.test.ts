import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { crc32 } from 'node:zlib';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { read, utils } from 'xlsx';
import { createTimes, parseExperiment } from '@test/engineHelpers';
import { Engine } from '../engine/Engine';
import { exportRun } from './exportRun';
import { createTable } from './table';
import { WorkbookSizeError, writeWorkbook } from './workbook';

const createGraph = (...bindings) => ({ id: bindings.join(), type: 'graph', bindings });

/** `time` and `x` share a clock, `pressure` has its own, and `length` is a parameter. */
function createRun({
  x = {},
  views = [[createGraph('time', 'x')]],
  titles = ['Motion', 'Air'],
} = {}) {
  return new Engine(
    parseExperiment({
      inputs: [
        { id: 'motion', kind: 'accelerometer', outputs: { t: 'time', x: 'x' } },
        { id: 'air', kind: 'pressure', outputs: { value: 'pressure' } },
      ],
      buffers: [
        { id: 'length', name: 'Length', unit: 'm', initialValue: 0.5 },
        { id: 'x', name: 'x', unit: 'm/s²', ...x },
        { id: 'pressure', name: 'Pressure', unit: 'hPa' },
        { id: 'time', name: 'Time', unit: 's' },
      ],
      views: views.map((elements, i) => ({ id: `view${i}`, title: titles[i], elements })),
    }),
  );
}

function recordValues(values, options) {
  const run = createRun(options);
  run.appendSamples('motion', { times: createTimes(values.length, 2), channels: { x: values } });
  return run;
}

const exportChunks = (run, options) =>
  exportRun(run, { format: 'csv', decimalSeparator: '.', bufferIds: ['time', 'x'], ...options });
const exportBytes = (run, options) => Buffer.concat([...exportChunks(run, options)]);
// `strFromU8` drops the byte order mark.
const exportLines = (run, options) =>
  strFromU8(exportBytes(run, options)).split('\r\n').slice(0, -1);

const doubles = fc.array(fc.double({ noNaN: true, noDefaultInfinity: true }), { minLength: 1 });

describe('CSV and TSV', () => {
  it('writes exactly the selected buffers, with the time first and units in the headers', () => {
    expect(exportLines(recordValues([1.5, -2]))).toEqual(['Time (s),x (m/s²)', '0.5,1.5', '1,-2']);
  });

  it('starts with a UTF-8 byte order mark', () => {
    expect([...exportBytes(recordValues([1])).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it.each([
    ['csv', ',', '0,5;1,5'],
    ['tsv', '.', '0.5\t1.5'],
    ['tsv', ',', '0,5\t1,5'],
  ])('writes %s with the decimal separator "%s"', (format, decimalSeparator, expected) => {
    expect(exportLines(recordValues([1.5]), { format, decimalSeparator })[1]).toBe(expected);
  });

  it('keeps every bit of every value', () => {
    fc.assert(
      fc.property(doubles, (values) => {
        const actual = exportLines(recordValues(values), { bufferIds: ['x'] }).slice(1);
        expect(actual.map(Number)).toEqual(values.map((value) => value + 0));
      }),
    );
  });

  it('leaves the cell of a NaN empty', () => {
    expect(exportLines(recordValues([NaN]))[1]).toBe('0.5,');
  });

  it('writes no blank line for a NaN in a single column', () => {
    expect(exportLines(recordValues([NaN, 1]), { bufferIds: ['x'] }).slice(1)).toEqual(['""', '1']);
  });

  it('groups columns by clock, puts parameters last and pads shorter columns', () => {
    const run = recordValues([1, 2]);
    run.appendSamples('air', { times: [0.1], channels: { value: [1013] } });

    expect(exportLines(run, { bufferIds: undefined })).toEqual([
      'Time (s),x (m/s²),Pressure (hPa),Length (m)',
      '0.5,1,1013,0.5',
      '1,2,,',
    ]);
  });

  it('keeps the values of a rolling buffer beside their times', () => {
    const run = recordValues([1, 2, 3], { x: { maxLength: 1 } });

    expect(exportLines(run).slice(1)).toEqual(['0.5,', '1,', '1.5,3']);
  });

  it.each([
    ['=1+1', "'=1+1"],
    [' @SUM(A1)', " '@SUM(A1)"],
    ['a;=1+1', "a;'=1+1"],
    ['"x";y', '"x";y'],
    ['a,b', 'a,b'],
    ['a\tb\nc', 'a b c'],
    ['温度', '温度'],
  ])('keeps the name %j as text in one field', (name, expected) => {
    const [header] = exportLines(recordValues([1], { x: { name, unit: '' } }));

    expect(Papa.parse(header, { delimiter: ',' }).data).toEqual([['Time (s)', expected]]);
  });

  it('rejects an unknown buffer id', () => {
    expect(() => exportChunks(recordValues([1]), { bufferIds: ['y'] })).toThrow('received "y"');
  });
});

describe.each([
  [
    'SheetJS',
    async (bytes) => {
      const { SheetNames, Sheets } = read(bytes);
      const getRows = (sheet) => utils.sheet_to_json(Sheets[sheet], { header: 1, defval: null });
      return SheetNames.map((sheet) => ({ sheet, data: getRows(sheet) }));
    },
  ],
  ['read-excel-file', readWorkbook],
])('XLSX read by %s', (_, readSheets) => {
  const exportSheets = (run, options) =>
    readSheets(exportBytes(run, { format: 'xlsx', ...options }));

  it("gives each view a sheet with the view's selected buffers as numbers", async () => {
    const run = recordValues([1.5, NaN], {
      views: [[createGraph('time', 'x')], [createGraph('pressure')]],
    });
    run.appendSamples('air', { times: [0.1], channels: { value: [1013] } });

    expect(await exportSheets(run, { bufferIds: ['time', 'x', 'pressure'] })).toEqual([
      {
        sheet: 'Motion',
        data: [
          ['Time (s)', 'x (m/s²)'],
          [0.5, 1.5],
          [1, null],
        ],
      },
      { sheet: 'Air', data: [['Pressure (hPa)'], [1013]] },
    ]);
  });

  it('keeps the position of a row without any value', async () => {
    const [{ data }] = await exportSheets(recordValues([NaN, 2]), { bufferIds: ['x'] });

    expect(data).toEqual([['x (m/s²)'], [null], [2]]);
  });

  it('adds a sheet for selected buffers that no view shows', async () => {
    const sheets = await exportSheets(recordValues([1]), { bufferIds: ['x', 'length'] });

    expect(sheets[1]).toEqual({ sheet: 'Other data', data: [['Length (m)'], [0.5]] });
  });

  it('keeps the sheet of a view without selected buffers', async () => {
    const sheets = await exportSheets(
      recordValues([1], { views: [[], [createGraph('time', 'x')]] }),
    );

    expect(sheets[0]).toEqual({ sheet: 'Motion', data: [] });
  });

  it('includes the time of a graph that binds only its values', async () => {
    const [{ data }] = await exportSheets(recordValues([1], { views: [[createGraph('x')]] }));

    expect(data[0]).toEqual(['Time (s)', 'x (m/s²)']);
  });

  it.each(['=1+1', '"x";y', '<a>&b', '温度'])('keeps the name %j as text', async (name) => {
    const [{ sheet, data }] = await exportSheets(
      recordValues([1], { x: { name, unit: '' }, titles: [name] }),
    );

    expect([sheet, data[0][1]]).toEqual([name, name]);
  });

  it('keeps every value of a workbook that is too large for compression', async () => {
    const values = createTimes(16_000, 7);

    const [{ data }] = await exportSheets(recordValues(values));

    expect(data.slice(1).map((row) => row[1])).toEqual(values);
  });

  it('addresses columns beyond Z', async () => {
    const expected = Array.from({ length: 60 }, (_, index) => index);
    const table = createTable(
      expected.map((value) => ({
        header: 'a',
        startIndex: 0,
        length: 1,
        getValues: () => Float64Array.of(value),
      })),
    );
    const chunks = [...writeWorkbook([{ title: 'Wide', table }])];

    const [{ data }] = await readSheets(Buffer.concat(chunks.map((chunk) => chunk.content)));

    expect(data[1]).toEqual(expected);
  });
});

it('stores the CRC-32 of a worksheet that was written in several chunks', () => {
  const path = 'xl/worksheets/sheet1.xml';
  const bytes = exportBytes(recordValues(createTimes(3000, 7)), { format: 'xlsx' });

  // In a central directory record, the checksum starts 30 bytes before the path.
  const actual = bytes.readUInt32LE(bytes.lastIndexOf(path) - 30);

  expect(actual).toBe(crc32(unzipSync(bytes)[path]));
});

it('keeps every bit of every value in a workbook', () => {
  fc.assert(
    fc.property(doubles, (values) => {
      const { Sheets } = read(exportBytes(recordValues(values), { format: 'xlsx' }), {
        cellText: false,
      });
      const actual = values.map((_, index) => Sheets.Motion[`B${index + 2}`].v);
      expect(actual).toEqual(values.map((value) => value + 0));
    }),
    { numRuns: 20 },
  );
});

it('refuses a workbook that would exceed the zip size limit before writing a byte', () => {
  const table = { headers: [], columns: Array(51), rowCount: 1_000_000 };

  expect(() => writeWorkbook([{ title: 'Huge', table }]).next()).toThrow(WorkbookSizeError);
});

describe.each(['csv', 'xlsx'])('streaming %s', (format) => {
  it('exports the values at the time of the call', () => {
    jest.useFakeTimers();
    const run = recordValues([1, 2]);
    const expected = exportBytes(run, { format });

    const chunks = exportChunks(run, { format });
    run.clear();
    run.appendSamples('motion', { times: [7, 8, 9], channels: { x: [7, 8, 9] } });

    expect(Buffer.concat([...chunks])).toEqual(expected);
    jest.useRealTimers();
  });

  it('yields chunks below 1 MB however long the run is', () => {
    const chunks = [...exportChunks(recordValues(createTimes(100_000, 7)), { format })];

    expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(1e6);
  });

  it('reports progress that rises to 1', () => {
    const fractions = [];

    exportBytes(recordValues(createTimes(40_000, 7)), {
      format,
      onProgress: (f) => fractions.push(f),
    });

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(new Set(fractions).size).toBeGreaterThan(3);
    expect(fractions.at(-1)).toBe(1);
  });
});
