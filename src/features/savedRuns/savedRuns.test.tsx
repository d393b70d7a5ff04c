import { screen } from '@testing-library/react-native';
import { createFakeStorageServices } from '@dev/fakes/storage';
import {
  countRuns,
  createTestPhone,
  enterText,
  getAxisReadoutLabels,
  press,
  renderApp,
} from '@test/renderApp';

const DEFAULT_RUN_ROW = /^Acceleration \(raw\) 1,/;

async function recordRun(seconds) {
  const phone = await renderApp('/experiment/acceleration');
  await press('Play');
  await phone.advance(seconds);
  return phone;
}

async function recordAndSave({ name = '', note = '' } = {}) {
  const phone = await recordRun(2.15);
  await press('Save');
  await screen.findByDisplayValue('Acceleration (raw) 1');
  const readoutLabels = getAxisReadoutLabels();
  if (name) await enterText('Name', name);
  if (note) await enterText('Note (optional)', note);
  await press('Save run');
  await screen.findByRole('button', { name: /^Options for / });
  return { ...phone, readoutLabels };
}

/** Launches the app on the database as it is now, without letting the running app clean up. */
async function relaunchAfterCrash({ services, advance }) {
  await services.database.execute('SELECT 1');
  const fileBytes = services.databaseConnection.exportFile();
  await screen.unmount();
  await advance(0);
  const phone = await createTestPhone();
  Object.assign(phone.services, await createFakeStorageServices(fileBytes));
  return renderApp('/', phone);
}

describe('saving', () => {
  it('leads to the list, which shows the name and duration', async () => {
    await recordAndSave({ name: ' Lift ' });

    expect(screen.getByRole('button', { name: /^Lift, .*2027.* · 0:02\.0$/ })).toBeOnTheScreen();
  });

  it('returns to the live run with Back', async () => {
    const { readoutLabels } = await recordAndSave();

    await press('Back');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(getAxisReadoutLabels()).toEqual(readoutLabels);
  });

  it('refuses a blank name', async () => {
    await recordRun(1);
    await press('Save');
    await enterText('Name', '  ');

    await press('Save run');

    expect(screen.getByText('Give the run a name.')).toBeOnTheScreen();
  });

  it('asks before a typed note is discarded', async () => {
    await recordRun(1);
    await press('Save');
    await enterText('Note (optional)', 'Third floor');

    await press('Close');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('a saved run', () => {
  it('shows its readouts and note after a restart', async () => {
    const phone = await recordAndSave({ note: 'Third floor' });
    await relaunchAfterCrash(phone);

    await press(DEFAULT_RUN_ROW);

    expect(await screen.findByText('Third floor')).toBeOnTheScreen();
    expect(getAxisReadoutLabels()).toEqual(phone.readoutLabels);
  });

  it('has its new name in the list after Rename', async () => {
    await recordAndSave();
    await press(DEFAULT_RUN_ROW);
    await press('Rename');
    await enterText('Name', 'Lift');
    await press('Save changes');
    await screen.findByRole('heading', { name: 'Lift' });

    await press('Back');

    expect(await screen.findByRole('button', { name: /^Lift,/ })).toBeOnTheScreen();
  });

  it('is gone from the list after Delete', async () => {
    await recordAndSave();
    await press(DEFAULT_RUN_ROW);

    await press('Delete');
    await press('Delete run');

    expect(await screen.findByText('No saved runs yet')).toBeOnTheScreen();
  });

  it('shows the intact values when a chunk of times is missing', async () => {
    const { services, readoutLabels } = await recordAndSave();
    await services.database.execute("DELETE FROM run_chunks WHERE series_key LIKE 'times:%'");

    await press(DEFAULT_RUN_ROW);

    expect(await screen.findByText('Some values are damaged')).toBeOnTheScreen();
    expect(getAxisReadoutLabels()).toEqual(readoutLabels);
  });

  it('explains damage instead of crashing', async () => {
    const { services } = await recordAndSave();
    await services.database.execute("UPDATE run_definitions SET definition_json = '{'");

    await press(DEFAULT_RUN_ROW);

    expect(await screen.findByText('Can’t open this run')).toBeOnTheScreen();
  });
});

describe('leaving unsaved data', () => {
  it('keeps recording when the question is cancelled', async () => {
    await recordRun(2);

    await press('Back');
    await press('Cancel');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('also asks about kept points after Clear', async () => {
    const { advance } = await renderApp('/experiment/pendulum');
    await press('Play');
    await advance(8);
    await press('Keep this point');
    await press('Clear');
    await press('Clear run');

    await press('Back');

    expect(screen.getByText(/discard it, the points that you kept will be/)).toBeOnTheScreen();
  });

  it('says that only the changes are lost when the run was saved before', async () => {
    const { advance } = await recordAndSave();
    await press('Back');
    await press('Play');
    await advance(1);

    await press('Back');

    expect(screen.getByText(/only those changes are lost/)).toBeOnTheScreen();
  });

  it('asks again after the saved copy was deleted', async () => {
    await recordAndSave();
    await press(/^Options for /);
    await press('Delete');
    await press('Delete run');
    await screen.findByText('No saved runs yet');
    await press('Back');

    await press('Back');

    expect(screen.getByText(/your measurements will be deleted/)).toBeOnTheScreen();
  });

  it('leaves no draft after Discard', async () => {
    const phone = await recordRun(2);

    await press('Back');
    await press('Discard run');

    await screen.findByText('No saved runs yet');
    expect(await countRuns(phone)).toBe(0);
  });

  it('lists the run on Home after Save and leave', async () => {
    const { advance } = await renderApp('/');
    await press(/^Acceleration \(raw\), /);
    await press('Play');
    await advance(2);

    await press('Back');
    await press('Save and leave');
    await screen.findByDisplayValue('Acceleration (raw) 1');
    await press('Save run');

    expect(await screen.findByRole('button', { name: DEFAULT_RUN_ROW })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Experiments' })).toBeOnTheScreen();
  });
});

it('offers the run on Home after a crash, at most two seconds short', async () => {
  await relaunchAfterCrash(await recordRun(5.15));

  await press('Save and open');

  expect(await screen.findByLabelText(/^Duration 0:0[345]\.\d$/)).toBeOnTheScreen();
});

describe('full storage', () => {
  async function recordOnFullPhone() {
    const phone = await recordRun(0.5);
    phone.services.databaseConnection.isStorageFull = true;
    await phone.advance(2);
    await press('Pause');
    return phone;
  }

  it('shows a banner until a retry succeeds', async () => {
    const phone = await recordOnFullPhone();
    expect(await screen.findByText('Storage is full')).toBeOnTheScreen();
    phone.services.databaseConnection.isStorageFull = false;

    await press('Try again');
    await phone.advance(1);

    expect(screen.queryByText('Storage is full')).toBeNull();
  });

  it('keeps the typed name when saving fails', async () => {
    await recordOnFullPhone();
    await press('Save');
    await enterText('Name', 'Lift');

    await press('Save run');

    expect(await screen.findByText(/storage is full\. Free some space/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Lift')).toBeOnTheScreen();
  });

  it('still exports', async () => {
    const phone = await recordOnFullPhone();

    await press('Export');
    await press(/^Export \d+ rows$/);
    await phone.advance(1);

    expect(phone.services.files.sharedFiles).toHaveLength(1);
  });
});
