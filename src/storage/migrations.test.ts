import { readFileSync } from 'node:fs';
import { createFakeStorageServices } from '@dev/fakes/storage';
import { getValues } from '@test/engineHelpers';
import { migrateDatabase, MIGRATIONS, NewerDatabaseError } from './migrations';
import { RunStore } from './runs/RunStore';
import { readSettings } from './settings';

async function openVersion1() {
  const services = await createFakeStorageServices();
  const sql = readFileSync(require.resolve('@test/fixtures/databaseVersion1.sql'), 'utf8');
  services.databaseConnection.sqlite.exec(sql);
  return services;
}

const readSchema = async (database) =>
  (await database.execute('SELECT sql FROM sqlite_schema ORDER BY name')).map(({ sql }) =>
    sql?.replace(/\s+/g, ' '),
  );

describe('a version 1 database', () => {
  it('gets the same schema as a fresh install', async () => {
    const [{ database: upgraded }, { database: fresh }] = [
      await openVersion1(),
      await createFakeStorageServices(),
    ];

    await migrateDatabase(upgraded);
    await migrateDatabase(fresh);

    expect(await readSchema(upgraded)).toEqual(await readSchema(fresh));
  });

  it('keeps its run', async () => {
    const { database } = await openVersion1();
    await migrateDatabase(database);

    const { run, summary, hasGaps } = await new RunStore(database).openRun(1);

    expect(summary).toMatchObject({ name: 'Lift 1', note: 'Going up', durationSeconds: 1.5 });
    expect(hasGaps).toBe(false);
    expect(getValues(run, 'time')).toEqual([0.5, 1, 1.5]);
    expect(getValues(run, 'pressure')).toEqual([1013.25, 1013, 1012.5]);
    expect(getValues(run, 'spectrum')).toEqual([0, 0.25, 0.125]);
    expect(getValues(run, 'floors')).toEqual([4]);
  });

  it('keeps its settings', async () => {
    const { database } = await openVersion1();
    await migrateDatabase(database);

    expect(await readSettings(database)).toMatchObject({
      theme: 'dark',
      remotePort: 9090,
      haptics: false,
    });
  });
});

it('applies only the migrations that are missing', async () => {
  const { database } = await openVersion1();

  await migrateDatabase(database, [...MIGRATIONS, ['ALTER TABLE runs ADD COLUMN tag DEFAULT 7']]);

  expect(await database.execute('SELECT tag FROM runs')).toEqual([{ tag: 7 }]);
});

it('leaves the file unchanged when a migration fails', async () => {
  const { database, databaseConnection } = await openVersion1();
  const expected = databaseConnection.exportFile();

  const migrations = [...MIGRATIONS, ['DELETE FROM runs', 'DROP TABLE missing']];
  await expect(migrateDatabase(database, migrations)).rejects.toThrow('no such table');

  expect(databaseConnection.exportFile()).toEqual(expected);
});

it('leaves the file of a newer app unchanged', async () => {
  const { database, databaseConnection } = await openVersion1();
  await database.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const expected = databaseConnection.exportFile();

  await expect(migrateDatabase(database)).rejects.toThrow(NewerDatabaseError);

  expect(databaseConnection.exportFile()).toEqual(expected);
});

it('replaces only a damaged setting with its default', async () => {
  const { database } = await openVersion1();
  await migrateDatabase(database);
  await database.execute("UPDATE settings SET value = '80' WHERE key = 'remotePort'");

  expect(await readSettings(database)).toMatchObject({ remotePort: 8080, theme: 'dark' });
});
