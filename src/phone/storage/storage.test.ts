import { Platform } from 'react-native';
import { StorageFullError } from '@/services/storage';
import { createStorageServices } from '.';

const mockBasePath = Platform.select({
  ios: '/var/mobile/Containers/Data/Application/1234/Library',
  android: '/data/user/0/app.physicslab/databases',
});
const mockNativeDatabase = { execute: jest.fn(), close: jest.fn(), executeSync: jest.fn() };
const mockExcludeFromBackup = jest.fn();

// Runs op-sqlite's JavaScript for phones on a fake JSI object. Jest would resolve its Node build.
jest.mock('@op-engineering/op-sqlite', () => {
  global.__OPSQLiteProxy = {
    open: ({ name, location }) => ({
      ...mockNativeDatabase,
      getDbPath: () => `${mockBasePath}/${location}/${name}`,
    }),
  };
  return jest.requireActual('../../../node_modules/@op-engineering/op-sqlite/src/functions');
});
jest.mock('../../../modules/physics-lab-device', () => ({
  excludeFromBackup: (path) => mockExcludeFromBackup(path),
}));

function createDatabase({ pageCount = 0 } = {}) {
  jest.resetAllMocks();
  mockNativeDatabase.execute.mockImplementation(async (sql) => ({
    rows: sql === 'PRAGMA page_count' ? [{ page_count: pageCount }] : [],
  }));
  return createStorageServices().database;
}

async function createOpenDatabase(options?) {
  const database = createDatabase(options);
  await database.execute('SELECT 1');
  return database;
}

const getStatements = () => mockNativeDatabase.execute.mock.calls.map(([sql]) => sql);
const createSqliteError = (code) => Object.assign(new Error(`[op-sqlite] code ${code}`), { code });

it('turns on WAL, full syncs and foreign keys before the first statement', async () => {
  await createOpenDatabase();

  expect(getStatements().slice(0, -1)).toEqual(
    expect.arrayContaining([
      'PRAGMA journal_mode = WAL',
      'PRAGMA synchronous = FULL',
      'PRAGMA foreign_keys = ON',
    ]),
  );
});

it('turns on auto_vacuum before WAL writes the header of a new file', async () => {
  await createOpenDatabase();

  expect(getStatements().slice(1, 3)).toEqual([
    'PRAGMA auto_vacuum = FULL',
    'PRAGMA journal_mode = WAL',
  ]);
});

it('does not write the auto_vacuum mode to an existing file', async () => {
  await createOpenDatabase({ pageCount: 12 });

  expect(getStatements()).not.toContain('PRAGMA auto_vacuum = FULL');
});

it('excludes the directory of the database and its WAL from backups', async () => {
  await createOpenDatabase();

  expect(mockExcludeFromBackup.mock.calls).toEqual([[`${mockBasePath}/database`]]);
});

it('binds a view, not its whole backing buffer', async () => {
  const database = await createOpenDatabase();
  const view = new Uint8Array(100).subarray(8, 16);

  await database.execute('INSERT INTO t VALUES (?)', [view]);

  expect(mockNativeDatabase.execute.mock.lastCall[1][0]).toBe(view);
});

it('commits without blocking the JS thread', async () => {
  const database = await createOpenDatabase();

  await database.runTransaction(async () => {});

  expect(getStatements().slice(-2)).toEqual(['BEGIN', 'COMMIT']);
  expect(mockNativeDatabase.executeSync).not.toHaveBeenCalled();
});

it('reports SQLITE_FULL as a StorageFullError', async () => {
  const database = await createOpenDatabase();
  mockNativeDatabase.execute.mockRejectedValueOnce(createSqliteError(13));

  await expect(database.execute('INSERT INTO t VALUES (1)')).rejects.toThrow(StorageFullError);
});

it('passes other errors on unchanged', async () => {
  const database = await createOpenDatabase();
  const expected = createSqliteError(11);
  mockNativeDatabase.execute.mockRejectedValueOnce(expected);

  await expect(database.execute('SELECT 1')).rejects.toBe(expected);
});

it('closes a file that is not a database', async () => {
  const database = createDatabase();
  mockNativeDatabase.execute.mockRejectedValueOnce(createSqliteError(26));

  await expect(database.execute('SELECT 1')).rejects.toThrow('code 26');

  expect(mockNativeDatabase.close).toHaveBeenCalledTimes(1);
});
