import { screen } from '@testing-library/react-native';
import { createTestPhone, press, renderApp } from '@test/renderApp';

const STOPWATCH_URL = '/experiment/brightness-stopwatch';

async function recordOnCameraTab(seconds) {
  const phone = await renderApp(STOPWATCH_URL);
  await press('Camera', 'tab');
  await press('Play');
  await phone.advance(seconds);
  return phone;
}

it('acceptance check 10, camera permission denied: offers "Open settings"', async () => {
  const phone = await createTestPhone();
  phone.simulator.deniedPermissions.add('camera');
  await renderApp(STOPWATCH_URL, phone);

  await press('Play');
  await press('Open settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(phone.services.system.openSettingsCount).toBe(1);
  expect(phone.simulator.activeInputs.size).toBe(0);
});

it('shows the live picture while recording', async () => {
  await recordOnCameraTab(0.4);

  expect(screen.getByLabelText('Live camera picture')).toBeOnTheScreen();
});

it('removes the picture on Pause', async () => {
  const { advance } = await recordOnCameraTab(0.4);

  await press('Pause');
  await advance(0.1);

  expect(screen.getByLabelText('No camera picture')).toBeOnTheScreen();
});

it('keeps measuring on a tab without the preview', async () => {
  const { advance } = await recordOnCameraTab(0.4);

  await press('Stopwatch', 'tab');
  await advance(2);

  expect(screen.getByLabelText(/^Time: 0\.742 s/)).toBeOnTheScreen();
});
