import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readExperimentFile } from '@/core/sharing/readExperimentFile';
import { listExperiments } from '@/storage/experiments';
import { createTestPhone, enterText, press, renderApp, searchHome } from '@test/renderApp';

async function enterTitle(title) {
  await press('Meta', 'tab');
  await enterText('Title', title);
}

async function buildSpectrum() {
  await press('Microphone');
  await press('Analysis', 'tab');
  await press(/^Fourier transform/);
  await press('Views', 'tab');
  await press('Graph');
  await enterTitle('Tuning fork');
}

async function saveSpectrum() {
  const phone = await renderApp('/editor');
  await buildSpectrum();
  await press('Save');
  await screen.findByRole('button', { name: 'Play' });
  return phone;
}

async function openRowMenu() {
  await press('Back');
  await searchHome('fork');
  await press('Options for Tuning fork');
}

it('acceptance check 5, custom FFT: is listed after 12 taps or fewer and peaks at 1 kHz', async () => {
  const { services, advance } = await renderApp('/');
  await press('Add');
  await press('New experiment');
  await buildSpectrum();
  await press('Save');
  // Each press plays one haptic tap.
  expect(services.system.hapticCount).toBeLessThanOrEqual(12);
  await screen.findByRole('button', { name: 'Play' });
  await press('Back');
  await searchHome('fork');
  expect(await screen.findByRole('heading', { name: 'My experiments' })).toBeOnTheScreen();

  await press('Tuning fork, Microphone');
  await press('Play');
  await advance(1);
  await press('Pause');
  await press('Export');
  await press(/^Export /);
  await advance(1);

  const [header, ...rows] = new TextDecoder()
    .decode(services.files.sharedFiles[0].bytes)
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  const [xIndex, yIndex] = ['Frequency (Hz)', 'Spectrum'].map((name) => header.indexOf(name));
  const peakRow = rows.reduce((peak, row) => (+row[yIndex] > +peak[yIndex] ? row : peak));
  expect(Math.abs(+peakRow[xIndex] - 1000)).toBeLessThan(48_000 / 4096);
});

it('links an unknown name in a formula to a new slider', async () => {
  await renderApp('/editor');
  await press('Accelerometer');
  await press('Analysis', 'tab');
  await press('Formula');
  await enterText('Formula', 'Mass * Acceleration x');

  await press('Add a slider for “Mass”');

  expect(screen.getByRole('button', { name: 'Insert Mass' })).toBeOnTheScreen();
  expect(screen.queryByText(/There is no/)).toBeNull();
});

it('shows the live result of a step after an edit', async () => {
  const { advance } = await renderApp('/editor');
  await press('Microphone');
  await press('Live', 'switch');
  await press('Analysis', 'tab');
  await press(/^Fourier transform/);

  await advance(0.5);
  await advance(1);

  expect(screen.getByLabelText(/^Peak frequency: (1000|999)(\.\d)? Hz$/)).toBeOnTheScreen();
});

it('switches Live off and explains a denied permission', async () => {
  const phone = await createTestPhone();
  phone.services.permissions.microphone!.request = async () => false;
  await renderApp('/editor', phone);
  await press('Microphone');
  await phone.advance(0.5);

  await press('Live', 'switch');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Live' })).not.toBeChecked();
});

it('leads from the list of errors to the form of the step', async () => {
  await renderApp('/editor');
  await press('Analysis', 'tab');
  await press('Formula');
  await enterText('Formula', '2 * Pich');
  await press('Done');
  await press('Inputs', 'tab');

  await press('Save');
  expect(screen.getByText('Give the experiment a title.')).toBeOnTheScreen();
  await press('Step 1: Formula');

  expect(screen.getByLabelText('Formula')).toHaveDisplayValue('2 * Pich');
});

it('names what depends on a deleted input, and restores it with Undo', async () => {
  await renderApp('/editor');
  await buildSpectrum();
  await press('Inputs', 'tab');
  await press('Options for Microphone');
  await press('Delete');
  expect(screen.getByText(/Step 1: Fourier transform/)).toBeOnTheScreen();
  await press('Delete anyway');

  await press('Undo');

  expect(screen.getByRole('button', { name: 'Edit Microphone' })).toBeOnTheScreen();
});

it('asks before the system back action discards changes', async () => {
  await renderApp('/');
  await act(async () => router.push('/editor'));
  await press('Microphone');

  await act(async () => router.back());
  await press('Discard changes');

  await searchHome('microphone');
  expect(screen.queryByText('Not saved')).toBeNull();
});

it('offers the draft after a crash', async () => {
  const phone = await renderApp('/editor');
  await buildSpectrum();
  await screen.unmount();
  await renderApp('/', phone);

  await searchHome('fork');
  await press(/^Tuning fork.*Not saved$/);

  expect(await screen.findByRole('button', { name: 'Edit Microphone' })).toBeOnTheScreen();
});

it('stays open and says why when storage is full', async () => {
  const { services } = await renderApp('/editor');
  await buildSpectrum();
  services.databaseConnection.isStorageFull = true;

  await press('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tuning fork');
});

it('saves a duplicate of a built-in, which has no Edit', async () => {
  const { services } = await renderApp('/experiment/gyroscope');
  await press('About this experiment');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  await press('Duplicate');
  await screen.findByRole('tab', { name: 'Meta' });

  await press('Save');

  await screen.findByRole('button', { name: 'Play' });
  expect(await listExperiments(services.database)).toMatchObject([
    { title: expect.stringMatching(/\(copy\)$/), builtIn: false },
  ]);
});

it('asks about an unsaved run before Edit, and opens the edited experiment after Save', async () => {
  const { advance } = await saveSpectrum();
  await press('Play');
  await advance(1);
  await press('About this experiment');
  await press('Edit');

  await press('Discard run');
  await enterTitle('Whistle');
  await press('Save');

  await screen.findByRole('button', { name: 'Play' });
  expect(screen.getByRole('heading', { name: 'Whistle' })).toBeOnTheScreen();
});

it('shares a zip that holds the experiment', async () => {
  const { services } = await saveSpectrum();
  await openRowMenu();

  await press('Share');

  const [experiment] = await listExperiments(services.database);
  const [{ name, bytes }] = services.files.sharedFiles;
  expect(name).toBe('Tuning fork.zip');
  expect(readExperimentFile(bytes)).toEqual({ status: 'valid', experiment });
});

it.each([
  ['Delete, but keep the run', 1],
  ['Delete with the run', 0],
])('after "%s" has %d saved runs and no experiment', async (label, expectedRunCount) => {
  const { services, advance } = await saveSpectrum();
  await press('Play');
  await advance(1);
  await press('Pause');
  await press('Back');
  await press('Save and leave');
  await press('Save run');
  await advance(1);
  await searchHome('fork');
  await press('Options for Tuning fork');
  await press('Delete');

  await press(label);

  await advance(0);
  expect(await listExperiments(services.database)).toEqual([]);
  expect(await services.database.execute('SELECT id FROM runs')).toHaveLength(expectedRunCount);
});

it('names the Live button in the hint of an empty graph', async () => {
  const { advance } = await renderApp('/editor');
  await buildSpectrum();
  await press('Views', 'tab');
  await advance(1);

  expect(await screen.findByText('Press Live to measure')).toBeOnTheScreen();
});
