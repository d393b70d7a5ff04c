import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestPhone, press, renderApp } from '@test/renderApp';

async function playLocation(configure = () => {}) {
  const phone = await createTestPhone();
  configure(phone.simulator);
  await renderApp('/experiment/location', phone);
  await press('Play');
  await phone.advance(2);
  return phone;
}

const denyLocation = (simulator) => simulator.deniedPermissions.add('location');

it('acceptance check 2, missing sensor: greys out Pressure, which cannot be started', async () => {
  const phone = await createTestPhone();
  phone.simulator.missingKinds.add('pressure');
  await renderApp('/', phone);

  const row = await screen.findByRole('button', { name: /^Pressure/, disabled: true });
  await fireEvent.press(row);

  expect(row).toHaveTextContent(/Sensor not available/);
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

it('acceptance check 9, DMS format: shows the fix in degrees, minutes and seconds', async () => {
  await playLocation();

  await press('DMS', 'radio');

  expect(screen.getByText(`50°46'42.96"N 6°04'42.60"E`)).toBeOnTheScreen();
});

it('offers the settings when location access is denied', async () => {
  const { services } = await playLocation(denyLocation);

  await press('Open settings');

  expect(screen.getByText('Location access is off')).toBeOnTheScreen();
  expect(services.system.openSettingsCount).toBe(1);
});

it('removes the denial when the user returns with access granted', async () => {
  const { simulator } = await playLocation(denyLocation);

  await act(async () => simulator.appState.setInBackground(true));
  simulator.deniedPermissions.clear();
  await act(async () => simulator.appState.setInBackground(false));

  expect(screen.queryByText('Location access is off')).toBeNull();
});

it('says that location services are off', async () => {
  await playLocation((simulator) => (simulator.isLocationServiceOff = true));

  expect(screen.getByText('Location services are off')).toBeOnTheScreen();
});

it('keeps running while it waits for a fix', async () => {
  const { advance } = await playLocation((simulator) => simulator.silentKinds.add('location'));

  await advance(10);

  expect(screen.getByText('Waiting for a fix')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('stops waiting at the first fix', async () => {
  const { simulator, advance } = await playLocation(({ silentKinds }) =>
    silentKinds.add('location'),
  );

  simulator.silentKinds.clear();
  await advance(2);

  expect(screen.queryByText('Waiting for a fix')).toBeNull();
});

it('describes the field arrow and the compass to a screen reader', async () => {
  const { advance } = await renderApp('/experiment/magnetometer');
  await press('Play');
  await advance(7);
  expect(screen.getByLabelText(/^Field direction: x .*, y .*, z −\d+\.\d µT$/)).toBeOnTheScreen();

  await press('Compass', 'tab');

  expect(screen.getByLabelText(/^Heading: (6[7-9]|7[0-3])°, (north-)?east$/)).toBeOnTheScreen();
});
