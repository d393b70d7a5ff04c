import { createZip, importFile, readSensors, toArrays } from '@test/recordingHelpers';
import { createRole, setRole } from './editMapping';
import { runToCompletion } from '../common/slices';
import { extractSeries } from './extractSeries';

const G = 9.80665;

describe('one column', () => {
  it.each([
    ['Acceleration x (m/s^2)', 2, 'accelerometer', 'x', 2],
    ['Acceleration with g y (m/s²)', 2, 'accelerometer', 'y', 2],
    ['Linear Acceleration z (m/s^2)', 2, 'linearAcceleration', 'z', 2],
    ['Lineare Beschleunigung x [m/s²]', 2, 'linearAcceleration', 'x', 2],
    ['Aceleración y (m/sÂ²)', 2, 'accelerometer', 'y', 2],
    ['加速度x（m/s²）', 2, 'accelerometer', 'x', 2],
    ['Przyspieszenie z (m/s²)', 9.8, 'accelerometer', 'z', 9.8],
    ['Przyspieszenie z (m/s²)', 0.1, 'linearAcceleration', 'z', 0.1],
    ['accel_x_g', 2, 'accelerometer', 'x', 2 * G],
    ['accZ', 9.5, 'accelerometer', 'z', 9.5],
    ['gFx', 2, 'accelerometer', 'x', 2 * G],
    ['ax', 2, 'linearAcceleration', 'x', 2],
    ['wy', 2, 'gyroscope', 'y', 2],
    ['Gyro X (deg/s)', 180, 'gyroscope', 'x', Math.PI],
    ['Bz', 2, 'magnetometer', 'z', 2],
    ['Magnetic field x (G)', 0.5, 'magnetometer', 'x', 50],
    ['X (hPa)', 990, 'pressure', 'value', 990],
    ['Druck in kPa', 99, 'pressure', 'value', 990],
    ['p', 99_000, 'pressure', 'value', 990],
    ['Illuminance (lx)', 2, 'light', 'value', 2],
    ['I', 2, 'light', 'value', 2],
    ['Distance (cm)', 2, 'proximity', 'value', 2],
    ['Recording (a.u.)', 0.5, 'microphone', 'value', 0.5],
    ['Hue (°)', 2, 'camera', 'hue', 2],
  ])('reads "%s" = %d as %s', (header, value, kind, channel, expected) => {
    expect(readSensors(`Time (s),${header}\n0,${value}`)).toEqual({
      [kind]: { t: [0], [channel]: [expect.closeTo(expected, 9)] },
    });
  });

  it.each(['Gravity x (m/s²)', 'Absolute acceleration (m/s²)', 'Speed (m/s)', 'Position x (m)'])(
    'ignores "%s"',
    (header) => {
      expect(importFile(`Time (s),${header}\n0,1`).mapping.size).toBe(1);
    },
  );
});

describe('time', () => {
  it.each([
    ['Zeit (ms)', '500', '750', [0.5, 0.75]],
    ['Süre (s)', '18', '19', [18, 19]],
    ['time_ms', '500', '750', [0.5, 0.75]],
    ['timestamp', '1700000000000', '1700000000250', [0, 0.25]],
    ['time', '1700000000000000000', '1700000000250000000', [0, 0.25]],
    ['time', '2018-10-03 17:23:55.5000', '2018-10-03 17:23:55.7500', [0, 0.25]],
    ['time', '23:59:59:750', '00:00:00:250', [0, 0.5]],
    ['time', '59:59.5', '00:00.5', [0, 1]],
  ])('reads "%s" from %s to %s', (header, first, second, expected) => {
    const { t } = readSensors(`${header},wx\n${first},1\n${second},2`).gyroscope;
    expect(t).toEqual(expected.map((time) => expect.closeTo(time, 5)));
  });

  it('gives each sensor the time column on its left', () => {
    expect(readSensors('Time (s),Pressure (hPa),Time (s),wx\n1,990,0.1,5\n,,0.2,6')).toEqual({
      pressure: { t: [1], value: [990] },
      gyroscope: { t: [0.1, 0.2], x: [5, 6] },
    });
  });
});

describe('questions', () => {
  it.each([
    ['time,x,y,z\n0,1,2,3', 'which sensor recorded "x"'],
    ['time,accX,accY,accZ\n0,0,0,1', 'unit of "accX"'],
    ['time,ax,ay,az\n0,0,0,1', 'unit of "ax"'],
    ['time,gyro_x\n0,1', 'unit of "gyro_x"'],
    ['time,Pressure (psi)\n0,14', 'unit of "Pressure (psi)"'],
    ['time,wx\n0,1\n20,1\n40,1', 'unit of "time"'],
    ['wx,wy\n0,1', 'no time column'],
  ])('asks about %j instead of guessing', (text, message) => {
    const { series, problems } = importFile(text);
    expect(series).toEqual([]);
    expect([...problems.values()][0].message).toContain(message);
  });

  it('says so when two files hold one sensor', () => {
    const zip = createZip({ 'a.csv': 'time,wx\n0,1', 'b.csv': 'time,wx\n0,2' });
    expect(importFile(zip).notes).toEqual([
      'Rotation rate appears again in b.csv. The first one is used.',
    ]);
  });
});

