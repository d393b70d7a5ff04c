import { act, screen } from '@testing-library/react-native';
import { createTestPhone, getAxisReadoutLabels, press, renderApp } from '@test/renderApp';

async function recordAcceleration(seconds) {
  const phone = await renderApp('/experiment/acceleration');
  await press('Play');
  await phone.advance(seconds);
  return phone;
}

it('acceptance check 1, pause and resume: shows three traces and frozen readouts', async () => {
  const { advance } = await recordAcceleration(5);
  await press('Pause');
  const expected = getAxisReadoutLabels();

  await advance(2);

  expect(
    screen.getByLabelText(/graph of Acceleration x, Acceleration y, Acceleration z, from/),
  ).toBeOnTheScreen();
  expect(expected).toEqual(Array(3).fill(expect.stringMatching(/\d\.\d\d m\/s²/)));
  expect(getAxisReadoutLabels()).toEqual(expected);
});

it('excludes the pause from the run time', async () => {
  const { advance } = await recordAcceleration(2.15);
  await press('Pause');
  await advance(30);
  await press('Play');
  await advance(1.15);
  await press('Pause');

  expect(screen.getByText('0:03.0')).toBeOnTheScreen();
});

it('keeps the data when Clear is cancelled', async () => {
  await recordAcceleration(1);
  await press('Clear');
  await press('Cancel');

  expect(screen.queryByLabelText('x: no value')).toBeNull();
});

it('empties the readouts when Clear is confirmed', async () => {
  await recordAcceleration(1);
  await press('Clear');
  await press('Clear run');

  expect(getAxisReadoutLabels()).toEqual(['x: no value', 'y: no value', 'z: no value']);
});

it('keeps the screen on only while recording', async () => {
  const { services } = await recordAcceleration(1);
  expect(services.system.keepAwakeCount).toBe(1);

  await press('Pause');

  expect(services.system.keepAwakeCount).toBe(0);
});

it('plays one haptic tap per press', async () => {
  const { services } = await recordAcceleration(1);
  await press('Pause');

  expect(services.system.hapticCount).toBe(2);
});

it('shows the delivered rate in the info sheet', async () => {
  await recordAcceleration(5);
  await press('About this experiment');

  expect(screen.getByText(/^(99\.9|100\.[01]) Hz$/)).toBeOnTheScreen();
});

it('pauses with a reason when the app goes to the background', async () => {
  const { simulator } = await recordAcceleration(1);

  await act(async () => simulator.appState.setInBackground(true));

  expect(screen.getByText('Paused when you left the app')).toBeOnTheScreen();
});

it('refuses to start without the sensor', async () => {
  const phone = await createTestPhone();
  phone.simulator.missingKinds.add('gyroscope');
  await renderApp('/experiment/gyroscope', phone);

  await press('Play');

  expect(await screen.findByText('Sensor not available')).toBeOnTheScreen();
});

it('explains an unknown experiment id', async () => {
  await renderApp('/experiment/unknown');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
