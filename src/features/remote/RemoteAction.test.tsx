import { act, screen } from '@testing-library/react-native';
import { createTestPhone, press, renderApp } from '@test/renderApp';

const SWITCH_LABEL = 'Control from a browser';
const getShownUrl = () =>
  screen.getByLabelText(/^QR code for /).props['aria-label'].replace('QR code for ', '');

async function openSheet(configureNetwork = (_network) => {}) {
  const phone = await createTestPhone();
  configureNetwork(phone.services.network);
  const app = await renderApp('/experiment/acceleration', phone);
  await press('Remote');
  return app;
}

async function enableRemoteAccess(configureNetwork?) {
  const phone = await openSheet(configureNetwork);
  await press(SWITCH_LABEL, 'switch');
  await phone.advance(0);
  return phone;
}

it('shows the address with its code, as text and as a QR code', async () => {
  await enableRemoteAccess();
  expect(getShownUrl()).toMatch(/^http:\/\/192\.168\.1\.23:8080\/[a-z2-9]{6}$/);
  expect(screen.getByText(getShownUrl().replace('http://', ''))).toBeOnTheScreen();
});

it('shows another code for watching only', async () => {
  await enableRemoteAccess();
  const controlUrl = getShownUrl();
  await press('Watch only', 'radio');
  expect(getShownUrl()).not.toBe(controlUrl);
});

it('drops the code from the address, with a warning, when it is not required', async () => {
  await enableRemoteAccess();
  await press('Require access code', 'switch');
  expect(getShownUrl()).toBe('http://192.168.1.23:8080');
  expect(screen.getByText(/Anyone on this network/)).toBeOnTheScreen();
});

it('counts a browser that polls', async () => {
  const { services, advance } = await enableRemoteAccess();
  const code = getShownUrl().slice(-6);
  services.network.connect().send(`GET /${code}/view HTTP/1.1\r\nHost: 192.168.1.23:8080\r\n\r\n`);
  await advance(1);
  expect(screen.getByLabelText('Connected browsers: 1')).toBeOnTheScreen();
});

it('asks for Wi-Fi until the phone has it', async () => {
  const { services, advance } = await openSheet((network) => (network.localAddress = null));
  expect(screen.getByText('Connect to a Wi-Fi network')).toBeOnTheScreen();
  services.network.localAddress = '10.0.0.7';
  await advance(1);
  expect(screen.queryByText('Connect to a Wi-Fi network')).toBeNull();
});

it('says which port replaces a busy one', async () => {
  await enableRemoteAccess((network) => network.busyPorts.add(8080));
  expect(screen.getByText(/Port 8080 is busy, so this uses 8081/)).toBeOnTheScreen();
});

it('offers the settings when the local network permission is denied', async () => {
  const { services } = await enableRemoteAccess((network) => (network.isPermissionGranted = false));
  await press('Open settings');
  expect(services.system.openSettingsCount).toBe(1);
});

it('explains that it stopped in the background', async () => {
  const { simulator, advance } = await enableRemoteAccess();
  await act(() => simulator.appState.setInBackground(true));
  await advance(302);
  expect(screen.getByText('Turned off while you were away')).toBeOnTheScreen();
});

it('keeps serving with the screen awake after the sheet closes, and marks the header', async () => {
  const { services } = await enableRemoteAccess();
  await press('Close');
  expect(screen.getByHintText('Remote access is on')).toBeOnTheScreen();
  expect([services.network.listeners.size, services.system.keepAwakeCount]).toEqual([1, 1]);
});

it('stops when the switch goes off', async () => {
  const { services } = await enableRemoteAccess();
  await press(SWITCH_LABEL, 'switch');
  expect([services.network.listeners.size, services.system.keepAwakeCount]).toEqual([0, 0]);
});

it('stops when the experiment is closed', async () => {
  const { services } = await enableRemoteAccess();
  await screen.unmount();
  expect([services.network.listeners.size, services.system.keepAwakeCount]).toEqual([0, 0]);
});
