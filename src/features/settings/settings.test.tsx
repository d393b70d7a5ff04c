import { screen } from '@testing-library/react-native';
import { createTestPhone, enterText, press, renderApp } from '@test/renderApp';

async function relaunchApp(url, phone) {
  await screen.unmount();
  return renderApp(url, phone);
}

async function enterPort(text) {
  await press('Remote port, 8080');
  await enterText('Port', text);
  await press('Save port');
}

it('keeps the settings after a restart', async () => {
  const phone = await renderApp('/settings');
  await press('Dark', 'radio');
  await press('9,81', 'radio');
  await press('Keep screen on', 'switch');
  await enterPort('9090');

  await relaunchApp('/settings', phone);

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '9,81' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Keep screen on' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Remote port, 9090' })).toBeOnTheScreen();
});

it('plays no haptic tap once haptics are off', async () => {
  const { services } = await renderApp('/settings');
  await press('Haptics', 'switch');
  const expected = services.system.hapticCount;

  await press('Dark', 'radio');

  expect(services.system.hapticCount).toBe(expected);
});

it('follows the decimal separator of the region by default', async () => {
  const phone = await createTestPhone();
  phone.services.system.decimalSeparator = ',';
  await renderApp('/experiment/acceleration', phone);
  await press('Play');
  await phone.advance(1);

  await press('Export');

  expect(screen.getByRole('radio', { name: '9,81' })).toBeChecked();
});

it('refuses a port below 1024', async () => {
  await renderApp('/settings');

  await enterPort('80');

  expect(screen.getByText('Enter a whole number from 1024 to 65535.')).toBeOnTheScreen();
});

it('says so when a setting could not be stored', async () => {
  const { services } = await renderApp('/settings');
  await screen.findByText('Theme');
  services.databaseConnection.isStorageFull = true;

  await press('Dark', 'radio');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

it('shows the licence text of a dependency', async () => {
  await renderApp('/settings');
  await press('Open-source licences');

  await press(/^@expo-google-fonts\/inter,/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

it('asks for an update when the database is from a newer app', async () => {
  const phone = await createTestPhone();
  await phone.services.database.execute('PRAGMA user_version = 999');

  await renderApp('/', phone);

  expect(await screen.findByText('Update the app')).toBeOnTheScreen();
});

it('starts after Try again when the first launch found the storage full', async () => {
  const phone = await createTestPhone();
  phone.services.databaseConnection.isStorageFull = true;
  await renderApp('/', phone);
  await screen.findByText('Storage is full');
  phone.services.databaseConnection.isStorageFull = false;

  await press('Try again');

  expect(await screen.findByRole('heading', { name: 'Experiments' })).toBeOnTheScreen();
});