describe('Sensor Logger', () => {
  const createTable = (z) => `time,seconds_elapsed,z,y,x\n1794750194385976300,0.5,${z},2,1`;
  const createMetadata = (platform, isStandardised) =>
    `version,platform,standardisation\n3,${platform},${isStandardised}`;

  it('prefers the total acceleration to the uncalibrated one', () => {
    const zip = createZip({
      'AccelerometerUncalibrated.csv': createTable(9),
      'Accelerometer.csv': createTable(0.1),
      'Gravity.csv': createTable(9.7),
      'TotalAcceleration.csv': createTable(9.8),
      'Annotation.csv': '',
      'Metadata.csv': createMetadata('android', false),
    });
    expect(readSensors(zip)).toEqual({
      linearAcceleration: { t: [0.5], x: [1], y: [2], z: [0.1] },
      accelerometer: { t: [0.5], x: [1], y: [2], z: [9.8] },
    });
  });

  it.each([
    [false, { linearAcceleration: -3, accelerometer: G, gyroscope: 3 }],
    [true, { linearAcceleration: 3, accelerometer: -1, gyroscope: 3 }],
  ])('converts iOS acceleration unless it is standardised (%s)', (isStandardised, expected) => {
    const zip = createZip({
      'Accelerometer.csv': createTable(3),
      'AccelerometerUncalibrated.csv': createTable(-1),
      'Gyroscope.csv': createTable(3),
      'Metadata.csv': createMetadata('ios', isStandardised),
    });
    const actual = importFile(zip).series.map(({ kind, channels }) => [kind, channels.z[0]]);
    expect(Object.fromEntries(actual)).toEqual(expected);
  });

  it('points out the sign of a file without its metadata', () => {
    const { notes } = importFile(createTable(1), { name: 'Accelerometer.csv' });
    expect(notes).toEqual([expect.stringContaining('opposite sign')]);
  });

  it('reads a negative speed as unknown', () => {
    const text = 'time,seconds_elapsed,speed,horizontalAccuracy,longitude,latitude\n1,2,-1,4,6,50';
    expect(readSensors(text).location).toEqual({
      t: [2],
      speed: [NaN],
      accuracy: [4],
      longitude: [6],
      latitude: [50],
    });
  });
});

it("leaves out Physics Toolbox's rows from before the first position", () => {
  const text = 'time,Latitude,Longitude\n0.1,0,0\n0.2,50.778,6.078';
  expect(readSensors(text).location.t).toEqual([0.2]);
});

it("takes the pauses and the sensors from phyphox's file names and metadata", () => {
  const zip = createZip({
    'Linear Accelerometer.csv': '"Time (s)","X (m/s^2)"\n0,9.8',
    'meta/time.csv': '"event";"experiment time"\nSTART;0\nPAUSE;2,5E0\nSTART;2,5E0\nPAUSE;4',
  });
  expect(importFile(zip)).toMatchObject({
    series: [{ kind: 'linearAcceleration' }],
    pauseTimes: [2.5],
  });
});

it('does not take a spectrum for the sensor whose unit it has', () => {
  const zip = createZip({
    'FFT.csv': 'Frequency (Hz),Acceleration x (m/s^2)\n0,5',
    'Raw Data.csv': 'Time (s),Acceleration x (m/s^2)\n0,1',
  });
  expect(readSensors(zip)).toEqual({ accelerometer: { t: [0], x: [1] } });
});

describe('corrections', () => {
  function correctColumn(text, columnIndex, getRole) {
    const { recording, mapping } = importFile(text);
    const [table] = recording.tables;
    const reference = { table, column: table.columns[columnIndex] };
    const role = getRole(mapping, reference);
    return toArrays(runToCompletion(extractSeries(recording, setRole(mapping, reference, role))));
  }

  it('applies the sensor and unit of one axis to the others', () => {
    const actual = correctColumn('time,x,y\n0,1,2', 1, (mapping, reference) => ({
      ...createRole(mapping, reference, 'accelerometer'),
      unit: 'g',
    }));
    expect(actual).toEqual({ accelerometer: { t: [0], x: [G], y: [2 * G] } });
  });

  it('swaps two axes', () => {
    const actual = correctColumn('time,wx,wy\n0,1,2', 1, (mapping, { column }) => ({
      ...mapping.get(column),
      channel: 'y',
    }));
    expect(actual.gyroscope).toEqual({ t: [0], x: [2], y: [1] });
  });

  it('takes a role from the column that had it', () => {
    const actual = correctColumn('time,Light (lx),Other\n0,1,2', 2, (mapping, reference) =>
      createRole(mapping, reference, 'light'),
    );
    expect(actual.light.value).toEqual([2]);
  });

  it('leaves out a column', () => {
    expect(correctColumn('time,wx,wy\n0,1,2', 1, () => null).gyroscope).toEqual({ t: [0], y: [2] });
  });
});
