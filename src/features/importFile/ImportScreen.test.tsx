import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { strToU8 } from 'fflate';
import { Linking } from 'react-native';
import { ServicesContext } from '@/services/ServicesContext';
import { listExperiments } from '@/storage/experiments';
import { createSpectrumFile, encodeJson, zipExperiment } from '@test/experimentFiles';
import { createTestPhone, press, renderApp, searchHome } from '@test/renderApp';

const getLinkingUrl = jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL');
const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
const validZip = zipExperiment(createSpectrumFile());

/** Launches the app with a URL from the system, which each platform reports in its own way. */
async function launchWithUrl(url, phone) {
  getLinkingUrl.mockReturnValueOnce(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
  const app = await renderRouter('src/app', {
    initialUrl: null as never,
    wrapper: ({ children }) => <ServicesContext value={phone.services}>{children}</ServicesContext>,
  });
  await phone.advance(0);
  return { ...phone, app };
}

async function launchWithFile(bytes, existingPhone?) {
  const phone = existingPhone ?? (await createTestPhone());
  return launchWithUrl(phone.services.files.addFile({ name: 'attachment', bytes }), phone);
}

it('acceptance check 6, invalid import: names the unknown op and adds nothing', async () => {
  const file = createSpectrumFile();
  file.steps[0].op = 'foo';

  const { services } = await launchWithFile(zipExperiment(file));

  expect(await screen.findByText(/operation this app doesn't know: "foo"/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  expect(await listExperiments(services.database)).toEqual([]);
});

it('acceptance check 7, valid import: previews title and sensors, and adds it to the list', async () => {
  await launchWithFile(validZip);
  expect(await screen.findByText('Tuning fork')).toBeOnTheScreen();
  expect(screen.getByText('Microphone')).toBeOnTheScreen();
  expect(screen.getByText('1 step')).toBeOnTheScreen();

  await press('Import');
  await press('Done');

  await searchHome('fork');
  expect(await screen.findByRole('heading', { name: 'My experiments' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Tuning fork/ })).toBeEnabled();
});

it('gives an imported built-in a new id and makes it editable', async () => {
  const { services } = await launchWithFile(
    encodeJson(createSpectrumFile({ id: 'gyroscope', builtIn: true })),
  );

  await press('Import');

  await screen.findByText('Added to My experiments');
  expect(await listExperiments(services.database)).toMatchObject([
    { id: expect.stringMatching(/^custom-/), builtIn: false },
  ]);
});

it('imports an experiment whose sensor is missing, and greys it out', async () => {
  const phone = await createTestPhone();
  phone.simulator.missingKinds.add('microphone');
  await launchWithFile(validZip, phone);

  await press('Import');
  await press('Done');

  await searchHome('fork');
  const row = await screen.findByRole('button', { name: /^Tuning fork, Sensor not available/ });
  expect(row).toBeDisabled();
});

it('adds nothing when a picked file is cancelled', async () => {
  const { services } = await renderApp('/');
  services.files.pickedUri = services.files.addFile({ name: 'fork.zip', bytes: validZip });
  await press('Add');
  await press('Import file');
  await screen.findByText('Tuning fork');

  await press('Cancel');

  expect(await listExperiments(services.database)).toEqual([]);
});

it('keeps a run in progress when another app opens a file', async () => {
  const { services, advance } = await renderApp('/experiment/acceleration');
  await press('Play');
  await advance(2.15);
  const url = services.files.addFile({ name: 'fork.zip', bytes: validZip });

  const [, openUrl] = addEventListener.mock.lastCall;
  await act(async () => openUrl({ url }));
  await press('Import');
  await press('Done');

  expect(await screen.findByText('0:02.0')).toBeOnTheScreen();
});

it('opens a content URI with its escapes intact', async () => {
  const expected = 'content://documents/primary%3ADownload%2Ffork%20100%25.zip?a=1&b=2';
  const phone = await createTestPhone();
  const openFile = jest.spyOn(phone.services.files, 'openFile');

  await launchWithUrl(expected, phone);

  expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
  expect(openFile).toHaveBeenCalledWith(expected);
});

it('refuses a file of 1 GB without reading it', async () => {
  const phone = await createTestPhone();
  const readBytes = jest.fn();
  phone.services.files.openFile = async () => ({ name: 'a.zip', sizeBytes: 1e9, readBytes });

  await launchWithUrl('file:///a.zip', phone);

  expect(await screen.findByText(/too large/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('hands a recording of more than 5 MB to the recording import', async () => {
  const rows = '0.010,0.100,0.200,9.810\n'.repeat(230_000);
  const header = 'Time (s),Acceleration x (m/s^2),Acceleration y (m/s^2),Acceleration z (m/s^2)\n';

  const { app } = await launchWithFile(strToU8(header + rows));

  expect(app.getPathname()).toBe('/import-recording');
});
