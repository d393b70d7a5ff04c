import { createFakeStorageServices } from '@dev/fakes/storage';
import { SerialDatabase } from './SerialDatabase';

async function createNumberTable() {
  const { database } = await createFakeStorageServices();
  await database.execute('CREATE TABLE numbers (value)');
  return database;
}

function insertThenFail(database, value) {
  return database.runTransaction(async (transaction) => {
    await transaction.execute('INSERT INTO numbers VALUES (?)', [value]);
    await new Promise(setImmediate);
    throw new Error('injected failure');
  });
}

it('rolls back a transaction that rejects', async () => {
  const database = await createNumberTable();

  await expect(insertThenFail(database, 1)).rejects.toThrow('injected failure');

  expect(await database.execute('SELECT value FROM numbers')).toEqual([]);
});

it('keeps a concurrent statement out of an open transaction', async () => {
  const database = await createNumberTable();

  await Promise.allSettled([
    insertThenFail(database, 1),
    database.execute('INSERT INTO numbers VALUES (2)'),
  ]);

  expect(await database.execute('SELECT value FROM numbers')).toEqual([{ value: 2 }]);
});

it('reports the original error when SQLite has already rolled back', async () => {
  const database = await createNumberTable();
  await database.execute('PRAGMA max_page_count = 3');

  const result = database.runTransaction((transaction) =>
    transaction.execute('INSERT INTO numbers VALUES (zeroblob(100000))'),
  );

  await expect(result).rejects.toThrow('database or disk is full');
});

it('opens the connection again after opening failed', async () => {
  const { databaseConnection } = await createFakeStorageServices();
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('unable to open database file'))
    .mockResolvedValue(databaseConnection);
  const database = new SerialDatabase(openConnection);
  await expect(database.execute('SELECT 1')).rejects.toThrow('unable to open');

  expect(await database.execute('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
